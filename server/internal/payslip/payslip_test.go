package payslip_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/cursor"
	"staffnook/server/internal/dates"
)

func getPayslip(team *apitest.Team, id uuid.UUID) api.Payslip {
	return apitest.Decode[api.PayslipDetail](team.Get(team.Employee, "/payslips/"+id.String()), http.StatusOK).Payslip
}

func listPayslips(team *apitest.Team, caller *apitest.Employee, query string) api.PayslipList {
	return apitest.Decode[api.PayslipList](team.Get(caller, "/payslips"+query), http.StatusOK)
}

func TestPayslip_IsReadableOnlyByOwnerAndHRAdmin(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := "/payslips/" + team.CreatePayslip(team.Employee, apitest.Payslip{}).String()

	for _, url := range []string{path, path + "/pdf-link", "/payslips?employeeId=" + team.Employee.ID.String()} {
		team.Get(team.Employee, url).RequireStatus(http.StatusOK)
		team.Get(team.Admin, url).RequireStatus(http.StatusOK)
		team.Get(team.Manager, url).RequireError(http.StatusForbidden, "access_denied")
		team.Get(team.Colleague, url).RequireError(http.StatusForbidden, "access_denied")
	}
}

func TestListPayslips_OmitsColleaguesPayslips(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreatePayslip(team.Colleague, apitest.Payslip{})

	assert.Empty(t, listPayslips(team, team.Employee, "").Items)
}

func TestListPayslips_ReturnsNothingToHRAdminOfAnotherCompany(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreatePayslip(team.Employee, apitest.Payslip{})
	outsider := team.CreateTeam(apitest.Company{}).Admin

	assert.Empty(t, listPayslips(team, outsider, "?employeeId="+team.Employee.ID.String()).Items)
}

func TestListPayslips_CountsYearToDateAcrossPages(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	for weekIndex := range cursor.PageSize + 2 {
		team.CreatePayslip(team.Employee, apitest.Payslip{PayDate: dates.Format(dates.New(2026, time.January, 2+7*weekIndex))})
	}

	firstPage := listPayslips(team, team.Employee, "")
	secondPage := listPayslips(team, team.Employee, "?cursor="+*firstPage.NextCursor)

	assert.EqualValues(t, cursor.PageSize+2, firstPage.Items[0].YearToDate.PayslipCount)
	require.Len(t, secondPage.Items, 2)
	assert.EqualValues(t, 2, secondPage.Items[0].YearToDate.PayslipCount)
}

func TestGetPayslip_SumsCalendarYearUpToItsPayDate(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	for _, payDate := range []string{"2026-12-31", "2027-01-29", "2027-03-31"} {
		team.CreatePayslip(team.Employee, apitest.Payslip{PayDate: payDate, GrossMinor: 1000, NetMinor: 800})
	}
	id := team.CreatePayslip(team.Employee, apitest.Payslip{PayDate: "2027-02-26", GrossMinor: 500, NetMinor: 450})

	expected := api.PayslipYearToDate{PayslipCount: 2, GrossMinor: 1500, DeductionsMinor: 250, NetMinor: 1250}
	assert.Equal(t, expected, getPayslip(team, id).YearToDate)
}

func TestGetPayslip_ComparesWithPreviousPayslipInSameCurrency(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreatePayslip(team.Employee, apitest.Payslip{PayDate: "2026-12-30", NetMinor: 800})
	team.CreatePayslip(team.Employee, apitest.Payslip{PayDate: "2027-01-15", Currency: "EUR"})
	id := team.CreatePayslip(team.Employee, apitest.Payslip{PayDate: "2027-01-29"})

	assert.Equal(t, &api.PreviousPayslip{PeriodEnd: apitest.ParseDate("2026-12-31"), NetMinor: 800}, getPayslip(team, id).Previous)
}

func TestGetPayslipPdfLink_LinksToOwnersPDF(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := team.CreatePayslip(team.Employee, apitest.Payslip{})

	link := apitest.Decode[api.PdfLink](team.Get(team.Employee, "/payslips/"+id.String()+"/pdf-link"), http.StatusOK)

	assert.Contains(t, string(team.Download(link.ViewerURL).Body), team.Employee.FullName)
	assert.Equal(t, "application/pdf", http.DetectContentType(team.Download(link.URL).Body))
}

func TestGetHome_ReturnsLatestNetPay(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreatePayslip(team.Employee, apitest.Payslip{PayDate: "2027-02-26", NetMinor: 261540})
	team.CreatePayslip(team.Employee, apitest.Payslip{PayDate: "2027-01-29"})

	home := team.GetHome(team.Employee)

	assert.EqualValues(t, 261540, home.Summary.Payslips.NetMinor)
}

func TestWithdrawPayslip_HidesPayslipFromOwner(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := "/payslips/" + team.CreatePayslip(team.Employee, apitest.Payslip{}).String()

	team.Post(team.Admin, path+"/withdraw", nil).RequireStatus(http.StatusNoContent)

	team.Get(team.Employee, path+"/pdf-link").RequireError(http.StatusNotFound, "not_found")
}

func TestWithdrawPayslip_DeletesNotification(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := team.CreatePayslip(team.Employee, apitest.Payslip{})
	team.Exec(`INSERT INTO notifications (company_id, employee_id, kind, item_id, params, created_at)
		VALUES ($1, $2, 'payslip_published', $3, '{}', now())`, team.Company.ID, team.Employee.ID, id)

	team.Post(team.Admin, "/payslips/"+id.String()+"/withdraw", nil).RequireStatus(http.StatusNoContent)

	assert.Zero(t, apitest.QueryValue[int](team.Server, `SELECT count(*) FROM notifications`))
}

func TestWithdrawPayslip_RecordsAuditEntry(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := team.CreatePayslip(team.Employee, apitest.Payslip{})

	team.Post(team.Admin, "/payslips/"+id.String()+"/withdraw", nil).RequireStatus(http.StatusNoContent)

	action := apitest.QueryValue[string](team.Server,
		`SELECT action FROM audit_entries WHERE record_id = $1 AND actor_id = $2`, id, team.Admin.ID)
	assert.Equal(t, "payslip.withdrawn", action)
}

func TestListPublishedPayslips_ReturnsNewestPayDateFirst(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	newerID := team.CreatePayslip(team.Employee, apitest.Payslip{PayDate: "2027-02-26"})
	olderID := team.CreatePayslip(team.Colleague, apitest.Payslip{PayDate: "2027-01-29"})

	items := apitest.Decode[api.PublishedPayslipList](team.Get(team.Admin, "/published-payslips"), http.StatusOK).Items

	require.Len(t, items, 2)
	assert.Equal(t, []uuid.UUID{newerID, olderID}, []uuid.UUID{items[0].ID, items[1].ID})
}
