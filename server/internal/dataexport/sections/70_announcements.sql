SELECT a.title, a.created_at
FROM announcements a
JOIN announcement_reads r ON r.announcement_id = a.id AND r.employee_id = $2
WHERE a.company_id = $1
ORDER BY a.created_at DESC;
