package holiday_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/db"
	"staffnook/server/internal/leave"
	"staffnook/server/internal/postgres"
)

const wednesday = "2027-06-09"

var workWeek = apitest.Leave{StartDate: "2027-06-07", EndDate: "2027-06-11"}

func buildHoliday(date string) api.PublicHolidayInput {
	return api.PublicHolidayInput{Date: apitest.ParseDate(date), Name: "Company day"}
}

func addHoliday(team *apitest.Team, date, query string) *apitest.Response {
	return team.Post(team.Admin, buildCalendarPath(team.Company.CalendarID)+"/holidays?"+query, buildHoliday(date))
}

func createHolidayPath(team *apitest.Team, date string) string {
	addHoliday(team, date, "").RequireStatus(http.StatusOK)
	return "/public-holidays/" + getCalendar(team, team.Company.CalendarID).Holidays[0].ID.String()
}

func decodeRecount(response *apitest.Response) api.LeaveRecount {
	return apitest.Decode[api.LeaveRecount](response, http.StatusOK)
}

func getRemainingDays(team *apitest.Team) float64 {
	return team.GetBalance(team.Employee, wednesday).RemainingDays
}

func TestCreatePublicHoliday_ReturnsOneDayOfApprovedFutureLeave(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateApprovedLeave(team.Employee, workWeek)

	addHoliday(team, wednesday, "").RequireStatus(http.StatusOK)

	assert.InDelta(t, 16, getRemainingDays(team), 0)
}

func TestCreatePublicHoliday_PreviewDescribesChangedRequests(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	request := team.CreateLeave(team.Employee, workWeek)
	team.CreateLeave(team.Colleague, apitest.Leave{})

	recount := decodeRecount(addHoliday(team, wednesday, "preview=true"))

	assert.Equal(t, api.LeaveRecount{RequestCount: 1, Items: []api.RecountedLeave{{
		ID: request.ID, Employee: team.Employee.Ref(), StartDate: request.StartDate, EndDate: request.EndDate,
		PreviousDays: 5, Days: 4, RemainingDays: 16,
	}}}, recount)
}

func TestCreatePublicHoliday_PreviewStoresNothing(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateLeave(team.Employee, workWeek)

	addHoliday(team, wednesday, "preview=true").RequireStatus(http.StatusOK)

	assert.InDelta(t, 15, getRemainingDays(team), 0)
	assert.Empty(t, getCalendar(team, team.Company.CalendarID).Holidays)
	assert.Zero(t, apitest.QueryValue[int](team.Server, `SELECT count(*) FROM audit_entries`))
}

func TestCreatePublicHoliday_KeepsCountOfLeaveThatHasStarted(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateApprovedLeave(team.Employee, apitest.Leave{StartDate: "2027-03-01", EndDate: "2027-03-05"})

	assert.Zero(t, decodeRecount(addHoliday(team, "2027-03-03", "")).RequestCount)
}

func TestCreatePublicHoliday_IgnoresEmployeesOfAnotherCalendar(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.Exec(`UPDATE employees SET holiday_calendar_id = $1 WHERE id = $2`, createCalendar(team, "").Calendar.ID, team.Employee.ID)
	team.CreateLeave(team.Employee, workWeek)

	assert.Zero(t, decodeRecount(addHoliday(team, wednesday, "")).RequestCount)
}

func TestCreatePublicHoliday_RecountsBookingThatCommitsMeanwhile(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	period := leave.Period{StartDate: apitest.ParseDate(workWeek.StartDate).Time, EndDate: apitest.ParseDate(workWeek.EndDate).Time}
	response := make(chan *apitest.Response, 1)

	err := postgres.RunInTransaction(t.Context(), team.Pool, func(queries *db.Queries) error {
		employee, err := leave.LockEmployee(t.Context(), queries, team.Company.ID, team.Employee.ID)
		if err != nil {
			return err
		}
		_, err = leave.CreateRequest(t.Context(), queries, employee, leave.NewRequest{Period: period, CreatedAt: apitest.DefaultNow})
		go func() { response <- addHoliday(team, wednesday, "") }()
		team.WaitUntilBlocked()
		return err
	})

	require.NoError(t, err)
	assert.Equal(t, 1, decodeRecount(<-response).RequestCount)
}

func TestCreatePublicHoliday_Returns422ForDuplicateDate(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	addHoliday(team, wednesday, "")

	addHoliday(team, wednesday, "").RequireError(http.StatusUnprocessableEntity, "holiday_date_taken")
}

func TestCreatePublicHoliday_PublishesToEmployees(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	subscription := team.Subscribe(team.Employee)

	addHoliday(team, wednesday, "")

	assert.Contains(t, subscription.ReadTopics(), "leave")
}

func TestUpdatePublicHoliday_RecountsRequestThatHadFallenToZero(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateApprovedLeave(team.Employee, apitest.Leave{StartDate: wednesday})
	path := createHolidayPath(team, wednesday)
	remainingDaysAtZero := getRemainingDays(team)

	team.Send(team.Admin, http.MethodPut, path, buildHoliday("2027-06-10")).RequireStatus(http.StatusOK)

	assert.Equal(t, []float64{20, 19}, []float64{remainingDaysAtZero, getRemainingDays(team)})
}

func TestDeletePublicHoliday_ReportsBalanceThatBecomesNegative(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{DefaultEntitledDays: 4})
	path := createHolidayPath(team, wednesday)
	team.CreateApprovedLeave(team.Employee, workWeek)

	recount := decodeRecount(team.Send(team.Admin, http.MethodDelete, path, nil))

	assert.Equal(t, 1, recount.OverdrawnCount)
	assert.InDelta(t, -1, getRemainingDays(team), 0)
}
