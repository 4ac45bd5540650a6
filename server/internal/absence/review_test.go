package absence_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

var (
	// It starts tomorrow, so it can still be cancelled and recounted.
	holidayWeek = apitest.Leave{StartDate: "2027-03-02", EndDate: "2027-03-05"}
	twoSickDays = apitest.Absence{StartDate: "2027-03-02", EndDate: "2027-03-03"}
)

func getRemainingDays(team *apitest.Team) float64 {
	return team.GetBalance(team.Employee, "2027-03-01").RemainingDays
}

// reviewSickness decides on the refund of two days.
func reviewSickness(team *apitest.Team, sickness api.Absence, isRefunded bool) *apitest.Response {
	return team.Post(team.Admin, buildPath(sickness)+"/review", api.SicknessReview{IsRefunded: isRefunded, Days: 2})
}

// createRefund books four days and refunds two of them, which leaves 18. It returns the holiday's path.
func createRefund(team *apitest.Team) (string, api.Absence) {
	holidayID := team.CreateApprovedLeave(team.Employee, holidayWeek)
	sickness := team.CreateAbsence(team.Employee, twoSickDays)
	reviewSickness(team, sickness, true).RequireStatus(http.StatusOK)
	return "/leave-requests/" + holidayID.String(), sickness
}

func addPublicHoliday(team *apitest.Team, date string) {
	path := "/holiday-calendars/" + team.Company.CalendarID.String() + "/holidays"
	team.Post(team.Admin, path, map[string]string{"date": date, "name": "Coronation"}).RequireStatus(http.StatusOK)
}

func TestReview_IsListedOnceEndDateIsKnown(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateApprovedLeave(team.Employee, holidayWeek)
	sickness := team.CreateAbsence(team.Employee, apitest.Absence{StartDate: "2027-03-02"})
	assert.Empty(t, listAbsences(team, team.Admin, "review"))

	setEndDate(team, team.Employee, sickness, "2027-03-08").RequireStatus(http.StatusOK)

	assert.Equal(t, new(4.0), listAbsences(team, team.Admin, "review")[0].UnreviewedDays)
	assert.Equal(t, 1, team.GetHome(team.Admin).Badges.Sickness)
}

func TestReview_IsListedWhenHolidayIsApprovedLater(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	holiday := team.CreateLeave(team.Employee, holidayWeek)
	team.CreateAbsence(team.Employee, twoSickDays)

	team.Approve(team.Manager, holiday.ID).RequireStatus(http.StatusOK)

	assert.Len(t, listAbsences(team, team.Admin, "review"), 1)
}

func TestReview_CountsHalfDays(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateApprovedLeave(team.Employee, apitest.Leave{StartDate: "2027-03-02", EndDate: "2027-03-03", HalfStart: true})

	assert.Equal(t, new(1.5), team.CreateAbsence(team.Employee, twoSickDays).UnreviewedDays)
}

func TestReview_RefundsOnceWhenSentConcurrently(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateApprovedLeave(team.Employee, holidayWeek)
	sickness := team.CreateAbsence(team.Employee, twoSickDays)
	send := func() *apitest.Response { return reviewSickness(team, sickness, true) }

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, apitest.SendConcurrently(send, send))
	assert.InDelta(t, 18, getRemainingDays(team), 0)
}

func TestReview_KeepsBalanceWhenNotRefunded(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateApprovedLeave(team.Employee, holidayWeek)

	reviewSickness(team, team.CreateAbsence(team.Employee, twoSickDays), false).RequireStatus(http.StatusOK)

	assert.InDelta(t, 16, getRemainingDays(team), 0)
	assert.Empty(t, listAbsences(team, team.Admin, "review"))
}

func TestReview_RefusesOwnSickness(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	reviewSickness(team, team.CreateAbsence(team.Admin, twoSickDays), true).RequireError(http.StatusForbidden, "access_denied")
}

func TestRefund_SurvivesRecount(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	createRefund(team)

	addPublicHoliday(team, "2027-03-05")

	assert.InDelta(t, 19, getRemainingDays(team), 0)
}

func TestRefund_IsNotDoubledByPublicHolidayOnSameDate(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	createRefund(team)

	addPublicHoliday(team, "2027-03-02")

	assert.InDelta(t, 18, getRemainingDays(team), 0)
}

func TestRefund_IsNotDoubledByCancellation(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	holidayPath, _ := createRefund(team)

	team.Post(team.Employee, holidayPath+"/cancel", nil).RequireStatus(http.StatusOK)

	assert.InDelta(t, 20, getRemainingDays(team), 0)
}

func TestRefund_SurvivesShorteningAtDeparture(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	createRefund(team)

	markLeft(team, "2027-03-04")

	assert.InDelta(t, 19, getRemainingDays(team), 0)
}

func TestRefund_IsRevokedByWithdrawal(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	_, sickness := createRefund(team)

	withdrawAbsence(team, team.Employee, sickness).RequireStatus(http.StatusOK)

	assert.InDelta(t, 16, getRemainingDays(team), 0)
}

func TestRefund_IsRevokedOnlyForUncoveredDates(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	_, sickness := createRefund(team)

	setEndDate(team, team.Employee, sickness, "2027-03-02").RequireStatus(http.StatusOK)

	assert.InDelta(t, 17, getRemainingDays(team), 0)
}

func TestReview_AsksOnlyAboutAddedDates(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	_, sickness := createRefund(team)

	setEndDate(team, team.Employee, sickness, "2027-03-04").RequireStatus(http.StatusOK)

	assert.Equal(t, new(1.0), getDetail(team, team.Admin, sickness).Absence.UnreviewedDays)
}
