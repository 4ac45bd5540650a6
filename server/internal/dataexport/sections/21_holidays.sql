SELECT r.start_date, r.end_date, nullif(r.half_start, false) AS half_start, nullif(r.half_end, false) AS half_end,
       leave_days(r.half_days) AS days, r.note, r.status::text, r.created_at,
       decider.full_name AS decided_by, r.decided_at, r.decision_reason AS reason,
       canceller.full_name AS cancelled_by, r.cancelled_at, r.cancellation_reason
FROM leave_requests r
LEFT JOIN employees decider ON decider.id = r.decided_by
LEFT JOIN employees canceller ON canceller.id = r.cancelled_by
WHERE r.company_id = $1 AND r.employee_id = $2
ORDER BY r.start_date DESC;
