package employee_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
)

func formatPath(employeeID uuid.UUID) string {
	return "/employees/" + employeeID.String()
}

func getDetail(team *apitest.Team, employeeID uuid.UUID) api.EmployeeDetail {
	return apitest.Decode[api.EmployeeDetail](team.Get(team.Admin, formatPath(employeeID)), http.StatusOK)
}

// sendUpdate sends employee's details as they were created, after change.
func sendUpdate(team *apitest.Team, caller, employee *apitest.Employee, change func(*api.EmployeeInput)) *apitest.Response {
	input := api.EmployeeInput{
		FullName: employee.FullName, Email: employee.Email, Role: employee.Role, Locale: employee.Locale, StartDate: apitest.ParseDate(employee.StartDate),
	}
	if employee.Manager != nil {
		input.ManagerID = &employee.Manager.ID
	}
	change(&input)
	return team.Send(caller, http.MethodPut, formatPath(employee.ID), input)
}

func setManager(team *apitest.Team, employee, manager *apitest.Employee) *apitest.Response {
	return sendUpdate(team, team.Admin, employee, func(input *api.EmployeeInput) { input.ManagerID = &manager.ID })
}

func demoteEmployee(team *apitest.Team, caller, employee *apitest.Employee) *apitest.Response {
	return sendUpdate(team, caller, employee, func(input *api.EmployeeInput) { input.Role = api.RoleEmployee })
}

func TestUpdateEmployee_MovesPendingRequestToNewManager(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	request := team.CreateLeave(team.Employee, apitest.Leave{})
	newManager := team.CreateEmployee(team.Company, apitest.Employee{Role: api.RoleManager})

	setManager(team, team.Employee, newManager).RequireStatus(http.StatusOK)

	team.Approve(team.Manager, request.ID).RequireError(http.StatusForbidden, "access_denied")
	team.Approve(newManager, request.ID).RequireStatus(http.StatusOK)
}

func TestUpdateEmployee_PromotesEmployeeNamedAsManager(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	setManager(team, team.Employee, team.Colleague).RequireStatus(http.StatusOK)

	assert.Equal(t, api.RoleManager, getDetail(team, team.Colleague.ID).Employee.Role)
}

func TestUpdateEmployee_RefusesManagerCycle(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	setManager(team, team.Colleague, team.Employee).RequireStatus(http.StatusOK)

	for _, manager := range []*apitest.Employee{team.Manager, team.Employee, team.Colleague} {
		setManager(team, team.Manager, manager).RequireError(http.StatusUnprocessableEntity, "manager_cycle")
	}
}

func TestUpdateEmployee_RefusesCycleOfConcurrentRequests(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	for range 10 {
		first := team.CreateEmployee(team.Company, apitest.Employee{Role: api.RoleManager})
		second := team.CreateEmployee(team.Company, apitest.Employee{Role: api.RoleManager})

		statuses := apitest.SendConcurrently(
			func() *apitest.Response { return setManager(team, first, second) },
			func() *apitest.Response { return setManager(team, second, first) })

		require.Equal(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, statuses)
	}
}

func TestUpdateEmployee_RefusesManagerWhoLeftOrWorksElsewhere(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	leaver := team.CreateEmployee(team.Company, apitest.Employee{Status: db.EmployeeStatusLeft})
	outsider := team.CreateEmployee(team.CreateCompany(apitest.Company{}), apitest.Employee{})

	for _, manager := range []*apitest.Employee{leaver, outsider} {
		setManager(team, team.Employee, manager).RequireError(http.StatusUnprocessableEntity, "manager_unavailable")
	}
}

func TestUpdateEmployee_RefusesToDemoteManagerWithReports(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	demoteEmployee(team, team.Admin, team.Manager).RequireError(http.StatusUnprocessableEntity, "has_reports")
}

func TestUpdateEmployee_RefusesToDemoteLastActiveAdmin(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateEmployee(team.Company, apitest.Employee{Role: api.RoleHrAdmin, Status: db.EmployeeStatusInvited})

	demoteEmployee(team, team.Admin, team.Admin).RequireError(http.StatusUnprocessableEntity, "last_admin")
}

func TestUpdateEmployee_KeepsOneAdminWhenBothResignAtOnce(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	for range 10 {
		company := team.CreateCompany(apitest.Company{})
		first := team.CreateEmployee(company, apitest.Employee{Role: api.RoleHrAdmin})
		second := team.CreateEmployee(company, apitest.Employee{Role: api.RoleHrAdmin})

		statuses := apitest.SendConcurrently(
			func() *apitest.Response { return demoteEmployee(team, first, first) },
			func() *apitest.Response { return demoteEmployee(team, second, second) })

		require.Equal(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, statuses)
	}
}

func TestUpdateEmployee_RefusesNewEmailOfActiveEmployee(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	response := sendUpdate(team, team.Admin, team.Employee, func(input *api.EmployeeInput) { input.Email = inviteeEmail })

	response.RequireError(http.StatusUnprocessableEntity, "email_locked")
}

func TestUpdateEmployee_CorrectsEmailOfInvitee(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	invitee := team.CreateEmployee(team.Company, apitest.Employee{Status: db.EmployeeStatusInvited})

	sendUpdate(team, team.Admin, invitee, func(input *api.EmployeeInput) { input.Email = inviteeEmail }).RequireStatus(http.StatusOK)

	assert.Equal(t, inviteeEmail, getDetail(team, invitee.ID).Employee.Email)
}

func TestUpdateEmployee_RefusesStartAfterBookedLeave(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateLeave(team.Employee, apitest.Leave{StartDate: "2027-06-07"})

	response := sendUpdate(team, team.Admin, team.Employee, func(input *api.EmployeeInput) { input.StartDate = apitest.ParseDate("2027-06-08") })

	response.RequireError(http.StatusUnprocessableEntity, "leave_before_start")
}

func TestUpdateEmployee_MakesAppOfEmployeeReconnect(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	subscription := team.Subscribe(team.Employee)

	setManager(team, team.Employee, team.Admin).RequireStatus(http.StatusOK)

	assert.Equal(t, events.CloseUnauthenticated, subscription.ReadCloseCode())
}

func TestUpdateEmployee_RecordsNewManagerInAuditLog(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	manager := team.CreateEmployee(team.Company, apitest.Employee{FullName: "Grace Lin", Role: api.RoleManager})

	setManager(team, team.Employee, manager).RequireStatus(http.StatusOK)

	entries := apitest.Decode[api.AuditEntryList](team.Get(team.Admin, "/audit-entries"), http.StatusOK).Items
	require.Len(t, entries, 1)
	assert.Equal(t,
		[]string{"employee.manager_changed", team.Admin.FullName, team.Employee.FullName, "Grace Lin"},
		[]string{entries[0].Action, *entries[0].ActorName, *entries[0].EmployeeName, *entries[0].RelatedName})
}
