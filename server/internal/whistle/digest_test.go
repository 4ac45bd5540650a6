package whistle_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/apitest"
	"staffnook/server/internal/whistle"
)

func (f fixture) listQueuedAddresses() []string {
	return apitest.QueryValue[[]string](f.Server, `SELECT array_agg(e.email) FROM mails JOIN employees e ON e.id = mails.employee_id`)
}

func TestDigest_HasCountsAndDueDatesOnly(t *testing.T) {
	f := newFixture(t)

	f.RunJob(whistle.DigestJob)

	text := f.WaitForMail(f.Admin.Email).Text
	assert.Contains(t, text, "New cases: 1. The next confirmation of receipt is due by 8 March 2027.")
	assert.Contains(t, text, "Open cases: 1. The next outcome is due by 1 June 2027.")
	assert.NotRegexp(t, "guard|safety|"+f.Case.CaseCode+"|"+f.Case.ID.String(), text)
}

func TestDigest_OmitsNewCasesOnceAcknowledged(t *testing.T) {
	f := newFixture(t)
	f.setStatus("investigating")

	f.RunJob(whistle.DigestJob)

	assert.NotContains(t, f.WaitForMail(f.Admin.Email).Text, "New cases")
}

func TestDigest_GoesToEachRecipientOnceADay(t *testing.T) {
	f := newFixture(t)

	f.RunJob(whistle.DigestJob)
	f.RunJob(whistle.DigestJob)
	f.Clock.Advance(24 * time.Hour)
	f.RunJob(whistle.DigestJob)

	assert.Equal(t, []string{f.Admin.Email, f.Admin.Email}, f.listQueuedAddresses())
}

func TestDigest_IsNotSentWithoutOpenCase(t *testing.T) {
	f := newFixture(t)
	f.setStatus("closed")

	f.RunJob(whistle.DigestJob)

	assert.Empty(t, f.listQueuedAddresses())
}
