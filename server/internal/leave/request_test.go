package leave_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

func cancelLeave(team *apitest.Team, caller *apitest.Employee, id uuid.UUID) *apitest.Response {
	return team.Post(caller, "/leave-requests/"+id.String()+"/cancel", nil)
}

func getLeave(team *apitest.Team, caller *apitest.Employee, id uuid.UUID) api.LeaveRequestDetail {
	return apitest.Decode[api.LeaveRequestDetail](team.Get(caller, "/leave-requests/"+id.String()), http.StatusOK)
}

func TestGetLeaveRequest_NamesManagerAsApprover(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := team.CreateLeave(team.Employee, weekInJune).ID

	assert.Equal(t, new(team.Manager.Ref()), getLeave(team, team.Employee, id).Approver)
}

func TestGetLeaveRequest_OmitsApproverWhenManagerHasLeft(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := team.CreateLeave(team.Employee, weekInJune).ID
	team.Exec("UPDATE employees SET status = 'left' WHERE id = $1", team.Manager.ID)

	assert.Nil(t, getLeave(team, team.Employee, id).Approver)
}

func TestGetLeaveRequest_ShowsRejectionReasonAndDecider(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := team.CreateLeave(team.Employee, weekInJune).ID
	team.Reject(team.Manager, id, "Stocktake").RequireStatus(http.StatusOK)

	actual := getLeave(team, team.Employee, id).Request

	assert.Equal(t, new("Stocktake"), actual.DecisionReason)
	assert.Equal(t, &team.Manager.FullName, actual.DecidedByName)
}

func TestGetLeaveRequest_ReturnsBalanceOfRequestsLeaveYear(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{LeaveYearStartMonth: 4})
	id := team.CreateLeave(team.Employee, apitest.Leave{StartDate: "2028-03-31"}).ID

	assert.Equal(t, "2027-04-01", getLeave(team, team.Employee, id).Balance.YearStart.String())
}

func TestGetLeaveRequest_ReturnsFirstDateBackAtWork(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreatePublicHoliday(team.Company, "2027-06-14", "Founders' Day")
	team.CreateApprovedLeave(team.Employee, apitest.Leave{StartDate: "2027-07-06", EndDate: "2027-07-07"})
	cases := map[string]struct {
		leave        apitest.Leave
		expectedDate string
	}{
		"after weekend and public holiday": {weekInJune, "2027-06-15"},
		"same date after a morning":        {apitest.Leave{StartDate: "2027-06-21", HalfEnd: true}, "2027-06-21"},
		"after adjoining leave":            {apitest.Leave{StartDate: "2027-07-05"}, "2027-07-08"},
	}
	for name, testCase := range cases {
		id := team.CreateLeave(team.Employee, testCase.leave).ID

		assert.Equal(t, testCase.expectedDate, getLeave(team, team.Employee, id).ReturnDate.String(), name)
	}
}

func TestGetLeaveRequest_OffersCancelToOwnerOnly(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := team.CreateLeave(team.Employee, weekInJune).ID

	assert.True(t, getLeave(team, team.Employee, id).CanCancel)
	assert.False(t, getLeave(team, team.Manager, id).CanCancel)
	assert.False(t, getLeave(team, team.Admin, id).CanCancel)
}

func TestGetLeaveRequest_Returns403ToColleague(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := team.CreateLeave(team.Employee, weekInJune).ID

	team.Get(team.Colleague, "/leave-requests/"+id.String()).RequireError(http.StatusForbidden, "access_denied")
}

func TestCancelLeaveRequest_ReturnsApprovedDaysToBalance(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{DefaultEntitledDays: 20})
	id := team.CreateApprovedLeave(team.Employee, weekInJune)

	cancelled := apitest.Decode[api.LeaveRequest](cancelLeave(team, team.Employee, id), http.StatusOK)

	assert.Equal(t, api.LeaveStatusCancelled, cancelled.Status)
	assert.Equal(t, 20.0, listLeave(team, "").Balance.RemainingDays)
}

func TestCancelLeaveRequest_AcceptsPendingRequestInThePast(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := team.CreateLeave(team.Employee, apitest.Leave{StartDate: "2027-01-04"}).ID

	cancelLeave(team, team.Employee, id).RequireStatus(http.StatusOK)
}

func TestCancelLeaveRequest_Returns409OnceApprovedLeaveStartsInCompanyTimeZone(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{TimeZone: "Pacific/Auckland"})
	id := team.CreateApprovedLeave(team.Employee, weekInJune)
	team.Clock.Set(time.Date(2027, time.June, 6, 12, 0, 0, 0, time.UTC))

	cancelLeave(team, team.Employee, id).RequireError(http.StatusConflict, "not_cancellable")
}

func TestCancelLeaveRequest_Returns409WhenRejected(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := team.CreateLeave(team.Employee, weekInJune).ID
	team.Reject(team.Manager, id, "Stocktake").RequireStatus(http.StatusOK)

	cancelLeave(team, team.Employee, id).RequireError(http.StatusConflict, "not_cancellable")
}

func TestCancelLeaveRequest_Returns403ToManager(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := team.CreateLeave(team.Employee, weekInJune).ID

	cancelLeave(team, team.Manager, id).RequireError(http.StatusForbidden, "access_denied")
}
