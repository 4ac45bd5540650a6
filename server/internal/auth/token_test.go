package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/auth"
	"staffnook/server/internal/db"
)

const day = 24 * time.Hour

func refreshTokens(server *apitest.Server, tokens api.Tokens) api.Tokens {
	return apitest.Decode[api.Tokens](server.PostRefresh(tokens), http.StatusOK)
}

func requireRevoked(server *apitest.Server, tokens api.Tokens) {
	useAccessToken(server, tokens.AccessToken).RequireError(http.StatusUnauthorized, "unauthenticated")
	server.PostRefresh(tokens).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestRefreshTokens_ReplacesExpiredAccessToken(t *testing.T) {
	server, employee := startServerWithAccount(t)
	tokens := server.SignIn(employee)
	server.Clock.Advance(time.Hour)

	refreshed := refreshTokens(server, tokens)

	useAccessToken(server, refreshed.AccessToken).RequireStatus(http.StatusNoContent)
}

func TestRefreshTokens_AcceptsPreviousTokenUntilSuccessorIsUsed(t *testing.T) {
	server, employee := startServerWithAccount(t)
	first := server.SignIn(employee)
	refreshTokens(server, first)

	successor := refreshTokens(server, first)

	server.PostRefresh(successor).RequireStatus(http.StatusOK)
}

func TestRefreshTokens_KeepsSuccessorValidWhenDelayedRequestArrives(t *testing.T) {
	server, employee := startServerWithAccount(t)
	first := server.SignIn(employee)
	successor := refreshTokens(server, first)

	refreshTokens(server, first)

	server.PostRefresh(successor).RequireStatus(http.StatusOK)
}

func TestRefreshTokens_RevokesSignInWhenOlderTokenIsUsed(t *testing.T) {
	server, employee := startServerWithAccount(t)
	first := server.SignIn(employee)
	third := refreshTokens(server, refreshTokens(server, first))

	server.PostRefresh(first).RequireError(http.StatusUnauthorized, "unauthenticated")

	requireRevoked(server, third)
}

func TestRefreshTokens_RevokesSignInWhenTwoSuccessorsAreUsed(t *testing.T) {
	server, employee := startServerWithAccount(t)
	first := server.SignIn(employee)
	successor, sibling := refreshTokens(server, first), refreshTokens(server, first)
	latest := refreshTokens(server, successor)

	server.PostRefresh(sibling).RequireError(http.StatusUnauthorized, "unauthenticated")

	requireRevoked(server, latest)
}

func TestRefreshTokens_AcceptsParallelRequests(t *testing.T) {
	server, employee := startServerWithAccount(t)
	tokens := server.SignIn(employee)

	actual := countParallelStatuses(5, func() *apitest.Response { return server.PostRefresh(tokens) })

	assert.Equal(t, map[int]int{http.StatusOK: 5}, actual)
}

func TestRefreshTokens_RefusesTokenUnusedFor90Days(t *testing.T) {
	server, employee := startServerWithAccount(t)
	tokens := server.SignIn(employee)

	server.Clock.Advance(90 * day)

	requireRevoked(server, tokens)
}

func TestRefreshTokens_ExtendsSignIn(t *testing.T) {
	server, employee := startServerWithAccount(t)
	tokens := server.SignIn(employee)
	server.Clock.Advance(89 * day)
	tokens = refreshTokens(server, tokens)
	server.Clock.Advance(89 * day)
	server.RunJob(auth.DeleteExpiredJob)

	server.PostRefresh(tokens).RequireStatus(http.StatusOK)
}

func TestRefreshTokens_RefusesEmployeeWhoLeft(t *testing.T) {
	server, employee := startServerWithAccount(t)
	tokens := server.SignIn(employee)

	server.Exec(`UPDATE employees SET status = 'left'`)

	requireRevoked(server, tokens)
}

func TestTokens_AreNotInterchangeable(t *testing.T) {
	server, employee := startServerWithAccount(t)
	tokens := server.SignIn(employee)

	requireRevoked(server, api.Tokens{AccessToken: tokens.RefreshToken, RefreshToken: tokens.AccessToken})
}

func TestSignOut_RevokesOnlyThatSignIn(t *testing.T) {
	server, employee := startServerWithAccount(t)
	phone, tablet := server.SignIn(employee), server.SignIn(employee)

	server.Post(nil, "/auth/logout", api.RefreshTokenInput{RefreshToken: phone.RefreshToken}).RequireStatus(http.StatusNoContent)

	requireRevoked(server, phone)
	server.PostRefresh(tablet).RequireStatus(http.StatusOK)
}

func TestSignOut_AcceptsInvalidToken(t *testing.T) {
	server := apitest.NewServer(t)

	server.Post(nil, "/auth/logout", api.RefreshTokenInput{RefreshToken: "expired"}).RequireStatus(http.StatusNoContent)
}

func TestRevokeSignIns_RevokesOnlyThatEmployee(t *testing.T) {
	server, employee := startServerWithAccount(t)
	tokens, otherTokens := server.SignIn(employee), server.SignIn(server.CreateAccount(apitest.Employee{}))

	require.NoError(t, auth.RevokeSignIns(t.Context(), db.New(server.Pool), employee.ID))

	requireRevoked(server, tokens)
	server.PostRefresh(otherTokens).RequireStatus(http.StatusOK)
}
