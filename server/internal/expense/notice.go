package expense

import (
	"context"

	"github.com/google/uuid"

	"staffnook/server/internal/db"
	"staffnook/server/internal/notification"
)

// BuildNotice returns a notice without a recipient. The claim has been submitted, so description is not nil.
func BuildNotice(kind notification.Kind, claimID uuid.UUID, description *string) notification.Notice {
	return notification.Notice{Kind: kind, ItemID: claimID, Params: map[string]string{"title": *description}}
}

// notifyApprovers reports that its owner's change makes the stored claim enter or leave the submitted status.
func (h *Handler) notifyApprovers(ctx context.Context, queries *db.Queries, stored db.ExpenseClaim, status db.ExpenseStatus, description *string) error {
	var notice notification.Notice
	switch wasSubmitted, isSubmitted := stored.Status == db.ExpenseStatusSubmitted, status == db.ExpenseStatusSubmitted; {
	case isSubmitted && !wasSubmitted:
		notice = BuildNotice(notification.ClaimSubmitted, stored.ID, description)
	case wasSubmitted && !isSubmitted:
		notice = BuildNotice(notification.ClaimWithdrawn, stored.ID, stored.Description)
	default:
		return nil
	}
	notice.ActorID, notice.ApproversOf = stored.EmployeeID, stored.EmployeeID
	return notification.Send(ctx, queries, stored.CompanyID, h.now(), notice)
}

func queuePaymentNotices(ctx context.Context, queries *db.Queries, companyID uuid.UUID, claims []db.LockApprovedExpenseClaimsRow) error {
	notices := make([]notification.Notice, len(claims))
	for index, claim := range claims {
		notices[index] = BuildNotice(notification.ClaimPaid, claim.ID, claim.Description)
		notices[index].RecipientID = claim.EmployeeID
	}
	return notification.Queue(ctx, queries, companyID, notices...)
}
