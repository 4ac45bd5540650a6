-- name: CreateUploadSession :one
INSERT INTO upload_sessions (company_id, created_by, sign_in_id, purpose, subject_id, app_code_hash, expires_at)
VALUES (@company_id, @created_by, @sign_in_id, @purpose, @subject_id, @app_code_hash, @expires_at)
RETURNING id;

-- name: GetUploadSession :one
SELECT sqlc.embed(s), c.name AS company_name, c.primary_color, c.logo_id
FROM upload_sessions s
JOIN companies c ON c.id = s.company_id
WHERE s.id = @id;

-- name: LockOpenUploadSession :one
SELECT * FROM upload_sessions WHERE id = @id AND NOT is_complete FOR UPDATE;

-- name: SetUploadSessionMailCode :exec
UPDATE upload_sessions SET mail_code_hash = @mail_code_hash, expires_at = @expires_at WHERE id = @id;

-- name: CreateUploadSessionFile :execrows
INSERT INTO upload_session_files (file_id, session_id, name, content_hash)
VALUES (@file_id, @session_id, @name, @content_hash)
ON CONFLICT DO NOTHING;

-- name: CountUploadSessionFile :exec
UPDATE upload_sessions
SET file_count = file_count + 1, total_bytes = total_bytes + @size_bytes, expires_at = @expires_at
WHERE id = @id;

-- name: CompleteUploadSession :exec
UPDATE upload_sessions SET is_complete = true WHERE id = @id;

-- name: ListUploadSessionFiles :many
SELECT f.id, u.name, f.size_bytes
FROM upload_session_files u
JOIN files f ON f.id = u.file_id
WHERE u.session_id = @session_id
ORDER BY u.name, f.id
LIMIT @row_limit;

-- name: DeleteExpiredUploadSessions :exec
WITH deleted AS (
    DELETE FROM upload_sessions s WHERE s.expires_at <= @expired_before RETURNING s.id, s.is_complete
)
UPDATE files SET status = 'released'
FROM upload_session_files u
JOIN deleted ON deleted.id = u.session_id
WHERE files.id = u.file_id AND files.status = 'pending' AND NOT deleted.is_complete;
