SELECT a.type::text, a.start_date, a.end_date, a.note, a.status::text, a.created_at,
       decider.full_name AS decided_by, a.decided_at, a.decision_reason AS reason,
       ARRAY(SELECT d.date::text FROM reviewed_leave_days d
             WHERE d.absence_id = a.id AND d.is_refunded ORDER BY d.date) AS refunded_dates
FROM absences a
LEFT JOIN employees decider ON decider.id = a.decided_by
WHERE a.company_id = $1 AND a.employee_id = $2
ORDER BY a.start_date DESC;
