-- One visit to the upload page, for one purpose.
CREATE TABLE upload_sessions (
    id             uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id     uuid NOT NULL,
    created_by     uuid NOT NULL,
    -- Revoking this sign-in ends the session.
    sign_in_id     uuid NOT NULL,
    purpose        text NOT NULL,
    subject_id     uuid,
    app_code_hash  bytea NOT NULL,
    mail_code_hash bytea,
    file_count     integer NOT NULL DEFAULT 0,
    total_bytes    bigint NOT NULL DEFAULT 0,
    is_complete    boolean NOT NULL DEFAULT false,
    expires_at     timestamptz NOT NULL,
    FOREIGN KEY (company_id, created_by) REFERENCES employees (company_id, id) ON DELETE CASCADE
);
CREATE INDEX upload_sessions_created_by_idx ON upload_sessions (created_by);

CREATE TABLE upload_session_files (
    file_id      uuid PRIMARY KEY REFERENCES files ON DELETE CASCADE,
    session_id   uuid NOT NULL REFERENCES upload_sessions ON DELETE CASCADE,
    name         text NOT NULL,
    content_hash bytea NOT NULL,
    -- A retried request stores its file once.
    UNIQUE (session_id, name, content_hash)
);

-- An uploaded staff file that its admin has not confirmed yet. It is deleted with its pending file.
CREATE TABLE staff_imports (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id uuid NOT NULL,
    created_by uuid NOT NULL UNIQUE,
    file_id    uuid NOT NULL REFERENCES files ON DELETE CASCADE,
    file_name  text NOT NULL,
    -- The StaffImportOptions, once the admin has set any. They apply only to a file with this header.
    options    jsonb,
    header     text[],
    FOREIGN KEY (company_id, created_by) REFERENCES employees (company_id, id) ON DELETE CASCADE
);
CREATE INDEX staff_imports_file_idx ON staff_imports (file_id);

-- Imported employees who wait for the separate step that invites them.
CREATE TABLE imported_employees (
    employee_id uuid PRIMARY KEY REFERENCES employees ON DELETE CASCADE,
    company_id  uuid NOT NULL
);
CREATE INDEX imported_employees_company_idx ON imported_employees (company_id);

-- Leaves out anyone whose invite HR has since sent or revoked by hand.
CREATE VIEW uninvited_employees AS
SELECT i.company_id, i.employee_id
FROM imported_employees i
JOIN employees e ON e.id = i.employee_id
WHERE e.status = 'invited'
  AND NOT EXISTS (SELECT FROM audit_entries a
                  WHERE a.employee_id = i.employee_id AND a.action IN ('employee.invite_sent', 'employee.invite_revoked'));
