// Package whistle handles whistle-blower cases. docs/privacy.md states what it promises.
//
// A reporter's action (report.go, follow_up.go) must not write an audit entry, publish an event,
// queue a mail or job, log, or store a time of day. A recipient's query always joins case_recipients.
package whistle

import (
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/api"
	"staffnook/server/internal/auth"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/encryption"
	"staffnook/server/internal/events"
	"staffnook/server/internal/jobs"
	"staffnook/server/internal/mail"
	"staffnook/server/internal/ratelimit"
)

// The daily jobs.
const (
	DigestJob    = "whistle:send-digests"
	RewriteJob   = "whistle:rewrite-rows"
	ReencryptJob = "whistle:reencrypt"
)

// Handler implements the operations of openapi/whistle.yaml.
type Handler struct {
	pool      *pgxpool.Pool
	queries   *db.Queries
	keyring   *encryption.Keyring
	passwords *auth.Passwords
	limiter   *ratelimit.Limiter
	publisher *events.Publisher
	now       func() time.Time
}

// NewHandler returns a Handler, and registers its mail with mailer and its jobs with runner.
func NewHandler(
	pool *pgxpool.Pool, keyring *encryption.Keyring, passwords *auth.Passwords, limiter *ratelimit.Limiter,
	publisher *events.Publisher, mailer *mail.Mailer, runner *jobs.Runner, now func() time.Time,
) *Handler {
	h := &Handler{pool: pool, queries: db.New(pool), keyring: keyring, passwords: passwords, limiter: limiter, publisher: publisher, now: now}
	mailer.Register(digestMailKind, composeDigest)
	runner.RunDaily(ReencryptJob, 1, h.reencryptRows)
	// PostgreSQL stamps each row with its transaction id, which orders it among the reporter's other rows.
	runner.RunDaily(RewriteJob, 2, h.queries.RewriteCaseRows)
	runner.RunDaily(DigestJob, 6, h.queueDigests)
	return h
}

func findDate(instant time.Time, timeZone string) (time.Time, error) {
	location, err := dates.LoadLocation(timeZone)
	if err != nil {
		return time.Time{}, fmt.Errorf("find company date: %w", err)
	}
	return dates.FromInstant(instant, location), nil
}

func toAPIProgress(record db.WhistleCase) api.CaseProgress {
	progress := api.CaseProgress{
		Category:        api.CaseCategory(record.Category),
		Status:          api.CaseStatus(record.Status),
		CreatedAt:       dates.ToAPI(record.CreatedOn),
		FeedbackDueDate: dates.ToAPI(record.FeedbackDueOn),
	}
	if !record.IsAcknowledged {
		progress.AcknowledgeDueDate = dates.ToOptionalAPI(&record.AcknowledgeDueOn)
	}
	return progress
}
