package leave_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

var weekInJune = apitest.Leave{StartDate: "2027-06-07", EndDate: "2027-06-11"}

func postLeave(team *apitest.Team, leave apitest.Leave) *apitest.Response {
	return team.Post(team.Employee, "/leave-requests", leave.Body())
}

func postLeaveConcurrently(team *apitest.Team, requests []apitest.Leave) []*apitest.Response {
	responses := make([]*apitest.Response, len(requests))
	var group sync.WaitGroup
	for index, request := range requests {
		group.Go(func() { responses[index] = postLeave(team, request) })
	}
	group.Wait()
	return responses
}

// countOutcomes counts responses by error code, and successes as "created".
func countOutcomes(responses []*apitest.Response) map[string]int {
	counts := map[string]int{}
	for _, response := range responses {
		if response.Status == http.StatusCreated {
			counts["created"]++
		} else {
			counts[apitest.Decode[api.Error](response, response.Status).Code]++
		}
	}
	return counts
}

func listLeave(team *apitest.Team, query string) api.LeaveRequestList {
	return apitest.Decode[api.LeaveRequestList](team.Get(team.Employee, "/leave-requests"+query), http.StatusOK)
}

func setCurrentAllowance(team *apitest.Team, entitledDays, carriedDays int) {
	team.Exec(`INSERT INTO leave_allowances (company_id, employee_id, year_start, entitled_half_days, carried_half_days)
		VALUES ($1, $2, $3, $4, $5)`, team.Company.ID, team.Employee.ID, "2027-01-01", 2*entitledDays, 2*carriedDays)
}

func TestCreateLeaveRequest_DeductsWorkingDaysWithoutPublicHoliday(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{DefaultEntitledDays: 20})
	team.CreatePublicHoliday(team.Company, "2027-06-09", "Founders' Day")

	created := team.CreateLeave(team.Employee, weekInJune)

	assert.Equal(t, 4.0, created.Days)
	assert.Equal(t, api.LeaveStatusPending, created.Status)
	assert.Equal(t, 16.0, listLeave(team, "").Balance.RemainingDays)
}

func TestCreateLeaveRequest_CountsEmployeesOwnWorkingDays(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	partTimer := team.CreateEmployee(team.Company, apitest.Employee{WorkingDays: []int{2, 4}})

	assert.Equal(t, 2.0, team.CreateLeave(partTimer, weekInJune).Days)
}

func TestCreateLeaveRequest_StoresDatesUnchangedInAnyTimeZone(t *testing.T) {
	for _, timeZone := range []string{"America/Toronto", "Pacific/Auckland"} {
		t.Run(timeZone, func(t *testing.T) {
			team := apitest.NewTeam(t, apitest.Company{TimeZone: timeZone})

			team.CreateLeave(team.Employee, apitest.Leave{StartDate: "2027-06-07"})

			assert.Equal(t, "2027-06-07", apitest.QueryValue[string](team.Server, "SELECT start_date::text FROM leave_requests"))
			assert.Equal(t, "2027-06-07", listLeave(team, "").Items[0].StartDate.String())
		})
	}
}

func TestCreateLeaveRequest_OmitsBlankNote(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	assert.Nil(t, team.CreateLeave(team.Employee, apitest.Leave{Note: " \n"}).Note)
}

func TestCreateLeaveRequest_AcceptsPastDates(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	postLeave(team, apitest.Leave{StartDate: "2027-01-04"}).RequireStatus(http.StatusCreated)
}

func TestCreateLeaveRequest_Returns422ForInvalidDates(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	employee := team.CreateEmployee(team.Company, apitest.Employee{StartDate: "2027-02-02", EndDate: "2027-06-30"})
	cases := map[string]struct {
		leave        apitest.Leave
		expectedCode string
	}{
		"end before start":   {apitest.Leave{StartDate: "2027-06-08", EndDate: "2027-06-07"}, "end_before_start"},
		"both halves":        {apitest.Leave{HalfStart: true, HalfEnd: true}, "invalid_half_day"},
		"weekend":            {apitest.Leave{StartDate: "2027-06-12", EndDate: "2027-06-13"}, "no_working_days"},
		"before employment":  {apitest.Leave{StartDate: "2027-02-01", EndDate: "2027-02-02"}, "outside_employment"},
		"after last workday": {apitest.Leave{StartDate: "2027-06-30", EndDate: "2027-07-01"}, "outside_employment"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			response := team.ForTest(t).Post(employee, "/leave-requests", testCase.leave.Body())

			response.RequireError(http.StatusUnprocessableEntity, testCase.expectedCode)
		})
	}
}

func TestCreateLeaveRequest_NamesBoundaryWhenCrossingLeaveYear(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{LeaveYearStartMonth: 4})

	response := postLeave(team, apitest.Leave{StartDate: "2027-03-31", EndDate: "2027-04-01"})

	actual := response.RequireError(http.StatusUnprocessableEntity, "crosses_leave_year")
	assert.Equal(t, &map[string]string{"boundaryDate": "2027-04-01"}, actual.Params)
}

func TestCreateLeaveRequest_StoresNothingWhenAllowanceExceeded(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{DefaultEntitledDays: 2})

	response := postLeave(team, apitest.Leave{StartDate: "2027-06-07", EndDate: "2027-06-09"})

	response.RequireError(http.StatusUnprocessableEntity, "insufficient_allowance")
	assert.Empty(t, listLeave(team, "").Items)
}

func TestCreateLeaveRequest_RefusesOnlyDaysCarriedIntoNextYear(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{DefaultEntitledDays: 6})
	setCurrentAllowance(team, 20, 5)
	team.CreateLeave(team.Employee, apitest.Leave{StartDate: "2026-12-07"})

	response := postLeave(team, apitest.Leave{StartDate: "2026-12-08"})

	response.RequireError(http.StatusUnprocessableEntity, "days_carried_over")
}

func TestCreateLeaveRequest_SpendsCarriedDays(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	setCurrentAllowance(team, 2, 3)

	team.CreateLeave(team.Employee, weekInJune)

	assert.Zero(t, listLeave(team, "").Balance.RemainingDays)
}

func TestCreateLeaveRequest_ChargesNextYearWhenThisYearIsSpent(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{DefaultEntitledDays: 20})
	setCurrentAllowance(team, 0, 0)

	team.CreateLeave(team.Employee, apitest.Leave{StartDate: "2028-06-05", EndDate: "2028-06-09"})

	assert.Zero(t, listLeave(team, "").Balance.RemainingDays)
	assert.Equal(t, 15.0, listLeave(team, "?yearStart=2028-01-01").Balance.RemainingDays)
}

func TestCreateLeaveRequest_Returns422WhenOverlappingApprovedLeave(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateApprovedLeave(team.Employee, weekInJune)

	response := postLeave(team, apitest.Leave{StartDate: "2027-06-11", EndDate: "2027-06-14", HalfStart: true})

	response.RequireError(http.StatusUnprocessableEntity, "leave_overlap")
}

func TestCreateLeaveRequest_AcceptsMorningAndAfternoonOfOneDate(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateLeave(team.Employee, apitest.Leave{HalfEnd: true})

	postLeave(team, apitest.Leave{HalfStart: true}).RequireStatus(http.StatusCreated)
}

func TestCreateLeaveRequest_AcceptsDatesOfRejectedRequest(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.Reject(team.Manager, team.CreateLeave(team.Employee, weekInJune).ID, "Stocktake").RequireStatus(http.StatusOK)

	postLeave(team, weekInJune).RequireStatus(http.StatusCreated)
}

func TestCreateLeaveRequest_StoresOneOfConcurrentOverlappingRequests(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	responses := postLeaveConcurrently(team, slices.Repeat([]apitest.Leave{weekInJune}, 20))

	assert.Equal(t, map[string]int{"created": 1, "leave_overlap": 19}, countOutcomes(responses))
	assert.Len(t, listLeave(team, "").Items, 1)
}

func TestCreateLeaveRequest_KeepsConcurrentRequestsWithinAllowance(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{DefaultEntitledDays: 3})

	responses := postLeaveConcurrently(team, []apitest.Leave{
		{StartDate: "2027-06-07"}, {StartDate: "2027-06-08"}, {StartDate: "2027-06-09"}, {StartDate: "2027-06-10"},
	})

	assert.Equal(t, map[string]int{"created": 3, "insufficient_allowance": 1}, countOutcomes(responses))
}

func TestCreateLeaveRequest_ReturnsFirstResultToConcurrentReplays(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	responses := postLeaveConcurrently(team, slices.Repeat([]apitest.Leave{{ClientID: uuid.New()}}, 20))

	expectedID := listLeave(team, "").Items[0].ID
	for _, response := range responses {
		assert.Equal(t, expectedID, apitest.Decode[api.LeaveRequest](response, http.StatusCreated).ID)
	}
}

func TestCreateLeaveRequest_ReturnsFirstResultToReplayThatIsNoLongerValid(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	leave := apitest.Leave{StartDate: "2027-06-07", ClientID: uuid.New()}
	first := team.CreateLeave(team.Employee, leave)
	team.CreatePublicHoliday(team.Company, "2027-06-07", "Founders' Day")

	assert.Equal(t, first, team.CreateLeave(team.Employee, leave))
}

func TestCreateLeaveRequest_DoesNotRebookCancelledRequestOnReplay(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	leave := apitest.Leave{ClientID: uuid.New()}
	cancelLeave(team, team.Employee, team.CreateLeave(team.Employee, leave).ID).RequireStatus(http.StatusOK)

	assert.Equal(t, api.LeaveStatusCancelled, team.CreateLeave(team.Employee, leave).Status)
}

func TestCreateLeaveRequest_ScopesClientIDToEmployee(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	leave := apitest.Leave{ClientID: uuid.New()}
	team.CreateLeave(team.Colleague, leave)

	assert.Equal(t, team.Employee.ID, team.CreateLeave(team.Employee, leave).EmployeeID)
}
