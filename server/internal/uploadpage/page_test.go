package uploadpage_test

import (
	"bytes"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

var staffFile = []byte("Name,Email\nAisha Khan,aisha@example.com")

func openStaffPage(t *testing.T) (*apitest.Team, *apitest.UploadPage) {
	t.Helper()
	team := apitest.NewTeam(t, apitest.Company{Name: "Fernhill <Foods>"})
	return team, team.OpenUploadPage(team.Admin, api.NewUploadSession{Purpose: "staff_import"})
}

func getSession(team *apitest.Team, page *apitest.UploadPage) api.UploadSession {
	return apitest.Decode[api.UploadSession](team.Get(team.Admin, "/upload-sessions/"+page.ID.String()), http.StatusOK)
}

func readPage(team *apitest.Team, pagePath string) string {
	return string(team.Download(team.URL + pagePath).Body)
}

func TestPage_ShowsCompanyBrandInAdminsLanguage(t *testing.T) {
	team, page := openStaffPage(t)
	team.Exec("UPDATE companies SET primary_color = '#FFD45C'")
	team.Exec("UPDATE employees SET locale = 'de'")

	document := readPage(team, page.PagePath)

	assert.Contains(t, document, "Fernhill &lt;Foods&gt;")
	assert.Contains(t, document, "--primary:#FFD45C;--on-primary:#000000")
	assert.Contains(t, document, "Datei auswählen")
}

func TestPage_ShowsUnknownLinkAsExpired(t *testing.T) {
	team, _ := openStaffPage(t)

	assert.Regexp(t, `<section id="expired" class="card notice">`, readPage(team, "/upload-page/unknown"))
}

func TestUpload_CompletesSingleFileSessionAndTellsApp(t *testing.T) {
	team, page := openStaffPage(t)
	subscription := team.Subscribe(team.Admin)

	page.SendFile("Belegschaft Ma\u0308rz.CSV", staffFile).RequireStatus(http.StatusOK)

	assert.Equal(t, "uploads", subscription.ReadEvent().Topic)
	session := getSession(team, page)
	assert.Equal(t, api.UploadSessionStatusComplete, session.Status)
	assert.Equal(t, "Belegschaft März.CSV", session.Files[0].Name)
}

func TestUpload_RefusesFileWithReasonAndStaysOpen(t *testing.T) {
	team, page := openStaffPage(t)
	cases := []struct {
		name     string
		content  []byte
		expected string
	}{
		{"staff.pdf", staffFile, "Only these file types"},
		{"staff.csv", nil, "empty"},
		{"staff.csv", []byte("Name,Email"), "no rows"},
		{strings.Repeat("a", 255) + ".csv", staffFile, "shorter"},
		{"staff.csv", bytes.Repeat([]byte("a"), 20_000_001), "larger than 20 MB"},
	}
	for _, c := range cases {
		response := page.SendFile(c.name, c.content)

		response.RequireStatus(http.StatusUnprocessableEntity)
		assert.Contains(t, string(response.Body), c.expected)
	}
	assert.Zero(t, apitest.QueryValue[int](team.Server, "SELECT count(*) FROM files"))
	assert.Equal(t, api.UploadSessionStatusOpen, getSession(team, page).Status)
}

func TestUpload_RefusesClosedLink(t *testing.T) {
	closeLinkByCause := map[string]func(*apitest.Team, *apitest.UploadPage){
		"30 minutes pass": func(team *apitest.Team, _ *apitest.UploadPage) { team.Clock.Advance(30 * time.Minute) },
		"admin is demoted": func(team *apitest.Team, _ *apitest.UploadPage) {
			team.Exec("UPDATE employees SET role = 'manager' WHERE id = $1", team.Admin.ID)
		},
		"admin leaves": func(team *apitest.Team, _ *apitest.UploadPage) {
			team.Exec("UPDATE employees SET status = 'left' WHERE id = $1", team.Admin.ID)
		},
		"code is wrong": func(_ *apitest.Team, page *apitest.UploadPage) { page.PagePath += "X" },
		"session is complete": func(_ *apitest.Team, page *apitest.UploadPage) {
			page.SendFile("staff.csv", staffFile).RequireStatus(http.StatusOK)
		},
	}
	for cause, closeLink := range closeLinkByCause {
		t.Run(cause, func(t *testing.T) {
			team, page := openStaffPage(t)

			closeLink(team, page)

			page.SendFile("staff.csv", staffFile).RequireStatus(http.StatusGone)
		})
	}
}

func TestUpload_KeepsCodeAndFileNameOutOfLog(t *testing.T) {
	team, page := openStaffPage(t)
	_, code, _ := strings.Cut(page.PagePath, "#")

	page.SendFile("aisha-khan.csv", staffFile).RequireStatus(http.StatusOK)

	assert.NotContains(t, team.ReadLog(), code)
	assert.NotContains(t, team.ReadLog(), "aisha-khan")
}

func TestMailUploadLink_OpensSameSession(t *testing.T) {
	team, page := openStaffPage(t)

	team.Post(team.Admin, "/upload-sessions/"+page.ID.String()+"/mail", nil).RequireStatus(http.StatusNoContent)

	page.PagePath = regexp.MustCompile(`/upload-page/\S+`).FindString(team.WaitForMail(team.Admin.Email).Text)
	page.SendFile("staff.csv", staffFile).RequireStatus(http.StatusOK)
	require.Equal(t, api.UploadSessionStatusComplete, getSession(team, page).Status)
}

func TestGetUploadSession_RefusesAnotherAdmin(t *testing.T) {
	team, page := openStaffPage(t)
	team.Exec("UPDATE employees SET role = 'hr_admin' WHERE id = $1", team.Manager.ID)

	team.Get(team.Manager, "/upload-sessions/"+page.ID.String()).RequireError(http.StatusForbidden, "access_denied")
}
