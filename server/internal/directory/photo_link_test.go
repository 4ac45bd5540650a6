package directory

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/config"
	"staffnook/server/internal/files"
	"staffnook/server/internal/storage"
)

const cachedURL = "https://cached.example/photo"

func getCachedURL(t *testing.T, remainingLifetime time.Duration) string {
	t.Helper()
	photoID := uuid.New()
	bucket := storage.NewBucket(config.S3{Bucket: "photos", Region: "eu-west-1", AccessKeyID: "id", SecretAccessKey: "secret"})
	cache := photoLinkCache{
		store: files.NewStore(nil, bucket, time.Now), now: time.Now,
		urlByPhotoID: map[uuid.UUID]string{photoID: cachedURL}, expiresAt: time.Now().Add(remainingLifetime),
	}
	url, err := cache.getURL(t.Context(), uuid.New(), &photoID)
	require.NoError(t, err)
	return *url
}

func TestPhotoLinkCache_ReusesLink(t *testing.T) {
	require.Equal(t, cachedURL, getCachedURL(t, time.Hour))
}

func TestPhotoLinkCache_SignsNewLinkAfterExpiry(t *testing.T) {
	require.Contains(t, getCachedURL(t, -time.Second), "X-Amz-Expires=7200")
}
