package app

import (
	"context"
	"log/slog"
	"sync"
	"time"
)

const (
	deferredLogInterval = 24 * time.Hour
	maxDeferredFailures = 100
)

type failure struct{ route, message string }

// deferredLog collects the failures of operations that have no access log. Logging one as it happens
// would record when an anonymous reporter acted, so they are counted and logged once a day.
type deferredLog struct {
	logger *slog.Logger
	mutex  sync.Mutex
	counts map[failure]int
}

func newDeferredLog(logger *slog.Logger) *deferredLog {
	return &deferredLog{logger: logger, counts: map[failure]int{}}
}

func (d *deferredLog) addFailure(route string, err error) {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	if key := (failure{route, err.Error()}); d.counts[key] > 0 || len(d.counts) < maxDeferredFailures {
		d.counts[key]++
	}
}

// run logs the collected failures after each interval, and when ctx is cancelled.
func (d *deferredLog) run(ctx context.Context) error {
	for ctx.Err() == nil {
		select {
		case <-ctx.Done():
		case <-time.After(deferredLogInterval):
		}
		d.flushFailures(ctx)
	}
	return nil
}

func (d *deferredLog) flushFailures(ctx context.Context) {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	for key, count := range d.counts {
		d.logger.ErrorContext(ctx, "requests failed in the last day", "route", key.route, "error", key.message, "count", count)
	}
	clear(d.counts)
}
