package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/auth"
	"staffnook/server/internal/db"
	"staffnook/server/internal/ratelimit"
)

const (
	magicLinkPath     = "/auth/magic-link"
	passwordResetPath = "/auth/forgot-password"
)

func requestCode(server *apitest.Server, path string, employee *apitest.Employee) string {
	server.Post(nil, path, api.EmailInput{Email: employee.Email}).RequireStatus(http.StatusAccepted)
	return server.WaitForLinkCode(employee.Email)
}

func verifyMagicLink(server *apitest.Server, code string) *apitest.Response {
	return server.Post(nil, "/auth/magic-link/verify", api.LinkCodeInput{Code: code})
}

func requireInvalidCode(response *apitest.Response) {
	response.RequireError(http.StatusUnprocessableEntity, "invalid_code")
}

func TestMagicLink_SignsInOnceAfterScannerRequestsIt(t *testing.T) {
	server, employee := startServerWithAccount(t)
	code := requestCode(server, magicLinkPath, employee)
	server.Download(server.Settings.PublicURL + "/link/sign-in#" + code).RequireStatus(http.StatusOK)

	tokens := apitest.Decode[api.Tokens](verifyMagicLink(server, code), http.StatusOK)

	assert.Equal(t, employee.ID, tokens.EmployeeID)
	requireInvalidCode(verifyMagicLink(server, code))
}

func TestMagicLink_SignsInOnceUnderParallelRequests(t *testing.T) {
	server, employee := startServerWithAccount(t)
	code := requestCode(server, magicLinkPath, employee)

	actual := countParallelStatuses(10, func() *apitest.Response { return verifyMagicLink(server, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 9}, actual)
}

func TestMagicLink_AcceptsLowerCaseCodeWithSpaces(t *testing.T) {
	server, employee := startServerWithAccount(t)
	code := requestCode(server, magicLinkPath, employee)

	verifyMagicLink(server, strings.ToLower(strings.ReplaceAll(code, "-", " "))).RequireStatus(http.StatusOK)
}

func TestMagicLink_ExpiresAfter10Minutes(t *testing.T) {
	server, employee := startServerWithAccount(t)
	code := requestCode(server, magicLinkPath, employee)
	server.Clock.Advance(10 * time.Minute)

	requireInvalidCode(verifyMagicLink(server, code))
}

func TestMagicLink_SurvivesSecondRequestUntilOneIsUsed(t *testing.T) {
	server, employee := startServerWithAccount(t)
	firstCode, secondCode := requestCode(server, magicLinkPath, employee), requestCode(server, magicLinkPath, employee)

	verifyMagicLink(server, firstCode).RequireStatus(http.StatusOK)

	requireInvalidCode(verifyMagicLink(server, secondCode))
}

func TestMagicLink_RefusesCodeOfOtherPurpose(t *testing.T) {
	server, employee := startServerWithAccount(t)

	requireInvalidCode(verifyMagicLink(server, requestCode(server, passwordResetPath, employee)))
}

func TestMagicLink_RefusesEmployeeWhoLeftAfterRequest(t *testing.T) {
	server, employee := startServerWithAccount(t)
	code := requestCode(server, magicLinkPath, employee)
	server.Exec(`UPDATE employees SET status = 'left'`)

	requireInvalidCode(verifyMagicLink(server, code))
}

func TestMagicLink_StoresCodeInNeitherPostgreSQLNorRedisNorLog(t *testing.T) {
	server, employee := startServerWithAccount(t)

	code := requestCode(server, magicLinkPath, employee)

	rows := apitest.QueryValue[string](server, `SELECT concat((SELECT json_agg(c) FROM link_codes c), (SELECT json_agg(m) FROM mails m))`)
	assert.NotContains(t, rows+server.Redis.Dump()+server.ReadLog(), code)
}

func TestRequestLink_AcceptsEveryEmailAndMailsOnlyActiveEmployees(t *testing.T) {
	server := apitest.NewServer(t)
	invited := server.CreateAccount(apitest.Employee{Status: db.EmployeeStatusInvited})
	left := server.CreateAccount(apitest.Employee{Status: db.EmployeeStatusLeft})

	for _, path := range []string{magicLinkPath, passwordResetPath} {
		for _, email := range []string{unknownEmail, invited.Email, left.Email} {
			server.Post(nil, path, api.EmailInput{Email: email}).RequireStatus(http.StatusAccepted)
		}
	}

	assert.Zero(t, apitest.QueryValue[int](server, `SELECT count(*) FROM mails`))
}

func TestRequestLink_LimitsKnownAndUnknownEmailsAlike(t *testing.T) {
	server, employee := startServerWithAccount(t)
	for _, email := range []string{employee.Email, unknownEmail} {
		actual := countParallelStatuses(8, func() *apitest.Response {
			return server.Post(nil, magicLinkPath, api.EmailInput{Email: email})
		})

		assert.Equal(t, map[int]int{http.StatusAccepted: 5, http.StatusTooManyRequests: 3}, actual, email)
	}
}

func TestDeleteExpiredJobs_DeleteOnlyExpiredRows(t *testing.T) {
	server, employee := startServerWithAccount(t)
	server.SignIn(employee)
	requestCode(server, passwordResetPath, employee)
	server.Clock.Advance(90 * day)
	requestCode(server, magicLinkPath, employee)

	server.RunJob(auth.DeleteExpiredJob)
	server.RunJob(ratelimit.DeleteExpiredJob)

	assert.Equal(t, []string{"sign-in"}, apitest.QueryValue[[]string](server, `SELECT array_agg(purpose) FROM link_codes`))
	assert.Zero(t, apitest.QueryValue[int](server, `SELECT count(*) FROM sign_ins`))
	// The last request's counters, by email and by address, remain.
	assert.Equal(t, 2, apitest.QueryValue[int](server, `SELECT count(*) FROM attempt_counters`))
}
