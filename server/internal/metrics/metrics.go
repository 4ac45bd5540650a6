// Package metrics serves Prometheus metrics and Go profiles on a listener of their own.
package metrics

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"net/http/pprof"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"staffnook/server/internal/db"
)

const (
	namespace         = "staffnook"
	queryTimeout      = 2 * time.Second
	readHeaderTimeout = 10 * time.Second
)

// Metrics holds one instance's collectors.
type Metrics struct {
	registry         *prometheus.Registry
	requestDurations *prometheus.HistogramVec
}

// New returns Metrics whose gauges read pool and countWebsockets at each scrape.
func New(pool *pgxpool.Pool, countWebsockets func() int) *Metrics {
	m := &Metrics{
		registry: prometheus.NewRegistry(),
		requestDurations: prometheus.NewHistogramVec(prometheus.HistogramOpts{
			Namespace: namespace,
			Name:      "request_duration_seconds",
			Help:      "Duration of the requests that have an access log line.",
			Buckets:   []float64{0.001, 0.005, 0.025, 0.1, 0.5, 2.5, 10},
		}, []string{"route", "status"}),
	}
	m.registry.MustRegister(
		m.requestDurations,
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		newGauge("websockets", "Open websockets.", func() float64 { return float64(countWebsockets()) }),
		newGauge("postgres_connections_in_use", "Pooled connections that are in use.", func() float64 {
			return float64(pool.Stat().AcquiredConns())
		}),
		newGauge("oldest_unsent_mail_seconds", "Age of the oldest mail that is still being tried.", func() float64 {
			return readOldestMailAge(db.New(pool))
		}),
	)
	return m
}

// ObserveRequest records one request. route is the mux pattern, never the path.
func (m *Metrics) ObserveRequest(route string, status int, duration time.Duration) {
	m.requestDurations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// Serve listens on address until ctx is cancelled.
func (m *Metrics) Serve(ctx context.Context, address string) error {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	mux.HandleFunc("GET /debug/pprof/", pprof.Index)
	mux.HandleFunc("GET /debug/pprof/profile", pprof.Profile)

	server := &http.Server{Addr: address, Handler: mux, ReadHeaderTimeout: readHeaderTimeout}
	defer context.AfterFunc(ctx, func() { _ = server.Close() })()
	if err := server.ListenAndServe(); !errors.Is(err, http.ErrServerClosed) {
		return fmt.Errorf("serve METRICS_ADDRESS %q: %w", address, err)
	}
	return nil
}

func newGauge(name, help string, readValue func() float64) prometheus.GaugeFunc {
	return prometheus.NewGaugeFunc(prometheus.GaugeOpts{Namespace: namespace, Name: name, Help: help}, readValue)
}

// readOldestMailAge returns NaN during a database outage, so that the other metrics are still served.
func readOldestMailAge(queries *db.Queries) float64 {
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	seconds, err := queries.GetOldestUnsentMailAge(ctx)
	if err != nil {
		return math.NaN()
	}
	return seconds
}
