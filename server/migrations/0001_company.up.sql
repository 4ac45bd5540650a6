CREATE TYPE employee_role AS ENUM ('employee', 'manager', 'hr_admin');
CREATE TYPE employee_status AS ENUM ('invited', 'active', 'left');

CREATE TABLE companies (
    id                         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name                       text NOT NULL,
    primary_color              text NOT NULL DEFAULT '#4F46E5' CHECK (primary_color ~ '^#[0-9A-F]{6}$'),
    accent_color               text NOT NULL DEFAULT '#F2A33A' CHECK (accent_color ~ '^#[0-9A-F]{6}$'),
    logo_id                    uuid,
    leave_year_start_month     integer NOT NULL DEFAULT 1 CHECK (leave_year_start_month BETWEEN 1 AND 12),
    enabled_modules            text[] NOT NULL,
    currency_default           text NOT NULL,
    time_zone                  text NOT NULL,
    default_entitled_half_days integer NOT NULL CHECK (default_entitled_half_days >= 0),
    carry_over_limit_half_days integer NOT NULL DEFAULT 0 CHECK (carry_over_limit_half_days >= 0),
    created_at                 timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE holiday_calendars (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id uuid NOT NULL REFERENCES companies,
    name       text NOT NULL,
    is_default boolean NOT NULL DEFAULT false,
    UNIQUE (company_id, name),
    UNIQUE (company_id, id)
);
CREATE UNIQUE INDEX holiday_calendars_default_idx ON holiday_calendars (company_id) WHERE is_default;

CREATE TABLE public_holidays (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id  uuid NOT NULL,
    calendar_id uuid NOT NULL,
    date        date NOT NULL,
    name        text NOT NULL,
    UNIQUE (calendar_id, date),
    FOREIGN KEY (company_id, calendar_id) REFERENCES holiday_calendars (company_id, id) ON DELETE CASCADE
);

CREATE TABLE employees (
    id                  uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id          uuid NOT NULL REFERENCES companies,
    full_name           text NOT NULL,
    -- Unique across companies because sign-in names no company.
    email               text NOT NULL UNIQUE CHECK (email = lower(email)),
    employee_number     text,
    job_title           text,
    role                employee_role NOT NULL DEFAULT 'employee',
    status              employee_status NOT NULL DEFAULT 'invited',
    manager_id          uuid CHECK (manager_id <> id),
    start_date          date NOT NULL,
    end_date            date CHECK (end_date >= start_date),
    -- 0 is Sunday.
    working_days        integer[] NOT NULL DEFAULT '{1,2,3,4,5}',
    holiday_calendar_id uuid NOT NULL,
    locale              text NOT NULL DEFAULT 'en',
    created_at          timestamptz NOT NULL DEFAULT now(),
    UNIQUE (company_id, id),
    UNIQUE (company_id, employee_number),
    FOREIGN KEY (company_id, manager_id) REFERENCES employees (company_id, id),
    FOREIGN KEY (company_id, holiday_calendar_id) REFERENCES holiday_calendars (company_id, id)
);
CREATE INDEX employees_manager_idx ON employees (manager_id);
