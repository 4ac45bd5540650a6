package uploadpage

import (
	"context"
	"crypto/subtle"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/auth"
	"staffnook/server/internal/db"
	"staffnook/server/internal/webpage"
)

const queryTimeout = 10 * time.Second

// link is a session with everything that the page needs.
type link struct {
	session db.UploadSession
	status  api.UploadSessionStatus
	purpose *Purpose
	brand   *webpage.Brand
	// admin is nil if the creator has left or signed out. The status is then expired.
	admin *access.Principal
}

// loadLink reads the creator's access afresh, so a link stops working when they lose it.
// It returns pgx.ErrNoRows for an unknown or malformed sessionID.
func (h *Handler) loadLink(ctx context.Context, sessionID string) (*link, error) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()

	id, err := uuid.Parse(sessionID)
	if err != nil {
		return nil, pgx.ErrNoRows
	}
	row, err := h.queries.GetUploadSession(ctx, id)
	if err != nil {
		return nil, fmt.Errorf("get upload session: %w", err)
	}
	session := row.UploadSession
	result := &link{
		session: session,
		status:  h.getStatus(session),
		purpose: h.purposesByName[session.Purpose],
		brand:   &webpage.Brand{Name: row.CompanyName, PrimaryColor: row.PrimaryColor},
	}
	if row.LogoID != nil {
		// Relative, so that it also resolves behind a proxy's path prefix.
		result.brand.LogoURL = "../logos/" + row.LogoID.String()
	}
	result.admin, err = h.deps.Authenticator.LoadPrincipal(ctx, session.CreatedBy, session.SignInID)
	if err != nil && !errors.Is(err, apperror.ErrUnauthenticated) {
		return nil, err
	}
	if result.admin == nil || result.purpose == nil || !result.purpose.isAllowedFor(result.admin) {
		result.status = api.UploadSessionStatusExpired
	}
	return result, nil
}

func (l *link) acceptsCode(code string) bool {
	hash := auth.HashCode(code)
	return subtle.ConstantTimeCompare(hash, l.session.AppCodeHash) == 1 || subtle.ConstantTimeCompare(hash, l.session.MailCodeHash) == 1
}
