-- name: ListAnnouncements :many
SELECT sqlc.embed(a), author.full_name AS author_name,
       (a.id IN (SELECT u.id FROM unread_announcements(@company_id::uuid, @employee_id::uuid, @today::date) u))::boolean AS is_unread
FROM announcements a
JOIN employees author ON author.id = a.author_id
WHERE a.company_id = @company_id::uuid
  AND (a.is_pinned, a.created_at, a.id) < (@cursor_is_pinned::boolean, @cursor_created_at::timestamptz, @cursor_id::uuid)
ORDER BY a.is_pinned DESC, a.created_at DESC, a.id DESC
LIMIT @row_limit;

-- name: GetAnnouncement :one
SELECT sqlc.embed(a), author.full_name AS author_name,
       EXISTS (SELECT FROM unread_announcements(@company_id::uuid, @employee_id::uuid, @today::date) u WHERE u.id = a.id) AS is_unread
FROM announcements a
JOIN employees author ON author.id = a.author_id
WHERE a.company_id = @company_id::uuid AND a.id = @id;

-- name: CreateAnnouncement :one
INSERT INTO announcements (company_id, author_id, title, body, is_pinned, created_at)
VALUES (@company_id, @author_id, @title, @body, @is_pinned, @created_at)
RETURNING id;

-- name: UpdateAnnouncement :one
UPDATE announcements
SET title = @title, body = @body, is_pinned = @is_pinned, is_edited = is_edited OR title <> @title OR body <> @body
WHERE company_id = @company_id AND id = @id
RETURNING id;

-- name: DeleteAnnouncement :one
DELETE FROM announcements WHERE company_id = @company_id AND id = @id RETURNING id;

-- name: MarkAnnouncementRead :one
-- The lock makes a concurrent deletion a missing row instead of a foreign key violation.
WITH announcement AS (
    SELECT a.company_id, a.id FROM announcements a WHERE a.company_id = @company_id AND a.id = @id FOR KEY SHARE
), inserted AS (
    INSERT INTO announcement_reads (company_id, announcement_id, employee_id)
    SELECT company_id, id, @employee_id::uuid FROM announcement
    ON CONFLICT DO NOTHING
)
SELECT id FROM announcement;
