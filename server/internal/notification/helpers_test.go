package notification_test

import (
	"net/http"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

func listNotifications(team *apitest.Team, employee *apitest.Employee) []api.Notification {
	return apitest.Decode[api.NotificationList](team.Get(employee, "/notifications"), http.StatusOK).Items
}

// listKinds returns the kinds in the employee's inbox, newest first.
func listKinds(team *apitest.Team, employee *apitest.Employee) []string {
	var kinds []string
	for _, item := range listNotifications(team, employee) {
		kinds = append(kinds, item.Kind)
	}
	return kinds
}

func hasBellDot(team *apitest.Team, employee *apitest.Employee) bool {
	return team.GetHome(employee).Summary.HasUnreadNotifications != nil
}

func countRows(team *apitest.Team, table string) int {
	return apitest.QueryValue[int](team.Server, "SELECT count(*) FROM "+table)
}

// postAnnouncement returns the announcement's path.
func postAnnouncement(team *apitest.Team) string {
	response := team.Post(team.Admin, "/announcements", api.AnnouncementInput{Title: "Canteen", Body: "Closed today."})
	return "/announcements/" + apitest.Decode[api.Announcement](response, http.StatusCreated).ID.String()
}
