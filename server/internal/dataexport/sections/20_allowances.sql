SELECT year_start AS start_date, leave_days(entitled_half_days) AS entitled_days,
       leave_days(carried_half_days) AS carried_days
FROM leave_allowances
WHERE company_id = $1 AND employee_id = $2
ORDER BY year_start DESC;
