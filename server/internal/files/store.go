// Package files tracks the objects in S3. A file is stored first, attached to a record in that record's
// transaction, and deleted by a job if it is never attached or is later released.
package files

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/db"
	"staffnook/server/internal/storage"
)

// CleanupJobName is the periodic job that runs Store.DeleteUnused.
const CleanupJobName = "files:delete-unused"

const (
	// A phone can go offline between uploading a receipt and sending its claim.
	pendingLifetime = 7 * 24 * time.Hour
	exportPurpose   = "export"
)

// Content is the data of a new file. Reader can be a bytes.Reader or, for a large file, a temporary os.File.
type Content struct {
	Type      string
	Reader    io.ReadSeeker
	SizeBytes int64
}

// NewContent returns the Content of an in-memory file.
func NewContent(contentType string, data []byte) Content {
	return Content{Type: contentType, Reader: bytes.NewReader(data), SizeBytes: int64(len(data))}
}

// Store saves, reads and links to files. It does not check access: callers take file ids only from
// records that the principal may read.
type Store struct {
	queries *db.Queries
	bucket  *storage.Bucket
	now     func() time.Time
}

// NewStore returns a Store that keeps rows in pool and objects in bucket.
func NewStore(pool *pgxpool.Pool, bucket *storage.Bucket, now func() time.Time) *Store {
	return &Store{queries: db.New(pool), bucket: bucket, now: now}
}

// Save stores a pending file that only creator can attach, and only for purpose. Call it outside a transaction.
func (s *Store) Save(ctx context.Context, creator *access.Principal, purpose string, content Content) (uuid.UUID, error) {
	return s.savePending(ctx, creator, purpose, content, pendingLifetime)
}

// Export stores a generated CSV or ZIP, and returns a link that downloads it as downloadName.
// The file is deleted after the link has expired.
func (s *Store) Export(ctx context.Context, creator *access.Principal, downloadName string, content Content) (api.FileLink, error) {
	// The extra hour covers storing the file, and a slow download that starts just before the link expires.
	fileID, err := s.savePending(ctx, creator, exportPurpose, content, storage.LinkLifetime+time.Hour)
	if err != nil {
		return api.FileLink{}, err
	}
	return s.CreateDownloadLink(ctx, creator.CompanyID, fileID, downloadName)
}

// Read returns the content of a file.
func (s *Store) Read(ctx context.Context, companyID, fileID uuid.UUID) ([]byte, error) {
	return s.bucket.Get(ctx, BuildObjectKey(companyID, fileID))
}

// Copy streams a file of sizeBytes to destination. Use it for a file that is too large to hold in memory.
func (s *Store) Copy(ctx context.Context, companyID, fileID uuid.UUID, sizeBytes int64, destination io.Writer) error {
	return s.bucket.Copy(ctx, BuildObjectKey(companyID, fileID), sizeBytes, destination)
}

// CreateViewLink returns a 5-minute link that shows a file. It makes no query and no network call.
func (s *Store) CreateViewLink(ctx context.Context, companyID, fileID uuid.UUID) (api.FileLink, error) {
	return s.CreateDownloadLink(ctx, companyID, fileID, "")
}

// CreateDownloadLink returns a 5-minute link that saves a file as downloadName.
func (s *Store) CreateDownloadLink(ctx context.Context, companyID, fileID uuid.UUID, downloadName string) (api.FileLink, error) {
	url, err := s.bucket.Presign(ctx, BuildObjectKey(companyID, fileID), downloadName)
	if err != nil {
		return api.FileLink{}, err
	}
	return api.FileLink{URL: url, ExpiresAt: s.now().Add(storage.LinkLifetime).UTC()}, nil
}

// DeleteUnused deletes released files, and pending files that have expired.
func (s *Store) DeleteUnused(ctx context.Context) error {
	// Releasing first means that a concurrent Attach either wins or fails, and never gets a deleted object.
	if err := s.queries.ReleaseExpiredFiles(ctx, s.now()); err != nil {
		return fmt.Errorf("release expired files: %w", err)
	}
	var (
		afterID   uuid.UUID
		rowErrors []error
	)
	for {
		released, err := s.queries.ListReleasedFiles(ctx, afterID)
		if err != nil {
			return fmt.Errorf("list released files: %w", err)
		}
		if len(released) == 0 {
			return errors.Join(rowErrors...)
		}
		for _, file := range released {
			if err := s.bucket.Delete(ctx, BuildObjectKey(file.CompanyID, file.ID)); err != nil {
				return err
			}
			// A row that a foreign key still references must not block the remaining files.
			if err := s.queries.DeleteFile(ctx, file.ID); err != nil {
				rowErrors = append(rowErrors, fmt.Errorf("delete file %s: %w", file.ID, err))
			}
			afterID = file.ID
		}
	}
}

func (s *Store) savePending(ctx context.Context, creator *access.Principal, purpose string, content Content, lifetime time.Duration) (uuid.UUID, error) {
	fileID, err := s.queries.CreateFile(ctx, db.CreateFileParams{
		CompanyID:   creator.CompanyID,
		CreatedBy:   creator.EmployeeID,
		Purpose:     purpose,
		ContentType: content.Type,
		SizeBytes:   content.SizeBytes,
		ExpiresAt:   s.now().Add(lifetime),
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("create file: %w", err)
	}
	if err := s.bucket.Put(ctx, BuildObjectKey(creator.CompanyID, fileID), content.Type, content.Reader, content.SizeBytes); err != nil {
		return uuid.Nil, err
	}
	return fileID, nil
}

// BuildObjectKey returns the S3 key of a file.
func BuildObjectKey(companyID, fileID uuid.UUID) string {
	return companyID.String() + "/" + fileID.String()
}
