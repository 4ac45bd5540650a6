package allowance_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/db"
)

const (
	lastYear = "2026-01-01"
	thisYear = "2027-01-01"
	nextYear = "2028-01-01"
)

var workWeek = apitest.Leave{StartDate: "2027-06-07", EndDate: "2027-06-11"}

func listAllowances(team *apitest.Team, query string) api.AllowanceList {
	return apitest.Decode[api.AllowanceList](team.Get(team.Admin, "/allowances?"+query), http.StatusOK)
}

func listAuditActions(team *apitest.Team) []string {
	return apitest.QueryValue[[]string](team.Server, `SELECT ARRAY(SELECT action FROM audit_entries ORDER BY id)`)
}

func TestListAllowances_PairsEachCurrentEmployeeWithTheirBalance(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateEmployee(team.Company, apitest.Employee{Status: db.EmployeeStatusLeft, EndDate: "2027-02-01"})
	team.CreateLeave(team.Employee, workWeek)

	var actual []string
	for _, item := range listAllowances(team, "").Items {
		actual = append(actual, fmt.Sprint(item.FullName, " ", item.Balance.RemainingDays))
	}

	assert.Equal(t, []string{"Carl Colleague 20", "Erin Employee 15", "Hana Admin 20", "Max Manager 20"}, actual)
}

func TestListAllowances_FiltersBySearch(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	items := listAllowances(team, "search=erin").Items

	require.Len(t, items, 1)
	assert.Equal(t, team.Employee.ID, items[0].ID)
}

func TestListAllowances_ContinuesAtCursor(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	for range 27 {
		team.CreateEmployee(team.Company, apitest.Employee{})
	}

	secondPage := listAllowances(team, "cursor="+*listAllowances(team, "").NextCursor)

	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, team.Manager.ID, secondPage.Items[0].ID)
}

func TestGetAllowance_SuggestsProRataOnlyInYearOfJoining(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	joiner := team.CreateEmployee(team.Company, apitest.Employee{StartDate: "2027-07-01"})
	getSuggestion := func(year string) *api.ProRataSuggestion {
		return apitest.Decode[api.AllowanceDetail](team.Get(team.Admin, "/allowances/"+joiner.ID.String()+"?yearStart="+year), http.StatusOK).ProRata
	}

	expected := &api.ProRataSuggestion{Days: 10.5, FullYearDays: 20, StartDate: apitest.ParseDate("2027-07-01"), EndDate: apitest.ParseDate("2027-12-31")}
	assert.Equal(t, []*api.ProRataSuggestion{nil, expected, nil}, []*api.ProRataSuggestion{getSuggestion(lastYear), getSuggestion(thisYear), getSuggestion(nextYear)})
}

func TestSetAllowance_ChangesOnlyThatLeaveYear(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{LeaveYearStartMonth: 4})

	team.SetAllowance(team.Employee, "2027-06-01", api.AllowanceInput{EntitledDays: 25.5, CarriedDays: 2})

	assert.InDelta(t, 27.5, team.GetBalance(team.Employee, "2028-03-31").RemainingDays, 0)
	assert.InDelta(t, 20, team.GetBalance(team.Employee, "2027-03-31").RemainingDays, 0)
}

func TestSetAllowance_Returns422ForQuarterDay(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	response := team.Send(team.Admin, http.MethodPut, "/allowances/"+team.Employee.ID.String(), api.AllowanceInput{EntitledDays: 20.25})

	response.RequireError(http.StatusUnprocessableEntity, "validation_failed")
}

func TestSetAllowance_AuditsPreviousAndNewFigures(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	team.SetAllowance(team.Employee, thisYear, api.AllowanceInput{EntitledDays: 22.5, CarriedDays: 1})

	assert.JSONEq(t,
		`{"yearStart":"2027-01-01","previousEntitledDays":"20","entitledDays":"22.5","previousCarriedDays":"0","carriedDays":"1"}`,
		apitest.QueryValue[string](team.Server, `SELECT details::text FROM audit_entries WHERE employee_id = $1`, team.Employee.ID))
}

func TestSetAllowance_PublishesToEmployeeButNotColleague(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	employee, colleague := team.Subscribe(team.Employee), team.Subscribe(team.Colleague)

	team.SetAllowance(team.Employee, thisYear, api.AllowanceInput{EntitledDays: 25})

	assert.Contains(t, employee.ReadTopics(), "leave")
	assert.Empty(t, colleague.ReadTopics())
}
