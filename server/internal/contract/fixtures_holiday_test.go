package contract

import "staffnook/server/internal/apitest"

func init() {
	fixturesByPath["/holiday-calendars/{id}"] = func(s *scenario) string {
		return "/holiday-calendars/" + s.company.CalendarID.String()
	}
	fixturesByPath["/public-holidays/{id}"] = func(s *scenario) string {
		s.server.CreatePublicHoliday(s.company, "2027-12-24", "Christmas Eve")
		return "/public-holidays/" + apitest.QueryValue[string](s.server, `SELECT id::text FROM public_holidays WHERE company_id = $1`, s.company.ID)
	}
}
