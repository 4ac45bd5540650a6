package survey

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/cursor"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
)

type listKey struct {
	Status   db.SurveyStatus
	ClosesAt time.Time
	ID       uuid.UUID
}

var firstPageKey = listKey{Status: db.SurveyStatusOpen, ClosesAt: dates.New(dates.MaxYear+2, time.January, 1)}

// ListSurveys returns a page of the open surveys and of those that the caller completed.
func (h *Handler) ListSurveys(ctx context.Context, request api.ListSurveysRequestObject) (api.ListSurveysResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	key, err := cursor.Decode(request.Params.Cursor, firstPageKey)
	if err != nil {
		return nil, err
	}
	rows, err := h.queries.ListSurveys(ctx, db.ListSurveysParams{
		CompanyID: principal.CompanyID, EmployeeID: principal.EmployeeID,
		CursorClosesAt: key.ClosesAt, CursorID: key.ID, RowLimit: cursor.QueryLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list surveys: %w", err)
	}
	rows, nextCursor, err := cursor.SplitPage(rows, func(row db.ListSurveysRow) listKey {
		return listKey{ClosesAt: row.ClosesAt, ID: row.ID}
	})
	if err != nil {
		return nil, err
	}

	items := make([]api.Survey, len(rows))
	for index, row := range rows {
		items[index], err = toAPISurvey(db.Survey{
			ID: row.ID, Title: row.Title, Anonymous: row.Anonymous, Status: row.Status,
			OpensAt: row.OpensAt, ClosesAt: row.ClosesAt, QuestionCount: row.QuestionCount, Questions: row.Questions,
		}, principal.Location)
		if err != nil {
			return nil, err
		}
		items[index].IsCompleted = row.IsCompleted
	}
	return api.ListSurveys200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// ListManagedSurveys returns a page of all the company's surveys.
func (h *Handler) ListManagedSurveys(ctx context.Context, request api.ListManagedSurveysRequestObject) (api.ListManagedSurveysResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	key, err := cursor.Decode(request.Params.Cursor, firstPageKey)
	if err != nil {
		return nil, err
	}
	if !api.SurveyStatus(key.Status).Valid() {
		return nil, apperror.InvalidField("cursor", "invalid")
	}
	rows, err := h.queries.ListManagedSurveys(ctx, db.ListManagedSurveysParams{
		CompanyID:    principal.CompanyID,
		CursorStatus: key.Status, CursorClosesAt: key.ClosesAt, CursorID: key.ID, RowLimit: cursor.QueryLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list managed surveys: %w", err)
	}
	rows, nextCursor, err := cursor.SplitPage(rows, func(row db.ListManagedSurveysRow) listKey {
		return listKey{Status: row.Status, ClosesAt: row.ClosesAt, ID: row.ID}
	})
	if err != nil {
		return nil, err
	}

	items := make([]api.Survey, len(rows))
	for index, row := range rows {
		items[index] = toAPISummary(db.Survey{
			ID: row.ID, Title: row.Title, Anonymous: row.Anonymous, Status: row.Status,
			OpensAt: row.OpensAt, ClosesAt: row.ClosesAt, QuestionCount: row.QuestionCount,
		}, principal.Location)
		items[index].ResponseCount = new(int(row.ResponseCount))
	}
	return api.ListManagedSurveys200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetSurvey returns a survey with its questions.
func (h *Handler) GetSurvey(ctx context.Context, request api.GetSurveyRequestObject) (api.GetSurveyResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	row, err := h.queries.GetSurvey(ctx, db.GetSurveyParams{
		CompanyID: principal.CompanyID, EmployeeID: principal.EmployeeID, ID: request.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("get survey: %w", err)
	}
	if !hasOpened(row.Survey.Status) && !principal.IsHRAdmin() {
		return nil, apperror.ErrNotFound
	}
	survey, err := toAPISurvey(row.Survey, principal.Location)
	survey.IsCompleted = row.IsCompleted
	return api.GetSurvey200JSONResponse(survey), err
}
