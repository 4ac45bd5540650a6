package approval_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/cursor"
)

func listApprovals(team *apitest.Team, caller *apitest.Employee, query string) api.ApprovalList {
	return apitest.Decode[api.ApprovalList](team.Get(caller, "/approvals?"+query), http.StatusOK)
}

// listAllIDs follows nextCursor to the last page.
func listAllIDs(team *apitest.Team, caller *apitest.Employee, query string) []uuid.UUID {
	var ids []uuid.UUID
	for page := listApprovals(team, caller, query); ; page = listApprovals(team, caller, query+"&cursor="+*page.NextCursor) {
		for _, item := range page.Items {
			ids = append(ids, item.ID)
		}
		if page.NextCursor == nil {
			return ids
		}
	}
}

func arrangeTwoPages(t *testing.T) (*apitest.Team, []uuid.UUID) {
	t.Helper()
	team := apitest.NewTeam(t, apitest.Company{DefaultEntitledDays: 50})
	var ids []uuid.UUID
	for _, request := range team.CreateWeeklyLeave(team.Employee, cursor.PageSize+2) {
		ids = append(ids, request.ID)
	}
	return team, ids
}

func TestListApprovals_PagesPendingLeaveSoonestFirst(t *testing.T) {
	team, expected := arrangeTwoPages(t)

	assert.Equal(t, expected, listAllIDs(team, team.Manager, "state=pending"))
	assert.Equal(t, expected, listAllIDs(team, team.Admin, "scope=company"))
}

func TestListApprovals_PagesOwnDecisionsLatestFirst(t *testing.T) {
	team, expected := arrangeTwoPages(t)
	for _, id := range expected {
		team.Clock.Advance(time.Millisecond)
		team.Approve(team.Manager, id).RequireStatus(http.StatusOK)
	}
	team.Approve(team.Admin, team.CreateLeave(team.Colleague, apitest.Leave{}).ID).RequireStatus(http.StatusOK)
	slices.Reverse(expected)

	assert.Equal(t, expected, listAllIDs(team, team.Manager, "state=decided"))
}

func TestListApprovals_CountsPendingRequestsInScope(t *testing.T) {
	team, _ := arrangePendingLeave(t)
	team.CreateApprovedLeave(team.Colleague, apitest.Leave{})
	team.CreateLeave(team.Manager, apitest.Leave{})
	team.CreateLeave(team.Admin, apitest.Leave{})

	assert.Equal(t, 1, listApprovals(team, team.Manager, "").Counts.Leave)
	assert.Equal(t, 1, listApprovals(team, team.Admin, "").Counts.Leave)
	assert.Equal(t, 2, listApprovals(team, team.Admin, "scope=company").Counts.Leave)
}

func TestListApprovals_StopsCountingCompanyRequestsAt100(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.Exec(`
		INSERT INTO leave_requests (company_id, employee_id, start_date, end_date, half_days)
		SELECT $1, $2, date '2027-06-01' + index, date '2027-06-01' + index, 0 FROM generate_series(1, 101) AS index`,
		team.Company.ID, team.Employee.ID)

	assert.Equal(t, 100, listApprovals(team, team.Admin, "scope=company").Counts.Leave)
}

func TestListApprovals_RoutesEmployeeWithoutManagerToOtherHRAdmins(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	secondAdmin := team.CreateEmployee(team.Company, apitest.Employee{Role: api.RoleHrAdmin})

	id := team.CreateLeave(team.Admin, apitest.Leave{}).ID

	assert.Equal(t, []uuid.UUID{id}, listAllIDs(team, secondAdmin, ""))
	assert.Empty(t, listAllIDs(team, team.Admin, ""))
}

func TestListApprovals_RoutesToHRAdminsOnceManagerHasLeft(t *testing.T) {
	team, id := arrangePendingLeave(t)
	assert.Empty(t, listAllIDs(team, team.Admin, ""))

	team.Exec("UPDATE employees SET status = 'left' WHERE id = $1", team.Manager.ID)

	assert.Equal(t, []uuid.UUID{id}, listAllIDs(team, team.Admin, ""))
}

func TestListApprovals_OmitsOtherCompanies(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateLeave(team.CreateTeam(apitest.Company{}).Manager, apitest.Leave{})

	assert.Empty(t, listAllIDs(team, team.Admin, "scope=mine"))
	assert.Empty(t, listAllIDs(team, team.Admin, "scope=company"))
}

func TestListApprovals_Returns403ToManagerForCompanyScope(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	team.Get(team.Manager, "/approvals?scope=company").RequireError(http.StatusForbidden, "access_denied")
}

func TestListApprovals_Returns403WhenModuleOfKindIsOff(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{Modules: []api.Module{api.ModuleExpenses}})

	team.Get(team.Manager, "/approvals?kind=leave").RequireError(http.StatusForbidden, "module_disabled")
}
