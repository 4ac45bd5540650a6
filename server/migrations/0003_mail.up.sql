-- Mail that has not been delivered. A row is deleted once the SMTP server accepts it.
CREATE TABLE mails (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    kind            text NOT NULL,
    -- Supplies the address, name, language and company at the time of sending.
    employee_id     uuid REFERENCES employees ON DELETE CASCADE,
    -- Override the employee's values; required for a recipient who is not an employee.
    address         text,
    locale          text,
    params          jsonb NOT NULL,
    is_urgent       boolean NOT NULL,
    attempt_count   integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT now(),
    enqueued_at     timestamptz,
    failed_at       timestamptz,
    created_at      timestamptz NOT NULL DEFAULT now(),
    CHECK (employee_id IS NOT NULL OR address IS NOT NULL)
);
CREATE INDEX mails_due_idx ON mails (next_attempt_at) WHERE failed_at IS NULL;
CREATE INDEX mails_employee_idx ON mails (employee_id);
