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

// assertBackupRestores runs the commands of "Backup and restore" in docs/operations.md.
func assertBackupRestores(t *testing.T, d *deployment, c *company, entries ledger) {
	t.Helper()
	d.runPostgresTool("pg_dump", "--format=custom", "--file=staffnook.dump", d.buildDatabaseURL("postgres"))
	d.runPostgresTool("createdb", "--maintenance-db="+d.buildDatabaseURL("postgres"), "restored")
	d.runPostgresTool("pg_restore", "--no-owner", "--exit-on-error", "--dbname="+d.buildDatabaseURL("restored"), "staffnook.dump")
	_, url := d.startInstance("restored")
	pool, err := pgxpool.New(t.Context(), d.buildDatabaseURL("restored"))
	require.NoError(t, err)
	defer pool.Close()

	assertWritesStoredOnce(t, pool, entries)

	credentials := object{"email": founderEmail, "password": c.password}
	tokens := decodeBody[api.Tokens](requireSuccess(t, client{url: url}.send(http.MethodPost, "/auth/login", credentials)))
	var claimID string
	require.NoError(t, pool.QueryRow(t.Context(), `SELECT id::text FROM expense_claims WHERE receipt_id IS NOT NULL LIMIT 1`).Scan(&claimID))
	admin := client{url: url, accessToken: tokens.AccessToken}
	link := decodeBody[api.FileLink](requireSuccess(t, admin.send(http.MethodGet, "/expenses/"+claimID+"/receipt-link", nil)))
	assert.Equal(t, http.StatusOK, readStatus(link.URL))
}
