SELECT e.full_name AS name, company.name AS company, e.email, contact.phone, e.employee_number, e.job_title,
       e.role::text, manager.full_name AS manager, e.start_date, e.end_date, e.working_days,
       calendar.name AS holiday_calendar, e.locale AS language,
       concat_ws(E'\n', contact.emergency_name, contact.emergency_relationship, contact.emergency_phone) AS emergency_contact,
       e.created_at, ARRAY[contact.photo_id] AS file_ids, 'photo.jpg' AS file_name
FROM employees e
JOIN companies company ON company.id = e.company_id
JOIN holiday_calendars calendar ON calendar.id = e.holiday_calendar_id
LEFT JOIN employees manager ON manager.id = e.manager_id
LEFT JOIN employee_contacts contact ON contact.employee_id = e.id
WHERE e.company_id = $1 AND e.id = $2;
