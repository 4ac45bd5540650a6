// Package approval lists and decides requests of every kind. Who may see or decide a request is
// checked here once, from the SQL view approval_routes; a kind only loads and updates its own rows.
//
// To add a kind:
//   - In its migration, replace the view approval_requests with one more branch, keeping the
//     existing ones. That finds its requests by id and counts them here and on Home.
//   - In openapi/approval.yaml, add it to ApprovalKind, Approval and ApprovalCounts; in
//     openapi/home.yaml, add <kind>Count to HomeApprovalsSummary and to the badge in package home.
//   - Write a file like leave.go, with its queries, and add it to kinds.
package approval

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
)

// Handler implements the operations of openapi/approval.yaml.
type Handler struct {
	pool      *pgxpool.Pool
	queries   *db.Queries
	publisher *events.Publisher
	now       func() time.Time
}

// NewHandler returns a Handler that reads and decides the requests in pool.
func NewHandler(pool *pgxpool.Pool, publisher *events.Publisher, now func() time.Time) *Handler {
	return &Handler{pool: pool, queries: db.New(pool), publisher: publisher, now: now}
}

var kinds = map[api.ApprovalKind]kind{
	api.ApprovalKindLeave:   leaveKind,
	api.ApprovalKindExpense: expenseKind,
	api.ApprovalKindAbsence: absenceKind,
}

// A kind is one type of request. Its functions are called only after the access checks.
type kind struct {
	module api.Module
	// listRouted lists the pending requests that go to the principal.
	listRouted listFunc
	// listCompany lists every pending request of the company but the principal's own.
	listCompany listFunc
	// listDecided lists the requests that the principal has decided.
	listDecided listFunc
	get         func(ctx context.Context, queries *db.Queries, principal *access.Principal, id uuid.UUID) (api.Approval, error)
	// decide runs in a transaction, and returns pgx.ErrNoRows if the request is no longer pending.
	decide func(ctx context.Context, queries *db.Queries, principal *access.Principal, decision decision) error
	// publish announces a committed decision.
	publish func(ctx context.Context, publisher *events.Publisher, requester events.Requester, isApproved bool)
}

type listFunc func(ctx context.Context, queries *db.Queries, principal *access.Principal, encodedCursor *string) (page, error)

type decision struct {
	requestID uuid.UUID
	status    api.ApprovalResultStatus
	reason    *string
	// version is the version that the approver saw, if the app sent it.
	version   *int32
	decidedAt time.Time
}
