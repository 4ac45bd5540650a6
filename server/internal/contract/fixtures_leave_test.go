package contract

import "staffnook/server/internal/apitest"

func init() {
	fixturesByPath["/leave-requests/{id}"] = func(s *scenario) string {
		return "/leave-requests/" + createPendingLeave(s)
	}
	fixturesByPath["/approvals/{id}"] = func(s *scenario) string {
		return "/approvals/" + createPendingLeave(s)
	}
}

func createPendingLeave(s *scenario) string {
	report := s.server.CreateEmployee(s.company, apitest.Employee{Manager: s.caller})
	return s.server.CreateLeave(report, apitest.Leave{}).ID.String()
}
