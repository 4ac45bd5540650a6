-- name: GetPrincipal :one
SELECT e.company_id, e.role, e.manager_id, e.locale, c.enabled_modules, c.time_zone, c.leave_year_start_month
FROM employees e
JOIN companies c ON c.id = e.company_id
WHERE e.id = @employee_id AND e.status = 'active'
  AND NOT EXISTS (SELECT FROM sign_ins s WHERE s.id = @sign_in_id AND s.is_revoked);
