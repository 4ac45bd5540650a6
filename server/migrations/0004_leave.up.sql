-- Leave is counted in half days, so that every figure is an integer.

CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TYPE leave_status AS ENUM ('pending', 'approved', 'rejected', 'cancelled');

-- A leave year without a row has the company's default_entitled_half_days.
CREATE TABLE leave_allowances (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id         uuid NOT NULL,
    employee_id        uuid NOT NULL,
    year_start         date NOT NULL,
    entitled_half_days integer NOT NULL CHECK (entitled_half_days >= 0),
    carried_half_days  integer NOT NULL DEFAULT 0,
    UNIQUE (employee_id, year_start),
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id)
);

-- The time that a request covers. A morning and an afternoon of one date do not overlap.
CREATE FUNCTION leave_period(start_date date, end_date date, half_start boolean, half_end boolean)
RETURNS tsrange LANGUAGE sql IMMUTABLE AS $$
    SELECT tsrange(
        start_date + CASE WHEN half_start THEN interval '12 hours' ELSE interval '0' END,
        end_date + CASE WHEN half_end THEN interval '12 hours' ELSE interval '24 hours' END)
$$;

CREATE TABLE leave_requests (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id      uuid NOT NULL,
    employee_id     uuid NOT NULL,
    client_id       uuid,
    start_date      date NOT NULL,
    end_date        date NOT NULL CHECK (end_date >= start_date),
    half_start      boolean NOT NULL DEFAULT false,
    half_end        boolean NOT NULL DEFAULT false,
    -- 0 is possible when a new public holiday covers a request that was already made.
    half_days       integer NOT NULL CHECK (half_days >= 0),
    note            text,
    status          leave_status NOT NULL DEFAULT 'pending',
    decided_by      uuid CHECK (decided_by <> employee_id),
    decision_reason text,
    decided_at      timestamptz,
    cancelled_at    timestamptz,
    created_at      timestamptz NOT NULL DEFAULT now(),
    CHECK (start_date < end_date OR NOT (half_start AND half_end)),
    CHECK (decided_by IS NULL OR decided_at IS NOT NULL),
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
    FOREIGN KEY (company_id, decided_by) REFERENCES employees (company_id, id),
    CONSTRAINT leave_requests_no_overlap EXCLUDE USING gist (
        employee_id WITH =,
        leave_period(start_date, end_date, half_start, half_end) WITH &&
    ) WHERE (status IN ('pending', 'approved'))
);
CREATE UNIQUE INDEX leave_requests_client_idx ON leave_requests (client_id, employee_id)
    WHERE client_id IS NOT NULL;
CREATE INDEX leave_requests_employee_idx ON leave_requests (employee_id, start_date, id);
-- Balances and calendars bound end_date from below, which skips the years of history.
CREATE INDEX leave_requests_active_idx ON leave_requests (employee_id, end_date, start_date)
    INCLUDE (status, half_days, half_start, half_end) WHERE status IN ('pending', 'approved');
CREATE INDEX leave_requests_company_active_idx ON leave_requests (company_id, end_date, start_date)
    WHERE status IN ('pending', 'approved');
CREATE INDEX leave_requests_pending_idx ON leave_requests (employee_id) WHERE status = 'pending';
CREATE INDEX leave_requests_company_pending_idx ON leave_requests (company_id, start_date, id)
    INCLUDE (employee_id) WHERE status = 'pending';
CREATE INDEX leave_requests_decided_idx ON leave_requests (decided_by, decided_at, id)
    WHERE decided_by IS NOT NULL;

-- The key of an advisory lock. A change of public holidays holds it exclusively, and a transaction
-- that counts an employee's leave holds it shared.
CREATE FUNCTION public_holidays_lock_key(company uuid) RETURNS bigint LANGUAGE sql IMMUTABLE AS $$
    SELECT hashtextextended('public_holidays:' || company::text, 0)
$$;

CREATE FUNCTION leave_year_start(day date, start_month integer)
RETURNS date LANGUAGE sql IMMUTABLE AS $$
    SELECT make_date(
        date_part('year', day)::integer - (date_part('month', day) < start_month)::integer,
        start_month, 1)
$$;

-- The only definition of the balance. It returns one row, and the planner inlines it.
CREATE FUNCTION leave_balance(company_id uuid, employee_id uuid, year_start date, today date)
RETURNS TABLE (
    entitled_half_days  integer,
    carried_half_days   integer,
    taken_half_days     integer,
    booked_half_days    integer,
    pending_half_days   integer,
    remaining_half_days integer
) LANGUAGE sql STABLE AS $$
    SELECT allowance.entitled, allowance.carried, used.taken, used.booked, used.pending,
           allowance.entitled + allowance.carried - used.taken - used.booked - used.pending
    FROM (
        SELECT coalesce(a.entitled_half_days, c.default_entitled_half_days) AS entitled,
               coalesce(a.carried_half_days, 0) AS carried
        FROM companies c
        LEFT JOIN leave_allowances a
            ON a.employee_id = leave_balance.employee_id AND a.year_start = leave_balance.year_start
        WHERE c.id = leave_balance.company_id
    ) allowance, (
        SELECT coalesce(sum(r.half_days) FILTER (WHERE r.status = 'approved' AND r.start_date <= today), 0)::integer AS taken,
               coalesce(sum(r.half_days) FILTER (WHERE r.status = 'approved' AND r.start_date > today), 0)::integer AS booked,
               coalesce(sum(r.half_days) FILTER (WHERE r.status = 'pending'), 0)::integer AS pending
        FROM leave_requests r
        WHERE r.employee_id = leave_balance.employee_id
          AND r.status IN ('pending', 'approved')
          AND r.end_date >= year_start
          AND r.start_date >= year_start
          AND r.start_date < (year_start + interval '1 year')::date
    ) used
$$;

-- Approvals

CREATE INDEX employees_hr_admin_idx ON employees (company_id) WHERE role = 'hr_admin';
CREATE INDEX employees_unmanaged_idx ON employees (company_id) WHERE manager_id IS NULL;
CREATE INDEX employees_left_idx ON employees (company_id, id) WHERE status = 'left';

-- The only definition of who receives an employee's requests, of every kind: their manager or,
-- when they have none or the manager has left, each HR admin but themselves.
CREATE VIEW approval_routes AS
SELECT e.id AS employee_id, manager.id AS approver_id
FROM employees e
JOIN employees manager ON manager.id = e.manager_id AND manager.status <> 'left'
UNION ALL
SELECT e.id, hr.id
FROM employees e
JOIN employees hr ON hr.company_id = e.company_id AND hr.role = 'hr_admin' AND hr.status <> 'left'
WHERE e.manager_id IS NULL AND hr.id <> e.id
UNION ALL
SELECT e.id, hr.id
FROM employees e
JOIN employees manager ON manager.id = e.manager_id AND manager.status = 'left'
JOIN employees hr ON hr.company_id = manager.company_id AND hr.role = 'hr_admin' AND hr.status <> 'left'
WHERE hr.id <> e.id;

-- Filter with employee_id = ANY (routed_employee_ids(...)): unlike a join to approval_routes,
-- that is an index probe for each team member whatever the planner estimates.
CREATE FUNCTION routed_employee_ids(approver uuid) RETURNS uuid[] LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN ARRAY(SELECT employee_id FROM approval_routes WHERE approver_id = approver);
END
$$;

CREATE FUNCTION approver_ids(employee uuid) RETURNS uuid[] LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN ARRAY(SELECT approver_id FROM approval_routes WHERE employee_id = employee);
END
$$;

-- Requests of every kind. A new kind replaces this view with one more UNION ALL branch.
CREATE VIEW approval_requests AS
SELECT 'leave'::text AS kind, 'leave'::text AS module, id, company_id, employee_id,
       (status = 'pending')::boolean AS is_pending, decided_by, created_at
FROM leave_requests;

-- Each *_json function returns the OpenAPI schema that its comment names.

-- LeaveDays
CREATE FUNCTION leave_days(half_days integer) RETURNS double precision LANGUAGE sql IMMUTABLE AS $$
    SELECT half_days / 2::double precision
$$;

-- LeaveBalance
CREATE FUNCTION leave_balance_json(company_id uuid, employee_id uuid, year_start date, today date)
RETURNS json LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN json_build_object(
        'yearStart', year_start,
        'yearEnd', (year_start + interval '1 year')::date - 1,
        'entitledDays', leave_days(b.entitled_half_days),
        'carriedDays', leave_days(b.carried_half_days),
        'takenDays', leave_days(b.taken_half_days),
        'bookedDays', leave_days(b.booked_half_days),
        'pendingDays', leave_days(b.pending_half_days),
        'remainingDays', leave_days(b.remaining_half_days))
    FROM leave_balance(company_id, employee_id, year_start, today) b;
END
$$;

-- PublicHoliday[]
CREATE FUNCTION public_holidays_json(calendar uuid, first_date date, last_date date)
RETURNS json LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN coalesce(json_agg(json_build_object('date', h.date, 'name', h.name) ORDER BY h.date), '[]')
    FROM public_holidays h
    WHERE h.calendar_id = calendar AND h.date BETWEEN first_date AND last_date;
END
$$;

-- TeamLeave[]: the pending and approved requests of team that overlap period. A null max_count
-- returns all of them.
CREATE FUNCTION team_leave_json(team uuid[], period tsrange, max_count integer)
RETURNS json LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN coalesce(json_agg(json_build_object(
        'id', r.id,
        'employee', json_build_object('id', e.id, 'fullName', e.full_name),
        'startDate', r.start_date,
        'endDate', r.end_date,
        'halfStart', r.half_start,
        'halfEnd', r.half_end,
        'days', leave_days(r.half_days),
        'status', r.status,
        'workingDays', e.working_days) ORDER BY r.start_date, e.full_name, r.half_start), '[]')
    FROM (
        SELECT * FROM leave_requests
        WHERE employee_id = ANY (team) AND status IN ('pending', 'approved')
          AND end_date >= lower(period)::date AND start_date <= upper(period)::date
          AND NOT isempty(leave_period(start_date, end_date, half_start, half_end) * period)
        LIMIT max_count
    ) r
    JOIN employees e ON e.id = r.employee_id;
END
$$;

-- TeamLeave[]: who else with the requester's manager, or likewise without one, is away then.
-- Empty after the decision: the decider keeps access, and the requester may since have changed teams.
CREATE FUNCTION leave_overlaps_json(requester employees, request leave_requests)
RETURNS json LANGUAGE plpgsql STABLE AS $$
DECLARE
    team uuid[];
BEGIN
    IF request.status <> 'pending' THEN
        RETURN '[]';
    END IF;
    IF requester.manager_id IS NULL THEN
        team := ARRAY(SELECT id FROM employees
                      WHERE company_id = requester.company_id AND manager_id IS NULL AND status <> 'left');
    ELSE
        team := ARRAY(SELECT id FROM employees WHERE manager_id = requester.manager_id AND status <> 'left');
    END IF;
    RETURN team_leave_json(
        array_remove(team, requester.id),
        leave_period(request.start_date, request.end_date, request.half_start, request.half_end),
        20);
END
$$;

-- HomeLeaveSummary
CREATE FUNCTION home_leave_json(employee employees, year_start date, today date)
RETURNS json LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN json_build_object(
        'remainingDays', leave_days(b.remaining_half_days),
        'totalDays', leave_days(b.entitled_half_days + b.carried_half_days),
        'bookedDays', leave_days(b.booked_half_days),
        'pendingCount', (SELECT count(*) FROM leave_requests r
                         WHERE r.employee_id = employee.id AND r.status = 'pending'),
        'nextStartDate', (SELECT r.start_date FROM leave_requests r
                          WHERE r.employee_id = employee.id AND r.status = 'approved'
                            AND r.end_date > today AND r.start_date > today
                          ORDER BY r.end_date LIMIT 1))
    FROM leave_balance(employee.company_id, employee.id, year_start, today) b;
END
$$;

-- HomeApprovalsSummary, with a <kind>Count for each kind that has a pending request.
CREATE FUNCTION home_approvals_json(team uuid[], modules text[])
RETURNS json LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN (
        WITH pending AS (
            SELECT kind, employee_id, created_at FROM approval_requests
            WHERE employee_id = ANY (team) AND is_pending AND module = ANY (modules)
        )
        SELECT json_object_agg(key, value) FROM (
            SELECT kind || 'Count', to_json(count(*)) FROM pending GROUP BY kind
            UNION ALL
            SELECT 'requesters', array_to_json(ARRAY(
                SELECT (SELECT json_build_object('id', e.id, 'fullName', e.full_name)
                        FROM employees e WHERE e.id = pending.employee_id)
                FROM pending GROUP BY employee_id ORDER BY min(created_at), employee_id LIMIT 3))
        ) properties (key, value));
END
$$;
