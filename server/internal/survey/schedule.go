package survey

import (
	"context"
	"fmt"
	"slices"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/db"
	"staffnook/server/internal/notification"
	"staffnook/server/internal/postgres"
)

// ScheduleJobName is the periodic job that opens and closes surveys on their dates.
const ScheduleJobName = "surveys:apply-schedule"

var errNotOpen = apperror.Conflict("survey_not_open", "survey is not open")

// CloseSurvey closes an open survey. No operation opens it again.
func (h *Handler) CloseSurvey(ctx context.Context, request api.CloseSurveyRequestObject) (api.CloseSurveyResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		survey, err := queries.LockSurvey(ctx, db.LockSurveyParams{CompanyID: principal.CompanyID, ID: request.ID})
		if err != nil {
			return err
		}
		if survey.Status != db.SurveyStatusOpen {
			return errNotOpen
		}
		if err := queries.CloseSurvey(ctx, db.CloseSurveyParams{CompanyID: survey.CompanyID, ID: survey.ID, Now: h.now()}); err != nil {
			return err
		}
		return audit.Record(ctx, queries, principal, audit.Entry{Action: "survey.closed", RecordID: &survey.ID})
	})
	if err != nil {
		return nil, fmt.Errorf("close survey: %w", err)
	}
	h.publishChange(ctx, principal.CompanyID, db.SurveyStatusClosed)
	return api.CloseSurvey204Response{}, nil
}

func (h *Handler) applySchedule(ctx context.Context) error {
	var opened, closed []db.Survey
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		var err error
		if opened, err = queries.OpenDueSurveys(ctx, h.now()); err != nil {
			return err
		}
		for _, survey := range opened {
			if err := recordOpening(ctx, queries, survey); err != nil {
				return err
			}
		}
		closed, err = queries.CloseDueSurveys(ctx, h.now())
		return err
	})
	if err != nil {
		return fmt.Errorf("apply survey schedule: %w", err)
	}
	for _, survey := range slices.Concat(opened, closed) {
		h.publishChange(ctx, survey.CompanyID, survey.Status)
	}
	return nil
}

// recordOpening runs once for each survey, in the transaction that opens it, at once or on its date.
func recordOpening(ctx context.Context, queries *db.Queries, survey db.Survey) error {
	notice := notification.Notice{
		Kind: notification.SurveyOpened, ItemID: survey.ID, IsForEveryone: true, Params: map[string]string{"title": survey.Title},
	}
	if err := notification.Queue(ctx, queries, survey.CompanyID, notice); err != nil {
		return err
	}
	return audit.RecordWithoutActor(ctx, queries, survey.CompanyID, audit.Entry{Action: "survey.opened", RecordID: &survey.ID})
}
