package apitest

import (
	"net/http"

	"github.com/google/uuid"

	"staffnook/server/internal/api"
)

// GetHome returns the response of getHome for employee.
func (s *Server) GetHome(employee *Employee) api.Home {
	s.t.Helper()
	return Decode[api.Home](s.Get(employee, "/home"), http.StatusOK)
}

// GetFileStatus returns the status column of a file, which no operation exposes.
func (s *Server) GetFileStatus(fileID uuid.UUID) string {
	s.t.Helper()
	return QueryValue[string](s, "SELECT status::text FROM files WHERE id = $1", fileID)
}
