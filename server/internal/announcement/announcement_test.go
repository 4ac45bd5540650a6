package announcement_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/cursor"
)

// postAnnouncement returns the path of a new announcement, and moves the clock so that the next is newer.
func postAnnouncement(team *apitest.Team, title string, isPinned bool) string {
	response := team.Post(team.Admin, "/announcements", api.AnnouncementInput{Title: title, Body: "Details", IsPinned: isPinned})
	team.Clock.Advance(time.Second)
	return "/announcements/" + apitest.Decode[api.Announcement](response, http.StatusCreated).ID.String()
}

func getAnnouncement(team *apitest.Team, reader *apitest.Employee, path string) api.Announcement {
	return apitest.Decode[api.Announcement](team.Get(reader, path), http.StatusOK)
}

func listAnnouncements(team *apitest.Team, query string) api.AnnouncementList {
	return apitest.Decode[api.AnnouncementList](team.Get(team.Employee, "/announcements"+query), http.StatusOK)
}

func TestListAnnouncements_SortsPinnedFirstThenNewest(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	postAnnouncement(team, "Pinned", true)
	postAnnouncement(team, "Older", false)
	postAnnouncement(team, "Newer", false)

	var titles []string
	for _, item := range listAnnouncements(team, "").Items {
		titles = append(titles, item.Title)
	}

	assert.Equal(t, []string{"Pinned", "Newer", "Older"}, titles)
}

func TestListAnnouncements_ContinuesAfterCursor(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	for index := range cursor.PageSize + 1 {
		postAnnouncement(team, fmt.Sprint(index), index > 0)
	}

	secondPage := listAnnouncements(team, "?cursor="+*listAnnouncements(team, "").NextCursor)

	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, "0", secondPage.Items[0].Title)
}

func TestListAnnouncements_OmitsOtherCompanies(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	postAnnouncement(team.CreateTeam(apitest.Company{}), "Elsewhere", false)

	assert.Empty(t, listAnnouncements(team, "").Items)
}

func TestMarkAnnouncementRead_AffectsOnlyCaller(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := postAnnouncement(team, "Canteen", false)

	team.Post(team.Employee, path+"/read", nil).RequireStatus(http.StatusNoContent)

	assert.False(t, listAnnouncements(team, "").Items[0].IsUnread)
	assert.True(t, getAnnouncement(team, team.Colleague, path).IsUnread)
}

func TestMarkAnnouncementRead_AcceptsReplay(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := postAnnouncement(team, "Canteen", false)
	team.Post(team.Employee, path+"/read", nil).RequireStatus(http.StatusNoContent)

	team.Post(team.Employee, path+"/read", nil).RequireStatus(http.StatusNoContent)
}

func TestGetAnnouncement_IsNotUnreadForAuthor(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	assert.False(t, getAnnouncement(team, team.Admin, postAnnouncement(team, "Canteen", false)).IsUnread)
}

func TestGetAnnouncement_IsNotUnreadAfter30Days(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := postAnnouncement(team, "Canteen", false)

	team.Clock.Advance(32 * 24 * time.Hour)

	assert.False(t, getAnnouncement(team, team.Employee, path).IsUnread)
}

func TestGetHome_ShowsNewestUnreadAnnouncement(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	postAnnouncement(team, "Oldest", true)
	postAnnouncement(team, "Middle", false)
	team.Post(team.Employee, postAnnouncement(team, "Newest", false)+"/read", nil).RequireStatus(http.StatusNoContent)

	home := team.GetHome(team.Employee)

	assert.Equal(t, "Middle", home.Summary.Announcements.Title)
	assert.Equal(t, 2, home.Badges.Announcements)
}

func TestCreateAnnouncement_Returns422ForBlankTitle(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	response := team.Post(team.Admin, "/announcements", api.AnnouncementInput{Title: "  ", Body: "Details"})

	assert.Contains(t, string(response.Body), `"title":"required"`)
}

func TestCreateAnnouncement_PublishesToEveryone(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	subscription := team.Subscribe(team.Employee)

	postAnnouncement(team, "Canteen", false)

	assert.Contains(t, subscription.ReadTopics(), "announcements")
}

func TestUpdateAnnouncement_MarksAsEditedOnlyWhenTextChanges(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := postAnnouncement(team, "Canteen", false)

	pinned := team.Send(team.Admin, http.MethodPut, path, api.AnnouncementInput{Title: "Canteen", Body: "Details", IsPinned: true})
	edited := team.Send(team.Admin, http.MethodPut, path, api.AnnouncementInput{Title: "Canteen", Body: "Changed", IsPinned: true})

	assert.False(t, apitest.Decode[api.Announcement](pinned, http.StatusOK).IsEdited)
	assert.True(t, apitest.Decode[api.Announcement](edited, http.StatusOK).IsEdited)
}

func TestDeleteAnnouncement_RemovesItFromHome(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := postAnnouncement(team, "Canteen", false)
	team.Post(team.Colleague, path+"/read", nil).RequireStatus(http.StatusNoContent)

	team.Send(team.Admin, http.MethodDelete, path, nil).RequireStatus(http.StatusNoContent)

	assert.Nil(t, team.GetHome(team.Employee).Summary.Announcements)
}

func TestDeleteAnnouncement_IsAudited(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	team.Send(team.Admin, http.MethodDelete, postAnnouncement(team, "Canteen", false), nil).RequireStatus(http.StatusNoContent)

	actions := apitest.QueryValue[[]string](team.Server, `SELECT array_agg(action) FROM audit_entries`)
	assert.ElementsMatch(t, []string{"announcement.posted", "announcement.deleted"}, actions)
}
