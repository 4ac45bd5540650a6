SELECT a.created_at AS date, translate(a.action, '._', '  ') AS action, actor.full_name AS changed_by,
       ARRAY(SELECT key || ': ' || value FROM jsonb_each_text(nullif(a.details, 'null'))
             WHERE value IS NOT NULL ORDER BY key) AS details
FROM audit_entries a
LEFT JOIN employees actor ON actor.id = a.actor_id
WHERE a.company_id = $1 AND a.employee_id = $2
ORDER BY a.id DESC;
