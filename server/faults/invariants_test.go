//go:build faults

package faults

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
)

// A mail whose worker was killed is retried after 90 s, and one whose task was lost after a minute.
const mailTimeout = 3 * time.Minute

// The load repeats a write until it is answered and decides each one, so the rows must equal the ledger.
func assertWritesStoredOnce(t *testing.T, pool *pgxpool.Pool, entries ledger) {
	t.Helper()
	rows, err := pool.Query(t.Context(), `SELECT id, status::text FROM leave_requests UNION ALL SELECT id, status::text FROM expense_claims`)
	require.NoError(t, err)
	var (
		id     uuid.UUID
		status string
	)
	actual := map[uuid.UUID]string{}
	_, err = pgx.ForEachRow(rows, []any{&id, &status}, func() error {
		actual[id] = status
		return nil
	})
	require.NoError(t, err)

	assert.Len(t, actual, len(entries.leaveIDs)+len(entries.claimIDs))
	assert.Equal(t, entries.statusByID, actual)
}

func assertNoNegativeBalance(t *testing.T, c *company) {
	t.Helper()
	for _, employee := range c.employees {
		list := decodeBody[api.LeaveRequestList](requireSuccess(t, employee.send(http.MethodGet, "/leave-requests", nil)))
		assert.GreaterOrEqual(t, list.Balance.RemainingDays, 0.0)
	}
}

func assertMailArrives(t *testing.T, d *deployment, entries ledger) {
	t.Helper()
	require.NotEmpty(t, entries.invitedEmails)
	waitUntil(t, "every invite has arrived", mailTimeout, func() bool {
		mails := d.smtp.ListMails()
		return !slices.ContainsFunc(entries.invitedEmails, func(email string) bool {
			_, isFound := findMail(mails, email)
			return !isFound
		})
	})
}
