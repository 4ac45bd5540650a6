package expense_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

func buildClaimPath(id uuid.UUID) string {
	return "/expenses/" + id.String()
}

func updateClaim(team *apitest.Team, id uuid.UUID, claim apitest.Claim) *apitest.Response {
	return team.Send(team.Employee, http.MethodPut, buildClaimPath(id), claim.Body())
}

func createRejectedClaim(team *apitest.Team) uuid.UUID {
	id := team.CreateClaim(team.Employee, apitest.Claim{}).ID
	team.Reject(team.Manager, id, "Wrong date").RequireStatus(http.StatusOK)
	return id
}

func TestCreateExpenseClaim_StoresConcurrentReplaysOnce(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	body := apitest.Claim{ReceiptID: team.UploadReceipt(team.Employee)}.Body()

	var requests sync.WaitGroup
	for range 10 {
		requests.Go(func() { assert.Equal(t, http.StatusCreated, team.Post(team.Employee, "/expenses", body).Status) })
	}
	requests.Wait()

	assert.Len(t, listClaims(team, "").Items, 1)
}

func TestCreateExpenseClaim_KeepsFirstReceiptOnReplay(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	first := team.CreateClaim(team.Employee, apitest.Claim{ReceiptID: team.UploadReceipt(team.Employee)})

	replayed := team.CreateClaim(team.Employee, apitest.Claim{ClientID: first.ClientID, ReceiptID: team.UploadReceipt(team.Employee)})

	assert.Equal(t, first, replayed)
}

func TestCreateExpenseClaim_AppliesLaterRevision(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	first := team.CreateClaim(team.Employee, apitest.Claim{})

	edited := team.CreateClaim(team.Employee, apitest.Claim{ClientID: first.ClientID, Revision: 2, AmountMinor: 1400})

	assert.Equal(t, first.ID, edited.ID)
	assert.EqualValues(t, 1400, *edited.AmountMinor)
}

func TestCreateExpenseClaim_KeepsReceiptOfEarlierRevisionOnRequest(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	first := team.CreateClaim(team.Employee, apitest.Claim{ReceiptID: team.UploadReceipt(team.Employee)})
	body := apitest.Claim{ClientID: first.ClientID, Revision: 2, AmountMinor: 3000}.Body()
	body.KeepReceipt = true

	edited := apitest.Decode[api.ExpenseClaim](team.Post(team.Employee, "/expenses", body), http.StatusCreated)

	assert.Equal(t, first.ReceiptID, edited.ReceiptID)
}

func TestCreateExpenseClaim_Returns409ForLaterRevisionOfApprovedClaim(t *testing.T) {
	team, clientID := apitest.NewTeam(t, apitest.Company{}), uuid.New()
	team.CreateApprovedClaim(team.Employee, apitest.Claim{ClientID: clientID})

	team.Post(team.Employee, "/expenses", apitest.Claim{ClientID: clientID, Revision: 2}.Body()).RequireError(http.StatusConflict, "already_sent")
}

func TestCreateExpenseClaim_KeepsLaterEditOnReplay(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	draft := team.CreateClaim(team.Employee, apitest.Claim{IsDraft: true})
	updateClaim(team, draft.ID, apitest.Claim{IsDraft: true, Description: "Bus"}).RequireStatus(http.StatusOK)

	replayed := team.CreateClaim(team.Employee, apitest.Claim{IsDraft: true, ClientID: draft.ClientID})

	assert.Equal(t, "Bus", *replayed.Description)
}

func TestUpdateExpenseClaim_ResubmitsRejectedClaimWithItsReason(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	claim := apitest.Decode[api.ExpenseClaim](updateClaim(team, createRejectedClaim(team), apitest.Claim{}), http.StatusOK)

	assert.Equal(t, api.ExpenseStatusSubmitted, claim.Status)
	assert.Equal(t, new("Wrong date"), claim.PreviousRejection)
}

func TestUpdateExpenseClaim_KeepsSecondRejectionOnReplay(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id, edit := createRejectedClaim(team), apitest.Claim{ClientID: uuid.New()}
	updateClaim(team, id, edit).RequireStatus(http.StatusOK)
	team.Reject(team.Manager, id, "Still wrong").RequireStatus(http.StatusOK)

	replayed := apitest.Decode[api.ExpenseClaim](updateClaim(team, id, edit), http.StatusOK)

	assert.Equal(t, api.ExpenseStatusRejected, replayed.Status)
}

func TestUpdateExpenseClaim_Returns409ForSubmittedClaim(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	updateClaim(team, team.CreateClaim(team.Employee, apitest.Claim{}).ID, apitest.Claim{}).RequireError(http.StatusConflict, "claim_not_editable")
}

func TestUpdateExpenseClaim_Returns403ForColleaguesClaim(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	draft := team.CreateClaim(team.Colleague, apitest.Claim{IsDraft: true})

	updateClaim(team, draft.ID, apitest.Claim{}).RequireError(http.StatusForbidden, "access_denied")
}

func TestUpdateExpenseClaim_ReleasesReplacedReceipt(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	draft := team.CreateClaim(team.Employee, apitest.Claim{IsDraft: true, ReceiptID: team.UploadReceipt(team.Employee)})

	updateClaim(team, draft.ID, apitest.Claim{ReceiptID: team.UploadReceipt(team.Employee)}).RequireStatus(http.StatusOK)

	assert.Equal(t, "released", team.GetFileStatus(*draft.ReceiptID))
}

func TestWithdrawClaim_ReturnsDraft(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := team.CreateClaim(team.Employee, apitest.Claim{}).ID

	claim := apitest.Decode[api.ExpenseClaim](team.Post(team.Employee, buildClaimPath(id)+"/withdraw", nil), http.StatusOK)

	assert.Equal(t, api.ExpenseStatusDraft, claim.Status)
}

func TestWithdrawClaim_Returns409ForApprovedClaim(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := team.CreateApprovedClaim(team.Employee, apitest.Claim{})

	team.Post(team.Employee, buildClaimPath(id)+"/withdraw", nil).RequireError(http.StatusConflict, "claim_not_editable")
}

func TestDeleteExpenseClaim_DeletesDraftAndReleasesReceipt(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	draft := team.CreateClaim(team.Employee, apitest.Claim{IsDraft: true, ReceiptID: team.UploadReceipt(team.Employee)})

	team.Send(team.Employee, http.MethodDelete, buildClaimPath(draft.ID), nil).RequireStatus(http.StatusNoContent)

	require.Empty(t, listClaims(team, "").Items)
	assert.Equal(t, "released", team.GetFileStatus(*draft.ReceiptID))
}

func TestDeleteExpenseClaim_Returns409ForSubmittedClaim(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := team.CreateClaim(team.Employee, apitest.Claim{}).ID

	team.Send(team.Employee, http.MethodDelete, buildClaimPath(id), nil).RequireError(http.StatusConflict, "claim_not_editable")
}

func TestCreateExpenseClaim_NotifiesManagerAndNoColleague(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	manager, colleague := team.Subscribe(team.Manager), team.Subscribe(team.Colleague)

	team.CreateClaim(team.Employee, apitest.Claim{})

	assert.Subset(t, manager.ReadTopics(), []string{"expenses", "approvals"})
	assert.Empty(t, colleague.ReadTopics())
}

func TestCreateExpenseClaim_HidesDraftEventFromManager(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	manager := team.Subscribe(team.Manager)

	team.CreateClaim(team.Employee, apitest.Claim{IsDraft: true})

	assert.Empty(t, manager.ReadTopics())
}
