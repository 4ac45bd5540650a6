package staffimport_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/db"
	"staffnook/server/internal/files"
)

func TestPreview_NamesRowAndColumnOfEachProblem(t *testing.T) {
	i := newImporter(t)
	i.CreateEmployee(i.CreateCompany(apitest.Company{}), apitest.Employee{Email: "elsewhere@example.com"})
	i.CreateEmployee(i.company, apitest.Employee{Email: "left@example.com", Status: db.EmployeeStatusLeft})
	i.CreateEmployee(i.company, apitest.Employee{Email: "report@example.com", Manager: i.admin})
	booked := i.CreateEmployee(i.company, apitest.Employee{})
	i.CreateLeave(booked, apitest.Leave{StartDate: "2027-11-01", EndDate: "2027-11-05"})
	i.Exec("UPDATE employees SET employee_number = '7' WHERE id = $1", booked.ID)

	cases := map[string]struct {
		column   string
		rows     []string
		expected []string
	}{
		"missing name":           {"Notes", []string{",a@example.com"}, []string{"A2 required"}},
		"missing email":          {"Notes", []string{"A,"}, []string{"B2 required"}},
		"long name":              {"Notes", []string{strings.Repeat("a", 201) + ",a@example.com"}, []string{"A2 too_long"}},
		"repeated email":         {"Notes", []string{"A,a@example.com", "", "B,A@example.com"}, []string{"B4 duplicate"}},
		"other company's email":  {"Notes", []string{"A,elsewhere@example.com"}, []string{"B2 email_taken"}},
		"repeated number":        {"Employee ID", []string{"A,a@example.com,1", "B,b@example.com,1"}, []string{"C3 duplicate"}},
		"colleague's number":     {"Employee ID", []string{"A,a@example.com,7"}, []string{"C2 number_taken"}},
		"number cut by Excel":    {"Employee ID", []string{"A,a@example.com,1.23457E+11"}, []string{"C2 truncated_number"}},
		"failed formula":         {"Job title", []string{"A,a@example.com,#N/A"}, []string{"C2 formula_error"}},
		"total row":              {"Allowance", []string{"A,a@example.com,25", "Total,,25"}, nil},
		"impossible date":        {"Start date", []string{"A,a@example.com,2021-02-30"}, []string{"C2 invalid_date"}},
		"start after leave":      {"Start date", []string{"A," + booked.Email + ",2027-12-01"}, []string{"C2 leave_before_start"}},
		"quarter day":            {"Allowance", []string{"A,a@example.com,22.25"}, []string{"C2 invalid_days"}},
		"negative allowance":     {"Allowance", []string{"A,a@example.com,-1"}, []string{"C2 invalid_days"}},
		"ambiguous allowance":    {"Allowance", []string{"A,a@example.com,25.000"}, []string{"C2 ambiguous_number"}},
		"count as working days":  {"Working days", []string{"A,a@example.com,5"}, []string{"C2 invalid_working_days"}},
		"unknown calendar":       {"Holiday calendar", []string{"A,a@example.com,Mars"}, []string{"C2 unknown_calendar"}},
		"unknown status":         {"Status", []string{"A,a@example.com,Maybe"}, []string{"C2 unknown_status"}},
		"unknown manager":        {"Manager", []string{"A,a@example.com,nobody@example.com"}, []string{"C2 manager_not_found"}},
		"manager who left":       {"Manager", []string{"A,a@example.com,left@example.com"}, []string{"C2 manager_not_found"}},
		"manager elsewhere":      {"Manager", []string{"A,a@example.com,elsewhere@example.com"}, []string{"C2 manager_not_found"}},
		"manager's name is used": {"Manager", []string{"A,a@example.com,Alex Example"}, []string{"C2 manager_ambiguous"}},
		"own manager":            {"Manager", []string{"A,a@example.com,a@example.com"}, []string{"C2 manager_cycle"}},
		"cycle with stored":      {"Manager", []string{"A," + i.admin.Email + ",report@example.com"}, []string{"C2 manager_cycle"}},
		"cycle in file": {
			"Manager",
			[]string{"A,a@example.com,b@example.com", "B,b@example.com,a@example.com", "C,c@example.com,a@example.com"},
			[]string{"C2 manager_cycle", "C3 manager_cycle"},
		},
	}
	for name, c := range cases {
		draft := i.uploadFile(append([]string{"Name,Email," + c.column}, c.rows...)...)

		assert.Equal(t, c.expected, listProblems(draft), name)
	}
}

func TestPreview_WritesNoEmployee(t *testing.T) {
	i := newImporter(t)

	draft := i.uploadFile(teamFile...)

	assert.Equal(t, 2, findGroup(draft, api.StaffImportOutcomeAdded).Count)
	assert.Equal(t, 1, i.countRows("employees"))
}

func TestPreview_ShowsPreviousAndNewValue(t *testing.T) {
	i := newImporter(t)

	draft := i.uploadFile("Email,Allowance", i.admin.Email+",25.5")

	assert.Equal(t, []api.StaffImportChange{{Field: api.StaffFieldEntitledDays, Previous: "20", Value: "25.5"}},
		findGroup(draft, api.StaffImportOutcomeChanged).Items[0].Changes)
}

func TestPreview_SkipsPeopleWhoHaveLeft(t *testing.T) {
	i := newImporter(t)

	draft := i.uploadFile("Name,Email,Status,Termination Date",
		"A,a@example.com,Inactive,", "B,,Active,2020-01-31", "C,c@example.com,Active,0000-00-00", "D,d@example.com,Active,2199-01-31")

	assert.Equal(t, 2, findGroup(draft, api.StaffImportOutcomeSkipped).Count)
	assert.Equal(t, 2, findGroup(draft, api.StaffImportOutcomeAdded).Count)
}

func TestOptions_AmbiguousDateOrderIsAskedAndApplied(t *testing.T) {
	i := newImporter(t)
	draft := i.uploadFile("Name,Email,Start date", "Aisha Khan,aisha@example.com,03/04/2021")
	require.Nil(t, draft.Preview)
	require.Equal(t, "03/04/2021", draft.DateQuestion.Example)

	draft.Options.DateOrder = new(api.DateOrderMonthFirst)
	i.confirmDraft(apitest.Decode[api.StaffImportDraft](i.setOptions(draft, draft.Options), http.StatusOK)).RequireStatus(http.StatusOK)

	assert.Equal(t, "2021-03-04", i.readEmployee("aisha@example.com", "e.start_date"))
}

func TestOptions_MapUnknownHeaders(t *testing.T) {
	i := newImporter(t)
	draft := i.uploadFile("Nom,Courriel", "Aisha Khan,aisha@example.com")
	require.Nil(t, draft.Preview)

	response := i.setOptions(draft, api.StaffImportOptions{Mapping: []api.StaffColumnMapping{
		{Field: api.StaffFieldFullName, ColumnIndex: 0}, {Field: api.StaffFieldEmail, ColumnIndex: 1},
	}})

	assert.Equal(t, 1, findGroup(apitest.Decode[api.StaffImportDraft](response, http.StatusOK), api.StaffImportOutcomeAdded).Count)
}

func TestOptions_MappingCarriesOverOnlyToFileWithSameHeader(t *testing.T) {
	i := newImporter(t)
	mapping := []api.StaffColumnMapping{{Field: api.StaffFieldEmail, ColumnIndex: 1}}
	i.setOptions(i.uploadFile("Nom,Courriel", "Aisha,aisha@"), api.StaffImportOptions{Mapping: mapping}).RequireStatus(http.StatusOK)

	assert.Equal(t, mapping, i.uploadFile("Nom,Courriel", "Aisha,aisha@example.com").Options.Mapping)
	assert.Empty(t, i.uploadFile("Courriel,Nom", "aisha@example.com,Aisha").Options.Mapping)
}

func TestOptions_RefuseColumnMappedTwice(t *testing.T) {
	i := newImporter(t)

	response := i.setOptions(i.uploadFile(teamFile...), api.StaffImportOptions{Mapping: []api.StaffColumnMapping{
		{Field: api.StaffFieldFullName}, {Field: api.StaffFieldEmail},
	}})

	response.RequireError(http.StatusUnprocessableEntity, "validation_failed")
}

func TestRows_PageThroughOneOutcome(t *testing.T) {
	i := newImporter(t)
	lines := []string{"Name,Email"}
	for index := range 201 {
		lines = append(lines, fmt.Sprintf("Person %[1]d,person%[1]d@example.com", index))
	}
	path := "/staff-imports/" + i.uploadFile(lines...).ID.String() + "/rows?outcome=added"

	first := apitest.Decode[api.StaffImportRowList](i.Get(i.admin, path), http.StatusOK)
	second := apitest.Decode[api.StaffImportRowList](i.Get(i.admin, path+"&cursor="+*first.NextCursor), http.StatusOK)

	require.Len(t, second.Items, 1)
	assert.Equal(t, 202, second.Items[0].RowNumber)
	assert.Nil(t, second.NextCursor)
}

func TestDraft_IsClosedToAnotherAdmin(t *testing.T) {
	i := newImporter(t)
	draft := i.uploadFile(teamFile...)
	i.admin = i.CreateEmployee(i.company, apitest.Employee{Role: api.RoleHrAdmin})

	i.confirmDraft(draft).RequireError(http.StatusForbidden, "access_denied")
}

func TestDraft_CanBeDiscarded(t *testing.T) {
	i := newImporter(t)
	draft := i.uploadFile(teamFile...)

	i.Send(i.admin, http.MethodDelete, "/staff-imports/"+draft.ID.String(), nil).RequireStatus(http.StatusNoContent)

	assert.Nil(t, i.getState().Draft)
}

func TestDraft_IsDeletedAfterSevenDays(t *testing.T) {
	i := newImporter(t)
	i.uploadFile(teamFile...)

	i.Clock.Advance(7 * 24 * time.Hour)
	i.RunJob(files.CleanupJobName)

	assert.Nil(t, i.getState().Draft)
}

func TestUpload_NamesCauseOfUnreadableFile(t *testing.T) {
	i := newImporter(t)

	response := i.sendFile("Name,Email", "J\xFCrgen,j@example.com")

	response.RequireStatus(http.StatusUnprocessableEntity)
	assert.Contains(t, string(response.Body), "CSV UTF-8")
}
