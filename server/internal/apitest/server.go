// Package apitest runs the production server for a test, on a database of its own.
// It imports every feature, so tests that use it are in external (_test) packages.
package apitest

import (
	"bytes"
	"context"
	"io"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/app"
	"staffnook/server/internal/config"
	"staffnook/server/internal/postgres"
)

// Server is a running instance.
type Server struct {
	URL      string
	Settings config.Config
	Clock    *Clock
	// Pool lets a test arrange and inspect rows.
	Pool *pgxpool.Pool
	*MailServices

	app    *app.App
	t      testing.TB
	client *http.Client
	log    *logBuffer
}

// NewServer starts a server that stops when the test ends. Each of overrides replaces environment variables.
func NewServer(t testing.TB, overrides ...map[string]string) *Server {
	t.Helper()
	environment := map[string]string{
		"DATABASE_URL":         CreateDatabase(t),
		"PUBLIC_URL":           "https://hr.example.com",
		"TOKEN_SECRET":         "token-secret-for-tests-0123456789",
		"S3_ENDPOINT":          startFakeS3(t),
		"S3_BUCKET":            bucketName,
		"S3_ACCESS_KEY_ID":     "test",
		"S3_SECRET_ACCESS_KEY": "test",
		"BCRYPT_COST":          "4",
		"CASE_ENCRYPTION_KEYS": CaseKey,
	}
	mailServices := startMailServices(t, environment)
	for _, override := range overrides {
		maps.Copy(environment, override)
	}
	settings, err := config.Load(environment)
	require.NoError(t, err)
	pool, err := postgres.Open(t.Context(), settings.DatabaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)

	server := &Server{Settings: settings, Clock: &Clock{now: DefaultNow}, Pool: pool, MailServices: mailServices, t: t, log: &logBuffer{}}
	server.start()
	return server
}

// StartSecondInstance starts another server on the same services and clock, as behind a load balancer.
func (s *Server) StartSecondInstance() *Server {
	s.t.Helper()
	instance := *s
	instance.start()
	return &instance
}

// ForTest returns the same server, reporting failures to t. Subtests that share a server need it.
func (s *Server) ForTest(t testing.TB) *Server {
	shared := *s
	shared.t = t
	return &shared
}

// Exec runs a statement that arranges state.
func (s *Server) Exec(statement string, arguments ...any) {
	s.t.Helper()
	_, err := s.Pool.Exec(s.t.Context(), statement, arguments...)
	require.NoError(s.t, err)
}

// QueryValue returns the single value that query selects.
func QueryValue[T any](s *Server, query string, arguments ...any) T {
	s.t.Helper()
	var value T
	require.NoError(s.t, s.Pool.QueryRow(s.t.Context(), query, arguments...).Scan(&value))
	return value
}

// ReadLog returns everything that the server has logged.
func (s *Server) ReadLog() string {
	s.log.mutex.Lock()
	defer s.log.mutex.Unlock()
	return s.log.content.String()
}

func (s *Server) start() {
	s.t.Helper()
	logger := slog.New(slog.NewTextHandler(io.MultiWriter(s.log, s.t.Output()), nil))
	instance, err := app.New(s.t.Context(), s.Settings, logger, s.Clock.Now)
	require.NoError(s.t, err)
	listener, err := new(net.ListenConfig).Listen(s.t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	s.app = instance
	s.URL = "http://" + listener.Addr().String()
	s.client = &http.Client{
		Transport:     &http.Transport{},
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}

	ctx, stop := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- instance.Serve(ctx, listener) }()
	s.t.Cleanup(func() {
		// Shutdown waits 5 s for a connection that was dialled and never used.
		s.client.CloseIdleConnections()
		stop()
		assert.NoError(s.t, <-result)
	})
}

type logBuffer struct {
	mutex   sync.Mutex
	content bytes.Buffer
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.Write(line)
}
