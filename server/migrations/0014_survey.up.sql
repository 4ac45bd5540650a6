-- Declared in the reverse of the order in which HR's list shows them.
CREATE TYPE survey_status AS ENUM ('closed', 'draft', 'scheduled', 'open');

CREATE TABLE surveys (
    id             uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id     uuid NOT NULL REFERENCES companies,
    title          text NOT NULL,
    anonymous      boolean NOT NULL,
    -- Stored, not derived from the clock: no response may follow a reading of the results,
    -- even on an instance whose clock is behind.
    status         survey_status NOT NULL,
    opens_at       timestamptz NOT NULL,
    closes_at      timestamptz NOT NULL,
    -- An array of SurveyQuestion.
    questions      jsonb NOT NULL,
    question_count integer NOT NULL GENERATED ALWAYS AS (jsonb_array_length(questions)) STORED,
    response_count integer NOT NULL DEFAULT 0,
    -- Set on closing, so that later joiners do not lower the response rate.
    audience_count integer,
    UNIQUE (company_id, id)
);
CREATE INDEX surveys_status_idx ON surveys (company_id, status, closes_at, id);
CREATE INDEX surveys_pending_idx ON surveys (status) WHERE status IN ('scheduled', 'open');

-- An anonymous response has no employee and no time, and its id is random.
CREATE TABLE survey_responses (
    id           uuid NOT NULL DEFAULT gen_random_uuid(),
    company_id   uuid NOT NULL,
    survey_id    uuid NOT NULL,
    employee_id  uuid,
    -- By question id: an array of values, or a string.
    answers      jsonb NOT NULL,
    submitted_at timestamptz CHECK ((submitted_at IS NULL) = (employee_id IS NULL)),
    PRIMARY KEY (survey_id, id),
    FOREIGN KEY (company_id, survey_id) REFERENCES surveys (company_id, id),
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id)
);

CREATE TABLE survey_completions (
    company_id  uuid NOT NULL,
    survey_id   uuid NOT NULL,
    employee_id uuid NOT NULL,
    PRIMARY KEY (employee_id, survey_id),
    FOREIGN KEY (company_id, survey_id) REFERENCES surveys (company_id, id),
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id)
);

-- HomeSurveysSummary.
CREATE FUNCTION home_surveys_json(employee employees, time_zone text)
RETURNS json LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN json_build_object('openCount', count(*), 'nextClosesOn', (min(s.closes_at) AT TIME ZONE time_zone)::date)
    FROM surveys s
    WHERE s.company_id = employee.company_id AND s.status = 'open'
      AND NOT EXISTS (SELECT FROM survey_completions c WHERE c.employee_id = employee.id AND c.survey_id = s.id);
END
$$;
