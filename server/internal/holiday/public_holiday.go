package holiday

import (
	"context"
	"fmt"
	"strconv"
	"strings"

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

// CreatePublicHoliday adds a date to a calendar.
func (h *Handler) CreatePublicHoliday(ctx context.Context, request api.CreatePublicHolidayRequestObject) (api.CreatePublicHolidayResponseObject, error) {
	params := db.CreatePublicHolidayParams{
		CompanyID: access.GetPrincipal(ctx).CompanyID, CalendarID: request.ID, Date: request.Body.Date.Time, Name: strings.TrimSpace(request.Body.Name),
	}
	recount, err := h.changeHoliday(ctx, request.Params.Preview, "public_holiday.created", func(queries *db.Queries) (db.PublicHoliday, error) {
		return queries.CreatePublicHoliday(ctx, params)
	})
	return api.CreatePublicHoliday200JSONResponse(recount), err
}

// UpdatePublicHoliday moves or renames a date.
func (h *Handler) UpdatePublicHoliday(ctx context.Context, request api.UpdatePublicHolidayRequestObject) (api.UpdatePublicHolidayResponseObject, error) {
	params := db.UpdatePublicHolidayParams{
		CompanyID: access.GetPrincipal(ctx).CompanyID, ID: request.ID, Date: request.Body.Date.Time, Name: strings.TrimSpace(request.Body.Name),
	}
	recount, err := h.changeHoliday(ctx, request.Params.Preview, "public_holiday.updated", func(queries *db.Queries) (db.PublicHoliday, error) {
		return queries.UpdatePublicHoliday(ctx, params)
	})
	return api.UpdatePublicHoliday200JSONResponse(recount), err
}

// DeletePublicHoliday removes a date.
func (h *Handler) DeletePublicHoliday(ctx context.Context, request api.DeletePublicHolidayRequestObject) (api.DeletePublicHolidayResponseObject, error) {
	params := db.DeletePublicHolidayParams{CompanyID: access.GetPrincipal(ctx).CompanyID, ID: request.ID}
	recount, err := h.changeHoliday(ctx, request.Params.Preview, "public_holiday.deleted", func(queries *db.Queries) (db.PublicHoliday, error) {
		return queries.DeletePublicHoliday(ctx, params)
	})
	return api.DeletePublicHoliday200JSONResponse(recount), err
}

// changeHoliday runs change and recounts the requests of everyone on the holiday's calendar.
func (h *Handler) changeHoliday(ctx context.Context, isPreview bool, action string, change func(*db.Queries) (db.PublicHoliday, error)) (api.LeaveRecount, error) {
	principal := access.GetPrincipal(ctx)
	var recount api.LeaveRecount
	err := postgres.RunOrPreview(ctx, h.pool, isPreview, func(queries *db.Queries) error {
		holiday, err := change(queries)
		if postgres.IsConstraintViolation(err, "public_holidays_calendar_id_date_key") {
			return errDateTaken
		}
		if err != nil {
			return fmt.Errorf("change public holiday (%s): %w", action, err)
		}
		recount, err = leave.RecountRequests(ctx, queries, leave.RecountScope{
			CompanyID: principal.CompanyID, Today: principal.Today, CalendarID: &holiday.CalendarID,
		})
		if err != nil {
			return err
		}
		return audit.Record(ctx, queries, principal, audit.Entry{Action: action, RecordID: &holiday.ID, Details: map[string]string{
			"date": dates.Format(holiday.Date), "requestCount": strconv.Itoa(recount.RequestCount),
		}})
	})
	if err == nil && !isPreview {
		leave.PublishCompanyChange(ctx, h.publisher, principal.CompanyID)
	}
	return recount, err
}
