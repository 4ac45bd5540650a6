package approval_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

func listExpenseApprovalIDs(team *apitest.Team, caller *apitest.Employee, query string) []uuid.UUID {
	var ids []uuid.UUID
	for _, item := range apitest.Decode[api.ApprovalList](team.Get(caller, "/approvals?kind=expense"+query), http.StatusOK).Items {
		ids = append(ids, item.ID)
	}
	return ids
}

func TestListApprovals_ListsClaimsByStateAndScope(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateClaim(team.Employee, apitest.Claim{IsDraft: true})
	submittedID := team.CreateClaim(team.Employee, apitest.Claim{}).ID
	approvedID := team.CreateApprovedClaim(team.Employee, apitest.Claim{})

	assert.Equal(t, []uuid.UUID{submittedID}, listExpenseApprovalIDs(team, team.Manager, ""))
	assert.Equal(t, []uuid.UUID{approvedID}, listExpenseApprovalIDs(team, team.Manager, "&state=decided"))
	assert.Empty(t, listExpenseApprovalIDs(team, team.Admin, ""))
	assert.Equal(t, []uuid.UUID{submittedID}, listExpenseApprovalIDs(team, team.Admin, "&scope=company"))
}

func TestGetHome_CountsClaimsInApprovalsBadge(t *testing.T) {
	team, _ := arrangePendingLeave(t)
	team.CreateClaim(team.Employee, apitest.Claim{})

	assert.Equal(t, 2, team.GetHome(team.Manager).Badges.Approvals)
}

func TestGetApproval_FlagsDuplicateClaim(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateApprovedClaim(team.Employee, apitest.Claim{})

	id := team.CreateClaim(team.Employee, apitest.Claim{}).ID

	assert.True(t, getApproval(team, team.Manager, id).Approval.Expense.IsDuplicate)
}

func TestDecideApproval_Returns409ForWithdrawnClaim(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := team.CreateClaim(team.Employee, apitest.Claim{}).ID
	team.Post(team.Employee, "/expenses/"+id.String()+"/withdraw", nil).RequireStatus(http.StatusOK)

	team.Approve(team.Manager, id).RequireError(http.StatusConflict, "already_decided")
}

func TestDecideApproval_Returns409WhenClaimWasEditedAfterReading(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	claim := team.CreateClaim(team.Employee, apitest.Claim{})
	decision := api.ApprovalDecision{Decision: api.ApprovalDecisionDecisionApprove, Version: getApproval(team, team.Manager, claim.ID).Approval.Version}
	team.CreateClaim(team.Employee, apitest.Claim{ClientID: claim.ClientID, Revision: 2, AmountMinor: 2400})

	team.Post(team.Manager, "/approvals/"+claim.ID.String()+"/decide", decision).RequireError(http.StatusConflict, "already_decided")
}

func TestApproveRequests_ReportsEachItem(t *testing.T) {
	team, leaveID := arrangePendingLeave(t)
	expected := []api.ApprovalOutcome{
		{ID: team.CreateApprovedClaim(team.Employee, apitest.Claim{}), ErrorCode: new("already_decided")},
		{ID: team.CreateClaim(team.Manager, apitest.Claim{}).ID, ErrorCode: new("own_request")},
		{ID: team.CreateClaim(team.Admin, apitest.Claim{}).ID, ErrorCode: new("access_denied")},
		{ID: uuid.New(), ErrorCode: new("not_found")},
		{ID: team.CreateClaim(team.Colleague, apitest.Claim{}).ID},
		{ID: leaveID},
	}
	var batch api.ApprovalBatch
	for _, outcome := range expected {
		batch.Items = append(batch.Items, api.ApprovalReference{ID: outcome.ID})
	}

	result := apitest.Decode[api.ApprovalBatchResult](team.Post(team.Manager, "/approvals/approve", batch), http.StatusOK)

	require.Equal(t, expected, result.Items)
	assert.Equal(t, api.LeaveStatusApproved, getApproval(team, team.Manager, leaveID).Approval.Leave.Request.Status)
}
