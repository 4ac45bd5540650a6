package expense

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/cursor"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/text"
)

type listKey struct {
	Date time.Time
	ID   uuid.UUID
}

// ListExpenseClaims returns a page of the caller's claims, with the totals of all of them.
func (h *Handler) ListExpenseClaims(ctx context.Context, request api.ListExpenseClaimsRequestObject) (api.ListExpenseClaimsResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	key, err := cursor.Decode(request.Params.Cursor, listKey{Date: dates.New(dates.MaxYear+1, time.January, 1)})
	if err != nil {
		return nil, err
	}
	claims, err := h.queries.ListExpenseClaims(ctx, db.ListExpenseClaimsParams{
		CompanyID: principal.CompanyID, EmployeeID: principal.EmployeeID, Status: (*db.ExpenseStatus)(request.Params.Status),
		CursorDate: key.Date, CursorID: key.ID, RowLimit: cursor.QueryLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list claims: %w", err)
	}
	totals, err := h.queries.SumExpenseClaims(ctx, principal.EmployeeID)
	if err != nil {
		return nil, fmt.Errorf("sum claims: %w", err)
	}
	claims, nextCursor, err := cursor.SplitPage(claims, func(claim db.ExpenseClaimDetail) listKey {
		return listKey{Date: claim.Date, ID: claim.ID}
	})
	if err != nil {
		return nil, err
	}

	list := api.ListExpenseClaims200JSONResponse{
		Items: make([]api.ExpenseClaim, len(claims)), Totals: make([]api.ExpenseTotal, len(totals)), NextCursor: nextCursor,
	}
	for index, claim := range claims {
		list.Items[index] = ToAPIClaim(claim)
	}
	for index, total := range totals {
		list.Totals[index] = api.ExpenseTotal{
			Currency: total.Currency, SubmittedMinor: total.SubmittedMinor, ApprovedMinor: total.ApprovedMinor, PaidMinor: total.PaidMinor,
		}
	}
	return list, nil
}

// GetExpenseClaim returns a claim to those who may read it.
func (h *Handler) GetExpenseClaim(ctx context.Context, request api.GetExpenseClaimRequestObject) (api.GetExpenseClaimResponseObject, error) {
	claim, err := h.getReadableClaim(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetExpenseClaim200JSONResponse(claim), nil
}

// GetReceiptLink returns a 5-minute link to the receipt of a claim that the caller may read.
func (h *Handler) GetReceiptLink(ctx context.Context, request api.GetReceiptLinkRequestObject) (api.GetReceiptLinkResponseObject, error) {
	claim, err := h.getReadableClaim(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if claim.ReceiptID == nil {
		return nil, apperror.ErrNotFound
	}
	link, err := h.store.CreateViewLink(ctx, access.GetPrincipal(ctx).CompanyID, *claim.ReceiptID)
	if err != nil {
		return nil, err
	}
	return api.GetReceiptLink200JSONResponse(link), nil
}

func (h *Handler) getReadableClaim(ctx context.Context, id uuid.UUID) (api.ExpenseClaim, error) {
	principal := access.GetPrincipal(ctx)
	row, err := h.queries.GetExpenseClaim(ctx, db.GetExpenseClaimParams{CompanyID: principal.CompanyID, ID: id})
	if err != nil {
		return api.ExpenseClaim{}, fmt.Errorf("get claim: %w", err)
	}
	if !mayReadClaim(principal, row.ExpenseClaimDetail, row.Approvers) {
		return api.ExpenseClaim{}, apperror.ErrAccessDenied
	}
	return ToAPIClaim(row.ExpenseClaimDetail), nil
}

func mayReadClaim(principal *access.Principal, claim db.ExpenseClaimDetail, approverIDs []uuid.UUID) bool {
	if claim.EmployeeID == principal.EmployeeID {
		return true
	}
	if claim.Status == db.ExpenseStatusDraft || principal.Role == api.RoleEmployee {
		return false
	}
	isDecider := claim.DecidedBy != nil && *claim.DecidedBy == principal.EmployeeID
	return principal.IsHRAdmin() || isDecider || slices.Contains(approverIDs, principal.EmployeeID)
}

// ToAPIClaim converts a stored claim for a response.
func ToAPIClaim(claim db.ExpenseClaimDetail) api.ExpenseClaim {
	converted := api.ExpenseClaim{
		ID:                claim.ID,
		EmployeeID:        claim.EmployeeID,
		ClientID:          claim.ClientID,
		Status:            api.ExpenseStatus(claim.Status),
		Date:              dates.ToAPI(claim.Date),
		Category:          (*api.ExpenseCategory)(claim.Category),
		AmountMinor:       claim.AmountMinor,
		Currency:          claim.Currency,
		Description:       claim.Description,
		ReceiptID:         claim.ReceiptID,
		IsDuplicate:       claim.IsDuplicate,
		SubmittedAt:       claim.SubmittedAt,
		DecidedBy:         claim.DecidedBy,
		DecidedByName:     text.TrimToNil(claim.DecidedByName),
		DecidedAt:         claim.DecidedAt,
		DecisionReason:    claim.DecisionReason,
		PreviousRejection: claim.PreviousRejection,
		PaidAt:            claim.PaidAt,
		UpdatedAt:         claim.UpdatedAt,
	}
	if claim.ReceiptID != nil {
		converted.ReceiptPath = new("/expenses/" + claim.ID.String() + "/receipt-link")
	}
	return converted
}
