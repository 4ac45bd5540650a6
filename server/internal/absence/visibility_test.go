package absence_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

func TestGet_RefusesColleague(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	team.Get(team.Colleague, buildPath(team.CreateAbsence(team.Employee, apitest.Absence{}))).RequireError(http.StatusForbidden, "access_denied")
}

func TestList_ShowsTeamToItsManagerAndHROnly(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	otherManager := team.CreateEmployee(team.Company, apitest.Employee{Role: api.RoleManager})
	team.CreateAbsence(team.Employee, apitest.Absence{})

	assert.Len(t, listAbsences(team, team.Manager, "team"), 1)
	assert.Len(t, listAbsences(team, team.Admin, "team"), 1)
	assert.Empty(t, listAbsences(team, otherManager, "team"))
	team.Get(team.Colleague, "/absences?scope=team").RequireError(http.StatusForbidden, "access_denied")
}

func TestColleagueResponses_AreIdenticalForOpenSicknessAndHoliday(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	readBodies := func() []string {
		return []string{string(team.Get(team.Colleague, "/home").Body), string(team.Get(team.Colleague, "/leave-planner").Body)}
	}
	sickness := team.CreateAbsence(team.Employee, apitest.Absence{StartDate: "2026-12-28"})
	require.Len(t, team.GetHome(team.Colleague).Away, 1)
	actual := readBodies()

	withdrawAbsence(team, team.Employee, sickness).RequireStatus(http.StatusOK)
	team.CreateApprovedLeave(team.Employee, apitest.Leave{StartDate: "2027-03-01"})

	assert.Equal(t, readBodies(), actual)
}

func TestHome_HidesSicknessWithinHoliday(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateApprovedLeave(team.Employee, holidayWeek)
	expected := team.GetHome(team.Colleague).Away

	team.CreateAbsence(team.Employee, twoSickDays)

	assert.Equal(t, expected, team.GetHome(team.Colleague).Away)
}

func TestHome_HidesSicknessWithoutWorkingDay(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreatePublicHoliday(team.Company, "2027-03-01", "St David's Day")
	team.CreateAbsence(team.Employee, apitest.Absence{})

	assert.Empty(t, team.GetHome(team.Colleague).Away)
}

func TestHome_ReturnDateSkipsFollowingAbsence(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateApprovedLeave(team.Employee, holidayWeek)
	request := team.CreateAbsence(team.Employee, apitest.Absence{Type: api.AbsenceTypeUnpaid, StartDate: "2027-03-08", EndDate: "2027-03-09"})
	team.Approve(team.Manager, request.ID).RequireStatus(http.StatusOK)

	assert.Equal(t, new(apitest.ParseDate("2027-03-10")), team.GetHome(team.Colleague).Away[0].ReturnDate)
}

func TestHome_HidesAbsencesWhenModuleIsOff(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateAbsence(team.Employee, apitest.Absence{})

	team.Exec(`UPDATE companies SET enabled_modules = '{leave}'`)

	assert.Empty(t, team.GetHome(team.Colleague).Away)
}

func TestEvents_TellColleagueOnlyTheTopicsOfHoliday(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	manager, colleague := team.Subscribe(team.Manager), team.Subscribe(team.Colleague)

	team.CreateAbsence(team.Employee, apitest.Absence{})

	assert.Contains(t, manager.ReadTopics(), "absence")
	assert.ElementsMatch(t, []string{"leave", "approvals"}, colleague.ReadTopics())
}

func TestTeamCalendar_ShowsType(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateAbsence(team.Employee, apitest.Absence{})

	calendar := apitest.Decode[api.TeamCalendar](team.Get(team.Manager, "/team-calendar"), http.StatusOK)

	require.Len(t, calendar.Leave, 1)
	assert.Equal(t, new(api.AbsenceTypeSickness), calendar.Leave[0].AbsenceType)
}

func TestExport_ListsOpenSicknessWithoutLastDay(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateAbsence(team.Employee, apitest.Absence{StartDate: "2027-02-26"})

	assert.Contains(t, exportLeave(team), ",sickness,2027-02-26,,no,no,2,approved")
}

func TestExport_CutsAbsenceToLeaveYear(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateAbsence(team.Employee, apitest.Absence{Type: api.AbsenceTypeParental, StartDate: "2026-12-01", EndDate: "2027-01-05"})

	assert.Contains(t, exportLeave(team), ",parental,2027-01-01,2027-01-05,no,no,3,pending")
}

func exportLeave(team *apitest.Team) string {
	link := apitest.Decode[api.FileLink](team.Post(team.Admin, "/allowance-exports?content=leave", nil), http.StatusOK)
	return string(team.Download(link.URL).Body)
}
