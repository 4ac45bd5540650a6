package survey_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

// Each pairs the responses with the completions as a reader of the database would, and counts the
// right pairs. Every respondent answers with their own id.
const (
	rowOrderMatchSQL = `
		SELECT count(*)
		FROM (SELECT answers, row_number() OVER (ORDER BY ctid) FROM survey_responses) r
		JOIN (SELECT employee_id, row_number() OVER (ORDER BY ctid) FROM survey_completions) c USING (row_number)
		WHERE r.answers ->> 'text' = c.employee_id::text`
	// Among the responses of one transaction, this guesses the one that was written last.
	xminMatchSQL = `
		SELECT count(*)
		FROM (SELECT DISTINCT ON (xmin::text) xmin::text AS transaction_id, answers
		      FROM survey_responses ORDER BY xmin::text, cmin::text DESC, ctid DESC) r
		JOIN survey_completions c ON c.xmin::text = r.transaction_id
		WHERE r.answers ->> 'text' = c.employee_id::text`
)

// Chance gives one match by row order on average, and fewer by xmin. More than 10 happens about once
// in 100 million runs; a plain INSERT gives 1,000.
func TestAnonymousResponses_CannotBeMatchedToCompletions(t *testing.T) {
	const respondentCount, maxMatchCount = 1000, 10
	team := apitest.NewTeam(t, apitest.Company{})
	path := createSurveyWith(team, textQuestion)
	respondentIDs := apitest.QueryValue[[]uuid.UUID](team.Server, `
		WITH inserted AS (
			INSERT INTO employees (company_id, full_name, email, status, start_date, holiday_calendar_id)
			SELECT $1, 'Respondent', index || '@example.com', 'active', '2020-01-01', $2
			FROM generate_series(1, $3::integer) AS index RETURNING id
		) SELECT array_agg(id) FROM inserted`, team.Company.ID, team.Company.CalendarID, respondentCount)

	for _, id := range respondentIDs {
		team.AnswerSurvey(&apitest.Employee{ID: id}, path, buildText(id.String())).RequireStatus(http.StatusNoContent)
	}

	require.Equal(t, respondentCount, apitest.QueryValue[int](team.Server, `SELECT count(DISTINCT answers) FROM survey_responses`))
	assert.LessOrEqual(t, apitest.QueryValue[int](team.Server, rowOrderMatchSQL), maxMatchCount, "matches by row order")
	assert.LessOrEqual(t, apitest.QueryValue[int](team.Server, xminMatchSQL), maxMatchCount, "matches by xmin")
}

func TestAnonymousResponse_StoresNoEmployeeOrTime(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	submitRatings(team, team.CreateSurvey(team.Admin, apitest.Survey{}), 4)

	const filledColumnsSQL = `SELECT array_agg(key) FROM %s t, jsonb_each(jsonb_strip_nulls(to_jsonb(t)))`
	assert.ElementsMatch(t, []string{"id", "company_id", "survey_id", "answers"},
		apitest.QueryValue[[]string](team.Server, fmt.Sprintf(filledColumnsSQL, "survey_responses")))
	assert.ElementsMatch(t, []string{"company_id", "survey_id", "employee_id"},
		apitest.QueryValue[[]string](team.Server, fmt.Sprintf(filledColumnsSQL, "survey_completions")))
}

func TestAnonymousResponse_DoesNotKeepOrderOfSelection(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	submitResponses(team, createSurveyWith(team, multipleQuestion), api.SurveyAnswer{QuestionID: "multiple", Values: []int{2, 0}})

	assert.JSONEq(t, `{"multiple":[0,2]}`, apitest.QueryValue[string](team.Server, `SELECT answers::text FROM survey_responses`))
}

func TestAnonymousResponse_WritesNoResultRow(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := createSurveyWith(team, singleQuestion, textQuestion)

	team.AnswerSurvey(team.Employee, path, api.SurveyAnswer{QuestionID: "single", Values: []int{1}}, buildText("More light")).
		RequireStatus(http.StatusNoContent)

	assert.Zero(t, apitest.QueryValue[int](team.Server, `SELECT (SELECT count(*) FROM survey_totals) + (SELECT count(*) FROM survey_texts)`))
}

func TestAnonymousResponse_Rewrites200EarlierResponses(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{})
	// The ids lie at both ends of their range, so the sample has to wrap around.
	team.Exec(`
		INSERT INTO survey_responses (id, company_id, survey_id, answers)
		SELECT (lpad(index::text, 32, digit))::uuid, company_id, id, '{"rating":[1]}'
		FROM surveys, generate_series(1, 150) AS index, unnest('{0,f}'::text[]) AS digit`)

	submitRatings(team, path, 4)

	assert.Equal(t, []int{100, 201}, apitest.QueryValue[[]int](team.Server,
		`SELECT ARRAY(SELECT count(*) FROM survey_responses GROUP BY xmin::text ORDER BY 1)`))
}

func TestAnonymousResponse_WritesNoLogLine(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	submitRatings(team, team.CreateSurvey(team.Admin, apitest.Survey{}), 4)

	assert.NotContains(t, team.ReadLog(), "/responses")
}

func TestAnonymousResponse_WritesNoAuditEntry(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{})
	const countSQL = `SELECT count(*) FROM audit_entries`
	expected := apitest.QueryValue[int](team.Server, countSQL)

	submitRatings(team, path, 4)

	assert.Equal(t, expected, apitest.QueryValue[int](team.Server, countSQL))
}

func TestAnonymousResponse_PublishesNoEvent(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{})
	employeeEvents, adminEvents := team.Subscribe(team.Employee), team.Subscribe(team.Admin)

	team.AnswerSurvey(team.Employee, path, buildRating(4)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, employeeEvents.ReadTopics())
	assert.Empty(t, adminEvents.ReadTopics())
}
