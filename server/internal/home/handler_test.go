package home_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

func TestGetHome_DescribesCaller(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	assert.Equal(t, api.HomeEmployee{
		ID: team.Employee.ID, FullName: team.Employee.FullName, Email: team.Employee.Email,
		Role: api.RoleEmployee, Locale: api.LocaleEn, Manager: new(team.Manager.Ref()), HasApprover: true,
	}, team.GetHome(team.Employee).Employee)
}

func TestGetHome_DescribesCompany(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{Name: "Fernhill", Currency: "EUR", TimeZone: "Europe/Berlin", LeaveYearStartMonth: 4})
	team.Exec("UPDATE companies SET primary_color = '#0A7F5A', accent_color = '#112233'")

	assert.Equal(t, api.HomeCompany{
		ID: team.Company.ID, Name: "Fernhill", PrimaryColor: "#0A7F5A", AccentColor: "#112233",
		TimeZone: "Europe/Berlin", CurrencyDefault: "EUR", LeaveYearStartMonth: 4,
	}, team.GetHome(team.Employee).Company)
}

func TestGetHome_ReportsNoApproverForOnlyHRAdmin(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	assert.False(t, team.GetHome(team.Admin).Employee.HasApprover)
}

func TestGetHome_ReportsApproverWhenSecondHRAdminExists(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateEmployee(team.Company, apitest.Employee{Role: api.RoleHrAdmin})

	assert.True(t, team.GetHome(team.Admin).Employee.HasApprover)
}

func TestGetHome_SummarizesLeave(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{DefaultEntitledDays: 20})
	team.CreateApprovedLeave(team.Employee, apitest.Leave{StartDate: "2027-01-04"})
	team.CreateApprovedLeave(team.Employee, apitest.Leave{StartDate: "2027-08-02"})
	team.CreateApprovedLeave(team.Employee, apitest.Leave{StartDate: "2027-06-07", EndDate: "2027-06-08"})
	team.CreateLeave(team.Employee, apitest.Leave{StartDate: "2027-04-05", HalfStart: true})

	assert.Equal(t, &api.HomeLeaveSummary{
		RemainingDays: 15.5, TotalDays: 20, BookedDays: 3, PendingCount: 1, NextStartDate: new(apitest.ParseDate("2027-06-07")),
	}, team.GetHome(team.Employee).Summary.Leave)
}

func TestGetHome_OmitsManagerSummariesForEmployee(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	summary := team.GetHome(team.Employee).Summary

	assert.Nil(t, summary.Approvals)
	assert.Nil(t, summary.Team)
}

func TestGetHome_CountsApprovalsWithRequestersByWaitingTime(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateLeave(team.Colleague, apitest.Leave{})
	team.Clock.Advance(time.Minute)
	team.CreateLeave(team.Employee, apitest.Leave{StartDate: "2027-04-05"})
	team.CreateLeave(team.Employee, apitest.Leave{StartDate: "2027-04-12"})
	team.CreateApprovedLeave(team.Employee, apitest.Leave{StartDate: "2027-04-19"})

	home := team.GetHome(team.Manager)

	assert.Equal(t, 3, home.Badges.Approvals)
	assert.Equal(t, []api.EmployeeRef{team.Colleague.Ref(), team.Employee.Ref()}, home.Summary.Approvals.Requesters)
}

func TestGetHome_CountsEachReportAwayTodayOnce(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateApprovedLeave(team.Employee, apitest.Leave{StartDate: "2027-03-01", HalfEnd: true})
	team.CreateApprovedLeave(team.Employee, apitest.Leave{StartDate: "2027-03-01", HalfStart: true})
	team.CreateLeave(team.Colleague, apitest.Leave{StartDate: "2027-03-01"})

	assert.Equal(t, 1, team.GetHome(team.Manager).Summary.Team.AwayTodayCount)
}

func TestGetHome_ListsColleaguesAndReportsAwayThisWeek(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.Clock.Set(time.Date(2027, time.March, 7, 9, 0, 0, 0, time.UTC))
	team.CreateApprovedLeave(team.Colleague, apitest.Leave{StartDate: "2027-02-26", EndDate: "2027-03-01"})
	team.CreateApprovedLeave(team.Colleague, apitest.Leave{StartDate: "2027-03-08"})
	// The period is cut at the start of the week.
	expected := []api.AwayPeriod{{
		Employee: team.Colleague.Ref(), StartDate: apitest.ParseDate("2027-03-01"), EndDate: apitest.ParseDate("2027-03-01"),
		ReturnDate: new(apitest.ParseDate("2027-03-02")),
	}}

	assert.Equal(t, expected, team.GetHome(team.Employee).Away)
	assert.Equal(t, expected, team.GetHome(team.Manager).Away)
}

func TestGetHome_HidesOwnPendingAndOtherTeamsLeaveFromAway(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	outsider := team.CreateEmployee(team.Company, apitest.Employee{Manager: team.Admin})
	thisWeek := apitest.Leave{StartDate: "2027-03-02"}
	team.CreateApprovedLeave(team.Employee, thisWeek)
	team.CreateApprovedLeave(outsider, thisWeek)
	team.CreateLeave(team.Colleague, thisWeek)

	assert.Empty(t, team.GetHome(team.Employee).Away)
}

func TestGetHome_OmitsLeaveWhenModuleIsOff(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateApprovedLeave(team.Employee, apitest.Leave{StartDate: "2027-03-01"})
	team.CreateLeave(team.Employee, apitest.Leave{})
	team.Exec("UPDATE companies SET enabled_modules = '{}'")

	home := team.GetHome(team.Manager)

	assert.Nil(t, home.Summary.Leave)
	assert.Nil(t, home.Summary.Team)
	assert.Empty(t, home.Away)
	assert.Zero(t, home.Badges.Approvals)
}
