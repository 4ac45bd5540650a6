ALTER TABLE companies ADD COLUMN has_setup_checklist boolean NOT NULL DEFAULT false;

-- A set-up whose founder has not confirmed their email yet. details is the CompanySetupInput.
CREATE TABLE company_setups (
    code_hash  bytea PRIMARY KEY,
    details    jsonb NOT NULL,
    expires_at timestamptz NOT NULL
);

-- The ICU collation sorts Özil with O, whatever the locale of the database.
CREATE INDEX employees_status_name_idx ON employees (company_id, status, (full_name COLLATE "und-x-icu"), id);
CREATE INDEX employees_status_idx ON employees (company_id, status);
CREATE UNIQUE INDEX companies_logo_idx ON companies (logo_id);

-- The words of content, without case, accents or punctuation. COST makes the planner use
-- employees_search_idx instead of calling this for each row.
CREATE FUNCTION search_words(content text) RETURNS tsvector LANGUAGE plpgsql IMMUTABLE COST 10000 AS $$
BEGIN
    RETURN array_to_tsvector(array_remove(regexp_split_to_array(
        regexp_replace(normalize(lower(content COLLATE "und-x-icu"), NFD), '[\u0300-\u036F''’]', '', 'g'),
        '[^[:alnum:]]+'), ''));
END
$$;

-- Matches the rows that have, for each word of search, a word that starts with it.
CREATE FUNCTION search_query(search text) RETURNS tsquery LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
    RETURN string_agg(word || ':*', ' & ')::tsquery FROM unnest(tsvector_to_array(search_words(search))) word;
END
$$;

CREATE INDEX employees_search_idx ON employees
    USING gin (search_words(full_name || ' ' || email || ' ' || coalesce(employee_number, '')))
    WITH (fastupdate = off);

-- Whether an invite is waiting to be sent, or has been sent and can still be accepted.
CREATE FUNCTION has_open_invite(employee uuid, now timestamptz) RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT EXISTS (SELECT FROM link_codes WHERE employee_id = employee AND purpose = 'invite' AND expires_at > now)
        OR EXISTS (SELECT FROM mails WHERE employee_id = employee AND kind = 'invite' AND failed_at IS NULL)
$$;

CREATE VIEW employee_summaries AS
SELECT e.id, e.company_id, e.full_name, e.email, e.employee_number, e.job_title, e.role, e.status,
       e.start_date, e.manager_id, manager.full_name AS manager_name,
       (CASE WHEN e.role = 'employee' THEN 0
             ELSE (SELECT count(*) FROM employees r WHERE r.manager_id = e.id AND r.status <> 'left') END)::integer AS report_count
FROM employees e
LEFT JOIN employees manager ON manager.id = e.manager_id;

-- Sum employee_count for a headcount, which then costs the same in a company of any size.
CREATE TABLE headcounts (
    id                  bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    company_id          uuid NOT NULL,
    holiday_calendar_id uuid NOT NULL,
    status              employee_status NOT NULL,
    employee_count      integer NOT NULL
);
CREATE INDEX headcounts_company_idx ON headcounts (company_id);

-- Merges a statement's changes with the company's rows that no other transaction holds. It never
-- waits for a lock, so it cannot deadlock; the next change merges the rows that it skipped.
CREATE FUNCTION update_headcounts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    changes headcounts[];
BEGIN
    IF TG_OP <> 'DELETE' THEN
        changes := ARRAY(SELECT (0, company_id, holiday_calendar_id, status, count(*))::headcounts
                         FROM new_rows GROUP BY company_id, holiday_calendar_id, status);
    END IF;
    IF TG_OP <> 'INSERT' THEN
        changes := changes || ARRAY(SELECT (0, company_id, holiday_calendar_id, status, -count(*))::headcounts
                                    FROM old_rows GROUP BY company_id, holiday_calendar_id, status);
    END IF;
    IF NOT EXISTS (SELECT FROM unnest(changes) GROUP BY holiday_calendar_id, status HAVING sum(employee_count) <> 0) THEN
        RETURN NULL;
    END IF;
    WITH removed AS (
        DELETE FROM headcounts WHERE id = ANY (ARRAY(
            SELECT id FROM headcounts WHERE company_id IN (SELECT company_id FROM unnest(changes))
            FOR UPDATE SKIP LOCKED))
        RETURNING *
    )
    INSERT INTO headcounts (company_id, holiday_calendar_id, status, employee_count)
    SELECT company_id, holiday_calendar_id, status, sum(employee_count)
    FROM (SELECT * FROM removed UNION ALL SELECT * FROM unnest(changes)) merged
    GROUP BY company_id, holiday_calendar_id, status
    HAVING sum(employee_count) <> 0;
    RETURN NULL;
END
$$;
CREATE TRIGGER count_inserted_employees AFTER INSERT ON employees
    REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION update_headcounts();
CREATE TRIGGER count_updated_employees AFTER UPDATE ON employees
    REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows EXECUTE FUNCTION update_headcounts();
CREATE TRIGGER count_deleted_employees AFTER DELETE ON employees
    REFERENCING OLD TABLE AS old_rows EXECUTE FUNCTION update_headcounts();

CREATE FUNCTION count_active_employees(company uuid) RETURNS integer LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN coalesce(sum(employee_count), 0) FROM headcounts WHERE company_id = company AND status = 'active';
END
$$;

-- HomeSetupSummary
CREATE FUNCTION home_setup_json(company companies, founder uuid) RETURNS json LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN json_build_object(
        'hasBranding', EXISTS (SELECT FROM audit_entries
                               WHERE company_id = company.id AND action = 'company.branding_changed'),
        'hasPeople', EXISTS (SELECT FROM employees WHERE company_id = company.id AND id <> founder),
        'hasInvites', EXISTS (SELECT FROM employees e WHERE company_id = company.id AND id <> founder
                              AND (status = 'active' OR has_open_invite(e.id, '-infinity'))));
END
$$;
