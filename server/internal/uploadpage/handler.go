package uploadpage

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/access"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/files"
	"staffnook/server/internal/jobs"
	"staffnook/server/internal/mail"
)

// CleanupJobName is the periodic job that deletes expired sessions and releases their abandoned files.
const CleanupJobName = "uploadpage:delete-expired"

const (
	linkLifetime = 30 * time.Minute
	// A large file that started just before the expiry must be able to finish.
	cleanupDelay = maxTransferDuration
	linkMailKind = "upload_link"
	eventTopic   = "uploads"
)

// Dependencies are the services that a Handler uses.
type Dependencies struct {
	Pool          *pgxpool.Pool
	Authenticator *access.Authenticator
	Files         *files.Store
	Mailer        *mail.Mailer
	Runner        *jobs.Runner
	Publisher     *events.Publisher
	Logger        *slog.Logger
	Now           func() time.Time
}

// Handler serves the app's session operations, and the page.
type Handler struct {
	deps           Dependencies
	queries        *db.Queries
	purposesByName map[string]*Purpose
}

// NewHandler returns a Handler with no purposes, and registers its mail and its job.
func NewHandler(deps Dependencies) *Handler {
	h := &Handler{deps: deps, queries: db.New(deps.Pool), purposesByName: map[string]*Purpose{}}
	deps.Mailer.Register(linkMailKind, h.composeLinkMail)
	deps.Runner.RunEvery(CleanupJobName, time.Hour, func(ctx context.Context) error {
		return h.queries.DeleteExpiredUploadSessions(ctx, deps.Now().Add(-cleanupDelay))
	})
	return h
}

// RegisterPurpose adds purpose. Call it before the server starts.
func (h *Handler) RegisterPurpose(purpose Purpose) {
	h.purposesByName[purpose.Name] = &purpose
}

// RegisterPageRoutes adds the page and the two requests that its script sends.
func (h *Handler) RegisterPageRoutes(register func(pattern string, handler http.Handler)) {
	register("GET /upload-page/{id}", http.HandlerFunc(h.servePage))
	register("POST /upload-page/{id}/files", h.handlePageRequest(h.receiveFile))
	register("POST /upload-page/{id}/completion", h.handlePageRequest(h.receiveCompletion))
}
