package absence_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

var unpaidWeek = apitest.Absence{Type: api.AbsenceTypeUnpaid, StartDate: "2027-06-07", EndDate: "2027-06-11"}

func buildPath(absence api.Absence) string {
	return "/absences/" + absence.ID.String()
}

func getDetail(team *apitest.Team, caller *apitest.Employee, absence api.Absence) api.AbsenceDetail {
	return apitest.Decode[api.AbsenceDetail](team.Get(caller, buildPath(absence)), http.StatusOK)
}

func listAbsences(team *apitest.Team, caller *apitest.Employee, scope string) []api.Absence {
	return apitest.Decode[api.AbsenceList](team.Get(caller, "/absences?scope="+scope), http.StatusOK).Items
}

func setEndDate(team *apitest.Team, caller *apitest.Employee, absence api.Absence, endDate string) *apitest.Response {
	body := api.SicknessDates{StartDate: absence.StartDate, EndDate: new(apitest.ParseDate(endDate))}
	return team.Send(caller, http.MethodPut, buildPath(absence), body)
}

func withdrawAbsence(team *apitest.Team, caller *apitest.Employee, absence api.Absence) *apitest.Response {
	return team.Post(caller, buildPath(absence)+"/withdraw", nil)
}

func TestCreate_CountsOpenSicknessUpToToday(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	assert.Equal(t, 3, team.CreateAbsence(team.Employee, apitest.Absence{StartDate: "2027-02-25"}).Days)
}

func TestCreate_ReturnsFirstAbsenceForReplay(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	body := apitest.Absence{}.Body()
	send := func() *apitest.Response { return team.Post(team.Employee, "/absences", body) }

	assert.Equal(t, []int{http.StatusCreated, http.StatusCreated}, apitest.SendConcurrently(send, send))
	assert.Len(t, listAbsences(team, team.Employee, "mine"), 1)
}

func TestCreate_RefusesInvalidDates(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateAbsence(team.Employee, apitest.Absence{StartDate: "2027-02-01", EndDate: "2027-02-02"})
	team.CreateLeave(team.Employee, apitest.Leave{})

	for expectedCode, absence := range map[string]apitest.Absence{
		"end_date_required":  {Type: api.AbsenceTypeUnpaid},
		"end_before_start":   {EndDate: "2027-02-28"},
		"sickness_in_future": {StartDate: "2027-03-03"},
		"absence_too_long":   {Type: api.AbsenceTypeParental, EndDate: "2030-03-02"},
		"outside_employment": {StartDate: "2019-12-31"},
		"no_working_days":    {Type: api.AbsenceTypeUnpaid, StartDate: "2027-03-06", EndDate: "2027-03-07"},
		"absence_overlap":    {StartDate: "2027-02-02"},
		"leave_overlap":      unpaidWeek,
	} {
		t.Run(expectedCode, func(t *testing.T) {
			team.ForTest(t).Post(team.Employee, "/absences", absence.Body()).RequireError(http.StatusUnprocessableEntity, expectedCode)
		})
	}
}

func TestCreate_AllowsOpenSicknessBeforePlannedAbsence(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateAbsence(team.Employee, unpaidWeek)

	team.Post(team.Employee, "/absences", apitest.Absence{}.Body()).RequireStatus(http.StatusCreated)
}

func TestCreateLeave_RefusesDatesOfUnpaidLeave(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateAbsence(team.Employee, unpaidWeek)

	team.Post(team.Employee, "/leave-requests", apitest.Leave{}.Body()).RequireError(http.StatusUnprocessableEntity, "leave_overlap")
}

func TestAbsences_UseNoAllowance(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateAbsence(team.Employee, apitest.Absence{})
	team.Approve(team.Manager, team.CreateAbsence(team.Employee, unpaidWeek).ID).RequireStatus(http.StatusOK)

	assert.InDelta(t, 20, getRemainingDays(team), 0)
}

func TestUpdate_ClosesOpenSickness(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	sickness := team.CreateAbsence(team.Employee, apitest.Absence{StartDate: "2027-02-25"})
	assert.NotNil(t, team.GetHome(team.Employee).Summary.Absence.OpenSickness)

	setEndDate(team, team.Employee, sickness, "2027-02-26").RequireStatus(http.StatusOK)

	assert.Nil(t, team.GetHome(team.Employee).Summary.Absence.OpenSickness)
}

func TestUpdate_RefusesManager(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	setEndDate(team, team.Manager, team.CreateAbsence(team.Employee, apitest.Absence{}), "2027-03-01").
		RequireError(http.StatusForbidden, "access_denied")
}

func TestUpdate_RefusesUnpaidLeave(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	setEndDate(team, team.Employee, team.CreateAbsence(team.Employee, unpaidWeek), "2027-06-30").
		RequireError(http.StatusConflict, "absence_not_editable")
}

func TestUpdate_AuditsOnlyChangesByHR(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	sickness := team.CreateAbsence(team.Employee, apitest.Absence{})

	setEndDate(team, team.Employee, sickness, "2027-03-01").RequireStatus(http.StatusOK)
	setEndDate(team, team.Admin, sickness, "2027-03-02").RequireStatus(http.StatusOK)

	assert.Equal(t, 1, apitest.QueryValue[int](team.Server, `SELECT count(*) FROM audit_entries WHERE action = 'absence.corrected'`))
}

func TestWithdraw_LeavesStartedUnpaidLeaveToHR(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	request := team.CreateAbsence(team.Employee, apitest.Absence{Type: api.AbsenceTypeUnpaid, EndDate: "2027-03-05"})
	team.Approve(team.Manager, request.ID).RequireStatus(http.StatusOK)

	withdrawAbsence(team, team.Employee, request).RequireError(http.StatusConflict, "absence_not_editable")
	withdrawAbsence(team, team.Admin, request).RequireStatus(http.StatusOK)
}

func TestApprovals_ListRequestsButNotSickness(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateAbsence(team.Employee, apitest.Absence{})
	request := team.CreateAbsence(team.Employee, unpaidWeek)

	list := apitest.Decode[api.ApprovalList](team.Get(team.Manager, "/approvals?kind=absence"), http.StatusOK)

	assert.Len(t, list.Items, 1)
	assert.Equal(t, request.ID, list.Items[0].ID)
	assert.Equal(t, 1, team.GetHome(team.Manager).Badges.Approvals)
}

func TestReject_StoresReason(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	request := team.CreateAbsence(team.Employee, unpaidWeek)

	team.Reject(team.Manager, request.ID, "Audit week").RequireStatus(http.StatusOK)

	assert.Equal(t, new("Audit week"), getDetail(team, team.Employee, request).Absence.DecisionReason)
}

func TestMarkLeft_EndsOpenSickness(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	sickness := team.CreateAbsence(team.Employee, apitest.Absence{StartDate: "2027-02-22"})

	markLeft(team, "2027-02-26")

	assert.Equal(t, new(apitest.ParseDate("2027-02-26")), getDetail(team, team.Admin, sickness).Absence.EndDate)
}

func markLeft(team *apitest.Team, endDate string) {
	team.Post(team.Admin, "/employees/"+team.Employee.ID.String()+"/departure", map[string]string{"endDate": endDate}).RequireStatus(http.StatusOK)
}
