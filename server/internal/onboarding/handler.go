// Package onboarding serves checklist templates and the tasks that are copied from them.
// docs/onboarding.md states the rules.
package onboarding

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/access"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/files"
	"staffnook/server/internal/jobs"
	"staffnook/server/internal/pdfviewer"
)

const topic = "onboarding"

// Handler implements the operations of openapi/onboarding.yaml.
type Handler struct {
	pool      *pgxpool.Pool
	queries   *db.Queries
	store     *files.Store
	viewer    *pdfviewer.Viewer
	publisher *events.Publisher
	now       func() time.Time
}

// NewHandler returns a Handler, and schedules its cleanup job on runner.
func NewHandler(pool *pgxpool.Pool, store *files.Store, viewer *pdfviewer.Viewer, publisher *events.Publisher, runner *jobs.Runner, now func() time.Time) *Handler {
	h := &Handler{pool: pool, queries: db.New(pool), store: store, viewer: viewer, publisher: publisher, now: now}
	runner.RunDaily(CleanupJobName, cleanupHourUTC, h.releaseUnusedDocuments)
	return h
}

// publishChange notifies the HR admins, and the employees whose checklist changed.
func (h *Handler) publishChange(ctx context.Context, employeeIDs ...uuid.UUID) {
	h.publisher.Publish(ctx, access.GetPrincipal(ctx).CompanyID, events.Audience{HRAdmins: true, EmployeeIDs: employeeIDs}, topic)
}
