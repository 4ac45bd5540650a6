package allowance_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/db"
)

// exportLines returns the file's lines after its header.
func exportLines(team *apitest.Team, content string) []string {
	link := apitest.Decode[api.FileLink](team.Post(team.Admin, "/allowance-exports?content="+content, nil), http.StatusOK)
	return strings.Split(strings.TrimSpace(string(team.Download(link.URL).Body)), "\r\n")[1:]
}

func TestExport_ListsBalances(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateLeave(team.Employee, apitest.Leave{HalfStart: true})

	assert.Contains(t, exportLines(team, "balances"), ",Erin Employee,"+team.Employee.Email+",2027-01-01,20,0,0,0,0.5,19.5")
}

func TestExport_IncludesLeaverOfThatYearOnly(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	for _, endDate := range []string{"2026-12-31", "2027-01-01"} {
		team.CreateEmployee(team.Company, apitest.Employee{Status: db.EmployeeStatusLeft, EndDate: endDate})
	}

	assert.Len(t, exportLines(team, "balances"), 5)
}

func TestExport_ListsOnlyLeaveThatUsesAllowance(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateApprovedLeave(team.Employee, workWeek)
	team.Reject(team.Manager, team.CreateLeave(team.Colleague, workWeek).ID, "Audit week")

	expected := ",Erin Employee," + team.Employee.Email + ",holiday,2027-06-07,2027-06-11,no,no,5,approved"
	assert.Equal(t, []string{expected}, exportLines(team, "leave"))
}

func TestExport_KeepsFormulaInNameAsText(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateEmployee(team.Company, apitest.Employee{FullName: "=1+1"})

	assert.Contains(t, exportLines(team, "balances")[0], ",'=1+1,")
}
