//go:build faults

package faults

import (
	"bytes"
	"fmt"
	"image/jpeg"
	"net/http"
	"os"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

// docs/limits.md states the caps. PDFium is compiled on first use, which takes about 300 MiB.
const (
	memoryCapMiB    = 256
	pdfMemoryCapMiB = 600
)

var peakMemoryPattern = regexp.MustCompile(`VmHWM:\s*(\d+) kB`)

// A refusal is the response to an oversized input. It must arrive within httpClient's timeout.
type refusal struct {
	name           string
	send           func() response
	expectedStatus int
	// expectedText names the limit.
	expectedText string
}

func TestLimits(t *testing.T) {
	d := startServices(t)
	instance, url := d.startInstance("postgres", bucketName)
	d.url = url
	pool, err := pgxpool.New(t.Context(), d.buildDatabaseURL("postgres"))
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	admin := createCompany(t, d, pool).admin

	runRefusals(t, instance, memoryCapMiB, slices.Concat(listJSONRefusals(admin), listFormRefusals(t, admin), listTableRefusals(t, admin)))
	for name, archive := range map[string][]byte{
		"batch file count":    buildZIP(t, "%d.pdf", 20_001, 0),
		"batch unpacked size": buildZIP(t, "%d.pdf", 101, 20_000_000),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, new("zip_too_large"), uploadPayslipArchive(t, admin, archive).ErrorCode)
			assertPeakMemory(t, instance, memoryCapMiB)
		})
	}

	runRefusals(t, instance, pdfMemoryCapMiB, listPDFRefusals(t, admin))
	t.Run("PDF page size", func(t *testing.T) {
		const largestEdgePoints = 14_400
		actual, err := jpeg.DecodeConfig(bytes.NewReader(renderFirstPage(t, admin, buildSquarePDF(t, largestEdgePoints))))

		require.NoError(t, err)
		assert.Equal(t, []int{2000, 2000}, []int{actual.Width, actual.Height})
		assertPeakMemory(t, instance, pdfMemoryCapMiB)
	})
}

func runRefusals(t *testing.T, instance *process, capMiB int, refusals []refusal) {
	t.Helper()
	for _, current := range refusals {
		t.Run(current.name, func(t *testing.T) {
			actual := current.send()

			assert.Equal(t, current.expectedStatus, actual.status)
			assert.Contains(t, string(actual.body), current.expectedText)
			assertPeakMemory(t, instance, capMiB)
		})
	}
}

// assertPeakMemory reads Linux's high-water mark of the resident set, so the first failure is the cause.
func assertPeakMemory(t *testing.T, instance *process, capMiB int) {
	t.Helper()
	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", instance.command.Process.Pid))
	require.NoError(t, err)
	peakKiB, err := strconv.Atoi(string(peakMemoryPattern.FindSubmatch(status)[1]))
	require.NoError(t, err)
	t.Logf("peak resident memory: %d MiB", peakKiB/1024)
	assert.LessOrEqual(t, peakKiB/1024, capMiB)
}

func preparePost(sender client, path string, body any) func() response {
	return func() response { return sender.send(http.MethodPost, path, body) }
}

func listJSONRefusals(admin client) []refusal {
	prepareLeave := func(date, note string) func() response {
		return preparePost(admin, "/leave-requests", object{"clientId": uuid.New(), "startDate": date, "endDate": date, "note": note})
	}
	prepareSurvey := func(question object, questionCount int) func() response {
		return preparePost(admin, "/surveys", object{
			"title": "Pulse", "anonymous": true, "opensOn": "2199-01-01", "closesOn": "2199-01-02",
			"questions": slices.Repeat([]object{question}, questionCount),
		})
	}
	decision := object{"decision": "reject", "reason": strings.Repeat("ä", 2001)}
	reply := object{"caseCode": "7K3QD0MZ", "pin": "1234", "body": strings.Repeat("ä", 20_001)}
	return []refusal{
		{"JSON body", prepareLeave("2199-01-01", strings.Repeat("a", 15_000_000)), http.StatusRequestEntityTooLarge, "exceeds 1000000 bytes"},
		{"date before 1900", prepareLeave("1899-12-31", ""), http.StatusUnprocessableEntity, "years 1900 to 2199"},
		{"date after 2199", prepareLeave("2200-01-01", ""), http.StatusUnprocessableEntity, "years 1900 to 2199"},
		{"note", prepareLeave("2199-01-01", strings.Repeat("ä", 2001)), http.StatusUnprocessableEntity, "note: maximum string length is 2000"},
		{"reason", preparePost(admin, "/approvals/"+uuid.NewString()+"/decide", decision), http.StatusUnprocessableEntity, "reason: maximum string length is 2000"},
		{"case reply", preparePost(admin, "/whistle/reply", reply), http.StatusUnprocessableEntity, "body: maximum string length is 20000"},
		{"survey questions", prepareSurvey(object{"id": "q1", "kind": "text", "text": "Why?"}, 101), http.StatusUnprocessableEntity, "maximum number of items is 100"},
		{"1 MB of invalid survey questions", prepareSurvey(object{}, 330_000), http.StatusUnprocessableEntity, "maximum number of items is 100"},
	}
}

func listFormRefusals(t *testing.T, admin client) []refusal {
	t.Helper()
	adminID := decodeBody[api.Home](requireSuccess(t, admin.send(http.MethodGet, "/home", nil))).Employee.ID
	prepareReport := func(description string, photos ...[]byte) func() response {
		fields := map[string]string{"category": "safety", "description": description, "recipientIds": adminID.String()}
		return preparePost(admin, "/whistle/cases", apitest.BuildMultipart(t, fields, "photos", photos...))
	}
	prepareReceipt := func(content []byte) func() response {
		return preparePost(admin, "/uploads?purpose=receipt", apitest.BuildMultipart(t, nil, "file", content))
	}
	return []refusal{
		{"case text", prepareReport(strings.Repeat("ä", 20_001)), http.StatusUnprocessableEntity, "description: maximum string length is 20000"},
		{"case photo count", prepareReport("Text", make([][]byte, 6)...), http.StatusUnprocessableEntity, "more than 5 files"},
		{"case photo megapixels", prepareReport("Text", buildJPEGHeader(t, 8000, 5001)), http.StatusUnprocessableEntity, "exceeds 40 megapixels"},
		{"case photo edge", prepareReport("Text", buildJPEGHeader(t, 8000, 5000)), http.StatusUnprocessableEntity, "longer than 1600 px"},
		{"receipt megapixels", prepareReceipt(buildJPEGHeader(t, 65_535, 65_535)), http.StatusUnprocessableEntity, "exceeds 40 megapixels"},
		{"receipt edge", prepareReceipt(apitest.BuildJPEG(t, 1601, 8)), http.StatusUnprocessableEntity, "longer than 1600 px"},
		{"receipt bytes", prepareReceipt(make([]byte, 15_000_000)), http.StatusRequestEntityTooLarge, "exceeds 999999 bytes"},
	}
}

func listTableRefusals(t *testing.T, admin client) []refusal {
	t.Helper()
	staffPage, payslipPage := openUploadPage(t, admin, "staff_import"), openUploadPage(t, admin, "payslips")
	prepareTable := func(row string, rowCount int) func() response {
		return func() response {
			return staffPage.sendFile("staff.csv", []byte("Name,Email\n"+strings.Repeat(row, rowCount)))
		}
	}
	workbook := buildZIP(t, "xl/worksheets/sheet%d.xml", 1, 200_000_001)
	return []refusal{
		{"table rows", prepareTable("Ann Lee,ann@example.com\n", 20_001), http.StatusUnprocessableEntity, "more than 20,000 rows"},
		{"20 MB of table rows", prepareTable("Ann,a@b.co\n", 1_800_000), http.StatusUnprocessableEntity, "more than 20,000 rows"},
		{"table columns", prepareTable(",", 19_000_000), http.StatusUnprocessableEntity, "more than 250 columns"},
		{"table bytes", func() response { return staffPage.sendStream("staff.csv", zeroReader{}, 20_000_001) }, http.StatusUnprocessableEntity, "larger than 20 MB"},
		{"workbook unzipped size", func() response { return staffPage.sendFile("staff.xlsx", workbook) }, http.StatusUnprocessableEntity, "200 MB once unzipped"},
		{"batch bytes", func() response { return payslipPage.sendStream("batch.zip", zeroReader{}, 2_000_000_001) }, http.StatusUnprocessableEntity, "larger than 2 GB"},
	}
}

func listPDFRefusals(t *testing.T, admin client) []refusal {
	t.Helper()
	page := openUploadPage(t, admin, "company_document")
	longPDF := apitest.BuildPDF(t, make([]string, 201)...)
	return []refusal{
		{"PDF bytes", func() response { return page.sendStream("policy.pdf", zeroReader{}, 20_000_001) }, http.StatusUnprocessableEntity, "larger than 20 MB"},
		{"PDF pages", func() response { return page.sendFile("policy.pdf", longPDF) }, http.StatusUnprocessableEntity, "more than 200 pages"},
	}
}

// uploadPayslipArchive returns the first file of a new batch's review, once the job has read archive.
func uploadPayslipArchive(t *testing.T, admin client, archive []byte) *api.PayslipBatchFile {
	t.Helper()
	requireSuccess(t, admin.send(http.MethodPut, "/payslip-batch", object{"payDate": "2027-01-29", "periodStart": "2027-01-01", "periodEnd": "2027-01-31"}))
	defer admin.send(http.MethodDelete, "/payslip-batch", nil)
	page := openUploadPage(t, admin, "payslips")
	requireSuccess(t, page.sendFile("batch.zip", archive))
	requireSuccess(t, page.send(http.MethodPost, "/completion", nil))

	var items []api.PayslipBatchItem
	waitUntil(t, "the batch is read", httpClient.Timeout, func() bool {
		items = decodeBody[api.GetPayslipBatch200JSONResponse](admin.send(http.MethodGet, "/payslip-batch", nil)).Items
		return len(items) > 0
	})
	return items[0].File
}

// renderFirstPage publishes content as a company document, and returns the viewer's image of its first page.
func renderFirstPage(t *testing.T, admin client, content []byte) []byte {
	t.Helper()
	page := openUploadPage(t, admin, "company_document")
	requireSuccess(t, page.sendFile("poster.pdf", content))
	file := decodeBody[api.UploadSession](requireSuccess(t, admin.send(http.MethodGet, "/upload-sessions/"+page.sessionID, nil))).Files[0]
	body := object{"title": "Poster", "file": object{"id": file.ID, "name": file.Name}, "requiresAcknowledgement": false}
	documentID := decodeBody[api.CreateDocument201JSONResponse](requireSuccess(t, admin.send(http.MethodPost, "/documents", body))).ID
	link := decodeBody[api.PdfLink](requireSuccess(t, admin.send(http.MethodGet, "/documents/"+documentID.String()+"/pdf-link", nil)))
	return requireSuccess(t, admin.send(http.MethodGet, strings.TrimPrefix(link.ViewerURL, publicURL)+"/1", nil)).body
}
