package apitest

import (
	"cmp"

	"github.com/google/uuid"
)

// Payslip is a published payslip for the month of its pay date. A zero field takes the default in its comment.
type Payslip struct {
	PayDate    string // 2027-01-29
	GrossMinor int64  // 300000
	NetMinor   int64  // 240000
	Currency   string // GBP
}

// CreatePayslip stores payslip with a PDF that names owner, and returns its id.
func (s *Server) CreatePayslip(owner *Employee, payslip Payslip) uuid.UUID {
	s.t.Helper()
	return QueryValue[uuid.UUID](s, `INSERT INTO payslips
		(company_id, employee_id, pay_date, period_start, period_end, gross_minor, deductions_minor, net_minor, currency, file_id)
		VALUES ($1, $2, $3::date, date_trunc('month', $3::date), date_trunc('month', $3::date) + interval '1 month -1 day',
		        $4, $4::bigint - $5::bigint, $5, $6, $7)
		RETURNING id`,
		owner.CompanyID, owner.ID, cmp.Or(payslip.PayDate, "2027-01-29"), cmp.Or(payslip.GrossMinor, 300000),
		cmp.Or(payslip.NetMinor, 240000), cmp.Or(payslip.Currency, "GBP"), s.StoreAttachedPDF(owner, owner.FullName))
}

// StoreAttachedPDF is StorePDF for a file that a record already holds. It returns the file's id.
func (s *Server) StoreAttachedPDF(creator *Employee, text string) uuid.UUID {
	s.t.Helper()
	fileID := s.StorePDF(creator, "test", text).ID
	s.Exec(`UPDATE files SET status = 'attached' WHERE id = $1`, fileID)
	return fileID
}

// TryJob is RunJob for a run that is expected to fail.
func (s *Server) TryJob(name string) error {
	return s.app.RunJob(s.t.Context(), name)
}
