package leave

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/segmentio/encoding/json"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/cursor"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
)

type listKey struct {
	StartDate time.Time
	ID        uuid.UUID
}

// ListLeaveRequests returns a page of the caller's requests in one leave year, with its balance.
func (h *Handler) ListLeaveRequests(ctx context.Context, request api.ListLeaveRequestsRequestObject) (api.ListLeaveRequestsResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	currentYear := FindYear(principal.Today, principal.LeaveYearStartMonth)
	year := currentYear
	if request.Params.YearStart != nil {
		year = FindYear(request.Params.YearStart.Time, principal.LeaveYearStartMonth)
	}

	items, nextCursor, err := h.listRequestPage(ctx, principal.EmployeeID, year, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	summary, err := h.queries.GetLeaveYear(ctx, db.GetLeaveYearParams{
		CompanyID: principal.CompanyID, EmployeeID: principal.EmployeeID, YearStart: year.Start, Today: principal.Today,
	})
	if err != nil {
		return nil, fmt.Errorf("get leave year: %w", err)
	}

	list := api.ListLeaveRequests200JSONResponse{
		Items:      items,
		NextCursor: nextCursor,
		YearStarts: listYearStarts(currentYear, summary.EarliestDate, summary.LatestDate),
		Today:      dates.ToAPI(principal.Today),
	}
	if err := json.Unmarshal(summary.Balance, &list.Balance); err != nil {
		return nil, fmt.Errorf("decode balance: %w", err)
	}
	return list, nil
}

func (h *Handler) listRequestPage(ctx context.Context, employeeID uuid.UUID, year Year, encodedCursor *string) ([]api.LeaveRequest, *string, error) {
	key, err := cursor.Decode(encodedCursor, listKey{StartDate: year.End, ID: uuid.Max})
	if err != nil {
		return nil, nil, err
	}
	rows, err := h.queries.ListLeaveRequests(ctx, db.ListLeaveRequestsParams{
		EmployeeID: employeeID,
		YearStart:  year.Start,
		YearEnd:    year.End,
		CursorDate: key.StartDate,
		CursorID:   key.ID,
		RowLimit:   cursor.QueryLimit,
	})
	if err != nil {
		return nil, nil, fmt.Errorf("list leave requests: %w", err)
	}
	rows, nextCursor, err := cursor.SplitPage(rows, func(row db.ListLeaveRequestsRow) listKey {
		return listKey{StartDate: row.LeaveRequest.StartDate, ID: row.LeaveRequest.ID}
	})
	if err != nil {
		return nil, nil, err
	}

	items := make([]api.LeaveRequest, len(rows))
	for index, row := range rows {
		items[index] = ToAPIRequest(row.LeaveRequest, row.DecidedByName)
	}
	return items, nextCursor, nil
}

// listYearStarts returns the leave years from that of earliestDate to that of latestDate, and at
// least to the one after currentYear.
func listYearStarts(currentYear Year, earliestDate, latestDate time.Time) []types.Date {
	if nextYear := currentYear.AddYears(1); latestDate.Before(nextYear.Start) {
		latestDate = nextYear.Start
	}
	var starts []types.Date
	for year := FindYear(earliestDate, currentYear.Start.Month()); !year.Start.After(latestDate); year = year.AddYears(1) {
		starts = append(starts, dates.ToAPI(year.Start))
	}
	return starts
}
