package onboarding_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/cursor"
)

func (s scenario) sendAssignment(template api.OnboardingTemplate, employee *apitest.Employee) *apitest.Response {
	return s.Post(s.Admin, getTemplatePath(template)+"/assign", api.OnboardingAssignment{EmployeeID: employee.ID})
}

func (s scenario) sendInvite(templateID uuid.UUID) *apitest.Response {
	return s.Post(s.Admin, "/employees", api.InviteInput{
		Employee: api.EmployeeInput{
			FullName: "Ben Adeyemi", Email: "ben@example.com", Role: api.RoleEmployee,
			StartDate: apitest.ParseDate("2027-04-01"), Locale: api.LocaleEn,
		},
		WorkingDays: []int32{1}, HolidayCalendarID: s.Company.CalendarID, OnboardingTemplateID: &templateID,
	})
}

func TestAssignment_SetsDueDatesFromTheStartDate(t *testing.T) {
	s := newScenario(t)

	s.assignTasks(withOffset(readTask, 60), withOffset(uploadTask, -2))

	tasks := s.listTasks()
	assert.Equal(t, []string{"2019-12-30", "2020-03-01"}, []string{tasks[0].DueDate.String(), tasks[1].DueDate.String()})
}

func TestAssignment_KeepsTheTemplateOrderForOneDueDate(t *testing.T) {
	s := newScenario(t)

	s.assignTasks(uploadTask, formTask, readTask)

	tasks := s.listTasks()
	assert.Equal(t, []string{uploadTask.Title, formTask.Title, readTask.Title}, []string{tasks[0].Title, tasks[1].Title, tasks[2].Title})
}

func TestAssignment_FollowsACorrectedStartDate(t *testing.T) {
	s := newScenario(t)
	s.assignTasks(withOffset(readTask, 3))

	s.Exec(`UPDATE employees SET start_date = '2027-05-03' WHERE id = $1`, s.Employee.ID)

	assert.Equal(t, "2027-05-06", s.listTasks()[0].DueDate.String())
}

func TestAssignment_Returns409ForTheSameTemplateTwice(t *testing.T) {
	s := newScenario(t)
	template := s.CreateOnboardingTemplate(s.Admin, readTask)
	s.assignTemplate(template)

	s.sendAssignment(template, s.Employee).RequireError(http.StatusConflict, "template_already_assigned")
}

func TestAssignment_RefusesEmployeeOfAnotherCompany(t *testing.T) {
	s := newScenario(t)

	s.sendAssignment(s.CreateOnboardingTemplate(s.Admin, readTask), s.CreateTeam(apitest.Company{}).Employee).
		RequireError(http.StatusUnprocessableEntity, "joiner_unavailable")
}

func TestAssignment_RefusesMoreThan200Tasks(t *testing.T) {
	s := newScenario(t)
	for range 4 {
		s.assignTasks(slices.Repeat([]api.OnboardingTemplateTask{readTask}, 50)...)
	}

	s.sendAssignment(s.CreateOnboardingTemplate(s.Admin, readTask), s.Employee).RequireError(http.StatusUnprocessableEntity, "checklist_full")
}

func TestInvite_AssignsTheTemplate(t *testing.T) {
	s := newScenario(t)

	s.sendInvite(s.CreateOnboardingTemplate(s.Admin, readTask, formTask).ID).RequireStatus(http.StatusCreated)

	assert.Equal(t, 2, s.listProgress("").Items[0].TaskCount)
}

func TestInvite_RefusesUnknownTemplate(t *testing.T) {
	s := newScenario(t)

	s.sendInvite(uuid.New()).RequireError(http.StatusUnprocessableEntity, "template_unavailable")
}

func TestDeleteEmployee_DeletesTheChecklistOfAnInvitee(t *testing.T) {
	s := newScenario(t)
	s.sendInvite(s.CreateOnboardingTemplate(s.Admin, readTask).ID).RequireStatus(http.StatusCreated)

	s.Send(s.Admin, http.MethodDelete, "/employees/"+s.listProgress("").Items[0].Employee.ID.String(), nil).RequireStatus(http.StatusNoContent)

	assert.Empty(t, s.listProgress("").Items)
}

func TestListOnboardingChecklists_CountsOpenTasksDueBeforeToday(t *testing.T) {
	s := newScenario(t)
	s.Exec(`UPDATE employees SET start_date = '2027-03-01' WHERE id = $1`, s.Employee.ID)
	s.completeTask(s.assignTasks(withOffset(readTask, -2), withOffset(readTask, -1), readTask), api.OnboardingCompletion{})

	assert.Equal(t, 1, s.listProgress("").Items[0].OverdueCount)
}

func TestListOnboardingChecklists_SeparatesFinishedChecklists(t *testing.T) {
	s := newScenario(t)

	s.completeTask(s.assignTasks(readTask), api.OnboardingCompletion{})

	assert.Empty(t, s.listProgress("").Items)
	assert.Len(t, s.listProgress("?isFinished=true").Items, 1)
}

func TestListOnboardingChecklists_ContinuesOnTheNextPage(t *testing.T) {
	s := newScenario(t)
	template := s.CreateOnboardingTemplate(s.Admin, readTask)
	for range cursor.PageSize + 1 {
		s.sendAssignment(template, s.CreateEmployee(s.Company, apitest.Employee{})).RequireStatus(http.StatusNoContent)
	}

	firstPage := s.listProgress("")
	secondPage := s.listProgress("?cursor=" + *firstPage.NextCursor)

	require.Len(t, secondPage.Items, 1)
	assert.NotContains(t, firstPage.Items, secondPage.Items[0])
}
