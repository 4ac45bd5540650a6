package files

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/db"
)

var errFileUnavailable = apperror.Invalid("file_unavailable", "file is not a pending upload of the caller for this purpose")

// Attach claims a pending file that creator stored for purpose. A file can be attached once.
// Pass the queries of the transaction that stores fileID in its record.
func Attach(ctx context.Context, queries *db.Queries, creator *access.Principal, purpose string, fileID uuid.UUID) error {
	rowCount, err := queries.AttachFile(ctx, db.AttachFileParams{
		ID:        fileID,
		CompanyID: creator.CompanyID,
		CreatedBy: creator.EmployeeID,
		Purpose:   purpose,
	})
	if err != nil {
		return fmt.Errorf("attach file: %w", err)
	}
	if rowCount == 0 {
		return errFileUnavailable
	}
	return nil
}

// Release marks files for deletion. Pass the queries of the transaction that removes them from their records.
func Release(ctx context.Context, queries *db.Queries, companyID uuid.UUID, fileIDs ...uuid.UUID) error {
	if err := queries.ReleaseFiles(ctx, db.ReleaseFilesParams{CompanyID: companyID, Ids: fileIDs}); err != nil {
		return fmt.Errorf("release files: %w", err)
	}
	return nil
}

// Replace releases previousID and attaches nextID, unless they are the same file. Either can be nil.
func Replace(ctx context.Context, queries *db.Queries, creator *access.Principal, purpose string, previousID, nextID *uuid.UUID) error {
	if previousID != nil && nextID != nil && *previousID == *nextID {
		return nil
	}
	if previousID != nil {
		if err := Release(ctx, queries, creator.CompanyID, *previousID); err != nil {
			return err
		}
	}
	if nextID == nil {
		return nil
	}
	return Attach(ctx, queries, creator, purpose, *nextID)
}
