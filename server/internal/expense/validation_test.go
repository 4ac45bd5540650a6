package expense_test

import (
	"encoding/json"
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

// The app's tests run the same cases.
func TestCreateExpenseClaim_AppliesReceiptRule(t *testing.T) {
	t.Parallel()
	var cases []struct {
		AmountMinor               int64
		Currency, CompanyCurrency string
		IsRequired                bool
	}
	content, err := os.ReadFile("testdata/receipt-rule.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &cases))
	server := apitest.NewServer(t)

	for _, testCase := range cases {
		employee := server.CreateEmployee(server.CreateCompany(apitest.Company{Currency: testCase.CompanyCurrency}), apitest.Employee{})

		response := server.Post(employee, "/expenses", apitest.Claim{AmountMinor: testCase.AmountMinor, Currency: testCase.Currency}.Body())

		if testCase.IsRequired {
			response.RequireError(http.StatusUnprocessableEntity, "receipt_required")
		} else {
			response.RequireStatus(http.StatusCreated)
		}
	}
}

func TestCreateExpenseClaim_BoundsAmountMinor(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	expectedStatuses := map[int64]int{0: http.StatusUnprocessableEntity, 10_000_000: http.StatusCreated, 10_000_001: http.StatusUnprocessableEntity}

	for amountMinor, expected := range expectedStatuses {
		body := apitest.Claim{ReceiptID: team.UploadReceipt(team.Employee)}.Body()
		body.AmountMinor = &amountMinor

		assert.Equal(t, expected, team.Post(team.Employee, "/expenses", body).Status, amountMinor)
	}
}

func TestCreateExpenseClaim_Returns422ForFutureDate(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	team.Post(team.Employee, "/expenses", apitest.Claim{Date: "2027-03-02"}.Body()).RequireError(http.StatusUnprocessableEntity, "future_date")
}

func TestCreateExpenseClaim_Returns422ForUnknownCurrency(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	team.Post(team.Employee, "/expenses", apitest.Claim{Currency: "ABC"}.Body()).RequireError(http.StatusUnprocessableEntity, "unknown_currency")
}

func buildIncompleteInput(status api.ExpenseClaimInputStatus) api.ExpenseClaimInput {
	return api.ExpenseClaimInput{ClientID: uuid.New(), Status: status, Date: apitest.ParseDate("2027-03-01"), Currency: "GBP"}
}

func TestCreateExpenseClaim_AcceptsIncompleteDraft(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	team.Post(team.Employee, "/expenses", buildIncompleteInput(api.ExpenseClaimInputStatusDraft)).RequireStatus(http.StatusCreated)
}

func TestCreateExpenseClaim_NamesMissingFieldsOfSubmission(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	refusal := team.Post(team.Employee, "/expenses", buildIncompleteInput(api.ExpenseClaimInputStatusSubmitted)).
		RequireError(http.StatusUnprocessableEntity, "validation_failed")

	assert.Equal(t, &map[string]string{"amountMinor": "required", "category": "required", "description": "required"}, refusal.Fields)
}

func TestCreateExpenseClaim_StoresNothingWhenRefused(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	team.Post(team.Employee, "/expenses", apitest.Claim{AmountMinor: 3000}.Body()).RequireStatus(http.StatusUnprocessableEntity)

	assert.Empty(t, listClaims(team, "").Items)
}

func TestCreateExpenseClaim_Returns422ForColleaguesUpload(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	body := apitest.Claim{ReceiptID: team.UploadReceipt(team.Colleague)}.Body()

	team.Post(team.Employee, "/expenses", body).RequireError(http.StatusUnprocessableEntity, "file_unavailable")
}
