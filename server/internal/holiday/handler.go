// Package holiday keeps a company's public holiday calendars, and imports them by country and region.
// docs/allowances.md states the rules.
package holiday

import (
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/jobs"
)

// ExtendJobName names the daily job that imports later years.
const ExtendJobName = "holiday:extend"

const extendHourUTC = 2

// Handler implements the operations of openapi/holiday.yaml.
type Handler struct {
	pool      *pgxpool.Pool
	queries   *db.Queries
	publisher *events.Publisher
	now       func() time.Time
}

// NewHandler returns a Handler, and registers its job with runner.
func NewHandler(pool *pgxpool.Pool, publisher *events.Publisher, runner *jobs.Runner, now func() time.Time) *Handler {
	handler := &Handler{pool: pool, queries: db.New(pool), publisher: publisher, now: now}
	runner.RunDaily(ExtendJobName, extendHourUTC, handler.extendCalendars)
	return handler
}
