package employee_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

const inviteeEmail = "ben@example.com"

func buildInvite(team *apitest.Team) api.InviteInput {
	return api.InviteInput{
		Employee: api.EmployeeInput{
			FullName: "Ben Adeyemi", Email: inviteeEmail, Role: api.RoleEmployee, Locale: api.LocaleEn, StartDate: apitest.ParseDate("2026-01-01"),
		},
		WorkingDays:       []int32{1, 2, 3, 4, 5},
		HolidayCalendarID: team.Company.CalendarID,
	}
}

func sendInvite(team *apitest.Team, input api.InviteInput) api.EmployeeDetail {
	return apitest.Decode[api.EmployeeDetail](team.Post(team.Admin, "/employees", input), http.StatusCreated)
}

func acceptInvite(team *apitest.Team, code string) *apitest.Response {
	return team.Post(nil, "/auth/set-password", map[string]string{"token": code, "password": apitest.Password})
}

func TestInviteEmployee_MailsLinkThatSignsIn(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	sendInvite(team, buildInvite(team))

	acceptInvite(team, team.WaitForLinkCode(inviteeEmail)).RequireStatus(http.StatusOK)
}

func TestInviteEmployee_RefusesTakenEmailInAnyCase(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	input := buildInvite(team)
	sendInvite(team, input)
	input.Employee.Email = " BEN@example.com "

	team.Post(team.Admin, "/employees", input).RequireError(http.StatusUnprocessableEntity, "email_taken")
}

func TestInviteEmployee_RefusesTakenNumber(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	input := buildInvite(team)
	input.Employee.EmployeeNumber = new("F1")
	sendInvite(team, input)
	input.Employee.Email = "other@example.com"

	team.Post(team.Admin, "/employees", input).RequireError(http.StatusUnprocessableEntity, "employee_number_taken")
}

func TestInviteEmployee_RefusesCalendarOfAnotherCompany(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	input := buildInvite(team)
	input.HolidayCalendarID = team.CreateCompany(apitest.Company{}).CalendarID

	team.Post(team.Admin, "/employees", input).RequireError(http.StatusUnprocessableEntity, "calendar_unavailable")
}

func TestInviteEmployee_DefaultsToProRataAllowance(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{DefaultEntitledDays: 25})
	input := buildInvite(team)
	input.Employee.StartDate, input.WorkingDays = apitest.ParseDate("2027-07-01"), []int32{1, 2, 3, 4}

	// 25 days, for 4 of 5 working days and 184 of 365 calendar days, are 10.08.
	assert.InDelta(t, 10.5, sendInvite(team, input).Balance.EntitledDays, 0)
}

func TestInviteEmployee_StoresGivenAllowance(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	input := buildInvite(team)
	input.EntitledDays = new(22.5)

	assert.InDelta(t, 22.5, sendInvite(team, input).Balance.EntitledDays, 0)
}

func TestSuggestAllowance_UsesLeaveYearOfLaterStart(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{LeaveYearStartMonth: 4})

	response := team.Get(team.Admin, "/allowance-suggestion?startDate=2027-10-01&workingDayCount=5")

	expected := api.AllowanceSuggestion{EntitledDays: 10, YearEnd: apitest.ParseDate("2028-03-31")}
	assert.Equal(t, expected, apitest.Decode[api.AllowanceSuggestion](response, http.StatusOK))
}

func TestResendInvite_Returns409ForActiveEmployee(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	team.Post(team.Admin, formatPath(team.Employee.ID)+"/invite", nil).RequireError(http.StatusConflict, "not_invited")
}

func TestRevokeInvite_InvalidatesLink(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	invitee := sendInvite(team, buildInvite(team)).Employee
	code := team.WaitForLinkCode(inviteeEmail)

	team.Send(team.Admin, http.MethodDelete, formatPath(invitee.ID)+"/invite", nil).RequireStatus(http.StatusOK)

	acceptInvite(team, code).RequireError(http.StatusUnprocessableEntity, "invalid_code")
}

func TestGetEmployee_ReportsExpiredInvite(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	invitee := sendInvite(team, buildInvite(team)).Employee
	team.DeliverMails()
	require.True(t, getDetail(team, invitee.ID).HasOpenInvite)

	team.Clock.Advance(7 * 24 * time.Hour)

	assert.False(t, getDetail(team, invitee.ID).HasOpenInvite)
}

func TestDeleteEmployee_FreesEmailOfInvitee(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	input := buildInvite(team)
	input.EntitledDays = new(5.0)
	invitee := sendInvite(team, input).Employee

	team.Send(team.Admin, http.MethodDelete, formatPath(invitee.ID), nil).RequireStatus(http.StatusNoContent)

	team.Post(team.Admin, "/employees", input).RequireStatus(http.StatusCreated)
}

func TestDeleteEmployee_Returns409ForActiveEmployee(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	team.Send(team.Admin, http.MethodDelete, formatPath(team.Employee.ID), nil).RequireError(http.StatusConflict, "not_invited")
}

func TestDeleteEmployee_Returns409WhenPayslipIsPublished(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreatePayslip(team.Employee, apitest.Payslip{})
	team.Exec(`UPDATE employees SET status = 'invited' WHERE id = $1`, team.Employee.ID)

	team.Send(team.Admin, http.MethodDelete, formatPath(team.Employee.ID), nil).RequireError(http.StatusConflict, "employee_has_records")
}

func TestDeleteEmployee_Returns409WhenLeaveIsRecorded(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateLeave(team.Employee, apitest.Leave{})
	team.Exec(`UPDATE employees SET status = 'invited' WHERE id = $1`, team.Employee.ID)

	team.Send(team.Admin, http.MethodDelete, formatPath(team.Employee.ID), nil).RequireError(http.StatusConflict, "employee_has_records")
}
