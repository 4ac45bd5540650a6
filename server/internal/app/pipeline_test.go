package app_test

import (
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/apitest"
)

func startTeam(t *testing.T) *apitest.Team {
	t.Helper()
	return apitest.NewServer(t).CreateTeam(apitest.Company{})
}

func TestRouter_Returns404AsJSONForUnknownPath(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).Get(nil, "/unknown").RequireError(http.StatusNotFound, "not_found")
}

func TestRouter_Returns405WithAllowedMethods(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).Post(nil, "/healthz", nil)

	response.RequireError(http.StatusMethodNotAllowed, "method_not_allowed")
	assert.Equal(t, "GET", response.Header.Get("Allow"))
}

func TestRouter_AuthenticatesBeforeBindingParameters(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).Get(nil, "/leave-requests/not-an-id").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestRouter_SendsContentLengthForLongJSON(t *testing.T) {
	t.Parallel()
	team := startTeam(t)
	team.CreateLeave(team.Employee, apitest.Leave{Note: strings.Repeat("ü", 2000)})

	response := team.Get(team.Employee, "/leave-requests")

	assert.Greater(t, len(response.Body), 4000)
	assert.Equal(t, strconv.Itoa(len(response.Body)), response.Header.Get("Content-Length"))
}

func TestValidation_ReturnsCodeForEachInvalidField(t *testing.T) {
	t.Parallel()
	team := startTeam(t)
	body := map[string]any{"clientId": "x", "startDate": "0000-01-01", "note": strings.Repeat("a", 2001)}

	actual := team.Post(team.Employee, "/leave-requests", body).RequireError(http.StatusUnprocessableEntity, "validation_failed")

	expected := map[string]string{"clientId": "invalid", "startDate": "invalid", "endDate": "required", "note": "too_long"}
	assert.Equal(t, &expected, actual.Fields)
}

func TestValidation_Returns422ForNULCharacter(t *testing.T) {
	t.Parallel()
	team := startTeam(t)

	response := team.Post(team.Employee, "/leave-requests", apitest.Leave{Note: "a\x00b"}.Body())

	response.RequireError(http.StatusUnprocessableEntity, "validation_failed")
}

func TestValidation_Returns413ForBodyOverOneMegabyte(t *testing.T) {
	t.Parallel()
	team := startTeam(t)

	response := team.Post(team.Employee, "/leave-requests", apitest.Leave{Note: strings.Repeat("a", 1_000_000)}.Body())

	response.RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestErrors_HideSQLErrorFromClient(t *testing.T) {
	t.Parallel()
	team := startTeam(t)
	team.Exec(`ALTER TABLE companies RENAME TO renamed_companies`)

	actual := team.Get(team.Employee, "/home").RequireError(http.StatusInternalServerError, "internal")

	assert.NotContains(t, actual.Message, "companies")
}

func TestErrors_Return503WhenDatabaseConnectionIsLost(t *testing.T) {
	t.Parallel()
	team := startTeam(t)
	team.Exec(`CREATE FUNCTION terminate_backend() RETURNS trigger LANGUAGE plpgsql AS $$
		BEGIN PERFORM pg_terminate_backend(pg_backend_pid()); RETURN NEW; END $$;
		CREATE TRIGGER terminate_backend BEFORE INSERT ON leave_requests FOR EACH ROW EXECUTE FUNCTION terminate_backend()`)

	response := team.Post(team.Employee, "/leave-requests", apitest.Leave{}.Body())

	response.RequireError(http.StatusServiceUnavailable, "service_unavailable")
}

func TestAccessLog_HasRouteButNoIdentifier(t *testing.T) {
	t.Parallel()
	team := startTeam(t)
	requestID := uuid.NewString()

	team.Get(team.Employee, "/leave-requests/"+requestID)

	log := team.ReadLog()
	assert.Contains(t, log, `route="GET /leave-requests/{id}" status=404`)
	for _, identifier := range []string{requestID, team.Employee.ID.String(), "127.0.0.1"} {
		assert.NotContains(t, log, identifier)
	}
}

func TestAccessLog_OmitsOperationThatOptsOut(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Get(nil, "/healthz").RequireStatus(http.StatusNoContent)

	assert.NotContains(t, server.ReadLog(), "healthz")
}
