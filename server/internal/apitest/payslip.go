package apitest

import (
	"cmp"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/access"
	"staffnook/server/internal/files"
	"staffnook/server/internal/pdf"
	"staffnook/server/internal/storage"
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

// StoreAttachedPDF stores an attached PDF with one page for each text, and returns its file id.
func (s *Server) StoreAttachedPDF(creator *Employee, pageTexts ...string) uuid.UUID {
	s.t.Helper()
	store := files.NewStore(s.Pool, storage.NewBucket(s.Settings.S3), s.Clock.Now)
	principal := &access.Principal{EmployeeID: creator.ID, CompanyID: creator.CompanyID}
	fileID, err := store.Save(s.t.Context(), principal, "test", files.NewContent(pdf.ContentType, BuildPDF(s.t, pageTexts...)))
	require.NoError(s.t, err)
	s.Exec(`UPDATE files SET status = 'attached' WHERE id = $1`, fileID)
	return fileID
}

// TryJob is RunJob for a run that is expected to fail.
func (s *Server) TryJob(name string) error {
	return s.app.RunJob(s.t.Context(), name)
}
