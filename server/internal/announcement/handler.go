// Package announcement posts HR's announcements and tracks who has read them.
// docs/announcements.md states the rules.
package announcement

import (
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
)

// Topic is the event topic of every announcement query.
const Topic = "announcements"

// Handler implements the operations of openapi/announcement.yaml.
type Handler struct {
	pool      *pgxpool.Pool
	queries   *db.Queries
	publisher *events.Publisher
	now       func() time.Time
}

// NewHandler returns a Handler that stores announcements in pool.
func NewHandler(pool *pgxpool.Pool, publisher *events.Publisher, now func() time.Time) *Handler {
	return &Handler{pool: pool, queries: db.New(pool), publisher: publisher, now: now}
}
