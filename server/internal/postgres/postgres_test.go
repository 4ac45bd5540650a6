package postgres_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/apitest"
	"staffnook/server/internal/postgres"
)

func TestMigrate_AcceptsPoolSizeInURL(t *testing.T) {
	t.Parallel()
	databaseURL, err := url.Parse(apitest.CreateDatabase(t))
	require.NoError(t, err)
	query := databaseURL.Query()
	query.Set("pool_max_conns", "4")
	databaseURL.RawQuery = query.Encode()

	assert.NoError(t, postgres.Migrate(databaseURL.String()))
}

func TestOpen_OmitsPasswordFromError(t *testing.T) {
	t.Parallel()
	_, err := postgres.Open(t.Context(), "postgres://user:se cret@localhost:port/staffnook")

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "cret")
}
