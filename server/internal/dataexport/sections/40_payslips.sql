SELECT pay_date, period_start AS start_date, period_end AS end_date, gross_minor, deductions_minor, net_minor, currency,
       ARRAY[file_id] AS file_ids, to_char(pay_date, 'YYYY-MM-DD') || '.pdf' AS file_name
FROM payslips
WHERE company_id = $1 AND employee_id = $2
ORDER BY pay_date DESC, sequence DESC;
