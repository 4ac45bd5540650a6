-- name: GetCompany :one
SELECT * FROM companies WHERE id = @id;

-- name: SetModuleEnabled :one
UPDATE companies
SET enabled_modules = CASE WHEN @is_enabled::boolean THEN array_append(enabled_modules, @module::text)
                           ELSE array_remove(enabled_modules, @module::text) END
WHERE id = @id
RETURNING enabled_modules;

-- name: UpdateBranding :one
UPDATE companies SET name = @name, primary_color = @primary_color, accent_color = @accent_color, logo_id = @logo_id
WHERE id = @id
RETURNING *;

-- name: GetCompanyIDByLogo :one
SELECT id FROM companies WHERE logo_id = @logo_id::uuid;

-- name: HideSetupChecklist :exec
UPDATE companies SET has_setup_checklist = false WHERE id = @id;

-- name: GetCompanySettings :one
SELECT sqlc.embed(c),
       (EXISTS (SELECT FROM employees e JOIN leave_allowances a ON a.employee_id = e.id WHERE e.company_id = c.id)
        OR EXISTS (SELECT FROM employees e JOIN leave_requests r ON r.employee_id = e.id
                   WHERE e.company_id = c.id AND r.status IN ('pending', 'approved')))::boolean AS has_leave_records,
       (SELECT json_agg(json_build_object('id', h.id, 'name', h.name) ORDER BY h.is_default DESC, h.name)
        FROM holiday_calendars h WHERE h.company_id = c.id)::json AS holiday_calendars
FROM companies c WHERE c.id = @id;

-- name: LockCompanySettings :exec
-- FOR UPDATE also waits for the bookings in progress, which hold FOR KEY SHARE.
SELECT FROM companies WHERE id = @id FOR UPDATE;

-- name: UpdateCompanySettings :exec
UPDATE companies
SET time_zone = @time_zone, currency_default = @currency_default, leave_year_start_month = @leave_year_start_month,
    default_entitled_half_days = @default_entitled_half_days, carry_over_limit_half_days = @carry_over_limit_half_days
WHERE id = @id;

-- name: StoreDefaultAllowances :exec
-- Writes entitled_half_days into each leave year that ends before effective_date and has no row,
-- from the company's first year or the employee's first request.
INSERT INTO leave_allowances (company_id, employee_id, year_start, entitled_half_days)
SELECT c.id, e.id, years.year_start::date, @entitled_half_days::integer
FROM companies c
JOIN employees e ON e.company_id = c.id
CROSS JOIN LATERAL generate_series(
    leave_year_start(least(
        greatest(c.created_at::date, e.start_date),
        (SELECT min(r.start_date) FROM leave_requests r WHERE r.employee_id = e.id)
    ), c.leave_year_start_month)::timestamp,
    least(sqlc.arg(effective_date)::date - 1, e.end_date)::timestamp,
    interval '1 year') AS years (year_start)
WHERE c.id = @company_id
ON CONFLICT (employee_id, year_start) DO NOTHING;

-- name: CountEmployeesOverDefault :one
-- The employees who are on the default allowance from effective_date and have booked more than it.
SELECT count(DISTINCT booked.employee_id)
FROM (
    SELECT r.employee_id, leave_year_start(r.start_date, @start_month::integer) AS year_start, sum(r.half_days) AS half_days
    FROM employees e
    JOIN leave_requests r ON r.employee_id = e.id
    WHERE e.company_id = @company_id AND e.status <> 'left' AND r.status IN ('pending', 'approved')
      AND r.end_date >= @effective_date::date
    GROUP BY 1, 2
) booked
WHERE booked.half_days > @default_half_days::integer
  AND NOT EXISTS (SELECT FROM leave_allowances a WHERE a.employee_id = booked.employee_id AND a.year_start = booked.year_start);

-- name: CheckTimeZone :exec
-- Fails with invalid_parameter_value for a zone that PostgreSQL does not know.
SELECT timezone(@name::text, now());

-- name: ListTimeZones :many
SELECT name::text FROM pg_catalog.pg_timezone_names
WHERE name ~ '^(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)/' OR name = 'UTC'
ORDER BY name;

-- name: ListAuditEntries :many
SELECT a.id, a.action, a.details, a.created_at,
       actor.full_name AS actor_name, employee.full_name AS employee_name, related.full_name AS related_name
FROM audit_entries a
LEFT JOIN employees actor ON actor.id = a.actor_id
LEFT JOIN employees employee ON employee.id = a.employee_id
LEFT JOIN employees related ON related.id = a.record_id
WHERE a.company_id = @company_id AND a.id < @cursor_id
ORDER BY a.id DESC
LIMIT @row_limit;
