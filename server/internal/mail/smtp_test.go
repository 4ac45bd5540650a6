package mail

import (
	"net"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/config"
)

func TestSend_TimesOutWhenSMTPServerIsFrozen(t *testing.T) {
	frozenServer, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, frozenServer.Close()) })
	settings := config.SMTP{Host: "127.0.0.1", Port: frozenServer.Addr().(*net.TCPAddr).Port, TLS: "none", From: "hr@example.com"}
	sender, err := newSMTPSender(settings, time.Second)
	require.NoError(t, err)

	err = sender.send(t.Context(), "ada@example.com", layoutData{PrimaryColor: defaultPrimaryColor})

	assert.ErrorIs(t, err, os.ErrDeadlineExceeded)
}

func TestNewSMTPSender_NamesInvalidSetting(t *testing.T) {
	for expected, settings := range map[string]config.SMTP{
		"SMTP_FROM": {Host: "localhost", Port: 587, TLS: "starttls", From: "hr"},
		"SMTP_TLS":  {Host: "localhost", Port: 587, TLS: "yes", From: "hr@example.com"},
	} {
		_, err := newSMTPSender(settings, smtpTimeout)

		assert.ErrorContains(t, err, expected)
	}
}
