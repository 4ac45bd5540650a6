CREATE TYPE expense_status AS ENUM ('draft', 'submitted', 'approved', 'rejected', 'paid');
CREATE TYPE expense_category AS ENUM ('travel', 'meals', 'accommodation', 'equipment', 'other');

CREATE TABLE expense_claims (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id         uuid NOT NULL,
    employee_id        uuid NOT NULL,
    -- The outbox item that created the claim, and the item and revision that wrote it last.
    client_id          uuid NOT NULL,
    last_client_id     uuid NOT NULL,
    last_revision      integer NOT NULL DEFAULT 1,
    -- Counts edits, so that a decision applies only to the version that the approver saw.
    version            integer NOT NULL DEFAULT 1,
    date               date NOT NULL,
    category           expense_category,
    amount_minor       bigint CHECK (amount_minor BETWEEN 1 AND 10000000),
    currency           text NOT NULL,
    description        text,
    receipt_id         uuid,
    status             expense_status NOT NULL,
    submitted_at       timestamptz,
    decided_by         uuid CHECK (decided_by <> employee_id),
    decision_reason    text,
    decided_at         timestamptz,
    -- The reason for the last rejection, once the claim has been edited.
    previous_rejection text,
    paid_by            uuid CHECK (paid_by <> employee_id),
    paid_at            timestamptz,
    updated_at         timestamptz NOT NULL DEFAULT now(),
    CHECK (status = 'draft' OR (category, amount_minor, description, submitted_at) IS NOT NULL),
    CHECK ((status IN ('approved', 'rejected', 'paid')) = ((decided_by, decided_at) IS NOT NULL)),
    CONSTRAINT expense_claims_client_key UNIQUE (client_id, employee_id),
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
    FOREIGN KEY (company_id, decided_by) REFERENCES employees (company_id, id),
    FOREIGN KEY (company_id, paid_by) REFERENCES employees (company_id, id),
    FOREIGN KEY (company_id, receipt_id) REFERENCES files (company_id, id)
);
CREATE INDEX expense_claims_employee_idx ON expense_claims (employee_id, date, id)
    INCLUDE (status, currency, amount_minor);
CREATE INDEX expense_claims_open_idx ON expense_claims (employee_id, status)
    INCLUDE (currency, amount_minor) WHERE status IN ('submitted', 'approved', 'rejected');
CREATE INDEX expense_claims_company_submitted_idx ON expense_claims (company_id, submitted_at, id)
    INCLUDE (employee_id) WHERE status = 'submitted';
CREATE INDEX expense_claims_company_approved_idx ON expense_claims (company_id, decided_at, id)
    WHERE status = 'approved';
CREATE INDEX expense_claims_decided_idx ON expense_claims (decided_by, decided_at, id)
    WHERE decided_by IS NOT NULL;
CREATE INDEX expense_claims_paid_by_idx ON expense_claims (paid_by) WHERE paid_by IS NOT NULL;
CREATE INDEX expense_claims_receipt_idx ON expense_claims (receipt_id) WHERE receipt_id IS NOT NULL;

-- A claim with what its responses add. Drafts are private, so they never count as the other claim.
CREATE VIEW expense_claim_details AS
SELECT c.*,
       (SELECT e.full_name FROM employees e WHERE e.id = c.employee_id)::text AS employee_name,
       coalesce((SELECT e.full_name FROM employees e WHERE e.id = c.decided_by), '')::text AS decided_by_name,
       ((SELECT count(*) FROM expense_claims other
         WHERE other.employee_id = c.employee_id AND other.date = c.date AND other.id <> c.id
           AND other.amount_minor = c.amount_minor AND other.currency = c.currency
           AND other.status <> 'draft') > 0)::boolean AS is_duplicate
FROM expense_claims c;

-- Drafts stay in the view, so that a decision on a withdrawn claim gets 409 and not 404.
CREATE OR REPLACE VIEW approval_requests AS
SELECT 'leave'::text AS kind, 'leave'::text AS module, id, company_id, employee_id,
       (status = 'pending')::boolean AS is_pending, decided_by, created_at
FROM leave_requests
UNION ALL
SELECT 'expense'::text, 'expenses'::text, id, company_id, employee_id,
       (status = 'submitted')::boolean, decided_by, submitted_at
FROM expense_claims;

-- HomeExpensesSummary
CREATE FUNCTION home_expenses_json(employee uuid, company_currency text)
RETURNS json LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN json_build_object(
        'rejectedCount', count(*) FILTER (WHERE c.status = 'rejected'),
        'submittedCount', count(*) FILTER (WHERE c.status = 'submitted'),
        'approvedMinor', coalesce(sum(c.amount_minor) FILTER (
            WHERE c.status = 'approved' AND c.currency = company_currency), 0))
    FROM expense_claims c
    WHERE c.employee_id = employee AND c.status IN ('submitted', 'approved', 'rejected');
END
$$;
