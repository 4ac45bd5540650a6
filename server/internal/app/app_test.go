package app_test

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/apitest"
	"staffnook/server/internal/app"
)

// blockAuthorizationQuery makes every signed-in request wait, as a frozen database would, until unblock is called.
func blockAuthorizationQuery(t *testing.T, server *apitest.Server) (unblock func()) {
	t.Helper()
	transaction, err := server.Pool.Begin(t.Context())
	require.NoError(t, err)
	unblock = func() { _ = transaction.Rollback(context.WithoutCancel(t.Context())) }
	t.Cleanup(unblock)
	_, err = transaction.Exec(t.Context(), `LOCK TABLE companies`)
	require.NoError(t, err)
	return unblock
}

func TestServe_Returns503WhenDatabaseIsFrozen(t *testing.T) {
	t.Parallel()
	team := startTeam(t)
	blockAuthorizationQuery(t, team.Server)

	team.Get(team.Employee, "/home").RequireError(http.StatusServiceUnavailable, "service_unavailable")
}

func TestServe_FinishesOpenRequestOnShutdown(t *testing.T) {
	t.Parallel()
	team := startTeam(t)
	instance, err := app.New(t.Context(), team.Settings, slog.New(slog.DiscardHandler), team.Clock.Now)
	require.NoError(t, err)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	team.URL = "http://" + listener.Addr().String()
	ctx, stop := context.WithCancel(t.Context())
	defer stop()
	result, status := make(chan error, 1), make(chan int, 1)
	go func() { result <- instance.Serve(ctx, listener) }()
	unblock := blockAuthorizationQuery(t, team.Server)
	go func() {
		defer close(status)
		status <- team.Get(team.Employee, "/home").Status
	}()
	team.WaitUntilBlocked()

	stop()
	unblock()

	assert.Equal(t, http.StatusOK, <-status)
	assert.NoError(t, <-result)
}
