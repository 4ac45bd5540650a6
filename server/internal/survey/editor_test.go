package survey_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/survey"
)

func TestCreateSurvey_RefusesInvalidDefinition(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	withOptions := func(options ...string) []api.SurveyQuestion {
		return []api.SurveyQuestion{{ID: "a", Kind: api.SurveyQuestionKindSingle, Text: "Which?", Options: options}}
	}
	for expectedField, input := range map[string]apitest.Survey{
		`"title":"required"`:                 {Title: " "},
		`"closesOn":"closes_before_opening"`: {OpensOn: "2027-03-05", ClosesOn: "2027-03-04"},
		`"closesOn":"closing_date_passed"`:   {OpensOn: "2027-02-01", ClosesOn: "2027-02-28"},
		`"questions":"questions_required"`:   {Questions: []api.SurveyQuestion{}},
		`"questions":"too_many"`:             {Questions: slices.Repeat([]api.SurveyQuestion{textQuestion}, 101)},
		`"questions.1.id":"invalid"`:         {Questions: []api.SurveyQuestion{textQuestion, textQuestion}},
		`"questions.0.options":"too_few"`:    {Questions: withOptions("Yes")},
		`"questions.0.options.1":"invalid"`:  {Questions: withOptions("Yes", " Yes ")},
	} {
		assert.Contains(t, string(team.Post(team.Admin, "/surveys", input.Body()).Body), expectedField)
	}
}

func TestCreateSurvey_AcceptsDraftWithoutQuestions(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	path := team.CreateSurvey(team.Admin, apitest.Survey{IsDraft: true, Questions: []api.SurveyQuestion{}})

	assert.Equal(t, api.SurveyStatusDraft, getSurvey(team, path).Status)
}

func TestCreateSurvey_UsesDaysOfCompanyTimeZone(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{}).CreateTeam(apitest.Company{TimeZone: "Europe/Berlin"})

	actual := getSurvey(team, team.CreateSurvey(team.Admin, apitest.Survey{OpensOn: "2027-03-27", ClosesOn: "2027-03-28"}))

	// Summer time starts on the closing day.
	assert.Equal(t, "2027-03-26T23:00:00Z", actual.OpensAt.Format(time.RFC3339))
	assert.Equal(t, "2027-03-28T21:59:59Z", actual.ClosesAt.Format(time.RFC3339))
}

func TestCreateSurvey_PublishesDraftToHROnly(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	employeeEvents, adminEvents := team.Subscribe(team.Employee), team.Subscribe(team.Admin)

	team.CreateSurvey(team.Admin, apitest.Survey{IsDraft: true})

	assert.Empty(t, employeeEvents.ReadTopics())
	assert.Equal(t, []string{survey.Topic}, adminEvents.ReadTopics())
}

func TestUpdateSurvey_PublishesDraft(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{IsDraft: true})

	team.Send(team.Admin, http.MethodPut, path, apitest.Survey{Title: "Final"}.Body()).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Final"}, listTitles(team.Get(team.Employee, "/surveys")))
}

func TestUpdateSurvey_Returns409OnceOpen(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{})

	team.Send(team.Admin, http.MethodPut, path, apitest.Survey{IsNamed: true}.Body()).RequireError(http.StatusConflict, "survey_frozen")
}

func TestUpdateSurvey_CannotReopenClosedSurvey(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{})
	closeSurvey(team, path)

	team.Send(team.Admin, http.MethodPut, path, apitest.Survey{}.Body()).RequireError(http.StatusConflict, "survey_frozen")
}

func TestDeleteSurvey_DeletesDraft(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{IsDraft: true})

	team.Send(team.Admin, http.MethodDelete, path, nil).RequireStatus(http.StatusNoContent)

	team.Get(team.Admin, path).RequireStatus(http.StatusNotFound)
}

func TestDeleteSurvey_Returns409OnceOpen(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{})

	team.Send(team.Admin, http.MethodDelete, path, nil).RequireError(http.StatusConflict, "survey_frozen")
}

func TestCloseSurvey_Returns409ForDraft(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{IsDraft: true})

	team.Post(team.Admin, path+"/close", nil).RequireError(http.StatusConflict, "survey_not_open")
}

func TestCloseSurvey_CompletesAuditTrail(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	closeSurvey(team, team.CreateSurvey(team.Admin, apitest.Survey{}))

	actions := apitest.QueryValue[[]string](team.Server, `SELECT array_agg(action) FROM audit_entries`)
	assert.ElementsMatch(t, []string{"survey.created", "survey.opened", "survey.closed"}, actions)
}

func TestScheduleJob_FollowsSurveyDates(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{OpensOn: "2027-03-03", ClosesOn: "2027-03-03"})

	var statuses []api.SurveyStatus
	for range 3 {
		team.Clock.Advance(24 * time.Hour)
		team.RunJob(survey.ScheduleJobName)
		statuses = append(statuses, getSurvey(team, path).Status)
	}

	assert.Equal(t, []api.SurveyStatus{api.SurveyStatusScheduled, api.SurveyStatusOpen, api.SurveyStatusClosed}, statuses)
}
