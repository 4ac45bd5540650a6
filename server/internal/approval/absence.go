package approval

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"staffnook/server/internal/absence"
	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/cursor"
	"staffnook/server/internal/db"
	"staffnook/server/internal/notification"
)

var absenceKind = kind{
	module:      api.ModuleSickness,
	listRouted:  listRoutedAbsences,
	listCompany: listCompanyAbsences,
	listDecided: listDecidedAbsences,
	get:         getAbsence,
	decide:      decideAbsence,
	publish:     absence.PublishChange,
}

func listRoutedAbsences(ctx context.Context, queries *db.Queries, principal *access.Principal, encodedCursor *string) (page, error) {
	key, err := cursor.Decode(encodedCursor, earliestKey)
	if err != nil {
		return page{}, err
	}
	rows, err := queries.ListRoutedAbsenceApprovals(ctx, db.ListRoutedAbsenceApprovalsParams{
		ApproverID: principal.EmployeeID, Today: principal.Today, CursorDate: key.Time, CursorID: key.ID, RowLimit: cursor.QueryLimit,
	})
	if err != nil {
		return page{}, fmt.Errorf("list routed absences: %w", err)
	}
	return buildPage(rows, toAbsenceApproval, getAbsenceStartKey)
}

func listCompanyAbsences(ctx context.Context, queries *db.Queries, principal *access.Principal, encodedCursor *string) (page, error) {
	key, err := cursor.Decode(encodedCursor, earliestKey)
	if err != nil {
		return page{}, err
	}
	rows, err := queries.ListCompanyAbsenceApprovals(ctx, db.ListCompanyAbsenceApprovalsParams{
		CompanyID:  principal.CompanyID,
		ApproverID: principal.EmployeeID, Today: principal.Today, CursorDate: key.Time, CursorID: key.ID, RowLimit: cursor.QueryLimit,
	})
	if err != nil {
		return page{}, fmt.Errorf("list company absences: %w", err)
	}
	return buildPage(rows, toAbsenceApproval, getAbsenceStartKey)
}

func listDecidedAbsences(ctx context.Context, queries *db.Queries, principal *access.Principal, encodedCursor *string) (page, error) {
	key, err := cursor.Decode(encodedCursor, latestKey)
	if err != nil {
		return page{}, err
	}
	rows, err := queries.ListDecidedAbsenceApprovals(ctx, db.ListDecidedAbsenceApprovalsParams{
		ApproverID: principal.EmployeeID, Today: principal.Today, CursorTime: key.Time, CursorID: key.ID, RowLimit: cursor.QueryLimit,
	})
	if err != nil {
		return page{}, fmt.Errorf("list decided absences: %w", err)
	}
	return buildPage(rows, toAbsenceApproval, func(approval api.Approval) sortKey {
		return sortKey{Time: *approval.Absence.DecidedAt, ID: approval.ID}
	})
}

func getAbsence(ctx context.Context, queries *db.Queries, principal *access.Principal, id uuid.UUID) (api.Approval, error) {
	row, err := queries.GetAbsenceDetail(ctx, db.GetAbsenceDetailParams{CompanyID: principal.CompanyID, ID: id, Today: principal.Today})
	if err != nil {
		return api.Approval{}, fmt.Errorf("get absence approval: %w", err)
	}
	return toAbsenceApproval(row.Encoded)
}

func decideAbsence(ctx context.Context, queries *db.Queries, principal *access.Principal, decision decision) error {
	request, err := queries.DecideAbsence(ctx, db.DecideAbsenceParams{
		CompanyID: principal.CompanyID, ID: decision.requestID, Status: db.LeaveStatus(decision.status),
		Reason: decision.reason, DecidedBy: principal.EmployeeID, DecidedAt: decision.decidedAt,
	})
	if err != nil {
		return err
	}
	notice := absence.BuildNotice(notification.AbsenceRejected, request, principal.EmployeeID)
	if request.Status == db.LeaveStatusApproved {
		notice.Kind = notification.AbsenceApproved
	}
	return notification.Send(ctx, queries, principal.CompanyID, decision.decidedAt, notice)
}

func getAbsenceStartKey(approval api.Approval) sortKey {
	return sortKey{Time: approval.Absence.StartDate.Time, ID: approval.ID}
}

func toAbsenceApproval(encoded []byte) (api.Approval, error) {
	request, err := absence.Decode(encoded)
	return api.Approval{
		ID: request.ID, Kind: api.ApprovalKindAbsence, Employee: request.Employee, CreatedAt: request.CreatedAt, Absence: &request,
	}, err
}
