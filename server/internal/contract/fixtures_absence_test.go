package contract

import "staffnook/server/internal/apitest"

func init() {
	fixturesByPath["/absences/{id}"] = func(s *scenario) string {
		report := s.server.CreateEmployee(s.company, apitest.Employee{Manager: s.caller})
		return "/absences/" + s.server.CreateAbsence(report, apitest.Absence{}).ID.String()
	}
}
