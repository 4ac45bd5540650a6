package contract

import (
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/apitest"
	"staffnook/server/internal/spec"
)

func hasJSONBody(operation *spec.Operation) bool {
	return operation.GetJSONBodySchema() != nil
}

func TestOperation_Returns422ForUnknownField(t *testing.T) {
	t.Parallel()
	runScenarios(t, hasJSONBody, func(s *scenario) {
		sample, isObject := s.buildBody().(map[string]any)
		require.True(s.t, isObject, "a request body must be an object")
		body := maps.Clone(sample)
		body["unknownField"] = true

		response := s.server.Send(s.caller, s.operation.Method, s.buildURL(s.operation.Path, nil), body)

		actual := response.RequireError(http.StatusUnprocessableEntity, "validation_failed")
		assert.Equal(s.t, &map[string]string{"body": "invalid"}, actual.Fields, "any other field listed here needs an `example`")
	})
}

func TestOperation_Returns400ForMalformedJSON(t *testing.T) {
	t.Parallel()
	runScenarios(t, hasJSONBody, func(s *scenario) {
		body := apitest.RawBody{ContentType: "application/json", Content: []byte(`{"note":`)}

		response := s.server.Send(s.caller, s.operation.Method, s.buildURL(s.operation.Path, nil), body)

		response.RequireError(http.StatusBadRequest, "malformed_request")
	})
}

func TestOperation_NeverFailsOnInvalidBodyValue(t *testing.T) {
	t.Parallel()
	runScenarios(t, hasJSONBody, func(s *scenario) {
		url := s.buildURL(s.createRecordPath(), nil)
		for _, body := range listMutations(s.operation.GetJSONBodySchema(), s.buildBody()) {
			response := s.server.Send(s.caller, s.operation.Method, url, body)

			assert.Less(s.t, response.Status, http.StatusInternalServerError, "body: %.100v", body)
		}
	})
}

func TestOperation_NeverFailsOnInvalidParameter(t *testing.T) {
	t.Parallel()
	hasParameters := func(operation *spec.Operation) bool { return len(operation.Parameters) > 0 }
	runScenarios(t, hasParameters, func(s *scenario) {
		recordPath := s.createRecordPath()
		for _, reference := range s.operation.Parameters {
			parameter, path := reference.Value, recordPath
			if parameter.In == openapi3.ParameterInPath && !strings.Contains(path, "{"+parameter.Name+"}") {
				path = s.operation.Path
			}
			for _, value := range listInvalidValues(parameter.Schema.Value) {
				url := s.buildURL(path, map[string]string{parameter.Name: formatParameter(value)})

				response := s.server.Send(s.caller, s.operation.Method, url, s.buildBody())

				assert.Less(s.t, response.Status, http.StatusInternalServerError, "URL: %.200s", url)
			}
		}
	})
}
