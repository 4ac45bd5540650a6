-- name: ReplaceStaffImport :exec
-- A corrected file keeps the mapping. Its date order is asked again.
WITH released AS (
    UPDATE files SET status = 'released' WHERE id = (SELECT s.file_id FROM staff_imports s WHERE s.created_by = @created_by)
)
INSERT INTO staff_imports (company_id, created_by, file_id, file_name)
VALUES (@company_id, @created_by, @file_id, @file_name)
ON CONFLICT (created_by) DO UPDATE
SET id = excluded.id, file_id = excluded.file_id, file_name = excluded.file_name, options = staff_imports.options - 'dateOrder';

-- name: GetStaffImport :one
SELECT * FROM staff_imports WHERE company_id = @company_id AND id = @id;

-- name: GetOwnStaffImport :one
SELECT * FROM staff_imports WHERE created_by = @created_by;

-- name: SetStaffImportOptions :exec
UPDATE staff_imports SET options = @options, header = @header WHERE id = @id;

-- name: DeleteStaffImport :exec
-- Releases the file too, so that a staff list does not stay in S3.
WITH deleted AS (DELETE FROM staff_imports s WHERE s.id = @id RETURNING s.file_id)
UPDATE files SET status = 'released' WHERE id IN (SELECT file_id FROM deleted);

-- name: GetImportCompany :one
SELECT * FROM companies WHERE id = @id;

-- name: ListImportCalendars :many
SELECT id, name, is_default FROM holiday_calendars WHERE company_id = @company_id;

-- name: ListImportEmployees :many
SELECT * FROM employees WHERE company_id = @company_id ORDER BY id;

-- name: ListImportAllowances :many
SELECT employee_id, year_start, entitled_half_days, carried_half_days
FROM leave_allowances WHERE company_id = @company_id AND year_start >= @first_year_start;

-- name: ListForeignEmails :many
SELECT e.email FROM unnest(@emails::text[]) AS listed (email)
JOIN employees e ON e.email = listed.email
WHERE e.company_id <> @company_id;

-- name: ListEmployeesWithEarlierLeave :many
SELECT listed.employee_id::uuid
FROM (SELECT unnest(@employee_ids::uuid[]) AS employee_id, unnest(@start_dates::date[]) AS start_date) listed
WHERE EXISTS (SELECT FROM leave_requests r
              WHERE r.employee_id = listed.employee_id AND r.status IN ('pending', 'approved') AND r.start_date < listed.start_date);

-- name: UpsertImportedEmployees :exec
-- One statement, so that the foreign key accepts a manager on a later row.
INSERT INTO employees (
    id, company_id, full_name, email, employee_number, job_title, role, manager_id, start_date,
    working_days, holiday_calendar_id, locale
)
SELECT r.id, @company_id, r.full_name, r.email, nullif(r.employee_number, ''), nullif(r.job_title, ''), r.role,
       r.manager_id, r.start_date, r.working_days, r.holiday_calendar_id, r.locale
FROM jsonb_populate_recordset(NULL::employees, @records::jsonb) r
ON CONFLICT (id) DO UPDATE
SET full_name = excluded.full_name, employee_number = excluded.employee_number, job_title = excluded.job_title,
    role = excluded.role, manager_id = excluded.manager_id, start_date = excluded.start_date,
    working_days = excluded.working_days, holiday_calendar_id = excluded.holiday_calendar_id, locale = excluded.locale;

-- name: UpsertImportedAllowances :exec
INSERT INTO leave_allowances (company_id, employee_id, year_start, entitled_half_days, carried_half_days)
SELECT @company_id, unnest(@employee_ids::uuid[]), unnest(@year_starts::date[]),
       unnest(@entitled_half_days::integer[]), unnest(@carried_half_days::integer[])
ON CONFLICT (employee_id, year_start) DO UPDATE
SET entitled_half_days = excluded.entitled_half_days, carried_half_days = excluded.carried_half_days;

-- name: CreateImportedEmployees :exec
INSERT INTO imported_employees (company_id, employee_id) SELECT @company_id, unnest(@employee_ids::uuid[]);

-- name: CountUninvitedEmployees :one
SELECT count(*) FROM uninvited_employees WHERE company_id = @company_id;

-- name: ClaimUninvitedEmployees :many
DELETE FROM imported_employees
WHERE employee_id = ANY (ARRAY(SELECT u.employee_id FROM uninvited_employees u WHERE u.company_id = @company_id))
RETURNING employee_id;

-- name: AnalyzeEmployees :exec
ANALYZE (SKIP_LOCKED) employees (company_id, id);
