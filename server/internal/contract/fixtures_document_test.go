package contract

import (
	"net/http"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/document"
)

func init() {
	fixturesByPath["/documents/{id}"] = func(s *scenario) string {
		input := api.DocumentInput{Title: "Handbook", File: s.server.StorePDF(s.caller, document.FilePurpose, "Welcome")}
		return "/documents/" + apitest.Decode[api.DocumentRef](s.server.Post(s.caller, "/documents", input), http.StatusCreated).ID.String()
	}
}
