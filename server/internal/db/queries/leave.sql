-- name: LockLeaveEmployee :one
SELECT sqlc.embed(e), c.leave_year_start_month
FROM employees e
JOIN companies c ON c.id = e.company_id
CROSS JOIN pg_advisory_xact_lock_shared(public_holidays_lock_key(@company_id))
WHERE e.company_id = @company_id AND e.id = @id
-- The company's settings and public holidays cannot change until the booking has committed.
FOR KEY SHARE OF c FOR NO KEY UPDATE OF e;

-- name: ListPublicHolidayDates :many
SELECT date FROM public_holidays
WHERE calendar_id = @calendar_id AND date >= @first_date AND date <= @last_date;

-- name: CreateLeaveRequest :one
INSERT INTO leave_requests (
    company_id, employee_id, client_id, start_date, end_date, half_start, half_end, half_days, note, created_at
) VALUES (
    @company_id, @employee_id, @client_id, @start_date, @end_date, @half_start, @half_end, @half_days, @note, @created_at
)
RETURNING *;

-- name: GetRemainingHalfDays :one
SELECT b.remaining_half_days::integer AS remaining_half_days,
       coalesce((SELECT a.carried_half_days FROM leave_allowances a
                 WHERE a.employee_id = @employee_id::uuid AND a.year_start = (sqlc.arg(year_start)::date + interval '1 year')::date),
                0)::integer AS carried_forward_half_days
FROM leave_balance(@company_id::uuid, @employee_id::uuid, @year_start::date, @year_start::date) b;

-- name: GetLeaveRequestByClientID :one
SELECT sqlc.embed(r), decider.full_name AS decided_by_name
FROM leave_requests r
LEFT JOIN employees decider ON decider.id = r.decided_by
WHERE r.employee_id = @employee_id AND r.client_id = @client_id::uuid;

-- name: GetLeaveRequest :one
SELECT sqlc.embed(r), decider.full_name AS decided_by_name
FROM leave_requests r
LEFT JOIN employees decider ON decider.id = r.decided_by
WHERE r.company_id = @company_id AND r.id = @id;

-- name: GetLeaveRequestDetail :one
SELECT sqlc.embed(r),
       e.full_name AS employee_name,
       decider.full_name AS decided_by_name,
       canceller.full_name AS cancelled_by_name,
       approver.id AS approver_id,
       approver.full_name AS approver_name,
       leave_return_date(
           e, upper(leave_period(r.start_date, r.end_date, r.half_start, r.half_end)), c.enabled_modules, @today::date
       )::date AS return_date,
       leave_balance_json(
           r.company_id, r.employee_id, leave_year_start(r.start_date, @start_month::integer), @today::date
       )::json AS balance
FROM leave_requests r
JOIN employees e ON e.id = r.employee_id
JOIN companies c ON c.id = r.company_id
LEFT JOIN employees decider ON decider.id = r.decided_by
LEFT JOIN employees canceller ON canceller.id = r.cancelled_by
LEFT JOIN employees approver ON approver.id = e.manager_id AND approver.id = ANY (approver_ids(e.id))
WHERE r.company_id = @company_id AND r.id = @id;

-- name: CancelLeaveRequest :one
UPDATE leave_requests SET status = 'cancelled', cancelled_at = @cancelled_at::timestamptz
WHERE company_id = @company_id AND id = @id AND status = ANY (CAST(@from_statuses::text[] AS leave_status[]))
RETURNING *;

-- name: GetLeaveYear :one
SELECT leave_balance_json(@company_id::uuid, @employee_id::uuid, @year_start::date, @today::date)::json AS balance,
       least(min(start_date), @today::date)::date AS earliest_date,
       greatest(max(start_date), @today::date)::date AS latest_date
FROM leave_requests
WHERE employee_id = @employee_id::uuid;

-- name: ListLeaveRequests :many
SELECT sqlc.embed(r), decider.full_name AS decided_by_name
FROM leave_requests r
LEFT JOIN employees decider ON decider.id = r.decided_by
WHERE r.employee_id = @employee_id AND r.start_date >= @year_start AND r.start_date <= @year_end
  AND (r.start_date, r.id) < (@cursor_date::date, @cursor_id::uuid)
ORDER BY r.start_date DESC, r.id DESC
LIMIT @row_limit;

-- name: GetLeavePlanner :one
SELECT e.working_days, e.start_date, e.end_date,
       public_holidays_json(e.holiday_calendar_id, @first_date::date, @last_date::date)::json AS public_holidays,
       array_to_json(ARRAY(
           SELECT leave_balance_json(e.company_id, e.id, year_start, @today::date)
           FROM unnest(@year_starts::date[]) AS year_start
       ))::json AS balances,
       colleagues_away_json(e, c.enabled_modules, @today::date, @last_date::date, @today::date, 500, false)::json AS colleagues_away
FROM employees e
JOIN companies c ON c.id = e.company_id
WHERE e.company_id = @company_id AND e.id = @employee_id;

-- name: ListPlannedLeave :many
SELECT id, client_id, start_date, end_date, half_start, half_end, status
FROM leave_requests
WHERE employee_id = @employee_id AND status IN ('pending', 'approved') AND end_date >= @first_date
ORDER BY end_date, start_date;

-- name: GetTeamCalendar :one
WITH team AS MATERIALIZED (
    SELECT array_agg(m.id) AS ids, count(*) AS size FROM employees m
    WHERE m.id = ANY (routed_employee_ids(@approver_id::uuid)) AND m.status <> 'left'
)
SELECT team.size::integer AS team_size,
       team_leave_json(team.ids, leave_period(@first_date::date, @last_date::date, false, false), NULL)::json AS leave,
       (CASE WHEN @has_absences::boolean THEN team_absences_json(team.ids, @first_date::date, @last_date::date, @today::date)
             ELSE '[]' END)::json AS absences,
       public_holidays_json(e.holiday_calendar_id, @first_date::date, @last_date::date)::json AS public_holidays
FROM team, employees e
WHERE e.id = @approver_id::uuid;
