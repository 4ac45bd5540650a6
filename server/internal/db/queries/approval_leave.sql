-- name: GetLeaveApproval :one
SELECT sqlc.embed(r),
       e.full_name AS employee_name,
       decider.full_name AS decided_by_name,
       leave_balance_json(
           r.company_id, r.employee_id, leave_year_start(r.start_date, @start_month::integer), @today::date
       )::json AS balance,
       leave_overlaps_json(e, r)::json AS overlapping_leave
FROM leave_requests r
JOIN employees e ON e.id = r.employee_id
LEFT JOIN employees decider ON decider.id = r.decided_by
WHERE r.company_id = @company_id AND r.id = @id;

-- name: ListRoutedLeaveApprovals :many
SELECT sqlc.embed(r),
       e.full_name AS employee_name,
       decider.full_name AS decided_by_name,
       leave_balance_json(
           r.company_id, r.employee_id, leave_year_start(r.start_date, @start_month::integer), @today::date
       )::json AS balance,
       leave_overlaps_json(e, r)::json AS overlapping_leave
FROM leave_requests r
JOIN employees e ON e.id = r.employee_id
LEFT JOIN employees decider ON decider.id = r.decided_by
WHERE r.employee_id = ANY (routed_employee_ids(@approver_id::uuid)) AND r.status = 'pending'
  AND (r.start_date, r.id) > (@cursor_date::date, @cursor_id::uuid)
ORDER BY r.start_date, r.id
LIMIT @row_limit;

-- name: ListCompanyLeaveApprovals :many
SELECT sqlc.embed(r),
       e.full_name AS employee_name,
       decider.full_name AS decided_by_name,
       leave_balance_json(
           r.company_id, r.employee_id, leave_year_start(r.start_date, @start_month::integer), @today::date
       )::json AS balance,
       leave_overlaps_json(e, r)::json AS overlapping_leave
FROM leave_requests r
JOIN employees e ON e.id = r.employee_id
LEFT JOIN employees decider ON decider.id = r.decided_by
WHERE r.company_id = @company_id AND r.employee_id <> @approver_id::uuid AND r.status = 'pending'
  AND (r.start_date, r.id) > (@cursor_date::date, @cursor_id::uuid)
ORDER BY r.start_date, r.id
LIMIT @row_limit;

-- name: ListDecidedLeaveApprovals :many
SELECT sqlc.embed(r),
       e.full_name AS employee_name,
       decider.full_name AS decided_by_name,
       leave_balance_json(
           r.company_id, r.employee_id, leave_year_start(r.start_date, @start_month::integer), @today::date
       )::json AS balance,
       leave_overlaps_json(e, r)::json AS overlapping_leave
FROM leave_requests r
JOIN employees e ON e.id = r.employee_id
LEFT JOIN employees decider ON decider.id = r.decided_by
WHERE r.decided_by = @approver_id::uuid
  AND (r.decided_at, r.id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY r.decided_at DESC, r.id DESC
LIMIT @row_limit;

-- name: DecideLeaveRequest :one
UPDATE leave_requests
SET status = @status, decided_by = @decided_by::uuid, decision_reason = @reason, decided_at = @decided_at::timestamptz
WHERE company_id = @company_id AND id = @id AND status = 'pending'
RETURNING *;
