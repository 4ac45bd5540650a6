-- name: GetHome :one
-- Each summary is one line. CASE skips the call, and with it the start-up of the function's plan.
SELECT e.full_name, e.email, e.job_title,
       e.manager_id, manager.full_name AS manager_name,
       (e.role <> 'hr_admin' OR cardinality(approver_ids(e.id)) > 0)::boolean AS has_approver,
       c.name AS company_name, c.primary_color, c.accent_color, c.logo_id, c.currency_default,
       (CASE WHEN 'leave' = ANY (c.enabled_modules)
             THEN colleagues_away_json(e, c.enabled_modules, @week_start::date, @week_end::date, @today::date, 20, true)
             ELSE '[]' END)::json AS away,
       json_build_object(
           'hasUnreadNotifications', (SELECT true FROM notifications n WHERE n.employee_id = e.id AND NOT n.is_read LIMIT 1),
           'setup', CASE WHEN c.has_setup_checklist AND e.role = 'hr_admin' THEN home_setup_json(c, e.id) END,
           'approvals', CASE WHEN e.role <> 'employee' THEN home_approvals_json(team.ids, c.enabled_modules) END,
           'whistle', CASE WHEN 'whistle' = ANY (c.enabled_modules) THEN home_whistle_json(c.id, c.reporting_key) END,
           'cases', CASE WHEN e.role = 'hr_admin' AND 'whistle' = ANY (c.enabled_modules) THEN home_cases_json(c.id, e.id) END,
           'team', CASE WHEN e.role <> 'employee' AND 'leave' = ANY (c.enabled_modules) THEN home_team_json(team.ids, c.enabled_modules, @today::date) END,
           'surveys', CASE WHEN 'surveys' = ANY (c.enabled_modules) THEN home_surveys_json(e, c.time_zone) END,
           'announcements', CASE WHEN 'announcements' = ANY (c.enabled_modules) THEN home_announcements_json(e, @today::date) END,
           'absence', CASE WHEN 'sickness' = ANY (c.enabled_modules) THEN home_absence_json(e) END,
           'expenses', CASE WHEN 'expenses' = ANY (c.enabled_modules) THEN home_expenses_json(e.id, c.currency_default) END,
           'onboarding', CASE WHEN 'onboarding' = ANY (c.enabled_modules) THEN home_onboarding_json(e.id) END,
           'documents', CASE WHEN 'documents' = ANY (c.enabled_modules) THEN home_documents_json(c.id, e.id) END,
           'payslips', CASE WHEN 'payslips' = ANY (c.enabled_modules) THEN home_payslips_json(e.id) END,
           'leave', CASE WHEN 'leave' = ANY (c.enabled_modules) THEN home_leave_json(e, @year_start::date, @today::date) END
       )::json AS summary
FROM employees e
JOIN companies c ON c.id = e.company_id
LEFT JOIN employees manager ON manager.id = e.manager_id
-- OFFSET 0 keeps the subquery, so that the team is resolved once for all summaries.
CROSS JOIN LATERAL (
    SELECT CASE WHEN e.role <> 'employee' THEN routed_employee_ids(e.id) END AS ids OFFSET 0
) team
WHERE e.id = @employee_id;
