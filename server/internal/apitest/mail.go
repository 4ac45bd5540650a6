package apitest

import (
	"regexp"
	"slices"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/fakes"
	"staffnook/server/internal/mail"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 50 * time.Millisecond
)

var linkCodePattern = regexp.MustCompile(`/link/[a-z-]+#([0-9A-Z-]+)`)

// MailServices are the fakes behind mail and jobs. A test can make either fail.
type MailServices struct {
	Redis *fakes.Redis
	SMTP  *fakes.SMTP

	startWorkers       sync.Once
	readCountByAddress map[string]int
}

// startMailServices starts the fakes and adds their settings to environment.
func startMailServices(t testing.TB, environment map[string]string) *MailServices {
	t.Helper()
	redis, err := fakes.StartRedis()
	require.NoError(t, err)
	t.Cleanup(redis.Close)
	smtp, err := fakes.StartSMTP(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, smtp.Close()) })

	environment["REDIS_URL"] = redis.URL
	environment["SMTP_HOST"] = smtp.Host
	environment["SMTP_PORT"] = strconv.Itoa(smtp.Port)
	environment["SMTP_TLS"] = "none"
	environment["SMTP_FROM"] = "no-reply@example.com"
	// Most tests need no worker; StartWorkers adds one for those that do.
	environment["WORKERS_ENABLED"] = "false"
	return &MailServices{Redis: redis, SMTP: smtp, readCountByAddress: map[string]int{}}
}

// StartWorkers starts, once, an instance that runs tasks and periodic jobs.
func (s *Server) StartWorkers() {
	s.t.Helper()
	s.startWorkers.Do(func() {
		instance := *s
		instance.Settings.WorkersEnabled = true
		instance.start()
	})
}

// RunJob runs a periodic or daily job to completion, at the clock's current time.
func (s *Server) RunJob(name string) {
	s.t.Helper()
	require.NoError(s.t, s.app.RunJob(s.t.Context(), name))
}

// WaitUntil polls isDone while the workers deliver mail, and stops the test on timeout.
func (s *Server) WaitUntil(description string, isDone func() bool) {
	s.t.Helper()
	s.StartWorkers()
	for deadline := time.Now().Add(waitTimeout); !isDone(); time.Sleep(pollInterval) {
		require.True(s.t, time.Now().Before(deadline), "timed out waiting until %s", description)
		s.RunJob(mail.EnqueueDueJob)
	}
}

// DeliverMails waits until no mail is pending, and returns all that have been sent.
func (s *Server) DeliverMails() []fakes.Mail {
	s.t.Helper()
	s.WaitUntil("no mail is pending", func() bool {
		return QueryValue[int](s, `SELECT count(*) FROM mails WHERE failed_at IS NULL`) == 0
	})
	return s.SMTP.ListMails()
}

// WaitForMail returns the oldest mail to address that it has not returned before.
func (s *Server) WaitForMail(address string) fakes.Mail {
	s.t.Helper()
	var mails []fakes.Mail
	index := s.readCountByAddress[address]
	s.WaitUntil("a mail reaches "+address, func() bool {
		mails = slices.DeleteFunc(s.SMTP.ListMails(), func(sent fakes.Mail) bool { return sent.To != address })
		return len(mails) > index
	})
	s.readCountByAddress[address]++
	return mails[index]
}

// WaitForLinkCode is WaitForMail that returns the code in the mail's link.
func (s *Server) WaitForLinkCode(address string) string {
	s.t.Helper()
	text := s.WaitForMail(address).Text
	match := linkCodePattern.FindStringSubmatch(text)
	require.NotNil(s.t, match, "mail has no link code: %s", text)
	return match[1]
}
