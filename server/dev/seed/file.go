package seed

import (
	"context"

	"github.com/google/uuid"

	"staffnook/server/internal/files"
	"staffnook/server/internal/storage"
)

// insertFile stores an attached file. files.Store cannot, because the company is not committed yet.
func (s *seeder) insertFile(ctx context.Context, creator *Employee, purpose string, content files.Content) (uuid.UUID, error) {
	fileID := uuid.New()
	err := s.exec(ctx, `
		INSERT INTO files (id, company_id, created_by, purpose, content_type, size_bytes, status, expires_at)
		VALUES ($1, $2, $3, $4, $5, $6, 'attached', now())`,
		fileID, s.ID, creator.ID, purpose, content.Type, content.SizeBytes)
	if err != nil {
		return uuid.Nil, err
	}
	bucket := storage.NewBucket(s.Config.S3)
	return fileID, bucket.Put(ctx, files.BuildObjectKey(s.ID, fileID), content.Type, content.Reader, content.SizeBytes)
}
