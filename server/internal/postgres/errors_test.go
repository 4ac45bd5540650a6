package postgres_test

import (
	"fmt"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/postgres"
)

// pgx returns this for a statement that is in flight when PostgreSQL crashes.
func TestIsTransient_AcceptsClosedConnection(t *testing.T) {
	assert.True(t, postgres.IsTransient(fmt.Errorf("create claim: %w", pgconn.ErrConnClosed)))
}
