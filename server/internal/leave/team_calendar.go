package leave

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/segmentio/encoding/json"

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
		Today: principal.Today, HasAbsences: principal.HasModule(api.ModuleSickness),
	})
	if err != nil {
		return nil, fmt.Errorf("get team calendar: %w", err)
	}

	calendar := api.GetTeamCalendar200JSONResponse{Month: month, Today: dates.ToAPI(principal.Today), TeamSize: int(row.TeamSize)}
	var absences []api.TeamLeave
	if err := errors.Join(
		json.Unmarshal(row.Absences, &absences),
		json.Unmarshal(row.Leave, &calendar.Leave),
		json.Unmarshal(row.PublicHolidays, &calendar.PublicHolidays),
	); err != nil {
		return nil, fmt.Errorf("decode team calendar: %w", err)
	}
	calendar.Leave = append(calendar.Leave, absences...)
	slices.SortStableFunc(calendar.Leave, func(a, b api.TeamLeave) int { return a.StartDate.Compare(b.StartDate.Time) })
	return calendar, nil
}
