package employee_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

func getCounts(team *apitest.Team) api.EmployeeCounts {
	return *apitest.Decode[api.EmployeeList](team.Get(team.Admin, "/employees"), http.StatusOK).Counts
}

func TestHeadcounts_FollowStatusChangeOfSeveralRows(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	createInvitees(team, "Ben Hale", "Zoe Ward")

	team.Exec("UPDATE employees SET status = 'active' WHERE status = 'invited'")

	assert.Equal(t, api.EmployeeCounts{Active: 6}, getCounts(team))
}

func TestHeadcounts_FollowDeletion(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	createInvitees(team, "Ben Hale", "Zoe Ward")

	team.Exec("DELETE FROM employees WHERE full_name = 'Ben Hale'")

	assert.Equal(t, api.EmployeeCounts{Active: 4, Invited: 1}, getCounts(team))
}

func TestHeadcounts_IncludeBothOfTwoOverlappingTransactions(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	createInvitees(team, "Ben Hale", "Zoe Ward")
	transaction, err := team.Pool.Begin(t.Context())
	require.NoError(t, err)
	_, err = transaction.Exec(t.Context(), "UPDATE employees SET status = 'active' WHERE full_name = 'Ben Hale'")
	require.NoError(t, err)

	team.Exec("UPDATE employees SET status = 'left' WHERE full_name = 'Zoe Ward'")
	require.NoError(t, transaction.Commit(t.Context()))

	assert.Equal(t, api.EmployeeCounts{Active: 5, Left: 1}, getCounts(team))
}
