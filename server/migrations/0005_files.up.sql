-- pending: stored, and not yet part of a record. released: due for deletion.
CREATE TYPE file_status AS ENUM ('pending', 'attached', 'released');

-- A row is written before its S3 object and deleted after it, so no object is ever unaccounted for.
CREATE TABLE files (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id   uuid NOT NULL REFERENCES companies,
    created_by   uuid NOT NULL,
    purpose      text NOT NULL,
    content_type text NOT NULL,
    size_bytes   bigint NOT NULL,
    status       file_status NOT NULL DEFAULT 'pending',
    -- Applies only while the file is pending.
    expires_at   timestamptz NOT NULL,
    UNIQUE (company_id, id)
);
CREATE INDEX files_pending_idx ON files (expires_at) WHERE status = 'pending';
CREATE INDEX files_released_idx ON files (id) WHERE status = 'released';
