-- name: LockEmployeesByID :many
SELECT e.id FROM employees e
CROSS JOIN pg_advisory_xact_lock_shared(public_holidays_lock_key(@company_id))
WHERE e.company_id = @company_id AND e.id = ANY (@ids::uuid[])
ORDER BY e.id
FOR NO KEY UPDATE OF e;

-- name: LockPublicHolidays :exec
SELECT pg_advisory_xact_lock(public_holidays_lock_key(@company_id));

-- name: ListCalendarEmployeesOnLeave :many
-- Those with a request that starts after today and contains one of dates.
SELECT DISTINCT away.employee_id
FROM unnest(@dates::date[]) AS listed (date), LATERAL (
    SELECT r.employee_id FROM leave_requests r
    WHERE r.company_id = @company_id AND r.status IN ('pending', 'approved') AND listed.date > @today::date
      AND r.end_date >= listed.date AND r.end_date <= listed.date + 366
      AND r.start_date > @today::date AND r.start_date <= listed.date
) away
WHERE (SELECT e.holiday_calendar_id FROM employees e WHERE e.id = away.employee_id) = @calendar_id::uuid;

-- name: ListUnstartedLeave :many
SELECT r.id, r.start_date, r.end_date, r.half_start, r.half_end, r.half_days, e.working_days,
       ARRAY(SELECT h.date FROM public_holidays h
             WHERE h.calendar_id = e.holiday_calendar_id AND h.date >= r.start_date AND h.date <= r.end_date
             UNION ALL
             SELECT d.date FROM reviewed_leave_days d WHERE d.leave_request_id = r.id AND d.is_refunded
       )::date[] AS free_dates
FROM leave_requests r
JOIN employees e ON e.id = r.employee_id
WHERE r.employee_id = ANY (@employee_ids::uuid[]) AND r.status IN ('pending', 'approved')
  AND r.end_date > @today AND r.start_date > @today
  AND (@dates::date[] IS NULL OR daterange(r.start_date, r.end_date, '[]') @> ANY (@dates::date[]));

-- name: SetLeaveHalfDays :exec
UPDATE leave_requests r SET half_days = counted.half_days
FROM (SELECT unnest(@ids::uuid[]) AS id, unnest(@half_days::integer[]) AS half_days) counted
WHERE r.id = counted.id;

-- name: ListRecountedLeave :many
SELECT r.id, r.employee_id, e.full_name, r.start_date, r.end_date, r.half_days,
       b.remaining_half_days::integer AS remaining_half_days
FROM leave_requests r
JOIN employees e ON e.id = r.employee_id
JOIN companies c ON c.id = r.company_id,
LATERAL leave_balance(r.company_id, r.employee_id, leave_year_start(r.start_date, c.leave_year_start_month), r.start_date) b
WHERE r.id = ANY (@ids::uuid[])
ORDER BY least(b.remaining_half_days, 0), e.full_name, r.start_date;
