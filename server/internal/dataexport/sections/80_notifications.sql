SELECT created_at AS date, kind, params ->> 'title' AS title, params ->> 'actor' AS sender, is_read
FROM notifications
WHERE company_id = $1 AND employee_id = $2
ORDER BY sequence DESC;
