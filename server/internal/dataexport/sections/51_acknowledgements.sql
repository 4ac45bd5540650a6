SELECT d.title, a.version, a.acknowledged_at
FROM document_acknowledgements a
JOIN documents d ON d.id = a.document_id
WHERE a.company_id = $1 AND a.employee_id = $2
ORDER BY a.acknowledged_at DESC;
