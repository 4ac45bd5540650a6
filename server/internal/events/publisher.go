// Package events tells connected apps what to refetch. An event names a topic and carries no data.
// It travels through PostgreSQL's NOTIFY to every instance, and may be lost.
package events

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/access"
	"staffnook/server/internal/db"
)

const (
	channelName    = "events"
	publishTimeout = 2 * time.Second
	// A NOTIFY payload must be under 8,000 bytes, and an id takes 39.
	maxEmployeeIDsPerNotification = 150
)

// Audience selects the employees of one company who receive an event: those who match any field.
type Audience struct {
	EmployeeIDs []uuid.UUID `json:"employeeIds,omitempty"`
	// ReportsOf selects the direct reports of this manager.
	ReportsOf *uuid.UUID `json:"reportsOf,omitempty"`
	HRAdmins  bool       `json:"hrAdmins,omitempty"`
	Everyone  bool       `json:"everyone,omitempty"`
}

func (a Audience) includes(principal *access.Principal) bool {
	return a.Everyone ||
		(a.HRAdmins && principal.IsHRAdmin()) ||
		(a.ReportsOf != nil && principal.ManagerID != nil && *a.ReportsOf == *principal.ManagerID) ||
		slices.Contains(a.EmployeeIDs, principal.EmployeeID)
}

// notification is the NOTIFY payload.
type notification struct {
	CompanyID  uuid.UUID `json:"companyId"`
	Audience   Audience  `json:"audience"`
	Topics     []string  `json:"topics,omitempty"`
	Disconnect bool      `json:"disconnect,omitempty"`
}

// Publisher sends events. Call it after the commit: NOTIFY inside a transaction serialises commits.
// The change is stored by then, so a failure is logged and not returned.
type Publisher struct {
	queries *db.Queries
	logger  *slog.Logger
}

// NewPublisher returns a Publisher that notifies through pool.
func NewPublisher(pool *pgxpool.Pool, logger *slog.Logger) *Publisher {
	return &Publisher{queries: db.New(pool), logger: logger}
}

// Publish sends one event for each of topics to audience.
func (p *Publisher) Publish(ctx context.Context, companyID uuid.UUID, audience Audience, topics ...string) {
	p.send(ctx, notification{CompanyID: companyID, Audience: audience, Topics: topics})
}

// Disconnect closes the websockets of employeeIDs with code 4401, so that their apps authenticate again.
// Call it when their status, role or manager changes, since a connection reads those only once.
func (p *Publisher) Disconnect(ctx context.Context, companyID uuid.UUID, employeeIDs ...uuid.UUID) {
	p.send(ctx, notification{CompanyID: companyID, Audience: Audience{EmployeeIDs: employeeIDs}, Disconnect: true})
}

func (p *Publisher) send(ctx context.Context, message notification) {
	// Others must learn of a committed change even if its author has disconnected.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()

	payloads, err := encodePayloads(message)
	if err == nil {
		err = p.queries.Notify(ctx, db.NotifyParams{Channel: channelName, Payloads: payloads})
	}
	if err != nil {
		p.logger.WarnContext(ctx, "event not published", "topics", message.Topics, "error", err)
	}
}

// encodePayloads splits a long list of employee ids over several payloads.
func encodePayloads(message notification) ([]string, error) {
	var payloads []string
	remainingIDs := message.Audience.EmployeeIDs
	for len(payloads) == 0 || len(remainingIDs) > 0 {
		idCount := min(len(remainingIDs), maxEmployeeIDsPerNotification)
		message.Audience.EmployeeIDs, remainingIDs = remainingIDs[:idCount], remainingIDs[idCount:]
		payload, err := json.Marshal(message)
		if err != nil {
			return nil, fmt.Errorf("encode notification: %w", err)
		}
		payloads = append(payloads, string(payload))
		// The first payload has reached the groups.
		message.Audience = Audience{}
	}
	return payloads, nil
}
