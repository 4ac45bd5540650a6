package auth_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/db"
)

const (
	wrongPassword        = "not the password"
	unknownEmail         = "nobody@example.com"
	maxFailedSignInCount = 10
)

func startServerWithAccount(t *testing.T) (*apitest.Server, *apitest.Employee) {
	t.Helper()
	server := apitest.NewServer(t)
	return server, server.CreateAccount(apitest.Employee{Email: "ada@example.com", FullName: "Ada Okafor"})
}

func failSignIns(server *apitest.Server, email string, attemptCount int) {
	for range attemptCount {
		server.PostSignIn(email, wrongPassword).RequireError(http.StatusUnauthorized, "invalid_credentials")
	}
}

// useAccessToken calls an operation that requires a token.
func useAccessToken(server *apitest.Server, accessToken string) *apitest.Response {
	return server.SendWithToken(accessToken, http.MethodPatch, "/me", api.ProfileInput{Locale: api.LocaleEn})
}

// countParallelStatuses sends requestCount requests at once, and counts the responses by status.
func countParallelStatuses(requestCount int, send func() *apitest.Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = send().Status })
	}
	group.Wait()

	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}

func TestSignIn_ReturnsWorkingAccessToken(t *testing.T) {
	server, employee := startServerWithAccount(t)

	tokens := server.SignIn(employee)

	assert.Equal(t, employee.ID, tokens.EmployeeID)
	useAccessToken(server, tokens.AccessToken).RequireStatus(http.StatusNoContent)
}

func TestSignIn_IgnoresEmailCaseAndPadding(t *testing.T) {
	server, _ := startServerWithAccount(t)

	server.PostSignIn(" Ada@Example.COM ", apitest.Password).RequireStatus(http.StatusOK)
}

func TestSignIn_AnswersUnknownEmailLikeWrongPassword(t *testing.T) {
	server, employee := startServerWithAccount(t)

	expected := server.PostSignIn(employee.Email, wrongPassword).RequireError(http.StatusUnauthorized, "invalid_credentials")

	assert.Equal(t, expected, apitest.Decode[api.Error](server.PostSignIn(unknownEmail, wrongPassword), http.StatusUnauthorized))
}

func TestSignIn_RefusesEmployeeWhoIsNotActive(t *testing.T) {
	server := apitest.NewServer(t)
	for _, status := range []db.EmployeeStatus{db.EmployeeStatusLeft, db.EmployeeStatusInvited} {
		employee := server.CreateAccount(apitest.Employee{Status: status})

		server.PostSignIn(employee.Email, apitest.Password).RequireError(http.StatusUnauthorized, "invalid_credentials")
	}
}

func TestSignIn_RefusesSuffixAfter72BytePassword(t *testing.T) {
	server, employee := startServerWithAccount(t)
	password := strings.Repeat("a", 72)
	setPassword(server, requestCode(server, passwordResetPath, employee), password).RequireStatus(http.StatusOK)

	server.PostSignIn(employee.Email, password+"b").RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestSignIn_Returns429WithRetryTimeAfterRepeatedFailures(t *testing.T) {
	server, employee := startServerWithAccount(t)
	failSignIns(server, employee.Email, maxFailedSignInCount)
	server.Clock.Advance(5 * time.Minute)

	actual := server.PostSignIn(employee.Email, apitest.Password).RequireError(http.StatusTooManyRequests, "too_many_attempts")

	assert.Equal(t, new(600), actual.RetryAfterSeconds)
}

func TestSignIn_LocksUnknownEmailToo(t *testing.T) {
	server := apitest.NewServer(t)
	failSignIns(server, unknownEmail, maxFailedSignInCount)

	server.PostSignIn(unknownEmail, wrongPassword).RequireError(http.StatusTooManyRequests, "too_many_attempts")
}

func TestSignIn_LocksForWholeWindowFromLastFailure(t *testing.T) {
	server, employee := startServerWithAccount(t)
	failSignIns(server, employee.Email, maxFailedSignInCount-1)
	server.Clock.Advance(14 * time.Minute)
	failSignIns(server, employee.Email, 1)

	actual := server.PostSignIn(employee.Email, apitest.Password).RequireError(http.StatusTooManyRequests, "too_many_attempts")

	assert.Equal(t, new(900), actual.RetryAfterSeconds)
}

func TestSignIn_SucceedsAfterLockExpires(t *testing.T) {
	server, employee := startServerWithAccount(t)
	failSignIns(server, employee.Email, maxFailedSignInCount)
	server.Clock.Advance(15 * time.Minute)

	server.PostSignIn(employee.Email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestSignIn_ResetsFailureCountOnSuccess(t *testing.T) {
	server, employee := startServerWithAccount(t)
	failSignIns(server, employee.Email, maxFailedSignInCount-1)
	server.SignIn(employee)
	failSignIns(server, employee.Email, maxFailedSignInCount-1)

	server.PostSignIn(employee.Email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestSignIn_LimitsParallelAttempts(t *testing.T) {
	server, employee := startServerWithAccount(t)

	actual := countParallelStatuses(30, func() *apitest.Response { return server.PostSignIn(employee.Email, wrongPassword) })

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 20}, actual)
}

func TestSignIn_LimitsFailuresFromOneAddressAcrossEmails(t *testing.T) {
	server, employee := startServerWithAccount(t)
	for index := range 30 {
		failSignIns(server, strings.Repeat("x", index)+unknownEmail, maxFailedSignInCount)
	}

	server.PostSignIn(employee.Email, apitest.Password).RequireError(http.StatusTooManyRequests, "too_many_attempts")
}

func TestSignIn_DoesNotCountSuccessesAgainstAddress(t *testing.T) {
	server, employee := startServerWithAccount(t)

	server.SignIn(employee)

	assert.Zero(t, apitest.QueryValue[int](server, `SELECT sum(attempt_count) FROM attempt_counters`))
}

func TestSignIn_LogsNeitherEmailNorAddress(t *testing.T) {
	server, employee := startServerWithAccount(t)

	failSignIns(server, employee.Email, 1)
	server.SignIn(employee)

	assert.NotRegexp(t, `ada@example\.com|127\.0\.0\.1`, server.ReadLog())
}
