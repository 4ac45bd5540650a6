package survey

import (
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"time"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/db"
)

const minOptionCount = 2

var (
	errClosesBeforeOpening = apperror.Invalid("closes_before_opening", "closesOn is before opensOn").WithField("closesOn")
	errClosingDatePassed   = apperror.Invalid("closing_date_passed", "closesOn is before today").WithField("closesOn")
	errQuestionsRequired   = apperror.Invalid("questions_required", "a published survey needs a question").WithField("questions")
)

// definition is a valid SurveyInput in the form in which it is stored.
type definition struct {
	title     string
	anonymous bool
	status    db.SurveyStatus
	opensAt   time.Time
	closesAt  time.Time
	questions []byte
}

func parseDefinition(input api.SurveyInput, location *time.Location, now time.Time) (definition, error) {
	result := definition{
		title:     strings.TrimSpace(input.Title),
		anonymous: input.Anonymous,
		opensAt:   getStartOfDay(input.OpensOn.Time, location),
		closesAt:  getStartOfDay(input.ClosesOn.AddDate(0, 0, 1), location).Add(-time.Second),
	}
	switch {
	case result.title == "":
		return definition{}, apperror.InvalidField("title", "required")
	case result.closesAt.Before(result.opensAt):
		return definition{}, errClosesBeforeOpening
	case input.IsDraft:
		result.status = db.SurveyStatusDraft
	case len(input.Questions) == 0:
		return definition{}, errQuestionsRequired
	case !now.Before(result.closesAt):
		return definition{}, errClosingDatePassed
	case now.Before(result.opensAt):
		result.status = db.SurveyStatusScheduled
	default:
		result.status, result.opensAt = db.SurveyStatusOpen, now
	}

	questions, err := normalizeQuestions(input.Questions)
	if err != nil {
		return definition{}, err
	}
	result.questions, err = json.Marshal(questions)
	return result, err
}

func normalizeQuestions(inputs []api.SurveyQuestion) ([]api.SurveyQuestion, error) {
	questions := make([]api.SurveyQuestion, len(inputs))
	isUsedByID := map[string]bool{}
	for index, question := range inputs {
		path := fmt.Sprintf("questions.%d.", index)
		if isUsedByID[question.ID] {
			return nil, apperror.InvalidField(path+"id", "invalid")
		}
		isUsedByID[question.ID] = true
		question.Text = strings.TrimSpace(question.Text)
		if question.Text == "" {
			return nil, apperror.InvalidField(path+"text", "required")
		}
		var err error
		if question.Options, err = normalizeOptions(question, path+"options"); err != nil {
			return nil, err
		}
		questions[index] = question
	}
	return questions, nil
}

func normalizeOptions(question api.SurveyQuestion, path string) ([]string, error) {
	if question.Kind != api.SurveyQuestionKindSingle && question.Kind != api.SurveyQuestionKindMultiple {
		return nil, nil
	}
	if len(question.Options) < minOptionCount {
		return nil, apperror.InvalidField(path, "too_few")
	}
	var options []string
	for index, option := range question.Options {
		option = strings.TrimSpace(option)
		if option == "" || slices.Contains(options, option) {
			return nil, apperror.InvalidField(fmt.Sprintf("%s.%d", path, index), "invalid")
		}
		options = append(options, option)
	}
	return options, nil
}

func getStartOfDay(date time.Time, location *time.Location) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, location)
}
