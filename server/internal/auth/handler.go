// Package auth signs employees in and out, and issues the codes of mailed links.
package auth

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/db"
	"staffnook/server/internal/jobs"
	"staffnook/server/internal/mail"
	"staffnook/server/internal/ratelimit"
)

// DeleteExpiredJob is the periodic job that deletes expired link codes and sign-ins.
const DeleteExpiredJob = "auth:delete-expired"

// Handler serves the /auth operations.
type Handler struct {
	pool      *pgxpool.Pool
	queries   *db.Queries
	signIns   *SignIns
	passwords *Passwords
	limiter   *ratelimit.Limiter
	mailer    *mail.Mailer
	now       func() time.Time
}

// NewHandler returns a Handler, and registers its mail kinds and its job.
func NewHandler(
	pool *pgxpool.Pool, signIns *SignIns, passwords *Passwords, limiter *ratelimit.Limiter,
	mailer *mail.Mailer, runner *jobs.Runner, now func() time.Time,
) *Handler {
	h := &Handler{pool: pool, queries: db.New(pool), signIns: signIns, passwords: passwords, limiter: limiter, mailer: mailer, now: now}
	for _, link := range allLinks {
		mailer.Register(link.purpose, h.buildLinkComposer(link))
	}
	mailer.Register(emailChangedKind, emailChangedText.Compose)
	runner.RunEvery(DeleteExpiredJob, time.Hour, h.deleteExpiredRows)
	return h
}

func (h *Handler) deleteExpiredRows(ctx context.Context) error {
	return errors.Join(h.queries.DeleteExpiredLinkCodes(ctx, h.now()), h.queries.DeleteExpiredSignIns(ctx, h.now()))
}
