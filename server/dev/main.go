// Command dev runs the production server with fake Redis, SMTP and S3 and the demo company.
// It runs in server/, so its default paths start at the parent directory.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"os"
	"os/signal"
	"strconv"
	"strings"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/sync/errgroup"

	"staffnook/server/dev/seed"
	"staffnook/server/internal/app"
	"staffnook/server/internal/config"
)

const loopbackHost = "127.0.0.1"

type options struct {
	DatabaseURL string `env:"DATABASE_URL" envDefault:"postgres://localhost:5432/staffnook?sslmode=disable"`
	// Host is loopback by default because the secrets and demo logins are public.
	Host         string `env:"API_HOST" envDefault:"127.0.0.1"`
	Port         int    `env:"PORT" envDefault:"8080"`
	MailPagePort int    `env:"MAIL_PAGE_PORT" envDefault:"8025"`
	PreviewURL   string `env:"PREVIEW_URL"`

	isEmpty       bool
	shouldReset   bool
	dataDirectory string
}

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func parseOptions() (options, error) {
	opts, err := env.ParseAs[options]()
	flag.BoolVar(&opts.isEmpty, "empty", false, "do not seed the demo company")
	flag.BoolVar(&opts.shouldReset, "reset", false, "drop the database and its files first")
	flag.StringVar(&opts.dataDirectory, "data-directory", "../.dev-data", "directory for the fake S3's files")
	flag.Parse()
	return opts, err
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	opts, err := parseOptions()
	if err != nil {
		return err
	}
	// Listening first keeps -reset away from the database of a server that is already running.
	apiListener, err := listenOnPort(ctx, "PORT", opts.Host, opts.Port)
	if err != nil {
		return err
	}
	controlListener, err := listenOnPort(ctx, "MAIL_PAGE_PORT", loopbackHost, opts.MailPagePort)
	if err != nil {
		return err
	}
	pool, err := prepareDatabase(ctx, opts)
	if err != nil {
		return err
	}
	defer pool.Close()
	services, err := startFakeServices(ctx, opts, pool.Config().ConnConfig.Database)
	if err != nil {
		return err
	}
	defer services.close()
	settings, err := loadSettings(opts, services)
	if err != nil {
		return err
	}

	seedOptions := seed.Options{Pool: pool, Config: settings, Now: time.Now()}
	if !opts.isEmpty {
		if err := seedDemoCompany(ctx, seedOptions); err != nil {
			return err
		}
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	instance, err := app.New(ctx, settings, logger, time.Now)
	if err != nil {
		return err
	}
	control := &controlServer{smtp: services.smtp, seedOptions: seedOptions, previewURL: opts.PreviewURL}

	fmt.Printf("API on http://%s, mail on http://%s\n", apiListener.Addr(), controlListener.Addr())
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return instance.Serve(ctx, apiListener) })
	group.Go(func() error { return control.serve(ctx, controlListener) })
	return group.Wait()
}

// loadSettings gives every production setting a development value that the environment can replace.
// The services are always the fakes, so that development never sends real mail.
func loadSettings(opts options, services *fakeServices) (config.Config, error) {
	environment := map[string]string{
		"DATABASE_URL":         opts.DatabaseURL,
		"PUBLIC_URL":           "http://" + net.JoinHostPort(opts.Host, strconv.Itoa(opts.Port)),
		"TOKEN_SECRET":         "development-only-token-secret-0123456789",
		"LOG_LEVEL":            "warn",
		"BCRYPT_COST":          "4",
		"CASE_ENCRYPTION_KEYS": "1:" + strings.Repeat("de", 32),
		"COMPANY_SETUP_OPEN":   "true",
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	maps.Copy(environment, services.getEnvironment())
	return config.Load(environment)
}

func listenOnPort(ctx context.Context, settingName, host string, port int) (net.Listener, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(host, strconv.Itoa(port)))
	if err != nil {
		return nil, fmt.Errorf("listen on %s %d: %w", settingName, port, err)
	}
	return listener, nil
}
