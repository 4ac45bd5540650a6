package apitest

import (
	"cmp"
	"net/http"

	"github.com/google/uuid"

	"staffnook/server/internal/api"
)

// Claim is an expense claim to send. A zero field takes the default in its comment.
type Claim struct {
	IsDraft     bool
	Date        string     // 2027-02-15
	AmountMinor int64      // 1250, which needs no receipt.
	Currency    string     // GBP
	Description string     // Taxi
	ReceiptID   *uuid.UUID // None.
	ClientID    uuid.UUID  // A new id.
	Revision    int32      // Omitted.
}

// Body returns the request body of createExpenseClaim and updateExpenseClaim.
func (c Claim) Body() api.ExpenseClaimInput {
	status := api.ExpenseClaimInputStatusSubmitted
	if c.IsDraft {
		status = api.ExpenseClaimInputStatusDraft
	}
	return api.ExpenseClaimInput{
		ClientID:    cmp.Or(c.ClientID, uuid.New()),
		Revision:    c.Revision,
		Status:      status,
		Date:        ParseDate(cmp.Or(c.Date, "2027-02-15")),
		Category:    new(api.ExpenseCategoryTravel),
		AmountMinor: new(cmp.Or(c.AmountMinor, 1250)),
		Currency:    cmp.Or(c.Currency, "GBP"),
		Description: cmp.Or(c.Description, "Taxi"),
		ReceiptID:   c.ReceiptID,
	}
}

// CreateClaim sends claim through the API.
func (s *Server) CreateClaim(employee *Employee, claim Claim) api.ExpenseClaim {
	s.t.Helper()
	return Decode[api.ExpenseClaim](s.Post(employee, "/expenses", claim.Body()), http.StatusCreated)
}

// CreateApprovedClaim submits claim and has the employee's manager approve it. It returns the claim's id.
func (s *Server) CreateApprovedClaim(employee *Employee, claim Claim) uuid.UUID {
	s.t.Helper()
	id := s.CreateClaim(employee, claim).ID
	s.Approve(employee.Manager, id).RequireStatus(http.StatusOK)
	return id
}

// UploadReceipt uploads a small receipt as employee and returns its file id.
func (s *Server) UploadReceipt(employee *Employee) *uuid.UUID {
	s.t.Helper()
	return new(s.UploadImage(employee, api.UploadPurposeReceipt))
}
