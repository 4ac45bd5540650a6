-- name: CreateAbsence :one
INSERT INTO absences (company_id, employee_id, client_id, type, start_date, end_date, note, status, created_at)
VALUES (@company_id, @employee_id, @client_id::uuid, @type, @start_date, @end_date, @note, @status, @created_at)
RETURNING *;

-- name: GetAbsenceIDByClientID :one
SELECT id FROM absences WHERE employee_id = @employee_id AND client_id = @client_id::uuid;

-- name: GetAbsence :one
SELECT * FROM absences WHERE company_id = @company_id AND id = @id;

-- name: GetAbsenceDetail :one
SELECT sqlc.embed(a), absence_json(a, @today::date)::json AS encoded, approver_ids(a.employee_id)::uuid[] AS approvers
FROM absences a WHERE a.company_id = @company_id AND a.id = @id;

-- name: ListOwnAbsences :many
SELECT absence_json(a, @today::date)::json FROM absences a
WHERE a.employee_id = @employee_id AND (a.start_date, a.id) < (@cursor_date::date, @cursor_id::uuid)
ORDER BY a.start_date DESC, a.id DESC
LIMIT @row_limit;

-- name: ListRoutedAbsences :many
SELECT absence_json(a, @today::date)::json FROM absences a
WHERE a.employee_id = ANY (routed_employee_ids(@employee_id::uuid)) AND a.status IN ('pending', 'approved')
  AND (a.start_date, a.id) < (@cursor_date::date, @cursor_id::uuid)
ORDER BY a.start_date DESC, a.id DESC
LIMIT @row_limit;

-- name: ListCompanyAbsences :many
SELECT absence_json(a, @today::date)::json FROM absences a
WHERE a.company_id = @company_id AND a.employee_id <> @employee_id AND a.status IN ('pending', 'approved')
  AND (a.start_date, a.id) < (@cursor_date::date, @cursor_id::uuid)
ORDER BY a.start_date DESC, a.id DESC
LIMIT @row_limit;

-- name: ListUnreviewedAbsences :many
SELECT absence_json(a, @today::date)::json FROM absences a
WHERE a.company_id = @company_id AND a.employee_id <> @employee_id AND a.needs_review
  AND EXISTS (SELECT FROM unreviewed_leave_days(a))
  AND (a.start_date, a.id) < (@cursor_date::date, @cursor_id::uuid)
ORDER BY a.start_date DESC, a.id DESC
LIMIT @row_limit;

-- name: SetAbsenceDates :exec
UPDATE absences SET start_date = @start_date, end_date = @end_date WHERE company_id = @company_id AND id = @id;

-- name: CancelAbsence :execrows
UPDATE absences SET status = 'cancelled' WHERE company_id = @company_id AND id = @id AND status = @from_status;

-- name: EndAbsencesAt :exec
UPDATE absences
SET status = CASE WHEN start_date > @date::date THEN 'cancelled' ELSE status END,
    needs_review = needs_review AND start_date <= @date::date,
    end_date = CASE WHEN start_date > @date::date THEN end_date ELSE @date::date END
WHERE employee_id = @employee_id AND status IN ('pending', 'approved') AND coalesce(end_date, 'infinity') > @date::date;

-- name: HasLeaveDuring :one
SELECT EXISTS (SELECT FROM leave_requests
               WHERE employee_id = @employee_id AND status IN ('pending', 'approved')
                 AND end_date >= @first_date AND start_date <= @last_date);

-- name: HasPlannedAbsenceDuring :one
SELECT EXISTS (SELECT FROM absences a JOIN companies c ON c.id = a.company_id
               WHERE a.employee_id = @employee_id AND a.status IN ('pending', 'approved') AND a.type <> 'sickness'
                 AND coalesce(a.end_date, 'infinity') >= @first_date::date AND a.start_date <= @last_date
                 AND 'sickness' = ANY (c.enabled_modules));

-- name: UpdateAbsenceReviewFlag :exec
UPDATE absences a
SET needs_review = a.status = 'approved' AND EXISTS (
    SELECT FROM leave_requests r
    WHERE r.employee_id = a.employee_id AND r.status IN ('pending', 'approved')
      AND r.end_date >= a.start_date AND r.start_date <= a.end_date
      AND (r.status = 'pending' OR NOT @is_reviewed::boolean))
WHERE a.id = @id;

-- name: GetUnreviewedHalfDays :one
SELECT (SELECT coalesce(sum(half_days), 0) FROM unreviewed_leave_days(a))::integer FROM absences a WHERE a.id = @id;

-- name: ReviewLeaveDays :exec
WITH reviewed AS (
    INSERT INTO reviewed_leave_days (company_id, absence_id, leave_request_id, date, half_days, is_refunded)
    SELECT a.company_id, a.id, day.leave_request_id, day.date, day.half_days, @is_refunded::boolean
    FROM absences a, LATERAL unreviewed_leave_days(a) day
    WHERE a.id = @absence_id::uuid
    RETURNING leave_request_id, half_days, is_refunded
)
UPDATE leave_requests r SET half_days = greatest(r.half_days - refund.half_days, 0)
FROM (SELECT leave_request_id, sum(half_days) AS half_days FROM reviewed WHERE is_refunded GROUP BY 1) refund
WHERE r.id = refund.leave_request_id;

-- name: RevokeUncoveredReviews :exec
-- Deletes the reviews of dates that the sickness no longer covers, and charges the refunded ones
-- again if they are still working days of the holiday.
WITH revoked AS (
    DELETE FROM reviewed_leave_days d USING absences a
    WHERE a.id = @absence_id::uuid AND d.absence_id = a.id
      AND (a.status <> 'approved' OR d.date < a.start_date OR d.date > a.end_date)
    RETURNING d.leave_request_id, d.date, d.half_days, d.is_refunded
)
UPDATE leave_requests r SET half_days = r.half_days + charge.half_days
FROM (
    SELECT revoked.leave_request_id, sum(revoked.half_days) AS half_days
    FROM revoked
    JOIN leave_requests holiday ON holiday.id = revoked.leave_request_id AND revoked.date <= holiday.end_date
    JOIN employees e ON e.id = holiday.employee_id
    WHERE revoked.is_refunded AND EXISTS (SELECT FROM working_dates(e, revoked.date, revoked.date))
    GROUP BY 1
) charge
WHERE r.id = charge.leave_request_id;

-- name: ListRefundedLeaveDates :many
SELECT date FROM reviewed_leave_days WHERE leave_request_id = @leave_request_id AND is_refunded;

-- name: ListSicknessReviewerIDs :many
SELECT id FROM employees WHERE company_id = @company_id AND role = 'hr_admin' AND id <> @employee_id;
