package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/auth"
	"staffnook/server/internal/db"
)

func startServerWithInvite(t *testing.T, locale api.Locale) (*apitest.Server, *apitest.Employee) {
	t.Helper()
	server := apitest.NewServer(t)
	company := server.CreateCompany(apitest.Company{Name: "Nordlicht"})
	employee := server.CreateEmployee(company, apitest.Employee{Status: db.EmployeeStatusInvited, Locale: locale})
	require.NoError(t, auth.IssueInvites(t.Context(), db.New(server.Pool), employee.ID))
	return server, employee
}

func TestInvite_ActivatesEmployeeOnSetPassword(t *testing.T) {
	server, employee := startServerWithInvite(t, api.LocaleEn)
	code := server.WaitForLinkCode(employee.Email)
	server.Clock.Advance(7*day - time.Second)

	tokens := apitest.Decode[api.Tokens](setPassword(server, code, newPassword), http.StatusOK)

	useAccessToken(server, tokens.AccessToken).RequireStatus(http.StatusNoContent)
	server.PostSignIn(employee.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestInvite_ExpiresAfter7Days(t *testing.T) {
	server, employee := startServerWithInvite(t, api.LocaleEn)
	code := server.WaitForLinkCode(employee.Email)
	server.Clock.Advance(7 * day)

	requireInvalidCode(setPassword(server, code, newPassword))
}

func TestInvite_UsesEmployeeLanguage(t *testing.T) {
	server, employee := startServerWithInvite(t, api.LocaleDe)

	assert.Equal(t, "Nordlicht hat dich zu Staffnook eingeladen", server.WaitForMail(employee.Email).Subject)
}

func TestInvite_StopsWorkingWhenEmailIsCorrected(t *testing.T) {
	server, employee := startServerWithInvite(t, api.LocaleEn)
	code := server.WaitForLinkCode(employee.Email)
	server.Exec(`UPDATE employees SET email = 'corrected@example.com'`)

	requireInvalidCode(setPassword(server, code, newPassword))
}

func TestInvite_DoesNotReactivateEmployeeWhoLeft(t *testing.T) {
	server, employee := startServerWithInvite(t, api.LocaleEn)
	code := server.WaitForLinkCode(employee.Email)
	server.Exec(`UPDATE employees SET status = 'left'`)

	requireInvalidCode(setPassword(server, code, newPassword))
}

func TestIssueInvites_ReplacesEarlierInvite(t *testing.T) {
	server, employee := startServerWithInvite(t, api.LocaleEn)
	earlierCode := server.WaitForLinkCode(employee.Email)

	require.NoError(t, auth.IssueInvites(t.Context(), db.New(server.Pool), employee.ID))

	requireInvalidCode(setPassword(server, earlierCode, newPassword))
	setPassword(server, server.WaitForLinkCode(employee.Email), newPassword).RequireStatus(http.StatusOK)
}

func TestIssueInvites_QueuesOneMailForEachOf10000Employees(t *testing.T) {
	server := apitest.NewServer(t)
	company := server.CreateCompany(apitest.Company{})
	employeeIDs := apitest.QueryValue[[]uuid.UUID](server, `WITH created AS (
		INSERT INTO employees (company_id, holiday_calendar_id, full_name, email, start_date)
		SELECT $1, $2, 'Joiner', number || '@example.com', '2027-03-01' FROM generate_series(1, 10000) AS number
		RETURNING id) SELECT array_agg(id) FROM created`, company.ID, company.CalendarID)

	require.NoError(t, auth.IssueInvites(t.Context(), db.New(server.Pool), employeeIDs...))

	assert.Equal(t, 10000, apitest.QueryValue[int](server, `SELECT count(DISTINCT employee_id) FROM mails`))
}

func TestRevokeInvites_InvalidatesSentCode(t *testing.T) {
	server, employee := startServerWithInvite(t, api.LocaleEn)
	code := server.WaitForLinkCode(employee.Email)

	require.NoError(t, auth.RevokeInvites(t.Context(), db.New(server.Pool), employee.ID))

	requireInvalidCode(setPassword(server, code, newPassword))
}

func TestRevokeInvites_DiscardsUnsentMail(t *testing.T) {
	server, employee := startServerWithInvite(t, api.LocaleEn)

	require.NoError(t, auth.RevokeInvites(t.Context(), db.New(server.Pool), employee.ID))

	assert.Empty(t, server.DeliverMails())
}
