package approval

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/cursor"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/expense"
	"staffnook/server/internal/notification"
)

var expenseKind = kind{
	module:      api.ModuleExpenses,
	listRouted:  listRoutedExpenses,
	listCompany: listCompanyExpenses,
	listDecided: listDecidedExpenses,
	get:         getExpense,
	decide:      decideExpense,
	publish: func(ctx context.Context, publisher *events.Publisher, requester events.Requester, _ bool) {
		expense.PublishChange(ctx, publisher, requester)
	},
}

func listRoutedExpenses(ctx context.Context, queries *db.Queries, principal *access.Principal, encodedCursor *string) (page, error) {
	key, err := cursor.Decode(encodedCursor, earliestKey)
	if err != nil {
		return page{}, err
	}
	claims, err := queries.ListRoutedExpenseApprovals(ctx, db.ListRoutedExpenseApprovalsParams{
		ApproverID: principal.EmployeeID, CursorTime: key.Time, CursorID: key.ID, RowLimit: cursor.QueryLimit,
	})
	if err != nil {
		return page{}, fmt.Errorf("list routed claims: %w", err)
	}
	return buildPage(claims, toExpenseApproval, getSubmissionKey)
}

func listCompanyExpenses(ctx context.Context, queries *db.Queries, principal *access.Principal, encodedCursor *string) (page, error) {
	key, err := cursor.Decode(encodedCursor, earliestKey)
	if err != nil {
		return page{}, err
	}
	claims, err := queries.ListCompanyExpenseApprovals(ctx, db.ListCompanyExpenseApprovalsParams{
		CompanyID:  principal.CompanyID,
		ApproverID: principal.EmployeeID, CursorTime: key.Time, CursorID: key.ID, RowLimit: cursor.QueryLimit,
	})
	if err != nil {
		return page{}, fmt.Errorf("list company claims: %w", err)
	}
	return buildPage(claims, toExpenseApproval, getSubmissionKey)
}

func listDecidedExpenses(ctx context.Context, queries *db.Queries, principal *access.Principal, encodedCursor *string) (page, error) {
	key, err := cursor.Decode(encodedCursor, latestKey)
	if err != nil {
		return page{}, err
	}
	claims, err := queries.ListDecidedExpenseApprovals(ctx, db.ListDecidedExpenseApprovalsParams{
		ApproverID: principal.EmployeeID, CursorTime: key.Time, CursorID: key.ID, RowLimit: cursor.QueryLimit,
	})
	if err != nil {
		return page{}, fmt.Errorf("list decided claims: %w", err)
	}
	return buildPage(claims, toExpenseApproval, func(approval api.Approval) sortKey {
		return sortKey{Time: *approval.Expense.DecidedAt, ID: approval.ID}
	})
}

func getExpense(ctx context.Context, queries *db.Queries, principal *access.Principal, id uuid.UUID) (api.Approval, error) {
	claim, err := queries.GetExpenseApproval(ctx, db.GetExpenseApprovalParams{CompanyID: principal.CompanyID, ID: id})
	if err != nil {
		return api.Approval{}, fmt.Errorf("get expense approval: %w", err)
	}
	return toExpenseApproval(claim)
}

func decideExpense(ctx context.Context, queries *db.Queries, principal *access.Principal, decision decision) error {
	claim, err := queries.DecideExpenseClaim(ctx, db.DecideExpenseClaimParams{
		CompanyID: principal.CompanyID,
		ID:        decision.requestID,
		Version:   decision.version,
		Status:    db.ExpenseStatus(decision.status),
		Reason:    decision.reason,
		DecidedBy: principal.EmployeeID,
		DecidedAt: decision.decidedAt,
	})
	if err != nil {
		return err
	}
	notice := expense.BuildNotice(notification.ClaimRejected, decision.requestID, claim.Description)
	if decision.status == api.ApprovalResultStatusApproved {
		notice.Kind = notification.ClaimApproved
	}
	notice.ActorID, notice.RecipientID = principal.EmployeeID, claim.EmployeeID
	return notification.Send(ctx, queries, principal.CompanyID, decision.decidedAt, notice)
}

func getSubmissionKey(approval api.Approval) sortKey {
	return sortKey{Time: approval.CreatedAt, ID: approval.ID}
}

func toExpenseApproval(claim db.ExpenseClaimDetail) (api.Approval, error) {
	return api.Approval{
		ID:        claim.ID,
		Kind:      api.ApprovalKindExpense,
		Employee:  api.EmployeeRef{ID: claim.EmployeeID, FullName: claim.EmployeeName},
		CreatedAt: *claim.SubmittedAt,
		Version:   &claim.Version,
		Expense:   new(expense.ToAPIClaim(claim)),
	}, nil
}
