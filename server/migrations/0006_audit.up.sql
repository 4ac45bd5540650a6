-- Entries outlive the people and records that they name, so those ids have no foreign key.
CREATE TABLE audit_entries (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    company_id  uuid NOT NULL REFERENCES companies,
    -- NULL for a job or an operator's command.
    actor_id    uuid,
    action      text NOT NULL,
    employee_id uuid,
    record_id   uuid,
    details     jsonb NOT NULL,
    created_at  timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX audit_entries_company_idx ON audit_entries (company_id, id);
CREATE INDEX audit_entries_employee_idx ON audit_entries (employee_id, id) WHERE employee_id IS NOT NULL;

CREATE FUNCTION refuse_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'audit_entries is append-only';
END
$$;

CREATE TRIGGER audit_entries_append_only
BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
FOR EACH STATEMENT EXECUTE FUNCTION refuse_audit_change();
