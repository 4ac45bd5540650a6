-- name: ListDocuments :many
SELECT d.id, d.title, d.file_id, d.file_name, d.requires_acknowledgement, d.published_at, a.acknowledged_at
FROM documents d
LEFT JOIN document_acknowledgements a ON a.document_id = d.id AND a.version = d.version AND a.employee_id = @employee_id
WHERE d.company_id = @company_id
ORDER BY d.title COLLATE "und-x-icu";

-- name: GetDocument :one
SELECT * FROM documents WHERE id = @id AND company_id = @company_id;

-- name: LockDocument :one
SELECT * FROM documents WHERE id = @id AND company_id = @company_id FOR UPDATE;

-- name: CreateDocument :one
-- Returns no row at the limit.
INSERT INTO documents (company_id, title, file_id, file_name, requires_acknowledgement, published_at)
SELECT @company_id, @title, @file_id, @file_name, @requires_acknowledgement, @published_at
WHERE (SELECT count(*) FROM documents WHERE company_id = @company_id) < @max_count::integer
RETURNING id;

-- name: UpdateDocument :exec
UPDATE documents
SET title = @title, file_id = @file_id, file_name = @file_name, requires_acknowledgement = @requires_acknowledgement,
    version = @version, published_at = @published_at
WHERE id = @id AND company_id = @company_id;

-- name: DeleteDocument :one
DELETE FROM documents WHERE id = @id AND company_id = @company_id RETURNING file_id;

-- name: AcknowledgeDocument :exec
INSERT INTO document_acknowledgements (company_id, document_id, version, employee_id, acknowledged_at)
VALUES (@company_id, @document_id, @version, @employee_id, @acknowledged_at)
ON CONFLICT DO NOTHING;

-- name: CountDocumentReaders :one
SELECT count_active_employees(d.company_id)::integer AS employee_count,
       (SELECT coalesce(sum(c.employee_count), 0) FROM document_reader_counts c
        WHERE c.document_id = d.id AND c.version = d.version)::integer AS acknowledged_count
FROM documents d
WHERE d.id = @id AND d.company_id = @company_id;

-- name: ListDocumentReaders :many
SELECT e.id, e.full_name, e.job_title, a.acknowledged_at
FROM employees e
LEFT JOIN document_acknowledgements a
       ON a.document_id = @document_id AND a.employee_id = e.id
      AND a.version = (SELECT d.version FROM documents d WHERE d.id = @document_id)
WHERE e.company_id = @company_id AND e.status = 'active'
  AND (e.full_name COLLATE "und-x-icu", e.id) > (@cursor_name::text, @cursor_id::uuid)
  AND (a.acknowledged_at IS NOT NULL) = @has_acknowledged::boolean
ORDER BY e.full_name COLLATE "und-x-icu", e.id
LIMIT @row_limit;
