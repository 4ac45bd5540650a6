// Package audit records who changed what. The database refuses to alter or delete an entry.
// Never record an action of a whistle-blower or a survey respondent.
package audit

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/db"
)

// Entry describes one action.
type Entry struct {
	// Action has the form "noun.verb", such as "employee.invited".
	Action string
	// EmployeeID is the employee whom the action concerns, if any.
	EmployeeID *uuid.UUID
	// RecordID is the record that it changed, if any.
	RecordID *uuid.UUID
	// Details can never be erased, so they must not hold names, free text or pay.
	Details map[string]string
}

// Record stores entry as an action of actor. Pass the queries of the transaction that makes the change,
// so that both are stored or neither is.
func Record(ctx context.Context, queries *db.Queries, actor *access.Principal, entry Entry) error {
	return insertEntry(ctx, queries, actor.CompanyID, &actor.EmployeeID, entry)
}

// RecordWithoutActor is Record for a job or an operator's command.
func RecordWithoutActor(ctx context.Context, queries *db.Queries, companyID uuid.UUID, entry Entry) error {
	return insertEntry(ctx, queries, companyID, nil, entry)
}

func insertEntry(ctx context.Context, queries *db.Queries, companyID uuid.UUID, actorID *uuid.UUID, entry Entry) error {
	if entry.Details == nil {
		entry.Details = map[string]string{}
	}
	details, err := json.Marshal(entry.Details)
	if err != nil {
		return fmt.Errorf("encode details of %q: %w", entry.Action, err)
	}
	err = queries.CreateAuditEntry(ctx, db.CreateAuditEntryParams{
		CompanyID:  companyID,
		ActorID:    actorID,
		Action:     entry.Action,
		EmployeeID: entry.EmployeeID,
		RecordID:   entry.RecordID,
		Details:    details,
	})
	if err != nil {
		return fmt.Errorf("record audit entry %q: %w", entry.Action, err)
	}
	return nil
}
