package approval_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

// arrangePendingLeave returns a team and the id of Employee's pending request.
func arrangePendingLeave(t *testing.T) (*apitest.Team, uuid.UUID) {
	t.Helper()
	team := apitest.NewTeam(t, apitest.Company{})
	return team, team.CreateLeave(team.Employee, apitest.Leave{}).ID
}

func getApproval(team *apitest.Team, caller *apitest.Employee, id uuid.UUID) api.ApprovalDetail {
	return apitest.Decode[api.ApprovalDetail](team.Get(caller, "/approvals/"+id.String()), http.StatusOK)
}

func assignNewManager(team *apitest.Team) *apitest.Employee {
	manager := team.CreateEmployee(team.Company, apitest.Employee{Role: api.RoleManager})
	team.Exec("UPDATE employees SET manager_id = $1 WHERE id = $2", manager.ID, team.Employee.ID)
	return manager
}

func TestDecideApproval_RecordsApproval(t *testing.T) {
	team, id := arrangePendingLeave(t)

	result := apitest.Decode[api.ApprovalResult](team.Approve(team.Manager, id), http.StatusOK)

	assert.Equal(t, api.ApprovalResult{ID: id, Kind: api.ApprovalKindLeave, Status: api.ApprovalResultStatusApproved}, result)
	stored := getApproval(team, team.Manager, id).Approval.Leave.Request
	assert.Equal(t, api.LeaveStatusApproved, stored.Status)
	assert.Equal(t, &team.Manager.ID, stored.DecidedBy)
}

func TestDecideApproval_ReturnsRejectedDaysToBalance(t *testing.T) {
	team, id := arrangePendingLeave(t)

	team.Reject(team.Manager, id, "Stocktake").RequireStatus(http.StatusOK)

	assert.Equal(t, team.Company.DefaultEntitledDays, getApproval(team, team.Manager, id).Approval.Leave.Balance.RemainingDays)
}

func TestDecideApproval_Returns422WhenRejectionReasonIsBlank(t *testing.T) {
	team, id := arrangePendingLeave(t)

	team.Reject(team.Manager, id, " \n").RequireError(http.StatusUnprocessableEntity, "reason_required")
}

func TestDecideApproval_LetsHRAdminDecideForManager(t *testing.T) {
	team, id := arrangePendingLeave(t)

	team.Approve(team.Admin, id).RequireStatus(http.StatusOK)
}

func TestDecideApproval_Returns403ForOwnRequest(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	for _, requester := range []*apitest.Employee{team.Admin, team.Manager} {
		id := team.CreateLeave(requester, apitest.Leave{}).ID

		team.Approve(requester, id).RequireError(http.StatusForbidden, "own_request")
	}
}

func TestDecideApproval_FollowsManagerChange(t *testing.T) {
	team, id := arrangePendingLeave(t)

	newManager := assignNewManager(team)

	team.Approve(team.Manager, id).RequireError(http.StatusForbidden, "access_denied")
	team.Approve(newManager, id).RequireStatus(http.StatusOK)
}

func TestDecideApproval_Returns409WhenCancelled(t *testing.T) {
	team, id := arrangePendingLeave(t)
	team.Post(team.Employee, "/leave-requests/"+id.String()+"/cancel", nil).RequireStatus(http.StatusOK)

	team.Approve(team.Manager, id).RequireError(http.StatusConflict, "already_decided")
}

func TestDecideApproval_AcceptsOneOfConcurrentDecisions(t *testing.T) {
	team, id := arrangePendingLeave(t)

	var approval, rejection *apitest.Response
	var group sync.WaitGroup
	group.Go(func() { approval = team.Approve(team.Manager, id) })
	group.Go(func() { rejection = team.Reject(team.Admin, id, "Stocktake") })
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, []int{approval.Status, rejection.Status})
}

func TestDecideApproval_Returns403WhenModuleOfKindIsOff(t *testing.T) {
	team, id := arrangePendingLeave(t)
	team.Exec("UPDATE companies SET enabled_modules = '{}'")

	team.Approve(team.Manager, id).RequireError(http.StatusForbidden, "module_disabled")
}

func TestGetApproval_OffersDecisionOnlyWhilePending(t *testing.T) {
	team, id := arrangePendingLeave(t)
	assert.True(t, getApproval(team, team.Manager, id).CanDecide)

	team.Approve(team.Manager, id).RequireStatus(http.StatusOK)

	assert.False(t, getApproval(team, team.Manager, id).CanDecide)
}

func TestGetApproval_OffersNoDecisionOnHRAdminsOwnRequest(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := team.CreateLeave(team.Admin, apitest.Leave{}).ID

	assert.False(t, getApproval(team, team.Admin, id).CanDecide)
}

func TestGetApproval_Returns403ToFormerManager(t *testing.T) {
	team, id := arrangePendingLeave(t)
	assignNewManager(team)

	team.Get(team.Manager, "/approvals/"+id.String()).RequireError(http.StatusForbidden, "access_denied")
}

func TestGetApproval_AdmitsFormerManagerWhoDecided(t *testing.T) {
	team, id := arrangePendingLeave(t)
	team.Approve(team.Manager, id).RequireStatus(http.StatusOK)
	assignNewManager(team)

	assert.Equal(t, id, getApproval(team, team.Manager, id).Approval.ID)
}

func TestGetApproval_ListsOverlapsOfTeamByHalfDay(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := team.CreateLeave(team.Employee, apitest.Leave{StartDate: "2027-06-07", EndDate: "2027-06-08", HalfStart: true}).ID
	overlapping := team.CreateLeave(team.Colleague, apitest.Leave{StartDate: "2027-06-08", EndDate: "2027-06-09"})
	team.CreateLeave(team.Colleague, apitest.Leave{StartDate: "2027-06-07", HalfEnd: true})
	team.CreateLeave(team.Admin, apitest.Leave{StartDate: "2027-06-08"})

	assert.Equal(t, []api.TeamLeave{{
		ID: overlapping.ID, Employee: team.Colleague.Ref(), StartDate: overlapping.StartDate, EndDate: overlapping.EndDate,
		Days: 2, Status: api.LeaveStatusPending, WorkingDays: []int32{1, 2, 3, 4, 5},
	}}, getApproval(team, team.Manager, id).Approval.Leave.Overlaps)
}

func TestGetApproval_ListsOverlapsAmongEmployeesWithoutManagerInOneCompany(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := team.CreateLeave(team.Manager, apitest.Leave{}).ID
	expectedID := team.CreateLeave(team.Admin, apitest.Leave{}).ID
	team.CreateLeave(team.CreateTeam(apitest.Company{}).Manager, apitest.Leave{})

	overlaps := getApproval(team, team.Admin, id).Approval.Leave.Overlaps

	if assert.Len(t, overlaps, 1) {
		assert.Equal(t, expectedID, overlaps[0].ID)
	}
}

func TestGetApproval_HidesNewTeamFromFormerManager(t *testing.T) {
	team, id := arrangePendingLeave(t)
	team.Approve(team.Manager, id).RequireStatus(http.StatusOK)
	newColleague := team.CreateEmployee(team.Company, apitest.Employee{Manager: assignNewManager(team)})
	team.CreateLeave(newColleague, apitest.Leave{})

	assert.Empty(t, getApproval(team, team.Manager, id).Approval.Leave.Overlaps)
}
