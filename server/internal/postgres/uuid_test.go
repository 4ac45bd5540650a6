package postgres_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/apitest"
	"staffnook/server/internal/postgres"
)

func assertRoundTrip[T any](t *testing.T, statement string, expected T) {
	t.Helper()
	pool, err := postgres.Open(t.Context(), apitest.CreateDatabase(t))
	require.NoError(t, err)
	defer pool.Close()

	var actual T
	require.NoError(t, pool.QueryRow(t.Context(), statement, expected).Scan(&actual))
	assert.Equal(t, expected, actual)
}

func TestOpen_RoundTripsUUID(t *testing.T) {
	t.Parallel()
	assertRoundTrip(t, "SELECT $1::uuid", uuid.New())
}

func TestOpen_RoundTripsOptionalUUID(t *testing.T) {
	t.Parallel()
	assertRoundTrip(t, "SELECT $1::uuid", new(uuid.New()))
}

func TestOpen_RoundTripsNullUUID(t *testing.T) {
	t.Parallel()
	assertRoundTrip[*uuid.UUID](t, "SELECT $1::uuid", nil)
}

func TestOpen_RoundTripsUUIDArray(t *testing.T) {
	t.Parallel()
	assertRoundTrip(t, "SELECT $1::uuid[]", []uuid.UUID{uuid.New(), uuid.New()})
}
