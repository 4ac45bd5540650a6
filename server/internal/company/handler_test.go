package company_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

func setLeaveEnabled(team *apitest.Team, isEnabled bool) {
	team.Send(team.Admin, http.MethodPut, "/company/modules/leave", api.ModuleInput{IsEnabled: isEnabled}).RequireStatus(http.StatusOK)
}

func listAuditActions(server *apitest.Server, admin *apitest.Employee) []string {
	actions := []string{}
	for _, entry := range apitest.Decode[api.AuditEntryList](server.Get(admin, "/audit-entries"), http.StatusOK).Items {
		actions = append(actions, entry.Action)
	}
	return actions
}

func TestSetModuleEnabled_RefusesRoutesOfDisabledModule(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	setLeaveEnabled(team, false)

	team.Get(team.Employee, "/leave-requests").RequireError(http.StatusForbidden, "module_disabled")
}

func TestSetModuleEnabled_KeepsData(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	request := team.CreateLeave(team.Employee, apitest.Leave{})

	setLeaveEnabled(team, false)
	setLeaveEnabled(team, true)

	team.Get(team.Employee, "/leave-requests/"+request.ID.String()).RequireStatus(http.StatusOK)
}

func TestSetModuleEnabled_TellsEveryEmployee(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	subscription := team.Subscribe(team.Employee)

	setLeaveEnabled(team, false)

	assert.Contains(t, subscription.ReadTopics(), "company")
}

func TestListAuditEntries_ListsEachChangeOnceNewestFirst(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	setLeaveEnabled(team, false)
	setLeaveEnabled(team, false)
	setLeaveEnabled(team, true)

	assert.Equal(t, []string{"module.enabled", "module.disabled"}, listAuditActions(team.Server, team.Admin))
}

func TestListAuditEntries_OmitsOtherCompanies(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	setLeaveEnabled(team, false)

	outsider := team.CreateEmployee(team.CreateCompany(apitest.Company{}), apitest.Employee{Role: api.RoleHrAdmin})

	assert.Empty(t, listAuditActions(team.Server, outsider))
}
