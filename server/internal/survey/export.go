package survey

import (
	"context"
	"encoding/json"
	"fmt"
	"strconv"
	"strings"
	"time"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/csvexport"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/files"
)

var (
	totalsHeaders = map[api.Locale][]string{
		api.LocaleEn: {"Number", "Question", "Answer", "Count"},
		api.LocaleDe: {"Nummer", "Frage", "Antwort", "Anzahl"},
	}
	respondentHeaders = map[api.Locale][]string{
		api.LocaleEn: {"Name", "Email", "Submitted"},
		api.LocaleDe: {"Name", "E-Mail", "Gesendet"},
	}
)

// ExportSurveyResults returns a link to a CSV file. That of an anonymous survey has no row per response.
func (h *Handler) ExportSurveyResults(ctx context.Context, request api.ExportSurveyResultsRequestObject) (api.ExportSurveyResultsResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	survey, err := h.loadSurveyWithVisibleResults(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	questions, err := decodeQuestions(survey)
	if err != nil {
		return nil, err
	}
	buildRows := h.buildRespondentRows
	if survey.Anonymous {
		buildRows = h.buildTotalsRows
	}
	rows, err := buildRows(ctx, principal, survey, questions)
	if err != nil {
		return nil, err
	}
	content, err := csvexport.Encode(rows)
	if err != nil {
		return nil, err
	}
	if err := audit.Record(ctx, h.queries, principal, audit.Entry{Action: "survey.exported", RecordID: &survey.ID}); err != nil {
		return nil, err
	}
	downloadName := "survey-" + dates.Format(dates.FromInstant(survey.OpensAt, principal.Location)) + ".csv"
	link, err := h.files.Export(ctx, principal, downloadName, files.NewContent(csvexport.ContentType, content))
	return api.ExportSurveyResults200JSONResponse(link), err
}

func (h *Handler) buildTotalsRows(ctx context.Context, principal *access.Principal, survey db.Survey, questions []api.SurveyQuestion) ([][]string, error) {
	totals, err := h.loadTotals(ctx, survey, questions, survey.ResponseCount)
	if err != nil {
		return nil, err
	}
	rows := [][]string{totalsHeaders[principal.Locale]}
	for index, question := range questions {
		number := strconv.Itoa(index + 1)
		firstValue, _ := getValueRange(question)
		for valueIndex, count := range totals[index].Counts {
			rows = append(rows, []string{number, question.Text, formatValue(question, firstValue+valueIndex), strconv.Itoa(count)})
		}
		for _, answer := range totals[index].Texts {
			rows = append(rows, []string{number, question.Text, answer.Text, "1"})
		}
	}
	return rows, nil
}

func (h *Handler) buildRespondentRows(ctx context.Context, principal *access.Principal, survey db.Survey, questions []api.SurveyQuestion) ([][]string, error) {
	responses, err := h.queries.ListNamedSurveyResponses(ctx, db.ListNamedSurveyResponsesParams{CompanyID: survey.CompanyID, SurveyID: survey.ID})
	if err != nil {
		return nil, fmt.Errorf("list named survey responses: %w", err)
	}
	header := append([]string{}, respondentHeaders[principal.Locale]...)
	for _, question := range questions {
		header = append(header, question.Text)
	}
	rows := [][]string{header}
	for _, response := range responses {
		var answersByID map[string]any
		if err := json.Unmarshal(response.Answers, &answersByID); err != nil {
			return nil, fmt.Errorf("decode answers: %w", err)
		}
		row := []string{response.FullName, response.Email, response.SubmittedAt.In(principal.Location).Format(time.DateTime)}
		for _, question := range questions {
			row = append(row, formatAnswer(question, answersByID[question.ID]))
		}
		rows = append(rows, row)
	}
	return rows, nil
}

// formatAnswer takes a decoded entry of survey_responses.answers, or nil for a skipped question.
func formatAnswer(question api.SurveyQuestion, answer any) string {
	if text, isText := answer.(string); isText {
		return text
	}
	values, _ := answer.([]any)
	labels := make([]string, len(values))
	for index, value := range values {
		number, _ := value.(float64)
		labels[index] = formatValue(question, int(number))
	}
	return strings.Join(labels, " | ")
}

func formatValue(question api.SurveyQuestion, value int) string {
	if question.Kind == api.SurveyQuestionKindScale {
		return strconv.Itoa(value)
	}
	return question.Options[value]
}
