package survey_test

import (
	"net/http"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

var (
	singleQuestion   = api.SurveyQuestion{ID: "single", Kind: api.SurveyQuestionKindSingle, Text: "Which shift?", Options: []string{"Early", "Late"}}
	multipleQuestion = api.SurveyQuestion{ID: "multiple", Kind: api.SurveyQuestionKindMultiple, Text: "Which days?", Options: []string{"Mon", "Tue", "Wed"}}
	textQuestion     = api.SurveyQuestion{ID: "text", Kind: api.SurveyQuestionKindText, Text: "Anything else?"}
)

func buildRating(rating int) api.SurveyAnswer {
	return api.SurveyAnswer{QuestionID: "rating", Values: []int{rating}}
}

func buildText(text string) api.SurveyAnswer {
	return api.SurveyAnswer{QuestionID: textQuestion.ID, Text: text}
}

func createSurveyWith(team *apitest.Team, questions ...api.SurveyQuestion) string {
	return team.CreateSurvey(team.Admin, apitest.Survey{Questions: questions})
}

// submitResponses has a new employee submit each of answers as a response of its own.
func submitResponses(team *apitest.Team, path string, answers ...api.SurveyAnswer) {
	for _, answer := range answers {
		team.AnswerSurvey(team.CreateEmployee(team.Company, apitest.Employee{}), path, answer).RequireStatus(http.StatusNoContent)
	}
}

func submitRatings(team *apitest.Team, path string, ratings ...int) {
	for _, rating := range ratings {
		submitResponses(team, path, buildRating(rating))
	}
}

func closeSurvey(team *apitest.Team, path string) {
	team.Post(team.Admin, path+"/close", nil).RequireStatus(http.StatusNoContent)
}

func getSurvey(team *apitest.Team, path string) api.Survey {
	return apitest.Decode[api.Survey](team.Get(team.Admin, path), http.StatusOK)
}

func getResults(team *apitest.Team, path string) api.SurveyResults {
	return apitest.Decode[api.SurveyResults](team.Get(team.Admin, path+"/results"), http.StatusOK)
}

func listTitles(response *apitest.Response) []string {
	var titles []string
	for _, item := range apitest.Decode[api.SurveyList](response, http.StatusOK).Items {
		titles = append(titles, item.Title)
	}
	return titles
}
