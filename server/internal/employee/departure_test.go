package employee_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

func markLeft(team *apitest.Team, leaver *apitest.Employee, successorID *uuid.UUID) *apitest.Response {
	return team.Post(team.Admin, formatPath(leaver.ID)+"/departure", api.DepartureInput{EndDate: apitest.ParseDate("2027-06-08"), SuccessorID: successorID})
}

func TestMarkEmployeeLeft_RefusesTokensAtOnce(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	markLeft(team, team.Employee, nil).RequireStatus(http.StatusOK)

	team.Get(team.Employee, "/home").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestMarkEmployeeLeft_KeepsOnlyLeaveUpToEndDate(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateApprovedLeave(team.Employee, apitest.Leave{StartDate: "2027-05-03"})
	team.CreateApprovedLeave(team.Employee, apitest.Leave{StartDate: "2027-06-07", EndDate: "2027-06-11", HalfEnd: true})
	team.CreateLeave(team.Employee, apitest.Leave{StartDate: "2027-07-05"})

	detail := apitest.Decode[api.EmployeeDetail](markLeft(team, team.Employee, nil), http.StatusOK)

	// 3 May, 7 June and 8 June remain.
	assert.InDelta(t, 17, detail.Balance.RemainingDays, 0)
}

func TestMarkEmployeeLeft_SendsPendingRequestToHRAdmins(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateLeave(team.Employee, apitest.Leave{})

	markLeft(team, team.Manager, nil).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, team.GetHome(team.Admin).Badges.Approvals)
}

func TestMarkEmployeeLeft_HandsTeamToOneOfItsMembers(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	setManager(team, team.Manager, team.Admin).RequireStatus(http.StatusOK)

	markLeft(team, team.Manager, &team.Colleague.ID).RequireStatus(http.StatusOK)

	assert.Equal(t, team.Colleague.ID, getDetail(team, team.Employee.ID).Employee.Manager.ID)
	assert.Equal(t, team.Admin.ID, getDetail(team, team.Colleague.ID).Employee.Manager.ID)
}

func TestMarkEmployeeLeft_RefusesLeaverAsSuccessor(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	markLeft(team, team.Manager, &team.Manager.ID).RequireError(http.StatusUnprocessableEntity, "manager_unavailable")
}

func TestMarkEmployeeLeft_RefusesLastAdmin(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	markLeft(team, team.Admin, nil).RequireError(http.StatusUnprocessableEntity, "last_admin")
}

func TestMarkEmployeeLeft_RefusesEndBeforeStart(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	joiner := team.CreateEmployee(team.Company, apitest.Employee{StartDate: "2027-07-01"})

	markLeft(team, joiner, nil).RequireError(http.StatusUnprocessableEntity, "end_before_employment")
}

func TestReinstateEmployee_RestoresSignIn(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	employeeID := sendInvite(team, buildInvite(team)).Employee.ID
	acceptInvite(team, team.WaitForLinkCode(inviteeEmail)).RequireStatus(http.StatusOK)
	markLeft(team, &apitest.Employee{ID: employeeID}, nil).RequireStatus(http.StatusOK)

	team.Send(team.Admin, http.MethodDelete, formatPath(employeeID)+"/departure", nil).RequireStatus(http.StatusOK)

	team.PostSignIn(inviteeEmail, apitest.Password).RequireStatus(http.StatusOK)
}
