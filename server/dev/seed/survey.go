package seed

import (
	"context"
	"fmt"
	"strconv"

	"github.com/google/uuid"

	"staffnook/server/internal/api"
)

type surveyEntry struct {
	Title     string                `json:"title"`
	Anonymous bool                  `json:"anonymous"`
	Status    string                `json:"status"`
	OpensOn   relativeDate          `json:"opensOn"`
	ClosesOn  relativeDate          `json:"closesOn"`
	Questions []surveyQuestionEntry `json:"questions"`
	// Respondents holds employee keys, among whom each question's Counts and Texts are distributed.
	Respondents []string `json:"respondents"`
}

type surveyQuestionEntry struct {
	api.SurveyQuestion
	// Counts is by option, or by rating from 1 to 5.
	Counts []int    `json:"counts"`
	Texts  []string `json:"texts"`
}

func (s *seeder) insertSurveys(ctx context.Context, entries []surveyEntry) error {
	for _, entry := range entries {
		if err := s.insertSurvey(ctx, entry); err != nil {
			return fmt.Errorf("insert %q: %w", entry.Title, err)
		}
	}
	return nil
}

func (s *seeder) insertSurvey(ctx context.Context, entry surveyEntry) error {
	surveyID := uuid.New()
	questions := make([]api.SurveyQuestion, len(entry.Questions))
	for index := range entry.Questions {
		entry.Questions[index].ID = strconv.Itoa(index + 1)
		questions[index] = entry.Questions[index].SurveyQuestion
	}
	// An anonymous survey's results are tallied when it changes from open to closed.
	err := s.exec(ctx, `
		INSERT INTO surveys (id, company_id, title, anonymous, status, opens_at, closes_at, questions, response_count)
		VALUES ($1, $2, $3, $4, 'open', $5::date::timestamp AT TIME ZONE $7, ($6::date + time '23:59:59') AT TIME ZONE $7, $8, $9)`,
		surveyID, s.ID, entry.Title, entry.Anonymous, entry.OpensOn.resolve(s.today), entry.ClosesOn.resolve(s.today),
		s.location.String(), questions, len(entry.Respondents))
	if err != nil {
		return err
	}

	for index, key := range entry.Respondents {
		employee, err := s.findEmployee(key)
		if err != nil {
			return err
		}
		err = s.exec(ctx, `
			WITH completion AS (INSERT INTO survey_completions (company_id, survey_id, employee_id) VALUES ($1, $2, $3))
			INSERT INTO survey_responses (company_id, survey_id, answers, employee_id, submitted_at)
			VALUES ($1, $2, $4, CASE WHEN NOT $5 THEN $3::uuid END, CASE WHEN NOT $5 THEN $6::timestamptz END)`,
			s.ID, surveyID, employee.ID, buildSurveyAnswers(entry.Questions, index, len(entry.Respondents)), entry.Anonymous,
			s.getTimestamp(entry.OpensOn.resolve(s.today), 10, index))
		if err != nil {
			return err
		}
	}
	return s.exec(ctx, `UPDATE surveys SET status = $2 WHERE id = $1`, surveyID, entry.Status)
}

func buildSurveyAnswers(questions []surveyQuestionEntry, respondentIndex, respondentCount int) map[string]any {
	answers := map[string]any{}
	for _, question := range questions {
		if respondentIndex < len(question.Texts) {
			answers[question.ID] = question.Texts[respondentIndex]
		} else if values := listSelectedValues(question, respondentIndex, respondentCount); len(values) > 0 {
			answers[question.ID] = values
		}
	}
	return answers
}

// listSelectedValues gives each value to the next Counts[value] respondents. The counts of a multiple
// choice exceed respondentCount, so they wrap around to the first respondent.
func listSelectedValues(question surveyQuestionEntry, respondentIndex, respondentCount int) []int {
	var values []int
	position := 0
	for value, count := range question.Counts {
		if question.Kind == api.SurveyQuestionKindScale {
			value++
		}
		for range count {
			if position%respondentCount == respondentIndex {
				values = append(values, value)
			}
			position++
		}
	}
	return values
}
