package payslipbatch_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/files"
)

func startReadyPayroll(t *testing.T) *payroll {
	t.Helper()
	p := startPayroll(t)
	p.uploadWithMayaPDF(p.buildPDF("maya-okafor.pdf", mayaText))
	return p
}

func TestBatch_IsInvisibleUntilPublished(t *testing.T) {
	p := startReadyPayroll(t)

	assert.Empty(t, p.listPayslips(p.maya))
}

func TestPublish_GivesEmployeeTheirFiguresAndPDF(t *testing.T) {
	p := startReadyPayroll(t)

	p.publish()
	p.RunJob(files.CleanupJobName)

	payslip := p.listPayslips(p.maya)[0]
	assert.Equal(t, []int64{345000, 83460, 261540}, []int64{payslip.GrossMinor, payslip.DeductionsMinor, payslip.NetMinor})
	actualDates := api.PayDates{PayDate: payslip.PayDate, PeriodStart: payslip.PeriodStart, PeriodEnd: payslip.PeriodEnd}
	assert.Equal(t, februaryDates, actualDates)
	link := apitest.Decode[api.PdfLink](p.Get(p.maya, "/payslips/"+payslip.ID.String()+"/pdf-link"), http.StatusOK)
	assert.Contains(t, string(p.Download(link.ViewerURL).Body), "Maya Okafor")
}

func TestPublish_ClosesBatchThatHasNoProblem(t *testing.T) {
	p := startReadyPayroll(t)

	p.publish()

	assert.Nil(t, p.getReview().Batch)
}

func TestPublish_KeepsItemWithProblemInBatch(t *testing.T) {
	p := startPayroll(t)
	p.uploadWithMayaPDF(p.buildPDF("maya-okafor.pdf", ""))

	p.publish()

	assert.Empty(t, p.listPayslips(p.maya))
	assert.Equal(t, []string{"Maya Okafor: no_text"}, p.summarizeReview())
}

func TestPublish_Returns409WhenBatchChangedAfterReview(t *testing.T) {
	p := startReadyPayroll(t)
	seen := p.getRevision()
	p.upload(p.buildPDF("maya-okafor.pdf", mayaText+" (corrected)"))

	p.Post(p.admin, "/payslip-batch/publish", seen).RequireError(http.StatusConflict, "batch_changed")
}

func TestPublish_StoresNothingWhenOneInsertFails(t *testing.T) {
	p := startReadyPayroll(t)
	p.Exec(`ALTER TABLE payslips ADD CHECK (net_minor <> 261540)`)

	p.Post(p.admin, "/payslip-batch/publish", p.getRevision()).RequireStatus(http.StatusInternalServerError)

	assert.Empty(t, p.listPayslips(p.tom))
	assert.Equal(t, allReady, p.summarizeReview())
}

func TestPublish_MailsOwnerWithoutAmount(t *testing.T) {
	p := startReadyPayroll(t)

	p.publish()

	message := p.WaitForMail(p.maya.Email)
	assert.Equal(t, "Your payslip is ready", message.Subject)
	assert.NotContains(t, message.Text, "615")
}

func TestPublish_ResolvesDuplicateAsChosen(t *testing.T) {
	for action, expectedCount := range map[api.PayslipDuplicateChoiceAction]int{"replace": 1, "keep": 2} {
		t.Run(string(action), func(t *testing.T) {
			p := startReadyPayroll(t)
			p.CreatePayslip(p.maya, apitest.Payslip{PayDate: "2027-02-25"})
			require.Contains(t, p.summarizeReview(), "Maya Okafor: already_published")

			p.change(http.MethodPut, "/rows/"+p.getReview().Items[0].Row.ID.String()+"/duplicate-action", api.PayslipDuplicateChoice{Action: action})
			p.publish()

			payslips := p.listPayslips(p.maya)
			assert.Len(t, payslips, expectedCount)
			assert.EqualValues(t, 261540, payslips[0].NetMinor)
		})
	}
}

func TestPublish_OmitsPublishedRowWhenTableIsUploadedAgain(t *testing.T) {
	p := startPayroll(t)
	p.uploadWithMayaPDF(p.buildPDF("maya-okafor.pdf", ""))
	p.publish()

	p.upload(buildTable(figuresCSV))

	assert.Equal(t, []string{"Maya Okafor: no_text"}, p.summarizeReview())
}
