CREATE TYPE onboarding_task_type AS ENUM ('read', 'upload', 'form', 'acknowledge');

CREATE TABLE onboarding_templates (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id uuid NOT NULL REFERENCES companies,
    name       text NOT NULL,
    -- An array of the API's OnboardingTemplateTask.
    tasks      jsonb NOT NULL,
    revision   integer NOT NULL DEFAULT 1,
    CONSTRAINT onboarding_templates_name_key UNIQUE (company_id, name)
);

-- One row for each employee who has been given tasks. count_onboarding_tasks maintains the counts.
CREATE TABLE onboarding_checklists (
    employee_id uuid PRIMARY KEY,
    company_id  uuid NOT NULL,
    task_count  integer NOT NULL DEFAULT 0,
    done_count  integer NOT NULL DEFAULT 0,
    assigned_at timestamptz NOT NULL,
    UNIQUE (company_id, employee_id),
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id) ON DELETE CASCADE
);
CREATE INDEX onboarding_checklists_state_idx
    ON onboarding_checklists (company_id, (done_count = task_count), assigned_at, employee_id) WHERE task_count > 0;

-- A copy of a template's task, so that editing the template leaves it unchanged.
CREATE TABLE onboarding_tasks (
    id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id       uuid NOT NULL,
    employee_id      uuid NOT NULL,
    -- Not a foreign key: the task outlives its template.
    template_id      uuid NOT NULL,
    position         integer NOT NULL,
    title            text NOT NULL,
    type             onboarding_task_type NOT NULL,
    -- The due date is the employee's start date plus this, so it follows a corrected start date.
    offset_days      integer NOT NULL,
    description      text NOT NULL,
    document_id      uuid REFERENCES files,
    document_name    text,
    -- An array of the API's OnboardingField. answers has one entry for each.
    fields           jsonb NOT NULL,
    answers          text[] NOT NULL DEFAULT '{}',
    photo_ids        uuid[] NOT NULL DEFAULT '{}',
    completed_at     timestamptz,
    send_back_reason text,
    FOREIGN KEY (company_id, employee_id) REFERENCES onboarding_checklists (company_id, employee_id) ON DELETE CASCADE
);
CREATE INDEX onboarding_tasks_employee_idx ON onboarding_tasks (employee_id);
CREATE INDEX onboarding_tasks_document_idx ON onboarding_tasks (document_id) WHERE document_id IS NOT NULL;

CREATE FUNCTION count_onboarding_tasks() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE onboarding_checklists
    SET task_count = task_count + (NEW.id IS NOT NULL)::integer - (OLD.id IS NOT NULL)::integer,
        done_count = done_count + (NEW.completed_at IS NOT NULL)::integer - (OLD.completed_at IS NOT NULL)::integer
    WHERE employee_id = coalesce(NEW.employee_id, OLD.employee_id);
    RETURN NULL;
END
$$;
CREATE TRIGGER count_onboarding_tasks AFTER INSERT OR DELETE OR UPDATE OF completed_at ON onboarding_tasks
    FOR EACH ROW EXECUTE FUNCTION count_onboarding_tasks();

-- Copies the tasks of a template to the end of an employee's checklist.
CREATE FUNCTION copy_onboarding_tasks(template uuid, employee uuid, now timestamptz) RETURNS void LANGUAGE sql AS $$
    INSERT INTO onboarding_checklists (employee_id, company_id, assigned_at)
    SELECT id, company_id, now FROM employees WHERE id = employee
    ON CONFLICT (employee_id) DO UPDATE SET assigned_at = excluded.assigned_at;

    INSERT INTO onboarding_tasks (company_id, employee_id, template_id, position, title, type, offset_days,
                                  description, document_id, document_name, fields)
    SELECT t.company_id, employee, t.id,
           number + (SELECT coalesce(max(position), 0) FROM onboarding_tasks WHERE employee_id = employee),
           task->>'title', (task->>'type')::onboarding_task_type, (task->>'offsetDays')::integer,
           coalesce(task->>'description', ''), (task->'document'->>'id')::uuid, task->'document'->>'name',
           coalesce(task->'fields', '[]')
    FROM onboarding_templates t, jsonb_array_elements(t.tasks) WITH ORDINALITY AS entries (task, number)
    WHERE t.id = template;
$$;

-- HomeOnboardingSummary, or NULL for an employee who has never had tasks.
CREATE FUNCTION home_onboarding_json(employee uuid) RETURNS json LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN json_build_object('taskCount', task_count, 'doneCount', done_count)
    FROM onboarding_checklists WHERE employee_id = employee;
END
$$;
