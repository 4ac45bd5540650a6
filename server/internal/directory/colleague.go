package directory

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/cursor"
	"staffnook/server/internal/db"
)

const maxReportCount = 100

type listKey struct {
	FullName string
	ID       uuid.UUID
}

// ListColleagues returns a page of current employees by name.
func (h *Handler) ListColleagues(ctx context.Context, request api.ListColleaguesRequestObject) (api.ListColleaguesResponseObject, error) {
	key, err := cursor.Decode(request.Params.Cursor, listKey{})
	if err != nil {
		return nil, err
	}
	rows, err := h.queryColleagues(ctx, request.Params.Search, key)
	if err != nil {
		return nil, fmt.Errorf("list colleagues: %w", err)
	}
	rows, nextCursor, err := cursor.SplitPage(rows, func(row db.ListColleaguesRow) listKey {
		return listKey{FullName: row.Colleague.FullName, ID: row.Colleague.ID}
	})
	if err != nil {
		return nil, err
	}
	items := make([]api.Colleague, len(rows))
	for index, row := range rows {
		items[index] = h.toAPIColleague(row.Colleague, row.IsAway)
	}
	return api.ListColleagues200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetColleague returns a listed employee with their manager and reports.
func (h *Handler) GetColleague(ctx context.Context, request api.GetColleagueRequestObject) (api.GetColleagueResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	rows, err := h.queries.ListColleagueRelations(ctx, db.ListColleagueRelationsParams{
		CompanyID: principal.CompanyID, ID: request.ID, Today: principal.Today, Modules: principal.ListModuleNames(), ReportLimit: maxReportCount + 1,
	})
	if err != nil {
		return nil, fmt.Errorf("list relations of colleague: %w", err)
	}
	subjectIndex := slices.IndexFunc(rows, func(row db.ListColleagueRelationsRow) bool { return row.Colleague.ID == request.ID })
	if subjectIndex < 0 {
		return nil, apperror.ErrNotFound
	}
	managerID := rows[subjectIndex].Colleague.ManagerID

	detail := api.GetColleague200JSONResponse{Reports: []api.Colleague{}}
	for _, row := range rows {
		colleague := h.toAPIColleague(row.Colleague, row.IsAway)
		switch {
		case colleague.ID == request.ID:
			detail.Colleague = colleague
		case managerID != nil && colleague.ID == *managerID:
			detail.Manager = &colleague
		case len(detail.Reports) < maxReportCount:
			detail.Reports = append(detail.Reports, colleague)
		default:
			detail.HasMoreReports = true
		}
	}
	return detail, nil
}

func (h *Handler) queryColleagues(ctx context.Context, search *string, key listKey) ([]db.ListColleaguesRow, error) {
	principal := access.GetPrincipal(ctx)
	if search == nil {
		return h.queries.ListColleagues(ctx, db.ListColleaguesParams{
			CompanyID: principal.CompanyID, Today: principal.Today, Modules: principal.ListModuleNames(),
			CursorName: key.FullName, CursorID: key.ID, RowLimit: cursor.QueryLimit,
		})
	}
	matches, err := h.queries.SearchColleagues(ctx, db.SearchColleaguesParams{
		CompanyID: principal.CompanyID, Today: principal.Today, Modules: principal.ListModuleNames(), Search: *search,
		CursorName: key.FullName, CursorID: key.ID, RowLimit: cursor.QueryLimit,
	})
	rows := make([]db.ListColleaguesRow, len(matches))
	for index, match := range matches {
		rows[index] = db.ListColleaguesRow(match)
	}
	return rows, err
}

func (h *Handler) toAPIColleague(row db.Colleague, isAway bool) api.Colleague {
	return api.Colleague{
		ID: row.ID, FullName: row.FullName, JobTitle: row.JobTitle, Email: row.Email,
		Phone: row.Phone, PhotoURL: h.createPhotoURL(row.PhotoID), IsAway: isAway,
	}
}
