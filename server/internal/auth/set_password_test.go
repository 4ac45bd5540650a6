package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

const newPassword = "a brand new password"

func setPassword(server *apitest.Server, code, password string) *apitest.Response {
	return server.Post(nil, "/auth/set-password", api.SetPasswordInput{Token: code, Password: password})
}

func TestSetPassword_ReplacesPassword(t *testing.T) {
	server, employee := startServerWithAccount(t)

	setPassword(server, requestCode(server, passwordResetPath, employee), newPassword).RequireStatus(http.StatusOK)

	server.PostSignIn(employee.Email, newPassword).RequireStatus(http.StatusOK)
	server.PostSignIn(employee.Email, apitest.Password).RequireStatus(http.StatusUnauthorized)
}

func TestSetPassword_RevokesEarlierSignIns(t *testing.T) {
	server, employee := startServerWithAccount(t)
	earlierTokens := server.SignIn(employee)

	response := setPassword(server, requestCode(server, passwordResetPath, employee), newPassword)

	requireRevoked(server, earlierTokens)
	useAccessToken(server, apitest.Decode[api.Tokens](response, http.StatusOK).AccessToken).RequireStatus(http.StatusNoContent)
}

func TestSetPassword_RevokesMagicLinks(t *testing.T) {
	server, employee := startServerWithAccount(t)
	magicLinkCode := requestCode(server, magicLinkPath, employee)

	setPassword(server, requestCode(server, passwordResetPath, employee), newPassword).RequireStatus(http.StatusOK)

	requireInvalidCode(verifyMagicLink(server, magicLinkCode))
}

func TestSetPassword_UnlocksSignIn(t *testing.T) {
	server, employee := startServerWithAccount(t)
	failSignIns(server, employee.Email, maxFailedSignInCount)

	setPassword(server, requestCode(server, passwordResetPath, employee), newPassword).RequireStatus(http.StatusOK)

	server.PostSignIn(employee.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestSetPassword_RefusesInvalidLengthAndKeepsCode(t *testing.T) {
	server, employee := startServerWithAccount(t)
	code := requestCode(server, passwordResetPath, employee)

	for password, expectedCode := range map[string]string{
		strings.Repeat("a", 9):  "password_too_short",
		strings.Repeat("ä", 9):  "password_too_short",
		strings.Repeat("a", 73): "password_too_long",
		strings.Repeat("ä", 37): "password_too_long",
	} {
		actual := setPassword(server, code, password).RequireError(http.StatusUnprocessableEntity, expectedCode)
		assert.Equal(t, &map[string]string{"password": expectedCode}, actual.Fields)
	}
	setPassword(server, code, strings.Repeat("a", 10)).RequireStatus(http.StatusOK)
}

func TestSetPassword_ConsumesCodeOnceUnderParallelRequests(t *testing.T) {
	server, employee := startServerWithAccount(t)
	code := requestCode(server, passwordResetPath, employee)

	actual := countParallelStatuses(5, func() *apitest.Response { return setPassword(server, code, newPassword) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 4}, actual)
}

func TestSetPassword_RefusesResetCodeAfterOneHour(t *testing.T) {
	server, employee := startServerWithAccount(t)
	code := requestCode(server, passwordResetPath, employee)
	server.Clock.Advance(time.Hour)

	requireInvalidCode(setPassword(server, code, newPassword))
}

func TestSetPassword_RefusesMagicLinkCode(t *testing.T) {
	server, employee := startServerWithAccount(t)

	requireInvalidCode(setPassword(server, requestCode(server, magicLinkPath, employee), newPassword))
}
