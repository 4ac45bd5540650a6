// Package directory lists colleagues and keeps the contact details that employees enter themselves.
// docs/directory.md states the rules.
package directory

import (
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/files"
)

// Handler implements the operations of openapi/directory.yaml.
type Handler struct {
	pool       *pgxpool.Pool
	queries    *db.Queries
	photoLinks *photoLinkCache
	publisher  *events.Publisher
}

// NewHandler returns a Handler that reads employees from pool and links to photos in store.
func NewHandler(pool *pgxpool.Pool, store *files.Store, publisher *events.Publisher, now func() time.Time) *Handler {
	return &Handler{pool: pool, queries: db.New(pool), photoLinks: &photoLinkCache{store: store, now: now}, publisher: publisher}
}
