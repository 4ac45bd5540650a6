package expense_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/cursor"
)

func listClaims(team *apitest.Team, query string) api.ExpenseClaimList {
	return apitest.Decode[api.ExpenseClaimList](team.Get(team.Employee, "/expenses"+query), http.StatusOK)
}

func TestListExpenseClaims_SumsEachCurrencyWhateverTheFilter(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateClaim(team.Employee, apitest.Claim{AmountMinor: 100, IsDraft: true})
	team.CreateClaim(team.Employee, apitest.Claim{AmountMinor: 200})
	team.CreateApprovedClaim(team.Employee, apitest.Claim{AmountMinor: 400})
	team.CreateClaim(team.Employee, apitest.Claim{AmountMinor: 800, Currency: "EUR", ReceiptID: team.UploadReceipt(team.Employee)})
	team.CreateClaim(team.Colleague, apitest.Claim{AmountMinor: 1600})

	assert.Equal(t, []api.ExpenseTotal{
		{Currency: "EUR", SubmittedMinor: 800},
		{Currency: "GBP", SubmittedMinor: 200, ApprovedMinor: 400},
	}, listClaims(team, "?status=paid").Totals)
}

func TestListExpenseClaims_FiltersByStatus(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	draft := team.CreateClaim(team.Employee, apitest.Claim{IsDraft: true, AmountMinor: 100})
	team.CreateClaim(team.Employee, apitest.Claim{})

	assert.Equal(t, []api.ExpenseClaim{draft}, listClaims(team, "?status=draft").Items)
}

func TestListExpenseClaims_PagesLatestDateFirst(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	oldest := team.CreateClaim(team.Employee, apitest.Claim{Date: "2027-01-04"})
	for range cursor.PageSize {
		team.CreateClaim(team.Employee, apitest.Claim{})
	}

	nextCursor := listClaims(team, "").NextCursor

	require.NotNil(t, nextCursor)
	assert.Equal(t, []api.ExpenseClaim{oldest}, listClaims(team, "?cursor="+*nextCursor).Items)
}

func TestCreateExpenseClaim_FlagsOnlySameDateAmountAndCurrency(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateClaim(team.Employee, apitest.Claim{})

	for name, claim := range map[string]apitest.Claim{"date": {Date: "2027-02-16"}, "amount": {AmountMinor: 1}, "currency": {Currency: "EUR", IsDraft: true}} {
		assert.False(t, team.CreateClaim(team.Employee, claim).IsDuplicate, name)
	}
	assert.False(t, team.CreateClaim(team.Colleague, apitest.Claim{}).IsDuplicate, "employee")
	assert.True(t, team.CreateClaim(team.Employee, apitest.Claim{}).IsDuplicate)
}

func TestGetReceiptLink_AdmitsOnlyOwnerApproverAndHRAdmin(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	otherManager := team.CreateEmployee(team.Company, apitest.Employee{Role: api.RoleManager})
	claim := team.CreateClaim(team.Employee, apitest.Claim{ReceiptID: team.UploadReceipt(team.Employee)})

	for caller, expected := range map[*apitest.Employee]int{
		team.Employee: http.StatusOK, team.Manager: http.StatusOK, team.Admin: http.StatusOK,
		team.Colleague: http.StatusForbidden, otherManager: http.StatusForbidden,
	} {
		assert.Equal(t, expected, team.Get(caller, *claim.ReceiptPath).Status, caller.FullName)
	}
}

func TestGetExpenseClaim_HidesDraftFromApproverAndHRAdmin(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	draft := team.CreateClaim(team.Employee, apitest.Claim{IsDraft: true})

	for _, caller := range []*apitest.Employee{team.Manager, team.Admin} {
		team.Get(caller, buildClaimPath(draft.ID)).RequireError(http.StatusForbidden, "access_denied")
		team.Get(caller, "/approvals/"+draft.ID.String()).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestGetHome_SummarisesOpenClaims(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	createRejectedClaim(team)
	team.CreateClaim(team.Employee, apitest.Claim{})
	team.CreateApprovedClaim(team.Employee, apitest.Claim{AmountMinor: 900})

	home := team.GetHome(team.Employee)

	assert.Equal(t, &api.HomeExpensesSummary{RejectedCount: 1, SubmittedCount: 1, ApprovedMinor: 900}, home.Summary.Expenses)
	assert.Equal(t, 1, home.Badges.Expenses)
}
