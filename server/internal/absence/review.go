package absence

import (
	"context"
	"fmt"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/db"
	"staffnook/server/internal/leave"
	"staffnook/server/internal/notification"
)

var errReviewOutdated = apperror.Conflict("review_outdated", "days differs from the absence's unreviewedDays")

// ReviewSickness decides whether the holiday days within a sickness go back to the allowance.
func (h *Handler) ReviewSickness(ctx context.Context, request api.ReviewSicknessRequestObject) (api.ReviewSicknessResponseObject, error) {
	body := request.Body
	apply := func(queries *db.Queries, sickness db.Absence, _ db.Employee) error {
		if !mayReview(access.GetPrincipal(ctx), sickness) {
			return apperror.ErrAccessDenied
		}
		halfDays, err := queries.GetUnreviewedHalfDays(ctx, sickness.ID)
		if err != nil {
			return fmt.Errorf("get unreviewed half days: %w", err)
		}
		if leave.ToDays(halfDays) != body.Days {
			return errReviewOutdated
		}
		if err := queries.ReviewLeaveDays(ctx, db.ReviewLeaveDaysParams{AbsenceID: sickness.ID, IsRefunded: body.IsRefunded}); err != nil {
			return fmt.Errorf("review leave days: %w", err)
		}
		if err := queries.UpdateAbsenceReviewFlag(ctx, db.UpdateAbsenceReviewFlagParams{ID: sickness.ID, IsReviewed: true}); err != nil {
			return fmt.Errorf("clear review flag: %w", err)
		}
		return h.sendNotice(ctx, queries, notification.SicknessReviewed, sickness)
	}
	auditAction := "absence.retained"
	if body.IsRefunded {
		auditAction = "absence.refunded"
	}
	detail, err := h.applyChange(ctx, request.ID, change{auditAction: auditAction, isPrivate: true, apply: apply})
	return api.ReviewSickness200JSONResponse(detail), err
}

// reconcileReviews follows every write of a sickness: it revokes the reviews of dates that are no
// longer covered, and queues the newly covered ones for HR.
func (h *Handler) reconcileReviews(ctx context.Context, queries *db.Queries, sickness db.Absence) error {
	if err := queries.RevokeUncoveredReviews(ctx, sickness.ID); err != nil {
		return fmt.Errorf("revoke uncovered reviews: %w", err)
	}
	if err := queries.UpdateAbsenceReviewFlag(ctx, db.UpdateAbsenceReviewFlagParams{ID: sickness.ID}); err != nil {
		return fmt.Errorf("update review flag: %w", err)
	}
	return h.requestReview(ctx, queries, sickness)
}
