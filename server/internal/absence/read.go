package absence

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/cursor"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
)

type sortKey struct {
	StartDate time.Time
	ID        uuid.UUID
}

var latestKey = sortKey{StartDate: dates.New(dates.MaxYear+1, time.January, 1)}

// ListAbsences returns a page of the caller's own absences, or of those that they may read.
func (h *Handler) ListAbsences(ctx context.Context, request api.ListAbsencesRequestObject) (api.ListAbsencesResponseObject, error) {
	principal, scope := access.GetPrincipal(ctx), api.AbsenceScopeMine
	if request.Params.Scope != nil {
		scope = *request.Params.Scope
	}
	key, err := cursor.Decode(request.Params.Cursor, latestKey)
	if err != nil {
		return nil, err
	}
	rows, err := h.listRows(ctx, principal, scope, key)
	if err != nil {
		return nil, fmt.Errorf("list absences in scope %s: %w", scope, err)
	}

	items := make([]api.Absence, len(rows))
	for index, row := range rows {
		if items[index], err = Decode(row); err != nil {
			return nil, err
		}
	}
	items, nextCursor, err := cursor.SplitPage(items, func(item api.Absence) sortKey {
		return sortKey{StartDate: item.StartDate.Time, ID: item.ID}
	})
	return api.ListAbsences200JSONResponse{Items: items, NextCursor: nextCursor, Today: dates.ToAPI(principal.Today)}, err
}

func (h *Handler) listRows(ctx context.Context, principal *access.Principal, scope api.AbsenceScope, key sortKey) ([][]byte, error) {
	employeeParams := db.ListOwnAbsencesParams{
		EmployeeID: principal.EmployeeID, Today: principal.Today, CursorDate: key.StartDate, CursorID: key.ID, RowLimit: cursor.QueryLimit,
	}
	companyParams := db.ListCompanyAbsencesParams{
		CompanyID:  principal.CompanyID,
		EmployeeID: principal.EmployeeID, Today: principal.Today, CursorDate: key.StartDate, CursorID: key.ID, RowLimit: cursor.QueryLimit,
	}
	switch {
	case scope == api.AbsenceScopeMine:
		return h.queries.ListOwnAbsences(ctx, employeeParams)
	case scope == api.AbsenceScopeTeam && principal.Role == api.RoleManager:
		return h.queries.ListRoutedAbsences(ctx, db.ListRoutedAbsencesParams(employeeParams))
	case !principal.IsHRAdmin():
		return nil, apperror.ErrAccessDenied
	case scope == api.AbsenceScopeTeam:
		return h.queries.ListCompanyAbsences(ctx, companyParams)
	default:
		return h.queries.ListUnreviewedAbsences(ctx, db.ListUnreviewedAbsencesParams(companyParams))
	}
}

// GetAbsence returns an absence to its owner, the owner's approver or an HR admin.
func (h *Handler) GetAbsence(ctx context.Context, request api.GetAbsenceRequestObject) (api.GetAbsenceResponseObject, error) {
	detail, err := h.loadDetail(ctx, request.ID)
	return api.GetAbsence200JSONResponse(detail), err
}

func (h *Handler) loadDetail(ctx context.Context, id uuid.UUID) (api.AbsenceDetail, error) {
	principal := access.GetPrincipal(ctx)
	row, err := h.queries.GetAbsenceDetail(ctx, db.GetAbsenceDetailParams{CompanyID: principal.CompanyID, ID: id, Today: principal.Today})
	if err != nil {
		return api.AbsenceDetail{}, fmt.Errorf("get absence detail: %w", err)
	}
	stored := row.Absence
	if !mayChange(principal, stored) && !slices.Contains(row.Approvers, principal.EmployeeID) {
		return api.AbsenceDetail{}, apperror.ErrAccessDenied
	}
	absence, err := Decode(row.Encoded)
	return api.AbsenceDetail{
		Absence:     absence,
		CanEdit:     mayChange(principal, stored) && isEditable(stored),
		CanWithdraw: mayChange(principal, stored) && isWithdrawable(principal, stored),
		CanReview:   mayReview(principal, stored) && absence.UnreviewedDays != nil,
		Today:       dates.ToAPI(principal.Today),
	}, err
}

// Decode converts a result of the SQL function absence_json.
func Decode(encoded []byte) (api.Absence, error) {
	var absence api.Absence
	if err := json.Unmarshal(encoded, &absence); err != nil {
		return absence, fmt.Errorf("decode absence: %w", err)
	}
	return absence, nil
}
