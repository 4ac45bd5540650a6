SELECT t.title, t.description, e.start_date + t.offset_days AS due_date, t.completed_at, t.send_back_reason AS reason,
       ARRAY(SELECT (field ->> 'label') || ': ' || t.answers[number]
             FROM jsonb_array_elements(t.fields) WITH ORDINALITY AS fields (field, number)
             WHERE t.answers[number] <> '' ORDER BY number) AS answers,
       t.photo_ids AS file_ids, 'upload.jpg' AS file_name
FROM onboarding_tasks t
JOIN employees e ON e.id = t.employee_id
WHERE t.company_id = $1 AND t.employee_id = $2
ORDER BY t.position;
