package contract

func init() {
	fixturesByPath["/directory/{id}"] = func(s *scenario) string {
		return "/directory/" + s.caller.ID.String()
	}
}
