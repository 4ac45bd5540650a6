package mail_test

import (
	"errors"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/db"
	"staffnook/server/internal/mail"
	"staffnook/server/internal/postgres"
)

const (
	// testKind has one placeholder, {newEmail}, and no link.
	testKind     = "email-changed"
	waitTimeout  = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

func startServerWithMail(t *testing.T, company apitest.Company, param string) (*apitest.Server, *apitest.Employee) {
	t.Helper()
	server := apitest.NewServer(t)
	employee := server.CreateEmployee(server.CreateCompany(company), apitest.Employee{})
	message := mail.Message{Kind: testKind, EmployeeID: employee.ID, Params: map[string]string{"newEmail": param}}
	require.NoError(t, mail.Queue(t.Context(), db.New(server.Pool), message))
	return server, employee
}

func TestQueue_SendsNothingWhenTransactionRollsBack(t *testing.T) {
	server := apitest.NewServer(t)
	errRollback := errors.New("roll back")

	err := postgres.RunInTransaction(t.Context(), server.Pool, func(queries *db.Queries) error {
		require.NoError(t, mail.Queue(t.Context(), queries, mail.Message{Kind: testKind, Address: "ada@example.com"}))
		return errRollback
	})

	require.ErrorIs(t, err, errRollback)
	assert.Empty(t, server.DeliverMails())
}

func TestMailer_SendsEachMailOnceWithSeveralInstances(t *testing.T) {
	server := apitest.NewServer(t, map[string]string{"WORKERS_ENABLED": "true"})
	server.StartSecondInstance()
	var messages []mail.Message
	var expected, actual []string
	for index := range 30 {
		expected = append(expected, fmt.Sprintf("%d@example.com", index))
		messages = append(messages, mail.Message{Kind: testKind, Address: expected[index]})
	}

	require.NoError(t, mail.Queue(t.Context(), db.New(server.Pool), messages...))

	for _, sent := range server.DeliverMails() {
		actual = append(actual, sent.To)
	}
	assert.ElementsMatch(t, expected, actual)
}

func TestMailer_DeliversMailRequestedWhileRedisWasDown(t *testing.T) {
	server := apitest.NewServer(t, map[string]string{"WORKERS_ENABLED": "true"})
	employee := server.CreateAccount(apitest.Employee{})
	server.Redis.Close()
	server.Post(nil, "/auth/magic-link", api.EmailInput{Email: employee.Email}).RequireStatus(http.StatusAccepted)
	waitUntilLogged(t, server, `msg="job not scheduled" job=`+mail.EnqueueDueJob)

	require.NoError(t, server.Redis.Restart())

	// Not WaitForMail, which would enqueue the mail itself.
	assert.Eventually(t, func() bool { return len(server.SMTP.ListMails()) == 1 }, waitTimeout, pollInterval)
}

func TestMailer_DeliversMailWhoseTaskRedisLost(t *testing.T) {
	server, _ := startServerWithMail(t, apitest.Company{}, "")
	server.RunJob(mail.EnqueueDueJob)
	server.Redis.FlushAll()

	server.Exec(`UPDATE mails SET enqueued_at = enqueued_at - interval '1 minute'`)

	assert.Len(t, server.DeliverMails(), 1)
}

func TestMailer_RetriesTemporarySMTPFailure(t *testing.T) {
	server, _ := startServerWithMail(t, apitest.Company{}, "")
	server.SMTP.RefuseRecipients(451)
	waitUntilLogged(t, server, "SMTP code 451")

	server.SMTP.RefuseRecipients(0)

	assert.Len(t, server.DeliverMails(), 1)
}

func TestMailer_DeliversMailQueuedWhileSMTPWasDown(t *testing.T) {
	server, _ := startServerWithMail(t, apitest.Company{}, "")
	server.SMTP.DropConnections(true)
	waitUntilLogged(t, server, "dial failed")

	server.SMTP.DropConnections(false)

	assert.Len(t, server.DeliverMails(), 1)
}

func TestMailer_StopsAfterRecipientIsRejected(t *testing.T) {
	server, _ := startServerWithMail(t, apitest.Company{}, "")
	server.SMTP.RefuseRecipients(550)

	assert.Empty(t, server.DeliverMails())

	assert.Equal(t, 1, apitest.QueryValue[int](server, `SELECT attempt_count FROM mails WHERE failed_at IS NOT NULL`))
}

func TestMailer_OmitsRecipientFromLog(t *testing.T) {
	server, employee := startServerWithMail(t, apitest.Company{}, "")
	server.SMTP.RefuseRecipients(550)

	waitUntilLogged(t, server, "rejected the recipient")

	assert.NotContains(t, server.ReadLog(), employee.Email)
}

func TestMailer_DiscardsMailToEmployeeWhoLeft(t *testing.T) {
	server, _ := startServerWithMail(t, apitest.Company{}, "")

	server.Exec(`UPDATE employees SET status = 'left'`)

	assert.Empty(t, server.DeliverMails())
}

func TestLayout_KeepsUserTextAsText(t *testing.T) {
	server, employee := startServerWithMail(t, apitest.Company{}, "<b>{company}</b>")

	actual := server.WaitForMail(employee.Email)

	assert.Contains(t, actual.HTML, "&lt;b&gt;{company}&lt;/b&gt;")
	assert.Contains(t, actual.Text, "<b>{company}</b>")
}

func TestLayout_KeepsHeadersIntactForUnusualCompanyName(t *testing.T) {
	server, employee := startServerWithMail(t, apitest.Company{Name: "Müller\\ \"Söhne\"\r\nBcc: x"}, "")

	actual := server.WaitForMail(employee.Email)

	assert.Equal(t, `Müller "Söhne" Bcc: x`, actual.FromName)
	assert.Equal(t, `Your email for Müller\ "Söhne" Bcc: x has changed`, actual.Subject)
}

func TestLayout_UsesCompanyColorWithContrastingText(t *testing.T) {
	for primaryColor, expectedTextColor := range map[string]string{"#0A7F5A": "#FFFFFF", "#FFD45C": "#000000"} {
		server, employee := startServerWithMail(t, apitest.Company{}, "")
		server.Exec(`UPDATE companies SET primary_color = $1`, primaryColor)

		assert.Contains(t, server.WaitForMail(employee.Email).HTML, "background:"+primaryColor+";color:"+expectedTextColor)
	}
}

func waitUntilLogged(t *testing.T, server *apitest.Server, text string) {
	t.Helper()
	server.StartWorkers()
	require.Eventually(t, func() bool { return strings.Contains(server.ReadLog(), text) }, waitTimeout, pollInterval)
}
