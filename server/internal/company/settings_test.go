package company_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

const (
	fromCurrentYear = api.CompanySettingsInputDefaultAppliesFromCurrentYear
	fromNextYear    = api.CompanySettingsInputDefaultAppliesFromNextYear
)

// putSettings sends the settings of a default apitest.Company, after change.
func putSettings(team *apitest.Team, change func(*api.CompanySettingsInput)) *apitest.Response {
	input := api.CompanySettingsInput{
		TimeZone: "Europe/London", CurrencyDefault: "GBP", LeaveYearStartMonth: 1, DefaultEntitledDays: 20, DefaultAppliesFrom: fromNextYear,
	}
	change(&input)
	return team.Send(team.Admin, http.MethodPut, "/company/settings", input)
}

func putDefault(team *apitest.Team, days float64, appliesFrom api.CompanySettingsInputDefaultAppliesFrom) *apitest.Response {
	return putSettings(team, func(input *api.CompanySettingsInput) {
		input.DefaultEntitledDays, input.DefaultAppliesFrom = days, appliesFrom
	})
}

func putAprilLeaveYear(team *apitest.Team) *apitest.Response {
	return putSettings(team, func(input *api.CompanySettingsInput) { input.LeaveYearStartMonth = 4 })
}

// listEntitledDays returns Employee's allowance in 2026, 2027 and 2028.
func listEntitledDays(team *apitest.Team) []float64 {
	var days []float64
	for year := 2026; year <= 2028; year++ {
		response := team.Get(team.Employee, fmt.Sprintf("/leave-requests?yearStart=%d-01-01", year))
		days = append(days, apitest.Decode[api.LeaveRequestList](response, http.StatusOK).Balance.EntitledDays)
	}
	return days
}

func TestUpdateSettings_AppliesDefaultOnlyFromChosenYear(t *testing.T) {
	for appliesFrom, expected := range map[api.CompanySettingsInputDefaultAppliesFrom][]float64{
		fromCurrentYear: {20, 25, 25},
		fromNextYear:    {20, 20, 25},
	} {
		t.Run(string(appliesFrom), func(t *testing.T) {
			team := apitest.NewTeam(t, apitest.Company{})
			team.Exec(`UPDATE companies SET created_at = '2026-06-01'`)

			putDefault(team, 25, appliesFrom).RequireStatus(http.StatusOK)

			assert.Equal(t, expected, listEntitledDays(team))
		})
	}
}

func TestUpdateSettings_RefusesDefaultBelowBookedLeave(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateLeave(team.Employee, apitest.Leave{StartDate: "2027-06-07", EndDate: "2027-06-11"})

	putDefault(team, 4.5, fromCurrentYear).RequireError(http.StatusUnprocessableEntity, "default_below_booked")
	putDefault(team, 5, fromCurrentYear).RequireStatus(http.StatusOK)
}

func TestUpdateSettings_MovesLeaveYearWhileNoLeaveIsStored(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	assert.EqualValues(t, 4, apitest.Decode[api.CompanySettings](putAprilLeaveYear(team), http.StatusOK).LeaveYearStartMonth)
}

func TestUpdateSettings_RefusesToMoveLeaveYearOnceLeaveIsBooked(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateLeave(team.Employee, apitest.Leave{})

	putAprilLeaveYear(team).RequireError(http.StatusUnprocessableEntity, "leave_year_locked")
}

func TestUpdateSettings_RefusesEitherMoveOrConcurrentBookingAcrossNewBoundary(t *testing.T) {
	server := apitest.NewServer(t)
	for range 20 {
		team := server.CreateTeam(apitest.Company{})
		booking := apitest.Leave{StartDate: "2027-03-31", EndDate: "2027-04-01"}.Body()

		statuses := apitest.SendConcurrently(
			func() *apitest.Response { return putAprilLeaveYear(team) },
			func() *apitest.Response { return team.Post(team.Employee, "/leave-requests", booking) })

		require.Equal(t, http.StatusUnprocessableEntity, statuses[1])
	}
}

func TestUpdateSettings_RefusesUnknownTimeZone(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	for _, timeZone := range []string{"Europe/Atlantis", "Local"} {
		response := putSettings(team, func(input *api.CompanySettingsInput) { input.TimeZone = timeZone })
		response.RequireError(http.StatusUnprocessableEntity, "validation_failed")
	}
}

func TestUpdateSettings_RecordsOnlyChangedSettings(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	putSettings(team, func(input *api.CompanySettingsInput) { input.CurrencyDefault = "EUR" }).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"company.currency_changed"}, listAuditActions(team.Server, team.Admin))
}

func TestListTimeZones_ListsIANANames(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	assert.Contains(t, apitest.Decode[api.TimeZoneList](team.Get(nil, "/time-zones"), http.StatusOK).Items, "America/New_York")
}

func TestUpdateSettings_RefusesTimeZoneThatOnlyGoAccepts(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	response := putSettings(team, func(input *api.CompanySettingsInput) { input.TimeZone = "./Europe/London" })

	actual := response.RequireError(http.StatusUnprocessableEntity, "validation_failed")
	assert.Equal(t, &map[string]string{"timeZone": "invalid"}, actual.Fields)
}
