-- name: GetLeaveBalances :one
SELECT array_to_json(ARRAY(
    SELECT leave_balance_json(@company_id::uuid, listed.id, @year_start::date, @today::date)
    FROM unnest(@employee_ids::uuid[]) WITH ORDINALITY AS listed (id, index)
    ORDER BY listed.index
))::json;

-- name: GetEmployeeAllowance :one
SELECT e.full_name, e.start_date, e.end_date, cardinality(e.working_days)::integer AS working_day_count, c.default_entitled_half_days,
       leave_balance_json(e.company_id, e.id, @year_start::date, @today::date)::json AS balance
FROM employees e
JOIN companies c ON c.id = e.company_id
WHERE e.company_id = @company_id AND e.id = @id;

-- name: SetAllowances :exec
INSERT INTO leave_allowances (company_id, year_start, employee_id, entitled_half_days, carried_half_days)
SELECT @company_id::uuid, @year_start::date,
       unnest(@employee_ids::uuid[]), unnest(@entitled_half_days::integer[]), unnest(@carried_half_days::integer[])
ON CONFLICT (employee_id, year_start) DO UPDATE
SET entitled_half_days = excluded.entitled_half_days, carried_half_days = excluded.carried_half_days;

-- name: LockCurrentEmployees :exec
SELECT id FROM employees WHERE company_id = @company_id AND status <> 'left' ORDER BY id FOR NO KEY UPDATE;

-- name: ListYearAllowances :many
-- Everyone who is employed on at least one date of the leave year.
SELECT e.id, e.full_name, e.email, e.employee_number, e.status, e.start_date, e.end_date,
       cardinality(e.working_days)::integer AS working_day_count,
       (a.id IS NOT NULL)::boolean AS has_stored_allowance,
       b.entitled_half_days::integer AS entitled_half_days,
       b.carried_half_days::integer AS carried_half_days,
       b.taken_half_days::integer AS taken_half_days,
       b.booked_half_days::integer AS booked_half_days,
       b.pending_half_days::integer AS pending_half_days,
       b.remaining_half_days::integer AS remaining_half_days
FROM employees e
LEFT JOIN leave_allowances a ON a.employee_id = e.id AND a.year_start = @year_start::date,
LATERAL leave_balance(e.company_id, e.id, @year_start::date, @today::date) b
WHERE e.company_id = @company_id AND e.start_date <= @year_end::date
  AND (e.end_date IS NULL OR e.end_date >= @year_start::date)
ORDER BY e.full_name COLLATE "und-x-icu", e.id;

-- name: ApproveRecordedLeave :one
UPDATE leave_requests
SET status = 'approved', is_recorded = true, decided_by = @decided_by::uuid, decision_reason = @reason::text, decided_at = created_at
WHERE company_id = @company_id AND id = @id
RETURNING *;

-- name: CancelLeaveOnBehalf :one
UPDATE leave_requests r
SET status = 'cancelled', cancelled_at = @cancelled_at::timestamptz, cancelled_by = @cancelled_by::uuid,
    cancellation_reason = @reason::text
FROM employees e
WHERE r.company_id = @company_id AND r.id = @id AND r.status IN ('pending', 'approved') AND e.id = r.employee_id
RETURNING e.manager_id, r.decided_at;

-- name: ListExportedLeave :many
-- An absence is cut to the leave year, so that the exports of two years count no day twice.
SELECT e.employee_number, e.full_name, e.email, entry.type::text AS type, entry.start_date::date AS start_date,
       entry.end_date::date AS end_date, entry.is_open_ended::boolean AS is_open_ended,
       entry.half_start::boolean AS half_start, entry.half_end::boolean AS half_end,
       entry.half_days::integer AS half_days, entry.status::text AS status
FROM employees e, LATERAL (
    SELECT 'holiday' AS type, r.start_date, r.end_date, false AS is_open_ended, r.half_start, r.half_end, r.half_days, r.status
    FROM leave_requests r
    WHERE r.employee_id = e.id AND r.start_date >= @year_start::date AND r.start_date <= @year_end::date
    UNION ALL
    SELECT a.type::text, cut.start_date, cut.end_date, a.end_date IS NULL AND cut.end_date < @year_end::date, false, false,
           (SELECT 2 * count(*) FROM working_dates(e, cut.start_date, cut.end_date)), a.status
    FROM absences a, LATERAL (
        SELECT greatest(a.start_date, @year_start::date) AS start_date,
               least(absence_last_date(a.start_date, a.end_date, @today::date), @year_end::date) AS end_date
    ) cut
    WHERE @has_absences::boolean AND a.employee_id = e.id AND cut.start_date <= cut.end_date
) entry
WHERE e.company_id = @company_id AND entry.status IN ('pending', 'approved')
ORDER BY e.full_name COLLATE "und-x-icu", e.id, entry.start_date, entry.half_start;
