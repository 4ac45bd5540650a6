package directory

import (
	"bytes"
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
)

const (
	// A photo has one link throughout each period, on every instance, so that a phone can cache it.
	// The link stays valid until the end of the next period.
	linkPeriod        = time.Hour
	photoCacheControl = "private, max-age=604800, immutable"
)

// GetPhoto returns an employee's current photo to whoever holds an unexpired link to it.
func (h *Handler) GetPhoto(ctx context.Context, request api.GetPhotoRequestObject) (api.GetPhotoResponseObject, error) {
	expires, signature := request.Params.Expires, request.Params.Signature
	if h.now().Unix() >= expires || !hmac.Equal([]byte(signature), []byte(h.signPhotoLink(request.ID, expires))) {
		return nil, apperror.ErrNotFound
	}
	companyID, err := h.queries.GetCompanyIDByPhoto(ctx, request.ID)
	if err != nil {
		return nil, fmt.Errorf("get company by photo: %w", err)
	}
	content, err := h.store.Read(ctx, companyID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetPhoto200ImageJpegResponse{
		Body:          bytes.NewReader(content),
		ContentLength: int64(len(content)),
		Headers:       api.GetPhoto200ResponseHeaders{CacheControl: photoCacheControl},
	}, nil
}

// createPhotoURL returns nil if photoID is nil.
func (h *Handler) createPhotoURL(photoID *uuid.UUID) *string {
	if photoID == nil {
		return nil
	}
	expires := h.now().Truncate(linkPeriod).Add(2 * linkPeriod).Unix()
	return new(fmt.Sprintf("%s/photos/%s?expires=%d&signature=%s", h.publicURL, photoID, expires, h.signPhotoLink(*photoID, expires)))
}

// signPhotoLink shares its secret with the tokens, whose signed text never contains a space.
func (h *Handler) signPhotoLink(photoID uuid.UUID, expires int64) string {
	mac := hmac.New(sha256.New, h.secret)
	mac.Write([]byte("photo " + photoID.String() + " " + strconv.FormatInt(expires, 10)))
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil))
}
