package contract

import (
	"maps"
	"net/http"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/apitest"
	"staffnook/server/internal/spec"
)

// validForm holds the text fields of a request that succeeds, and the name of its file parts.
type validForm struct {
	fields        map[string]string
	fileFieldName string
}

// formsByPath has an entry for each operation whose body is not JSON.
var formsByPath = map[string]func(s *scenario) validForm{
	"/uploads": func(*scenario) validForm { return validForm{fileFieldName: "file"} },
	"/whistle/cases": func(s *scenario) validForm {
		return validForm{s.server.BuildReportFields(apitest.Report{Recipients: []*apitest.Employee{s.caller}}), "photos"}
	},
}

func hasMultipartBody(operation *spec.Operation) bool {
	return operation.RequestBody != nil && !hasJSONBody(operation)
}

// buildValidForm sends the form once, so that no invalid value is hidden behind another refusal.
func (s *scenario) buildValidForm() validForm {
	s.t.Helper()
	require.Contains(s.t, formsByPath, s.operation.Path)
	form := formsByPath[s.operation.Path](s)
	s.sendForm(apitest.BuildMultipart(s.t, form.fields, form.fileFieldName, apitest.BuildJPEG(s.t, 8, 8))).RequireStatus(http.StatusCreated)
	return form
}

func (s *scenario) sendForm(body apitest.RawBody) *apitest.Response {
	s.t.Helper()
	return s.server.Send(s.caller, s.operation.Method, s.buildURL(s.operation.Path, nil), body)
}

func TestOperation_NeverFailsOnInvalidFormField(t *testing.T) {
	t.Parallel()
	runScenarios(t, hasMultipartBody, func(s *scenario) {
		form := s.buildValidForm()
		for name := range form.fields {
			for _, value := range listInvalidValues(openapi3.NewStringSchema()) {
				fields := maps.Clone(form.fields)
				fields[name] = formatParameter(value)

				response := s.sendForm(apitest.BuildMultipart(s.t, fields, form.fileFieldName))

				assert.Less(s.t, response.Status, http.StatusInternalServerError, "%s: %.100q", name, fields[name])
			}
		}
	})
}

func TestOperation_Returns422ForFileThatIsNoImage(t *testing.T) {
	t.Parallel()
	runScenarios(t, hasMultipartBody, func(s *scenario) {
		form, image := s.buildValidForm(), apitest.BuildJPEG(s.t, 400, 400)
		for _, content := range [][]byte{{}, []byte("a\x00b"), []byte("\x89PNG\r\n\x1a\n"), image[:len(image)/2]} {
			response := s.sendForm(apitest.BuildMultipart(s.t, form.fields, form.fileFieldName, content))

			response.RequireError(http.StatusUnprocessableEntity, "invalid_image")
		}
	})
}

func TestOperation_Returns400ForMalformedForm(t *testing.T) {
	t.Parallel()
	runScenarios(t, hasMultipartBody, func(s *scenario) {
		form := s.buildValidForm()
		valid := apitest.BuildMultipart(s.t, form.fields, form.fileFieldName, apitest.BuildJPEG(s.t, 8, 8))
		for _, body := range []apitest.RawBody{
			{ContentType: valid.ContentType},
			{ContentType: valid.ContentType, Content: valid.Content[:len(valid.Content)-100]},
			{ContentType: "multipart/form-data", Content: valid.Content},
			{ContentType: "application/json", Content: []byte("{}")},
		} {
			s.sendForm(body).RequireError(http.StatusBadRequest, "malformed_request")
		}
	})
}
