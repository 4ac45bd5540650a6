package employee_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

// dropFridays books Monday to Friday, then sends a schedule of Monday to Thursday.
func dropFridays(team *apitest.Team, query string) api.LeaveRecount {
	team.CreateApprovedLeave(team.Employee, apitest.Leave{StartDate: "2027-06-07", EndDate: "2027-06-11"})
	input := api.ScheduleInput{WorkingDays: []int32{1, 2, 3, 4}, HolidayCalendarID: team.Company.CalendarID}
	return apitest.Decode[api.LeaveRecount](team.Send(team.Admin, http.MethodPut, formatPath(team.Employee.ID)+"/schedule"+query, input), http.StatusOK)
}

func TestUpdateSchedule_RecountsFutureLeave(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	dropFridays(team, "")

	assert.InDelta(t, 16, getDetail(team, team.Employee.ID).Balance.RemainingDays, 0)
}

func TestUpdateSchedule_PreviewStoresNothing(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	require.Equal(t, 1, dropFridays(team, "?preview=true").RequestCount)

	detail := getDetail(team, team.Employee.ID)
	assert.Len(t, detail.WorkingDays, 5)
	assert.InDelta(t, 15, detail.Balance.RemainingDays, 0)
}
