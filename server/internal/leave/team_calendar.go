package leave

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
)

const monthLayout = "2006-01"

// GetTeamCalendar returns one month of leave of the employees whose requests go to the caller.
func (h *Handler) GetTeamCalendar(ctx context.Context, request api.GetTeamCalendarRequestObject) (api.GetTeamCalendarResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	month := principal.Today.Format(monthLayout)
	if request.Params.Month != nil {
		month = *request.Params.Month
	}
	firstDate, err := time.Parse(monthLayout, month)
	if err != nil {
		return nil, fmt.Errorf("parse month: %w", err)
	}

	row, err := h.queries.GetTeamCalendar(ctx, db.GetTeamCalendarParams{
		ApproverID: principal.EmployeeID, FirstDate: firstDate, LastDate: firstDate.AddDate(0, 1, -1),
	})
	if err != nil {
		return nil, fmt.Errorf("get team calendar: %w", err)
	}

	calendar := api.GetTeamCalendar200JSONResponse{Month: month, Today: dates.ToAPI(principal.Today), TeamSize: int(row.TeamSize)}
	if err := errors.Join(
		json.Unmarshal(row.Leave, &calendar.Leave),
		json.Unmarshal(row.PublicHolidays, &calendar.PublicHolidays),
	); err != nil {
		return nil, fmt.Errorf("decode team calendar: %w", err)
	}
	return calendar, nil
}
