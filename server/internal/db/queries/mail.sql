-- name: CreateMails :copyfrom
INSERT INTO mails (kind, employee_id, address, locale, params, is_urgent)
VALUES ($1, $2, $3, $4, $5, $6);

-- A mail enqueued over a minute ago is listed again, in case Redis lost its task.
-- name: ListDueMails :many
SELECT id, is_urgent
FROM mails
WHERE failed_at IS NULL
  AND next_attempt_at <= now()
  AND (enqueued_at IS NULL OR enqueued_at < now() - interval '1 minute')
ORDER BY is_urgent DESC, enqueued_at NULLS FIRST, next_attempt_at
LIMIT @batch_size;

-- A mail that a worker has already claimed is no longer due, and stays unmarked for its retry.
-- name: MarkMailsEnqueued :exec
UPDATE mails SET enqueued_at = now()
WHERE id = ANY(@ids::uuid[]) AND next_attempt_at <= now();

-- Moving next_attempt_at makes duplicate tasks find no row, and retries the mail if the worker dies.
-- name: ClaimMail :one
WITH claimed AS (
    UPDATE mails
    SET attempt_count = attempt_count + 1,
        next_attempt_at = now() + make_interval(secs => @lease_seconds::float8),
        enqueued_at = NULL
    WHERE mails.id = @id AND failed_at IS NULL AND next_attempt_at <= now()
    RETURNING *
)
SELECT claimed.id, claimed.kind, claimed.params, claimed.attempt_count,
       coalesce(claimed.employee_id, '00000000-0000-0000-0000-000000000000')::uuid AS employee_id,
       coalesce(claimed.address, employees.email)::text AS address,
       coalesce(claimed.locale, employees.locale, '')::text AS locale,
       coalesce(employees.full_name, '')::text AS recipient_name,
       coalesce(employees.status = 'left', false)::boolean AS has_left,
       coalesce(companies.name, '')::text AS company_name,
       coalesce(companies.primary_color, '')::text AS primary_color,
       companies.logo_id
FROM claimed
LEFT JOIN employees ON employees.id = claimed.employee_id
LEFT JOIN companies ON companies.id = employees.company_id;

-- name: RescheduleMail :exec
UPDATE mails SET next_attempt_at = now() + make_interval(secs => @delay_seconds::float8) WHERE id = @id;

-- name: MarkMailFailed :exec
UPDATE mails SET failed_at = now() WHERE id = @id;

-- name: DeleteMail :exec
DELETE FROM mails WHERE id = @id;

-- name: DeleteEmployeeMails :exec
DELETE FROM mails WHERE employee_id = ANY(@employee_ids::uuid[]) AND kind = ANY(@kinds::text[]);

-- name: DeleteOldFailedMails :exec
DELETE FROM mails WHERE failed_at < now() - interval '30 days';
