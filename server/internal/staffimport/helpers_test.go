package staffimport_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

// importer is a company whose only employee is its HR admin.
type importer struct {
	*apitest.Server

	t       *testing.T
	company *apitest.Company
	admin   *apitest.Employee
}

func newImporter(t *testing.T) *importer {
	t.Helper()
	t.Parallel()
	server := apitest.NewServer(t)
	company := server.CreateCompany(apitest.Company{})
	return &importer{Server: server, t: t, company: company, admin: server.CreateEmployee(company, apitest.Employee{Role: api.RoleHrAdmin})}
}

func (i *importer) sendFile(lines ...string) *apitest.Response {
	i.t.Helper()
	return i.OpenUploadPage(i.admin, api.NewUploadSession{Purpose: "staff_import"}).SendFile("staff.csv", []byte(strings.Join(lines, "\n")))
}

func (i *importer) getState() api.StaffImportState {
	i.t.Helper()
	return apitest.Decode[api.StaffImportState](i.Get(i.admin, "/staff-import"), http.StatusOK)
}

func (i *importer) uploadFile(lines ...string) api.StaffImportDraft {
	i.t.Helper()
	i.sendFile(lines...).RequireStatus(http.StatusOK)
	return *i.getState().Draft
}

func (i *importer) setOptions(draft api.StaffImportDraft, options api.StaffImportOptions) *apitest.Response {
	i.t.Helper()
	return i.Send(i.admin, http.MethodPut, "/staff-imports/"+draft.ID.String()+"/options", options)
}

func (i *importer) confirmDraft(draft api.StaffImportDraft) *apitest.Response {
	i.t.Helper()
	require.NotNil(i.t, draft.Preview)
	return i.Post(i.admin, "/staff-imports/"+draft.ID.String()+"/confirmation", api.StaffImportConfirmation{Fingerprint: draft.Preview.Fingerprint})
}

func (i *importer) importFile(lines ...string) api.StaffImportResult {
	i.t.Helper()
	draft := i.uploadFile(lines...)
	require.Empty(i.t, listProblems(draft))
	return apitest.Decode[api.StaffImportResult](i.confirmDraft(draft), http.StatusOK)
}

func (i *importer) sendInvites() int {
	i.t.Helper()
	return apitest.Decode[api.StaffInviteResult](i.Post(i.admin, "/staff-import/invites", nil), http.StatusOK).InvitedCount
}

// readEmployee returns SQL expressions of one employee e and their manager m, joined with "|".
func (i *importer) readEmployee(email, expressions string) string {
	i.t.Helper()
	return apitest.QueryValue[string](i.Server, `SELECT concat_ws('|', `+expressions+`)
		FROM employees e LEFT JOIN employees m ON m.id = e.manager_id LEFT JOIN leave_allowances a ON a.employee_id = e.id
		WHERE e.email = $1`, email)
}

func (i *importer) countRows(tableName string) int {
	i.t.Helper()
	return apitest.QueryValue[int](i.Server, "SELECT count(*) FROM "+tableName)
}

func findGroup(draft api.StaffImportDraft, outcome api.StaffImportOutcome) api.StaffImportGroup {
	for _, group := range draft.Preview.Groups {
		if group.Outcome == outcome {
			return group
		}
	}
	panic("preview has no group " + outcome)
}

// listProblems returns entries such as "B3 invalid_email".
func listProblems(draft api.StaffImportDraft) []string {
	var problems []string
	for _, row := range findGroup(draft, api.StaffImportOutcomeInvalid).Items {
		for _, problem := range row.Problems {
			letter := ""
			if problem.ColumnLetter != nil {
				letter = *problem.ColumnLetter
			}
			problems = append(problems, fmt.Sprintf("%s%d %s", letter, row.RowNumber, problem.Code))
		}
	}
	return problems
}
