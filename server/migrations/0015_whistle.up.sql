-- No table here has a time of day or an ordered id: either would join a case to its reporter's other rows.
-- Cases have no running number, because a gap would tell an excluded admin that a case exists.

-- Every employee receives the same key, so it proves membership without identity.
ALTER TABLE companies ADD COLUMN reporting_key uuid NOT NULL UNIQUE DEFAULT gen_random_uuid();

CREATE TYPE case_status AS ENUM ('received', 'investigating', 'closed');
CREATE TYPE case_message_kind AS ENUM ('reporter', 'hr', 'note', 'status_changed', 'recipient_added');

CREATE TABLE whistle_cases (
    id                   uuid PRIMARY KEY,
    company_id           uuid NOT NULL REFERENCES companies,
    -- Unique across companies because a follow-up names no company.
    case_code            text NOT NULL UNIQUE,
    pin_hash             text NOT NULL,
    reporter_id          uuid,
    category             text NOT NULL,
    description          bytea NOT NULL,
    status               case_status NOT NULL DEFAULT 'received',
    is_acknowledged      boolean NOT NULL DEFAULT false,
    has_unanswered_reply boolean NOT NULL DEFAULT false,
    created_on           date NOT NULL,
    acknowledge_due_on   date NOT NULL GENERATED ALWAYS AS (created_on + 7) STORED,
    feedback_due_on      date NOT NULL GENERATED ALWAYS AS ((created_on + interval '3 months')::date) STORED,
    UNIQUE (company_id, id),
    FOREIGN KEY (company_id, reporter_id) REFERENCES employees (company_id, id)
);
CREATE INDEX whistle_cases_new_idx ON whistle_cases (company_id) WHERE NOT is_acknowledged;
CREATE INDEX whistle_cases_reporter_idx ON whistle_cases (reporter_id) WHERE reporter_id IS NOT NULL;

CREATE TABLE case_recipients (
    company_id  uuid NOT NULL,
    case_id     uuid NOT NULL,
    employee_id uuid NOT NULL,
    PRIMARY KEY (case_id, employee_id),
    FOREIGN KEY (company_id, case_id) REFERENCES whistle_cases (company_id, id) ON DELETE CASCADE,
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id)
);
CREATE INDEX case_recipients_employee_idx ON case_recipients (employee_id);

-- Also holds HR's changes to a case, because every HR admin can read the audit log.
CREATE TABLE case_messages (
    id           uuid PRIMARY KEY,
    company_id   uuid NOT NULL,
    case_id      uuid NOT NULL,
    sequence     integer NOT NULL,
    kind         case_message_kind NOT NULL,
    -- NULL for the reporter and for the operator's command.
    author_id    uuid REFERENCES employees CHECK (kind <> 'reporter' OR author_id IS NULL),
    body         bytea,
    new_status   case_status,
    recipient_id uuid REFERENCES employees,
    created_on   date NOT NULL,
    UNIQUE (case_id, sequence),
    FOREIGN KEY (company_id, case_id) REFERENCES whistle_cases (company_id, id) ON DELETE CASCADE
);
CREATE INDEX case_messages_author_idx ON case_messages (author_id) WHERE author_id IS NOT NULL;
CREATE INDEX case_messages_recipient_idx ON case_messages (recipient_id) WHERE recipient_id IS NOT NULL;

CREATE TABLE case_photos (
    id         uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    case_id    uuid NOT NULL,
    sequence   integer NOT NULL,
    content    bytea NOT NULL,
    UNIQUE (case_id, sequence),
    FOREIGN KEY (company_id, case_id) REFERENCES whistle_cases (company_id, id) ON DELETE CASCADE
);

-- Makes the daily mail safe to repeat.
CREATE TABLE case_digests (
    employee_id uuid PRIMARY KEY REFERENCES employees ON DELETE CASCADE,
    sent_on     date NOT NULL
);

CREATE FUNCTION home_whistle_json(company uuid, company_reporting_key uuid) RETURNS json LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN json_build_object(
        'reportingKey', company_reporting_key,
        'readers', coalesce(json_agg(json_build_object('id', hr.id, 'fullName', hr.full_name) ORDER BY hr.full_name), '[]'))
    FROM employees hr
    WHERE hr.company_id = company AND hr.role = 'hr_admin' AND hr.status = 'active';
END
$$;

CREATE FUNCTION home_cases_json(company uuid, recipient uuid) RETURNS json LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN json_build_object('newCount', count(*))
    FROM whistle_cases c
    JOIN case_recipients r ON r.case_id = c.id AND r.employee_id = recipient
    WHERE c.company_id = company AND NOT c.is_acknowledged;
END
$$;
