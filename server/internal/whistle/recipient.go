package whistle

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/apperror"
	"staffnook/server/internal/auth"
	"staffnook/server/internal/db"
	"staffnook/server/internal/postgres"
)

var (
	errNoRecipient       = apperror.Invalid("no_recipient", "no given recipient is an active HR admin of the case's company")
	errLastCaseRecipient = apperror.Invalid("last_case_recipient", "employee is the only recipient of an open case")
)

// RefuseLastRecipient returns a 422 error if an open case would have no reader without admin.
// It runs in the transaction that demotes them or marks them as left.
func RefuseLastRecipient(ctx context.Context, queries *db.Queries, admin db.Employee) error {
	isLast, err := queries.IsLastRecipientOfOpenCase(ctx, admin.ID)
	if err != nil {
		return fmt.Errorf("check for last case recipient: %w", err)
	}
	if isLast {
		return errLastCaseRecipient
	}
	return nil
}

// AddRecipientAsOperator lets the HR admin with email read a case whose recipients are unavailable.
// The case's thread records it.
func AddRecipientAsOperator(ctx context.Context, pool *pgxpool.Pool, caseID uuid.UUID, email string, now time.Time) error {
	return postgres.RunInTransaction(ctx, pool, func(queries *db.Queries) error {
		locked, err := queries.LockCase(ctx, caseID)
		if err != nil {
			return fmt.Errorf("find case %s: %w", caseID, err)
		}
		recipientID, err := queries.GetCaseRecipientIDByEmail(ctx, auth.NormalizeEmail(email))
		if err != nil {
			return fmt.Errorf("find employee %q: %w", email, err)
		}
		today, err := findDate(now, locked.TimeZone)
		if err != nil {
			return err
		}
		entry := db.CreateCaseMessageParams{
			ID: uuid.New(), CompanyID: locked.CompanyID, CaseID: caseID, Kind: db.CaseMessageKindRecipientAdded, CreatedOn: today,
		}
		return addRecipient(ctx, queries, entry, recipientID)
	})
}

// addRecipient stores entry only if recipientID is new to the case.
func addRecipient(ctx context.Context, queries *db.Queries, entry db.CreateCaseMessageParams, recipientID uuid.UUID) error {
	addedCount, err := insertRecipients(ctx, queries, entry.CompanyID, entry.CaseID, recipientID)
	if err != nil || addedCount == 0 {
		return err
	}
	entry.RecipientID = &recipientID
	return insertEntry(ctx, queries, entry)
}

// insertRecipients skips anyone who is no longer an active HR admin, because a reporter chooses from a
// cached list and cannot refresh it anonymously. It returns the number of new recipients.
func insertRecipients(ctx context.Context, queries *db.Queries, companyID, caseID uuid.UUID, employeeIDs ...uuid.UUID) (int64, error) {
	adminIDs, err := queries.LockActiveHRAdmins(ctx, db.LockActiveHRAdminsParams{CompanyID: companyID, EmployeeIds: employeeIDs})
	if err != nil {
		return 0, fmt.Errorf("lock case recipients: %w", err)
	}
	if len(adminIDs) == 0 {
		return 0, errNoRecipient
	}
	addedCount, err := queries.CreateCaseRecipients(ctx, db.CreateCaseRecipientsParams{CompanyID: companyID, CaseID: caseID, EmployeeIds: adminIDs})
	if err != nil {
		return 0, fmt.Errorf("create case recipients: %w", err)
	}
	return addedCount, nil
}
