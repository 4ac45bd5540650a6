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
CREATE INDEX survey_responses_employee_idx ON survey_responses (employee_id) WHERE employee_id IS NOT NULL;

CREATE TABLE survey_completions (
    company_id  uuid NOT NULL,
    survey_id   uuid NOT NULL,
    employee_id uuid NOT NULL,
    PRIMARY KEY (employee_id, survey_id),
    FOREIGN KEY (company_id, survey_id) REFERENCES surveys (company_id, id),
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id)
);
CREATE INDEX survey_completions_survey_idx ON survey_completions (survey_id);

-- Results are read from the next two tables, which tally_survey_responses fills.

CREATE TABLE survey_totals (
    company_id   uuid NOT NULL,
    survey_id    uuid NOT NULL,
    question_id  text NOT NULL,
    -- An option's index or a rating. The row with NULL counts everyone who answered the question.
    value        integer,
    answer_count integer NOT NULL,
    UNIQUE NULLS NOT DISTINCT (survey_id, question_id, value),
    FOREIGN KEY (company_id, survey_id) REFERENCES surveys (company_id, id)
);

CREATE TABLE survey_texts (
    company_id  uuid NOT NULL,
    survey_id   uuid NOT NULL,
    question_id text NOT NULL,
    text        text NOT NULL,
    -- NULL in an anonymous survey.
    employee_id uuid,
    FOREIGN KEY (company_id, survey_id) REFERENCES surveys (company_id, id)
);
-- A whole text can exceed the size of an index entry.
CREATE INDEX survey_texts_order_idx ON survey_texts (survey_id, question_id, left(text, 100));

CREATE FUNCTION tally_survey_responses(responses survey_responses[]) RETURNS void LANGUAGE sql AS $$
    INSERT INTO survey_totals (company_id, survey_id, question_id, value, answer_count)
    SELECT r.company_id, r.survey_id, answer.key, selected.value::integer, count(*)
    FROM unnest(responses) r, jsonb_each(r.answers) answer, LATERAL (
        SELECT NULL
        UNION ALL
        SELECT jsonb_array_elements_text(answer.value) WHERE jsonb_typeof(answer.value) = 'array'
    ) selected (value)
    GROUP BY 1, 2, 3, 4
    ON CONFLICT (survey_id, question_id, value) DO UPDATE SET answer_count = survey_totals.answer_count + excluded.answer_count;

    INSERT INTO survey_texts (company_id, survey_id, question_id, text, employee_id)
    SELECT r.company_id, r.survey_id, answer.key, answer.value #>> '{}', r.employee_id
    FROM unnest(responses) r, jsonb_each(r.answers) answer
    WHERE jsonb_typeof(answer.value) = 'string'
    ORDER BY 3, 4;
$$;

CREATE FUNCTION tally_named_response() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM tally_survey_responses(ARRAY[NEW]);
    RETURN NULL;
END
$$;
CREATE TRIGGER tally_named_response AFTER INSERT ON survey_responses
    FOR EACH ROW WHEN (NEW.employee_id IS NOT NULL) EXECUTE FUNCTION tally_named_response();

-- Anonymous responses are tallied together on closing: a row that a submission wrote would match its
-- completion by xmin.
CREATE FUNCTION tally_anonymous_survey() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM tally_survey_responses(ARRAY(SELECT r FROM survey_responses r WHERE r.survey_id = NEW.id));
    RETURN NULL;
END
$$;
CREATE TRIGGER tally_anonymous_survey AFTER UPDATE OF status ON surveys
    FOR EACH ROW WHEN (NEW.anonymous AND OLD.status = 'open' AND NEW.status = 'closed')
    EXECUTE FUNCTION tally_anonymous_survey();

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
