package contract

import (
	"net/http"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

func init() {
	fixturesByPath["/upload-sessions/{id}"] = func(s *scenario) string {
		return "/upload-sessions/" + apitest.QueryValue[string](s.server, `
			INSERT INTO upload_sessions (company_id, created_by, sign_in_id, purpose, app_code_hash, expires_at)
			VALUES ($1, $2, gen_random_uuid(), 'staff_import', '', '2199-01-01') RETURNING id::text`, s.company.ID, s.caller.ID)
	}
	fixturesByPath["/staff-imports/{id}"] = func(s *scenario) string {
		// Uploaded by another admin, because the caller may lack the role that the upload page needs.
		admin := s.server.CreateEmployee(s.company, apitest.Employee{Role: api.RoleHrAdmin})
		s.server.OpenUploadPage(admin, api.NewUploadSession{Purpose: "staff_import"}).
			SendFile("staff.csv", []byte("Name,Email\nAisha Khan,aisha@example.com")).RequireStatus(http.StatusOK)
		s.server.Exec(`DELETE FROM staff_imports WHERE created_by = $1`, s.caller.ID)
		return "/staff-imports/" + apitest.QueryValue[string](s.server,
			`UPDATE staff_imports SET created_by = $1 WHERE created_by = $2 RETURNING id::text`, s.caller.ID, admin.ID)
	}
}
