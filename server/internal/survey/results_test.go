package survey_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/cursor"
	"staffnook/server/internal/survey"
)

func assertHidden(t *testing.T, team *apitest.Team, path string, expected api.SurveyHiddenReason) {
	t.Helper()
	results := getResults(team, path)
	assert.Equal(t, &expected, results.HiddenReason)
	assert.Empty(t, results.Totals)
	team.Get(team.Admin, path+"/texts?questionId=text").RequireError(http.StatusConflict, "results_hidden")
	team.Post(team.Admin, path+"/export", nil).RequireError(http.StatusConflict, "results_hidden")
}

func exportLines(team *apitest.Team, path string) []string {
	link := apitest.Decode[api.FileLink](team.Post(team.Admin, path+"/export", nil), http.StatusOK)
	return strings.Split(strings.Trim(string(team.Download(link.URL).Body), "\uFEFF\r\n"), "\r\n")
}

func TestAnonymousResults_AreHiddenWhileOpen(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{})
	submitRatings(team, path, 1, 2, 3, 4, 5, 5)

	assertHidden(t, team, path, api.SurveyHiddenReasonNotClosed)
}

func TestAnonymousResults_AreHiddenWithFourResponses(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{})
	submitRatings(team, path, 1, 2, 3, 4)
	closeSurvey(team, path)

	assertHidden(t, team, path, api.SurveyHiddenReasonTooFewResponses)
}

func TestGetSurveyResults_TotalsScaleOfClosedSurveyWithFiveResponses(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{})
	submitRatings(team, path, 1, 4, 4, 5, 5)
	closeSurvey(team, path)

	expected := api.SurveyQuestionTotals{AnswerCount: 5, Counts: []int{1, 0, 0, 2, 2}, Average: new(3.8), Texts: []api.SurveyText{}}
	assert.Equal(t, expected, getResults(team, path).Totals[0])
}

func TestGetSurveyResults_TotalsAnonymousSurveyThatClosedOnItsDate(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{ClosesOn: "2027-03-01"})
	submitRatings(team, path, 1, 4, 4, 5, 5)
	team.Clock.Advance(24 * time.Hour)

	team.RunJob(survey.ScheduleJobName)

	assert.Equal(t, []int{1, 0, 0, 2, 2}, getResults(team, path).Totals[0].Counts)
}

func TestGetSurveyResults_CountsEachOptionOfMultipleChoice(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{IsNamed: true, Questions: []api.SurveyQuestion{multipleQuestion}})
	submitResponses(team, path,
		api.SurveyAnswer{QuestionID: "multiple", Values: []int{0, 2}}, api.SurveyAnswer{QuestionID: "multiple", Values: []int{2, 2}})

	expected := api.SurveyQuestionTotals{AnswerCount: 2, Counts: []int{1, 0, 2}, Texts: []api.SurveyText{}}
	assert.Equal(t, expected, getResults(team, path).Totals[0])
}

func TestGetSurveyResults_NamesAuthorOfTextInNamedSurvey(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{IsNamed: true, Questions: []api.SurveyQuestion{textQuestion}})
	team.AnswerSurvey(team.Employee, path, buildText("Vegan")).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []api.SurveyText{{Text: "Vegan", FullName: &team.Employee.FullName}}, getResults(team, path).Totals[0].Texts)
}

func TestGetSurveyResults_CountsNamedResponseOnceAfterClosing(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{IsNamed: true})
	submitRatings(team, path, 4)

	closeSurvey(team, path)

	assert.Equal(t, 1, getResults(team, path).Totals[0].AnswerCount)
}

func TestListSurveyTexts_SortsLongestTextsByTheirEnd(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{IsNamed: true, Questions: []api.SurveyQuestion{textQuestion}})
	prefix := strings.Repeat("語", 1999)
	submitResponses(team, path, buildText(prefix+"b"), buildText(prefix+"a"))

	items := apitest.Decode[api.SurveyTextList](team.Get(team.Admin, path+"/texts?questionId=text"), http.StatusOK).Items

	assert.Equal(t, []string{prefix + "a", prefix + "b"}, []string{items[0].Text, items[1].Text})
}

func TestGetSurveyResults_IgnoresJoinersAfterClosing(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{})
	closeSurvey(team, path)

	team.CreateEmployee(team.Company, apitest.Employee{})

	assert.Equal(t, 4, getResults(team, path).AudienceCount)
}

func TestListSurveyTexts_PagesAnonymousTextsInSortedOrder(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := createSurveyWith(team, textQuestion)
	for index := cursor.PageSize + 1; index >= 0; index-- {
		submitResponses(team, path, buildText(fmt.Sprintf("Idea %02d", index)))
	}
	closeSurvey(team, path)

	firstPage := apitest.Decode[api.SurveyTextList](team.Get(team.Admin, path+"/texts?questionId=text"), http.StatusOK)
	secondPage := team.Get(team.Admin, path+"/texts?questionId=text&cursor="+*firstPage.NextCursor)

	assert.JSONEq(t, `{"items":[{"text":"Idea 30"},{"text":"Idea 31"}]}`, string(secondPage.Body))
}

func TestExportSurveyResults_HasOnlyTotalsForAnonymousSurvey(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := createSurveyWith(team, singleQuestion, textQuestion)
	for _, text := range []string{"e", "d", "c", "b", "a"} {
		respondent := team.CreateEmployee(team.Company, apitest.Employee{})
		team.AnswerSurvey(respondent, path, api.SurveyAnswer{QuestionID: "single", Values: []int{1}}, buildText(text)).
			RequireStatus(http.StatusNoContent)
	}
	closeSurvey(team, path)

	assert.Equal(t, []string{
		"Number,Question,Answer,Count", "1,Which shift?,Early,0", "1,Which shift?,Late,5",
		"2,Anything else?,a,1", "2,Anything else?,b,1", "2,Anything else?,c,1", "2,Anything else?,d,1", "2,Anything else?,e,1",
	}, exportLines(team, path))
}

func TestExportSurveyResults_HasRowPerRespondentForNamedSurvey(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{IsNamed: true, Questions: []api.SurveyQuestion{multipleQuestion, textQuestion}})
	respondent := team.CreateEmployee(team.Company, apitest.Employee{FullName: "Maya Okafor", Email: "maya@example.com"})
	team.AnswerSurvey(respondent, path, api.SurveyAnswer{QuestionID: "multiple", Values: []int{0, 2}}, buildText("=1+1")).
		RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{
		"Name,Email,Submitted,Which days?,Anything else?",
		"Maya Okafor,maya@example.com,2027-03-01 09:00:00,Mon | Wed,'=1+1",
	}, exportLines(team, path))
}
