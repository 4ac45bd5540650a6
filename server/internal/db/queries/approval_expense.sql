-- name: GetExpenseApproval :one
SELECT * FROM expense_claim_details WHERE company_id = @company_id AND id = @id AND status <> 'draft';

-- name: ListRoutedExpenseApprovals :many
SELECT * FROM expense_claim_details
WHERE employee_id = ANY (routed_employee_ids(@approver_id::uuid)) AND status = 'submitted'
  AND (submitted_at, id) > (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY submitted_at, id
LIMIT @row_limit;

-- name: ListCompanyExpenseApprovals :many
SELECT * FROM expense_claim_details
WHERE company_id = @company_id AND employee_id <> @approver_id::uuid AND status = 'submitted'
  AND (submitted_at, id) > (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY submitted_at, id
LIMIT @row_limit;

-- name: ListDecidedExpenseApprovals :many
SELECT * FROM expense_claim_details
WHERE decided_by = @approver_id::uuid AND (decided_at, id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY decided_at DESC, id DESC
LIMIT @row_limit;

-- name: DecideExpenseClaim :one
UPDATE expense_claims
SET status = @status, decided_by = @decided_by::uuid, decision_reason = @reason,
    decided_at = @decided_at::timestamptz, updated_at = @decided_at
WHERE company_id = @company_id AND id = @id AND status = 'submitted'
  AND version = coalesce(sqlc.narg(version)::integer, version)
RETURNING employee_id, description;
