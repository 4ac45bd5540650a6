CREATE TABLE notifications (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence    bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    company_id  uuid NOT NULL,
    employee_id uuid NOT NULL,
    kind        text NOT NULL,
    -- Not a foreign key: its table depends on kind, and the notification can outlive the item.
    item_id     uuid NOT NULL,
    params      jsonb NOT NULL,
    -- Not a time, which would show when someone opened an anonymous survey.
    is_read     boolean NOT NULL DEFAULT false,
    created_at  timestamptz NOT NULL,
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id) ON DELETE CASCADE
);
CREATE INDEX notifications_list_idx ON notifications (employee_id, sequence);
CREATE INDEX notifications_unread_idx ON notifications (employee_id) WHERE NOT is_read;
CREATE INDEX notifications_item_idx ON notifications (item_id, employee_id);

-- Notices for many recipients, until a job passes them to deliver_notices.
CREATE TABLE notification_batches (
    id         bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    company_id uuid NOT NULL REFERENCES companies,
    notices    jsonb NOT NULL
);

CREATE TABLE muted_mail_categories (
    company_id  uuid NOT NULL,
    employee_id uuid NOT NULL,
    category    text NOT NULL,
    PRIMARY KEY (employee_id, category),
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id) ON DELETE CASCADE
);

-- Keeps a reminder from repeating. A claim that is submitted again has a new reference_time,
-- and so has a task whose due date has moved.
CREATE TABLE sent_reminders (
    company_id     uuid NOT NULL,
    item_id        uuid NOT NULL,
    employee_id    uuid NOT NULL,
    reference_time timestamptz NOT NULL,
    PRIMARY KEY (item_id, employee_id, reference_time),
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id) ON DELETE CASCADE
);
CREATE INDEX sent_reminders_employee_idx ON sent_reminders (employee_id);

-- Writes the notifications and mails of notices, an array of notification.encodedNotice. The loop
-- keeps each step an index probe, whatever the planner estimates for the array's length.
CREATE FUNCTION deliver_notices(company uuid, notices jsonb, now timestamptz) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    notice        record;
    recipient_ids uuid[];
BEGIN
    FOR notice IN
        SELECT n.*, coalesce(n.params, '{}') || jsonb_strip_nulls(jsonb_build_object(
                   'actor', (SELECT e.full_name FROM employees e WHERE e.id = n.actor_id))) AS all_params
        FROM jsonb_to_recordset(notices) AS n (
            kind text, category text, module text, item_id uuid, actor_id uuid, params jsonb,
            recipient_id uuid, approvers_of uuid, is_for_everyone boolean)
        WHERE n.module IS NULL
           OR n.module = ANY ((SELECT c.enabled_modules FROM companies c WHERE c.id = company)::text[])
    LOOP
        IF notice.is_for_everyone THEN
            recipient_ids := ARRAY(SELECT e.id FROM employees e WHERE e.company_id = company);
        ELSIF notice.approvers_of IS NOT NULL THEN
            recipient_ids := approver_ids(notice.approvers_of);
        ELSE
            recipient_ids := ARRAY[notice.recipient_id];
        END IF;

        WITH superseded AS (
            UPDATE notifications SET is_read = true
            WHERE item_id = notice.item_id AND NOT is_read AND kind <> notice.kind
        ), created AS (
            INSERT INTO notifications (company_id, employee_id, kind, item_id, params, created_at)
            SELECT company, e.id, notice.kind, notice.item_id, notice.all_params, now
            FROM employees e
            WHERE e.id = ANY (recipient_ids) AND e.status = 'active' AND e.id IS DISTINCT FROM notice.actor_id
            RETURNING employee_id
        )
        INSERT INTO mails (kind, employee_id, params, is_urgent)
        SELECT notice.kind, created.employee_id, notice.all_params || jsonb_build_object('itemId', notice.item_id), false
        FROM created
        WHERE NOT EXISTS (
            SELECT FROM muted_mail_categories m WHERE m.employee_id = created.employee_id AND m.category = notice.category);
    END LOOP;
END
$$;

-- The employee's working days from first_date to last_date, without their public holidays.
CREATE FUNCTION count_working_days(employee employees, first_date date, last_date date)
RETURNS integer LANGUAGE sql STABLE AS $$
    SELECT count(*)::integer
    FROM generate_series(0, last_date - first_date) AS day_offset
    WHERE date_part('dow', first_date + day_offset)::integer = ANY (employee.working_days)
      AND NOT EXISTS (
          SELECT FROM public_holidays h
          WHERE h.calendar_id = employee.holiday_calendar_id AND h.date = first_date + day_offset)
$$;
