-- An imported calendar has its region's dates up to imported_through_year. Only later years are
-- imported afterwards, so HR's edits stay.
ALTER TABLE holiday_calendars
    ADD COLUMN region_code           text,
    ADD COLUMN imported_through_year integer,
    ADD CHECK ((region_code IS NULL) = (imported_through_year IS NULL));
CREATE INDEX employees_holiday_calendar_idx ON employees (holiday_calendar_id) INCLUDE (status);

ALTER TABLE leave_requests
    -- An HR admin, decided_by, entered it as approved, for decision_reason.
    ADD COLUMN is_recorded         boolean NOT NULL DEFAULT false,
    -- Set only when an HR admin cancels for the employee.
    ADD COLUMN cancelled_by        uuid,
    ADD COLUMN cancellation_reason text,
    ADD FOREIGN KEY (company_id, cancelled_by) REFERENCES employees (company_id, id);
CREATE INDEX leave_requests_cancelled_by_idx ON leave_requests (cancelled_by) WHERE cancelled_by IS NOT NULL;
