CREATE TABLE documents (
    id                       uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id               uuid NOT NULL REFERENCES companies,
    title                    text NOT NULL,
    file_id                  uuid NOT NULL UNIQUE REFERENCES files,
    file_name                text NOT NULL,
    requires_acknowledgement boolean NOT NULL,
    -- Rises when HR asks again. Only an acknowledgement of the current version counts.
    version                  integer NOT NULL DEFAULT 1,
    -- When the file was added or last replaced.
    published_at             timestamptz NOT NULL,
    CONSTRAINT documents_title_key UNIQUE (company_id, title),
    UNIQUE (company_id, id)
);
CREATE INDEX documents_required_idx ON documents (company_id) INCLUDE (id, version) WHERE requires_acknowledgement;

CREATE TABLE document_acknowledgements (
    company_id      uuid NOT NULL,
    document_id     uuid NOT NULL,
    version         integer NOT NULL,
    employee_id     uuid NOT NULL,
    acknowledged_at timestamptz NOT NULL,
    PRIMARY KEY (document_id, version, employee_id),
    FOREIGN KEY (company_id, document_id) REFERENCES documents (company_id, id) ON DELETE CASCADE,
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id)
);
CREATE INDEX document_acknowledgements_employee_idx ON document_acknowledgements (employee_id);

-- Sum employee_count for the active employees who have acknowledged a version. Each connection adds
-- to one of 64 shards, so concurrent acknowledgements rarely wait for one another's commit.
CREATE TABLE document_reader_counts (
    document_id    uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    version        integer NOT NULL,
    shard          integer NOT NULL DEFAULT pg_backend_pid() % 64,
    employee_count integer NOT NULL,
    PRIMARY KEY (document_id, version, shard)
);

CREATE FUNCTION add_document_readers(document uuid, document_version integer, added_count bigint)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO document_reader_counts AS counts (document_id, version, employee_count)
    SELECT id, document_version, added_count FROM documents WHERE id = document FOR KEY SHARE
    ON CONFLICT (document_id, version, shard) DO UPDATE SET employee_count = counts.employee_count + excluded.employee_count;
END
$$;

CREATE FUNCTION count_acknowledgements() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM add_document_readers(a.document_id, a.version, count(*)) FROM new_rows a
    -- The lock orders this with a concurrent change of the employee's status.
    WHERE (SELECT e.status FROM employees e WHERE e.id = a.employee_id FOR SHARE) = 'active'
    GROUP BY a.document_id, a.version;
    RETURN NULL;
END
$$;
CREATE TRIGGER count_acknowledgements AFTER INSERT ON document_acknowledgements
    REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION count_acknowledgements();

CREATE FUNCTION recount_employee_acknowledgements() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM add_document_readers(a.document_id, a.version, CASE WHEN NEW.status = 'active' THEN 1 ELSE -1 END)
    FROM document_acknowledgements a WHERE a.employee_id = NEW.id
    ORDER BY a.document_id, a.version;
    RETURN NULL;
END
$$;
CREATE TRIGGER recount_employee_acknowledgements AFTER UPDATE OF status ON employees
    FOR EACH ROW WHEN ((OLD.status = 'active') <> (NEW.status = 'active'))
    EXECUTE FUNCTION recount_employee_acknowledgements();

-- HomeDocumentsSummary
CREATE FUNCTION home_documents_json(company uuid, employee uuid) RETURNS json LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN json_build_object('pendingCount', count(*))
    FROM documents d
    WHERE d.company_id = company AND d.requires_acknowledgement
      AND NOT EXISTS (SELECT FROM document_acknowledgements a
                      WHERE a.document_id = d.id AND a.version = d.version AND a.employee_id = employee);
END
$$;
