package employee_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/db"
)

func listNames(team *apitest.Team, query string) []string {
	names := []string{}
	for _, item := range apitest.Decode[api.EmployeeList](team.Get(team.Admin, "/employees?"+query), http.StatusOK).Items {
		names = append(names, item.FullName)
	}
	return names
}

func createInvitees(team *apitest.Team, names ...string) {
	for _, name := range names {
		team.CreateEmployee(team.Company, apitest.Employee{FullName: name, Status: db.EmployeeStatusInvited})
	}
}

func TestListEmployees_SortsWithoutRegardToCaseOrAccents(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	createInvitees(team, "Zoe Ward", "Özge Kaya", "ben Hale", "Paul Roth")

	assert.Equal(t, []string{"ben Hale", "Özge Kaya", "Paul Roth", "Zoe Ward"}, listNames(team, "status=invited"))
}

func TestListEmployees_SearchesStartsOfWords(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	createInvitees(team, "Özge O’Brien-Kaya", "Иван Петров")
	team.CreateEmployee(team.Company, apitest.Employee{FullName: "Pat Lee", Email: "p.lee@quarry.example"})

	for search, expected := range map[string][]string{
		"ozg":           {"Özge O’Brien-Kaya"},
		"KAYA öz":       {"Özge O’Brien-Kaya"},
		"o'brien":       {"Özge O’Brien-Kaya"},
		"петр":          {"Иван Петров"},
		"p.lee@quarry":  {"Pat Lee"},
		"kaya lee":      {},
		`%_\ & | ! :*(`: {},
	} {
		assert.Equal(t, expected, listNames(team, "search="+url.QueryEscape(search)), search)
	}
}

func TestListEmployees_OmitsOtherCompanies(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateEmployee(team.CreateCompany(apitest.Company{}), apitest.Employee{FullName: "Quentin Outsider"})

	assert.NotContains(t, listNames(team, ""), "Quentin Outsider")
	assert.Empty(t, listNames(team, "search=quentin"))
}

func TestListEmployees_PagesThroughEqualNamesOnce(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	for range 20 {
		createInvitees(team, "Sam Smith")
		team.CreateEmployee(team.Company, apitest.Employee{FullName: "Sam Smith"})
	}

	for query, expectedCount := range map[string]int{"status=all": 44, "search=smith": 40} {
		first := apitest.Decode[api.EmployeeList](team.Get(team.Admin, "/employees?"+query), http.StatusOK)
		second := apitest.Decode[api.EmployeeList](team.Get(team.Admin, "/employees?"+query+"&cursor="+*first.NextCursor), http.StatusOK)
		seenIDs := map[uuid.UUID]bool{}
		for _, item := range append(first.Items, second.Items...) {
			seenIDs[item.ID] = true
		}
		assert.Len(t, seenIDs, expectedCount, query)
		assert.Len(t, second.Items, expectedCount-len(first.Items), query)
	}
}

func TestListEmployees_CountsEachStatus(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	createInvitees(team, "Ben Hale", "Zoe Ward")
	team.CreateEmployee(team.Company, apitest.Employee{Status: db.EmployeeStatusLeft})

	list := apitest.Decode[api.EmployeeList](team.Get(team.Admin, "/employees"), http.StatusOK)

	assert.Equal(t, &api.EmployeeCounts{Active: 4, Invited: 2, Left: 1}, list.Counts)
}
