-- name: GetApprovalRequest :one
SELECT kind, employee_id, is_pending, decided_by, approver_ids(employee_id)::uuid[] AS approvers
FROM approval_requests
WHERE company_id = @company_id AND id = @id;

-- name: CountRoutedApprovals :one
SELECT coalesce(json_object_agg(kind, pending_count), '{}')::json FROM (
    SELECT kind, count(*) AS pending_count FROM approval_requests
    WHERE employee_id = ANY (routed_employee_ids(@approver_id::uuid))
      AND is_pending AND module = ANY (@modules::text[])
    GROUP BY kind
) counts;

-- name: CountCompanyApprovals :one
SELECT coalesce(json_object_agg(kind, pending_count), '{}')::json FROM (
    SELECT kind, count(*) AS pending_count FROM approval_requests
    WHERE company_id = @company_id AND employee_id <> @approver_id::uuid
      AND is_pending AND module = ANY (@modules::text[])
    GROUP BY kind
) counts;
