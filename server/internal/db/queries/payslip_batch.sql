-- name: GetPayslipBatch :one
SELECT * FROM payslip_batches WHERE company_id = @company_id;

-- name: LockPayslipBatch :one
-- Every change starts here, so changes are serialised and each has its own revision.
UPDATE payslip_batches SET revision = revision + 1 WHERE company_id = @company_id RETURNING *;

-- name: SetPayslipBatchDates :exec
UPDATE payslip_batches SET pay_date = @pay_date, period_start = @period_start, period_end = @period_end WHERE id = @id;

-- name: OpenPayslipBatch :one
-- Locks the company's batch, and creates it with these defaults if there is none.
INSERT INTO payslip_batches (company_id, pay_date, period_start, period_end, currency)
SELECT c.id, @pay_date, @period_start, @period_end, c.currency_default FROM companies c WHERE c.id = @company_id
ON CONFLICT (company_id) DO UPDATE SET revision = payslip_batches.revision + 1
RETURNING *;

-- name: SetPayslipBatchTable :exec
UPDATE payslip_batches SET table_file_id = @table_file_id, table_description = @table_description WHERE id = @id;

-- name: SkipPayslipBatchEmployee :exec
UPDATE payslip_batches SET skipped_employee_ids = array_append(skipped_employee_ids, @employee_id::uuid) WHERE id = @id;

-- name: DeletePayslipBatch :exec
-- All parts of a statement see the rows as they were before it.
WITH deleted AS (DELETE FROM payslip_batches b WHERE b.id = @id RETURNING b.table_file_id)
UPDATE files SET status = 'released'
WHERE files.id IN (SELECT table_file_id FROM deleted
                   UNION ALL SELECT f.file_id FROM payslip_batch_files f WHERE f.batch_id = @id
                   UNION ALL SELECT u.file_id FROM payslip_batch_uploads u WHERE u.batch_id = @id);

-- name: ListPayrollEmployees :many
SELECT id, full_name, email, coalesce(employee_number, '')::text AS employee_number, role, status, start_date, end_date
FROM employees WHERE company_id = @company_id ORDER BY full_name, id;

-- name: GetPayrollEmployeeID :one
SELECT id FROM employees WHERE id = @id AND company_id = @company_id;

-- name: ListPossibleDuplicatePayslips :many
SELECT id, employee_id, pay_date, period_start, period_end, gross_minor, net_minor, currency
FROM payslips
WHERE company_id = @company_id AND pay_date BETWEEN @first_date AND @last_date
  AND (pay_date = ANY (@pay_dates::date[]) OR period_end = ANY (@period_ends::date[]));

-- name: ListPayslipBatchRows :many
SELECT * FROM payslip_batch_rows WHERE batch_id = @batch_id ORDER BY row_number, id;

-- name: CreatePayslipBatchRows :copyfrom
INSERT INTO payslip_batch_rows (batch_id, row_number, employee_number, email, full_name, employee_id,
                                pay_date, period_start, period_end, currency,
                                gross_minor, deductions_minor, net_minor, cell_error)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14);

-- name: UpdatePayslipBatchRow :one
UPDATE payslip_batch_rows
SET employee_id = @employee_id, pay_date = @pay_date, period_start = @period_start, period_end = @period_end,
    currency = @currency, gross_minor = @gross_minor, deductions_minor = @deductions_minor, net_minor = @net_minor,
    cell_error = NULL, duplicate_action = ''
WHERE id = @id AND batch_id = @batch_id RETURNING id;

-- name: ResolvePayslipBatchRow :one
UPDATE payslip_batch_rows
SET employee_id = coalesce(sqlc.narg(employee_id), employee_id), duplicate_action = @duplicate_action
WHERE id = @id AND batch_id = @batch_id RETURNING id;

-- name: ResetPayslipDuplicateActions :exec
UPDATE payslip_batch_rows SET duplicate_action = '' WHERE batch_id = @batch_id AND duplicate_action <> '';

-- name: DeletePayslipBatchRows :execrows
DELETE FROM payslip_batch_rows WHERE batch_id = @batch_id AND id = ANY (@ids::uuid[]);

-- name: DeletePayslipTableRows :exec
DELETE FROM payslip_batch_rows WHERE batch_id = @batch_id AND row_number > 0;

-- name: ListPayslipBatchFiles :many
SELECT * FROM payslip_batch_files WHERE batch_id = @batch_id ORDER BY name;

-- name: CreatePayslipBatchFile :exec
INSERT INTO payslip_batch_files (batch_id, name, file_id, error_code, has_text, named_ids, hinted_ids, amounts)
VALUES (@batch_id, @name, @file_id, @error_code, @has_text,
        coalesce(@named_ids::uuid[], '{}'), coalesce(@hinted_ids::uuid[], '{}'), coalesce(@amounts::bigint[], '{}'));

-- name: DiscardPayslipBatchFileByName :exec
WITH deleted AS (DELETE FROM payslip_batch_files WHERE batch_id = @batch_id AND name = @name RETURNING file_id)
UPDATE files SET status = 'released' WHERE id = (SELECT file_id FROM deleted);

-- name: AssignPayslipBatchFile :one
UPDATE payslip_batch_files SET employee_id = @employee_id WHERE id = @id AND batch_id = @batch_id RETURNING id;

-- name: OpenPayslipBatchFile :one
UPDATE payslip_batch_files f SET opened_by = array_append(array_remove(f.opened_by, @opened_by::uuid), @opened_by::uuid)
FROM payslip_batches b
WHERE f.id = @id AND b.id = f.batch_id AND b.company_id = @company_id AND f.file_id IS NOT NULL
RETURNING f.file_id, f.name;

-- name: ConfirmPayslipBatchFile :exec
UPDATE payslip_batch_files SET confirmed_employee_id = @employee_id, confirmed_net_minor = @net_minor WHERE id = @id;

-- name: DeletePayslipBatchFiles :many
DELETE FROM payslip_batch_files WHERE batch_id = @batch_id AND id = ANY (@ids::uuid[]) RETURNING file_id;

-- name: CreatePayslipUpload :exec
INSERT INTO payslip_batch_uploads (batch_id, company_id, uploaded_by, file_id, name, size_bytes)
VALUES (@batch_id, @company_id, @uploaded_by, @file_id, @name, @size_bytes);

-- name: GetPayslipBatchProgress :one
SELECT coalesce(sum(u.entry_count - u.processed_count), 0)::integer AS waiting_count,
       (SELECT count(*) FROM payslip_batch_files f WHERE f.batch_id = @batch_id)::integer AS file_count
FROM payslip_batch_uploads u WHERE u.batch_id = @batch_id;

-- name: GetPayslipBatchUsage :one
SELECT count(*) AS file_count, coalesce(sum(files.size_bytes), 0)::bigint AS total_bytes
FROM payslip_batch_files f JOIN files ON files.id = f.file_id WHERE f.batch_id = @batch_id;

-- name: LeasePayslipUpload :one
-- Only a batch's oldest upload can be leased, so a later file replaces an earlier one of the same name.
UPDATE payslip_batch_uploads SET leased_until = @leased_until
WHERE sequence = (
    SELECT u.sequence FROM payslip_batch_uploads u
    WHERE u.leased_until <= @now
      AND u.sequence IN (SELECT min(sequence) FROM payslip_batch_uploads GROUP BY batch_id)
    ORDER BY u.sequence LIMIT 1 FOR UPDATE SKIP LOCKED)
RETURNING *;

-- name: AdvancePayslipUpload :one
-- Matches nothing if the batch is discarded, or if another worker has taken over and moved on.
UPDATE payslip_batch_uploads
SET processed_count = @next_count, entry_count = @entry_count, leased_until = @leased_until
WHERE sequence = @sequence AND processed_count = @processed_count RETURNING sequence;

-- name: DeletePayslipUpload :exec
DELETE FROM payslip_batch_uploads WHERE sequence = @sequence;
