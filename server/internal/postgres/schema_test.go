package postgres_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/apitest"
)

// An index serves a foreign key if it starts with the key's last column or with both of its columns,
// and leaves out no row but those with NULL. Companies are never deleted.
const unindexedForeignKeysSQL = `
SELECT ARRAY(
    SELECT c.conname::text FROM pg_constraint c
    WHERE c.contype = 'f' AND c.confrelid <> 'companies'::regclass AND NOT EXISTS (
        SELECT FROM pg_index i
        WHERE i.indrelid = c.conrelid
          AND (i.indkey[0] = c.conkey[cardinality(c.conkey)] OR ARRAY[i.indkey[0], i.indkey[1]] = c.conkey)
          AND (i.indpred IS NULL OR pg_get_expr(i.indpred, i.indrelid) ~ '^\(\w+ IS NOT NULL\)$')))`

// Without an index, deleting a referenced row scans the referencing table.
func TestMigrate_IndexesEveryForeignKey(t *testing.T) {
	assert.Empty(t, apitest.QueryValue[[]string](apitest.NewServer(t), unindexedForeignKeysSQL))
}
