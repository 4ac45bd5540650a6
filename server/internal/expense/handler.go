// Package expense stores expense claims and marks them as paid. Package approval decides them.
// docs/expenses.md states the rules.
package expense

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/files"
)

// Topic is the event topic of every expense query.
const Topic = "expenses"

// Handler implements the operations of openapi/expense.yaml.
type Handler struct {
	pool      *pgxpool.Pool
	queries   *db.Queries
	store     *files.Store
	publisher *events.Publisher
	now       func() time.Time
}

// NewHandler returns a Handler that keeps claims in pool, and receipts and exports in store.
func NewHandler(pool *pgxpool.Pool, store *files.Store, publisher *events.Publisher, now func() time.Time) *Handler {
	return &Handler{pool: pool, queries: db.New(pool), store: store, publisher: publisher, now: now}
}

// PublishChange announces a committed change to one of requester's claims that is not a private draft.
func PublishChange(ctx context.Context, publisher *events.Publisher, requester events.Requester) {
	publisher.Publish(ctx, requester.CompanyID, requester.BuildAudience(), Topic, events.TopicApprovals)
}
