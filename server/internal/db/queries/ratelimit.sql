-- The attempt that reaches the limit restarts the window, so the lock lasts a whole window.
-- name: CountAttempt :one
INSERT INTO attempt_counters AS counters (key_hash, attempt_count, expires_at)
VALUES (@key_hash, 1, @window_end)
ON CONFLICT (key_hash) DO UPDATE
SET attempt_count = CASE WHEN counters.expires_at <= @now THEN 1 ELSE counters.attempt_count + 1 END,
    expires_at = CASE
        WHEN counters.expires_at <= @now OR counters.attempt_count + 1 = @max_attempt_count::integer THEN excluded.expires_at
        ELSE counters.expires_at
    END
RETURNING attempt_count, expires_at;

-- name: RefundAttempt :exec
UPDATE attempt_counters SET attempt_count = attempt_count - 1 WHERE key_hash = @key_hash AND attempt_count > 0;

-- name: DeleteAttemptCounter :exec
DELETE FROM attempt_counters WHERE key_hash = @key_hash;

-- name: DeleteExpiredAttemptCounters :exec
DELETE FROM attempt_counters WHERE expires_at <= @now;
