-- name: DeliverNotices :exec
SELECT deliver_notices(@company_id::uuid, @notices::jsonb, @now::timestamptz);

-- name: CreateNotificationBatch :exec
INSERT INTO notification_batches (company_id, notices) VALUES (@company_id, @notices);

-- name: TakeNotificationBatch :one
DELETE FROM notification_batches
WHERE id = (SELECT b.id FROM notification_batches b ORDER BY b.id LIMIT 1 FOR UPDATE SKIP LOCKED)
RETURNING company_id, notices;

-- name: DeleteItemNotificationBatch :exec
DELETE FROM notification_batches
WHERE company_id = @company_id AND jsonb_array_length(notices) = 1 AND (notices->0->>'item_id')::uuid = @item_id::uuid;

-- name: DeleteItemNotifications :exec
WITH deleted AS (
    DELETE FROM notifications n WHERE n.company_id = @company_id AND n.item_id = @item_id::uuid RETURNING n.employee_id
)
DELETE FROM mails
WHERE mails.employee_id IN (SELECT deleted.employee_id FROM deleted) AND (mails.params->>'itemId')::uuid = @item_id::uuid;

-- name: ListNotifications :many
SELECT id, sequence, kind, item_id, params, is_read, created_at
FROM notifications
WHERE company_id = @company_id AND employee_id = @employee_id AND sequence < @cursor_sequence
ORDER BY sequence DESC
LIMIT @row_limit;

-- name: MarkNotificationRead :one
UPDATE notifications SET is_read = true
WHERE company_id = @company_id AND employee_id = @employee_id AND id = @id
RETURNING id;

-- name: MarkItemNotificationsRead :exec
UPDATE notifications SET is_read = true
WHERE company_id = @company_id AND employee_id = @employee_id AND item_id = @item_id AND NOT is_read;

-- name: MarkAllNotificationsRead :exec
UPDATE notifications SET is_read = true WHERE company_id = @company_id AND employee_id = @employee_id AND NOT is_read;

-- name: ListMutedMailCategories :many
SELECT category FROM muted_mail_categories WHERE company_id = @company_id AND employee_id = @employee_id ORDER BY category;

-- name: MuteMailCategory :exec
INSERT INTO muted_mail_categories (company_id, employee_id, category)
VALUES (@company_id, @employee_id, @category)
ON CONFLICT DO NOTHING;

-- name: UnmuteMailCategory :exec
DELETE FROM muted_mail_categories WHERE company_id = @company_id AND employee_id = @employee_id AND category = @category;

-- name: ClaimRequestReminders :many
-- A reminder waits for the morning of one of the approver's working days.
WITH claimed AS (
    INSERT INTO sent_reminders (company_id, item_id, employee_id, reference_time)
    SELECT r.company_id, r.id, approver.id, r.created_at
    FROM approval_requests r
    JOIN companies c ON c.id = r.company_id AND r.module = ANY (c.enabled_modules)
    JOIN employees approver ON approver.id = ANY (approver_ids(r.employee_id)) AND approver.status = 'active'
    CROSS JOIN LATERAL (SELECT timezone(c.time_zone, @now::timestamptz) AS local_time) company_clock
    WHERE r.is_pending AND r.created_at <= @created_before::timestamptz
      AND date_part('hour', company_clock.local_time) >= @first_hour::integer
      AND count_working_days(approver, company_clock.local_time::date, company_clock.local_time::date) = 1
      AND count_working_days(approver, (r.created_at AT TIME ZONE c.time_zone)::date + 1, company_clock.local_time::date)
          >= @working_day_count::integer
    ON CONFLICT DO NOTHING
    RETURNING *
)
SELECT claimed.company_id, claimed.item_id, claimed.employee_id,
       (SELECT r.employee_id FROM approval_requests r WHERE r.id = claimed.item_id)::uuid AS requester_id
FROM claimed;

-- name: ClaimTaskReminders :many
-- One row for each employee, with the first of their tasks that have become due.
WITH claimed AS (
    INSERT INTO sent_reminders (company_id, item_id, employee_id, reference_time)
    SELECT t.company_id, t.id, t.employee_id, (e.start_date + t.offset_days)::timestamp AT TIME ZONE 'UTC'
    FROM onboarding_tasks t
    JOIN employees e ON e.id = t.employee_id AND e.status = 'active'
    JOIN companies c ON c.id = t.company_id AND 'onboarding' = ANY (c.enabled_modules)
    WHERE t.completed_at IS NULL AND t.send_back_reason IS NULL
      AND e.start_date + t.offset_days <= timezone(c.time_zone, @now::timestamptz)::date
      AND date_part('hour', timezone(c.time_zone, @now::timestamptz)) >= @first_hour::integer
    ON CONFLICT DO NOTHING
    RETURNING item_id
)
SELECT DISTINCT ON (t.employee_id) t.company_id, t.employee_id, t.id, t.title,
       count(*) OVER (PARTITION BY t.employee_id) AS task_count
FROM claimed
JOIN onboarding_tasks t ON t.id = claimed.item_id
ORDER BY t.employee_id, t.position;

-- name: DeleteOldNotifications :exec
DELETE FROM notifications WHERE created_at < @created_before;

-- name: DeleteSettledReminders :exec
DELETE FROM sent_reminders s
WHERE NOT EXISTS (SELECT FROM approval_requests r WHERE r.id = s.item_id AND r.is_pending)
  AND NOT EXISTS (SELECT FROM onboarding_tasks t WHERE t.id = s.item_id AND t.completed_at IS NULL);
