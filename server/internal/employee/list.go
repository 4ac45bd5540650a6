package employee

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/cursor"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
)

var statusesByFilter = map[api.EmployeeFilter][]string{
	api.EmployeeFilterAll:     {"invited", "active", "left"},
	api.EmployeeFilterCurrent: {"invited", "active"},
	api.EmployeeFilterInvited: {"invited"},
	api.EmployeeFilterActive:  {"active"},
	api.EmployeeFilterLeft:    {"left"},
}

type listKey struct {
	FullName string
	ID       uuid.UUID
}

// ListEmployees returns a page of employees by name.
func (h *Handler) ListEmployees(ctx context.Context, request api.ListEmployeesRequestObject) (api.ListEmployeesResponseObject, error) {
	companyID, params := access.GetPrincipal(ctx).CompanyID, request.Params
	filter := api.EmployeeFilterAll
	if params.Status != nil {
		filter = *params.Status
	}
	rows, nextCursor, err := ListPage(ctx, h.queries, companyID, filter, params.Search, params.Cursor)
	if err != nil {
		return nil, err
	}

	list := api.ListEmployees200JSONResponse{Items: make([]api.EmployeeSummary, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		list.Items[index] = toAPISummary(row)
	}
	if filter == api.EmployeeFilterAll && params.Cursor == nil && params.Search == nil {
		counts, err := h.queries.CountEmployeesByStatus(ctx, companyID)
		if err != nil {
			return nil, fmt.Errorf("count employees: %w", err)
		}
		list.Counts = &api.EmployeeCounts{Active: int(counts.ActiveCount), Invited: int(counts.InvitedCount), Left: int(counts.LeftCount)}
	}
	return list, nil
}

// ListPage returns one page of employees by name, and the cursor of the next. search may be nil.
func ListPage(ctx context.Context, queries *db.Queries, companyID uuid.UUID, filter api.EmployeeFilter, search, encodedCursor *string) ([]db.EmployeeSummary, *string, error) {
	key, err := cursor.Decode(encodedCursor, listKey{})
	if err != nil {
		return nil, nil, err
	}
	var rows []db.EmployeeSummary
	if search == nil {
		rows, err = queries.ListEmployees(ctx, db.ListEmployeesParams{
			CompanyID: companyID, Statuses: statusesByFilter[filter],
			CursorName: key.FullName, CursorID: key.ID, RowLimit: cursor.QueryLimit,
		})
	} else {
		rows, err = queries.SearchEmployees(ctx, db.SearchEmployeesParams{
			CompanyID: companyID, Statuses: statusesByFilter[filter], Search: *search,
			CursorName: key.FullName, CursorID: key.ID, RowLimit: cursor.QueryLimit,
		})
	}
	if err != nil {
		return nil, nil, fmt.Errorf("list employees: %w", err)
	}
	return cursor.SplitPage(rows, func(row db.EmployeeSummary) listKey {
		return listKey{FullName: row.FullName, ID: row.ID}
	})
}

func toAPISummary(row db.EmployeeSummary) api.EmployeeSummary {
	summary := api.EmployeeSummary{
		ID:             row.ID,
		FullName:       row.FullName,
		Email:          row.Email,
		EmployeeNumber: row.EmployeeNumber,
		JobTitle:       row.JobTitle,
		Role:           api.Role(row.Role),
		Status:         api.EmployeeStatus(row.Status),
		StartDate:      dates.ToAPI(row.StartDate),
		ReportCount:    int(row.ReportCount),
	}
	if row.ManagerID != nil {
		summary.Manager = &api.EmployeeRef{ID: *row.ManagerID, FullName: *row.ManagerName}
	}
	return summary
}
