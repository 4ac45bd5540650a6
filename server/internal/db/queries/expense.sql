-- name: ListExpenseClaims :many
SELECT * FROM expense_claim_details
WHERE company_id = @company_id AND employee_id = @employee_id
  AND (date, id) < (@cursor_date::date, @cursor_id::uuid)
  AND (sqlc.narg(status)::expense_status IS NULL OR status = sqlc.narg(status))
ORDER BY date DESC, id DESC
LIMIT @row_limit;

-- name: SumExpenseClaims :many
SELECT currency,
       coalesce(sum(amount_minor) FILTER (WHERE status = 'submitted'), 0)::bigint AS submitted_minor,
       coalesce(sum(amount_minor) FILTER (WHERE status = 'approved'), 0)::bigint AS approved_minor,
       coalesce(sum(amount_minor) FILTER (WHERE status = 'paid'), 0)::bigint AS paid_minor
FROM expense_claims
WHERE employee_id = @employee_id AND status NOT IN ('draft', 'rejected')
GROUP BY currency
ORDER BY currency;

-- name: GetExpenseClaim :one
SELECT sqlc.embed(c), approver_ids(c.employee_id)::uuid[] AS approvers
FROM expense_claim_details c
WHERE c.company_id = @company_id AND c.id = @id;

-- name: LockExpenseClaim :one
SELECT * FROM expense_claims WHERE company_id = @company_id AND id = @id FOR UPDATE;

-- name: ReserveExpenseClaim :one
-- Returns the locked claim of client_id. A new one is an empty draft at revision 0, which the
-- transaction then edits, so concurrent replays queue on one row.
INSERT INTO expense_claims (company_id, employee_id, client_id, last_client_id, last_revision, version, date, currency, status)
VALUES (@company_id, @employee_id, @client_id, @client_id, 0, 0, @date, @currency, 'draft')
ON CONFLICT (client_id, employee_id) DO UPDATE SET client_id = excluded.client_id
RETURNING *;

-- name: UpdateExpenseClaim :exec
UPDATE expense_claims
SET last_client_id = @client_id, last_revision = @revision, version = version + 1,
    date = @date, category = @category, amount_minor = @amount_minor, currency = @currency,
    description = @description, receipt_id = @receipt_id, status = @status, submitted_at = @submitted_at,
    previous_rejection = coalesce(decision_reason, previous_rejection),
    decided_by = NULL, decided_at = NULL, decision_reason = NULL, updated_at = @updated_at
WHERE company_id = @company_id AND id = @id;

-- name: WithdrawClaim :exec
UPDATE expense_claims SET status = 'draft', submitted_at = NULL, updated_at = @updated_at
WHERE company_id = @company_id AND id = @id;

-- name: DeleteExpenseClaim :exec
DELETE FROM expense_claims WHERE company_id = @company_id AND id = @id;

-- name: GetClaimCurrencyDefault :one
SELECT currency_default FROM companies WHERE id = @company_id;

-- name: ListExpensePayments :many
SELECT e.id AS employee_id, e.full_name, c.currency,
       sum(c.amount_minor)::bigint AS total_minor, array_agg(c.id)::uuid[] AS claim_ids
FROM (
    SELECT approved.id, approved.employee_id, approved.currency, approved.amount_minor
    FROM expense_claims approved
    WHERE approved.company_id = @company_id AND approved.status = 'approved'
    ORDER BY approved.decided_at, approved.id
    LIMIT @claim_limit
) c
JOIN employees e ON e.id = c.employee_id
GROUP BY e.id, c.currency
ORDER BY e.full_name, e.id, c.currency;

-- name: LockApprovedExpenseClaims :many
-- The order keeps two overlapping payments from deadlocking.
SELECT c.id, c.employee_id, c.description, e.manager_id
FROM expense_claims c
JOIN employees e ON e.id = c.employee_id
WHERE c.company_id = @company_id AND c.id = ANY (@ids::uuid[]) AND c.status = 'approved'
ORDER BY c.id
FOR UPDATE OF c;

-- name: MarkExpenseClaimsPaid :exec
UPDATE expense_claims
SET status = 'paid', paid_by = @paid_by::uuid, paid_at = @paid_at::timestamptz, updated_at = @paid_at
WHERE company_id = @company_id AND id = ANY (@ids::uuid[]);

-- name: ListExpenseClaimsForExport :many
SELECT sqlc.embed(c), e.employee_number, e.email
FROM expense_claim_details c
JOIN employees e ON e.id = c.employee_id
WHERE c.company_id = @company_id AND c.id = ANY (@ids::uuid[]) AND c.status IN ('approved', 'paid')
ORDER BY e.full_name, e.id, c.currency, c.date, c.id;
