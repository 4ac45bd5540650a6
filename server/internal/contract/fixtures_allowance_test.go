package contract

import "staffnook/server/internal/apitest"

func init() {
	fixturesByPath["/allowances/{id}"] = func(s *scenario) string {
		return "/allowances/" + s.server.CreateEmployee(s.company, apitest.Employee{}).ID.String()
	}
}
