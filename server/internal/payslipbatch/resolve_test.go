package payslipbatch_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

func (p *payroll) buildFigures(netMinor int64) api.PayslipFigures {
	return api.PayslipFigures{
		EmployeeID: p.maya.ID, Dates: februaryDates, Currency: "GBP", GrossMinor: netMinor + 100, DeductionsMinor: 100, NetMinor: netMinor,
	}
}

func (p *payroll) openAndConfirm(item api.PayslipBatchItem) *apitest.Response {
	path := "/payslip-batch/files/" + item.File.ID.String()
	p.Get(p.admin, path+"/pdf-link").RequireStatus(http.StatusOK)
	return p.Post(p.admin, path+"/confirm", p.getRevision())
}

func TestConfirmPayslipFile_Returns409BeforeFileIsOpened(t *testing.T) {
	p := startPayroll(t)
	p.uploadWithMayaPDF(p.buildPDF("maya-okafor.pdf", ""))

	response := p.Post(p.admin, "/payslip-batch/files/"+p.getReview().Items[0].File.ID.String()+"/confirm", p.getRevision())

	response.RequireError(http.StatusConflict, "pdf_not_opened")
}

func TestConfirmPayslipFile_MakesOpenedScanReady(t *testing.T) {
	p := startPayroll(t)
	p.uploadWithMayaPDF(p.buildPDF("maya-okafor.pdf", ""))

	p.openAndConfirm(p.getReview().Items[0]).RequireStatus(http.StatusNoContent)

	assert.Equal(t, allReady, p.summarizeReview())
}

func TestConfirmPayslipFile_LapsesWhenNetAmountChanges(t *testing.T) {
	p := startPayroll(t)
	p.uploadWithMayaPDF(p.buildPDF("maya-okafor.pdf", ""))
	item := p.getReview().Items[0]
	p.openAndConfirm(item).RequireStatus(http.StatusNoContent)

	p.change(http.MethodPut, "/rows/"+item.Row.ID.String(), p.buildFigures(500))

	assert.Contains(t, p.summarizeReview(), "Maya Okafor: no_text")
}

func TestConfirmPayslipFile_RefusesPDFOfAnotherEmployee(t *testing.T) {
	p := startPayroll(t)
	p.uploadWithMayaPDF(p.buildPDF("maya-okafor.pdf", tomText+" (copy)"))

	p.openAndConfirm(p.getReview().Items[0]).RequireError(http.StatusConflict, "conflict")
}

func TestCreatePayslipRow_PublishesOnePayslipWithoutTable(t *testing.T) {
	p := startPayroll(t)
	p.change(http.MethodDelete, "", nil)

	p.change(http.MethodPost, "/rows", p.buildFigures(261540))
	p.upload(p.buildPDF("export.pdf", mayaText))

	assert.Equal(t, []string{"Maya Okafor: ready"}, p.summarizeReview())
}

func TestCreatePayslipRow_Returns422WhenAmountsDoNotAddUp(t *testing.T) {
	p := startPayroll(t)
	figures := p.buildFigures(500)
	figures.NetMinor++

	p.Post(p.admin, "/payslip-batch/rows", figures).RequireError(http.StatusUnprocessableEntity, "sum_mismatch")
}

func TestCreatePayslipRow_Returns422ForEmployeeOfAnotherCompany(t *testing.T) {
	p := startPayroll(t)
	figures := p.buildFigures(500)
	figures.EmployeeID = p.CreateTeam(apitest.Company{}).Employee.ID

	p.Post(p.admin, "/payslip-batch/rows", figures).RequireError(http.StatusUnprocessableEntity, "validation_failed")
}

func TestAssignPayslipRow_MatchesRowOfUnknownName(t *testing.T) {
	p := startPayroll(t)
	p.upload(buildTable("Name,Gross,Net\nMaya Smith,3450.00,2615.40\n"), p.buildPDF("maya-okafor.pdf", mayaText))

	p.change(http.MethodPut, "/rows/"+p.getReview().Items[0].Row.ID.String()+"/employee", api.PayslipEmployeeChoice{EmployeeID: p.maya.ID})

	assert.Contains(t, p.summarizeReview(), "Maya Okafor: ready")
}

func TestDiscardPayslipBatch_ReleasesEveryFile(t *testing.T) {
	p := startPayroll(t)
	p.upload(p.buildZIP(buildTable(figuresCSV), p.buildPDF("maya-okafor.pdf", mayaText)))
	p.queueFiles(p.buildPDF("tom-ellery.pdf", tomText))

	p.change(http.MethodDelete, "", nil)

	assert.Zero(t, apitest.QueryValue[int](p.Server, `SELECT count(*) FROM files WHERE status <> 'released'`))
}
