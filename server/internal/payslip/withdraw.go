package payslip

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/notification"
	"staffnook/server/internal/postgres"
)

// WithdrawPayslip removes a payslip from its owner's app.
func (h *Handler) WithdrawPayslip(ctx context.Context, request api.WithdrawPayslipRequestObject) (api.WithdrawPayslipResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	var ownerID uuid.UUID
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) (err error) {
		ownerID, err = Withdraw(ctx, queries, principal, request.ID)
		return err
	})
	if err != nil {
		return nil, err
	}
	h.publisher.Publish(ctx, principal.CompanyID, events.Audience{EmployeeIDs: []uuid.UUID{ownerID}, HRAdmins: true}, Topic)
	return api.WithdrawPayslip204Response{}, nil
}

// Withdraw deletes a payslip, which releases its PDF, retracts its notification and writes the audit entry. It returns the owner's id.
func Withdraw(ctx context.Context, queries *db.Queries, actor *access.Principal, payslipID uuid.UUID) (uuid.UUID, error) {
	deleted, err := queries.DeletePayslip(ctx, db.DeletePayslipParams{ID: payslipID, CompanyID: actor.CompanyID})
	if err != nil {
		return uuid.Nil, fmt.Errorf("delete payslip: %w", err)
	}
	if err := notification.Retract(ctx, queries, actor.CompanyID, payslipID); err != nil {
		return uuid.Nil, err
	}
	return deleted.EmployeeID, audit.Record(ctx, queries, actor, audit.Entry{
		Action:     "payslip.withdrawn",
		EmployeeID: &deleted.EmployeeID,
		RecordID:   &payslipID,
		Details:    map[string]string{"payDate": dates.Format(deleted.PayDate)},
	})
}
