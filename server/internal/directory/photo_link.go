package directory

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/files"
	"staffnook/server/internal/storage"
)

const (
	linkReusePeriod    = storage.CacheableLinkLifetime / 2
	maxCachedLinkCount = 20_000
)

// photoLinkCache reuses signed links. An unchanged URL lets a phone show the photo from its own cache,
// and a page of colleagues needs no signing.
type photoLinkCache struct {
	store *files.Store
	now   func() time.Time

	mutex        sync.Mutex
	urlByPhotoID map[uuid.UUID]string
	expiresAt    time.Time
}

// getURL returns a link to the photo, or nil if photoID is nil.
func (c *photoLinkCache) getURL(ctx context.Context, companyID uuid.UUID, photoID *uuid.UUID) (*string, error) {
	if photoID == nil {
		return nil, nil
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if now := c.now(); now.After(c.expiresAt) || len(c.urlByPhotoID) >= maxCachedLinkCount {
		c.urlByPhotoID, c.expiresAt = map[uuid.UUID]string{}, now.Add(linkReusePeriod)
	}
	if url, isCached := c.urlByPhotoID[*photoID]; isCached {
		return &url, nil
	}
	url, err := c.store.CreateCacheableLink(ctx, companyID, *photoID)
	if err != nil {
		return nil, err
	}
	c.urlByPhotoID[*photoID] = url
	return &url, nil
}
