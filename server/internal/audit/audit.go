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

// RecordAll is Record for any number of entries, with one statement.
func RecordAll(ctx context.Context, queries *db.Queries, actor *access.Principal, entries []Entry) error {
	rows := make([]db.CreateAuditEntriesParams, len(entries))
	for index, entry := range entries {
		rows[index] = db.CreateAuditEntriesParams(buildRow(actor.CompanyID, &actor.EmployeeID, entry))
	}
	if _, err := queries.CreateAuditEntries(ctx, rows); err != nil {
		return fmt.Errorf("record %d audit entries: %w", len(entries), err)
	}
	return nil
}

func insertEntry(ctx context.Context, queries *db.Queries, companyID uuid.UUID, actorID *uuid.UUID, entry Entry) error {
	if err := queries.CreateAuditEntry(ctx, buildRow(companyID, actorID, entry)); err != nil {
		return fmt.Errorf("record audit entry %q: %w", entry.Action, err)
	}
	return nil
}

func buildRow(companyID uuid.UUID, actorID *uuid.UUID, entry Entry) db.CreateAuditEntryParams {
	if entry.Details == nil {
		entry.Details = map[string]string{}
	}
	details, _ := json.Marshal(entry.Details) // A map of strings always encodes.
	return db.CreateAuditEntryParams{
		CompanyID:  companyID,
		ActorID:    actorID,
		Action:     entry.Action,
		EmployeeID: entry.EmployeeID,
		RecordID:   entry.RecordID,
		Details:    details,
	}
}
