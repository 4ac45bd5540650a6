package holiday_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/holiday"
)

func buildCalendarPath(id uuid.UUID) string {
	return "/holiday-calendars/" + id.String()
}

func createCalendar(team *apitest.Team, regionCode string) api.HolidayCalendarDetail {
	response := team.Post(team.Admin, "/holiday-calendars", api.NewHolidayCalendar{Name: "Branch", RegionCode: regionCode})
	return apitest.Decode[api.HolidayCalendarDetail](response, http.StatusCreated)
}

func getCalendar(team *apitest.Team, id uuid.UUID) api.HolidayCalendarDetail {
	return apitest.Decode[api.HolidayCalendarDetail](team.Get(team.Admin, buildCalendarPath(id)), http.StatusOK)
}

func listDates(detail api.HolidayCalendarDetail) []string {
	var formatted []string
	for _, entry := range detail.Holidays {
		formatted = append(formatted, dates.Format(entry.Date.Time))
	}
	return formatted
}

func runExtendJobIn2028(team *apitest.Team) {
	team.Clock.Set(dates.New(2028, 1, 2))
	team.RunJob(holiday.ExtendJobName)
}

func TestListHolidayRegions_SortsByTranslatedName(t *testing.T) {
	t.Parallel()
	list := apitest.Decode[api.HolidayCountryList](apitest.NewServer(t).Get(nil, "/holiday-regions?locale=de"), http.StatusOK)

	var names []string
	for _, country := range list.Items[:4] {
		names = append(names, country.Name)
	}
	assert.Equal(t, []string{"Australien", "Belgien", "Dänemark", "Deutschland"}, names)
}

func TestCreateCalendar_ImportsTwoYearsBackAndThreeAhead(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	imported := listDates(createCalendar(team, "GB-SCT"))

	assert.Equal(t, []string{"2025-01-01", "2030-12-26"}, []string{imported[0], imported[len(imported)-1]})
}

func TestCreateCalendar_FlagsCalendarWithoutDatesNextYear(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	assert.True(t, createCalendar(team, "").Calendar.LacksNextYear)
}

func TestCreateCalendar_Returns422ForUnknownRegion(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	team.Post(team.Admin, "/holiday-calendars", api.NewHolidayCalendar{Name: "Branch", RegionCode: "GB"}).
		RequireError(http.StatusUnprocessableEntity, "unknown_region")
}

func TestRenameCalendar_Returns422ForNameOfAnother(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	team.Send(team.Admin, http.MethodPut, buildCalendarPath(createCalendar(team, "").Calendar.ID), api.HolidayCalendarRename{Name: " Default "}).
		RequireError(http.StatusUnprocessableEntity, "calendar_name_taken")
}

func TestSetDefaultCalendar_MovesFlagButNoEmployee(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := createCalendar(team, "IE").Calendar.ID

	team.Post(team.Admin, buildCalendarPath(id)+"/make-default", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []api.HolidayCalendar{
		{ID: id, Name: "Branch", RegionCode: new("IE"), IsDefault: true},
		{ID: team.Company.CalendarID, Name: "Default", EmployeeCount: 4, LacksNextYear: true},
	}, apitest.Decode[api.HolidayCalendarList](team.Get(team.Admin, "/holiday-calendars"), http.StatusOK).Items)
}

func TestDeleteCalendar_Returns409ForDefault(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := buildCalendarPath(createCalendar(team, "").Calendar.ID)
	team.Post(team.Admin, path+"/make-default", nil)

	team.Send(team.Admin, http.MethodDelete, path, nil).RequireError(http.StatusConflict, "calendar_in_use")
}

func TestDeleteCalendar_Returns409WhileEmployeeHasIt(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := createCalendar(team, "").Calendar.ID
	team.Exec(`UPDATE employees SET holiday_calendar_id = $1 WHERE id = $2`, id, team.Employee.ID)

	team.Send(team.Admin, http.MethodDelete, buildCalendarPath(id), nil).RequireError(http.StatusConflict, "calendar_in_use")
}

func TestDeleteCalendar_SucceedsWhenOnlyLeaverHasIt(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := createCalendar(team, "IE").Calendar.ID
	team.Exec(`UPDATE employees SET holiday_calendar_id = $1, status = 'left' WHERE id = $2`, id, team.Employee.ID)

	team.Send(team.Admin, http.MethodDelete, buildCalendarPath(id), nil).RequireStatus(http.StatusNoContent)
}

func TestExtendJob_AddsLaterYearWithoutRestoringRemovedDate(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := createCalendar(team, "DE-BY").Calendar.ID
	team.Exec(`DELETE FROM public_holidays WHERE date = '2030-01-06'`)

	runExtendJobIn2028(team)

	actual := listDates(getCalendar(team, id))
	assert.Contains(t, actual, "2031-01-06")
	assert.NotContains(t, actual, "2030-01-06")
}

func TestExtendJob_RecountsLeaveInAddedYear(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.Exec(`UPDATE employees SET holiday_calendar_id = $1`, createCalendar(team, "DE-BY").Calendar.ID)
	team.CreateLeave(team.Employee, apitest.Leave{StartDate: "2031-01-06", EndDate: "2031-01-07"})

	runExtendJobIn2028(team)

	assert.InDelta(t, 1, team.GetBalance(team.Employee, "2031-01-01").PendingDays, 0)
}
