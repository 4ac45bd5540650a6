package payslipbatch_test

import (
	"archive/zip"
	"bytes"
	"cmp"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/payslipbatch"
)

const (
	figuresCSV = "Name,Gross,Deductions,Net\nMaya Okafor,3450.00,834.60,2615.40\nTom Ellery,2000.00,400.00,1600.00\n"
	mayaText   = "Maya Okafor\nNet pay £2,615.40"
	tomText    = "Tom Ellery\nNet pay £1,600.00"
)

var februaryDates = api.PayDates{
	PayDate: apitest.ParseDate("2027-02-26"), PeriodStart: apitest.ParseDate("2027-02-01"), PeriodEnd: apitest.ParseDate("2027-02-28"),
}

// payroll is a company with an empty batch for February. Its admin started after that month.
type payroll struct {
	*apitest.Server
	t                *testing.T
	company          *apitest.Company
	admin, maya, tom *apitest.Employee
}

type namedFile struct {
	name    string
	content []byte
}

func startPayroll(t *testing.T) *payroll {
	t.Helper()
	t.Parallel()
	p := &payroll{Server: apitest.NewServer(t), t: t}
	p.company = p.CreateCompany(apitest.Company{})
	p.admin = p.CreateEmployee(p.company, apitest.Employee{FullName: "Chloe Whitmore", Role: api.RoleHrAdmin, StartDate: "2027-03-01"})
	p.maya = p.CreateEmployee(p.company, apitest.Employee{FullName: "Maya Okafor"})
	p.tom = p.CreateEmployee(p.company, apitest.Employee{FullName: "Tom Ellery"})
	p.change(http.MethodPut, "", februaryDates)
	return p
}

func buildTable(content string) namedFile {
	return namedFile{"payroll.csv", []byte(content)}
}

func (p *payroll) buildPDF(name, text string) namedFile {
	return namedFile{name, apitest.BuildPDF(p.t, text)}
}

func (p *payroll) buildZIP(entries ...namedFile) namedFile {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	for _, entry := range entries {
		writer, err := archive.Create(entry.name)
		require.NoError(p.t, err)
		_, err = writer.Write(entry.content)
		require.NoError(p.t, err)
	}
	require.NoError(p.t, archive.Close())
	return namedFile{"payslips.zip", content.Bytes()}
}

func (p *payroll) queueFiles(files ...namedFile) {
	p.t.Helper()
	page := p.OpenUploadPage(p.admin, api.NewUploadSession{Purpose: "payslips"})
	for _, file := range files {
		page.SendFile(file.name, file.content).RequireStatus(http.StatusOK)
	}
	page.Finish().RequireStatus(http.StatusOK)
}

func (p *payroll) upload(files ...namedFile) {
	p.t.Helper()
	p.queueFiles(files...)
	p.RunJob(payslipbatch.JobName)
}

// uploadWithMayaPDF uploads the figures, Tom's correct PDF, and mayaFile.
func (p *payroll) uploadWithMayaPDF(mayaFile namedFile) {
	p.t.Helper()
	p.upload(buildTable(figuresCSV), mayaFile, p.buildPDF("tom-ellery.pdf", tomText))
}

func (p *payroll) change(method, path string, body any) {
	p.t.Helper()
	p.Send(p.admin, method, "/payslip-batch"+path, body).RequireStatus(http.StatusNoContent)
}

func (p *payroll) getReview() api.PayslipBatchReview {
	p.t.Helper()
	return apitest.Decode[api.PayslipBatchReview](p.Get(p.admin, "/payslip-batch"), http.StatusOK)
}

func (p *payroll) getRevision() api.PayslipBatchRevision {
	return api.PayslipBatchRevision{Revision: p.getReview().Batch.Revision}
}

// summarizeReview returns each item as "subject: problem", or "subject: ready".
func (p *payroll) summarizeReview() []string {
	p.t.Helper()
	lines := []string{}
	for _, item := range p.getReview().Items {
		var subject string
		switch {
		case item.Employee != nil:
			subject = item.Employee.FullName
		case item.File != nil:
			subject = item.File.Name
		default:
			subject = item.Row.Label
		}
		status := string(*cmp.Or(item.Problem, new(api.PayslipProblem("ready"))))
		if item.File != nil && item.File.ErrorCode != nil {
			status = *item.File.ErrorCode
		}
		lines = append(lines, subject+": "+status)
	}
	return lines
}

func (p *payroll) publish() {
	p.t.Helper()
	p.Post(p.admin, "/payslip-batch/publish", p.getRevision()).RequireStatus(http.StatusOK)
}

func (p *payroll) listPayslips(owner *apitest.Employee) []api.Payslip {
	p.t.Helper()
	return apitest.Decode[api.PayslipList](p.Get(owner, "/payslips"), http.StatusOK).Items
}
