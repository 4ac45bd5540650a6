package absence_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/apitest"
)

func listUnreadKinds(team *apitest.Team, employee *apitest.Employee) []string {
	return apitest.QueryValue[[]string](team.Server, `SELECT ARRAY(SELECT kind FROM notifications WHERE employee_id = $1 AND NOT is_read)`, employee.ID)
}

func TestNotice_SicknessDuringHolidayReachesManagerAndHR(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateApprovedLeave(team.Employee, holidayWeek)

	team.CreateAbsence(team.Employee, twoSickDays)

	assert.Equal(t, []string{"sickness_reported"}, listUnreadKinds(team, team.Manager))
	assert.Equal(t, []string{"sickness_review_requested"}, listUnreadKinds(team, team.Admin))
	assert.Empty(t, listUnreadKinds(team, team.Colleague))
}

func TestNotice_RequestReachesApprover(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	team.CreateAbsence(team.Employee, unpaidWeek)

	assert.Equal(t, []string{"absence_requested"}, listUnreadKinds(team, team.Manager))
}

func TestNotice_DecisionReachesEmployee(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	team.Approve(team.Manager, team.CreateAbsence(team.Employee, unpaidWeek).ID).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"absence_approved"}, listUnreadKinds(team, team.Employee))
}

func TestNotice_WithdrawalSupersedesReport(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	withdrawAbsence(team, team.Employee, team.CreateAbsence(team.Employee, apitest.Absence{})).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"absence_withdrawn"}, listUnreadKinds(team, team.Manager))
}
