package setup_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

const founderEmail = "founder@example.com"

var openSetup = map[string]string{"COMPANY_SETUP_OPEN": "true"}

func postSetup(server *apitest.Server, email string) *apitest.Response {
	return server.Post(nil, "/setup", api.CompanySetupInput{
		Name: "Nordlicht", RegionCode: "DE-BY", TimeZone: "Europe/Berlin", CurrencyDefault: "EUR", LeaveYearStartMonth: 1,
		DefaultEntitledDays: 30, FullName: "Jonas Berg", Email: email, Locale: api.LocaleDe,
	})
}

func requestCode(server *apitest.Server, email string) string {
	postSetup(server, email).RequireStatus(http.StatusAccepted)
	return server.WaitForLinkCode(email)
}

func confirmSetup(server *apitest.Server, code string) *apitest.Response {
	return server.Post(nil, "/setup/confirm", api.SetupConfirmation{Token: code, Password: apitest.Password})
}

func createFounder(server *apitest.Server) *apitest.Employee {
	tokens := apitest.Decode[api.Tokens](confirmSetup(server, requestCode(server, founderEmail)), http.StatusCreated)
	return &apitest.Employee{ID: tokens.EmployeeID, CompanyID: apitest.QueryValue[uuid.UUID](server, `SELECT id FROM companies`)}
}

func TestSetup_MakesFounderHRAdminOfNewCompany(t *testing.T) {
	server := apitest.NewServer(t)

	home := server.GetHome(createFounder(server))

	assert.Equal(t, api.RoleHrAdmin, home.Employee.Role)
	assert.Equal(t, "Nordlicht", home.Company.Name)
	assert.ElementsMatch(t, apitest.AllModules, home.Modules)
}

func TestSetup_ImportsPublicHolidaysOfRegion(t *testing.T) {
	server := apitest.NewServer(t)

	// Epiphany, on the Wednesday, is a public holiday in Bavaria.
	request := server.CreateLeave(createFounder(server), apitest.Leave{StartDate: "2027-01-04", EndDate: "2027-01-08"})

	assert.InDelta(t, 4, request.Days, 0)
}

func TestSetup_ShowsChecklistUntilHidden(t *testing.T) {
	server := apitest.NewServer(t)
	founder := createFounder(server)
	require.Equal(t, &api.HomeSetupSummary{}, server.GetHome(founder).Summary.Setup)

	server.Send(founder, http.MethodDelete, "/company/setup-checklist", nil).RequireStatus(http.StatusNoContent)

	assert.Nil(t, server.GetHome(founder).Summary.Setup)
}

func TestSetup_CreatesNoCompanyBeforeConfirmation(t *testing.T) {
	server := apitest.NewServer(t)

	requestCode(server, founderEmail)

	assert.Zero(t, apitest.QueryValue[int](server, `SELECT count(*) FROM companies`))
}

func TestSetup_Returns403OnceCompanyExists(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateCompany(apitest.Company{})

	postSetup(server, founderEmail).RequireError(http.StatusForbidden, "setup_closed")
}

func TestSetup_AcceptsFurtherCompanyWhenOperatorAllows(t *testing.T) {
	server := apitest.NewServer(t, openSetup)
	server.CreateCompany(apitest.Company{})

	confirmSetup(server, requestCode(server, founderEmail)).RequireStatus(http.StatusCreated)
}

func TestSetup_AcceptsOneOfTwoConcurrentFounders(t *testing.T) {
	server := apitest.NewServer(t)
	firstCode, secondCode := requestCode(server, founderEmail), requestCode(server, "rival@example.com")

	statuses := apitest.SendConcurrently(
		func() *apitest.Response { return confirmSetup(server, firstCode) },
		func() *apitest.Response { return confirmSetup(server, secondCode) })

	assert.Equal(t, []int{http.StatusCreated, http.StatusForbidden}, statuses)
}

func TestSetup_RevealsTakenEmailOnlyToItsOwner(t *testing.T) {
	server := apitest.NewServer(t, openSetup)
	employee := server.CreateAccount(apitest.Employee{})

	code := requestCode(server, employee.Email)

	confirmSetup(server, code).RequireError(http.StatusUnprocessableEntity, "email_taken")
}

func TestSetup_RefusesUsedCode(t *testing.T) {
	server := apitest.NewServer(t, openSetup)
	code := requestCode(server, founderEmail)
	confirmSetup(server, code).RequireStatus(http.StatusCreated)

	confirmSetup(server, code).RequireError(http.StatusUnprocessableEntity, "invalid_code")
}

func TestSetup_RefusesCodeAfter24Hours(t *testing.T) {
	server := apitest.NewServer(t)
	code := requestCode(server, founderEmail)

	server.Clock.Advance(24 * time.Hour)

	confirmSetup(server, code).RequireError(http.StatusUnprocessableEntity, "invalid_code")
}

func TestSetup_Returns429AfterFiveMailsToOneAddress(t *testing.T) {
	server := apitest.NewServer(t)
	for range 5 {
		postSetup(server, founderEmail).RequireStatus(http.StatusAccepted)
	}

	postSetup(server, founderEmail).RequireError(http.StatusTooManyRequests, "too_many_attempts")
}
