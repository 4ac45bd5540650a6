package pdfviewer_test

import (
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/files"
	"staffnook/server/internal/pdfviewer"
	"staffnook/server/internal/storage"
)

func createLink(t *testing.T, text string) (*apitest.Team, api.PdfLink) {
	t.Helper()
	team := apitest.NewServer(t).CreateTeam(apitest.Company{})
	reader := &access.Principal{EmployeeID: team.Employee.ID, CompanyID: team.Employee.CompanyID, Locale: api.LocaleEn}
	store := files.NewStore(team.Pool, storage.NewBucket(team.Settings.S3), team.Clock.Now)
	fileID := team.StoreAttachedPDF(team.Employee, text)
	link, err := pdfviewer.NewViewer(nil, store, team.Settings, slog.Default(), team.Clock.Now).CreateLink(t.Context(), reader, fileID, "test.pdf")
	require.NoError(t, err)
	return team, link
}

func TestViewer_ShowsEscapedTextOfPage(t *testing.T) {
	team, link := createLink(t, "<b>First</b>")

	response := team.Download(link.ViewerURL)

	response.RequireStatus(http.StatusOK)
	assert.Contains(t, string(response.Body), "&lt;b&gt;First&lt;/b&gt;")
}

func TestViewer_ServesPageAsUncachedImage(t *testing.T) {
	team, link := createLink(t, "First page")

	response := team.Download(link.ViewerURL + "/1")

	assert.Equal(t, "image/jpeg", http.DetectContentType(response.Body))
	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestViewer_Returns410After5Minutes(t *testing.T) {
	team, link := createLink(t, "First page")

	team.Clock.Advance(5 * time.Minute)

	team.Download(link.ViewerURL).RequireStatus(http.StatusGone)
	team.Download(link.ViewerURL + "/1").RequireStatus(http.StatusGone)
}

func TestViewer_RefusesAccessToken(t *testing.T) {
	team, _ := createLink(t, "First page")

	team.Download(team.URL + "/pdf/" + team.SignAccessToken(team.Employee)).RequireStatus(http.StatusGone)
}
