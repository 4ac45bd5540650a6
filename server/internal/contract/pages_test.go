package contract

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

// The routes in this file are outside openapi.yaml.

func listInvalidTexts() []string {
	texts := []string{"0", "-1", "99999999999999999999", "<script>"}
	for _, value := range listInvalidValues(openapi3.NewStringSchema()) {
		texts = append(texts, formatParameter(value))
	}
	return texts
}

func TestPage_NeverFailsOnInvalidPathValue(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	payslipPath := "/payslips/" + team.CreatePayslip(team.Employee, apitest.Payslip{}).String()
	link := apitest.Decode[api.PdfLink](team.Get(team.Employee, payslipPath+"/pdf-link"), http.StatusOK)
	viewerPath := strings.TrimPrefix(link.ViewerURL, team.Settings.PublicURL)

	for _, pattern := range []string{
		"GET /link/%s", "GET /open/%s", "GET /events?%s", "GET /pdf/%s", "GET /pdf/%s/1", "GET " + viewerPath + "/%s",
		"GET /upload-page/%s", "POST /upload-page/%s/files", "POST /upload-page/%s/completion",
	} {
		for _, text := range listInvalidTexts() {
			method, path, _ := strings.Cut(fmt.Sprintf(pattern, url.PathEscape(text)), " ")

			response := team.Send(nil, method, path, nil)

			assert.Less(t, response.Status, http.StatusInternalServerError, "%s with %.100q", pattern, text)
		}
	}
}

func TestUploadPage_NeverFailsOnInvalidFile(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	for purpose, extension := range map[string]string{
		"staff_import": ".csv", "payslips": ".xlsx", "company_document": ".pdf", "onboarding_document": ".pdf",
	} {
		page := team.OpenUploadPage(team.Admin, api.NewUploadSession{Purpose: purpose})
		for _, text := range listInvalidTexts() {
			for name, content := range map[string]string{text + extension: "PK\x03\x04", "file" + extension: text} {
				response := page.SendFile(name, []byte(content))

				assert.Equal(t, http.StatusUnprocessableEntity, response.Status, "%s with %.100q", purpose, text)
			}
		}
	}
}
