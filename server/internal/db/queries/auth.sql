-- name: GetActiveEmployeeIDByEmail :one
SELECT id FROM employees WHERE email = @email AND status = 'active';

-- name: GetAccountByEmail :one
SELECT employees.id AS employee_id, accounts.password_hash
FROM employees
JOIN accounts ON accounts.id = employees.auth_user_id
WHERE employees.email = @email AND employees.status = 'active';

-- Holding this lock makes a concurrent password change wait, so it also revokes the new sign-in.
-- name: LockPasswordHash :one
SELECT accounts.password_hash
FROM accounts
JOIN employees ON employees.auth_user_id = accounts.id
WHERE employees.id = @employee_id
FOR SHARE OF accounts;

-- name: SetPasswordHash :exec
INSERT INTO accounts (id, password_hash)
SELECT auth_user_id, @password_hash FROM employees WHERE employees.id = @employee_id
ON CONFLICT (id) DO UPDATE SET password_hash = excluded.password_hash;

-- name: ActivateInvitedEmployee :exec
UPDATE employees SET status = 'active' WHERE id = @id AND status = 'invited';

-- name: SetEmployeeEmail :exec
UPDATE employees SET email = @email WHERE id = @id;

-- name: CreateSignIn :one
INSERT INTO sign_ins (employee_id, expires_at) VALUES (@employee_id, @expires_at)
RETURNING id, last_used_token_id;

-- name: RotateSignIn :one
UPDATE sign_ins
SET last_used_token_id = @token_id, expires_at = @expires_at
FROM employees
WHERE sign_ins.id = @id
  AND NOT sign_ins.is_revoked
  AND sign_ins.last_used_token_id IN (@token_id, @previous_token_id::uuid)
  AND employees.id = sign_ins.employee_id
  AND employees.status = 'active'
RETURNING sign_ins.employee_id;

-- name: RevokeSignIn :exec
UPDATE sign_ins SET is_revoked = true WHERE id = @id;

-- name: RevokeEmployeeSignIns :exec
UPDATE sign_ins SET is_revoked = true WHERE employee_id = @employee_id AND id <> @kept_sign_in_id;

-- name: DeleteExpiredSignIns :exec
DELETE FROM sign_ins WHERE expires_at <= @now;

-- The lock on the mail row keeps a worker from creating a code for a link that is being revoked.
-- name: CreateLinkCode :execrows
INSERT INTO link_codes (code_hash, purpose, employee_id, email, expires_at)
SELECT @code_hash, mails.kind, mails.employee_id, @email, @expires_at
FROM mails
WHERE mails.id = @mail_id
FOR SHARE;

-- name: LockLinkCode :one
SELECT link_codes.purpose, link_codes.employee_id, link_codes.email AS recipient_email,
       employees.email AS employee_email, employees.status AS employee_status
FROM link_codes
JOIN employees ON employees.id = link_codes.employee_id
WHERE link_codes.code_hash = @code_hash AND link_codes.expires_at > @now
FOR NO KEY UPDATE OF employees;

-- name: DeleteLinkCode :execrows
DELETE FROM link_codes WHERE code_hash = @code_hash;

-- name: DeleteEmployeeLinkCodes :exec
DELETE FROM link_codes WHERE employee_id = ANY(@employee_ids::uuid[]) AND purpose = ANY(@purposes::text[]);

-- name: DeleteExpiredLinkCodes :exec
DELETE FROM link_codes WHERE expires_at <= @now;
