package contract

import (
	"github.com/google/uuid"

	"staffnook/server/internal/apitest"
)

func init() {
	fixturesByPath["/payslips/{id}"] = func(s *scenario) string {
		return "/payslips/" + s.server.CreatePayslip(s.caller, apitest.Payslip{}).String()
	}
	fixturesByPath["/payslip-batch/rows/{id}"] = func(s *scenario) string {
		return "/payslip-batch/rows/" + apitest.QueryValue[string](s.server,
			`INSERT INTO payslip_batch_rows (batch_id, currency) VALUES ($1, 'GBP') RETURNING id::text`, createPayslipBatch(s))
	}
	fixturesByPath["/payslip-batch/files/{id}"] = func(s *scenario) string {
		return "/payslip-batch/files/" + apitest.QueryValue[string](s.server,
			`INSERT INTO payslip_batch_files (batch_id, name, file_id, has_text, named_ids, hinted_ids, amounts)
			VALUES ($1, 'scan.pdf', $2, false, '{}', '{}', '{}') RETURNING id::text`, createPayslipBatch(s), s.server.StoreAttachedPDF(s.caller, ""))
	}
}

func createPayslipBatch(s *scenario) uuid.UUID {
	return apitest.QueryValue[uuid.UUID](s.server, `INSERT INTO payslip_batches (company_id, pay_date, period_start, period_end, currency)
		VALUES ($1, '2027-01-29', '2027-01-01', '2027-01-31', 'GBP') RETURNING id`, s.company.ID)
}
