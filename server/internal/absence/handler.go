// Package absence records sickness, unpaid leave and parental leave. docs/absence.md states the rules.
//
// Every write locks the employee with leave.LockEmployee, because a review changes their holidays.
// What colleagues see is the SQL function away_periods, and never an api.Absence.
package absence

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/leave"
)

// Topic is the event topic of every absence query.
const Topic = "absence"

// Handler implements the operations of openapi/absence.yaml.
type Handler struct {
	pool      *pgxpool.Pool
	queries   *db.Queries
	publisher *events.Publisher
	now       func() time.Time
}

// NewHandler returns a Handler that stores absences in pool.
func NewHandler(pool *pgxpool.Pool, publisher *events.Publisher, now func() time.Time) *Handler {
	return &Handler{pool: pool, queries: db.New(pool), publisher: publisher, now: now}
}

// PublishChange announces a committed change. Colleagues get the same topics as for a holiday, and never Topic.
func PublishChange(ctx context.Context, publisher *events.Publisher, requester events.Requester, isApproved bool) {
	publisher.Publish(ctx, requester.CompanyID, requester.BuildAudience(), Topic)
	leave.PublishChange(ctx, publisher, requester, isApproved)
}
