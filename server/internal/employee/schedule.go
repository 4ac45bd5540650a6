package employee

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/leave"
	"staffnook/server/internal/postgres"
)

// UpdateSchedule sets an employee's working days and holiday calendar, and recounts their leave.
func (h *Handler) UpdateSchedule(ctx context.Context, request api.UpdateScheduleRequestObject) (api.UpdateScheduleResponseObject, error) {
	principal, isPreview := access.GetPrincipal(ctx), request.Params.Preview
	var recount api.LeaveRecount
	err := postgres.RunOrPreview(ctx, h.pool, isPreview, func(queries *db.Queries) error {
		employee, err := leave.LockEmployee(ctx, queries, principal.CompanyID, request.ID)
		if err != nil {
			return err
		}
		if employee.Status == db.EmployeeStatusLeft {
			return errEmployeeLeft
		}
		err = queries.SetEmployeeSchedule(ctx, db.SetEmployeeScheduleParams{
			CompanyID:         principal.CompanyID,
			ID:                request.ID,
			WorkingDays:       slices.Sorted(slices.Values(request.Body.WorkingDays)),
			HolidayCalendarID: request.Body.HolidayCalendarID,
		})
		if err != nil {
			return ExplainWriteError(err)
		}
		change := leave.EmployeeChange{CompanyID: principal.CompanyID, Today: principal.Today, EmployeeIDs: []uuid.UUID{request.ID}}
		if recount, err = leave.RecountEmployees(ctx, queries, change); err != nil {
			return err
		}
		return recordAction(ctx, queries, "employee.schedule_changed", request.ID)
	})
	if err == nil && !isPreview {
		h.publishChange(ctx)
		leave.PublishCompanyChange(ctx, h.publisher, principal.CompanyID)
	}
	return api.UpdateSchedule200JSONResponse(recount), err
}

// SuggestAllowance returns the default allowance, pro rata for a joiner's start date and working week.
func (h *Handler) SuggestAllowance(ctx context.Context, request api.SuggestAllowanceRequestObject) (api.SuggestAllowanceResponseObject, error) {
	principal, startDate := access.GetPrincipal(ctx), request.Params.StartDate.Time
	company, err := h.queries.GetCompany(ctx, principal.CompanyID)
	if err != nil {
		return nil, fmt.Errorf("get company: %w", err)
	}
	year, halfDays := SuggestHalfDays(company, startDate, request.Params.WorkingDayCount, principal.Today)
	return api.SuggestAllowance200JSONResponse{EntitledDays: leave.ToDays(halfDays), YearEnd: dates.ToAPI(year.End)}, nil
}

// SuggestHalfDays returns a joiner's first leave year, which is never a past one, and their share of the default in it.
func SuggestHalfDays(company db.Company, startDate time.Time, workingDayCount int32, today time.Time) (leave.Year, int32) {
	year := leave.FindYear(today, time.Month(company.LeaveYearStartMonth))
	if startDate.After(today) {
		year = leave.FindYear(startDate, time.Month(company.LeaveYearStartMonth))
	}
	fullYearHalfDays := leave.ScaleToWorkingWeek(company.DefaultEntitledHalfDays, workingDayCount)
	return year, leave.CalculateProRataHalfDays(fullYearHalfDays, year, startDate, nil)
}
