package contract

import (
	"net/http"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

func init() {
	fixturesByPath["/announcements/{id}"] = func(s *scenario) string {
		response := s.server.Post(s.caller, "/announcements", api.AnnouncementInput{Title: "Canteen", Body: "Closed today."})
		return "/announcements/" + apitest.Decode[api.Announcement](response, http.StatusCreated).ID.String()
	}
}
