// Command staffnook runs the server and the operator's commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime"
	"strconv"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"staffnook/server/internal/app"
	"staffnook/server/internal/config"
	"staffnook/server/internal/postgres"
)

var errUsage = errors.New(`expected a command:
  migrate                           apply pending database migrations
  serve                             run the API and the background workers
  list-cases EMAIL                  list the whistle-blower cases of one HR admin
  add-case-recipient CASE_ID EMAIL  let another HR admin read a case`)

func main() {
	if err := runCommand(os.Args[1:], env.ToMap(os.Environ())); err != nil {
		fmt.Fprintln(os.Stderr, "staffnook:", err)
		os.Exit(1)
	}
}

func runCommand(arguments []string, environment map[string]string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	if len(arguments) == 0 {
		return errUsage
	}
	switch arguments[0] {
	case "migrate":
		return runMigrations(environment)
	case "serve":
		return runServer(ctx, environment)
	case "list-cases":
		return listCases(ctx, arguments[1:], environment)
	case "add-case-recipient":
		return addCaseRecipient(ctx, arguments[1:], environment)
	default:
		return errUsage
	}
}

func runMigrations(environment map[string]string) error {
	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	return postgres.Migrate(settings.DatabaseURL)
}

func runServer(ctx context.Context, environment map[string]string) error {
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	if settings.MetricsAddress == "" {
		// Only the metrics listener serves the heap profile.
		runtime.MemProfileRate = 0
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", ":"+strconv.Itoa(settings.Port))
	if err != nil {
		return fmt.Errorf("listen on PORT %d: %w", settings.Port, err)
	}
	defer listener.Close()

	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	instance, err := app.New(ctx, settings, logger, time.Now)
	if err != nil {
		return err
	}
	logger.InfoContext(ctx, "server started", "port", settings.Port)

	// After a signal the instance keeps serving, until the load balancer has seen its failed health check.
	serveCtx, stopServing := context.WithCancel(context.WithoutCancel(ctx))
	defer stopServing()
	defer context.AfterFunc(ctx, func() {
		logger.InfoContext(ctx, "server draining", "delay", settings.DrainDelay.String())
		instance.StartDraining()
		time.AfterFunc(settings.DrainDelay, stopServing)
	})()
	return instance.Serve(serveCtx, listener)
}
