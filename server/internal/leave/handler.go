// Package leave books and cancels holidays, and serves balances and calendars.
// docs/holidays.md states the rules.
//
// Another feature that writes leave does so inside its own transaction: LockEmployee first, then
// CreateRequest, or CountHalfDays to recount a stored request. The balance is the SQL function
// leave_balance, and is never computed in Go.
package leave

import (
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
)

// Handler implements the operations of openapi/leave.yaml.
type Handler struct {
	pool      *pgxpool.Pool
	queries   *db.Queries
	publisher *events.Publisher
	now       func() time.Time
}

// NewHandler returns a Handler that stores leave in pool.
func NewHandler(pool *pgxpool.Pool, publisher *events.Publisher, now func() time.Time) *Handler {
	return &Handler{pool: pool, queries: db.New(pool), publisher: publisher, now: now}
}
