package expense_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

func payClaims(team *apitest.Team, ids ...uuid.UUID) *apitest.Response {
	return team.Post(team.Admin, "/expense-payments", api.ExpenseClaimSelection{ClaimIds: ids})
}

func listPayments(team *apitest.Team) []api.ExpensePayment {
	return apitest.Decode[api.ExpensePaymentList](team.Get(team.Admin, "/expense-payments"), http.StatusOK).Items
}

func TestListExpensePayments_SumsApprovedClaimsByEmployeeAndCurrency(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateApprovedClaim(team.Employee, apitest.Claim{AmountMinor: 100})
	team.CreateApprovedClaim(team.Employee, apitest.Claim{AmountMinor: 200})
	team.CreateApprovedClaim(team.Employee, apitest.Claim{AmountMinor: 400, Currency: "EUR", ReceiptID: team.UploadReceipt(team.Employee)})
	team.CreateApprovedClaim(team.Colleague, apitest.Claim{AmountMinor: 800})
	team.CreateClaim(team.Colleague, apitest.Claim{})

	var totals []int64
	for _, payment := range listPayments(team) {
		totals = append(totals, payment.TotalMinor)
	}

	assert.Equal(t, []int64{800, 400, 300}, totals)
}

func TestPayExpenseClaims_MarksOnlySelectedClaims(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := team.CreateApprovedClaim(team.Employee, apitest.Claim{AmountMinor: 100})
	team.CreateApprovedClaim(team.Employee, apitest.Claim{AmountMinor: 200})

	payClaims(team, id).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []api.ExpenseTotal{{Currency: "GBP", ApprovedMinor: 200, PaidMinor: 100}}, listClaims(team, "").Totals)
}

func TestPayExpenseClaims_RecordsAuditEntry(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	payClaims(team, team.CreateApprovedClaim(team.Employee, apitest.Claim{})).RequireStatus(http.StatusNoContent)

	assert.Equal(t, team.Admin.ID, apitest.QueryValue[uuid.UUID](team.Server, "SELECT actor_id FROM audit_entries WHERE action = 'expenses.paid'"))
}

func TestPayExpenseClaims_NotifiesOwner(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := team.CreateApprovedClaim(team.Employee, apitest.Claim{})
	owner := team.Subscribe(team.Employee)

	payClaims(team, id).RequireStatus(http.StatusNoContent)

	assert.Contains(t, owner.ReadTopics(), "expenses")
}

func TestPayExpenseClaims_PaysNoneWhenOneIsAlreadyPaid(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	paidID, approvedID := team.CreateApprovedClaim(team.Employee, apitest.Claim{}), team.CreateApprovedClaim(team.Colleague, apitest.Claim{})
	payClaims(team, paidID).RequireStatus(http.StatusNoContent)

	payClaims(team, paidID, approvedID).RequireError(http.StatusConflict, "claims_changed")

	assert.Len(t, listPayments(team), 1)
}

func TestPayExpenseClaims_Returns403ForOwnClaim(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	admin := team.CreateEmployee(team.Company, apitest.Employee{Role: api.RoleHrAdmin, Manager: team.Manager})
	selection := api.ExpenseClaimSelection{ClaimIds: []uuid.UUID{team.CreateApprovedClaim(admin, apitest.Claim{})}}

	team.Post(admin, "/expense-payments", selection).RequireError(http.StatusForbidden, "own_payment")
}

func TestExpensePayments_Return409ForClaimOfAnotherCompany(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	outsider := team.CreateTeam(apitest.Company{}).Admin
	selection := api.ExpenseClaimSelection{ClaimIds: []uuid.UUID{team.CreateApprovedClaim(team.Employee, apitest.Claim{})}}

	for _, path := range []string{"/expense-payments", "/expense-payments/export"} {
		team.Post(outsider, path, selection).RequireError(http.StatusConflict, "claims_changed")
	}
}

func TestExportExpenseClaims_WritesDecimalAmountAndKeepsFormulaAsText(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := team.CreateApprovedClaim(team.Employee, apitest.Claim{AmountMinor: 1205, Description: "=1+1"})

	response := team.Post(team.Admin, "/expense-payments/export", api.ExpenseClaimSelection{ClaimIds: []uuid.UUID{id}})

	file := team.Download(apitest.Decode[api.FileLink](response, http.StatusOK).URL)
	require.Equal(t, http.StatusOK, file.Status)
	assert.Contains(t, string(file.Body), ",Erin Employee,"+team.Employee.Email+",2027-02-15,travel,'=1+1,12.05,GBP,Max Manager,approved,"+id.String())
}
