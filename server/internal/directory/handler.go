// Package directory lists colleagues and keeps the contact details that employees enter themselves.
// docs/directory.md states the rules.
package directory

import (
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/config"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/files"
)

// Handler implements the operations of openapi/directory.yaml.
type Handler struct {
	pool      *pgxpool.Pool
	queries   *db.Queries
	store     *files.Store
	publisher *events.Publisher
	publicURL string
	secret    []byte
	now       func() time.Time
}

// NewHandler returns a Handler that reads employees from pool and their photos from store.
func NewHandler(pool *pgxpool.Pool, store *files.Store, publisher *events.Publisher, settings config.Config, now func() time.Time) *Handler {
	return &Handler{
		pool: pool, queries: db.New(pool), store: store, publisher: publisher,
		publicURL: settings.PublicURL, secret: []byte(settings.TokenSecret), now: now,
	}
}
