package holiday

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/leave"
	"staffnook/server/internal/postgres"
)

var errCalendarInUse = apperror.Conflict("calendar_in_use", "calendar is the default or belongs to a current employee")

// ListHolidayCalendars returns every calendar of the company.
func (h *Handler) ListHolidayCalendars(ctx context.Context, _ api.ListHolidayCalendarsRequestObject) (api.ListHolidayCalendarsResponseObject, error) {
	items, err := h.listCalendars(ctx, nil)
	return api.ListHolidayCalendars200JSONResponse{Items: items}, err
}

// GetHolidayCalendar returns a calendar with its dates.
func (h *Handler) GetHolidayCalendar(ctx context.Context, request api.GetHolidayCalendarRequestObject) (api.GetHolidayCalendarResponseObject, error) {
	detail, err := h.loadDetail(ctx, request.ID)
	return api.GetHolidayCalendar200JSONResponse(detail), err
}

// CreateHolidayCalendar adds a calendar that nobody has yet.
func (h *Handler) CreateHolidayCalendar(ctx context.Context, request api.CreateHolidayCalendarRequestObject) (api.CreateHolidayCalendarResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	calendar := NewCalendar{CompanyID: principal.CompanyID, Name: request.Body.Name, RegionCode: request.Body.RegionCode}
	var calendarID uuid.UUID
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) (err error) {
		if calendarID, err = ImportCalendar(ctx, queries, calendar, principal.Today); err != nil {
			return err
		}
		return audit.Record(ctx, queries, principal, audit.Entry{Action: "calendar.created", RecordID: &calendarID})
	})
	if err != nil {
		return nil, err
	}
	h.publisher.Publish(ctx, principal.CompanyID, events.Audience{HRAdmins: true}, leave.Topic)
	detail, err := h.loadDetail(ctx, calendarID)
	return api.CreateHolidayCalendar201JSONResponse(detail), err
}

// RenameHolidayCalendar changes a calendar's name.
func (h *Handler) RenameHolidayCalendar(ctx context.Context, request api.RenameHolidayCalendarRequestObject) (api.RenameHolidayCalendarResponseObject, error) {
	err := h.changeCalendar(ctx, request.ID, "calendar.renamed", func(queries *db.Queries, calendar db.HolidayCalendar) error {
		return queries.RenameHolidayCalendar(ctx, db.RenameHolidayCalendarParams{
			CompanyID: calendar.CompanyID, ID: calendar.ID, Name: strings.TrimSpace(request.Body.Name),
		})
	})
	if postgres.IsConstraintViolation(err, calendarNameConstraint) {
		return nil, errNameTaken
	}
	return api.RenameHolidayCalendar204Response{}, err
}

// SetDefaultHolidayCalendar makes a calendar the one that new employees get.
func (h *Handler) SetDefaultHolidayCalendar(ctx context.Context, request api.SetDefaultHolidayCalendarRequestObject) (api.SetDefaultHolidayCalendarResponseObject, error) {
	err := h.changeCalendar(ctx, request.ID, "calendar.made_default", func(queries *db.Queries, calendar db.HolidayCalendar) error {
		if err := queries.ClearDefaultHolidayCalendar(ctx, calendar.CompanyID); err != nil {
			return err
		}
		return queries.SetDefaultHolidayCalendar(ctx, db.SetDefaultHolidayCalendarParams{CompanyID: calendar.CompanyID, ID: calendar.ID})
	})
	return api.SetDefaultHolidayCalendar204Response{}, err
}

// DeleteHolidayCalendar deletes an unused calendar. Employees who have left do not count as using it.
func (h *Handler) DeleteHolidayCalendar(ctx context.Context, request api.DeleteHolidayCalendarRequestObject) (api.DeleteHolidayCalendarResponseObject, error) {
	err := h.changeCalendar(ctx, request.ID, "calendar.deleted", func(queries *db.Queries, calendar db.HolidayCalendar) error {
		if calendar.IsDefault {
			return errCalendarInUse
		}
		err := queries.MoveLeaversToDefaultCalendar(ctx, db.MoveLeaversToDefaultCalendarParams{CompanyID: calendar.CompanyID, CalendarID: calendar.ID})
		if err != nil {
			return err
		}
		return queries.DeleteHolidayCalendar(ctx, db.DeleteHolidayCalendarParams{CompanyID: calendar.CompanyID, ID: calendar.ID})
	})
	if postgres.IsConstraintViolation(err, "employees_company_id_holiday_calendar_id_fkey") {
		return nil, errCalendarInUse
	}
	return api.DeleteHolidayCalendar204Response{}, err
}

// changeCalendar locks all the company's calendars, so that exactly one stays the default.
func (h *Handler) changeCalendar(ctx context.Context, id uuid.UUID, action string, change func(*db.Queries, db.HolidayCalendar) error) error {
	principal := access.GetPrincipal(ctx)
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		calendars, err := queries.LockHolidayCalendars(ctx, principal.CompanyID)
		if err != nil {
			return err
		}
		index := slices.IndexFunc(calendars, func(calendar db.HolidayCalendar) bool { return calendar.ID == id })
		if index < 0 {
			return apperror.ErrNotFound
		}
		if err := change(queries, calendars[index]); err != nil {
			return err
		}
		return audit.Record(ctx, queries, principal, audit.Entry{Action: action, RecordID: &id})
	})
	if err != nil {
		return fmt.Errorf("change calendar (%s): %w", action, err)
	}
	h.publisher.Publish(ctx, principal.CompanyID, events.Audience{HRAdmins: true}, leave.Topic)
	return nil
}

// listCalendars returns the calendar with id, or all of them if id is nil.
func (h *Handler) listCalendars(ctx context.Context, id *uuid.UUID) ([]api.HolidayCalendar, error) {
	principal := access.GetPrincipal(ctx)
	nextYear := leave.FindYear(principal.Today, time.January).AddYears(1)
	rows, err := h.queries.ListHolidayCalendars(ctx, db.ListHolidayCalendarsParams{
		CompanyID: principal.CompanyID, ID: id, NextYearStart: nextYear.Start, NextYearEnd: nextYear.End,
	})
	if err != nil {
		return nil, fmt.Errorf("list holiday calendars: %w", err)
	}
	calendars := make([]api.HolidayCalendar, len(rows))
	for index, row := range rows {
		calendars[index] = api.HolidayCalendar{
			ID: row.ID, Name: row.Name, IsDefault: row.IsDefault, RegionCode: row.RegionCode,
			EmployeeCount: row.EmployeeCount, LacksNextYear: row.LacksNextYear,
		}
	}
	return calendars, nil
}

func (h *Handler) loadDetail(ctx context.Context, id uuid.UUID) (api.HolidayCalendarDetail, error) {
	principal := access.GetPrincipal(ctx)
	calendars, err := h.listCalendars(ctx, &id)
	if err != nil {
		return api.HolidayCalendarDetail{}, err
	}
	if len(calendars) == 0 {
		return api.HolidayCalendarDetail{}, apperror.ErrNotFound
	}
	rows, err := h.queries.ListCalendarHolidays(ctx, db.ListCalendarHolidaysParams{CompanyID: principal.CompanyID, CalendarID: id})
	if err != nil {
		return api.HolidayCalendarDetail{}, fmt.Errorf("list calendar holidays: %w", err)
	}
	holidays := make([]api.CalendarHoliday, len(rows))
	for index, row := range rows {
		holidays[index] = api.CalendarHoliday{ID: row.ID, Date: dates.ToAPI(row.Date), Name: row.Name}
	}
	return api.HolidayCalendarDetail{Calendar: calendars[0], Holidays: holidays, Today: dates.ToAPI(principal.Today)}, nil
}
