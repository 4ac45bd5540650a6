ALTER TABLE employees ADD COLUMN auth_user_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid();

-- An employee has an account from the moment they set a password.
CREATE TABLE accounts (
    id            uuid PRIMARY KEY REFERENCES employees (auth_user_id) ON DELETE CASCADE,
    password_hash text NOT NULL
);

-- One row for each signed-in device. A revoked row is kept until its tokens have expired.
CREATE TABLE sign_ins (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    employee_id        uuid NOT NULL REFERENCES employees ON DELETE CASCADE,
    -- Only this refresh token and its successors are accepted.
    last_used_token_id uuid NOT NULL DEFAULT gen_random_uuid(),
    is_revoked         boolean NOT NULL DEFAULT false,
    expires_at         timestamptz NOT NULL
);
CREATE INDEX sign_ins_employee_idx ON sign_ins (employee_id);
CREATE INDEX sign_ins_revoked_idx ON sign_ins (id) WHERE is_revoked;

CREATE TABLE link_codes (
    code_hash   bytea PRIMARY KEY,
    -- The kind of the mail that carried the code.
    purpose     text NOT NULL,
    employee_id uuid NOT NULL REFERENCES employees ON DELETE CASCADE,
    -- The address that the code was sent to.
    email       text NOT NULL,
    expires_at  timestamptz NOT NULL
);
CREATE INDEX link_codes_employee_idx ON link_codes (employee_id);

CREATE TABLE attempt_counters (
    -- An HMAC, so that a dump shows neither emails nor client addresses.
    key_hash      bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);
