package apitest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/files"
	"staffnook/server/internal/pdf"
	"staffnook/server/internal/storage"
)

// StorePDF stores a one-page PDF of text as a pending file of creator, as the upload page does.
func (s *Server) StorePDF(creator *Employee, purpose, text string) api.PdfFile {
	s.t.Helper()
	store := files.NewStore(s.Pool, storage.NewBucket(s.Settings.S3), s.Clock.Now)
	fileID, err := store.Save(s.t.Context(), creator.BuildPrincipal(), purpose, files.NewContent(pdf.ContentType, BuildPDF(s.t, text)))
	require.NoError(s.t, err)
	return api.PdfFile{ID: fileID, Name: "handbook.pdf"}
}

// CreateOnboardingTemplate creates a template of tasks with a unique name.
func (s *Server) CreateOnboardingTemplate(admin *Employee, tasks ...api.OnboardingTemplateTask) api.OnboardingTemplate {
	s.t.Helper()
	input := api.OnboardingTemplateInput{Name: uuid.NewString(), Tasks: tasks}
	return Decode[api.OnboardingTemplate](s.Post(admin, "/onboarding-templates", input), http.StatusCreated)
}

// AssignOnboardingTemplate assigns template to joiner, and returns all of the joiner's tasks.
func (s *Server) AssignOnboardingTemplate(admin, joiner *Employee, template api.OnboardingTemplate) []api.OnboardingTask {
	s.t.Helper()
	s.Post(admin, "/onboarding-templates/"+template.ID.String()+"/assign", api.OnboardingAssignment{EmployeeID: joiner.ID}).
		RequireStatus(http.StatusNoContent)
	return Decode[api.OnboardingChecklist](s.Get(admin, "/onboarding-checklists/"+joiner.ID.String()), http.StatusOK).Items
}
