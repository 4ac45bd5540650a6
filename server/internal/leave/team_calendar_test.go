package leave_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

func getTeamCalendar(team *apitest.Team, caller *apitest.Employee, query string) api.TeamCalendar {
	return apitest.Decode[api.TeamCalendar](team.Get(caller, "/team-calendar"+query), http.StatusOK)
}

func listLeaveIDs(calendar api.TeamCalendar) []uuid.UUID {
	var ids []uuid.UUID
	for _, leave := range calendar.Leave {
		ids = append(ids, leave.ID)
	}
	return ids
}

func TestGetTeamCalendar_ListsPendingAndApprovedLeaveTouchingMonth(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	approvedID := team.CreateApprovedLeave(team.Employee, apitest.Leave{StartDate: "2027-05-31", EndDate: "2027-06-01"})
	pendingID := team.CreateLeave(team.Colleague, apitest.Leave{StartDate: "2027-06-30", HalfStart: true}).ID
	team.CreateLeave(team.Colleague, apitest.Leave{StartDate: "2027-05-31"})
	team.CreateLeave(team.Colleague, apitest.Leave{StartDate: "2027-07-01"})
	team.Reject(team.Manager, team.CreateLeave(team.Employee, weekInJune).ID, "Stocktake").RequireStatus(http.StatusOK)

	assert.Equal(t, []uuid.UUID{approvedID, pendingID}, listLeaveIDs(getTeamCalendar(team, team.Manager, "?month=2027-06")))
}

func TestGetTeamCalendar_ShowsHRAdminOnlyEmployeesRoutedToThem(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	routedID := team.CreateLeave(team.Manager, weekInJune).ID
	team.CreateLeave(team.Employee, weekInJune)

	assert.Equal(t, []uuid.UUID{routedID}, listLeaveIDs(getTeamCalendar(team, team.Admin, "?month=2027-06")))
}

func TestGetTeamCalendar_OmitsEmployeesWhoHaveLeft(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateLeave(team.Colleague, weekInJune)
	team.Exec("UPDATE employees SET status = 'left' WHERE id = $1", team.Colleague.ID)

	calendar := getTeamCalendar(team, team.Manager, "?month=2027-06")

	assert.Equal(t, 1, calendar.TeamSize)
	assert.Empty(t, calendar.Leave)
}

func TestGetTeamCalendar_IsEmptyForManagerWithoutReports(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	manager := team.CreateEmployee(team.Company, apitest.Employee{Role: api.RoleManager})

	assert.Zero(t, getTeamCalendar(team, manager, "").TeamSize)
}

func TestGetTeamCalendar_DefaultsToCurrentMonth(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	assert.Equal(t, "2027-03", getTeamCalendar(team, team.Manager, "").Month)
}

func TestGetTeamCalendar_Returns422ForInvalidMonth(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	team.Get(team.Manager, "/team-calendar?month=2027-13").RequireError(http.StatusUnprocessableEntity, "validation_failed")
}
