-- name: ListRoutedAbsenceApprovals :many
SELECT absence_json(a, @today::date)::json FROM absences a
WHERE a.employee_id = ANY (routed_employee_ids(@approver_id::uuid)) AND a.status = 'pending'
  AND (a.start_date, a.id) > (@cursor_date::date, @cursor_id::uuid)
ORDER BY a.start_date, a.id
LIMIT @row_limit;

-- name: ListCompanyAbsenceApprovals :many
SELECT absence_json(a, @today::date)::json FROM absences a
WHERE a.company_id = @company_id AND a.employee_id <> @approver_id::uuid AND a.status = 'pending'
  AND (a.start_date, a.id) > (@cursor_date::date, @cursor_id::uuid)
ORDER BY a.start_date, a.id
LIMIT @row_limit;

-- name: ListDecidedAbsenceApprovals :many
SELECT absence_json(a, @today::date)::json FROM absences a
WHERE a.decided_by = @approver_id::uuid AND (a.decided_at, a.id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY a.decided_at DESC, a.id DESC
LIMIT @row_limit;

-- name: DecideAbsence :one
UPDATE absences
SET status = @status, decided_by = @decided_by::uuid, decision_reason = @reason, decided_at = @decided_at::timestamptz
WHERE company_id = @company_id AND id = @id AND status = 'pending'
RETURNING *;
