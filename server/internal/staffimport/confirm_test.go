package staffimport_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/files"
)

var teamFile = []string{
	"Name,Email,Manager email,Start date,Allowance,Working days,Role",
	"Aisha Khan,Aisha@Example.com,daniel@example.com,2021-03-15,22.5,Mon-Thu,Employee",
	"Daniel Reid,daniel@example.com,,2019-01-07,28,,Employee",
}

func TestConfirm_StoresEveryColumn(t *testing.T) {
	i := newImporter(t)

	i.importFile("Name,Email,Employee no,Job title,Start date,Allowance,Carried over,Working days,Language",
		`Aisha Khan,aisha@example.com,00042,Baker,15 March 2021,"22,5",3,"Mon-Wed, Sat",Deutsch`)

	assert.Equal(t, "Aisha Khan|00042|Baker|2021-03-15|45|6|{1,2,3,6}|de|invited", i.readEmployee("aisha@example.com",
		"e.full_name, e.employee_number, e.job_title, e.start_date, a.entitled_half_days, a.carried_half_days, e.working_days, e.locale, e.status"))
}

func TestConfirm_LinksAndPromotesManagerOnLaterRow(t *testing.T) {
	i := newImporter(t)

	i.importFile(teamFile...)

	assert.Equal(t, "daniel@example.com|manager", i.readEmployee("aisha@example.com", "m.email, m.role"))
}

func TestConfirm_LinksManagersOfLargeImport(t *testing.T) {
	i := newImporter(t)
	lines := []string{"Name,Email,Manager"}
	for index := range 500 {
		lines = append(lines, fmt.Sprintf("Person %[1]d,person%[1]d@example.com,daniel@example.com", index))
	}

	i.importFile(append(lines, "Daniel Reid,daniel@example.com,")...)

	assert.Equal(t, 500, i.countRows("employees WHERE manager_id IS NOT NULL"))
}

func TestConfirm_PromotesStoredManagerWithoutRow(t *testing.T) {
	i := newImporter(t)
	i.CreateEmployee(i.company, apitest.Employee{FullName: "Daniel Reid", Email: "daniel@example.com"})

	i.importFile("Name,Email,Reporting to", `Aisha Khan,aisha@example.com,"Reid, Daniel"`)

	assert.Equal(t, "daniel@example.com|manager", i.readEmployee("aisha@example.com", "m.email, m.role"))
}

func TestConfirm_SecondImportChangesNothing(t *testing.T) {
	i := newImporter(t)
	i.importFile(teamFile...)
	i.sendInvites()
	auditCount := i.countRows("audit_entries")

	result := i.importFile(teamFile...)

	assert.Equal(t, api.StaffImportResult{}, result)
	assert.Equal(t, 3, i.countRows("employees"))
	assert.Zero(t, i.sendInvites())
	assert.Equal(t, auditCount, i.countRows("audit_entries"))
}

func TestConfirm_WritesNothingUntilInvalidRowIsCorrected(t *testing.T) {
	i := newImporter(t)
	draft := i.uploadFile("Name,Email", "Aisha Khan,aisha@", "Daniel Reid,daniel@example.com")

	i.confirmDraft(draft).RequireError(http.StatusUnprocessableEntity, "import_not_ready")
	require.Equal(t, 1, i.countRows("employees"))

	assert.Equal(t, 2, i.importFile("Name,Email", "Aisha Khan,aisha@example.com", "Daniel Reid,daniel@example.com").AddedCount)
	assert.Zero(t, i.countRows("accounts"))
}

func TestConfirm_RefusesOutdatedPreview(t *testing.T) {
	i := newImporter(t)
	draft := i.uploadFile(teamFile...)
	i.CreateEmployee(i.company, apitest.Employee{Email: "aisha@example.com"})

	i.confirmDraft(draft).RequireError(http.StatusConflict, "import_changed")
}

func TestConfirm_BlankCellKeepsStoredValue(t *testing.T) {
	i := newImporter(t)
	i.importFile(teamFile...)

	i.importFile(teamFile[0], "Aisha Reid,aisha@example.com,,,,,")

	assert.Equal(t, "Aisha Reid|daniel@example.com|2021-03-15|45|{1,2,3,4}",
		i.readEmployee("aisha@example.com", "e.full_name, m.email, e.start_date, a.entitled_half_days, e.working_days"))
}

func TestConfirm_NeverLowersRole(t *testing.T) {
	i := newImporter(t)

	i.importFile("Email,Role", i.admin.Email+",Employee")

	assert.Equal(t, "hr_admin", i.readEmployee(i.admin.Email, "e.role"))
}

func TestConfirm_GivesJoinerProRataAllowance(t *testing.T) {
	i := newImporter(t)

	i.importFile("Name,Email,Start date", "Ben Adeyemi,ben@example.com,2027-10-02")

	assert.Equal(t, "2027-01-01|10", i.readEmployee("ben@example.com", "a.year_start, a.entitled_half_days"))
}

func TestConfirm_MatchesRowWithoutEmailByEmployeeNumber(t *testing.T) {
	i := newImporter(t)
	i.importFile("Name,Email,Employee #", "A Khan,aisha@example.com,7")

	i.importFile(`"Last Name, First Name",Employee #,Hire date`, `"Khan, Aisha",7,2020-05-04`)

	assert.Equal(t, "Aisha Khan|2020-05-04", i.readEmployee("aisha@example.com", "e.full_name, e.start_date"))
}

func TestConfirm_RecountsLeaveOnlyAfterConfirmation(t *testing.T) {
	i := newImporter(t)
	aisha := i.CreateEmployee(i.company, apitest.Employee{})
	i.CreateLeave(aisha, apitest.Leave{StartDate: "2027-11-01", EndDate: "2027-11-05"})
	readHalfDays := func() int { return apitest.QueryValue[int](i.Server, "SELECT half_days FROM leave_requests") }

	draft := i.uploadFile("Email,Working days", aisha.Email+",Mon-Wed")
	require.Equal(t, 1, draft.Preview.Recount.RequestCount)
	require.Equal(t, 10, readHalfDays())
	i.confirmDraft(draft).RequireStatus(http.StatusOK)

	assert.Equal(t, 6, readHalfDays())
}

func TestConfirm_AuditsImportAndChangesToStoredEmployees(t *testing.T) {
	i := newImporter(t)
	i.CreateEmployee(i.company, apitest.Employee{FullName: "Daniel Reid", Email: "daniel@example.com", StartDate: "2019-01-07"})

	i.importFile(teamFile...)

	assert.Equal(t, []string{"employee.role_changed", "allowance.changed", "staff.imported"},
		apitest.QueryValue[[]string](i.Server, "SELECT array_agg(action ORDER BY id) FROM audit_entries WHERE actor_id = $1", i.admin.ID))
}

func TestConfirm_DeletesUploadedFile(t *testing.T) {
	i := newImporter(t)
	i.importFile(teamFile...)

	i.RunJob(files.CleanupJobName)

	assert.Zero(t, i.countRows("files"))
}

func TestInvites_AreSentOnlyInSeparateStep(t *testing.T) {
	i := newImporter(t)
	i.importFile(teamFile...)
	require.Empty(t, i.DeliverMails())
	require.Equal(t, 2, i.getState().UninvitedCount)

	i.sendInvites()

	assert.Len(t, i.DeliverMails(), 2)
}

func TestInvites_SkipEmployeeWhoseInviteWasRevoked(t *testing.T) {
	i := newImporter(t)
	i.importFile(teamFile...)
	invitePath := fmt.Sprintf("/employees/%s/invite", i.readEmployee("aisha@example.com", "e.id"))
	i.Post(i.admin, invitePath, nil).RequireStatus(http.StatusOK)
	i.Send(i.admin, http.MethodDelete, invitePath, nil).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, i.sendInvites())
}

func TestTemplate_ImportsWithEveryColumnMapped(t *testing.T) {
	for _, locale := range []api.Locale{api.LocaleEn, api.LocaleDe} {
		t.Run(string(locale), func(t *testing.T) {
			i := newImporter(t)
			i.Exec("UPDATE employees SET locale = $1", locale)
			link := apitest.Decode[api.FileLink](i.Post(i.admin, "/staff-import/template", nil), http.StatusOK)

			draft := i.uploadFile(string(i.Download(link.URL).Body))

			assert.Len(t, draft.Options.Mapping, len(draft.Columns))
			assert.Equal(t, 2, findGroup(draft, api.StaffImportOutcomeAdded).Count)
		})
	}
}
