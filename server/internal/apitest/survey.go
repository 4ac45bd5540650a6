package apitest

import (
	"cmp"
	"net/http"

	"staffnook/server/internal/api"
)

// Survey describes a survey to create. A zero field takes the default in its comment.
type Survey struct {
	Title     string // Pulse
	IsNamed   bool
	IsDraft   bool
	OpensOn   string               // The date of DefaultNow.
	ClosesOn  string               // 2027-03-12
	Questions []api.SurveyQuestion // One scale question with the id "rating".
}

// Body returns the request body that creates or replaces the survey.
func (s Survey) Body() api.SurveyInput {
	if s.Questions == nil {
		s.Questions = []api.SurveyQuestion{{ID: "rating", Kind: api.SurveyQuestionKindScale, Text: "I like it here."}}
	}
	return api.SurveyInput{
		Title:     cmp.Or(s.Title, "Pulse"),
		Anonymous: !s.IsNamed,
		IsDraft:   s.IsDraft,
		OpensOn:   ParseDate(cmp.Or(s.OpensOn, "2027-03-01")),
		ClosesOn:  ParseDate(cmp.Or(s.ClosesOn, "2027-03-12")),
		Questions: s.Questions,
	}
}

// CreateSurvey creates survey as admin, and returns its path.
func (s *Server) CreateSurvey(admin *Employee, survey Survey) string {
	s.t.Helper()
	return "/surveys/" + Decode[api.Survey](s.Post(admin, "/surveys", survey.Body()), http.StatusCreated).ID.String()
}

// AnswerSurvey submits answers to the survey at path.
func (s *Server) AnswerSurvey(respondent *Employee, path string, answers ...api.SurveyAnswer) *Response {
	s.t.Helper()
	return s.Post(respondent, path+"/responses", api.SurveySubmission{Answers: append([]api.SurveyAnswer{}, answers...)})
}
