package leave

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/segmentio/encoding/json"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
)

// GetLeavePlanner returns what the app needs to preview a request in the previous, current or next leave year.
func (h *Handler) GetLeavePlanner(ctx context.Context, _ api.GetLeavePlannerRequestObject) (api.GetLeavePlannerResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	planner, err := LoadPlanner(ctx, h.queries, principal, principal.EmployeeID)
	return api.GetLeavePlanner200JSONResponse(planner), err
}

// LoadPlanner returns the planner of an employee of principal's company. The caller checks access.
func LoadPlanner(ctx context.Context, queries *db.Queries, principal *access.Principal, employeeID uuid.UUID) (api.LeavePlanner, error) {
	currentYear := FindYear(principal.Today, principal.LeaveYearStartMonth)
	previousYear, nextYear := currentYear.AddYears(-1), currentYear.AddYears(1)

	row, err := queries.GetLeavePlanner(ctx, db.GetLeavePlannerParams{
		CompanyID:  principal.CompanyID,
		EmployeeID: employeeID,
		Today:      principal.Today,
		YearStarts: []time.Time{previousYear.Start, currentYear.Start, nextYear.Start},
		FirstDate:  previousYear.Start,
		LastDate:   nextYear.End,
	})
	if err != nil {
		return api.LeavePlanner{}, fmt.Errorf("get leave planner: %w", err)
	}
	requests, err := listPlannedLeave(ctx, queries, employeeID, previousYear.Start)
	if err != nil {
		return api.LeavePlanner{}, err
	}

	planner := api.LeavePlanner{
		Today:               dates.ToAPI(principal.Today),
		WorkingDays:         row.WorkingDays,
		LeaveYearStartMonth: int(principal.LeaveYearStartMonth),
		EmploymentStartDate: dates.ToAPI(row.StartDate),
		EmploymentEndDate:   dates.ToOptionalAPI(row.EndDate),
		Requests:            requests,
	}
	if err := errors.Join(
		json.Unmarshal(row.PublicHolidays, &planner.PublicHolidays),
		json.Unmarshal(row.Balances, &planner.Balances),
		json.Unmarshal(row.ColleaguesAway, &planner.ColleaguesAway),
	); err != nil {
		return api.LeavePlanner{}, fmt.Errorf("decode leave planner: %w", err)
	}
	return planner, nil
}

func listPlannedLeave(ctx context.Context, queries *db.Queries, employeeID uuid.UUID, firstDate time.Time) ([]api.PlannedLeave, error) {
	rows, err := queries.ListPlannedLeave(ctx, db.ListPlannedLeaveParams{EmployeeID: employeeID, FirstDate: firstDate})
	if err != nil {
		return nil, fmt.Errorf("list planned leave: %w", err)
	}
	requests := make([]api.PlannedLeave, len(rows))
	for index, row := range rows {
		requests[index] = api.PlannedLeave{
			ID:        row.ID,
			ClientID:  row.ClientID,
			StartDate: dates.ToAPI(row.StartDate),
			EndDate:   dates.ToAPI(row.EndDate),
			HalfStart: row.HalfStart,
			HalfEnd:   row.HalfEnd,
			Status:    api.LeaveStatus(row.Status),
		}
	}
	return requests, nil
}
