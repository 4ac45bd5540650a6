package leave

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/api"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
)

const maxRecountItems = 50

// EmployeeChange names the employees whose calendar or working days have changed.
type EmployeeChange struct {
	CompanyID   uuid.UUID
	Today       time.Time
	EmployeeIDs []uuid.UUID
}

// CalendarChange names the dates that have become, or ceased to be, public holidays of a calendar.
type CalendarChange struct {
	CompanyID  uuid.UUID
	Today      time.Time
	CalendarID uuid.UUID
	Dates      []time.Time
}

// RecountEmployees stores the new count of the pending and approved requests that start after today,
// and describes those that changed. Call it after the change, in the same transaction;
// postgres.RunOrPreview turns that into a preview.
//
// It never refuses or cancels: a request may fall to zero days, and a balance below zero.
func RecountEmployees(ctx context.Context, queries *db.Queries, change EmployeeChange) (api.LeaveRecount, error) {
	// With the locks held, a concurrent booking is either listed below or counted after the commit.
	employeeIDs, err := queries.LockEmployeesByID(ctx, db.LockEmployeesByIDParams{CompanyID: change.CompanyID, Ids: change.EmployeeIDs})
	if err != nil {
		return api.LeaveRecount{}, fmt.Errorf("lock employees: %w", err)
	}
	return recountRequests(ctx, queries, db.ListUnstartedLeaveParams{EmployeeIds: employeeIDs, Today: change.Today})
}

// RecountCalendar does the same for the requests that contain one of the changed dates.
func RecountCalendar(ctx context.Context, queries *db.Queries, change CalendarChange) (api.LeaveRecount, error) {
	// Every booking holds this lock shared, so no employee needs to be locked.
	if err := queries.LockPublicHolidays(ctx, change.CompanyID); err != nil {
		return api.LeaveRecount{}, fmt.Errorf("lock public holidays: %w", err)
	}
	employeeIDs, err := queries.ListCalendarEmployeesOnLeave(ctx, db.ListCalendarEmployeesOnLeaveParams{
		CompanyID: change.CompanyID, CalendarID: change.CalendarID, Today: change.Today, Dates: change.Dates,
	})
	if err != nil {
		return api.LeaveRecount{}, fmt.Errorf("list employees on leave: %w", err)
	}
	return recountRequests(ctx, queries, db.ListUnstartedLeaveParams{EmployeeIds: employeeIDs, Today: change.Today, Dates: change.Dates})
}

func recountRequests(ctx context.Context, queries *db.Queries, selection db.ListUnstartedLeaveParams) (api.LeaveRecount, error) {
	requests, err := queries.ListUnstartedLeave(ctx, selection)
	if err != nil {
		return api.LeaveRecount{}, fmt.Errorf("list unstarted leave: %w", err)
	}

	var changes db.SetLeaveHalfDaysParams
	previousHalfDaysByID := map[uuid.UUID]int32{}
	for _, request := range requests {
		halfDays := CountHalfDays(
			Period{StartDate: request.StartDate, EndDate: request.EndDate, HalfStart: request.HalfStart, HalfEnd: request.HalfEnd},
			Schedule{WorkingDays: request.WorkingDays, PublicHolidays: request.FreeDates})
		if halfDays != request.HalfDays {
			changes.Ids, changes.HalfDays = append(changes.Ids, request.ID), append(changes.HalfDays, halfDays)
			previousHalfDaysByID[request.ID] = request.HalfDays
		}
	}
	if err := queries.SetLeaveHalfDays(ctx, changes); err != nil {
		return api.LeaveRecount{}, fmt.Errorf("set leave half days: %w", err)
	}
	recounted, err := queries.ListRecountedLeave(ctx, changes.Ids)
	if err != nil {
		return api.LeaveRecount{}, fmt.Errorf("list recounted leave: %w", err)
	}
	return toAPIRecount(recounted, previousHalfDaysByID), nil
}

// PublishCompanyChange announces a committed change that can alter anyone's balance or calendar.
func PublishCompanyChange(ctx context.Context, publisher *events.Publisher, companyID uuid.UUID) {
	publisher.Publish(ctx, companyID, events.Audience{Everyone: true}, Topic, events.TopicApprovals)
}

func toAPIRecount(rows []db.ListRecountedLeaveRow, previousHalfDaysByID map[uuid.UUID]int32) api.LeaveRecount {
	overdrawnEmployeeIDs := map[uuid.UUID]bool{}
	items := []api.RecountedLeave{}
	for _, row := range rows {
		if row.RemainingHalfDays < 0 {
			overdrawnEmployeeIDs[row.EmployeeID] = true
		}
		if len(items) < maxRecountItems {
			items = append(items, api.RecountedLeave{
				ID:            row.ID,
				Employee:      api.EmployeeRef{ID: row.EmployeeID, FullName: row.FullName},
				StartDate:     dates.ToAPI(row.StartDate),
				EndDate:       dates.ToAPI(row.EndDate),
				PreviousDays:  ToDays(previousHalfDaysByID[row.ID]),
				Days:          ToDays(row.HalfDays),
				RemainingDays: ToDays(row.RemainingHalfDays),
			})
		}
	}
	return api.LeaveRecount{RequestCount: len(rows), OverdrawnCount: len(overdrawnEmployeeIDs), Items: items}
}
