package survey

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/cursor"
	"staffnook/server/internal/db"
	"staffnook/server/internal/text"
)

const (
	minAnonymousResponseCount = 5
	previewTextCount          = 3
)

var errResultsHidden = apperror.Conflict("results_hidden", "anonymous results need a closed survey with 5 or more responses")

// findHiddenReason returns nil if HR may see the answers. An open anonymous survey shows none, since
// the results at six responses minus those at five are one person's answers.
func findHiddenReason(survey db.Survey) *api.SurveyHiddenReason {
	switch {
	case survey.Anonymous && survey.Status != db.SurveyStatusClosed:
		return new(api.SurveyHiddenReasonNotClosed)
	case survey.Anonymous && survey.ResponseCount < minAnonymousResponseCount:
		return new(api.SurveyHiddenReasonTooFewResponses)
	default:
		return nil
	}
}

// GetSurveyResults returns participation and, unless they are hidden, the totals.
func (h *Handler) GetSurveyResults(ctx context.Context, request api.GetSurveyResultsRequestObject) (api.GetSurveyResultsResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	row, err := h.queries.GetSurveyWithAudience(ctx, db.GetSurveyWithAudienceParams{CompanyID: principal.CompanyID, ID: request.ID})
	if err != nil {
		return nil, fmt.Errorf("get survey: %w", err)
	}
	survey, err := toAPISurvey(row.Survey, principal.Location)
	if err != nil {
		return nil, err
	}
	survey.ResponseCount = new(int(row.Survey.ResponseCount))
	results := api.GetSurveyResults200JSONResponse{
		Survey: survey,
		// A respondent may have left since.
		AudienceCount: int(max(row.AudienceCount, row.Survey.ResponseCount)),
		HiddenReason:  findHiddenReason(row.Survey),
		Totals:        []api.SurveyQuestionTotals{},
	}
	if results.HiddenReason == nil {
		results.Totals, err = h.loadTotals(ctx, row.Survey, survey.Questions, previewTextCount)
	}
	return results, err
}

// ListSurveyTexts returns a page of the answers to one free-text question.
func (h *Handler) ListSurveyTexts(ctx context.Context, request api.ListSurveyTextsRequestObject) (api.ListSurveyTextsResponseObject, error) {
	// The cursor is an offset, because the sort key is a text of up to 2,000 characters.
	offset, err := cursor.Decode[uint16](request.Params.Cursor, 0)
	if err != nil {
		return nil, err
	}
	survey, err := h.loadSurveyWithVisibleResults(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	questionID := request.Params.QuestionID
	textsByID, err := h.loadTexts(ctx, survey, []string{questionID}, cursor.QueryLimit, int32(offset))
	if err != nil {
		return nil, err
	}
	items, nextCursor, err := cursor.SplitPage(textsByID[questionID], func(api.SurveyText) uint16 { return offset + cursor.PageSize })
	return api.ListSurveyTexts200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *Handler) loadSurveyWithVisibleResults(ctx context.Context, surveyID uuid.UUID) (db.Survey, error) {
	principal := access.GetPrincipal(ctx)
	row, err := h.queries.GetSurvey(ctx, db.GetSurveyParams{CompanyID: principal.CompanyID, EmployeeID: principal.EmployeeID, ID: surveyID})
	if err != nil {
		return db.Survey{}, fmt.Errorf("get survey: %w", err)
	}
	if findHiddenReason(row.Survey) != nil {
		return db.Survey{}, errResultsHidden
	}
	return row.Survey, nil
}

// loadTotals returns one entry for each question, with up to textLimit of its free-text answers.
func (h *Handler) loadTotals(ctx context.Context, survey db.Survey, questions []api.SurveyQuestion, textLimit int32) ([]api.SurveyQuestionTotals, error) {
	rows, err := h.queries.ListSurveyTotals(ctx, db.ListSurveyTotalsParams{CompanyID: survey.CompanyID, SurveyID: survey.ID})
	if err != nil {
		return nil, fmt.Errorf("list survey totals: %w", err)
	}
	rowsByID := map[string][]db.ListSurveyTotalsRow{}
	for _, row := range rows {
		rowsByID[row.QuestionID] = append(rowsByID[row.QuestionID], row)
	}
	var textQuestionIDs []string
	for _, question := range questions {
		if question.Kind == api.SurveyQuestionKindText {
			textQuestionIDs = append(textQuestionIDs, question.ID)
		}
	}
	textsByID, err := h.loadTexts(ctx, survey, textQuestionIDs, textLimit, 0)
	if err != nil {
		return nil, err
	}

	totals := make([]api.SurveyQuestionTotals, len(questions))
	for index, question := range questions {
		totals[index] = toAPITotals(question, rowsByID[question.ID])
		totals[index].Texts = append([]api.SurveyText{}, textsByID[question.ID]...)
	}
	return totals, nil
}

// loadTexts returns a list, possibly empty, for each of questionIDs.
func (h *Handler) loadTexts(ctx context.Context, survey db.Survey, questionIDs []string, limit, offset int32) (map[string][]api.SurveyText, error) {
	rows, err := h.queries.ListSurveyTexts(ctx, db.ListSurveyTextsParams{
		CompanyID: survey.CompanyID, SurveyID: survey.ID, QuestionIds: questionIDs, RowLimit: limit, RowOffset: offset,
	})
	if err != nil {
		return nil, fmt.Errorf("list survey texts: %w", err)
	}
	textsByID := map[string][]api.SurveyText{}
	for _, questionID := range questionIDs {
		textsByID[questionID] = []api.SurveyText{}
	}
	for _, row := range rows {
		textsByID[row.QuestionID] = append(textsByID[row.QuestionID], api.SurveyText{Text: row.Text, FullName: text.TrimToNil(row.FullName)})
	}
	return textsByID, nil
}

func toAPITotals(question api.SurveyQuestion, rows []db.ListSurveyTotalsRow) api.SurveyQuestionTotals {
	firstValue, valueCount := getValueRange(question)
	totals := api.SurveyQuestionTotals{Counts: make([]int, valueCount)}
	valueSum := 0
	for _, row := range rows {
		if row.Value == nil {
			totals.AnswerCount = int(row.AnswerCount)
			continue
		}
		value, answerCount := int(*row.Value), int(row.AnswerCount)
		totals.Counts[value-firstValue] = answerCount
		valueSum += value * answerCount
	}
	if question.Kind == api.SurveyQuestionKindScale && totals.AnswerCount > 0 {
		totals.Average = new(float64(valueSum) / float64(totals.AnswerCount))
	}
	return totals
}
