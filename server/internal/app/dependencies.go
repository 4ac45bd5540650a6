package app

import (
	"context"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/access"
	"staffnook/server/internal/config"
	"staffnook/server/internal/health"
	"staffnook/server/internal/postgres"
)

// dependencies is the infrastructure that features share. Each feature receives only the parts that it uses.
type dependencies struct {
	settings      config.Config
	logger        *slog.Logger
	now           func() time.Time
	pool          *pgxpool.Pool
	tokens        *access.Tokens
	authenticator *access.Authenticator
}

// worker runs in the background, and returns nil once its context is cancelled.
type worker func(context.Context) error

func openDependencies(ctx context.Context, settings config.Config, logger *slog.Logger, now func() time.Time) (*dependencies, error) {
	pool, err := postgres.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return nil, err
	}
	deps := &dependencies{settings: settings, logger: logger, now: now, pool: pool}
	deps.tokens = access.NewTokens(settings.TokenSecret, now)
	deps.authenticator = access.NewAuthenticator(pool, deps.tokens, now)
	return deps, nil
}

func (d *dependencies) listHealthChecks() health.Checks {
	return health.Checks{
		"postgres": d.pool.Ping,
	}
}

func (d *dependencies) listWorkers() []worker {
	return []worker{}
}

func (d *dependencies) close() {
	d.pool.Close()
}
