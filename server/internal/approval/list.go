package approval

import (
	"context"
	"fmt"

	"github.com/segmentio/encoding/json"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
)

// maxCompanyCount bounds the cost of counting a company's backlog. The app shows it as "99+".
const maxCompanyCount = 100

// ListApprovals returns a page of one kind, with the pending counts of all kinds.
func (h *Handler) ListApprovals(ctx context.Context, request api.ListApprovalsRequestObject) (api.ListApprovalsResponseObject, error) {
	principal, params := access.GetPrincipal(ctx), request.Params
	kind := kinds[api.ApprovalKindLeave]
	if params.Kind != nil {
		kind = kinds[*params.Kind]
	}
	isCompanyScope := params.Scope != nil && *params.Scope == api.ApprovalScopeCompany
	if isCompanyScope && !principal.IsHRAdmin() {
		return nil, apperror.ErrAccessDenied
	}
	if !principal.HasModule(kind.module) {
		return nil, apperror.ErrModuleDisabled
	}

	listPage := kind.listRouted
	if params.State != nil && *params.State == api.ApprovalStateDecided {
		listPage = kind.listDecided
	} else if isCompanyScope {
		listPage = kind.listCompany
	}
	page, err := listPage(ctx, h.queries, principal, params.Cursor)
	if err != nil {
		return nil, err
	}
	counts, err := h.countPending(ctx, principal, isCompanyScope)
	if err != nil {
		return nil, err
	}
	return api.ListApprovals200JSONResponse{
		Items: page.items, NextCursor: page.nextCursor, Counts: counts, Today: dates.ToAPI(principal.Today),
	}, nil
}

func (h *Handler) countPending(ctx context.Context, principal *access.Principal, isCompanyScope bool) (api.ApprovalCounts, error) {
	modules := principal.ListModuleNames()

	var encoded []byte
	var err error
	if isCompanyScope {
		encoded, err = h.queries.CountCompanyApprovals(ctx, db.CountCompanyApprovalsParams{
			CompanyID: principal.CompanyID, ApproverID: principal.EmployeeID, Modules: modules,
			Kinds: listKindNames(), MaxCount: maxCompanyCount,
		})
	} else {
		encoded, err = h.queries.CountRoutedApprovals(ctx, db.CountRoutedApprovalsParams{
			ApproverID: principal.EmployeeID, Modules: modules,
		})
	}
	var counts api.ApprovalCounts
	if err != nil {
		return counts, fmt.Errorf("count pending approvals: %w", err)
	}
	if err := json.Unmarshal(encoded, &counts); err != nil {
		return counts, fmt.Errorf("decode approval counts: %w", err)
	}
	return counts, nil
}

func listKindNames() []string {
	var names []string
	for name := range kinds {
		names = append(names, string(name))
	}
	return names
}
