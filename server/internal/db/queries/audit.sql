-- name: CreateAuditEntry :exec
INSERT INTO audit_entries (company_id, actor_id, action, employee_id, record_id, details)
VALUES (@company_id, @actor_id, @action, @employee_id, @record_id, @details);

-- name: CreateAuditEntries :copyfrom
INSERT INTO audit_entries (company_id, actor_id, action, employee_id, record_id, details)
VALUES (@company_id, @actor_id, @action, @employee_id, @record_id, @details);
