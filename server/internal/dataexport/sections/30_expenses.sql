SELECT c.date, c.description, c.category::text, c.amount_minor, c.currency, c.status::text, c.submitted_at,
       decider.full_name AS decided_by, c.decided_at, c.decision_reason AS reason, c.previous_rejection, c.paid_at,
       ARRAY[c.receipt_id] AS file_ids, to_char(c.date, 'YYYY-MM-DD') || '.jpg' AS file_name
FROM expense_claims c
LEFT JOIN employees decider ON decider.id = c.decided_by
WHERE c.company_id = $1 AND c.employee_id = $2
ORDER BY c.date DESC;
