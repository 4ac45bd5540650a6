-- name: SetEmployeeLocale :exec
UPDATE employees SET locale = @locale WHERE id = @id AND company_id = @company_id;

-- name: GetPasswordHash :one
SELECT accounts.password_hash
FROM accounts
JOIN employees ON employees.auth_user_id = accounts.id
WHERE employees.id = @employee_id;
