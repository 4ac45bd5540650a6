package onboarding_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/onboarding"
)

func (s scenario) buildPDFTask() api.OnboardingTemplateTask {
	file := s.StorePDF(s.Admin, onboarding.DocumentPurpose, "Welcome")
	return api.OnboardingTemplateTask{Title: "Read the handbook", Type: api.OnboardingTaskTypeRead, Document: &file}
}

func TestCreateOnboardingTemplate_NamesTheInvalidField(t *testing.T) {
	s := newScenario(t)
	repeatedOptions := []api.OnboardingField{{Label: "Size", Type: api.OnboardingFieldTypeChoice, Options: []string{"M", " M "}}}
	cases := []struct {
		task        api.OnboardingTemplateTask
		field, code string
	}{
		{api.OnboardingTemplateTask{Title: " ", Type: api.OnboardingTaskTypeUpload}, "tasks.0.title", "required"},
		{api.OnboardingTemplateTask{Title: "A", Type: api.OnboardingTaskTypeAcknowledge}, "tasks.0.description", "task_content_required"},
		{api.OnboardingTemplateTask{Title: "A", Type: api.OnboardingTaskTypeForm}, "tasks.0.fields", "form_field_required"},
		{api.OnboardingTemplateTask{Title: "A", Type: api.OnboardingTaskTypeForm, Fields: repeatedOptions}, "tasks.0.fields.0.options", "two_options_required"},
	}
	for _, testCase := range cases {
		input := api.OnboardingTemplateInput{Name: "Office", Tasks: []api.OnboardingTemplateTask{testCase.task}}

		actual := s.Post(s.Admin, "/onboarding-templates", input).RequireError(http.StatusUnprocessableEntity, "validation_failed")

		assert.Equal(t, map[string]string{testCase.field: testCase.code}, *actual.Fields)
	}
}

func TestCreateOnboardingTemplate_RefusesNameInUse(t *testing.T) {
	s := newScenario(t)
	template := s.CreateOnboardingTemplate(s.Admin, readTask)

	s.Post(s.Admin, "/onboarding-templates", api.OnboardingTemplateInput{Name: template.Name, Tasks: template.Tasks}).
		RequireError(http.StatusUnprocessableEntity, "template_name_taken")
}

func TestCreateOnboardingTemplate_RefusesMoreThan100(t *testing.T) {
	s := newScenario(t)
	s.Exec(`INSERT INTO onboarding_templates (company_id, name, tasks) SELECT $1, generate_series(1, 100), '[]'`, s.Admin.CompanyID)

	s.Post(s.Admin, "/onboarding-templates", api.OnboardingTemplateInput{Name: "Office", Tasks: []api.OnboardingTemplateTask{readTask}}).
		RequireError(http.StatusUnprocessableEntity, "too_many_templates")
}

func TestCreateOnboardingTemplate_SharesThePDFOfAnotherTemplate(t *testing.T) {
	s := newScenario(t)
	original := s.CreateOnboardingTemplate(s.Admin, s.buildPDFTask())

	duplicate := s.CreateOnboardingTemplate(s.Admin, original.Tasks...)

	assert.Equal(t, original.Tasks, duplicate.Tasks)
}

func TestCreateOnboardingTemplate_RefusesPDFOfAnotherCompany(t *testing.T) {
	s := newScenario(t)
	original := s.CreateOnboardingTemplate(s.Admin, s.buildPDFTask())
	outsider := s.CreateTeam(apitest.Company{}).Admin

	s.Post(outsider, "/onboarding-templates", api.OnboardingTemplateInput{Name: "Office", Tasks: original.Tasks}).
		RequireError(http.StatusUnprocessableEntity, "file_unavailable")
}

func TestGetOnboardingTemplatePdfLink_FindsOnlyTaskWithPDF(t *testing.T) {
	s := newScenario(t)
	path := getTemplatePath(s.CreateOnboardingTemplate(s.Admin, readTask, s.buildPDFTask())) + "/pdf-link?taskIndex="

	actual := []int{s.Get(s.Admin, path+"0").Status, s.Get(s.Admin, path+"1").Status, s.Get(s.Admin, path+"2").Status}

	assert.Equal(t, []int{http.StatusNotFound, http.StatusOK, http.StatusNotFound}, actual)
}

func TestUpdateOnboardingTemplate_StoresTheNewOrder(t *testing.T) {
	s := newScenario(t)
	template := s.CreateOnboardingTemplate(s.Admin, readTask, formTask)

	s.updateTemplate(template, formTask, readTask).RequireStatus(http.StatusOK)

	actual := apitest.Decode[api.OnboardingTemplate](s.Get(s.Admin, getTemplatePath(template)), http.StatusOK)
	assert.Equal(t, []api.OnboardingTemplateTask{formTask, readTask}, actual.Tasks)
}

func TestUpdateOnboardingTemplate_Returns409ForStaleRevision(t *testing.T) {
	s := newScenario(t)
	template := s.CreateOnboardingTemplate(s.Admin, readTask)
	s.updateTemplate(template, formTask).RequireStatus(http.StatusOK)

	s.updateTemplate(template, uploadTask).RequireError(http.StatusConflict, "template_changed")
}

func TestUpdateOnboardingTemplate_LeavesAssignedTasksUnchanged(t *testing.T) {
	s := newScenario(t)
	template := s.CreateOnboardingTemplate(s.Admin, formTask)
	path := s.assignTemplate(template)
	expected := s.getTask(s.Employee, path)

	s.updateTemplate(template, withOffset(readTask, 9)).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, s.getTask(s.Employee, path))
}

func TestDeleteOnboardingTemplate_KeepsThePDFOfAnAssignedTask(t *testing.T) {
	s := newScenario(t)
	task := s.buildPDFTask()
	template := s.CreateOnboardingTemplate(s.Admin, task)
	s.assignTemplate(template)

	s.Send(s.Admin, http.MethodDelete, getTemplatePath(template), nil).RequireStatus(http.StatusNoContent)
	s.RunJob(onboarding.CleanupJobName)

	assert.Equal(t, "attached", s.GetFileStatus(task.Document.ID))
}

func TestCleanupJob_ReleasesOnlyThePDFThatNoTemplateUses(t *testing.T) {
	s := newScenario(t)
	removedTask, keptTask := s.buildPDFTask(), s.buildPDFTask()
	s.updateTemplate(s.CreateOnboardingTemplate(s.Admin, removedTask, keptTask), keptTask).RequireStatus(http.StatusOK)

	s.RunJob(onboarding.CleanupJobName)

	assert.Equal(t, "released", s.GetFileStatus(removedTask.Document.ID))
	assert.Equal(t, "attached", s.GetFileStatus(keptTask.Document.ID))
}

func TestHRChanges_AreAudited(t *testing.T) {
	s := newScenario(t)
	path := s.assignTasks(readTask)
	s.completeTask(path, api.OnboardingCompletion{})
	s.sendBackTask(path)

	actual := apitest.QueryValue[[]string](s.Server, `SELECT array_agg(action) FROM audit_entries`)

	assert.ElementsMatch(t, []string{"onboarding_template.created", "onboarding_template.assigned", "onboarding_task.sent_back"}, actual)
}
