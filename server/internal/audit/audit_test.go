package audit_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/apitest"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/db"
	"staffnook/server/internal/postgres"
)

var testEntry = audit.Entry{Action: "module.disabled", Details: map[string]string{"module": "surveys"}}

func TestRecord_StoresActorAndDetails(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	actor := server.CreateEmployee(server.CreateCompany(apitest.Company{}), apitest.Employee{})

	require.NoError(t, audit.Record(t.Context(), db.New(server.Pool), actor.BuildPrincipal(), testEntry))

	assert.Equal(t, actor.ID, apitest.QueryValue[uuid.UUID](server, `SELECT actor_id FROM audit_entries WHERE details->>'module' = 'surveys'`))
}

func TestRecord_RollsBackWithCallersTransaction(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	company := server.CreateCompany(apitest.Company{})
	errChangeRefused := errors.New("change refused")

	err := postgres.RunInTransaction(t.Context(), server.Pool, func(queries *db.Queries) error {
		require.NoError(t, audit.RecordWithoutActor(t.Context(), queries, company.ID, testEntry))
		return errChangeRefused
	})

	require.ErrorIs(t, err, errChangeRefused)
	assert.Zero(t, apitest.QueryValue[int](server, `SELECT count(*) FROM audit_entries`))
}

func TestAuditEntries_RefuseChanges(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, statement := range []string{`UPDATE audit_entries SET action = ''`, `DELETE FROM audit_entries`, `TRUNCATE audit_entries`} {
		_, err := server.Pool.Exec(t.Context(), statement)

		assert.ErrorContains(t, err, "append-only", statement)
	}
}
