-- name: GetApprovalRequest :one
SELECT r.kind, r.employee_id, e.manager_id, r.is_pending, r.decided_by, approver_ids(r.employee_id)::uuid[] AS approvers
FROM approval_requests r
JOIN employees e ON e.id = r.employee_id
WHERE r.company_id = @company_id AND r.id = @id;

-- name: CountRoutedApprovals :one
SELECT coalesce(json_object_agg(kind, pending_count), '{}')::json FROM (
    SELECT kind, count(*) AS pending_count FROM approval_requests
    WHERE employee_id = ANY (routed_employee_ids(@approver_id::uuid))
      AND is_pending AND module = ANY (@modules::text[])
    GROUP BY kind
) counts;

-- name: CountCompanyApprovals :one
SELECT json_object_agg(listed.kind, (
    SELECT count(*) FROM (
        SELECT FROM approval_requests r
        WHERE r.kind = listed.kind AND r.company_id = @company_id AND r.employee_id <> @approver_id::uuid
          AND r.is_pending AND r.module = ANY (@modules::text[])
        LIMIT @max_count::integer
    ) pending))::json
FROM unnest(@kinds::text[]) AS listed (kind);
