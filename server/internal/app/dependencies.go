package app

import (
	"context"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/access"
	"staffnook/server/internal/auth"
	"staffnook/server/internal/config"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/files"
	"staffnook/server/internal/health"
	"staffnook/server/internal/jobs"
	"staffnook/server/internal/mail"
	"staffnook/server/internal/metrics"
	"staffnook/server/internal/pdf"
	"staffnook/server/internal/pdfviewer"
	"staffnook/server/internal/postgres"
	"staffnook/server/internal/ratelimit"
	"staffnook/server/internal/storage"
	"staffnook/server/internal/uploadpage"
)

// dependencies is the infrastructure that features share. Each feature receives only the parts that it uses.
type dependencies struct {
	settings      config.Config
	logger        *slog.Logger
	now           func() time.Time
	pool          *pgxpool.Pool
	tokens        *access.Tokens
	authenticator *access.Authenticator
	runner        *jobs.Runner
	mailer        *mail.Mailer
	limiter       *ratelimit.Limiter
	passwords     *auth.Passwords
	signIns       *auth.SignIns
	bucket        *storage.Bucket
	files         *files.Store
	pdfEngine     *pdf.Engine
	pdfViewer     *pdfviewer.Viewer
	publisher     *events.Publisher
	hub           *events.Hub
	uploadPage    *uploadpage.Handler
	metrics       *metrics.Metrics
	isDraining    atomic.Bool
}

// worker runs in the background, and returns nil once its context is cancelled.
type worker func(context.Context) error

func openDependencies(ctx context.Context, settings config.Config, logger *slog.Logger, now func() time.Time, poolOptions []postgres.Option) (*dependencies, error) {
	passwords, err := auth.NewPasswords(settings.BcryptCost)
	if err != nil {
		return nil, err
	}
	runner, err := jobs.NewRunner(settings.RedisURL, logger)
	if err != nil {
		return nil, err
	}
	pool, err := postgres.Open(ctx, settings.DatabaseURL, poolOptions...)
	if err != nil {
		return nil, err
	}
	deps := &dependencies{settings: settings, logger: logger, now: now, pool: pool, runner: runner, passwords: passwords}
	deps.tokens = access.NewTokens(settings.TokenSecret, now)
	deps.authenticator = access.NewAuthenticator(pool, deps.tokens, now)
	deps.signIns = auth.NewSignIns(deps.tokens, settings.TokenSecret, now)
	deps.limiter = ratelimit.NewLimiter(db.New(pool), runner, settings.TokenSecret, now)
	deps.bucket = storage.NewBucket(settings.S3)
	deps.files = files.NewStore(pool, deps.bucket, now)
	runner.RunEvery(files.CleanupJobName, time.Hour, deps.files.DeleteUnused)
	deps.pdfEngine = pdf.NewEngine(logger)
	deps.pdfViewer = pdfviewer.NewViewer(deps.pdfEngine, deps.files, settings, logger, now)
	deps.publisher = events.NewPublisher(pool, logger)
	deps.hub = events.NewHub(pool, deps.authenticator, logger, now)
	deps.metrics = metrics.New(pool, deps.hub.CountConnections)
	deps.mailer, err = mail.NewMailer(db.New(pool), runner, settings.SMTP, settings.PublicURL)
	if err != nil {
		deps.close()
		return nil, err
	}
	deps.uploadPage = uploadpage.NewHandler(uploadpage.Dependencies{
		Pool: pool, Authenticator: deps.authenticator, Files: deps.files, Mailer: deps.mailer,
		Runner: runner, Publisher: deps.publisher, Logger: logger, Now: now,
	})
	return deps, nil
}

func (d *dependencies) listHealthChecks() health.Checks {
	return health.Checks{
		"postgres": d.pool.Ping,
		"redis":    d.runner.Ping,
		"s3":       d.bucket.Ping,
	}
}

func (d *dependencies) listWorkers() []worker {
	workers := []worker{d.hub.Run, d.runner.RunScheduler}
	if d.settings.WorkersEnabled {
		workers = append(workers, d.runner.RunWorkers)
	}
	if address := d.settings.MetricsAddress; address != "" {
		workers = append(workers, func(ctx context.Context) error { return d.metrics.Serve(ctx, address) })
	}
	return workers
}

func (d *dependencies) close() {
	d.runner.Close()
	d.pdfEngine.Close()
	d.pool.Close()
}
