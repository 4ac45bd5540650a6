// Package allowance lets HR admins set leave allowances, carry them over, export them, and record
// or cancel leave for an employee. docs/allowances.md states the rules.
package allowance

import (
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/oapi-codegen/runtime/types"

	"staffnook/server/internal/access"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/files"
	"staffnook/server/internal/leave"
)

// Handler implements the operations of openapi/allowance.yaml.
type Handler struct {
	pool      *pgxpool.Pool
	queries   *db.Queries
	publisher *events.Publisher
	store     *files.Store
	now       func() time.Time
}

// NewHandler returns a Handler that saves its exports in store.
func NewHandler(pool *pgxpool.Pool, publisher *events.Publisher, store *files.Store, now func() time.Time) *Handler {
	return &Handler{pool: pool, queries: db.New(pool), publisher: publisher, store: store, now: now}
}

// resolveYear returns the leave year that contains date, or the current one if date is nil.
func resolveYear(principal *access.Principal, date *types.Date) leave.Year {
	if date == nil {
		return leave.FindYear(principal.Today, principal.LeaveYearStartMonth)
	}
	return leave.FindYear(date.Time, principal.LeaveYearStartMonth)
}
