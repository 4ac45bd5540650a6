package approval

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/postgres"
	"staffnook/server/internal/text"
)

var (
	errOwnRequest     = apperror.Forbidden("own_request", "caller may not decide their own request")
	errAlreadyDecided = apperror.Conflict("already_decided", "request is no longer pending, or has a later version")
	errReasonRequired = apperror.Invalid("reason_required", "reason is required when decision is reject").WithField("reason")
)

// GetApproval returns a request to its approver, its decider or an HR admin.
func (h *Handler) GetApproval(ctx context.Context, request api.GetApprovalRequestObject) (api.GetApprovalResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	stored, kind, err := h.findRequest(ctx, principal, request.ID)
	if err != nil {
		return nil, err
	}
	mayDecide := authorizeDecision(principal, stored) == nil
	isDecider := stored.DecidedBy != nil && *stored.DecidedBy == principal.EmployeeID
	if !mayDecide && !isDecider && !principal.IsHRAdmin() {
		return nil, apperror.ErrAccessDenied
	}

	approval, err := kind.get(ctx, h.queries, principal, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetApproval200JSONResponse{
		Approval: approval, CanDecide: mayDecide && stored.IsPending, Today: dates.ToAPI(principal.Today),
	}, nil
}

// DecideApproval approves or rejects a pending request.
func (h *Handler) DecideApproval(ctx context.Context, request api.DecideApprovalRequestObject) (api.DecideApprovalResponseObject, error) {
	result, err := h.decideRequest(ctx, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.DecideApproval200JSONResponse(*result), nil
}

// ApproveRequests approves each request in its own transaction, so that a refused one blocks no other.
func (h *Handler) ApproveRequests(ctx context.Context, request api.ApproveRequestsRequestObject) (api.ApproveRequestsResponseObject, error) {
	outcomes := make([]api.ApprovalOutcome, len(request.Body.Items))
	for index, item := range request.Body.Items {
		outcomes[index].ID = item.ID
		_, err := h.decideRequest(ctx, item.ID, api.ApprovalDecision{Decision: api.ApprovalDecisionDecisionApprove, Version: item.Version})
		if postgres.IsNoRows(err) {
			err = apperror.ErrNotFound
		}
		if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
			outcomes[index].ErrorCode = &refusal.Code
		} else if err != nil {
			return nil, err
		}
	}
	return api.ApproveRequests200JSONResponse{Items: outcomes}, nil
}

func (h *Handler) decideRequest(ctx context.Context, id uuid.UUID, body api.ApprovalDecision) (*api.ApprovalResult, error) {
	principal := access.GetPrincipal(ctx)
	stored, kind, err := h.findRequest(ctx, principal, id)
	if err != nil {
		return nil, err
	}
	if err := authorizeDecision(principal, stored); err != nil {
		return nil, err
	}

	status, reason := api.ApprovalResultStatusApproved, text.TrimToNil(body.Reason)
	if body.Decision == api.ApprovalDecisionDecisionReject {
		if reason == nil {
			return nil, errReasonRequired
		}
		status = api.ApprovalResultStatusRejected
	}

	err = postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		return kind.decide(ctx, queries, principal, decision{requestID: id, status: status, reason: reason, version: body.Version, decidedAt: h.now()})
	})
	if postgres.IsNoRows(err) {
		return nil, errAlreadyDecided
	}
	if err != nil {
		return nil, fmt.Errorf("decide %s request: %w", stored.Kind, err)
	}
	requester := events.Requester{CompanyID: principal.CompanyID, EmployeeID: stored.EmployeeID, ManagerID: stored.ManagerID}
	kind.publish(ctx, h.publisher, requester, status == api.ApprovalResultStatusApproved)
	return &api.ApprovalResult{ID: id, Kind: api.ApprovalKind(stored.Kind), Status: status}, nil
}

// findRequest checks the module too: these operations declare none, because it depends on the kind.
func (h *Handler) findRequest(ctx context.Context, principal *access.Principal, id uuid.UUID) (db.GetApprovalRequestRow, kind, error) {
	stored, err := h.queries.GetApprovalRequest(ctx, db.GetApprovalRequestParams{CompanyID: principal.CompanyID, ID: id})
	if err != nil {
		return stored, kind{}, fmt.Errorf("get approval request: %w", err)
	}
	requestKind := kinds[api.ApprovalKind(stored.Kind)]
	if !principal.HasModule(requestKind.module) {
		return stored, kind{}, apperror.ErrModuleDisabled
	}
	return stored, requestKind, nil
}

// authorizeDecision admits any HR admin besides the approver, so that an absent manager blocks nobody.
func authorizeDecision(principal *access.Principal, request db.GetApprovalRequestRow) error {
	if request.EmployeeID == principal.EmployeeID {
		return errOwnRequest
	}
	if !principal.IsHRAdmin() && !slices.Contains(request.Approvers, principal.EmployeeID) {
		return apperror.ErrAccessDenied
	}
	return nil
}
