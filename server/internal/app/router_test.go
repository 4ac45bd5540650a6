package app

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/metrics"
	"staffnook/server/internal/spec"
)

// serveOperation sends one request with no token to an operation that has the given OpenAPI properties.
func serveOperation(t *testing.T, properties string, handler http.HandlerFunc) int {
	t.Helper()
	operations, err := spec.Parse([]byte(`{openapi: 3.0.3, paths: {/items: {get: {` + properties + `}}}}`))
	require.NoError(t, err)
	router := newRouter(operations, nil, slog.New(slog.DiscardHandler), metrics.New(nil, nil))
	router.HandleFunc("GET /items", handler)

	recorder := httptest.NewRecorder()
	router.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/items", nil))
	return recorder.Code
}

func TestRouter_AdmitsAnonymousCallerWhenTokenIsOptional(t *testing.T) {
	actual := serveOperation(t, `security: [{}, {bearerAuth: []}], x-roles: [employee]`, func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(http.StatusNoContent)
	})

	assert.Equal(t, http.StatusNoContent, actual)
}

func TestRouter_Returns500AfterPanic(t *testing.T) {
	actual := serveOperation(t, `security: []`, func(http.ResponseWriter, *http.Request) { panic("handler fault") })

	assert.Equal(t, http.StatusInternalServerError, actual)
}

func TestRouter_RefusesRouteOutsideContract(t *testing.T) {
	router := newRouter(nil, nil, slog.New(slog.DiscardHandler), metrics.New(nil, nil))

	assert.Panics(t, func() { router.HandleFunc("GET /items", http.NotFound) })
}
