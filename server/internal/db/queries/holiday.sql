-- name: CreateHolidayCalendar :one
INSERT INTO holiday_calendars (company_id, name, is_default, region_code, imported_through_year)
VALUES (@company_id, @name, @is_default, @region_code, @imported_through_year)
RETURNING id;

-- name: ImportPublicHolidays :exec
INSERT INTO public_holidays (company_id, calendar_id, date, name)
SELECT @company_id::uuid, @calendar_id::uuid, unnest(@dates::date[]), unnest(@names::text[])
ON CONFLICT (calendar_id, date) DO NOTHING;

-- name: ListHolidayCalendars :many
SELECT c.id, c.name, c.is_default, c.region_code,
       (SELECT coalesce(sum(n.employee_count), 0) FROM headcounts n
        WHERE n.company_id = c.company_id AND n.holiday_calendar_id = c.id AND n.status <> 'left')::integer AS employee_count,
       (NOT EXISTS (SELECT 1 FROM public_holidays h
                    WHERE h.calendar_id = c.id AND h.date >= @next_year_start AND h.date <= @next_year_end))::boolean AS lacks_next_year
FROM holiday_calendars c
WHERE c.company_id = @company_id AND (sqlc.narg(id)::uuid IS NULL OR c.id = sqlc.narg(id))
ORDER BY c.is_default DESC, lower(c.name);

-- name: ListCalendarHolidays :many
SELECT id, date, name FROM public_holidays WHERE company_id = @company_id AND calendar_id = @calendar_id ORDER BY date;

-- name: LockHolidayCalendars :many
SELECT * FROM holiday_calendars WHERE company_id = @company_id ORDER BY id FOR NO KEY UPDATE;

-- name: RenameHolidayCalendar :exec
UPDATE holiday_calendars SET name = @name WHERE company_id = @company_id AND id = @id;

-- name: ClearDefaultHolidayCalendar :exec
UPDATE holiday_calendars SET is_default = false WHERE company_id = @company_id AND is_default;

-- name: SetDefaultHolidayCalendar :exec
UPDATE holiday_calendars SET is_default = true WHERE company_id = @company_id AND id = @id;

-- name: MoveLeaversToDefaultCalendar :exec
UPDATE employees e SET holiday_calendar_id = c.id
FROM holiday_calendars c
WHERE c.company_id = @company_id AND c.is_default
  AND e.company_id = c.company_id AND e.holiday_calendar_id = @calendar_id AND e.status = 'left';

-- name: DeleteHolidayCalendar :exec
DELETE FROM holiday_calendars WHERE company_id = @company_id AND id = @id;

-- name: CreatePublicHoliday :one
INSERT INTO public_holidays (company_id, calendar_id, date, name)
SELECT c.company_id, c.id, @date::date, @name::text FROM holiday_calendars c
WHERE c.company_id = @company_id AND c.id = @calendar_id
RETURNING *;

-- name: LockPublicHolidayDate :one
SELECT date FROM public_holidays WHERE company_id = @company_id AND id = @id FOR UPDATE;

-- name: UpdatePublicHoliday :one
UPDATE public_holidays SET date = @date, name = @name WHERE company_id = @company_id AND id = @id
RETURNING *;

-- name: DeletePublicHoliday :one
DELETE FROM public_holidays WHERE company_id = @company_id AND id = @id
RETURNING *;

-- name: ListOutdatedHolidayCalendars :many
SELECT c.id, c.company_id, c.region_code::text AS region_code,
       c.imported_through_year::integer AS imported_through_year, companies.time_zone
FROM holiday_calendars c
JOIN companies ON companies.id = c.company_id
WHERE c.imported_through_year < @last_year::integer;

-- name: AdvanceImportedYear :execrows
UPDATE holiday_calendars SET imported_through_year = @last_year::integer
WHERE id = @id AND imported_through_year = @previous_year::integer;
