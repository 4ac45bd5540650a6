package contract

import "staffnook/server/internal/apitest"

func init() {
	fixturesByPath["/notifications/{id}"] = func(s *scenario) string {
		return "/notifications/" + apitest.QueryValue[string](s.server, `
			INSERT INTO notifications (company_id, employee_id, kind, item_id, params, created_at)
			VALUES ($1, $2, 'claim_paid', gen_random_uuid(), '{}', now()) RETURNING id::text`, s.caller.CompanyID, s.caller.ID)
	}
}
