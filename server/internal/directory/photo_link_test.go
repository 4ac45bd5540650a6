package directory_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

func getPhotoURL(team *apitest.Team) string {
	return *getColleague(team, team.Employee).Colleague.PhotoURL
}

func createPhotoLink(t *testing.T) (*apitest.Team, string) {
	t.Helper()
	team := apitest.NewServer(t).CreateTeam(apitest.Company{})
	setPhoto(team)
	return team, getPhotoURL(team)
}

func TestGetPhoto_ReturnsCacheableJPEG(t *testing.T) {
	team, url := createPhotoLink(t)

	response := team.Download(url)

	assert.Equal(t, "image/jpeg", http.DetectContentType(response.Body))
	assert.Contains(t, response.Header.Get("Cache-Control"), "private, max-age=")
}

func TestGetPhoto_KeepsLinkWithinPeriod(t *testing.T) {
	team, url := createPhotoLink(t)
	now := team.Clock.Now()

	team.Clock.Advance(now.Truncate(time.Hour).Add(time.Hour - time.Second).Sub(now))

	assert.Equal(t, url, getPhotoURL(team))
}

func TestGetPhoto_AcceptsLinkForAnHour(t *testing.T) {
	team, url := createPhotoLink(t)

	team.Clock.Advance(time.Hour)

	team.Download(url).RequireStatus(http.StatusOK)
}

func TestGetPhoto_Returns404AfterTwoHours(t *testing.T) {
	team, url := createPhotoLink(t)

	team.Clock.Advance(2 * time.Hour)

	team.Download(url).RequireStatus(http.StatusNotFound)
}

func TestGetPhoto_Returns404ForExtendedLink(t *testing.T) {
	team, url := createPhotoLink(t)

	team.Download(strings.Replace(url, "expires=", "expires=1", 1)).RequireStatus(http.StatusNotFound)
}

func TestGetPhoto_Returns404ForSignatureOfAnotherPhoto(t *testing.T) {
	team, previousURL := createPhotoLink(t)
	photoID := setPhoto(team)
	_, query, _ := strings.Cut(previousURL, "?")

	team.Download(team.URL + "/photos/" + photoID.String() + "?" + query).RequireStatus(http.StatusNotFound)
}

func TestGetPhoto_Returns404OnceRemoved(t *testing.T) {
	team, url := createPhotoLink(t)

	putContact(team, "photo", api.PhotoInput{}).RequireStatus(http.StatusNoContent)

	team.Download(url).RequireStatus(http.StatusNotFound)
}
