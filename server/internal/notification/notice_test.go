package notification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/db"
	"staffnook/server/internal/notification"
	"staffnook/server/internal/survey"
)

func TestLeaveRequest_NotifiesManagerWithNameAndDates(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	request := team.CreateLeave(team.Employee, apitest.Leave{StartDate: "2027-06-07", EndDate: "2027-06-09"})

	items := listNotifications(team, team.Manager)
	require.Len(t, items, 1)
	assert.Equal(t, "leave_requested", items[0].Kind)
	assert.Equal(t, request.ID, items[0].ItemID)
	assert.JSONEq(t, `{"actor":"Erin Employee","startDate":"2027-06-07","endDate":"2027-06-09"}`, string(items[0].Params))
	assert.Equal(t, 1, countRows(team, "notifications"))
}

func TestLeaveRequest_NotifiesHRAdminsWhenThereIsNoManager(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	team.CreateLeave(team.Manager, apitest.Leave{})

	assert.Equal(t, []string{"leave_requested"}, listKinds(team, team.Admin))
}

func TestLeaveRequest_ReplayAddsNoNotification(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	leave := apitest.Leave{ClientID: uuid.New()}
	team.CreateLeave(team.Employee, leave)

	team.CreateLeave(team.Employee, leave)

	assert.Equal(t, 1, countRows(team, "notifications"))
}

func TestLeaveRequest_FailedCommitLeavesNoNotificationOrMail(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.Exec(`CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE 'commit refused'; END $$`)
	team.Exec(`CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON leave_requests
		INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail_commit()`)

	team.Post(team.Employee, "/leave-requests", apitest.Leave{}.Body()).RequireStatus(http.StatusInternalServerError)

	assert.Zero(t, countRows(team, "notifications"))
	assert.Zero(t, countRows(team, "mails"))
}

func TestLeaveRequest_RollsBackWhenNotificationFails(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.Exec(`ALTER TABLE notifications ADD CHECK (false)`)

	response := team.Post(team.Employee, "/leave-requests", apitest.Leave{}.Body())

	response.RequireStatus(http.StatusInternalServerError)
	assert.Zero(t, countRows(team, "leave_requests"))
}

func TestDecision_NotifiesOwner(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	team.CreateApprovedLeave(team.Employee, apitest.Leave{})
	team.Reject(team.Manager, team.CreateLeave(team.Employee, apitest.Leave{StartDate: "2027-06-08"}).ID, "Busy")
	team.CreateApprovedClaim(team.Employee, apitest.Claim{})
	team.Reject(team.Manager, team.CreateClaim(team.Employee, apitest.Claim{}).ID, "Private")

	assert.Equal(t, []string{"claim_rejected", "claim_approved", "leave_rejected", "leave_approved"}, listKinds(team, team.Employee))
}

func TestDecision_MarksWaitingNotificationOfOtherApproverAsRead(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	request := team.CreateLeave(team.Employee, apitest.Leave{})

	team.Approve(team.Admin, request.ID).RequireStatus(http.StatusOK)

	assert.False(t, listNotifications(team, team.Manager)[0].IsUnread)
}

func TestCancellation_NotifiesManager(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := team.CreateApprovedLeave(team.Employee, apitest.Leave{})

	team.Post(team.Employee, "/leave-requests/"+id.String()+"/cancel", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"leave_cancelled", "leave_requested"}, listKinds(team, team.Manager))
}

func TestLeaveOnBehalf_NotifiesOwnerOfRecordingAndCancellation(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	body := map[string]any{"startDate": "2027-06-07", "endDate": "2027-06-07", "reason": "Asked by phone"}

	recorded := apitest.Decode[api.LeaveRequest](team.Post(team.Admin, "/allowances/"+team.Employee.ID.String()+"/leave-requests", body), http.StatusCreated)
	team.Post(team.Admin, "/leave-requests/"+recorded.ID.String()+"/cancel-on-behalf", map[string]string{"reason": "Mistake"}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"leave_revoked", "leave_recorded"}, listKinds(team, team.Employee))
}

func TestClaim_DraftNotifiesNobody(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	team.CreateClaim(team.Employee, apitest.Claim{IsDraft: true})

	assert.Zero(t, countRows(team, "notifications"))
}

func TestClaim_ReplayAndLaterRevisionAddNoNotification(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	clientID := uuid.New()

	team.CreateClaim(team.Employee, apitest.Claim{ClientID: clientID})
	team.CreateClaim(team.Employee, apitest.Claim{ClientID: clientID})
	team.CreateClaim(team.Employee, apitest.Claim{ClientID: clientID, Revision: 2})

	assert.Equal(t, []string{"claim_submitted"}, listKinds(team, team.Manager))
}

func TestClaim_RepeatedWithdrawalNotifiesManagerOnce(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := team.CreateClaim(team.Employee, apitest.Claim{}).ID

	for range 2 {
		team.Post(team.Employee, "/expenses/"+id.String()+"/withdraw", nil).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, []string{"claim_withdrawn", "claim_submitted"}, listKinds(team, team.Manager))
}

func TestPayment_NotifiesOwner(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	id := team.CreateApprovedClaim(team.Employee, apitest.Claim{})

	team.Post(team.Admin, "/expense-payments", api.ExpenseClaimSelection{ClaimIds: []uuid.UUID{id}}).RequireStatus(http.StatusNoContent)
	team.RunJob(notification.DeliveryJobName)

	assert.Equal(t, []string{"claim_paid", "claim_approved"}, listKinds(team, team.Employee))
}

func TestAnnouncement_WritesOneBatchAndNoNotificationInItsRequest(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	postAnnouncement(team)

	assert.Equal(t, 1, countRows(team, "notification_batches"))
	assert.Zero(t, countRows(team, "notifications"))
}

func TestAnnouncement_ReachesEachActiveColleagueOfItsAuthorOnce(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateEmployee(team.Company, apitest.Employee{Status: db.EmployeeStatusInvited})
	team.CreateEmployee(team.CreateCompany(apitest.Company{}), apitest.Employee{})
	postAnnouncement(team)

	team.RunJob(notification.DeliveryJobName)
	team.RunJob(notification.DeliveryJobName)

	actual := apitest.QueryValue[[]uuid.UUID](team.Server, "SELECT array_agg(employee_id) FROM notifications")
	assert.ElementsMatch(t, []uuid.UUID{team.Manager.ID, team.Employee.ID, team.Colleague.ID}, actual)
}

func TestAnnouncement_DeletionRetractsNotificationsAndMails(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	deliveredPath := postAnnouncement(team)
	team.RunJob(notification.DeliveryJobName)
	queuedPath := postAnnouncement(team)

	team.Send(team.Admin, http.MethodDelete, deliveredPath, nil).RequireStatus(http.StatusNoContent)
	team.Send(team.Admin, http.MethodDelete, queuedPath, nil).RequireStatus(http.StatusNoContent)
	team.RunJob(notification.DeliveryJobName)

	assert.Zero(t, countRows(team, "notifications"))
	assert.Zero(t, countRows(team, "mails"))
}

func TestAnnouncement_ReadingItMarksItsNotificationAsRead(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	path := postAnnouncement(team)
	team.RunJob(notification.DeliveryJobName)

	team.Post(team.Employee, path+"/read", nil).RequireStatus(http.StatusNoContent)

	assert.False(t, listNotifications(team, team.Employee)[0].IsUnread)
}

func TestScheduledSurvey_NotifiesOnlyWhenItOpens(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateSurvey(team.Admin, apitest.Survey{OpensOn: "2027-03-03"})
	team.RunJob(notification.DeliveryJobName)
	require.Empty(t, listKinds(team, team.Employee))

	team.Clock.Advance(48 * time.Hour)
	team.RunJob(survey.ScheduleJobName)
	team.RunJob(notification.DeliveryJobName)

	assert.Equal(t, []string{"survey_opened"}, listKinds(team, team.Employee))
}

func TestSurvey_NotifiesNobodyWhileModuleIsOff(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateSurvey(team.Admin, apitest.Survey{})
	team.Exec(`UPDATE companies SET enabled_modules = '{leave}'`)

	team.RunJob(notification.DeliveryJobName)

	assert.Zero(t, countRows(team, "notifications"))
}

func TestAnonymousAnswer_WritesNoNotificationRow(t *testing.T) {
	const rowVersionsQuery = "SELECT string_agg(xmin::text, ',' ORDER BY sequence) FROM notifications"
	team := apitest.NewTeam(t, apitest.Company{})
	path := team.CreateSurvey(team.Admin, apitest.Survey{})
	team.RunJob(notification.DeliveryJobName)
	expected := apitest.QueryValue[string](team.Server, rowVersionsQuery)

	team.AnswerSurvey(team.Employee, path, api.SurveyAnswer{QuestionID: "rating", Values: []int{4}}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, expected, apitest.QueryValue[string](team.Server, rowVersionsQuery))
}

func TestWhistleReport_NotifiesNobody(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	team.CreateCase(apitest.Report{Recipients: []*apitest.Employee{team.Admin}})

	assert.Zero(t, countRows(team, "notifications")+countRows(team, "notification_batches"))
}
