package onboarding_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

func TestCompleteOnboardingTask_RecordsTheTime(t *testing.T) {
	s := newScenario(t)
	path := s.assignTasks(readTask)

	s.completeTask(path, api.OnboardingCompletion{})

	assert.Equal(t, apitest.DefaultNow, s.listTasks()[0].CompletedAt.UTC())
}

func TestCompleteOnboardingTask_Returns409WhenAlreadyDone(t *testing.T) {
	s := newScenario(t)
	path := s.assignTasks(readTask)
	s.completeTask(path, api.OnboardingCompletion{})

	s.Post(s.Employee, path+"/complete", api.OnboardingCompletion{}).RequireError(http.StatusConflict, "task_already_done")
}

func TestCompleteOnboardingTask_Returns403ForHRAdmin(t *testing.T) {
	s := newScenario(t)

	s.Post(s.Admin, s.assignTasks(readTask)+"/complete", api.OnboardingCompletion{}).RequireError(http.StatusForbidden, "access_denied")
}

func TestCompleteOnboardingTask_ShowsTrimmedAnswersToHR(t *testing.T) {
	s := newScenario(t)
	path := s.assignTasks(formTask)

	s.completeTask(path, api.OnboardingCompletion{Answers: []string{" Ada ", "1990-02-28", "", "no"}})

	assert.Equal(t, []string{"Ada", "1990-02-28", "", "no"}, s.getTask(s.Admin, path).Answers)
}

func TestCompleteOnboardingTask_NamesEachInvalidAnswer(t *testing.T) {
	s := newScenario(t)
	completion := api.OnboardingCompletion{Answers: []string{" ", "1990-02-30", "XL", "maybe"}}

	actual := s.Post(s.Employee, s.assignTasks(formTask)+"/complete", completion).RequireError(http.StatusUnprocessableEntity, "validation_failed")

	assert.Equal(t, map[string]string{"answers.0": "required", "answers.1": "invalid", "answers.2": "invalid", "answers.3": "invalid"}, *actual.Fields)
}

func TestCompleteOnboardingTask_RefusesFormWithoutAnswers(t *testing.T) {
	s := newScenario(t)

	s.Post(s.Employee, s.assignTasks(formTask)+"/complete", api.OnboardingCompletion{}).RequireError(http.StatusUnprocessableEntity, "validation_failed")
}

func TestCompleteOnboardingTask_RefusesUploadWithoutPhoto(t *testing.T) {
	s := newScenario(t)

	s.Post(s.Employee, s.assignTasks(uploadTask)+"/complete", api.OnboardingCompletion{}).RequireError(http.StatusUnprocessableEntity, "photo_required")
}

func TestCompleteOnboardingTask_RefusesPhotoOfColleague(t *testing.T) {
	s := newScenario(t)
	completion := api.OnboardingCompletion{PhotoIds: []uuid.UUID{s.UploadImage(s.Colleague, api.UploadPurposeOnboarding)}}

	s.Post(s.Employee, s.assignTasks(uploadTask)+"/complete", completion).RequireError(http.StatusUnprocessableEntity, "file_unavailable")
}

func TestCompleteOnboardingTask_ReleasesOnlyTheReplacedPhoto(t *testing.T) {
	s := newScenario(t)
	path := s.assignTasks(uploadTask)
	keptID, replacedID := s.UploadImage(s.Employee, api.UploadPurposeOnboarding), s.UploadImage(s.Employee, api.UploadPurposeOnboarding)
	s.completeTask(path, api.OnboardingCompletion{PhotoIds: []uuid.UUID{keptID, replacedID}})
	s.sendBackTask(path)

	s.completeTask(path, api.OnboardingCompletion{PhotoIds: []uuid.UUID{keptID, s.UploadImage(s.Employee, api.UploadPurposeOnboarding)}})

	assert.Equal(t, []string{"attached", "released"}, []string{s.GetFileStatus(keptID), s.GetFileStatus(replacedID)})
}

func TestCompleteOnboardingTask_NotifiesOnlyOwnerAndHR(t *testing.T) {
	s := newScenario(t)
	path := s.assignTasks(readTask)
	owner, admin, manager := s.Subscribe(s.Employee), s.Subscribe(s.Admin), s.Subscribe(s.Manager)

	s.completeTask(path, api.OnboardingCompletion{})

	assert.Equal(t, [][]string{{"onboarding"}, {"onboarding"}, nil}, [][]string{owner.ReadTopics(), admin.ReadTopics(), manager.ReadTopics()})
}

func TestGetOnboardingTask_LinksPhotosForOwnerAndHR(t *testing.T) {
	s := newScenario(t)
	path := s.assignTasks(uploadTask)
	s.completeWithPhoto(path)

	for _, reader := range []*apitest.Employee{s.Employee, s.Admin} {
		s.Download(s.getTask(reader, path).Photos[0].URL).RequireStatus(http.StatusOK)
	}
}

func TestGetOnboardingTask_Returns403ForManagerAndColleague(t *testing.T) {
	s := newScenario(t)
	path := s.assignTasks(s.buildPDFTask())

	for _, reader := range []*apitest.Employee{s.Manager, s.Colleague} {
		s.Get(reader, path).RequireError(http.StatusForbidden, "access_denied")
		s.Get(reader, path+"/pdf-link").RequireError(http.StatusForbidden, "access_denied")
	}
}

func TestSendBackOnboardingTask_ReopensWithReasonAndPhotos(t *testing.T) {
	s := newScenario(t)
	path := s.assignTasks(uploadTask)
	photoID := s.completeWithPhoto(path)

	s.sendBackTask(path)

	detail := s.getTask(s.Employee, path)
	assert.Nil(t, detail.Task.CompletedAt)
	assert.Equal(t, "Blurred", *detail.Task.SendBackReason)
	assert.Equal(t, photoID, detail.Photos[0].ID)
}

func TestSendBackOnboardingTask_Returns409ForOpenTask(t *testing.T) {
	s := newScenario(t)

	s.Post(s.Admin, s.assignTasks(readTask)+"/send-back", api.OnboardingSendBack{Reason: "Again"}).RequireError(http.StatusConflict, "task_not_done")
}

func TestSendBackOnboardingTask_RefusesBlankReason(t *testing.T) {
	s := newScenario(t)

	s.Post(s.Admin, s.assignTasks(readTask)+"/send-back", api.OnboardingSendBack{Reason: " "}).RequireError(http.StatusUnprocessableEntity, "validation_failed")
}

func TestDeleteOnboardingTask_Returns409ForCompletedTask(t *testing.T) {
	s := newScenario(t)
	path := s.assignTasks(readTask)
	s.completeTask(path, api.OnboardingCompletion{})

	s.Send(s.Admin, http.MethodDelete, path, nil).RequireError(http.StatusConflict, "task_already_done")
}

func TestHome_CountsOpenTasksAfterEachChange(t *testing.T) {
	s := newScenario(t)
	path := s.assignTasks(readTask, uploadTask, formTask)
	assert.Equal(t, 3, s.GetHome(s.Employee).Badges.Onboarding)

	s.completeTask(path, api.OnboardingCompletion{})
	assert.Equal(t, 2, s.GetHome(s.Employee).Badges.Onboarding)

	s.sendBackTask(path)
	assert.Equal(t, 3, s.GetHome(s.Employee).Badges.Onboarding)

	s.Send(s.Admin, http.MethodDelete, path, nil).RequireStatus(http.StatusNoContent)
	assert.Equal(t, 2, s.GetHome(s.Employee).Badges.Onboarding)
}
