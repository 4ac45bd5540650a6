package whistle_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/db"
)

func TestCreateCase_ReturnsCrockfordCodeAnd16DigitPIN(t *testing.T) {
	f := newFixture(t)

	assert.Regexp(t, `^[0-9A-HJKMNP-TV-Z]{8} \d{16}$`, f.Case.CaseCode+" "+f.Case.Pin)
}

func TestCreateCase_StoresReporterOfNamedReport(t *testing.T) {
	f := newFixture(t)
	report := buildReport(f.Team)
	report.Reporter = f.Employee

	f.Case = f.CreateCase(report)

	assert.Equal(t, &f.Employee.ID, f.getCase(f.Admin).ReporterID)
}

func TestCreateCase_IgnoresTokenSentWithReportingKey(t *testing.T) {
	f := newFixture(t)
	body := apitest.BuildMultipart(t, f.BuildReportFields(buildReport(f.Team)), "photos")

	f.Post(f.Employee, "/whistle/cases", body).RequireStatus(http.StatusCreated)

	assert.Zero(t, apitest.QueryValue[int](f.Server, `SELECT count(reporter_id) FROM whistle_cases`))
}

func TestCreateCase_Returns401WithoutTokenOrReportingKey(t *testing.T) {
	f := newFixture(t)
	fields := f.BuildReportFields(buildReport(f.Team))
	delete(fields, "reportingKey")

	f.Post(nil, "/whistle/cases", apitest.BuildMultipart(t, fields, "photos")).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestCreateCase_Returns403ForAnonymousReportWhileModuleIsOff(t *testing.T) {
	f := newFixture(t)
	f.disableModule()

	f.SendReport(buildReport(f.Team)).RequireError(http.StatusForbidden, "module_disabled")
}

func TestCreateCase_RefusesInvalidField(t *testing.T) {
	f := newFixture(t)
	outsider := f.CreateTeam(apitest.Company{}).Admin
	for _, testCase := range []struct{ field, value, expectedCode string }{
		{"reportingKey", uuid.NewString(), "invalid_reporting_key"},
		{"reportingKey", "", "invalid_reporting_key"},
		{"category", "gossip", "validation_failed"},
		{"description", " \n", "validation_failed"},
		{"description", "a\xffb", "validation_failed"},
		{"description", strings.Repeat("ä", 20_001), "validation_failed"},
		{"recipientIds", "", "validation_failed"},
		{"recipientIds", f.Manager.ID.String(), "no_recipient"},
		{"recipientIds", outsider.ID.String(), "no_recipient"},
	} {
		fields := f.BuildReportFields(buildReport(f.Team))
		fields[testCase.field] = testCase.value

		response := f.Post(nil, "/whistle/cases", apitest.BuildMultipart(t, fields, "photos"))

		response.RequireError(http.StatusUnprocessableEntity, testCase.expectedCode)
	}
}

func TestCreateCase_Accepts20000CharactersOfAnyWidth(t *testing.T) {
	f := newFixture(t)
	report := buildReport(f.Team)
	report.Description = strings.Repeat("🙂", 20_000)

	f.Case = f.CreateCase(report)

	assert.Equal(t, report.Description, f.lookUpCase().Description)
}

func TestCreateCase_RefusesPhotoWithEdgeOver1600Pixels(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	team.SendReport(buildReport(team, apitest.BuildJPEG(t, 1601, 8))).RequireError(http.StatusUnprocessableEntity, "image_too_large")
}

func TestCreateCase_RefusesSixthPhoto(t *testing.T) {
	f := newFixture(t)
	photos := slices.Repeat([][]byte{apitest.BuildJPEG(t, 8, 8)}, 6)

	f.SendReport(buildReport(f.Team, photos...)).RequireError(http.StatusUnprocessableEntity, "too_many_files")
}

func TestCreateCase_SkipsRecipientWhoHasLeft(t *testing.T) {
	f := newFixture(t)
	leaver := f.CreateEmployee(f.Company, apitest.Employee{Role: api.RoleHrAdmin, Status: db.EmployeeStatusLeft})

	created := f.CreateCase(apitest.Report{Recipients: []*apitest.Employee{leaver, f.Admin}})

	actual := apitest.QueryValue[[]uuid.UUID](f.Server, `SELECT array_agg(employee_id) FROM case_recipients WHERE case_id = $1`, created.ID)
	assert.Equal(t, []uuid.UUID{f.Admin.ID}, actual)
}

func TestCreateCase_CountsDueDatesFromCompanyDate(t *testing.T) {
	f := newFixture(t)
	f.Exec(`UPDATE companies SET time_zone = 'Pacific/Auckland'`)
	f.Clock.Set(time.Date(2027, time.November, 29, 20, 0, 0, 0, time.UTC))

	f.Case = f.CreateCase(buildReport(f.Team))

	assert.Equal(t, api.CaseProgress{
		Category: api.CaseCategorySafety, Status: api.CaseStatusReceived, CreatedAt: apitest.ParseDate("2027-11-30"),
		AcknowledgeDueDate: new(apitest.ParseDate("2027-12-07")), FeedbackDueDate: apitest.ParseDate("2028-02-29"),
	}, f.getCase(f.Admin).Progress)
}

func TestGetHome_GivesEveryEmployeeTheSameKeyAndReaders(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, f.GetHome(f.Manager).Summary.Whistle, f.GetHome(f.Employee).Summary.Whistle)
}

func TestGetHome_ListsActiveAdminsAsReaders(t *testing.T) {
	f := newFixture(t)
	f.CreateEmployee(f.Company, apitest.Employee{Role: api.RoleHrAdmin, Status: db.EmployeeStatusInvited})

	expected := []api.EmployeeRef{{ID: f.Admin.ID, FullName: f.Admin.FullName}, {ID: f.OtherAdmin.ID, FullName: "Zoe Other"}}
	assert.Equal(t, expected, f.GetHome(f.Employee).Summary.Whistle.Readers)
}
