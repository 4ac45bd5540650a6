-- name: GetOldestUnsentMailAge :one
SELECT coalesce(extract(epoch FROM now() - min(created_at)), 0)::double precision AS seconds
FROM mails
WHERE failed_at IS NULL;
