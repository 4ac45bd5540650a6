package contract

import "staffnook/server/internal/apitest"

func init() {
	fixturesByPath["/upload-sessions/{id}"] = func(s *scenario) string {
		return "/upload-sessions/" + apitest.QueryValue[string](s.server, `
			INSERT INTO upload_sessions (company_id, created_by, sign_in_id, purpose, app_code_hash, expires_at)
			VALUES ($1, $2, gen_random_uuid(), 'staff_import', '', '2199-01-01') RETURNING id::text`, s.company.ID, s.caller.ID)
	}
}
