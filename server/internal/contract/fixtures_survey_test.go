package contract

import "staffnook/server/internal/apitest"

func init() {
	fixturesByPath["/surveys/{id}"] = func(s *scenario) string {
		return s.server.CreateSurvey(s.caller, apitest.Survey{IsNamed: true})
	}
}
