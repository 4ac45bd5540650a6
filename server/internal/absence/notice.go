package absence

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/db"
	"staffnook/server/internal/notification"
)

// BuildNotice addresses the owner's approvers if actorID is the owner, and otherwise the owner.
func BuildNotice(kind notification.Kind, absence db.Absence, actorID uuid.UUID) notification.Notice {
	period := toPeriod(absence)
	notice := notification.Notice{
		Kind: kind, ItemID: absence.ID, ActorID: actorID, Params: notification.BuildPeriodParams(period.StartDate, period.EndDate),
	}
	if actorID == absence.EmployeeID {
		notice.ApproversOf = absence.EmployeeID
	} else {
		notice.RecipientID = absence.EmployeeID
	}
	return notice
}

func (h *Handler) sendNotice(ctx context.Context, queries *db.Queries, kind notification.Kind, absence db.Absence) error {
	return notification.Send(ctx, queries, absence.CompanyID, h.now(), BuildNotice(kind, absence, access.GetPrincipal(ctx).EmployeeID))
}

// requestReview notifies the HR admins if the sickness covers holiday days that they have not reviewed.
func (h *Handler) requestReview(ctx context.Context, queries *db.Queries, sickness db.Absence) error {
	halfDays, err := queries.GetUnreviewedHalfDays(ctx, sickness.ID)
	if err != nil {
		return fmt.Errorf("get unreviewed half days: %w", err)
	}
	if halfDays == 0 {
		return nil
	}
	reviewerIDs, err := queries.ListSicknessReviewerIDs(ctx, db.ListSicknessReviewerIDsParams{CompanyID: sickness.CompanyID, EmployeeID: sickness.EmployeeID})
	if err != nil {
		return fmt.Errorf("list sickness reviewers: %w", err)
	}
	notices := make([]notification.Notice, len(reviewerIDs))
	for index, reviewerID := range reviewerIDs {
		// With the absence as its item, this would mark the approver's unread sick report as read.
		notices[index] = notification.Notice{
			Kind: notification.SicknessReviewRequested, ItemID: sickness.EmployeeID, ActorID: access.GetPrincipal(ctx).EmployeeID, RecipientID: reviewerID,
			Params: notification.BuildPeriodParams(sickness.StartDate, *sickness.EndDate),
		}
	}
	return notification.Send(ctx, queries, sickness.CompanyID, h.now(), notices...)
}
