package contract

import "staffnook/server/internal/apitest"

func init() {
	fixturesByPath["/employees/{id}"] = func(s *scenario) string {
		return "/employees/" + s.server.CreateEmployee(s.company, apitest.Employee{}).ID.String()
	}
}
