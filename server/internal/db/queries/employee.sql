-- name: ListEmployees :many
-- One index range for each status, so that a rare status costs no more than a common one.
SELECT s.*
FROM employee_summaries s
WHERE s.id = ANY (ARRAY(
    SELECT page.id
    FROM unnest(CAST(@statuses::text[] AS employee_status[])) AS listed (status), LATERAL (
        SELECT e.id, e.full_name FROM employees e
        WHERE e.company_id = @company_id AND e.status = listed.status
          AND (e.full_name COLLATE "und-x-icu", e.id) > (@cursor_name::text, @cursor_id::uuid)
        ORDER BY e.full_name COLLATE "und-x-icu", e.id
        LIMIT @row_limit::integer
    ) page
    ORDER BY page.full_name COLLATE "und-x-icu", page.id
    LIMIT @row_limit::integer))
ORDER BY s.full_name COLLATE "und-x-icu", s.id;

-- name: SearchEmployees :many
WITH matches AS MATERIALIZED (
    SELECT e.id, e.full_name, e.status FROM employees e
    WHERE e.company_id = @company_id
      AND search_words(e.full_name || ' ' || e.email || ' ' || coalesce(e.employee_number, '')) @@ search_query(@search::text)
)
SELECT s.*
FROM employee_summaries s
WHERE s.id = ANY (ARRAY(
    SELECT m.id FROM matches m
    WHERE m.status::text = ANY (@statuses::text[])
      AND (m.full_name COLLATE "und-x-icu", m.id) > (@cursor_name::text, @cursor_id::uuid)
    ORDER BY m.full_name COLLATE "und-x-icu", m.id
    LIMIT @row_limit::integer))
ORDER BY s.full_name COLLATE "und-x-icu", s.id;

-- name: CountEmployeesByStatus :one
SELECT coalesce(sum(employee_count) FILTER (WHERE status = 'active'), 0)::bigint AS active_count,
       coalesce(sum(employee_count) FILTER (WHERE status = 'invited'), 0)::bigint AS invited_count,
       coalesce(sum(employee_count) FILTER (WHERE status = 'left'), 0)::bigint AS left_count
FROM headcounts WHERE company_id = @company_id;

-- name: GetEmployeeDetail :one
SELECT sqlc.embed(s), e.end_date, e.locale, e.working_days, e.holiday_calendar_id, calendar.name AS calendar_name,
       has_open_invite(e.id, @now::timestamptz)::boolean AS has_open_invite,
       leave_balance_json(e.company_id, e.id, @year_start::date, @today::date)::json AS balance
FROM employee_summaries s
JOIN employees e ON e.id = s.id
JOIN holiday_calendars calendar ON calendar.id = e.holiday_calendar_id
WHERE s.company_id = @company_id AND s.id = @id;

-- name: LockOrganization :one
SELECT * FROM companies WHERE id = @company_id FOR NO KEY UPDATE;

-- name: LockEmployeeRecord :one
SELECT * FROM employees WHERE company_id = @company_id AND id = @id FOR NO KEY UPDATE;

-- name: CreateEmployeeRecord :one
INSERT INTO employees (
    company_id, full_name, email, employee_number, job_title, role, status, manager_id, start_date,
    working_days, holiday_calendar_id, locale
) VALUES (
    @company_id, @full_name, @email, @employee_number, @job_title, @role, @status, @manager_id, @start_date,
    @working_days, @holiday_calendar_id, @locale
)
RETURNING id;

-- name: CreateJoinerAllowance :exec
INSERT INTO leave_allowances (company_id, employee_id, year_start, entitled_half_days)
VALUES (@company_id, @employee_id, @year_start, @entitled_half_days);

-- name: UpdateEmployeeRecord :exec
UPDATE employees
SET full_name = @full_name, email = @email, employee_number = @employee_number, job_title = @job_title,
    role = @role, manager_id = @manager_id, start_date = @start_date, locale = @locale
WHERE company_id = @company_id AND id = @id;

-- name: SetEmployeeSchedule :exec
UPDATE employees SET working_days = @working_days, holiday_calendar_id = @holiday_calendar_id
WHERE company_id = @company_id AND id = @id;

-- name: SetEmployeeRole :exec
UPDATE employees SET role = @role WHERE company_id = @company_id AND id = @id;

-- name: SetEmployeeManager :exec
UPDATE employees SET manager_id = @manager_id WHERE company_id = @company_id AND id = @id;

-- name: IsEmployeeBelow :one
-- Whether ancestor_id is employee_id or one of their managers. UNION ends the walk even on a cycle.
WITH RECURSIVE chain (employee_id) AS (
    SELECT @employee_id::uuid
    UNION
    SELECT e.manager_id FROM employees e JOIN chain ON e.id = chain.employee_id
)
SELECT EXISTS (SELECT FROM chain WHERE chain.employee_id = @ancestor_id::uuid);

-- name: HasCurrentReports :one
SELECT EXISTS (SELECT FROM employees WHERE manager_id = @manager_id::uuid AND status <> 'left');

-- name: HasActiveHRAdmin :one
SELECT EXISTS (SELECT FROM employees WHERE company_id = @company_id AND role = 'hr_admin' AND status = 'active');

-- name: HasLeaveBefore :one
SELECT EXISTS (SELECT FROM leave_requests
               WHERE employee_id = @employee_id AND status IN ('pending', 'approved') AND start_date < @date);

-- name: ReassignReports :many
UPDATE employees SET manager_id = sqlc.narg(next_manager_id)
WHERE company_id = @company_id AND manager_id = @manager_id::uuid AND status <> 'left'
RETURNING id;

-- name: MarkEmployeeLeft :exec
UPDATE employees SET status = 'left', end_date = @end_date::date WHERE company_id = @company_id AND id = @id;

-- name: ReinstateEmployee :exec
UPDATE employees e
SET end_date = NULL,
    status = CASE WHEN EXISTS (SELECT FROM accounts a WHERE a.id = e.auth_user_id)
                  THEN 'active' ELSE 'invited' END::employee_status,
    manager_id = (SELECT m.id FROM employees m WHERE m.id = e.manager_id AND m.status <> 'left' AND m.role <> 'employee')
WHERE e.company_id = @company_id AND e.id = @id;

-- name: CancelLeaveAfter :exec
UPDATE leave_requests SET status = 'cancelled', cancelled_at = @cancelled_at::timestamptz
WHERE employee_id = @employee_id AND status IN ('pending', 'approved') AND start_date > @date;

-- name: ListLeaveContinuingAfter :many
SELECT * FROM leave_requests
WHERE employee_id = @employee_id AND status IN ('pending', 'approved') AND start_date <= @date AND end_date > @date;

-- name: ShortenLeaveRequest :exec
UPDATE leave_requests SET end_date = @end_date, half_end = false, half_days = @half_days WHERE id = @id;

-- name: DeleteEmployeeAllowances :exec
DELETE FROM leave_allowances WHERE company_id = @company_id AND employee_id = @employee_id;

-- name: DeleteEmployeeRecord :exec
WITH detached AS (
    UPDATE employees SET manager_id = NULL WHERE employees.manager_id = @id::uuid
)
DELETE FROM employees e WHERE e.company_id = @company_id AND e.id = @id::uuid;
