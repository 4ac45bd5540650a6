package payslipbatch_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

var allReady = []string{"Maya Okafor: ready", "Tom Ellery: ready"}

func TestReview_ChecksTextOfPDF(t *testing.T) {
	expectedByText := map[string]string{
		mayaText:                               "ready",
		"Ms M Okafor 2.615,40":                 "ready",
		"":                                     "no_text",
		"Maya Okafor 2,651.40":                 "net_not_found",
		"Sam Stranger 2,615.40":                "name_not_found",
		mayaText + "\nApproved by Tom Ellery.": "other_employee",
	}
	for text, expected := range expectedByText {
		t.Run(expected, func(t *testing.T) {
			p := startPayroll(t)

			p.uploadWithMayaPDF(p.buildPDF("maya-okafor.pdf", text))

			assert.Equal(t, []string{"Maya Okafor: " + expected, "Tom Ellery: ready"}, p.summarizeReview())
		})
	}
}

func TestReview_CatchesSwappedPDFs(t *testing.T) {
	p := startPayroll(t)

	p.upload(buildTable(figuresCSV), p.buildPDF("maya-okafor.pdf", tomText), p.buildPDF("tom-ellery.pdf", mayaText))

	assert.Equal(t, []string{"Maya Okafor: wrong_employee", "Tom Ellery: wrong_employee"}, p.summarizeReview())
}

func TestReview_AcceptsSwappedPDFsOnceAssignedToSuggestedEmployees(t *testing.T) {
	p := startPayroll(t)
	p.upload(buildTable(figuresCSV), p.buildPDF("maya-okafor.pdf", tomText), p.buildPDF("tom-ellery.pdf", mayaText))

	for _, item := range p.getReview().Items {
		p.change(http.MethodPut, "/files/"+item.File.ID.String()+"/employee", api.PayslipEmployeeChoice{EmployeeID: item.Suggestions[0].ID})
	}

	assert.Equal(t, allReady, p.summarizeReview())
}

func TestReview_MatchesByTextWhenFileNameIdentifiesNobody(t *testing.T) {
	p := startPayroll(t)

	p.uploadWithMayaPDF(p.buildPDF("QQ123456C-February.pdf", mayaText))

	assert.Equal(t, allReady, p.summarizeReview())
}

func TestReview_NeverChoosesBetweenNamesakes(t *testing.T) {
	p := startPayroll(t)
	p.CreateEmployee(p.company, apitest.Employee{FullName: "Maya Okafor"})

	p.uploadWithMayaPDF(p.buildPDF("maya-okafor.pdf", mayaText))

	assert.Equal(t, []string{"maya-okafor.pdf: ambiguous_file", "Maya Okafor: ambiguous_row", "Tom Ellery: ready"}, p.summarizeReview())
}

func TestReview_ListsUnmatchedFileAndRowWithoutPDF(t *testing.T) {
	p := startPayroll(t)

	p.uploadWithMayaPDF(p.buildPDF("scan001.pdf", ""))

	assert.Equal(t, []string{"scan001.pdf: unmatched_file", "Maya Okafor: missing_file", "Tom Ellery: ready"}, p.summarizeReview())
}

func TestReview_ListsBothFilesOfOneEmployee(t *testing.T) {
	p := startPayroll(t)
	p.uploadWithMayaPDF(p.buildPDF("maya-okafor.pdf", mayaText))

	p.upload(p.buildPDF("maya-okafor (1).pdf", mayaText))

	assert.Equal(t, []string{"Maya Okafor: duplicate_file", "Maya Okafor: duplicate_file", "Tom Ellery: ready"}, p.summarizeReview())
}

func TestReview_ListsBothRowsOfOneEmployee(t *testing.T) {
	p := startPayroll(t)

	p.upload(buildTable("Name,Gross,Net\nMaya Okafor,10,8\nOkafor Maya,20,16\n"))

	assert.Equal(t, []string{"Maya Okafor: duplicate_row", "Maya Okafor: duplicate_row", "Tom Ellery: missing_person"}, p.summarizeReview())
}

func TestReview_ListsSumThatDoesNotAddUp(t *testing.T) {
	p := startPayroll(t)

	p.upload(buildTable("Name,Gross,Deductions,Net\nMaya Okafor,10.00,2.00,8.01\n"))

	assert.Contains(t, p.summarizeReview(), "Maya Okafor: sum_mismatch")
}

func TestReview_OmitsSkippedEmployee(t *testing.T) {
	p := startPayroll(t)
	p.upload(buildTable("Name,Gross,Net\nMaya Okafor,10,8\n"))

	p.change(http.MethodPost, "/skips", api.PayslipEmployeeChoice{EmployeeID: p.tom.ID})

	assert.Equal(t, []string{"Maya Okafor: missing_file"}, p.summarizeReview())
}

func (p *payroll) createClerks(count int) []string {
	names := make([]string, count)
	for index := range names {
		names[index] = p.CreateEmployee(p.company, apitest.Employee{FullName: fmt.Sprintf("Clerk Number%c", 'a'+index)}).FullName
	}
	return names
}

func TestReview_RefusesPDFOfWholePayroll(t *testing.T) {
	p := startPayroll(t)

	p.upload(namedFile{"maya-okafor.pdf", apitest.BuildPDF(t, append(p.createClerks(4), mayaText)...)})

	assert.Equal(t, []string{"maya-okafor.pdf: several_employees"}, p.summarizeReview())
}

func TestReview_IgnoresHRAdminWhomEveryPDFNames(t *testing.T) {
	p := startPayroll(t)
	figures := "Name,Gross,Net\n"
	var files []namedFile
	for _, name := range p.createClerks(5) {
		figures += name + ",10.00,8.00\n"
		files = append(files, p.buildPDF(name+".pdf", name+" 8.00\nQuestions? Ask Chloe Whitmore"))
	}

	p.upload(append(files, buildTable(figures))...)

	assert.Equal(t, 5, p.getReview().Batch.ReadyCount)
}

func TestGetPayslipBatch_PagesThroughReview(t *testing.T) {
	p := startPayroll(t)
	figures := "Name,Gross,Net\n"
	for index := range 33 {
		figures += fmt.Sprintf("Stranger %d,10,8\n", index)
	}
	p.upload(buildTable(figures))

	next := apitest.Decode[api.PayslipBatchReview](p.Get(p.admin, "/payslip-batch?cursor="+*p.getReview().NextCursor), http.StatusOK)

	assert.Equal(t, "Stranger 30", next.Items[0].Row.Label)
}
