package approval

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/segmentio/encoding/json"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/cursor"
	"staffnook/server/internal/db"
	"staffnook/server/internal/leave"
	"staffnook/server/internal/notification"
)

var leaveKind = kind{
	module:      api.ModuleLeave,
	listRouted:  listRoutedLeave,
	listCompany: listCompanyLeave,
	listDecided: listDecidedLeave,
	get:         getLeave,
	decide:      decideLeave,
	publish:     leave.PublishChange,
}

// leaveRow covers the queries' row types, which have identical fields.
type leaveRow interface {
	db.ListRoutedLeaveApprovalsRow | db.ListCompanyLeaveApprovalsRow | db.ListDecidedLeaveApprovalsRow
}

func listRoutedLeave(ctx context.Context, queries *db.Queries, principal *access.Principal, encodedCursor *string) (page, error) {
	key, err := cursor.Decode(encodedCursor, earliestKey)
	if err != nil {
		return page{}, err
	}
	rows, err := queries.ListRoutedLeaveApprovals(ctx, db.ListRoutedLeaveApprovalsParams{
		ApproverID: principal.EmployeeID, StartMonth: int32(principal.LeaveYearStartMonth), Today: principal.Today,
		CursorDate: key.Time, CursorID: key.ID, RowLimit: cursor.QueryLimit,
	})
	if err != nil {
		return page{}, fmt.Errorf("list routed leave: %w", err)
	}
	return buildLeavePage(rows, getLeaveStartKey)
}

func listCompanyLeave(ctx context.Context, queries *db.Queries, principal *access.Principal, encodedCursor *string) (page, error) {
	key, err := cursor.Decode(encodedCursor, earliestKey)
	if err != nil {
		return page{}, err
	}
	rows, err := queries.ListCompanyLeaveApprovals(ctx, db.ListCompanyLeaveApprovalsParams{
		CompanyID:  principal.CompanyID,
		ApproverID: principal.EmployeeID, StartMonth: int32(principal.LeaveYearStartMonth), Today: principal.Today,
		CursorDate: key.Time, CursorID: key.ID, RowLimit: cursor.QueryLimit,
	})
	if err != nil {
		return page{}, fmt.Errorf("list company leave: %w", err)
	}
	return buildLeavePage(rows, getLeaveStartKey)
}

func listDecidedLeave(ctx context.Context, queries *db.Queries, principal *access.Principal, encodedCursor *string) (page, error) {
	key, err := cursor.Decode(encodedCursor, latestKey)
	if err != nil {
		return page{}, err
	}
	rows, err := queries.ListDecidedLeaveApprovals(ctx, db.ListDecidedLeaveApprovalsParams{
		ApproverID: principal.EmployeeID, StartMonth: int32(principal.LeaveYearStartMonth), Today: principal.Today,
		CursorTime: key.Time, CursorID: key.ID, RowLimit: cursor.QueryLimit,
	})
	if err != nil {
		return page{}, fmt.Errorf("list decided leave: %w", err)
	}
	return buildLeavePage(rows, func(approval api.Approval) sortKey {
		return sortKey{Time: *approval.Leave.Request.DecidedAt, ID: approval.ID}
	})
}

func getLeave(ctx context.Context, queries *db.Queries, principal *access.Principal, id uuid.UUID) (api.Approval, error) {
	row, err := queries.GetLeaveApproval(ctx, db.GetLeaveApprovalParams{
		CompanyID: principal.CompanyID, ID: id, StartMonth: int32(principal.LeaveYearStartMonth), Today: principal.Today,
	})
	if err != nil {
		return api.Approval{}, fmt.Errorf("get leave approval: %w", err)
	}
	return toLeaveApproval(row)
}

// decideLeave needs no allowance check: a pending request already counts against the balance.
func decideLeave(ctx context.Context, queries *db.Queries, principal *access.Principal, decision decision) error {
	request, err := queries.DecideLeaveRequest(ctx, db.DecideLeaveRequestParams{
		CompanyID: principal.CompanyID,
		ID:        decision.requestID,
		Status:    db.LeaveStatus(decision.status),
		Reason:    decision.reason,
		DecidedBy: principal.EmployeeID,
		DecidedAt: decision.decidedAt,
	})
	if err != nil {
		return err
	}
	noticeKind := notification.LeaveRejected
	if request.Status == db.LeaveStatusApproved {
		noticeKind = notification.LeaveApproved
	}
	return notification.Send(ctx, queries, principal.CompanyID, decision.decidedAt, leave.BuildNotice(noticeKind, request, principal.EmployeeID))
}

func getLeaveStartKey(approval api.Approval) sortKey {
	return sortKey{Time: approval.Leave.Request.StartDate.Time, ID: approval.ID}
}

func buildLeavePage[Row leaveRow](rows []Row, getKey func(api.Approval) sortKey) (page, error) {
	return buildPage(rows, func(row Row) (api.Approval, error) { return toLeaveApproval(db.GetLeaveApprovalRow(row)) }, getKey)
}

func toLeaveApproval(row db.GetLeaveApprovalRow) (api.Approval, error) {
	details := api.LeaveApproval{Request: leave.ToAPIRequest(row.LeaveRequest, row.DecidedByName)}
	if err := errors.Join(
		json.Unmarshal(row.Balance, &details.Balance),
		json.Unmarshal(row.OverlappingLeave, &details.Overlaps),
	); err != nil {
		return api.Approval{}, fmt.Errorf("decode leave approval: %w", err)
	}
	return api.Approval{
		ID:        row.LeaveRequest.ID,
		Kind:      api.ApprovalKindLeave,
		Employee:  api.EmployeeRef{ID: row.LeaveRequest.EmployeeID, FullName: row.EmployeeName},
		CreatedAt: row.LeaveRequest.CreatedAt,
		Leave:     &details,
	}, nil
}
