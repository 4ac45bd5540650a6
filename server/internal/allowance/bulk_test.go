package allowance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

func setInBulk(team *apitest.Team, query string, input api.BulkAllowanceInput) api.AllowanceChangeList {
	return apitest.Decode[api.AllowanceChangeList](team.Post(team.Admin, "/allowance-changes/bulk?"+query, input), http.StatusOK)
}

func carryOver(team *apitest.Team, query string) api.AllowanceChangeList {
	return apitest.Decode[api.AllowanceChangeList](team.Post(team.Admin, "/allowance-changes/carry-over?"+query, nil), http.StatusOK)
}

func listEntitledDays(team *apitest.Team, year string, employees ...*apitest.Employee) []float64 {
	var days []float64
	for _, employee := range employees {
		days = append(days, team.GetBalance(employee, year).EntitledDays)
	}
	return days
}

// newCarryOverTeam returns a team whose company, set up in 2025, carries over at most 5 days.
func newCarryOverTeam(t *testing.T) *apitest.Team {
	t.Helper()
	team := apitest.NewTeam(t, apitest.Company{})
	team.Exec(`UPDATE companies SET carry_over_limit_half_days = 10, created_at = '2025-06-01'`)
	return team
}

func TestSetInBulk_AppliesRule(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		input api.BulkAllowanceInput
		// The days of an employee on the default, one on 12 days, and one who joins on 1 July.
		expected []float64
	}{
		"everyone": {api.BulkAllowanceInput{Rule: api.BulkAllowanceRuleEveryone, EntitledDays: new(30.0)}, []float64{30, 30, 15.5}},
		"joiners":  {api.BulkAllowanceInput{Rule: api.BulkAllowanceRuleJoiners, EntitledDays: new(30.0)}, []float64{20, 12, 15.5}},
		"matching": {api.BulkAllowanceInput{Rule: api.BulkAllowanceRuleMatching, CurrentDays: new(12.0), EntitledDays: new(14.0)}, []float64{20, 14, 20}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			team := apitest.NewTeam(t, apitest.Company{})
			joiner := team.CreateEmployee(team.Company, apitest.Employee{StartDate: "2027-07-01"})
			team.SetAllowance(team.Colleague, thisYear, api.AllowanceInput{EntitledDays: 12})

			setInBulk(team, "", testCase.input)

			assert.Equal(t, testCase.expected, listEntitledDays(team, thisYear, team.Employee, team.Colleague, joiner))
		})
	}
}

func TestSetInBulk_RepeatsPreviousYearExceptForItsJoiners(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	joiner := team.CreateEmployee(team.Company, apitest.Employee{StartDate: "2027-07-01"})
	team.SetAllowance(joiner, thisYear, api.AllowanceInput{EntitledDays: 10.5})
	team.SetAllowance(team.Employee, thisYear, api.AllowanceInput{EntitledDays: 28})

	setInBulk(team, "yearStart="+nextYear, api.BulkAllowanceInput{Rule: api.BulkAllowanceRulePreviousYear})

	assert.Equal(t, []float64{28, 20}, listEntitledDays(team, nextYear, team.Employee, joiner))
}

func TestSetInBulk_ScalesToWorkingWeekUpToFiveDays(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	onThreeDays := team.CreateEmployee(team.Company, apitest.Employee{WorkingDays: []int{1, 2, 3}})
	onSixDays := team.CreateEmployee(team.Company, apitest.Employee{WorkingDays: []int{1, 2, 3, 4, 5, 6}})

	setInBulk(team, "", api.BulkAllowanceInput{Rule: api.BulkAllowanceRuleEveryone, EntitledDays: new(28.0)})

	assert.Equal(t, []float64{17, 28}, listEntitledDays(team, thisYear, onThreeDays, onSixDays))
}

func TestSetInBulk_KeepsCarriedDays(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.SetAllowance(team.Employee, thisYear, api.AllowanceInput{EntitledDays: 20, CarriedDays: 3})

	setInBulk(team, "", api.BulkAllowanceInput{Rule: api.BulkAllowanceRuleEveryone, EntitledDays: new(25.0)})

	assert.InDelta(t, 28, team.GetBalance(team.Employee, thisYear).RemainingDays, 0)
}

func TestSetInBulk_LeavesAnotherCompanyUnchanged(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	other := team.CreateTeam(apitest.Company{})

	setInBulk(team, "", api.BulkAllowanceInput{Rule: api.BulkAllowanceRuleEveryone, EntitledDays: new(25.0)})

	assert.Equal(t, []float64{20}, listEntitledDays(other, thisYear, other.Employee))
}

func TestSetInBulk_PreviewListsNegativeBalanceFirst(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateLeave(team.Employee, workWeek)

	changes := setInBulk(team, "preview=true", api.BulkAllowanceInput{Rule: api.BulkAllowanceRuleEveryone, EntitledDays: new(4.0)})

	assert.Equal(t, 1, changes.OverdrawnCount)
	assert.Equal(t, api.AllowanceChange{Employee: team.Employee.Ref(), PreviousDays: 20, Days: 4, RemainingDays: -1}, changes.Items[0])
}

func TestSetInBulk_Returns422WithoutDays(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	response := team.Post(team.Admin, "/allowance-changes/bulk", api.BulkAllowanceInput{Rule: api.BulkAllowanceRuleEveryone})

	response.RequireError(http.StatusUnprocessableEntity, "validation_failed")
}

func TestCarryOver_CarriesRemainderBetweenZeroAndLimit(t *testing.T) {
	team := newCarryOverTeam(t)
	for employee, entitledDays := range map[*apitest.Employee]float64{team.Employee: 3.5, team.Colleague: 0} {
		team.CreateApprovedLeave(employee, apitest.Leave{StartDate: "2026-06-08"})
		team.SetAllowance(employee, lastYear, api.AllowanceInput{EntitledDays: entitledDays})
	}

	carryOver(team, "")

	var actual []float64
	for _, employee := range []*apitest.Employee{team.Manager, team.Employee, team.Colleague} {
		actual = append(actual, team.GetBalance(employee, thisYear).CarriedDays)
	}
	assert.Equal(t, []float64{5, 2.5, 0}, actual)
}

func TestCarryOver_SkipsEmployeeWhoJoinedThisYear(t *testing.T) {
	team := newCarryOverTeam(t)
	joiner := team.CreateEmployee(team.Company, apitest.Employee{StartDate: "2027-01-04"})

	carryOver(team, "")

	assert.Zero(t, team.GetBalance(joiner, thisYear).CarriedDays)
}

func TestCarryOver_InFirstYearSkipsEmployeeWithoutEarlierRecords(t *testing.T) {
	team := newCarryOverTeam(t)
	team.Exec(`UPDATE companies SET created_at = '2027-02-01'`)
	team.CreateApprovedLeave(team.Employee, apitest.Leave{StartDate: "2026-06-08"})

	changes := carryOver(team, "")

	require.Len(t, changes.Items, 1)
	assert.Equal(t, team.Employee.Ref(), changes.Items[0].Employee)
}

func TestCarryOver_SecondRunChangesNothing(t *testing.T) {
	team := newCarryOverTeam(t)
	carryOver(team, "")

	changes := carryOver(team, "")

	assert.Zero(t, changes.EmployeeCount)
	assert.InDelta(t, 25, team.GetBalance(team.Employee, thisYear).RemainingDays, 0)
	assert.Equal(t, []string{"allowance.carried_over"}, listAuditActions(team))
}

func TestCarryOver_PreviewStoresNothing(t *testing.T) {
	team := newCarryOverTeam(t)

	changes := carryOver(team, "preview=true")

	require.Equal(t, 4, changes.EmployeeCount)
	assert.Equal(t, api.AllowanceChange{Employee: team.Colleague.Ref(), Days: 5, RemainingDays: 25, UnusedDays: new(20.0)}, changes.Items[0])
	assert.Zero(t, team.GetBalance(team.Colleague, thisYear).CarriedDays)
}

func TestCarryOver_PublishesToEmployees(t *testing.T) {
	team := newCarryOverTeam(t)
	subscription := team.Subscribe(team.Employee)

	carryOver(team, "")

	assert.Contains(t, subscription.ReadTopics(), "leave")
}
