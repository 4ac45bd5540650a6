-- Sickness, unpaid leave and parental leave. They are whole days, and never use the allowance.

CREATE TYPE absence_type AS ENUM ('sickness', 'unpaid', 'parental');

CREATE TABLE absences (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id      uuid NOT NULL,
    employee_id     uuid NOT NULL,
    client_id       uuid,
    type            absence_type NOT NULL,
    start_date      date NOT NULL,
    -- Null while the employee is still sick.
    end_date        date CHECK (end_date >= start_date),
    note            text,
    -- Sickness needs no decision, and starts as approved.
    status          leave_status NOT NULL,
    decided_by      uuid CHECK (decided_by <> employee_id),
    decision_reason text,
    decided_at      timestamptz,
    -- It overlapped a pending or approved holiday when it was saved. This narrows HR's review list.
    needs_review    boolean NOT NULL DEFAULT false,
    created_at      timestamptz NOT NULL DEFAULT now(),
    CHECK (end_date IS NOT NULL OR type = 'sickness'),
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
    FOREIGN KEY (company_id, decided_by) REFERENCES employees (company_id, id),
    -- Sickness may overlap the other types, since an open end overlaps everything that is planned.
    CONSTRAINT absences_no_overlap EXCLUDE USING gist (
        employee_id WITH =,
        ((type = 'sickness')::integer) WITH =,
        daterange(start_date, end_date, '[]') WITH &&
    ) WHERE (status IN ('pending', 'approved'))
);
CREATE UNIQUE INDEX absences_client_idx ON absences (client_id, employee_id) WHERE client_id IS NOT NULL;
CREATE INDEX absences_employee_idx ON absences (employee_id, start_date, id);
CREATE INDEX absences_company_idx ON absences (company_id, start_date, id);
CREATE INDEX absences_active_idx ON absences (employee_id, coalesce(end_date, 'infinity'), start_date)
    INCLUDE (end_date, status) WHERE status IN ('pending', 'approved');
CREATE INDEX absences_pending_idx ON absences (employee_id) WHERE status = 'pending';
CREATE INDEX absences_company_pending_idx ON absences (company_id, start_date, id)
    INCLUDE (employee_id, type) WHERE status = 'pending';
CREATE INDEX absences_decided_idx ON absences (decided_by, decided_at, id) WHERE decided_by IS NOT NULL;
CREATE INDEX absences_review_idx ON absences (company_id, start_date, id) WHERE needs_review;

-- HR's decision on each date of a holiday on which the employee was sick. The primary key allows one.
-- leave_requests.half_days excludes the refunded dates, so the balance needs no further term.
CREATE TABLE reviewed_leave_days (
    company_id       uuid NOT NULL REFERENCES companies,
    leave_request_id uuid NOT NULL REFERENCES leave_requests ON DELETE CASCADE,
    date             date NOT NULL,
    absence_id       uuid NOT NULL REFERENCES absences ON DELETE CASCADE,
    half_days        integer NOT NULL,
    is_refunded      boolean NOT NULL,
    PRIMARY KEY (leave_request_id, date)
);
CREATE INDEX reviewed_leave_days_absence_idx ON reviewed_leave_days (absence_id);

CREATE OR REPLACE VIEW approval_requests AS
SELECT 'leave'::text AS kind, 'leave'::text AS module, id, company_id, employee_id,
       (status = 'pending')::boolean AS is_pending, decided_by, created_at
FROM leave_requests
UNION ALL
SELECT 'expense'::text, 'expenses'::text, id, company_id, employee_id,
       (status = 'submitted')::boolean, decided_by, submitted_at
FROM expense_claims
UNION ALL
SELECT 'absence'::text, 'sickness'::text, id, company_id, employee_id,
       (status = 'pending')::boolean, decided_by, created_at
FROM absences WHERE type <> 'sickness';

CREATE FUNCTION working_dates(employee employees, first_date date, last_date date)
RETURNS SETOF date LANGUAGE sql STABLE AS $$
    SELECT first_date + day_offset
    FROM generate_series(0, last_date - first_date) AS day_offset
    WHERE date_part('dow', first_date + day_offset)::integer = ANY (employee.working_days)
      AND NOT EXISTS (SELECT FROM public_holidays h
                      WHERE h.calendar_id = employee.holiday_calendar_id AND h.date = first_date + day_offset
                        AND h.date BETWEEN first_date AND last_date)
$$;

-- An open end counts as today.
CREATE FUNCTION absence_last_date(start_date date, end_date date, today date)
RETURNS date LANGUAGE sql IMMUTABLE AS $$
    SELECT coalesce(end_date, greatest(start_date, today))
$$;

-- The dates of approved holidays within a sickness that HR has not reviewed. An open end has none yet.
CREATE FUNCTION unreviewed_leave_days(absence absences)
RETURNS TABLE (leave_request_id uuid, date date, half_days integer) LANGUAGE sql STABLE AS $$
    SELECT r.id, day,
           2 - (r.half_start AND day = r.start_date)::integer - (r.half_end AND day = r.end_date)::integer
    FROM leave_requests r
    JOIN employees e ON e.id = r.employee_id,
    LATERAL working_dates(e, greatest(r.start_date, absence.start_date), least(r.end_date, absence.end_date)) AS day
    WHERE absence.needs_review AND r.employee_id = absence.employee_id AND r.status = 'approved'
      AND r.end_date >= absence.start_date AND r.start_date <= absence.end_date
      AND NOT EXISTS (SELECT FROM reviewed_leave_days d WHERE d.leave_request_id = r.id AND d.date = day)
$$;

-- Absence
CREATE FUNCTION absence_json(absence absences, today date) RETURNS json LANGUAGE plpgsql STABLE AS $$
DECLARE
    unreviewed_half_days integer;
BEGIN
    -- As a subquery below, its plan would be initialised for every absence.
    IF absence.needs_review THEN
        unreviewed_half_days := sum(half_days) FROM unreviewed_leave_days(absence);
    END IF;
    RETURN json_build_object(
        'id', absence.id,
        'employee', json_build_object('id', e.id, 'fullName', e.full_name),
        'type', absence.type,
        'status', absence.status,
        'startDate', absence.start_date,
        'endDate', absence.end_date,
        'days', (SELECT count(*) FROM working_dates(
            e, absence.start_date, absence_last_date(absence.start_date, absence.end_date, today))),
        'note', absence.note,
        'decidedByName', (SELECT full_name FROM employees WHERE id = absence.decided_by),
        'decisionReason', absence.decision_reason,
        'decidedAt', absence.decided_at,
        'createdAt', absence.created_at,
        'unreviewedDays', leave_days(unreviewed_half_days),
        'refundedDays', leave_days(reviewed.refunded_half_days),
        'retainedDays', leave_days(reviewed.retained_half_days))
    FROM employees e, (
        SELECT (sum(d.half_days) FILTER (WHERE d.is_refunded))::integer AS refunded_half_days,
               (sum(d.half_days) FILTER (WHERE NOT d.is_refunded))::integer AS retained_half_days
        FROM reviewed_leave_days d
        JOIN leave_requests r ON r.id = d.leave_request_id AND r.status = 'approved'
        WHERE d.absence_id = absence.id
    ) reviewed
    WHERE e.id = absence.employee_id;
END
$$;

-- TeamLeave[]: the pending and approved absences of team that touch the dates.
CREATE FUNCTION team_absences_json(team uuid[], first_date date, last_date date, today date)
RETURNS json LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN coalesce(json_agg(json_build_object(
        'id', a.id,
        'employee', json_build_object('id', e.id, 'fullName', e.full_name),
        'absenceType', a.type,
        'isOpenEnded', a.end_date IS NULL,
        'startDate', a.start_date,
        'endDate', end_or_today,
        'days', (SELECT count(*) FROM working_dates(e, a.start_date, end_or_today)),
        'status', a.status,
        'workingDays', e.working_days) ORDER BY a.start_date, e.full_name), '[]')
    FROM absences a
    JOIN employees e ON e.id = a.employee_id,
    LATERAL absence_last_date(a.start_date, a.end_date, today) AS end_or_today
    WHERE a.employee_id = ANY (team) AND a.status IN ('pending', 'approved')
      AND coalesce(a.end_date, 'infinity') >= first_date AND a.start_date <= last_date AND end_or_today >= first_date;
END
$$;

-- HomeAbsenceSummary
CREATE FUNCTION home_absence_json(employee employees) RETURNS json LANGUAGE plpgsql STABLE AS $$
DECLARE
    review_count bigint := 0;
BEGIN
    IF employee.role = 'hr_admin' THEN
        review_count := count(*) FROM absences a
        WHERE a.company_id = employee.company_id AND a.needs_review AND a.employee_id <> employee.id
          AND EXISTS (SELECT FROM unreviewed_leave_days(a));
    END IF;
    RETURN json_build_object('reviewCount', review_count, 'openSickness', (
        SELECT json_build_object('id', a.id, 'startDate', a.start_date) FROM absences a
        WHERE a.employee_id = employee.id AND a.status = 'approved' AND coalesce(a.end_date, 'infinity') = 'infinity'));
END
$$;

-- Who is away

-- The only definition of "away": approved holidays and absences of the enabled modules that touch
-- the dates. The result has no type and no open end, so it may be shown to colleagues.
CREATE FUNCTION away_periods(team uuid[], modules text[], first_date date, last_date date, today date)
RETURNS TABLE (employee_id uuid, period tsrange) LANGUAGE sql STABLE AS $$
    SELECT r.employee_id, leave_period(r.start_date, r.end_date, r.half_start, r.half_end)
    FROM leave_requests r
    WHERE 'leave' = ANY (modules) AND r.employee_id = ANY (team) AND r.status = 'approved'
      AND r.end_date >= first_date AND r.start_date <= last_date
    UNION ALL
    SELECT a.employee_id, leave_period(a.start_date, absence_last_date(a.start_date, a.end_date, today), false, false)
    FROM absences a
    WHERE 'sickness' = ANY (modules) AND a.employee_id = ANY (team) AND a.status = 'approved'
      AND coalesce(a.end_date, 'infinity') >= first_date AND a.start_date <= last_date
      AND absence_last_date(a.start_date, a.end_date, today) >= first_date
$$;

-- Whether the employee is away for all or part of today, which is one of their working days.
CREATE FUNCTION is_away_today(employee employees, modules text[], today date)
RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN date_part('dow', today)::integer = ANY (employee.working_days)
       AND EXISTS (SELECT FROM away_periods(ARRAY[employee.id], modules, today, today, today));
END
$$;

-- The date of the first half day from leave_end on which the employee is at work again.
CREATE FUNCTION leave_return_date(employee employees, leave_end timestamp, modules text[], today date)
RETURNS date LANGUAGE plpgsql STABLE AS $$
DECLARE
    team       uuid[] := ARRAY[employee.id];
    half_day   timestamp := leave_end;
    day        date;
    away_until timestamp;
BEGIN
    WHILE half_day < leave_end + interval '4 years' LOOP
        day := half_day::date;
        IF date_part('dow', day)::integer = ANY (employee.working_days) AND NOT EXISTS (
            SELECT FROM public_holidays h WHERE h.calendar_id = employee.holiday_calendar_id AND h.date = day
        ) THEN
            SELECT upper(period) INTO away_until FROM away_periods(team, modules, day, day, today) WHERE period @> half_day;
            EXIT WHEN away_until IS NULL;
            half_day := away_until;
        ELSE
            half_day := day + 1;
        END IF;
    END LOOP;
    RETURN half_day::date;
END
$$;

-- AwayPeriod[]: the only definition of what viewer sees of colleagues with the same manager, and of
-- their own reports. Holidays never overlap, cross a leave year or lack a working day, so periods
-- are merged, cut at first_date and dropped without a working day: otherwise those would reveal sickness.
CREATE FUNCTION colleagues_away_json(
    viewer employees, modules text[], first_date date, last_date date, today date,
    max_count integer, has_return_date boolean
) RETURNS json LANGUAGE plpgsql STABLE AS $$
DECLARE
    team uuid[] := ARRAY(SELECT id FROM employees
                         WHERE manager_id IN (viewer.manager_id, viewer.id) AND id <> viewer.id AND status <> 'left');
BEGIN
    RETURN array_to_json(ARRAY(
        SELECT json_build_object(
            'employee', json_build_object('id', (colleague).id, 'fullName', (colleague).full_name),
            'startDate', lower(away.period)::date,
            'endDate', (upper(away.period) - interval '12 hours')::date,
            'halfStart', lower(away.period)::time = '12:00',
            'halfEnd', upper(away.period)::time = '12:00',
            'returnDate', CASE WHEN has_return_date THEN leave_return_date(colleague, upper(away.period), modules, today) END)
        FROM (
            -- For a join, the planner overestimates unnest and reads every employee.
            SELECT (SELECT e FROM employees e WHERE e.id = employee_id) AS colleague,
                   unnest(range_agg(period)) * tsrange(first_date, NULL) AS period
            FROM away_periods(team, modules, first_date, last_date, today)
            GROUP BY employee_id
        ) away
        WHERE upper(away.period) - lower(away.period) >= interval '7 days' OR EXISTS (
            SELECT FROM working_dates(colleague, lower(away.period)::date, (upper(away.period) - interval '12 hours')::date))
        ORDER BY lower(away.period)::date, (colleague).full_name, lower(away.period)
        LIMIT max_count));
END
$$;

-- HomeTeamSummary
CREATE FUNCTION home_team_json(team uuid[], modules text[], today date) RETURNS json LANGUAGE plpgsql STABLE AS $$
DECLARE
    -- For a join, the planner reads every employee.
    away_ids uuid[] := ARRAY(SELECT employee_id FROM away_periods(team, modules, today, today, today));
BEGIN
    RETURN json_build_object('awayTodayCount', count(*)) FROM employees e
    WHERE e.id = ANY (away_ids) AND e.status <> 'left' AND date_part('dow', today)::integer = ANY (e.working_days);
END
$$;
