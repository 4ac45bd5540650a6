package survey_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

func countResponses(team *apitest.Team) int {
	return apitest.QueryValue[int](team.Server, `SELECT count(*) FROM survey_responses`)
}

func TestSubmitSurveyResponse_StoresOneOfParallelSubmissions(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{})

	var group sync.WaitGroup
	for range 20 {
		group.Go(func() { team.AnswerSurvey(team.Employee, path, buildRating(4)) })
	}
	group.Wait()

	assert.Equal(t, 1, countResponses(team))
	assert.Equal(t, 1, *getResults(team, path).Survey.ResponseCount)
}

func TestSubmitSurveyResponse_KeepsAllResponsesOfParallelRespondents(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{})

	var group sync.WaitGroup
	for index := range 20 {
		respondent := team.CreateEmployee(team.Company, apitest.Employee{})
		group.Go(func() { team.AnswerSurvey(respondent, path, buildRating(1+index%5)) })
	}
	group.Wait()
	closeSurvey(team, path)

	assert.Equal(t, []int{4, 4, 4, 4, 4}, getResults(team, path).Totals[0].Counts)
}

func TestSubmitSurveyResponse_ReportsReplayAfterClosing(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{})
	team.AnswerSurvey(team.Employee, path, buildRating(4)).RequireStatus(http.StatusNoContent)
	closeSurvey(team, path)

	team.AnswerSurvey(team.Employee, path, buildRating(4)).RequireError(http.StatusConflict, "already_submitted")
}

func TestSubmitSurveyResponse_Returns409AfterClosingEvenIfClockIsBehind(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{})
	closeSurvey(team, path)
	team.Clock.Advance(-time.Minute)

	team.AnswerSurvey(team.Employee, path, buildRating(4)).RequireError(http.StatusConflict, "survey_not_open")
}

func TestSubmitSurveyResponse_Returns409AfterLastDay(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{ClosesOn: "2027-03-01"})
	team.Clock.Advance(15 * time.Hour)

	team.AnswerSurvey(team.Employee, path, buildRating(4)).RequireError(http.StatusConflict, "survey_not_open")
}

func TestSubmitSurveyResponse_Returns404ForDraft(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{IsDraft: true})

	team.AnswerSurvey(team.Employee, path, buildRating(4)).RequireStatus(http.StatusNotFound)
}

func TestSubmitSurveyResponse_RefusesAnswersThatDoNotFit(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	questions := []api.SurveyQuestion{apitest.Survey{}.Body().Questions[0], singleQuestion, multipleQuestion, textQuestion}
	for index := range questions {
		questions[index].IsOptional = true
	}
	path := createSurveyWith(team, questions...)

	for name, answers := range map[string][]api.SurveyAnswer{
		"rating below the scale":   {buildRating(0)},
		"rating above the scale":   {buildRating(6)},
		"two single choices":       {{QuestionID: "single", Values: []int{0, 1}}},
		"unknown option":           {{QuestionID: "multiple", Values: []int{0, 3}}},
		"text for a choice":        {{QuestionID: "single", Text: "Early"}},
		"values for free text":     {{QuestionID: "text", Values: []int{0}}},
		"unknown question":         {buildRating(3), {QuestionID: "other", Text: "Hello"}},
		"two answers per question": {buildRating(3), buildRating(4)},
	} {
		assert.Contains(t, string(team.AnswerSurvey(team.Employee, path, answers...).Body), "invalid_answer", name)
	}
}

func TestSubmitSurveyResponse_RequiresAnswerUnlessOptional(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	optionalQuestion := singleQuestion
	optionalQuestion.IsOptional = true
	path := createSurveyWith(team, optionalQuestion, textQuestion)

	team.AnswerSurvey(team.Employee, path, api.SurveyAnswer{QuestionID: "single", Values: []int{0}}, buildText(" ")).
		RequireError(http.StatusUnprocessableEntity, "answer_required")
	team.AnswerSurvey(team.Employee, path, buildText("No")).RequireStatus(http.StatusNoContent)
}
