package directory_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/cursor"
	"staffnook/server/internal/db"
)

const today = "2027-03-01"

func listColleagues(team *apitest.Team, query string) api.ColleagueList {
	return apitest.Decode[api.ColleagueList](team.Get(team.Colleague, "/directory?"+query), http.StatusOK)
}

func getColleague(team *apitest.Team, subject *apitest.Employee) api.ColleagueDetail {
	return apitest.Decode[api.ColleagueDetail](team.Get(team.Colleague, "/directory/"+subject.ID.String()), http.StatusOK)
}

func listNames(colleagues []api.Colleague) []string {
	names := make([]string, len(colleagues))
	for index, colleague := range colleagues {
		names[index] = colleague.FullName
	}
	return names
}

func TestListColleagues_PagesThroughEveryoneOnce(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	for range cursor.PageSize {
		team.CreateEmployee(team.Company, apitest.Employee{FullName: "Sam Same"})
	}

	firstPage := listColleagues(team, "")
	secondPage := listColleagues(team, "cursor="+*firstPage.NextCursor)

	require.Len(t, secondPage.Items, 4)
	require.NotContains(t, firstPage.Items, secondPage.Items[0])
	require.Nil(t, secondPage.NextCursor)
}

func TestListColleagues_ListsOnlyCurrentEmployeesOfCompany(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateEmployee(team.Company, apitest.Employee{FullName: "Zed Left", Status: db.EmployeeStatusLeft})
	team.CreateEmployee(team.Company, apitest.Employee{FullName: "Zed Joiner", Status: db.EmployeeStatusInvited, StartDate: "2027-03-02"})
	team.CreateEmployee(team.Company, apitest.Employee{FullName: "Zed Started", Status: db.EmployeeStatusInvited, StartDate: today})
	team.CreateEmployee(team.CreateCompany(apitest.Company{}), apitest.Employee{FullName: "Zed Elsewhere"})

	require.Equal(t, []string{"Zed Started"}, listNames(listColleagues(team, "").Items[4:]))
	require.Equal(t, []string{"Zed Started"}, listNames(listColleagues(team, "search=zed").Items))
}

func TestListColleagues_SearchesNameAndJobTitleOnly(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.Exec("UPDATE employees SET full_name = 'Zoë Müller', job_title = 'Barista', employee_number = '4711' WHERE id = $1", team.Employee.ID)

	for search, expectedCount := range map[string]int{"zoe mul": 1, "bari": 1, "4711": 0, "%&:*": 0} {
		require.Len(t, listColleagues(team, "search="+url.QueryEscape(search)).Items, expectedCount, search)
	}
}

func TestGetColleague_ReturnsManagerAndCurrentReports(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateEmployee(team.Company, apitest.Employee{Manager: team.Manager, Status: db.EmployeeStatusLeft})

	require.Equal(t, team.Manager.ID, getColleague(team, team.Employee).Manager.ID)
	require.ElementsMatch(t, []string{team.Employee.FullName, team.Colleague.FullName}, listNames(getColleague(team, team.Manager).Reports))
}

func TestGetColleague_TruncatesReports(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	for index := range 99 {
		team.CreateEmployee(team.Company, apitest.Employee{FullName: fmt.Sprint("Report ", index), Manager: team.Manager})
	}

	detail := getColleague(team, team.Manager)

	require.Len(t, detail.Reports, 100)
	require.True(t, detail.HasMoreReports)
}

func TestGetColleague_Returns404AfterDeparture(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	leaver := team.CreateEmployee(team.Company, apitest.Employee{Manager: team.Manager, Status: db.EmployeeStatusLeft})

	team.Get(team.Colleague, "/directory/"+leaver.ID.String()).RequireError(http.StatusNotFound, "not_found")
}

func TestGetColleague_IsAwayOnApprovedLeave(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateApprovedLeave(team.Employee, apitest.Leave{StartDate: today})

	require.True(t, getColleague(team, team.Employee).Colleague.IsAway)
}

func TestGetColleague_IsNotAwayOnPendingLeave(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateLeave(team.Employee, apitest.Leave{StartDate: today})

	require.False(t, getColleague(team, team.Employee).Colleague.IsAway)
}

func TestGetColleague_ShowsSicknessOnlyAsAway(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.Exec(`INSERT INTO absences (company_id, employee_id, type, start_date, status)
		VALUES ($1, $2, 'sickness', $3, 'approved')`, team.Company.ID, team.Employee.ID, today)

	body := string(team.Get(team.Colleague, "/directory/"+team.Employee.ID.String()).Body)

	require.Contains(t, body, `"isAway":true`)
	require.NotContains(t, body, "sick")
}

func TestMarkEmployeeLeft_PublishesDirectoryChange(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	subscription := team.Subscribe(team.Colleague)

	team.Post(team.Admin, "/employees/"+team.Employee.ID.String()+"/departure", map[string]string{"endDate": today}).RequireStatus(http.StatusOK)

	require.Contains(t, subscription.ReadTopics(), "directory")
}
