package allowance

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/segmentio/encoding/json"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/employee"
	"staffnook/server/internal/leave"
	"staffnook/server/internal/postgres"
)

// A year has room for 732 half-day requests.
const maxRequestCount = 1000

// ListAllowances returns a page of the current employees with their balances.
func (h *Handler) ListAllowances(ctx context.Context, request api.ListAllowancesRequestObject) (api.ListAllowancesResponseObject, error) {
	principal, params := access.GetPrincipal(ctx), request.Params
	employees, nextCursor, err := employee.ListPage(ctx, h.queries, principal.CompanyID, api.EmployeeFilterCurrent, params.Search, params.Cursor)
	if err != nil {
		return nil, err
	}
	employeeIDs := make([]uuid.UUID, len(employees))
	for index, row := range employees {
		employeeIDs[index] = row.ID
	}
	encoded, err := h.queries.GetLeaveBalances(ctx, db.GetLeaveBalancesParams{
		CompanyID: principal.CompanyID, EmployeeIds: employeeIDs, YearStart: resolveYear(principal, params.YearStart).Start, Today: principal.Today,
	})
	if err != nil {
		return nil, fmt.Errorf("get leave balances: %w", err)
	}
	var balances []api.LeaveBalance
	if err := json.Unmarshal(encoded, &balances); err != nil {
		return nil, fmt.Errorf("decode balances: %w", err)
	}

	items := make([]api.AllowanceSummary, len(employees))
	for index, row := range employees {
		items[index] = api.AllowanceSummary{ID: row.ID, FullName: row.FullName, Balance: balances[index]}
	}
	return api.ListAllowances200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetAllowance returns one employee's leave year.
func (h *Handler) GetAllowance(ctx context.Context, request api.GetAllowanceRequestObject) (api.GetAllowanceResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	year := resolveYear(principal, request.Params.YearStart)
	row, balance, err := loadAllowance(ctx, h.queries, request.ID, year)
	if err != nil {
		return nil, err
	}
	requests, err := h.queries.ListLeaveRequests(ctx, db.ListLeaveRequestsParams{
		EmployeeID: request.ID, YearStart: year.Start, YearEnd: year.End, CursorDate: year.End, CursorID: uuid.Max, RowLimit: maxRequestCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list leave requests: %w", err)
	}

	detail := api.GetAllowance200JSONResponse{
		Employee: api.EmployeeRef{ID: request.ID, FullName: row.FullName},
		Balance:  balance,
		ProRata:  suggestProRata(row, year),
		Requests: make([]api.LeaveRequest, len(requests)),
		Today:    dates.ToAPI(principal.Today),
	}
	for index, stored := range requests {
		detail.Requests[index] = leave.ToAPIRequest(stored.LeaveRequest, stored.DecidedByName)
	}
	return detail, nil
}

// SetAllowance stores one employee's entitled and carried days.
func (h *Handler) SetAllowance(ctx context.Context, request api.SetAllowanceRequestObject) (api.SetAllowanceResponseObject, error) {
	principal, body := access.GetPrincipal(ctx), request.Body
	year := resolveYear(principal, request.Params.YearStart)

	var owner leave.LockedEmployee
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) (err error) {
		if owner, err = leave.LockEmployee(ctx, queries, principal.CompanyID, request.ID); err != nil {
			return err
		}
		_, previous, err := loadAllowance(ctx, queries, request.ID, year)
		if err != nil {
			return err
		}
		err = queries.SetAllowances(ctx, db.SetAllowancesParams{
			CompanyID: principal.CompanyID, YearStart: year.Start, EmployeeIds: []uuid.UUID{request.ID},
			EntitledHalfDays: []int32{leave.ToHalfDays(body.EntitledDays)}, CarriedHalfDays: []int32{leave.ToHalfDays(body.CarriedDays)},
		})
		if err != nil {
			return fmt.Errorf("set allowance: %w", err)
		}
		return audit.Record(ctx, queries, principal, audit.Entry{Action: "allowance.changed", EmployeeID: &request.ID, Details: map[string]string{
			"yearStart":            dates.Format(year.Start),
			"previousEntitledDays": leave.FormatDays(previous.EntitledDays),
			"entitledDays":         leave.FormatDays(body.EntitledDays),
			"previousCarriedDays":  leave.FormatDays(previous.CarriedDays),
			"carriedDays":          leave.FormatDays(body.CarriedDays),
		}})
	})
	if err != nil {
		return nil, err
	}
	leave.PublishChange(ctx, h.publisher, toRequester(owner), false)
	return api.SetAllowance204Response{}, nil
}

func loadAllowance(ctx context.Context, queries *db.Queries, employeeID uuid.UUID, year leave.Year) (db.GetEmployeeAllowanceRow, api.LeaveBalance, error) {
	principal := access.GetPrincipal(ctx)
	var balance api.LeaveBalance
	row, err := queries.GetEmployeeAllowance(ctx, db.GetEmployeeAllowanceParams{
		CompanyID: principal.CompanyID, ID: employeeID, YearStart: year.Start, Today: principal.Today,
	})
	if err == nil {
		err = json.Unmarshal(row.Balance, &balance)
	}
	if err != nil {
		return row, balance, fmt.Errorf("get employee allowance: %w", err)
	}
	return row, balance, nil
}

// suggestProRata returns nil unless the employment covers some, but not all, of year.
func suggestProRata(row db.GetEmployeeAllowanceRow, year leave.Year) *api.ProRataSuggestion {
	first, last := year.Intersect(row.StartDate, row.EndDate)
	if last.Before(first) || (first.Equal(year.Start) && last.Equal(year.End)) {
		return nil
	}
	fullYearHalfDays := leave.ScaleToWorkingWeek(row.DefaultEntitledHalfDays, row.WorkingDayCount)
	return &api.ProRataSuggestion{
		Days:         leave.ToDays(leave.CalculateProRataHalfDays(fullYearHalfDays, year, row.StartDate, row.EndDate)),
		FullYearDays: leave.ToDays(fullYearHalfDays),
		StartDate:    dates.ToAPI(first),
		EndDate:      dates.ToAPI(last),
	}
}
