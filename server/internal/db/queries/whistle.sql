-- name: GetCompanyByReportingKey :one
SELECT id, time_zone, enabled_modules FROM companies WHERE reporting_key = @reporting_key;

-- name: CreateCase :one
INSERT INTO whistle_cases (id, company_id, case_code, pin_hash, reporter_id, category, description, created_on)
VALUES (@id, @company_id, @case_code, @pin_hash, @reporter_id, @category, @description, @created_on)
RETURNING acknowledge_due_on;

-- FOR SHARE makes a concurrent demotion wait, and then see the new recipient row.
-- name: LockActiveHRAdmins :many
SELECT id FROM employees
WHERE company_id = @company_id AND id = ANY (@employee_ids::uuid[]) AND role = 'hr_admin' AND status = 'active'
FOR SHARE;

-- name: CreateCaseRecipients :execrows
INSERT INTO case_recipients (company_id, case_id, employee_id)
SELECT @company_id, @case_id, unnest(@employee_ids::uuid[])
ON CONFLICT DO NOTHING;

-- name: CreateCasePhoto :exec
INSERT INTO case_photos (id, company_id, case_id, sequence, content)
VALUES (@id, @company_id, @case_id, @sequence, @content);

-- name: GetCaseCredentials :one
SELECT id, pin_hash FROM whistle_cases WHERE case_code = @case_code;

-- name: GetCaseWithTimeZone :one
SELECT sqlc.embed(c), company.time_zone
FROM whistle_cases c
JOIN companies company ON company.id = c.company_id
WHERE c.id = @id;

-- name: LockCase :one
SELECT c.company_id, c.status, company.time_zone
FROM whistle_cases c
JOIN companies company ON company.id = c.company_id
WHERE c.id = @id
FOR UPDATE OF c;

-- name: LockCaseOfRecipient :one
SELECT c.status,
       ARRAY(SELECT other.employee_id FROM case_recipients other WHERE other.case_id = c.id)::uuid[] AS recipient_ids
FROM whistle_cases c
JOIN case_recipients r ON r.case_id = c.id
WHERE c.id = @id AND r.employee_id = @employee_id
FOR UPDATE OF c;

-- The caller holds the case's lock, so the next sequence is free.
-- name: CreateCaseMessage :one
INSERT INTO case_messages (id, company_id, case_id, sequence, kind, author_id, body, new_status, recipient_id, created_on)
VALUES (@id, @company_id, @case_id, (SELECT coalesce(max(m.sequence), 0) + 1 FROM case_messages m WHERE m.case_id = @case_id),
        @kind, @author_id, @body, @new_status, @recipient_id, @created_on)
RETURNING sequence;

-- name: MarkCaseUnanswered :exec
UPDATE whistle_cases SET has_unanswered_reply = true WHERE id = @id;

-- name: MarkCaseAnswered :exec
UPDATE whistle_cases SET has_unanswered_reply = false, is_acknowledged = true WHERE id = @id;

-- name: UpdateCaseStatus :exec
UPDATE whistle_cases
SET status = @status, is_acknowledged = true, has_unanswered_reply = has_unanswered_reply AND @status::case_status <> 'closed'
WHERE id = @id;

-- name: DeleteCase :exec
DELETE FROM whistle_cases WHERE id = @id;

-- name: ListReporterMessages :many
SELECT id, kind, body, created_on FROM case_messages
WHERE case_id = @case_id AND kind IN ('reporter', 'hr')
ORDER BY sequence;

-- name: ListCaseMessages :many
SELECT m.id, m.kind, m.body, m.new_status, m.created_on, author.full_name AS author_name, recipient.full_name AS recipient_name
FROM case_messages m
LEFT JOIN employees author ON author.id = m.author_id
LEFT JOIN employees recipient ON recipient.id = m.recipient_id
WHERE m.case_id = @case_id
ORDER BY m.sequence;

-- name: GetCaseOfRecipient :one
SELECT sqlc.embed(c), reporter.full_name AS reporter_name,
       (SELECT count(*) FROM case_photos p WHERE p.case_id = c.id) AS photo_count,
       (SELECT json_agg(json_build_object('id', e.id, 'fullName', e.full_name) ORDER BY e.full_name)
        FROM case_recipients other
        JOIN employees e ON e.id = other.employee_id AND e.role = 'hr_admin' AND e.status = 'active'
        WHERE other.case_id = c.id)::json AS recipients
FROM whistle_cases c
JOIN case_recipients r ON r.case_id = c.id
LEFT JOIN employees reporter ON reporter.id = c.reporter_id
WHERE c.id = @id AND r.employee_id = @employee_id;

-- name: GetCasePhotoOfRecipient :one
SELECT p.id, p.content
FROM case_photos p
JOIN case_recipients r ON r.case_id = p.case_id
WHERE p.case_id = @case_id AND p.sequence = @sequence AND r.employee_id = @employee_id;

-- Open cases sort oldest first, as they fall due, and closed cases latest first.
-- name: ListCasesOfRecipient :many
SELECT sqlc.embed(c), sort.key::integer AS sort_key
FROM whistle_cases c
JOIN case_recipients r ON r.case_id = c.id
CROSS JOIN LATERAL (
    SELECT (c.created_on - date '1970-01-01') * CASE WHEN c.status = 'closed' THEN -1 ELSE 1 END AS key
) sort
WHERE r.employee_id = @employee_id AND c.status = @status AND (sort.key, c.id) > (@after_key::integer, @after_id::uuid)
ORDER BY sort.key, c.id
LIMIT @row_limit;

-- name: CountCasesOfRecipient :one
SELECT count(*) FILTER (WHERE c.status = 'received') AS received,
       count(*) FILTER (WHERE c.status = 'investigating') AS investigating,
       count(*) FILTER (WHERE c.status = 'closed') AS closed
FROM whistle_cases c
JOIN case_recipients r ON r.case_id = c.id
WHERE r.employee_id = @employee_id;

-- name: IsLastRecipientOfOpenCase :one
SELECT EXISTS (
    SELECT FROM case_recipients r
    JOIN whistle_cases c ON c.id = r.case_id AND c.status <> 'closed'
    WHERE r.employee_id = @employee_id AND NOT EXISTS (
        SELECT FROM case_recipients other
        JOIN employees e ON e.id = other.employee_id AND e.role = 'hr_admin' AND e.status = 'active'
        WHERE other.case_id = c.id AND other.employee_id <> r.employee_id
    )
);

-- name: ListCasesByRecipientEmail :many
SELECT c.id, c.status, c.created_on
FROM employees e
JOIN case_recipients r ON r.employee_id = e.id
JOIN whistle_cases c ON c.id = r.case_id
WHERE e.email = @email
ORDER BY c.created_on, c.id;

-- name: GetCaseRecipientIDByEmail :one
SELECT id FROM employees WHERE email = @email;

-- Returns each recipient of an open case once a day.
-- name: ClaimCaseDigests :many
WITH totals AS (
    SELECT r.employee_id, count(*) AS open_count,
           count(*) FILTER (WHERE NOT c.is_acknowledged) AS new_count,
           count(*) FILTER (WHERE c.has_unanswered_reply) AS unanswered_count,
           coalesce(min(c.acknowledge_due_on) FILTER (WHERE NOT c.is_acknowledged)::text, '') AS acknowledge_due_on,
           min(c.feedback_due_on)::text AS feedback_due_on
    FROM whistle_cases c
    JOIN case_recipients r ON r.case_id = c.id
    JOIN employees e ON e.id = r.employee_id AND e.role = 'hr_admin' AND e.status = 'active'
    WHERE c.status <> 'closed'
    GROUP BY r.employee_id
), claimed AS (
    INSERT INTO case_digests AS digests (employee_id, sent_on)
    SELECT employee_id, @today::date FROM totals
    ON CONFLICT (employee_id) DO UPDATE SET sent_on = excluded.sent_on WHERE digests.sent_on < excluded.sent_on
    RETURNING employee_id
)
SELECT totals.employee_id, totals.open_count, totals.new_count, totals.unanswered_count,
       totals.acknowledge_due_on::text AS acknowledge_due_on, totals.feedback_due_on::text AS feedback_due_on
FROM totals JOIN claimed ON claimed.employee_id = totals.employee_id;

-- One statement, so that every row receives the same xmin.
-- name: RewriteCaseRows :exec
WITH cases AS (UPDATE whistle_cases SET status = status),
     recipients AS (UPDATE case_recipients SET employee_id = employee_id),
     messages AS (UPDATE case_messages SET kind = kind)
UPDATE case_photos SET sequence = sequence;
