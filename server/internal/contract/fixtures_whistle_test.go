package contract

import "staffnook/server/internal/apitest"

func init() {
	fixturesByPath["/whistle/cases/{id}"] = func(s *scenario) string {
		report := apitest.Report{Recipients: []*apitest.Employee{s.caller}, Photos: [][]byte{apitest.BuildJPEG(s.t, 8, 8)}}
		return s.server.CreateCase(report).Path
	}
}
