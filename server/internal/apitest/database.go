package apitest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/postgres"
	"staffnook/server/migrations"
)

const defaultDatabaseURL = "postgres://localhost:5432/postgres?sslmode=disable"

// CreateDatabase returns the URL of a new, migrated database on the server at DATABASE_URL.
// It is dropped when the test passes, and kept for inspection when it fails.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	require.NoError(t, err, "parse DATABASE_URL")
	connection, err := pgconn.ParseConfig(serverURL.String())
	require.NoError(t, err, "parse DATABASE_URL")

	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx",
		Host:       connection.Host,
		Port:       strconv.Itoa(int(connection.Port)),
		User:       connection.User,
		Password:   connection.Password,
		// The database that DATABASE_URL names may not exist yet.
		Database:                  "postgres",
		Options:                   serverURL.RawQuery,
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// migrator builds pgtestdb's template with the production migrate function.
type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(_ context.Context, _ *sql.DB, template pgtestdb.Config) error {
	return postgres.Migrate(template.URL())
}
