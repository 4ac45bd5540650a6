package leave

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/notification"
	"staffnook/server/internal/postgres"
	"staffnook/server/internal/text"
)

// The exported errors also apply to other absences.
var (
	ErrOutsideEmployment     = apperror.Invalid("outside_employment", "startDate or endDate is outside the employment")
	ErrOverlap               = apperror.Invalid("leave_overlap", "dates overlap a pending or approved request")
	errDaysCarriedOver       = apperror.Invalid("days_carried_over", "request needs days that were carried into the next leave year")
	errInsufficientAllowance = apperror.Invalid("insufficient_allowance", "request exceeds the remaining allowance")
)

// LockedEmployee is an employee whose leave no other transaction can add to.
type LockedEmployee struct {
	db.Employee
	LeaveYearStartMonth time.Month
}

// NewRequest is the input of CreateRequest.
type NewRequest struct {
	Period    Period
	ClientID  *uuid.UUID
	Note      *string
	CreatedAt time.Time
}

// CreateLeaveRequest books leave for the caller.
func (h *Handler) CreateLeaveRequest(ctx context.Context, request api.CreateLeaveRequestRequestObject) (api.CreateLeaveRequestResponseObject, error) {
	principal, body := access.GetPrincipal(ctx), request.Body

	var created db.LeaveRequest
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		employee, err := LockEmployee(ctx, queries, principal.CompanyID, principal.EmployeeID)
		if err != nil {
			return err
		}
		created, err = CreateRequest(ctx, queries, employee, NewRequest{
			Period:    Period{StartDate: body.StartDate.Time, EndDate: body.EndDate.Time, HalfStart: body.HalfStart, HalfEnd: body.HalfEnd},
			ClientID:  &body.ClientID,
			Note:      text.TrimToNil(body.Note),
			CreatedAt: h.now(),
		})
		if err != nil {
			return err
		}
		return notification.Send(ctx, queries, principal.CompanyID, h.now(), BuildNotice(notification.LeaveRequested, created, principal.EmployeeID))
	})
	if err == nil {
		PublishChange(ctx, h.publisher, events.NewRequester(principal), false)
		return api.CreateLeaveRequest201JSONResponse(ToAPIRequest(created, nil)), nil
	}

	// A replay always fails, at the latest on the unique clientId. The employee lock has made it
	// wait for a concurrent first attempt, so that attempt's row is visible by now.
	first, lookupErr := h.queries.GetLeaveRequestByClientID(ctx, db.GetLeaveRequestByClientIDParams{
		EmployeeID: principal.EmployeeID, ClientID: body.ClientID,
	})
	if postgres.IsNoRows(lookupErr) {
		return nil, err
	}
	if lookupErr != nil {
		return nil, fmt.Errorf("get leave request by client id: %w", lookupErr)
	}
	return api.CreateLeaveRequest201JSONResponse(ToAPIRequest(first.LeaveRequest, first.DecidedByName)), nil
}

// LockEmployee locks the employee row until the transaction of queries ends, so that concurrent
// writes cannot together exceed the allowance. It also holds off a recount for a changed public holiday.
func LockEmployee(ctx context.Context, queries *db.Queries, companyID, employeeID uuid.UUID) (LockedEmployee, error) {
	row, err := queries.LockLeaveEmployee(ctx, db.LockLeaveEmployeeParams{CompanyID: companyID, ID: employeeID})
	if err != nil {
		return LockedEmployee{}, fmt.Errorf("lock employee: %w", err)
	}
	return LockedEmployee{Employee: row.Employee, LeaveYearStartMonth: time.Month(row.LeaveYearStartMonth)}, nil
}

// LoadSchedule returns the employee's schedule for the dates of period.
func LoadSchedule(ctx context.Context, queries *db.Queries, employee db.Employee, period Period) (Schedule, error) {
	publicHolidays, err := queries.ListPublicHolidayDates(ctx, db.ListPublicHolidayDatesParams{
		CalendarID: employee.HolidayCalendarID, FirstDate: period.StartDate, LastDate: period.EndDate,
	})
	if err != nil {
		return Schedule{}, fmt.Errorf("list public holidays: %w", err)
	}
	return Schedule{WorkingDays: employee.WorkingDays, PublicHolidays: publicHolidays}, nil
}

// CreateRequest checks every booking rule and stores a pending request. After an error the caller
// must roll back, because the allowance is checked after the insert.
func CreateRequest(ctx context.Context, queries *db.Queries, employee LockedEmployee, request NewRequest) (db.LeaveRequest, error) {
	period := request.Period
	schedule, err := LoadSchedule(ctx, queries, employee.Employee, period)
	if err != nil {
		return db.LeaveRequest{}, err
	}
	if err := ValidatePeriod(period, schedule, employee.LeaveYearStartMonth); err != nil {
		return db.LeaveRequest{}, err
	}
	if !IsWithinEmployment(period, employee.Employee) {
		return db.LeaveRequest{}, ErrOutsideEmployment
	}
	hasAbsence, err := queries.HasPlannedAbsenceDuring(ctx, db.HasPlannedAbsenceDuringParams{
		EmployeeID: employee.ID, FirstDate: period.StartDate, LastDate: period.EndDate,
	})
	if err != nil {
		return db.LeaveRequest{}, fmt.Errorf("find overlapping absence: %w", err)
	}
	if hasAbsence {
		return db.LeaveRequest{}, ErrOverlap
	}

	created, err := queries.CreateLeaveRequest(ctx, db.CreateLeaveRequestParams{
		CompanyID:  employee.CompanyID,
		EmployeeID: employee.ID,
		ClientID:   request.ClientID,
		StartDate:  period.StartDate,
		EndDate:    period.EndDate,
		HalfStart:  period.HalfStart,
		HalfEnd:    period.HalfEnd,
		HalfDays:   CountHalfDays(period, schedule),
		Note:       request.Note,
		CreatedAt:  request.CreatedAt,
	})
	if postgres.IsConstraintViolation(err, "leave_requests_no_overlap") {
		return db.LeaveRequest{}, ErrOverlap
	}
	if err != nil {
		return db.LeaveRequest{}, fmt.Errorf("create leave request: %w", err)
	}
	return created, checkAllowance(ctx, queries, employee, FindYear(period.StartDate, employee.LeaveYearStartMonth))
}

// IsWithinEmployment reports whether the employee is employed on every date of period.
func IsWithinEmployment(period Period, employee db.Employee) bool {
	endsInTime := employee.EndDate == nil || !period.EndDate.After(*employee.EndDate)
	return endsInTime && !period.StartDate.Before(employee.StartDate)
}

func checkAllowance(ctx context.Context, queries *db.Queries, employee LockedEmployee, year Year) error {
	balance, err := queries.GetRemainingHalfDays(ctx, db.GetRemainingHalfDaysParams{
		CompanyID: employee.CompanyID, EmployeeID: employee.ID, YearStart: year.Start,
	})
	if err != nil {
		return fmt.Errorf("get remaining half days: %w", err)
	}
	if balance.RemainingHalfDays < 0 {
		return errInsufficientAllowance
	}
	if balance.RemainingHalfDays < balance.CarriedForwardHalfDays {
		return errDaysCarriedOver
	}
	return nil
}
