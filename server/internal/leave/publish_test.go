package leave_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/apitest"
)

var expectedTopics = []string{"leave", "approvals"}

func TestCreateLeaveRequest_NotifiesManagerAndAdminOnAnotherInstance(t *testing.T) {
	t.Parallel()
	team := apitest.NewServer(t).CreateTeam(apitest.Company{})
	secondInstance := team.StartSecondInstance()
	manager, admin := secondInstance.Subscribe(team.Manager), secondInstance.Subscribe(team.Admin)

	team.CreateLeave(team.Employee, apitest.Leave{})

	assert.Equal(t, expectedTopics, manager.ReadTopics())
	assert.Equal(t, expectedTopics, admin.ReadTopics())
}

func TestPublishChange_HidesUnapprovedRequestsFromColleague(t *testing.T) {
	t.Parallel()
	team := apitest.NewServer(t).CreateTeam(apitest.Company{})
	colleague := team.Subscribe(team.Colleague)

	team.Reject(team.Manager, team.CreateLeave(team.Employee, apitest.Leave{}).ID, "Too busy").RequireStatus(http.StatusOK)
	team.Post(team.Employee, "/leave-requests/"+team.CreateLeave(team.Employee, apitest.Leave{}).ID.String()+"/cancel", nil).
		RequireStatus(http.StatusOK)

	assert.Empty(t, colleague.ReadTopics())
}

func TestDecideApproval_NotifiesOwnerAndColleagueOfApproval(t *testing.T) {
	t.Parallel()
	team := apitest.NewServer(t).CreateTeam(apitest.Company{})
	request := team.CreateLeave(team.Employee, apitest.Leave{})
	owner, colleague := team.Subscribe(team.Employee), team.Subscribe(team.Colleague)

	team.Approve(team.Manager, request.ID).RequireStatus(http.StatusOK)

	assert.Contains(t, owner.ReadTopics(), "leave")
	assert.Contains(t, colleague.ReadTopics(), "leave")
}

func TestCancelLeaveRequest_NotifiesColleagueOfApprovedRequest(t *testing.T) {
	t.Parallel()
	team := apitest.NewServer(t).CreateTeam(apitest.Company{})
	requestID := team.CreateApprovedLeave(team.Employee, apitest.Leave{})
	colleague := team.Subscribe(team.Colleague)

	team.Post(team.Employee, "/leave-requests/"+requestID.String()+"/cancel", nil).RequireStatus(http.StatusOK)

	assert.Contains(t, colleague.ReadTopics(), "leave")
}
