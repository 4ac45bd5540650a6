package dataexport_test

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

const exportPath = "/me/data-export"

func exportArchive(t *testing.T, team *apitest.Team, caller *apitest.Employee) *zip.Reader {
	t.Helper()
	link := apitest.Decode[api.FileLink](team.Post(caller, exportPath, nil), http.StatusOK)
	content := team.Download(link.URL).Body
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	return archive
}

func readEntry(t *testing.T, archive *zip.Reader, name string) string {
	t.Helper()
	content, err := fs.ReadFile(archive, name)
	require.NoError(t, err)
	return string(content)
}

func exportPage(t *testing.T, team *apitest.Team, caller *apitest.Employee) string {
	t.Helper()
	return readEntry(t, exportArchive(t, team, caller), "my-data.html")
}

func answerSurvey(team *apitest.Team, isNamed bool) {
	path := team.CreateSurvey(team.Admin, apitest.Survey{IsNamed: isNamed, Questions: []api.SurveyQuestion{
		{ID: "drink", Kind: api.SurveyQuestionKindSingle, Text: "Drink?", Options: []string{"Coffee", "Rooibos"}},
		{ID: "rating", Kind: api.SurveyQuestionKindScale, Text: "Rating?"},
		{ID: "idea", Kind: api.SurveyQuestionKindText, Text: "Idea?"},
	}})
	team.AnswerSurvey(team.Employee, path,
		api.SurveyAnswer{QuestionID: "drink", Values: []int{1}},
		api.SurveyAnswer{QuestionID: "rating", Values: []int{4}},
		api.SurveyAnswer{QuestionID: "idea", Text: "More plants"})
}

func TestExportMyData_DescribesLeaveInWords(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateApprovedLeave(team.Employee, apitest.Leave{EndDate: "2027-06-08", HalfEnd: true})

	page := exportPage(t, team, team.Employee)

	require.Contains(t, page, "<dt>Ends at midday</dt><dd>Yes</dd><dt>Days</dt><dd>1.5</dd><dt>Status</dt><dd>Approved</dd>")
}

func TestExportMyData_UsesCallersLanguage(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	caller := team.CreateEmployee(team.Company, apitest.Employee{Locale: api.LocaleDe})
	team.CreateClaim(caller, apitest.Claim{IsDraft: true})

	require.Contains(t, exportPage(t, team, caller), "<dt>Betrag</dt><dd>12,50 GBP</dd>")
}

func TestExportMyData_EscapesUserText(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateLeave(team.Employee, apitest.Leave{Note: "<b>Rome</b>"})

	require.Contains(t, exportPage(t, team, team.Employee), "&lt;b&gt;Rome&lt;/b&gt;")
}

func TestExportMyData_IncludesReceiptsAndPayslips(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateClaim(team.Employee, apitest.Claim{ReceiptID: team.UploadReceipt(team.Employee)})
	team.CreateClaim(team.Employee, apitest.Claim{ReceiptID: team.UploadReceipt(team.Employee)})
	team.CreatePayslip(team.Employee, apitest.Payslip{})

	archive := exportArchive(t, team, team.Employee)

	require.NotEmpty(t, readEntry(t, archive, "expenses/2027-02-15-1.jpg"))
	require.NotEmpty(t, readEntry(t, archive, "expenses/2027-02-15-2.jpg"))
	require.Contains(t, readEntry(t, archive, "payslips/2027-01-29-3.pdf"), "%PDF")
}

func TestExportMyData_IncludesOnboardingAnswersAndUploads(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	template := team.CreateOnboardingTemplate(team.Admin, api.OnboardingTemplateTask{
		Title: "Uniform", Type: "form", Fields: []api.OnboardingField{{Label: "Size", Type: "text"}},
	})
	team.AssignOnboardingTemplate(team.Admin, team.Employee, template)
	team.Exec("UPDATE onboarding_tasks SET answers = '{Large}', photo_ids = $1", []uuid.UUID{team.UploadImage(team.Employee, api.UploadPurposeOnboarding)})

	archive := exportArchive(t, team, team.Employee)

	require.Contains(t, readEntry(t, archive, "my-data.html"), "Size: Large")
	require.NotEmpty(t, readEntry(t, archive, "onboarding/upload-1.jpg"))
}

func TestExportMyData_IncludesNamedSurveyAnswers(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	answerSurvey(team, true)

	require.Contains(t, exportPage(t, team, team.Employee), "Drink?\n→ Rooibos\nRating?\n→ 4\nIdea?\n→ More plants")
}

func TestExportMyData_OmitsAnonymousSurveyAnswers(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	answerSurvey(team, false)

	require.Contains(t, exportPage(t, team, team.Employee), "<dl><dt>Title</dt><dd>Pulse</dd><dt>Anonymous</dt><dd>Yes</dd></dl>")
}

func TestExportMyData_IsUnchangedByNamedCase(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	reporterPage, recipientPage := exportPage(t, team, team.Employee), exportPage(t, team, team.Admin)

	team.CreateCase(apitest.Report{Recipients: []*apitest.Employee{team.Admin}, Reporter: team.Employee})

	require.Equal(t, reporterPage, exportPage(t, team, team.Employee))
	require.Equal(t, recipientPage, exportPage(t, team, team.Admin))
}

func TestExportMyData_IsUnchangedByColleaguesRecords(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	expectedPage := exportPage(t, team, team.Colleague)

	team.CreateApprovedLeave(team.Employee, apitest.Leave{})
	team.CreateClaim(team.Employee, apitest.Claim{})
	team.CreatePayslip(team.Employee, apitest.Payslip{})
	team.SetAllowance(team.Employee, "2027-03-01", api.AllowanceInput{EntitledDays: 30})

	require.Equal(t, expectedPage, exportPage(t, team, team.Colleague))
}

func TestExportMyData_Returns429AfterFiveExports(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	for range 5 {
		team.Post(team.Employee, exportPath, nil).RequireStatus(http.StatusOK)
	}

	team.Post(team.Employee, exportPath, nil).RequireError(http.StatusTooManyRequests, "too_many_attempts")
}

func TestExportMyData_IncludesNotifications(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateApprovedLeave(team.Employee, apitest.Leave{})

	require.Contains(t, exportPage(t, team, team.Employee), "<dt>Subject</dt><dd>Holiday approved</dd>")
}

func TestExportMyData_IncludesSickness(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.Exec(`INSERT INTO absences (company_id, employee_id, type, start_date, status)
		VALUES ($1, $2, 'sickness', '2027-03-01', 'approved')`, team.Company.ID, team.Employee.ID)

	require.Contains(t, exportPage(t, team, team.Employee), "<dd>Sickness</dd><dt>Start</dt><dd>2027-03-01</dd>")
}
