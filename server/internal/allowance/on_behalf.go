package allowance

import (
	"context"
	"fmt"
	"strings"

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

var errNotCancellable = apperror.Conflict("not_cancellable", "request is neither pending nor approved")

// GetEmployeePlanner returns what the app needs to preview leave for another employee.
func (h *Handler) GetEmployeePlanner(ctx context.Context, request api.GetEmployeePlannerRequestObject) (api.GetEmployeePlannerResponseObject, error) {
	planner, err := leave.LoadPlanner(ctx, h.queries, access.GetPrincipal(ctx), request.ID)
	return api.GetEmployeePlanner200JSONResponse(planner), err
}

// RecordLeave stores approved leave under the rules of any request. Nobody approves their own.
func (h *Handler) RecordLeave(ctx context.Context, request api.RecordLeaveRequestObject) (api.RecordLeaveResponseObject, error) {
	principal, body := access.GetPrincipal(ctx), request.Body
	if request.ID == principal.EmployeeID {
		return nil, apperror.ErrAccessDenied
	}

	var owner leave.LockedEmployee
	var recorded db.LeaveRequest
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) (err error) {
		if owner, err = leave.LockEmployee(ctx, queries, principal.CompanyID, request.ID); err != nil {
			return err
		}
		pending, err := leave.CreateRequest(ctx, queries, owner, leave.NewRequest{
			Period:    leave.Period{StartDate: body.StartDate.Time, EndDate: body.EndDate.Time, HalfStart: body.HalfStart, HalfEnd: body.HalfEnd},
			CreatedAt: h.now(),
		})
		if err != nil {
			return err
		}
		recorded, err = queries.ApproveRecordedLeave(ctx, db.ApproveRecordedLeaveParams{
			CompanyID: principal.CompanyID, ID: pending.ID, DecidedBy: principal.EmployeeID, Reason: strings.TrimSpace(body.Reason),
		})
		if err != nil {
			return fmt.Errorf("approve recorded leave: %w", err)
		}
		notice := leave.BuildNotice(notification.LeaveRecorded, recorded, principal.EmployeeID)
		if err := notification.Send(ctx, queries, principal.CompanyID, h.now(), notice); err != nil {
			return err
		}
		return audit.Record(ctx, queries, principal, buildLeaveEntry("leave.recorded", recorded))
	})
	if err != nil {
		return nil, err
	}
	leave.PublishChange(ctx, h.publisher, toRequester(owner), true)
	return api.RecordLeave201JSONResponse(leave.ToAPIRequest(recorded, nil)), nil
}

// CancelLeaveOnBehalf cancels another employee's request, even one that has been taken.
func (h *Handler) CancelLeaveOnBehalf(ctx context.Context, request api.CancelLeaveOnBehalfRequestObject) (api.CancelLeaveOnBehalfResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	row, err := h.queries.GetLeaveRequest(ctx, db.GetLeaveRequestParams{CompanyID: principal.CompanyID, ID: request.ID})
	if err != nil {
		return nil, fmt.Errorf("get leave request: %w", err)
	}
	stored := row.LeaveRequest
	if stored.EmployeeID == principal.EmployeeID {
		return nil, apperror.ErrAccessDenied
	}

	var cancelled db.CancelLeaveOnBehalfRow
	err = postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) (err error) {
		cancelled, err = queries.CancelLeaveOnBehalf(ctx, db.CancelLeaveOnBehalfParams{
			CompanyID: principal.CompanyID, ID: stored.ID,
			CancelledAt: h.now(), CancelledBy: principal.EmployeeID, Reason: strings.TrimSpace(request.Body.Reason),
		})
		if postgres.IsNoRows(err) {
			return errNotCancellable
		}
		if err != nil {
			return fmt.Errorf("cancel leave on behalf: %w", err)
		}
		notice := leave.BuildNotice(notification.LeaveRevoked, stored, principal.EmployeeID)
		if err := notification.Send(ctx, queries, principal.CompanyID, h.now(), notice); err != nil {
			return err
		}
		return audit.Record(ctx, queries, principal, buildLeaveEntry("leave.cancelled", stored))
	})
	if err != nil {
		return nil, err
	}
	requester := events.Requester{CompanyID: stored.CompanyID, EmployeeID: stored.EmployeeID, ManagerID: cancelled.ManagerID}
	leave.PublishChange(ctx, h.publisher, requester, cancelled.DecidedAt != nil)
	return api.CancelLeaveOnBehalf204Response{}, nil
}

// buildLeaveEntry omits the reason: it is free text, and stays on the request.
func buildLeaveEntry(action string, request db.LeaveRequest) audit.Entry {
	return audit.Entry{Action: action, EmployeeID: &request.EmployeeID, RecordID: &request.ID, Details: map[string]string{
		"startDate": dates.Format(request.StartDate), "endDate": dates.Format(request.EndDate),
	}}
}

func toRequester(owner leave.LockedEmployee) events.Requester {
	return events.Requester{CompanyID: owner.CompanyID, EmployeeID: owner.ID, ManagerID: owner.ManagerID}
}
