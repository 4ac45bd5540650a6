// Package app is the composition root: it connects the dependencies, the features and the HTTP pipeline.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"staffnook/server/internal/config"
	"staffnook/server/internal/postgres"
	"staffnook/server/internal/ratelimit"
	"staffnook/server/internal/spec"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
)

// App is one server instance.
type App struct {
	dependencies *dependencies
	handler      http.Handler
	deferredLog  *deferredLog
}

// New connects to the services in settings and registers every route. It does not migrate the database.
func New(ctx context.Context, settings config.Config, logger *slog.Logger, now func() time.Time, poolOptions ...postgres.Option) (*App, error) {
	operations, err := spec.LoadRequests()
	if err != nil {
		return nil, err
	}
	deps, err := openDependencies(ctx, settings, logger, now, poolOptions)
	if err != nil {
		return nil, err
	}
	router := newRouter(operations, deps.authenticator, logger, deps.metrics)
	registerFeatures(router, deps)
	return &App{dependencies: deps, deferredLog: router.deferredLog, handler: ratelimit.WithClientAddress(settings.TrustedProxies, router)}, nil
}

// RunJob runs a periodic job to completion, outside its schedule.
func (a *App) RunJob(ctx context.Context, name string) error {
	return a.dependencies.runner.RunNow(ctx, name)
}

// StartDraining fails both health checks from now on, while every other route keeps working.
func (a *App) StartDraining() {
	a.dependencies.isDraining.Store(true)
}

// Serve handles requests on listener and runs the workers until ctx is cancelled or one of them fails.
// It then lets open requests finish and closes the dependencies.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	defer a.dependencies.close()

	server := &http.Server{
		Handler:           a.handler,
		ReadHeaderTimeout: readHeaderTimeout,
		IdleTimeout:       idleTimeout,
		// net/http's own messages contain the client's IP address.
		ErrorLog: slog.NewLogLogger(slog.DiscardHandler, slog.LevelError),
	}
	group, ctx := errgroup.WithContext(ctx)
	for _, runWorker := range append(a.dependencies.listWorkers(), a.deferredLog.run) {
		group.Go(func() error { return runWorker(ctx) })
	}
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP: %w", err)
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		if err := server.Shutdown(shutdownCtx); err != nil {
			return errors.Join(fmt.Errorf("wait for open requests: %w", err), server.Close())
		}
		return nil
	})
	return group.Wait()
}
