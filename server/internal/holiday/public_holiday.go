package holiday

import (
	"context"
	"fmt"
	"strconv"
	"strings"
	"time"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/leave"
	"staffnook/server/internal/postgres"
)

var errDateTaken = apperror.Invalid("holiday_date_taken", "calendar already has a holiday on this date").WithField("date")

// holidayChange is the row that was written or deleted. previousDate is zero except for an update.
type holidayChange struct {
	db.PublicHoliday
	previousDate time.Time
}

// CreatePublicHoliday adds a date to a calendar.
func (h *Handler) CreatePublicHoliday(ctx context.Context, request api.CreatePublicHolidayRequestObject) (api.CreatePublicHolidayResponseObject, error) {
	params := db.CreatePublicHolidayParams{
		CompanyID: access.GetPrincipal(ctx).CompanyID, CalendarID: request.ID, Date: request.Body.Date.Time, Name: strings.TrimSpace(request.Body.Name),
	}
	recount, err := h.changeHoliday(ctx, request.Params.Preview, "public_holiday.created", func(queries *db.Queries) (change holidayChange, err error) {
		change.PublicHoliday, err = queries.CreatePublicHoliday(ctx, params)
		return change, err
	})
	return api.CreatePublicHoliday200JSONResponse(recount), err
}

// UpdatePublicHoliday moves or renames a date.
func (h *Handler) UpdatePublicHoliday(ctx context.Context, request api.UpdatePublicHolidayRequestObject) (api.UpdatePublicHolidayResponseObject, error) {
	params := db.UpdatePublicHolidayParams{
		CompanyID: access.GetPrincipal(ctx).CompanyID, ID: request.ID, Date: request.Body.Date.Time, Name: strings.TrimSpace(request.Body.Name),
	}
	recount, err := h.changeHoliday(ctx, request.Params.Preview, "public_holiday.updated", func(queries *db.Queries) (change holidayChange, err error) {
		change.previousDate, err = queries.LockPublicHolidayDate(ctx, db.LockPublicHolidayDateParams{CompanyID: params.CompanyID, ID: params.ID})
		if err != nil {
			return change, err
		}
		change.PublicHoliday, err = queries.UpdatePublicHoliday(ctx, params)
		return change, err
	})
	return api.UpdatePublicHoliday200JSONResponse(recount), err
}

// DeletePublicHoliday removes a date.
func (h *Handler) DeletePublicHoliday(ctx context.Context, request api.DeletePublicHolidayRequestObject) (api.DeletePublicHolidayResponseObject, error) {
	params := db.DeletePublicHolidayParams{CompanyID: access.GetPrincipal(ctx).CompanyID, ID: request.ID}
	recount, err := h.changeHoliday(ctx, request.Params.Preview, "public_holiday.deleted", func(queries *db.Queries) (change holidayChange, err error) {
		change.PublicHoliday, err = queries.DeletePublicHoliday(ctx, params)
		return change, err
	})
	return api.DeletePublicHoliday200JSONResponse(recount), err
}

// changeHoliday runs write and recounts the requests that contain the holiday's new or previous date.
func (h *Handler) changeHoliday(ctx context.Context, isPreview bool, action string, write func(*db.Queries) (holidayChange, error)) (api.LeaveRecount, error) {
	principal := access.GetPrincipal(ctx)
	var recount api.LeaveRecount
	err := postgres.RunOrPreview(ctx, h.pool, isPreview, func(queries *db.Queries) error {
		change, err := write(queries)
		if postgres.IsConstraintViolation(err, "public_holidays_calendar_id_date_key") {
			return errDateTaken
		}
		if err != nil {
			return fmt.Errorf("change public holiday (%s): %w", action, err)
		}
		recount, err = leave.RecountCalendar(ctx, queries, leave.CalendarChange{
			CompanyID: principal.CompanyID, Today: principal.Today, CalendarID: change.CalendarID,
			Dates: []time.Time{change.Date, change.previousDate},
		})
		if err != nil {
			return err
		}
		return audit.Record(ctx, queries, principal, audit.Entry{Action: action, RecordID: &change.ID, Details: map[string]string{
			"date": dates.Format(change.Date), "requestCount": strconv.Itoa(recount.RequestCount),
		}})
	})
	if err == nil && !isPreview {
		leave.PublishCompanyChange(ctx, h.publisher, principal.CompanyID)
	}
	return recount, err
}
