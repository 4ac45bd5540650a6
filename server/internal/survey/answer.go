package survey

import (
	"encoding/json"
	"slices"
	"strings"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
)

const (
	minRating = 1
	maxRating = 5
)

// The messages never quote an answer.
var (
	errAnswerRequired = apperror.Invalid("answer_required", "a required question has no answer")
	errInvalidAnswer  = apperror.Invalid("invalid_answer", "an answer does not fit a question of the survey")
)

// encodeAnswers validates answers and returns the stored form: by question id, a string or an array of
// values. That form keeps no trace of the order in which a respondent answered or ticked.
func encodeAnswers(questions []api.SurveyQuestion, answers []api.SurveyAnswer) ([]byte, error) {
	answersByID := map[string]api.SurveyAnswer{}
	for _, answer := range answers {
		answersByID[answer.QuestionID] = answer
	}
	if len(answersByID) < len(answers) {
		return nil, errInvalidAnswer
	}

	stored := map[string]any{}
	for _, question := range questions {
		answer := answersByID[question.ID]
		delete(answersByID, question.ID)
		text, values := strings.TrimSpace(answer.Text), slices.Compact(slices.Sorted(slices.Values(answer.Values)))
		switch {
		case text == "" && len(values) == 0:
			if !question.IsOptional {
				return nil, errAnswerRequired
			}
		case question.Kind == api.SurveyQuestionKindText && len(values) == 0:
			stored[question.ID] = text
		case text == "" && isValidSelection(question, values):
			stored[question.ID] = values
		default:
			return nil, errInvalidAnswer
		}
	}
	if len(answersByID) > 0 {
		return nil, errInvalidAnswer
	}
	// An empty response would count towards the minimum without hiding anyone.
	if len(stored) == 0 {
		return nil, errAnswerRequired
	}
	return json.Marshal(stored)
}

func isValidSelection(question api.SurveyQuestion, sortedValues []int) bool {
	if len(sortedValues) > 1 && question.Kind != api.SurveyQuestionKindMultiple {
		return false
	}
	firstValue, valueCount := getValueRange(question)
	return sortedValues[0] >= firstValue && sortedValues[len(sortedValues)-1] < firstValue+valueCount
}

// getValueRange describes the consecutive values that question accepts. Free text accepts none.
func getValueRange(question api.SurveyQuestion) (firstValue, valueCount int) {
	if question.Kind == api.SurveyQuestionKindScale {
		return minRating, maxRating - minRating + 1
	}
	return 0, len(question.Options)
}
