package whistle

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"staffnook/server/internal/postgres"
)

var encryptedColumnsByTable = map[string]string{
	"whistle_cases": "description",
	"case_messages": "body",
	"case_photos":   "content",
}

// reencryptRows moves every value to the current key, after which the operator can remove the older keys.
func (h *Handler) reencryptRows(ctx context.Context) error {
	for table, column := range encryptedColumnsByTable {
		if err := h.reencryptColumn(ctx, table, column); err != nil {
			return fmt.Errorf("re-encrypt %s.%s: %w", table, column, err)
		}
	}
	return nil
}

// reencryptColumn holds one value in memory at a time, since a photo has up to 1 MB.
func (h *Handler) reencryptColumn(ctx context.Context, table, column string) error {
	listSQL := fmt.Sprintf(`SELECT id FROM %s WHERE get_byte(substr(%s, 1, 1), 0) <> $1`, table, column)
	selectSQL := fmt.Sprintf(`SELECT %s FROM %s WHERE id = $1`, column, table)
	updateSQL := fmt.Sprintf(`UPDATE %s SET %s = $2 WHERE id = $1`, table, column)

	rows, _ := h.pool.Query(ctx, listSQL, int(h.keyring.CurrentKeyID())) // CollectRows returns the error.
	rowIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return err
	}
	for _, rowID := range rowIDs {
		var ciphertext []byte
		err := h.pool.QueryRow(ctx, selectSQL, rowID).Scan(&ciphertext)
		if postgres.IsNoRows(err) {
			continue // The case was deleted meanwhile.
		}
		if err != nil {
			return err
		}
		plaintext, err := h.keyring.Decrypt(rowID, ciphertext)
		if err != nil {
			return err
		}
		if _, err := h.pool.Exec(ctx, updateSQL, rowID, h.keyring.Encrypt(rowID, plaintext)); err != nil {
			return err
		}
	}
	return nil
}
