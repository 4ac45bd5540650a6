package apitest

import (
	"cmp"
	"net/http"

	"github.com/google/uuid"

	"staffnook/server/internal/api"
	"staffnook/server/internal/dates"
)

// Absence is a report or a request. A zero field takes the default in its comment.
type Absence struct {
	Type      api.AbsenceType // sickness
	StartDate string          // The date of DefaultNow.
	EndDate   string          // An open end.
}

// Body returns the request body of createAbsence, with a new clientId.
func (a Absence) Body() api.NewAbsence {
	body := api.NewAbsence{
		ClientID:  uuid.New(),
		Type:      cmp.Or(a.Type, api.AbsenceTypeSickness),
		StartDate: ParseDate(cmp.Or(a.StartDate, dates.Format(DefaultNow))),
	}
	if a.EndDate != "" {
		body.EndDate = new(ParseDate(a.EndDate))
	}
	return body
}

// CreateAbsence stores an absence through the API.
func (s *Server) CreateAbsence(employee *Employee, absence Absence) api.Absence {
	s.t.Helper()
	return Decode[api.AbsenceDetail](s.Post(employee, "/absences", absence.Body()), http.StatusCreated).Absence
}
