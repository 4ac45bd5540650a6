-- name: CreateFile :one
INSERT INTO files (company_id, created_by, purpose, content_type, size_bytes, expires_at)
VALUES (@company_id, @created_by, @purpose, @content_type, @size_bytes, @expires_at)
RETURNING id;

-- name: AttachFile :execrows
UPDATE files SET status = 'attached'
WHERE id = @id AND company_id = @company_id AND created_by = @created_by AND purpose = @purpose AND status = 'pending';

-- name: ReleaseFiles :exec
UPDATE files SET status = 'released' WHERE id = ANY(@ids::uuid[]) AND company_id = @company_id;

-- name: ReleaseExpiredFiles :exec
UPDATE files SET status = 'released' WHERE status = 'pending' AND expires_at <= @now;

-- name: ListReleasedFiles :many
SELECT id, company_id FROM files WHERE status = 'released' AND id > @after_id ORDER BY id LIMIT 100;

-- name: DeleteFile :exec
DELETE FROM files WHERE id = @id;
