package survey_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/cursor"
)

// createSurveyOfEachState titles each survey with its state for team.Employee.
func createSurveyOfEachState(team *apitest.Team) {
	completedPath := team.CreateSurvey(team.Admin, apitest.Survey{Title: "Completed"})
	team.AnswerSurvey(team.Employee, completedPath, buildRating(3)).RequireStatus(http.StatusNoContent)
	closeSurvey(team, completedPath)
	team.Clock.Advance(time.Second)
	closeSurvey(team, team.CreateSurvey(team.Admin, apitest.Survey{Title: "Missed"}))
	team.CreateSurvey(team.Admin, apitest.Survey{Title: "Open"})
	team.CreateSurvey(team.Admin, apitest.Survey{Title: "Draft", IsDraft: true})
	team.CreateSurvey(team.Admin, apitest.Survey{Title: "Scheduled", OpensOn: "2027-03-05"})
}

func TestListSurveys_ListsOpenThenCompleted(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	createSurveyOfEachState(team)

	assert.Equal(t, []string{"Open", "Completed"}, listTitles(team.Get(team.Employee, "/surveys")))
}

func TestListManagedSurveys_SortsByStatus(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	createSurveyOfEachState(team)

	assert.Equal(t, []string{"Open", "Scheduled", "Draft", "Missed", "Completed"}, listTitles(team.Get(team.Admin, "/managed-surveys")))
}

func TestSurveyLists_ContinueAfterCursor(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateSurvey(team.Admin, apitest.Survey{Title: "Last", ClosesOn: "2027-03-02"})
	for range cursor.PageSize {
		team.CreateSurvey(team.Admin, apitest.Survey{})
	}

	for _, path := range []string{"/surveys", "/managed-surveys"} {
		firstPage := apitest.Decode[api.SurveyList](team.Get(team.Admin, path), http.StatusOK)
		assert.Equal(t, []string{"Last"}, listTitles(team.Get(team.Admin, path+"?cursor="+*firstPage.NextCursor)))
	}
}

func TestGetSurvey_Returns404ToEmployeeBeforeOpening(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{OpensOn: "2027-03-05"})

	team.Get(team.Employee, path).RequireStatus(http.StatusNotFound)
}

func TestGetHome_CountsOpenSurveysNotCompleted(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	createSurveyOfEachState(team)
	answeredPath := team.CreateSurvey(team.Admin, apitest.Survey{ClosesOn: "2027-03-02"})
	team.AnswerSurvey(team.Employee, answeredPath, buildRating(3)).RequireStatus(http.StatusNoContent)

	home := team.GetHome(team.Employee)

	assert.Equal(t, 1, home.Badges.Surveys)
	assert.Equal(t, "2027-03-12", home.Summary.Surveys.NextClosesOn.String())
}
