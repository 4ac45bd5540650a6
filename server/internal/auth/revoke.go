package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"staffnook/server/internal/db"
)

// RevokeSignIns signs the employee out of every device and invalidates their mailed links, in the
// transaction behind queries.
func RevokeSignIns(ctx context.Context, queries *db.Queries, employeeID uuid.UUID) error {
	return revokeOtherSignIns(ctx, queries, employeeID, uuid.Nil)
}

// ReplacePassword stores passwordHash, creating the account if needed, and revokes every mailed
// link and every sign-in but keptSignInID. Call it in a transaction.
func ReplacePassword(ctx context.Context, queries *db.Queries, employeeID uuid.UUID, passwordHash string, keptSignInID uuid.UUID) error {
	if err := queries.SetPasswordHash(ctx, db.SetPasswordHashParams{EmployeeID: employeeID, PasswordHash: passwordHash}); err != nil {
		return fmt.Errorf("set password hash: %w", err)
	}
	return revokeOtherSignIns(ctx, queries, employeeID, keptSignInID)
}

// revokeOtherSignIns revokes links first, so that it also sees a sign-in that one of them is starting.
func revokeOtherSignIns(ctx context.Context, queries *db.Queries, employeeID, keptSignInID uuid.UUID) error {
	if err := revokeLinks(ctx, queries, []uuid.UUID{employeeID}, allLinks...); err != nil {
		return err
	}
	if err := queries.RevokeEmployeeSignIns(ctx, db.RevokeEmployeeSignInsParams{EmployeeID: employeeID, KeptSignInID: keptSignInID}); err != nil {
		return fmt.Errorf("revoke sign-ins: %w", err)
	}
	return nil
}
