-- name: ListColleagues :many
SELECT sqlc.embed(c),
       (SELECT is_away_today(e, @modules::text[], @today::date) FROM employees e WHERE e.id = c.id)::boolean AS is_away
FROM colleagues c
WHERE c.company_id = @company_id AND is_in_directory(c.status, c.start_date, @today::date)
  AND (c.full_name COLLATE "und-x-icu", c.id) > (@cursor_name::text, @cursor_id::uuid)
ORDER BY c.full_name COLLATE "und-x-icu", c.id
LIMIT @row_limit::integer;

-- name: SearchColleagues :many
-- MATERIALIZED keeps the planner on the search index instead of filtering the name index.
WITH matches AS MATERIALIZED (
    SELECT e.id, e.full_name, e.status, e.start_date FROM employees e
    WHERE e.company_id = @company_id
      AND search_words(e.full_name || ' ' || coalesce(e.job_title, '')) @@ search_query(@search::text)
)
SELECT sqlc.embed(c),
       (SELECT is_away_today(e, @modules::text[], @today::date) FROM employees e WHERE e.id = c.id)::boolean AS is_away
FROM colleagues c
WHERE c.id = ANY (ARRAY(
    SELECT m.id FROM matches m
    WHERE is_in_directory(m.status, m.start_date, @today::date)
      AND (m.full_name COLLATE "und-x-icu", m.id) > (@cursor_name::text, @cursor_id::uuid)
    ORDER BY m.full_name COLLATE "und-x-icu", m.id
    LIMIT @row_limit::integer))
ORDER BY c.full_name COLLATE "und-x-icu", c.id;

-- name: ListColleagueRelations :many
-- The employee, their manager and their first reports.
SELECT sqlc.embed(c),
       (SELECT is_away_today(e, @modules::text[], @today::date) FROM employees e WHERE e.id = c.id)::boolean AS is_away
FROM colleagues c
WHERE c.id = ANY (ARRAY(
    SELECT unnest(ARRAY[e.id, e.manager_id]) FROM employees e WHERE e.id = @id::uuid
    UNION ALL
    (SELECT r.id FROM employees r
     WHERE r.manager_id = @id::uuid AND is_in_directory(r.status, r.start_date, @today::date)
     ORDER BY r.full_name COLLATE "und-x-icu", r.id
     LIMIT @report_limit::integer)))
  -- Compared as text so that the planner uses the primary key rather than a company's index.
  AND c.company_id::text = CAST(@company_id::uuid AS text)
  AND is_in_directory(c.status, c.start_date, @today::date)
ORDER BY c.full_name COLLATE "und-x-icu", c.id;

-- name: GetEmployeeContact :one
SELECT c.phone, c.photo_id, c.emergency_name, c.emergency_relationship, c.emergency_phone
FROM employees e
LEFT JOIN employee_contacts c ON c.employee_id = e.id
WHERE e.company_id = @company_id AND e.id = @employee_id;

-- name: LockEmployeeContact :one
-- The no-op update locks an existing row and returns it.
INSERT INTO employee_contacts (company_id, employee_id) VALUES (@company_id, @employee_id)
ON CONFLICT (employee_id) DO UPDATE SET company_id = excluded.company_id
RETURNING *;

-- name: UpdateEmployeeContact :exec
UPDATE employee_contacts
SET phone = @phone, photo_id = @photo_id, emergency_name = @emergency_name,
    emergency_relationship = @emergency_relationship, emergency_phone = @emergency_phone
WHERE employee_id = @employee_id AND company_id = @company_id;

-- name: GetCompanyIDByPhoto :one
SELECT company_id FROM employee_contacts WHERE photo_id = @photo_id::uuid;
