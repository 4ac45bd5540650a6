package whistle_test

import (
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/ratelimit"
)

func TestLookUpCase_ShowsMessagesInOrderWithoutNotesOrHistory(t *testing.T) {
	f := newFixture(t)
	f.createMessage(api.NewCaseMessage{Body: "Which nights?"})
	f.createMessage(api.NewCaseMessage{Body: "Check the rota.", IsInternal: true})
	f.setStatus("investigating")
	f.sendReply("Tuesdays.").RequireStatus(http.StatusOK)

	messages := f.lookUpCase().Messages

	require.Len(t, messages, 2)
	assert.Equal(t, []any{true, "Which nights?", false, "Tuesdays."}, []any{messages[0].FromHr, messages[0].Body, messages[1].FromHr, messages[1].Body})
}

func TestLookUpCase_IgnoresCaseAndSpaces(t *testing.T) {
	f := newFixture(t)
	code, pin := strings.ToLower(f.Case.CaseCode), f.Case.Pin

	f.sendLookup(code[:4]+" "+code[4:], " "+pin[:4]+" "+pin[4:]).RequireStatus(http.StatusOK)
}

func TestReplyToCase_WorksWhileModuleIsOff(t *testing.T) {
	f := newFixture(t)
	f.disableModule()

	f.sendReply("Any news?").RequireStatus(http.StatusOK)

	assert.Len(t, f.lookUpCase().Messages, 1)
}

func TestReplyToCase_Returns409WhenClosed(t *testing.T) {
	f := newFixture(t)
	f.setStatus("closed")

	f.sendReply("Any news?").RequireError(http.StatusConflict, "case_closed")
}

func TestReplyToCase_Returns409After500Entries(t *testing.T) {
	f := newFixture(t)
	f.sendReply("First.").RequireStatus(http.StatusOK)
	f.Exec(`UPDATE case_messages SET sequence = 500`)

	f.sendReply("Another.").RequireError(http.StatusConflict, "thread_full")
}

func TestReplyToCase_SharesLockWithLookup(t *testing.T) {
	f := newFixture(t)
	f.sendWrongPINs(5)

	f.sendReply("Any news?").RequireError(http.StatusTooManyRequests, "too_many_attempts")
}

func TestLookUpCase_RefusesCorrectPINFor15MinutesAfterFiveWrong(t *testing.T) {
	f := newFixture(t)
	f.sendWrongPINs(5)
	f.Clock.Advance(14 * time.Minute)

	actual := f.sendLookup(f.Case.CaseCode, f.Case.Pin).RequireError(http.StatusTooManyRequests, "too_many_attempts")

	assert.Equal(t, new(60), actual.RetryAfterSeconds)
}

func TestLookUpCase_StartsAtZeroAfterLockExpires(t *testing.T) {
	f := newFixture(t)
	f.sendWrongPINs(5)
	f.Clock.Advance(15 * time.Minute)

	f.sendWrongPINs(4)

	assert.Equal(t, api.CaseStatusReceived, f.lookUpCase().Status)
}

func TestLookUpCase_CountsEverySpellingOfCodeTogether(t *testing.T) {
	f := newFixture(t)
	f.sendWrongPINs(5)

	f.sendLookup(" "+strings.ToLower(f.Case.CaseCode), wrongPIN).RequireStatus(http.StatusTooManyRequests)
}

func TestLookUpCase_NeverLocksAfterTenCorrectPINs(t *testing.T) {
	f := newFixture(t)

	for range 10 {
		f.sendLookup(f.Case.CaseCode, f.Case.Pin).RequireStatus(http.StatusOK)
	}
}

func TestLookUpCase_NeverLocksAfterFourWrongOneCorrectFourWrong(t *testing.T) {
	f := newFixture(t)
	f.sendWrongPINs(4)
	f.lookUpCase()
	f.sendWrongPINs(4)

	f.sendLookup(f.Case.CaseCode, f.Case.Pin).RequireStatus(http.StatusOK)
}

// Only a comparison gives 404; the limiter's refusal is 429.
func TestLookUpCase_ComparesFiveOfTwentyParallelWrongPINs(t *testing.T) {
	f := newFixture(t)
	var comparedCount atomic.Int32
	var group sync.WaitGroup

	for range 20 {
		group.Go(func() {
			if f.sendLookup(f.Case.CaseCode, wrongPIN).Status != http.StatusTooManyRequests {
				comparedCount.Add(1)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, 5, comparedCount.Load())
}

func TestLookUpCase_AnswersKnownAndUnknownCodesIdentically(t *testing.T) {
	f := newFixture(t)

	for attempt := range 7 {
		known, unknown := f.sendLookup(f.Case.CaseCode, wrongPIN), f.sendLookup("ZZZZZZZZ", wrongPIN)

		known.Header.Del("Date")
		unknown.Header.Del("Date")
		assert.Equal(t, known, unknown, "attempt %d", attempt)
	}
}

func TestAttemptCounter_IsDeletedOnceLockHasExpired(t *testing.T) {
	f := newFixture(t)
	f.sendWrongPINs(5)
	f.Clock.Advance(15 * time.Minute)

	f.RunJob(ratelimit.DeleteExpiredJob)

	assert.Zero(t, apitest.QueryValue[int](f.Server, `SELECT count(*) FROM attempt_counters`))
}
