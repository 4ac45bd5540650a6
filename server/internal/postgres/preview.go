package postgres

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/db"
)

var errPreviewComplete = errors.New("preview is complete")

// RunOrPreview is RunInTransaction that rolls back if isPreview. A preview thereby runs the same
// statements as the change that it describes, and cannot disagree with it.
func RunOrPreview(ctx context.Context, pool *pgxpool.Pool, isPreview bool, run func(queries *db.Queries) error) error {
	err := RunInTransaction(ctx, pool, func(queries *db.Queries) error {
		if err := run(queries); err != nil || !isPreview {
			return err
		}
		return errPreviewComplete
	})
	if errors.Is(err, errPreviewComplete) {
		return nil
	}
	return err
}
