package profile_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

const (
	newPassword = "a brand new password"
	newEmail    = "new@example.com"
)

// signedInAccount is one device of an employee.
type signedInAccount struct {
	server   *apitest.Server
	employee *apitest.Employee
	tokens   api.Tokens
}

func createSignedInAccount(t *testing.T) signedInAccount {
	t.Helper()
	server := apitest.NewServer(t)
	employee := server.CreateAccount(apitest.Employee{})
	return signedInAccount{server: server, employee: employee, tokens: server.SignIn(employee)}
}

func (a signedInAccount) changePassword(currentPassword, password string) *apitest.Response {
	body := api.PasswordChangeInput{CurrentPassword: currentPassword, NewPassword: password}
	return a.server.SendWithToken(a.tokens.AccessToken, http.MethodPut, "/me/password", body)
}

func (a signedInAccount) requestEmailChange(email, password string) *apitest.Response {
	return a.server.Post(a.employee, "/me/email", api.EmailChangeInput{Email: email, Password: password})
}

func (a signedInAccount) requestConfirmationCode(email string) string {
	a.requestEmailChange(email, apitest.Password).RequireStatus(http.StatusAccepted)
	return a.server.WaitForLinkCode(email)
}

func (a signedInAccount) confirmEmail(code string) *apitest.Response {
	return a.server.Post(nil, "/auth/confirm-email", api.LinkCodeInput{Code: code})
}

func TestUpdateProfile_ChangesLanguageOfMail(t *testing.T) {
	account := createSignedInAccount(t)

	account.server.Send(account.employee, http.MethodPatch, "/me", api.ProfileInput{Locale: api.LocaleDe}).RequireStatus(http.StatusNoContent)

	account.requestEmailChange(newEmail, apitest.Password).RequireStatus(http.StatusAccepted)
	assert.Equal(t, "Bestätige deine neue E-Mail-Adresse für Acme", account.server.WaitForMail(newEmail).Subject)
}

func TestChangePassword_ReplacesPassword(t *testing.T) {
	account := createSignedInAccount(t)

	account.changePassword(apitest.Password, newPassword).RequireStatus(http.StatusNoContent)

	account.server.PostSignIn(account.employee.Email, newPassword).RequireStatus(http.StatusOK)
	account.server.PostSignIn(account.employee.Email, apitest.Password).RequireStatus(http.StatusUnauthorized)
}

func TestChangePassword_RevokesOnlyOtherSignIns(t *testing.T) {
	account := createSignedInAccount(t)
	otherTokens := account.server.SignIn(account.employee)

	account.changePassword(apitest.Password, newPassword).RequireStatus(http.StatusNoContent)

	account.server.PostRefresh(otherTokens).RequireStatus(http.StatusUnauthorized)
	account.server.PostRefresh(account.tokens).RequireStatus(http.StatusOK)
}

func TestChangePassword_RevokesPendingEmailChange(t *testing.T) {
	account := createSignedInAccount(t)
	code := account.requestConfirmationCode(newEmail)

	account.changePassword(apitest.Password, newPassword).RequireStatus(http.StatusNoContent)

	account.confirmEmail(code).RequireError(http.StatusUnprocessableEntity, "invalid_code")
}

func TestChangePassword_RefusesShortPassword(t *testing.T) {
	account := createSignedInAccount(t)

	actual := account.changePassword(apitest.Password, "too short").RequireError(http.StatusUnprocessableEntity, "password_too_short")

	assert.Equal(t, &map[string]string{"newPassword": "password_too_short"}, actual.Fields)
}

func TestChangePassword_Returns429AfterRepeatedWrongPasswords(t *testing.T) {
	account := createSignedInAccount(t)
	for range 10 {
		account.changePassword("wrong", newPassword).RequireError(http.StatusUnprocessableEntity, "wrong_password")
	}

	account.changePassword(apitest.Password, newPassword).RequireError(http.StatusTooManyRequests, "too_many_attempts")
}

func TestRequestEmailChange_RefusesWrongPassword(t *testing.T) {
	account := createSignedInAccount(t)

	account.requestEmailChange(newEmail, "wrong").RequireError(http.StatusUnprocessableEntity, "wrong_password")
}

func TestRequestEmailChange_RefusesMalformedEmail(t *testing.T) {
	account := createSignedInAccount(t)

	for _, email := range []string{"ada", "ada@example", "Ada <ada@example.com>", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"} {
		account.requestEmailChange(email, apitest.Password).RequireError(http.StatusUnprocessableEntity, "invalid_email")
	}
}

func TestRequestEmailChange_KeepsEmailUntilConfirmed(t *testing.T) {
	account := createSignedInAccount(t)

	account.requestConfirmationCode(newEmail)

	account.server.PostSignIn(account.employee.Email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestRequestEmailChange_RevokesEarlierRequest(t *testing.T) {
	account := createSignedInAccount(t)
	earlierCode := account.requestConfirmationCode("mistyped@example.com")

	account.requestEmailChange(newEmail, apitest.Password).RequireStatus(http.StatusAccepted)

	account.confirmEmail(earlierCode).RequireError(http.StatusUnprocessableEntity, "invalid_code")
}

func TestRequestEmailChange_Returns429AfterFiveRequests(t *testing.T) {
	account := createSignedInAccount(t)
	for index := range 5 {
		account.requestEmailChange(fmt.Sprintf("%d@example.com", index), apitest.Password).RequireStatus(http.StatusAccepted)
	}

	account.requestEmailChange(newEmail, apitest.Password).RequireError(http.StatusTooManyRequests, "too_many_attempts")
}

func TestConfirmEmailChange_MovesSignInToNormalizedNewEmail(t *testing.T) {
	account := createSignedInAccount(t)
	account.requestEmailChange(" New@Example.com ", apitest.Password).RequireStatus(http.StatusAccepted)

	account.confirmEmail(account.server.WaitForLinkCode(newEmail)).RequireStatus(http.StatusNoContent)

	account.server.PostSignIn(newEmail, apitest.Password).RequireStatus(http.StatusOK)
	account.server.PostSignIn(account.employee.Email, apitest.Password).RequireStatus(http.StatusUnauthorized)
}

func TestConfirmEmailChange_NotifiesPreviousAddress(t *testing.T) {
	account := createSignedInAccount(t)

	account.confirmEmail(account.requestConfirmationCode(newEmail)).RequireStatus(http.StatusNoContent)

	assert.Contains(t, account.server.WaitForMail(account.employee.Email).Text, "You now sign in with "+newEmail)
}

func TestConfirmEmailChange_RefusesEmailInUseInAnyCompany(t *testing.T) {
	account := createSignedInAccount(t)
	account.server.CreateAccount(apitest.Employee{Email: newEmail})

	account.confirmEmail(account.requestConfirmationCode(newEmail)).RequireError(http.StatusUnprocessableEntity, "email_taken")
}
