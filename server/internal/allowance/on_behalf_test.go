package allowance_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

// recordLeave records the five days from 1 February 2027, which are in the past.
func recordLeave(team *apitest.Team, employee *apitest.Employee, reason string) *apitest.Response {
	return team.Post(team.Admin, "/allowances/"+employee.ID.String()+"/leave-requests", api.RecordedLeaveInput{
		StartDate: apitest.ParseDate("2027-02-01"), EndDate: apitest.ParseDate("2027-02-05"), Reason: reason,
	})
}

func cancelOnBehalf(team *apitest.Team, id uuid.UUID) *apitest.Response {
	return team.Post(team.Admin, "/leave-requests/"+id.String()+"/cancel-on-behalf", api.LeaveCancellation{Reason: "Worked that week"})
}

func createRecordedLeave(team *apitest.Team) uuid.UUID {
	return apitest.Decode[api.LeaveRequest](recordLeave(team, team.Employee, " From the old system "), http.StatusCreated).ID
}

func getOwnRequest(team *apitest.Team, id uuid.UUID) api.LeaveRequestDetail {
	return apitest.Decode[api.LeaveRequestDetail](team.Get(team.Employee, "/leave-requests/"+id.String()), http.StatusOK)
}

func TestRecordLeave_CountsAsTaken(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	createRecordedLeave(team)

	assert.InDelta(t, 5, team.GetBalance(team.Employee, thisYear).TakenDays, 0)
}

func TestRecordLeave_ShowsEmployeeWhoAndWhy(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	request := getOwnRequest(team, createRecordedLeave(team)).Request

	assert.True(t, request.IsRecorded)
	assert.Equal(t, new("Hana Admin"), request.DecidedByName)
	assert.Equal(t, new("From the old system"), request.DecisionReason)
}

func TestRecordLeave_Returns422WhenAllowanceExceeded(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{DefaultEntitledDays: 4})

	recordLeave(team, team.Employee, "Reason").RequireError(http.StatusUnprocessableEntity, "insufficient_allowance")
}

func TestRecordLeave_Returns422ForBlankReason(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	recordLeave(team, team.Employee, " \n").RequireError(http.StatusUnprocessableEntity, "validation_failed")
}

func TestRecordLeave_Returns403ForOwnLeave(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	recordLeave(team, team.Admin, "Reason").RequireError(http.StatusForbidden, "access_denied")
}

func TestCancelOnBehalf_ReturnsTakenDays(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	cancelOnBehalf(team, createRecordedLeave(team)).RequireStatus(http.StatusNoContent)

	assert.InDelta(t, 20, team.GetBalance(team.Employee, thisYear).RemainingDays, 0)
}

func TestCancelOnBehalf_ShowsEmployeeWhoAndWhy(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := team.CreateApprovedLeave(team.Employee, workWeek)

	cancelOnBehalf(team, id)

	detail := getOwnRequest(team, id)
	assert.Equal(t, new("Hana Admin"), detail.CancelledByName)
	assert.Equal(t, new("Worked that week"), detail.Request.CancellationReason)
}

func TestCancelOnBehalf_Returns409ForCancelledRequest(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := createRecordedLeave(team)
	cancelOnBehalf(team, id)

	cancelOnBehalf(team, id).RequireError(http.StatusConflict, "not_cancellable")
}

func TestCancelOnBehalf_Returns403ForOwnRequest(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.Exec(`UPDATE employees SET manager_id = $1 WHERE id = $2`, team.Manager.ID, team.Admin.ID)

	cancelOnBehalf(team, team.CreateLeave(team.Admin, workWeek).ID).RequireError(http.StatusForbidden, "access_denied")
}

func TestOnBehalf_AuditsBothActions(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	cancelOnBehalf(team, createRecordedLeave(team))

	assert.Equal(t, []string{"leave.recorded", "leave.cancelled"}, listAuditActions(team))
}
