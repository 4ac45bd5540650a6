package notification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/cursor"
)

func TestList_PagesNewestFirst(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{DefaultEntitledDays: 40})
	requests := team.CreateWeeklyLeave(team.Employee, cursor.PageSize+1)

	first := apitest.Decode[api.NotificationList](team.Get(team.Manager, "/notifications"), http.StatusOK)
	second := apitest.Decode[api.NotificationList](team.Get(team.Manager, "/notifications?cursor="+*first.NextCursor), http.StatusOK)

	require.Len(t, second.Items, 1)
	assert.Equal(t, requests[0].ID, second.Items[0].ItemID)
}

func TestMarkRead_ChangesOnlyThatNotification(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateWeeklyLeave(team.Employee, 2)
	id := listNotifications(team, team.Manager)[0].ID

	team.Post(team.Manager, "/notifications/"+id.String()+"/read", nil).RequireStatus(http.StatusNoContent)

	items := listNotifications(team, team.Manager)
	assert.Equal(t, []bool{false, true}, []bool{items[0].IsUnread, items[1].IsUnread})
}

func TestMarkRead_Returns404ForColleaguesNotification(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateLeave(team.Employee, apitest.Leave{})
	id := listNotifications(team, team.Manager)[0].ID

	team.Post(team.Admin, "/notifications/"+id.String()+"/read", nil).RequireError(http.StatusNotFound, "not_found")
}

func TestMarkAllRead_ClearsOnlyCallersBellDot(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateLeave(team.Employee, apitest.Leave{})
	team.CreateLeave(team.Manager, apitest.Leave{})

	team.Post(team.Manager, "/notifications/read", nil).RequireStatus(http.StatusNoContent)

	assert.False(t, hasBellDot(team, team.Manager))
	assert.True(t, hasBellDot(team, team.Admin))
}
