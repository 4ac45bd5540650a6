package leave_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

func getPlanner(team *apitest.Team) api.LeavePlanner {
	return apitest.Decode[api.LeavePlanner](team.Get(team.Employee, "/leave-planner"), http.StatusOK)
}

func TestGetLeavePlanner_ReturnsBalancesOfThreeLeaveYears(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{DefaultEntitledDays: 20})
	team.CreateLeave(team.Employee, weekInJune)

	remainingDaysByYear := map[string]float64{}
	for _, balance := range getPlanner(team).Balances {
		remainingDaysByYear[balance.YearStart.String()] = balance.RemainingDays
	}

	assert.Equal(t, map[string]float64{"2026-01-01": 20, "2027-01-01": 15, "2028-01-01": 20}, remainingDaysByYear)
}

func TestGetLeavePlanner_ListsPublicHolidaysOfThoseYears(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreatePublicHoliday(team.Company, "2028-12-31", "Year end")
	team.CreatePublicHoliday(team.Company, "2029-01-01", "New Year")

	assert.Equal(t, []api.PublicHoliday{{Date: apitest.ParseDate("2028-12-31"), Name: "Year end"}}, getPlanner(team).PublicHolidays)
}

func TestGetLeavePlanner_OmitsCancelledRequests(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	cancelLeave(team, team.Employee, team.CreateLeave(team.Employee, weekInJune).ID).RequireStatus(http.StatusOK)
	pending := team.CreateLeave(team.Employee, weekInJune)

	requests := getPlanner(team).Requests

	require.Len(t, requests, 1)
	assert.Equal(t, pending.ID, requests[0].ID)
}

func TestGetLeavePlanner_ShowsColleaguesApprovedDatesWithoutNote(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateApprovedLeave(team.Colleague, apitest.Leave{StartDate: "2027-06-07", Note: "Hospital"})
	team.CreateLeave(team.Colleague, apitest.Leave{StartDate: "2027-06-14"})

	response := team.Get(team.Employee, "/leave-planner")

	date := apitest.ParseDate("2027-06-07")
	expected := []api.AwayPeriod{{Employee: team.Colleague.Ref(), StartDate: date, EndDate: date}}
	assert.Equal(t, expected, apitest.Decode[api.LeavePlanner](response, http.StatusOK).ColleaguesAway)
	assert.NotContains(t, string(response.Body), "Hospital")
}
