package whistle_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/cursor"
)

func TestListCases_PagesOpenCasesOldestFirst(t *testing.T) {
	f := newFixture(t)
	var latest apitest.Case
	for range cursor.PageSize {
		f.Clock.Advance(24 * time.Hour)
		latest = f.CreateCase(buildReport(f.Team))
	}

	firstPage := f.listCases(f.Admin, "status=received")
	secondPage := f.listCases(f.Admin, "status=received&cursor="+*firstPage.NextCursor)

	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, []any{f.Case.ID, latest.ID}, []any{firstPage.Items[0].ID, secondPage.Items[0].ID})
}

func TestListCases_CountsByStatus(t *testing.T) {
	f := newFixture(t)
	f.CreateCase(buildReport(f.Team))
	f.setStatus("closed")

	assert.Equal(t, api.CaseCounts{Received: 1, Closed: 1}, f.listCases(f.Admin, "status=closed").Counts)
}

func TestListCases_FlagsReplyUntilHRAnswers(t *testing.T) {
	f := newFixture(t)
	f.sendReply("Any news?").RequireStatus(http.StatusOK)
	require.True(t, f.listCases(f.Admin, "status=received").Items[0].HasUnansweredReply)

	f.createMessage(api.NewCaseMessage{Body: "Soon."})

	assert.False(t, f.listCases(f.Admin, "status=received").Items[0].HasUnansweredReply)
}

func TestCreateCaseMessage_ReplyAcknowledgesCase(t *testing.T) {
	f := newFixture(t)

	f.createMessage(api.NewCaseMessage{Body: "Thank you."})

	assert.Zero(t, f.GetHome(f.Admin).Badges.Cases)
}

func TestCreateCaseMessage_NoteLeavesCaseNew(t *testing.T) {
	f := newFixture(t)

	f.createMessage(api.NewCaseMessage{Body: "Check the rota.", IsInternal: true})

	assert.Equal(t, 1, f.GetHome(f.Admin).Badges.Cases)
}

func TestSetCaseStatus_RecordsRepeatedChangeOnce(t *testing.T) {
	f := newFixture(t)

	f.setStatus("investigating")
	f.setStatus("investigating")

	entries := f.getCase(f.Admin).Entries
	require.Len(t, entries, 1)
	assert.Equal(t, new(api.CaseStatusInvestigating), entries[0].NewStatus)
}

func TestSetCaseStatus_NotifiesRecipientsOnly(t *testing.T) {
	f := newFixture(t)
	recipient, excluded := f.Subscribe(f.Admin), f.Subscribe(f.OtherAdmin)

	f.setStatus("investigating")

	assert.Equal(t, []string{"cases"}, recipient.ReadTopics())
	assert.Empty(t, excluded.ReadTopics())
}

func TestCaseChanges_StayOutOfAuditLog(t *testing.T) {
	f := newFixture(t)

	f.createMessage(api.NewCaseMessage{Body: "Thank you."})
	f.setStatus("closed")

	assert.Zero(t, apitest.QueryValue[int](f.Server, `SELECT count(*) FROM audit_entries`))
}

func TestDeleteCase_Returns409WhileOpen(t *testing.T) {
	f := newFixture(t)

	f.Send(f.Admin, http.MethodDelete, f.Case.Path, nil).RequireError(http.StatusConflict, "case_open")
}

func TestDeleteCase_DeletesEveryRowOfClosedCase(t *testing.T) {
	f := newFixture(t, apitest.BuildJPEG(t, 8, 8))
	f.setStatus("closed")

	f.Send(f.Admin, http.MethodDelete, f.Case.Path, nil).RequireStatus(http.StatusNoContent)

	for table, rows := range dumpTables(f.Server) {
		assert.NotContains(t, rows, f.Case.ID.String(), table)
	}
}
