package leave

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/notification"
	"staffnook/server/internal/postgres"
)

var errNotCancellable = apperror.Conflict("not_cancellable", "request is neither pending nor approved with a future startDate")

// GetLeaveRequest returns a request to its owner, the owner's approver or an HR admin.
func (h *Handler) GetLeaveRequest(ctx context.Context, request api.GetLeaveRequestRequestObject) (api.GetLeaveRequestResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	row, err := h.queries.GetLeaveRequestDetail(ctx, db.GetLeaveRequestDetailParams{
		CompanyID:  principal.CompanyID,
		ID:         request.ID,
		StartMonth: int32(principal.LeaveYearStartMonth),
		Today:      principal.Today,
	})
	if err != nil {
		return nil, fmt.Errorf("get leave request: %w", err)
	}

	stored := row.LeaveRequest
	isOwner := stored.EmployeeID == principal.EmployeeID
	isApprover := row.ApproverID != nil && *row.ApproverID == principal.EmployeeID
	if !isOwner && !isApprover && !principal.IsHRAdmin() {
		return nil, apperror.ErrAccessDenied
	}

	detail := api.GetLeaveRequest200JSONResponse{
		Request:         ToAPIRequest(stored, row.DecidedByName),
		Employee:        api.EmployeeRef{ID: stored.EmployeeID, FullName: row.EmployeeName},
		ReturnDate:      dates.ToAPI(row.ReturnDate),
		CanCancel:       isOwner && slices.Contains(listCancellableStatuses(stored.StartDate, principal.Today), string(stored.Status)),
		CancelledByName: row.CancelledByName,
		Today:           dates.ToAPI(principal.Today),
	}
	if row.ApproverID != nil {
		detail.Approver = &api.EmployeeRef{ID: *row.ApproverID, FullName: *row.ApproverName}
	}
	if err := json.Unmarshal(row.Balance, &detail.Balance); err != nil {
		return nil, fmt.Errorf("decode balance: %w", err)
	}
	return detail, nil
}

// CancelLeaveRequest cancels one of the caller's own requests.
func (h *Handler) CancelLeaveRequest(ctx context.Context, request api.CancelLeaveRequestRequestObject) (api.CancelLeaveRequestResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	row, err := h.queries.GetLeaveRequest(ctx, db.GetLeaveRequestParams{CompanyID: principal.CompanyID, ID: request.ID})
	if err != nil {
		return nil, fmt.Errorf("get leave request: %w", err)
	}
	if row.LeaveRequest.EmployeeID != principal.EmployeeID {
		return nil, apperror.ErrAccessDenied
	}

	var cancelled db.LeaveRequest
	err = postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) (err error) {
		// The statement checks the status, since a decision can commit after the read above.
		cancelled, err = queries.CancelLeaveRequest(ctx, db.CancelLeaveRequestParams{
			CompanyID:    principal.CompanyID,
			ID:           request.ID,
			FromStatuses: listCancellableStatuses(row.LeaveRequest.StartDate, principal.Today),
			CancelledAt:  h.now(),
		})
		if err != nil {
			return err
		}
		return notification.Send(ctx, queries, principal.CompanyID, h.now(), BuildNotice(notification.LeaveCancelled, cancelled, principal.EmployeeID))
	})
	if postgres.IsNoRows(err) {
		return nil, errNotCancellable
	}
	if err != nil {
		return nil, fmt.Errorf("cancel leave request: %w", err)
	}
	wasApproved := cancelled.DecidedAt != nil
	PublishChange(ctx, h.publisher, events.NewRequester(principal), wasApproved)
	return api.CancelLeaveRequest200JSONResponse(ToAPIRequest(cancelled, row.DecidedByName)), nil
}

func listCancellableStatuses(startDate, today time.Time) []string {
	if today.Before(startDate) {
		return []string{string(db.LeaveStatusPending), string(db.LeaveStatusApproved)}
	}
	return []string{string(db.LeaveStatusPending)}
}

// ToAPIRequest converts a stored request for a response.
func ToAPIRequest(request db.LeaveRequest, decidedByName *string) api.LeaveRequest {
	return api.LeaveRequest{
		ID:                 request.ID,
		EmployeeID:         request.EmployeeID,
		ClientID:           request.ClientID,
		StartDate:          dates.ToAPI(request.StartDate),
		EndDate:            dates.ToAPI(request.EndDate),
		HalfStart:          request.HalfStart,
		HalfEnd:            request.HalfEnd,
		Days:               ToDays(request.HalfDays),
		Note:               request.Note,
		Status:             api.LeaveStatus(request.Status),
		DecidedBy:          request.DecidedBy,
		DecidedByName:      decidedByName,
		DecisionReason:     request.DecisionReason,
		DecidedAt:          request.DecidedAt,
		CancelledAt:        request.CancelledAt,
		CancellationReason: request.CancellationReason,
		IsRecorded:         request.IsRecorded,
		CreatedAt:          request.CreatedAt,
	}
}
