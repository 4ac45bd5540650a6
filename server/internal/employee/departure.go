package employee

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/auth"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/leave"
)

var (
	errEndBeforeStart = apperror.Invalid("end_before_employment", "endDate is before the employee's startDate").WithField("endDate")
	errNotLeft        = apperror.Conflict("not_left", "employee's status is not left")
)

// MarkEmployeeLeft ends an employee's access, cancels their leave after endDate and reassigns their reports.
func (h *Handler) MarkEmployeeLeft(ctx context.Context, request api.MarkEmployeeLeftRequestObject) (api.MarkEmployeeLeftResponseObject, error) {
	endDate, successorID := request.Body.EndDate.Time, request.Body.SuccessorID
	affectedIDs := []*uuid.UUID{&request.ID, successorID}
	err := h.changeEmployee(ctx, request.ID, func(queries *db.Queries, leaver db.Employee) error {
		if leaver.Status == db.EmployeeStatusLeft {
			return errEmployeeLeft
		}
		if endDate.Before(leaver.StartDate) {
			return errEndBeforeStart
		}
		if err := h.checkAdminRemoval(ctx, queries, leaver); err != nil {
			return err
		}
		if err := h.endEmployment(ctx, queries, leaver, endDate); err != nil {
			return err
		}
		reportIDs, err := reassignReports(ctx, queries, leaver, successorID)
		affectedIDs = append(affectedIDs, leaver.ManagerID)
		for _, reportID := range reportIDs {
			affectedIDs = append(affectedIDs, &reportID)
		}
		return err
	})
	if err != nil {
		return nil, err
	}
	h.publishChange(ctx, affectedIDs...)
	detail, err := h.loadDetail(ctx, request.ID)
	return api.MarkEmployeeLeft200JSONResponse(detail), err
}

func (h *Handler) endEmployment(ctx context.Context, queries *db.Queries, leaver db.Employee, endDate time.Time) error {
	if err := queries.MarkEmployeeLeft(ctx, db.MarkEmployeeLeftParams{CompanyID: leaver.CompanyID, ID: leaver.ID, EndDate: endDate}); err != nil {
		return fmt.Errorf("mark employee as left: %w", err)
	}
	if err := RequireActiveAdmin(ctx, queries, leaver.CompanyID); err != nil {
		return err
	}
	if err := auth.RevokeSignIns(ctx, queries, leaver.ID); err != nil {
		return err
	}
	if err := h.removeLeaveAfter(ctx, queries, leaver, endDate); err != nil {
		return err
	}
	return audit.Record(ctx, queries, access.GetPrincipal(ctx), audit.Entry{
		Action: "employee.left", EmployeeID: &leaver.ID, Details: map[string]string{"endDate": dates.Format(endDate)},
	})
}

// removeLeaveAfter cancels the requests that start after endDate, and shortens one that runs past it.
func (h *Handler) removeLeaveAfter(ctx context.Context, queries *db.Queries, leaver db.Employee, endDate time.Time) error {
	if _, err := leave.LockEmployee(ctx, queries, leaver.CompanyID, leaver.ID); err != nil {
		return err
	}
	if err := queries.CancelLeaveAfter(ctx, db.CancelLeaveAfterParams{EmployeeID: leaver.ID, Date: endDate, CancelledAt: h.now()}); err != nil {
		return fmt.Errorf("cancel leave after endDate: %w", err)
	}
	if err := queries.EndAbsencesAt(ctx, db.EndAbsencesAtParams{EmployeeID: leaver.ID, Date: endDate}); err != nil {
		return fmt.Errorf("end absences at endDate: %w", err)
	}
	requests, err := queries.ListLeaveContinuingAfter(ctx, db.ListLeaveContinuingAfterParams{EmployeeID: leaver.ID, Date: endDate})
	if err != nil {
		return fmt.Errorf("list leave that runs past endDate: %w", err)
	}
	for _, request := range requests {
		period := leave.Period{StartDate: request.StartDate, EndDate: endDate, HalfStart: request.HalfStart}
		schedule, err := leave.LoadSchedule(ctx, queries, leaver, period)
		if err != nil {
			return err
		}
		refundedDates, err := queries.ListRefundedLeaveDates(ctx, request.ID)
		if err != nil {
			return fmt.Errorf("list refunded leave dates: %w", err)
		}
		schedule.PublicHolidays = append(schedule.PublicHolidays, refundedDates...)
		err = queries.ShortenLeaveRequest(ctx, db.ShortenLeaveRequestParams{ID: request.ID, EndDate: endDate, HalfDays: leave.CountHalfDays(period, schedule)})
		if err != nil {
			return fmt.Errorf("shorten leave request: %w", err)
		}
	}
	return nil
}

// reassignReports moves the leaver's reports to successorID, or to no manager, and returns their ids.
func reassignReports(ctx context.Context, queries *db.Queries, leaver db.Employee, successorID *uuid.UUID) ([]uuid.UUID, error) {
	if successorID != nil {
		if err := prepareSuccessor(ctx, queries, leaver, *successorID); err != nil {
			return nil, err
		}
	}
	reportIDs, err := queries.ReassignReports(ctx, db.ReassignReportsParams{CompanyID: leaver.CompanyID, ManagerID: leaver.ID, NextManagerID: successorID})
	if err != nil {
		return nil, fmt.Errorf("reassign reports: %w", err)
	}
	for _, reportID := range reportIDs {
		if err := audit.Record(ctx, queries, access.GetPrincipal(ctx), buildManagerEntry(reportID, successorID)); err != nil {
			return nil, err
		}
	}
	return reportIDs, nil
}

// prepareSuccessor moves a successor from within the leaver's team up to the leaver's manager,
// since they would otherwise report to themselves.
func prepareSuccessor(ctx context.Context, queries *db.Queries, leaver db.Employee, successorID uuid.UUID) error {
	if err := prepareManager(ctx, queries, successorID); err != nil {
		return err
	}
	isInTeam, err := isBelow(ctx, queries, successorID, leaver.ID)
	if err != nil || !isInTeam {
		return err
	}
	err = queries.SetEmployeeManager(ctx, db.SetEmployeeManagerParams{CompanyID: leaver.CompanyID, ID: successorID, ManagerID: leaver.ManagerID})
	if err != nil {
		return fmt.Errorf("move successor: %w", err)
	}
	return audit.Record(ctx, queries, access.GetPrincipal(ctx), buildManagerEntry(successorID, leaver.ManagerID))
}

// ReinstateEmployee gives an employee who has left their access back. Cancelled leave and reassigned reports stay as they are.
func (h *Handler) ReinstateEmployee(ctx context.Context, request api.ReinstateEmployeeRequestObject) (api.ReinstateEmployeeResponseObject, error) {
	err := h.changeEmployee(ctx, request.ID, func(queries *db.Queries, employee db.Employee) error {
		if employee.Status != db.EmployeeStatusLeft {
			return errNotLeft
		}
		if err := queries.ReinstateEmployee(ctx, db.ReinstateEmployeeParams{CompanyID: employee.CompanyID, ID: employee.ID}); err != nil {
			return fmt.Errorf("reinstate employee: %w", err)
		}
		return recordAction(ctx, queries, "employee.reinstated", employee.ID)
	})
	if err != nil {
		return nil, err
	}
	h.publishChange(ctx)
	detail, err := h.loadDetail(ctx, request.ID)
	return api.ReinstateEmployee200JSONResponse(detail), err
}
