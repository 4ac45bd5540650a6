package metrics_test

import (
	"io"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/apitest"
)

// startServer returns a server with a metrics listener, and a function that scrapes it.
func startServer(t *testing.T) (*apitest.Server, func() string) {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	address := listener.Addr().String()
	require.NoError(t, listener.Close())
	server := apitest.NewServer(t, map[string]string{"METRICS_ADDRESS": address})

	scrapeMetrics := func() string {
		request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+address+"/metrics", nil)
		require.NoError(t, err)
		response, err := http.DefaultClient.Do(request)
		if err != nil {
			return ""
		}
		defer response.Body.Close()
		body, err := io.ReadAll(response.Body)
		require.NoError(t, err)
		return string(body)
	}
	require.Eventually(t, func() bool { return scrapeMetrics() != "" }, time.Minute, 10*time.Millisecond)
	return server, scrapeMetrics
}

func TestServe_CountsRequestsByPatternAndStatus(t *testing.T) {
	t.Parallel()
	server, scrapeMetrics := startServer(t)

	server.Get(nil, "/leave-requests/6f1f4f0e-3b5e-4c57-9d0a-1d6f1c2b3a4d").RequireStatus(http.StatusUnauthorized)

	assert.Contains(t, scrapeMetrics(), `staffnook_request_duration_seconds_count{route="GET /leave-requests/{id}",status="401"} 1`)
}

func TestServe_DoesNotCountReporterRequests(t *testing.T) {
	t.Parallel()
	server, scrapeMetrics := startServer(t)

	server.Post(nil, "/whistle/lookup", map[string]string{"caseCode": "ZZZZZZZZ", "pin": "0"}).RequireStatus(http.StatusNotFound)

	assert.NotContains(t, scrapeMetrics(), "/whistle/")
}

func TestServe_ReportsAgeOfOldestUnsentMail(t *testing.T) {
	t.Parallel()
	server, scrapeMetrics := startServer(t)

	server.Exec(`INSERT INTO mails (kind, address, params, is_urgent, created_at)
		VALUES ('test', 'a@example.com', '{}', false, now() - interval '1000 seconds')`)

	assert.Regexp(t, `staffnook_oldest_unsent_mail_seconds 1\d{3}\b`, scrapeMetrics())
}

func TestPublicPort_HasNoMetrics(t *testing.T) {
	t.Parallel()
	server, _ := startServer(t)

	server.Get(nil, "/metrics").RequireStatus(http.StatusNotFound)
}
