package survey

import (
	"context"
	"fmt"
	"strconv"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/db"
	"staffnook/server/internal/postgres"
)

var errFrozen = apperror.Conflict("survey_frozen", "a survey cannot be changed or deleted once it has opened")

// CreateSurvey stores a draft, or publishes a survey.
func (h *Handler) CreateSurvey(ctx context.Context, request api.CreateSurveyRequestObject) (api.CreateSurveyResponseObject, error) {
	companyID := access.GetPrincipal(ctx).CompanyID
	survey, err := h.saveSurvey(ctx, *request.Body, "survey.created", func(queries *db.Queries, d definition) (db.Survey, error) {
		return queries.CreateSurvey(ctx, db.CreateSurveyParams{
			CompanyID: companyID, Title: d.title, Anonymous: d.anonymous,
			Status: d.status, OpensAt: d.opensAt, ClosesAt: d.closesAt, Questions: d.questions,
		})
	})
	return api.CreateSurvey201JSONResponse(survey), err
}

// UpdateSurvey replaces a survey that has not opened.
func (h *Handler) UpdateSurvey(ctx context.Context, request api.UpdateSurveyRequestObject) (api.UpdateSurveyResponseObject, error) {
	companyID := access.GetPrincipal(ctx).CompanyID
	survey, err := h.saveSurvey(ctx, *request.Body, "survey.updated", func(queries *db.Queries, d definition) (db.Survey, error) {
		if err := lockUnopenedSurvey(ctx, queries, companyID, request.ID); err != nil {
			return db.Survey{}, err
		}
		return queries.UpdateSurvey(ctx, db.UpdateSurveyParams{
			CompanyID: companyID, ID: request.ID, Title: d.title, Anonymous: d.anonymous,
			Status: d.status, OpensAt: d.opensAt, ClosesAt: d.closesAt, Questions: d.questions,
		})
	})
	return api.UpdateSurvey200JSONResponse(survey), err
}

// DeleteSurvey deletes a survey that has not opened.
func (h *Handler) DeleteSurvey(ctx context.Context, request api.DeleteSurveyRequestObject) (api.DeleteSurveyResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		if err := lockUnopenedSurvey(ctx, queries, principal.CompanyID, request.ID); err != nil {
			return err
		}
		if err := queries.DeleteSurvey(ctx, db.DeleteSurveyParams{CompanyID: principal.CompanyID, ID: request.ID}); err != nil {
			return err
		}
		return audit.Record(ctx, queries, principal, audit.Entry{Action: "survey.deleted", RecordID: &request.ID})
	})
	if err != nil {
		return nil, fmt.Errorf("delete survey: %w", err)
	}
	h.publishChange(ctx, principal.CompanyID, db.SurveyStatusDraft)
	return api.DeleteSurvey204Response{}, nil
}

// saveSurvey validates input, and runs write in the transaction that audits it as action.
func (h *Handler) saveSurvey(
	ctx context.Context, input api.SurveyInput, action string, write func(*db.Queries, definition) (db.Survey, error),
) (api.Survey, error) {
	principal := access.GetPrincipal(ctx)
	parsed, err := parseDefinition(input, principal.Location, h.now())
	if err != nil {
		return api.Survey{}, err
	}
	var survey db.Survey
	err = postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		if survey, err = write(queries, parsed); err != nil {
			return err
		}
		if survey.Status == db.SurveyStatusOpen {
			if err := recordOpening(ctx, queries, survey); err != nil {
				return err
			}
		}
		details := map[string]string{"status": string(survey.Status), "anonymous": strconv.FormatBool(survey.Anonymous)}
		return audit.Record(ctx, queries, principal, audit.Entry{Action: action, RecordID: &survey.ID, Details: details})
	})
	if err != nil {
		return api.Survey{}, fmt.Errorf("save survey: %w", err)
	}
	h.publishChange(ctx, principal.CompanyID, survey.Status)
	return toAPISurvey(survey, principal.Location)
}

func lockUnopenedSurvey(ctx context.Context, queries *db.Queries, companyID, surveyID uuid.UUID) error {
	survey, err := queries.LockSurvey(ctx, db.LockSurveyParams{CompanyID: companyID, ID: surveyID})
	if err != nil {
		return err
	}
	if hasOpened(survey.Status) {
		return errFrozen
	}
	return nil
}
