-- name: ListPayslips :many
SELECT * FROM payslip_histories
WHERE company_id = @company_id AND employee_id = @employee_id
  AND (pay_date, sequence) < (@cursor_date::date, @cursor_sequence::bigint)
ORDER BY pay_date DESC, sequence DESC
LIMIT @row_limit;

-- name: GetPayslipHistory :one
SELECT * FROM payslip_histories WHERE company_id = @company_id AND employee_id = @employee_id AND id = @id;

-- name: GetPayslipOwner :one
SELECT p.employee_id, e.full_name, p.file_id, p.pay_date
FROM payslips p JOIN employees e ON e.id = p.employee_id
WHERE p.id = @id AND p.company_id = @company_id;

-- name: ListPublishedPayslips :many
SELECT p.id, p.sequence, p.employee_id, e.full_name, p.pay_date, p.period_start, p.period_end, p.net_minor, p.currency
FROM payslips p JOIN employees e ON e.id = p.employee_id
WHERE p.company_id = @company_id AND (p.pay_date, p.sequence) < (@cursor_date::date, @cursor_sequence::bigint)
ORDER BY p.pay_date DESC, p.sequence DESC
LIMIT @row_limit;

-- name: CreatePayslips :copyfrom
INSERT INTO payslips (id, company_id, employee_id, pay_date, period_start, period_end,
                      gross_minor, deductions_minor, net_minor, currency, file_id)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11);

-- name: DeletePayslip :one
DELETE FROM payslips WHERE id = @id AND company_id = @company_id RETURNING employee_id, pay_date;
