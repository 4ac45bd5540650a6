package absence

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/leave"
	"staffnook/server/internal/notification"
	"staffnook/server/internal/postgres"
	"staffnook/server/internal/text"
)

const overlapConstraint = "absences_no_overlap"

// CreateAbsence reports the caller sick, or requests unpaid or parental leave.
func (h *Handler) CreateAbsence(ctx context.Context, request api.CreateAbsenceRequestObject) (api.CreateAbsenceResponseObject, error) {
	principal, body := access.GetPrincipal(ctx), request.Body

	var id uuid.UUID
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		employee, err := leave.LockEmployee(ctx, queries, principal.CompanyID, principal.EmployeeID)
		if err != nil {
			return err
		}
		id, err = queries.GetAbsenceIDByClientID(ctx, db.GetAbsenceIDByClientIDParams{EmployeeID: employee.ID, ClientID: body.ClientID})
		if !postgres.IsNoRows(err) {
			return err // Nil for a replay.
		}
		created, err := h.insertAbsence(ctx, queries, employee.Employee, *body)
		if err != nil {
			return err
		}
		id = created.ID
		if !isSickness(created) {
			return h.sendNotice(ctx, queries, notification.AbsenceRequested, created)
		}
		if err := h.sendNotice(ctx, queries, notification.SicknessReported, created); err != nil {
			return err
		}
		return h.reconcileReviews(ctx, queries, created)
	})
	if err != nil {
		return nil, fmt.Errorf("create absence: %w", err)
	}
	PublishChange(ctx, h.publisher, events.NewRequester(principal), body.Type == api.AbsenceTypeSickness)
	detail, err := h.loadDetail(ctx, id)
	return api.CreateAbsence201JSONResponse(detail), err
}

func (h *Handler) insertAbsence(ctx context.Context, queries *db.Queries, employee db.Employee, body api.NewAbsence) (db.Absence, error) {
	draft := db.Absence{Type: db.AbsenceType(body.Type), StartDate: body.StartDate.Time, EndDate: dates.FromOptionalAPI(body.EndDate)}
	if err := validateDates(draft, employee, access.GetPrincipal(ctx).Today); err != nil {
		return db.Absence{}, err
	}
	status := db.LeaveStatusApproved
	if !isSickness(draft) {
		status = db.LeaveStatusPending
		if err := checkRequestedPeriod(ctx, queries, employee, toPeriod(draft)); err != nil {
			return db.Absence{}, err
		}
	}
	created, err := queries.CreateAbsence(ctx, db.CreateAbsenceParams{
		CompanyID:  employee.CompanyID,
		EmployeeID: employee.ID,
		ClientID:   body.ClientID,
		Type:       draft.Type,
		StartDate:  draft.StartDate,
		EndDate:    draft.EndDate,
		Note:       text.TrimToNil(body.Note),
		Status:     status,
		CreatedAt:  h.now(),
	})
	if postgres.IsConstraintViolation(err, overlapConstraint) {
		return db.Absence{}, errOverlap
	}
	return created, err
}

// checkRequestedPeriod requires a working day, and no holiday on the same dates.
func checkRequestedPeriod(ctx context.Context, queries *db.Queries, employee db.Employee, period leave.Period) error {
	schedule, err := leave.LoadSchedule(ctx, queries, employee, period)
	if err != nil {
		return err
	}
	if leave.CountHalfDays(period, schedule) == 0 {
		return leave.ErrNoWorkingDays
	}
	hasLeave, err := queries.HasLeaveDuring(ctx, db.HasLeaveDuringParams{EmployeeID: employee.ID, FirstDate: period.StartDate, LastDate: period.EndDate})
	if err != nil {
		return fmt.Errorf("find overlapping leave: %w", err)
	}
	if hasLeave {
		return leave.ErrOverlap
	}
	return nil
}
