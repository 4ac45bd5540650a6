package notification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/notification"
)

// remindAt runs the reminder job at a time in UTC, which is also the test company's in early March.
func remindAt(team *apitest.Team, date string, hour time.Duration) {
	team.Clock.Set(apitest.ParseDate(date).Add(hour * time.Hour))
	team.RunJob(notification.ReminderJobName)
}

func countReminders(team *apitest.Team) int {
	return apitest.QueryValue[int](team.Server, "SELECT count(*) FROM notifications WHERE kind = 'request_reminder'")
}

// assignTasks gives a joiner who starts on 1 March one task for each of offsetDays.
func assignTasks(team *apitest.Team, offsetDays ...int) (*apitest.Employee, []api.OnboardingTask) {
	joiner := team.CreateEmployee(team.Company, apitest.Employee{StartDate: "2027-03-01"})
	tasks := make([]api.OnboardingTemplateTask, len(offsetDays))
	for index, offset := range offsetDays {
		tasks[index] = api.OnboardingTemplateTask{Title: "Read the guide", Type: api.OnboardingTaskTypeRead, Description: "Welcome.", OffsetDays: offset}
	}
	return joiner, team.AssignOnboardingTemplate(team.Admin, joiner, team.CreateOnboardingTemplate(team.Admin, tasks...))
}

func TestReminder_IsSentOnceAfterThreeWorkingDays(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateLeave(team.Employee, apitest.Leave{})
	remindAt(team, "2027-03-03", 23)
	require.Zero(t, countReminders(team))

	remindAt(team, "2027-03-04", 9)
	team.RunJob(notification.CleanupJobName)
	remindAt(team, "2027-03-11", 9)

	assert.Equal(t, []string{"request_reminder", "leave_requested"}, listKinds(team, team.Manager))
}

func TestReminder_SkipsWeekendsAndPublicHolidays(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreatePublicHoliday(team.Company, "2027-03-08", "Women's Day")
	team.Clock.Advance(3 * 24 * time.Hour)
	team.CreateClaim(team.Employee, apitest.Claim{})
	remindAt(team, "2027-03-09", 12)
	require.Zero(t, countReminders(team))

	remindAt(team, "2027-03-10", 12)

	assert.Equal(t, 1, countReminders(team))
}

func TestReminder_IsNotSentAtNightOrOnDayOff(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateLeave(team.Employee, apitest.Leave{})

	remindAt(team, "2027-03-05", 3)
	remindAt(team, "2027-03-06", 12)

	assert.Zero(t, countReminders(team))
}

func TestReminder_IsNotSentForDecidedRequest(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateApprovedLeave(team.Employee, apitest.Leave{})

	remindAt(team, "2027-03-05", 9)

	assert.Zero(t, countReminders(team))
}

func TestReminder_GoesToCurrentApprover(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateLeave(team.Employee, apitest.Leave{})
	team.Exec("UPDATE employees SET manager_id = $1 WHERE id = $2", team.Admin.ID, team.Employee.ID)

	remindAt(team, "2027-03-05", 9)

	assert.Equal(t, []string{"request_reminder"}, listKinds(team, team.Admin))
	assert.Equal(t, 1, countReminders(team))
}

func TestTask_IsReportedOnceOnItsDueDate(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	joiner, _ := assignTasks(team, 2, 20)
	remindAt(team, "2027-03-02", 9)
	require.Empty(t, listKinds(team, joiner))

	remindAt(team, "2027-03-03", 9)
	remindAt(team, "2027-03-04", 9)

	assert.Equal(t, []string{"task_due"}, listKinds(team, joiner))
}

func TestTasks_DueTogetherMakeOneNotification(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	joiner, _ := assignTasks(team, 0, 0, 0)

	remindAt(team, "2027-03-01", 9)

	items := listNotifications(team, joiner)
	require.Len(t, items, 1)
	assert.JSONEq(t, `{"taskCount":"3"}`, string(items[0].Params))
}

func TestTask_SentBackNotifiesJoiner(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	joiner, tasks := assignTasks(team, 0)
	path := "/onboarding-tasks/" + tasks[0].ID.String()
	team.Post(joiner, path+"/complete", api.OnboardingCompletion{}).RequireStatus(http.StatusNoContent)

	team.Post(team.Admin, path+"/send-back", api.OnboardingSendBack{Reason: "Again"}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"task_sent_back"}, listKinds(team, joiner))
}

func TestDelivery_PublishesEventToCompany(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	postAnnouncement(team)
	subscription := team.Subscribe(team.Employee)

	team.RunJob(notification.DeliveryJobName)

	assert.Contains(t, subscription.ReadTopics(), notification.Topic)
}

func TestCleanup_DeletesOnlyNotificationsOlderThan90Days(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateClaim(team.Employee, apitest.Claim{})
	team.Clock.Advance(48 * time.Hour)
	team.CreateLeave(team.Employee, apitest.Leave{})
	team.Clock.Advance(89 * 24 * time.Hour)

	team.RunJob(notification.CleanupJobName)

	assert.Equal(t, []string{"leave_requested"}, listKinds(team, team.Manager))
}
