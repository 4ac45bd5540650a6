package survey

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/postgres"
)

var errAlreadySubmitted = apperror.Conflict("already_submitted", "caller has already completed this survey")

// SubmitSurveyResponse stores the caller's one response. It writes no audit entry, and for an anonymous
// survey sends no event, because either would record when the caller answered.
func (h *Handler) SubmitSurveyResponse(ctx context.Context, request api.SubmitSurveyResponseRequestObject) (api.SubmitSurveyResponseResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	var survey db.Survey
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		// The lock serialises the rewriting of anonymous responses, and orders each response with closing.
		var err error
		if survey, err = queries.LockSurvey(ctx, db.LockSurveyParams{CompanyID: principal.CompanyID, ID: request.ID}); err != nil {
			return err
		}
		if err := h.recordCompletion(ctx, queries, survey, principal.EmployeeID); err != nil {
			return err
		}
		return h.storeResponse(ctx, queries, survey, principal.EmployeeID, request.Body.Answers)
	})
	if err != nil {
		return nil, fmt.Errorf("submit survey response: %w", err)
	}
	if !survey.Anonymous {
		audience := events.Audience{HRAdmins: true, EmployeeIDs: []uuid.UUID{principal.EmployeeID}}
		h.publisher.Publish(ctx, principal.CompanyID, audience, Topic)
	}
	return api.SubmitSurveyResponse204Response{}, nil
}

// recordCompletion reports a replay before it reports a closed survey: the outbox treats only the
// former as success.
func (h *Handler) recordCompletion(ctx context.Context, queries *db.Queries, survey db.Survey, employeeID uuid.UUID) error {
	if !hasOpened(survey.Status) {
		return apperror.ErrNotFound
	}
	rowCount, err := queries.CreateSurveyCompletion(ctx, db.CreateSurveyCompletionParams{
		CompanyID: survey.CompanyID, SurveyID: survey.ID, EmployeeID: employeeID,
	})
	switch {
	case err != nil:
		return err
	case rowCount == 0:
		return errAlreadySubmitted
	case survey.Status != db.SurveyStatusOpen || h.now().After(survey.ClosesAt):
		return errNotOpen
	default:
		return nil
	}
}

func (h *Handler) storeResponse(ctx context.Context, queries *db.Queries, survey db.Survey, employeeID uuid.UUID, answers []api.SurveyAnswer) error {
	questions, err := decodeQuestions(survey)
	if err != nil {
		return err
	}
	encoded, err := encodeAnswers(questions, answers)
	if err != nil {
		return err
	}
	if survey.Anonymous {
		return queries.CreateAnonymousSurveyResponse(ctx, db.CreateAnonymousSurveyResponseParams{
			CompanyID: survey.CompanyID, SurveyID: survey.ID, Answers: encoded, StartID: uuid.New(),
		})
	}
	return queries.CreateNamedSurveyResponse(ctx, db.CreateNamedSurveyResponseParams{
		CompanyID: survey.CompanyID, SurveyID: survey.ID, EmployeeID: employeeID, Answers: encoded, SubmittedAt: h.now(),
	})
}
