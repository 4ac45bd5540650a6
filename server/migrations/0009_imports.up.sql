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

CREATE TABLE upload_session_files (
    file_id      uuid PRIMARY KEY REFERENCES files ON DELETE CASCADE,
    session_id   uuid NOT NULL REFERENCES upload_sessions ON DELETE CASCADE,
    name         text NOT NULL,
    content_hash bytea NOT NULL,
    -- A retried request stores its file once.
    UNIQUE (session_id, name, content_hash)
);
