package notification

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/access"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/jobs"
	"staffnook/server/internal/mail"
)

// Topic is the event topic of the inbox.
const Topic = "notifications"

// The names of the periodic jobs.
const (
	DeliveryJobName = "notifications:deliver-batches"
	ReminderJobName = "notifications:send-reminders"
	CleanupJobName  = "notifications:delete-old"
)

const (
	deliveryInterval = 3 * time.Second
	reminderInterval = time.Hour
	cleanupHourUTC   = 3
)

// Handler implements the operations of openapi/notification.yaml.
type Handler struct {
	pool      *pgxpool.Pool
	queries   *db.Queries
	publisher *events.Publisher
	now       func() time.Time
}

// NewHandler returns a Handler, and registers the mail of every kind and the periodic jobs.
func NewHandler(pool *pgxpool.Pool, publisher *events.Publisher, mailer *mail.Mailer, runner *jobs.Runner, now func() time.Time) *Handler {
	h := &Handler{pool: pool, queries: db.New(pool), publisher: publisher, now: now}
	for kind, definition := range definitionsByKind {
		mailer.Register(string(kind), definition.composeMail)
	}
	runner.RunEvery(DeliveryJobName, deliveryInterval, h.deliverBatches)
	runner.RunEvery(ReminderJobName, reminderInterval, h.sendReminders)
	runner.RunDaily(CleanupJobName, cleanupHourUTC, h.deleteOldRows)
	return h
}

// publishOwnChange updates the caller's other devices.
func (h *Handler) publishOwnChange(ctx context.Context) {
	principal := access.GetPrincipal(ctx)
	h.publisher.Publish(ctx, principal.CompanyID, events.Audience{EmployeeIDs: []uuid.UUID{principal.EmployeeID}}, Topic)
}
