package absence

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/leave"
	"staffnook/server/internal/notification"
	"staffnook/server/internal/postgres"
)

// A change is one write to an existing absence.
type change struct {
	// auditAction is recorded when an HR admin changes another employee's absence.
	auditAction string
	// isPrivate means that colleagues see no difference.
	isPrivate bool
	// apply runs in a transaction, with the owner locked.
	apply func(queries *db.Queries, stored db.Absence, owner db.Employee) error
}

// UpdateSickness marks the return from sickness, or corrects its dates.
func (h *Handler) UpdateSickness(ctx context.Context, request api.UpdateSicknessRequestObject) (api.UpdateSicknessResponseObject, error) {
	apply := func(queries *db.Queries, sickness db.Absence, owner db.Employee) error {
		if !isEditable(sickness) {
			return errNotEditable
		}
		sickness.StartDate, sickness.EndDate = request.Body.StartDate.Time, dates.FromOptionalAPI(request.Body.EndDate)
		if err := validateDates(sickness, owner, access.GetPrincipal(ctx).Today); err != nil {
			return err
		}
		err := queries.SetAbsenceDates(ctx, db.SetAbsenceDatesParams{
			CompanyID: sickness.CompanyID, ID: sickness.ID, StartDate: sickness.StartDate, EndDate: sickness.EndDate,
		})
		if postgres.IsConstraintViolation(err, overlapConstraint) {
			return errOverlap
		}
		if err != nil {
			return fmt.Errorf("set absence dates: %w", err)
		}
		return h.reconcileReviews(ctx, queries, sickness)
	}
	detail, err := h.applyChange(ctx, request.ID, change{auditAction: "absence.corrected", apply: apply})
	return api.UpdateSickness200JSONResponse(detail), err
}

// WithdrawAbsence cancels a report or a request.
func (h *Handler) WithdrawAbsence(ctx context.Context, request api.WithdrawAbsenceRequestObject) (api.WithdrawAbsenceResponseObject, error) {
	apply := func(queries *db.Queries, stored db.Absence, _ db.Employee) error {
		if !isWithdrawable(access.GetPrincipal(ctx), stored) {
			return errNotEditable
		}
		// The statement checks the status again, since an approver decides without the employee lock.
		rowCount, err := queries.CancelAbsence(ctx, db.CancelAbsenceParams{CompanyID: stored.CompanyID, ID: stored.ID, FromStatus: stored.Status})
		if err != nil {
			return fmt.Errorf("cancel absence: %w", err)
		}
		if rowCount == 0 {
			return errNotEditable
		}
		if err := h.sendNotice(ctx, queries, notification.AbsenceWithdrawn, stored); err != nil {
			return err
		}
		return h.reconcileReviews(ctx, queries, stored)
	}
	detail, err := h.applyChange(ctx, request.ID, change{auditAction: "absence.withdrawn", apply: apply})
	return api.WithdrawAbsence200JSONResponse(detail), err
}

func (h *Handler) applyChange(ctx context.Context, id uuid.UUID, change change) (api.AbsenceDetail, error) {
	principal := access.GetPrincipal(ctx)
	key := db.GetAbsenceParams{CompanyID: principal.CompanyID, ID: id}
	stored, err := h.queries.GetAbsence(ctx, key)
	if err != nil {
		return api.AbsenceDetail{}, fmt.Errorf("get absence: %w", err)
	}
	if !mayChange(principal, stored) {
		return api.AbsenceDetail{}, apperror.ErrAccessDenied
	}

	var owner leave.LockedEmployee
	err = postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) (err error) {
		if owner, err = leave.LockEmployee(ctx, queries, stored.CompanyID, stored.EmployeeID); err != nil {
			return err
		}
		if stored, err = queries.GetAbsence(ctx, key); err != nil {
			return fmt.Errorf("get locked absence: %w", err)
		}
		if err := change.apply(queries, stored, owner.Employee); err != nil || isOwner(principal, stored) {
			return err
		}
		// An entry can never be erased, so it holds neither the type nor the dates.
		return audit.Record(ctx, queries, principal, audit.Entry{Action: change.auditAction, EmployeeID: &owner.ID, RecordID: &id})
	})
	if err != nil {
		return api.AbsenceDetail{}, err
	}
	requester := events.Requester{CompanyID: owner.CompanyID, EmployeeID: owner.ID, ManagerID: owner.ManagerID}
	PublishChange(ctx, h.publisher, requester, stored.Status == db.LeaveStatusApproved && !change.isPrivate)
	return h.loadDetail(ctx, id)
}
