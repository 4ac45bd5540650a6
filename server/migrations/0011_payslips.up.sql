CREATE TABLE payslips (
    id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Orders the payslips of one pay date. A batch is inserted from Z to A, so HR's list reads A to Z.
    sequence         bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    company_id       uuid NOT NULL,
    employee_id      uuid NOT NULL,
    pay_date         date NOT NULL,
    period_start     date NOT NULL,
    period_end       date NOT NULL CHECK (period_end >= period_start),
    gross_minor      bigint NOT NULL,
    deductions_minor bigint NOT NULL,
    net_minor        bigint NOT NULL CHECK (net_minor = gross_minor - deductions_minor),
    currency         text NOT NULL,
    file_id          uuid NOT NULL UNIQUE,
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
    FOREIGN KEY (company_id, file_id) REFERENCES files (company_id, id)
);
CREATE INDEX payslips_employee_idx ON payslips (employee_id, pay_date, sequence);
CREATE INDEX payslips_company_idx ON payslips (company_id, pay_date, sequence);

-- A trigger, because a payslip is also deleted with an invitee who never joined.
CREATE FUNCTION release_payslip_file() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE files SET status = 'released' WHERE id = OLD.file_id;
    RETURN NULL;
END
$$;
CREATE TRIGGER payslips_release_file AFTER DELETE ON payslips FOR EACH ROW EXECUTE FUNCTION release_payslip_file();

-- Each payslip with its predecessor and its calendar year so far, both in the same currency.
-- Filter by company_id and employee_id, which PostgreSQL applies before the windows.
CREATE VIEW payslip_histories AS
SELECT p.id, p.sequence, p.company_id, p.employee_id, p.pay_date, p.period_start, p.period_end,
       p.gross_minor, p.deductions_minor, p.net_minor, p.currency,
       (row_number() OVER history > 1)::boolean AS has_previous,
       (lag(p.net_minor, 1, p.net_minor) OVER history)::bigint AS previous_net_minor,
       (lag(p.period_end, 1, p.period_end) OVER history)::date AS previous_period_end,
       count(*) OVER pay_year AS year_count,
       (sum(p.gross_minor) OVER pay_year)::bigint AS year_gross_minor,
       (sum(p.net_minor) OVER pay_year)::bigint AS year_net_minor
FROM payslips p
WINDOW history AS (PARTITION BY p.company_id, p.employee_id, p.currency ORDER BY p.pay_date, p.sequence),
       pay_year AS (PARTITION BY p.company_id, p.employee_id, p.currency, date_part('year', p.pay_date)
                    ORDER BY p.pay_date, p.sequence);

-- HomePayslipsSummary, or NULL for an employee with no payslip.
CREATE FUNCTION home_payslips_json(owner_id uuid)
RETURNS json LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN json_build_object('payDate', p.pay_date, 'periodEnd', p.period_end,
                             'netMinor', p.net_minor, 'currency', p.currency)
    FROM payslips p WHERE p.employee_id = owner_id ORDER BY p.pay_date DESC, p.sequence DESC LIMIT 1;
END
$$;

-- A company has one batch at a time. Its review is derived from the rows and files on every read.
CREATE TABLE payslip_batches (
    id                   uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id           uuid NOT NULL UNIQUE REFERENCES companies,
    -- Grows with every change, so that Publish acts only on what HR has seen.
    revision             bigint NOT NULL DEFAULT 1,
    -- The defaults for rows that have none of their own.
    pay_date             date NOT NULL,
    period_start         date NOT NULL,
    period_end           date NOT NULL,
    currency             text NOT NULL,
    table_file_id        uuid UNIQUE REFERENCES files,
    -- PayslipTable: the name, columns and mapping of table_file_id.
    table_description    jsonb,
    skipped_employee_ids uuid[] NOT NULL DEFAULT '{}'
);

-- The queue of the processing job. A ZIP stays here until its last entry is stored.
CREATE TABLE payslip_batch_uploads (
    sequence        bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    batch_id        uuid NOT NULL REFERENCES payslip_batches ON DELETE CASCADE,
    company_id      uuid NOT NULL,
    uploaded_by     uuid NOT NULL,
    file_id         uuid NOT NULL REFERENCES files,
    name            text NOT NULL,
    size_bytes      bigint NOT NULL,
    entry_count     integer NOT NULL DEFAULT 1,
    processed_count integer NOT NULL DEFAULT 0,
    leased_until    timestamptz NOT NULL DEFAULT '-infinity'
);
CREATE INDEX payslip_batch_uploads_batch_idx ON payslip_batch_uploads (batch_id, sequence);
CREATE INDEX payslip_batch_uploads_file_idx ON payslip_batch_uploads (file_id);

CREATE TABLE payslip_batch_rows (
    id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    batch_id         uuid NOT NULL REFERENCES payslip_batches ON DELETE CASCADE,
    -- The row's number in the table; 0 for figures that HR typed.
    row_number       integer NOT NULL DEFAULT 0,
    employee_number  text NOT NULL DEFAULT '',
    email            text NOT NULL DEFAULT '',
    full_name        text NOT NULL DEFAULT '',
    -- HR's choice, which overrides the three identifiers.
    employee_id      uuid REFERENCES employees ON DELETE SET NULL,
    pay_date         date,
    period_start     date,
    period_end       date,
    currency         text NOT NULL,
    gross_minor      bigint,
    deductions_minor bigint,
    net_minor        bigint,
    -- PayslipCellError of the first cell that could not be read.
    cell_error       jsonb,
    duplicate_action text NOT NULL DEFAULT '' CHECK (duplicate_action IN ('', 'replace', 'keep'))
);
CREATE INDEX payslip_batch_rows_batch_idx ON payslip_batch_rows (batch_id);
CREATE INDEX payslip_batch_rows_employee_idx ON payslip_batch_rows (employee_id) WHERE employee_id IS NOT NULL;

CREATE TABLE payslip_batch_files (
    id                    uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    batch_id              uuid NOT NULL REFERENCES payslip_batches ON DELETE CASCADE,
    name                  text NOT NULL,
    -- A refused file has an error code and no content.
    file_id               uuid REFERENCES files,
    error_code            text NOT NULL DEFAULT '' CHECK ((error_code = '') = (file_id IS NOT NULL)),
    -- What the text contains: see payslipmatch.TextFacts.
    has_text              boolean NOT NULL,
    named_ids             uuid[] NOT NULL,
    hinted_ids            uuid[] NOT NULL,
    amounts               bigint[] NOT NULL,
    -- HR's choice, which overrides the file name.
    employee_id           uuid REFERENCES employees ON DELETE SET NULL,
    opened_by             uuid[] NOT NULL DEFAULT '{}',
    -- A confirmation holds only for this employee and this amount.
    confirmed_employee_id uuid,
    confirmed_net_minor   bigint,
    UNIQUE (batch_id, name)
);
CREATE INDEX payslip_batch_files_file_idx ON payslip_batch_files (file_id);
CREATE INDEX payslip_batch_files_employee_idx ON payslip_batch_files (employee_id) WHERE employee_id IS NOT NULL;
