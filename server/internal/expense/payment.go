package expense

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"strconv"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/postgres"
)

// maxClaimsPerPayment equals maxItems of ExpenseClaimSelection, so that a whole list can be paid at once.
const maxClaimsPerPayment = 1000

var (
	errOwnPayment    = apperror.Forbidden("own_payment", "caller may not mark their own claim as paid")
	errClaimsChanged = apperror.Conflict("claims_changed", "claimIds names a claim that does not have the required status")
)

// ListExpensePayments sums the oldest approved claims by employee and currency.
func (h *Handler) ListExpensePayments(ctx context.Context, _ api.ListExpensePaymentsRequestObject) (api.ListExpensePaymentsResponseObject, error) {
	rows, err := h.queries.ListExpensePayments(ctx, db.ListExpensePaymentsParams{
		CompanyID: access.GetPrincipal(ctx).CompanyID, ClaimLimit: maxClaimsPerPayment,
	})
	if err != nil {
		return nil, fmt.Errorf("list payments: %w", err)
	}
	payments, claimCount := make([]api.ExpensePayment, len(rows)), 0
	for index, row := range rows {
		claimCount += len(row.ClaimIds)
		payments[index] = api.ExpensePayment{
			Employee: api.EmployeeRef{ID: row.EmployeeID, FullName: row.FullName},
			Currency: row.Currency, TotalMinor: row.TotalMinor, ClaimIds: row.ClaimIds,
		}
	}
	return api.ListExpensePayments200JSONResponse{Items: payments, IsAtLimit: claimCount == maxClaimsPerPayment}, nil
}

// PayExpenseClaims marks all of the claims as paid or none, so that two admins cannot both pay one.
func (h *Handler) PayExpenseClaims(ctx context.Context, request api.PayExpenseClaimsRequestObject) (api.PayExpenseClaimsResponseObject, error) {
	principal, claimIDs := access.GetPrincipal(ctx), request.Body.ClaimIds
	var claims []db.LockApprovedExpenseClaimsRow
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) (err error) {
		claims, err = queries.LockApprovedExpenseClaims(ctx, db.LockApprovedExpenseClaimsParams{CompanyID: principal.CompanyID, Ids: claimIDs})
		if err != nil {
			return fmt.Errorf("lock approved claims: %w", err)
		}
		if len(claims) != len(claimIDs) {
			return errClaimsChanged
		}
		if slices.ContainsFunc(claims, func(claim db.LockApprovedExpenseClaimsRow) bool { return claim.EmployeeID == principal.EmployeeID }) {
			return errOwnPayment
		}
		err = queries.MarkExpenseClaimsPaid(ctx, db.MarkExpenseClaimsPaidParams{
			CompanyID: principal.CompanyID, Ids: claimIDs, PaidBy: principal.EmployeeID, PaidAt: h.now(),
		})
		if err != nil {
			return fmt.Errorf("mark claims paid: %w", err)
		}
		if err := queuePaymentNotices(ctx, queries, principal.CompanyID, claims); err != nil {
			return err
		}
		return recordClaimAction(ctx, queries, "expenses.paid", len(claims))
	})
	if err != nil {
		return nil, err
	}
	h.publisher.Publish(ctx, principal.CompanyID, buildPaymentAudience(claims), Topic, events.TopicApprovals)
	return api.PayExpenseClaims204Response{}, nil
}

func recordClaimAction(ctx context.Context, queries *db.Queries, action string, claimCount int) error {
	return audit.Record(ctx, queries, access.GetPrincipal(ctx), audit.Entry{
		Action: action, Details: map[string]string{"count": strconv.Itoa(claimCount)},
	})
}

func buildPaymentAudience(claims []db.LockApprovedExpenseClaimsRow) events.Audience {
	employeeIDs := map[uuid.UUID]bool{}
	for _, claim := range claims {
		employeeIDs[claim.EmployeeID] = true
		if claim.ManagerID != nil {
			employeeIDs[*claim.ManagerID] = true
		}
	}
	return events.Audience{EmployeeIDs: slices.Collect(maps.Keys(employeeIDs)), HRAdmins: true}
}
