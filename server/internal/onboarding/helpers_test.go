package onboarding_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

var (
	readTask   = api.OnboardingTemplateTask{Title: "Read the guide", Type: api.OnboardingTaskTypeRead, Description: "Welcome."}
	uploadTask = api.OnboardingTemplateTask{Title: "Upload your passport", Type: api.OnboardingTaskTypeUpload}
	formTask   = api.OnboardingTemplateTask{Title: "Your details", Type: api.OnboardingTaskTypeForm, Fields: []api.OnboardingField{
		{Label: "Contact", Type: api.OnboardingFieldTypeText, IsRequired: true},
		{Label: "Birthday", Type: api.OnboardingFieldTypeDate},
		{Label: "Size", Type: api.OnboardingFieldTypeChoice, Options: []string{"S", "M"}},
		{Label: "Parking", Type: api.OnboardingFieldTypeYesNo},
	}}
)

// scenario is a team whose Employee is the joiner.
type scenario struct {
	*apitest.Team
}

func newScenario(t *testing.T) scenario {
	t.Helper()
	t.Parallel()
	return scenario{apitest.NewServer(t).CreateTeam(apitest.Company{})}
}

// assignTasks gives the joiner tasks through a new template, and returns the path of the first one due.
func (s scenario) assignTasks(tasks ...api.OnboardingTemplateTask) string {
	return s.assignTemplate(s.CreateOnboardingTemplate(s.Admin, tasks...))
}

func (s scenario) assignTemplate(template api.OnboardingTemplate) string {
	return "/onboarding-tasks/" + s.AssignOnboardingTemplate(s.Admin, s.Employee, template)[0].ID.String()
}

func (s scenario) completeTask(path string, completion api.OnboardingCompletion) {
	s.Post(s.Employee, path+"/complete", completion).RequireStatus(http.StatusNoContent)
}

func (s scenario) completeWithPhoto(path string) uuid.UUID {
	photoID := s.UploadImage(s.Employee, api.UploadPurposeOnboarding)
	s.completeTask(path, api.OnboardingCompletion{PhotoIds: []uuid.UUID{photoID}})
	return photoID
}

func (s scenario) sendBackTask(path string) {
	s.Post(s.Admin, path+"/send-back", api.OnboardingSendBack{Reason: "Blurred"}).RequireStatus(http.StatusNoContent)
}

func (s scenario) getTask(caller *apitest.Employee, path string) api.OnboardingTaskDetail {
	return apitest.Decode[api.OnboardingTaskDetail](s.Get(caller, path), http.StatusOK)
}

func (s scenario) listTasks() []api.OnboardingTask {
	return apitest.Decode[api.OnboardingChecklist](s.Get(s.Employee, "/onboarding-tasks"), http.StatusOK).Items
}

func (s scenario) listProgress(query string) api.OnboardingProgressList {
	return apitest.Decode[api.OnboardingProgressList](s.Get(s.Admin, "/onboarding-checklists"+query), http.StatusOK)
}

func (s scenario) updateTemplate(template api.OnboardingTemplate, tasks ...api.OnboardingTemplateTask) *apitest.Response {
	input := api.OnboardingTemplateInput{Name: template.Name, Revision: &template.Revision, Tasks: tasks}
	return s.Send(s.Admin, http.MethodPut, getTemplatePath(template), input)
}

func getTemplatePath(template api.OnboardingTemplate) string {
	return "/onboarding-templates/" + template.ID.String()
}

func withOffset(task api.OnboardingTemplateTask, offsetDays int) api.OnboardingTemplateTask {
	task.OffsetDays = offsetDays
	return task
}
