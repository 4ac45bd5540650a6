// Package pdfviewer shows a stored PDF as a web page. Android's web view cannot display a PDF,
// and a hosted viewer would receive the document.
package pdfviewer

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/config"
	"staffnook/server/internal/files"
	"staffnook/server/internal/pdf"
)

const tokenAudience = "pdf-viewer"

// linkClaims is the content of a viewer link. Whoever holds the link may read the file until it expires.
type linkClaims struct {
	jwt.RegisteredClaims
	CompanyID uuid.UUID  `json:"cid"`
	FileID    uuid.UUID  `json:"fid"`
	Locale    api.Locale `json:"lng"`
}

// Viewer creates links to PDFs and serves their pages.
type Viewer struct {
	engine      *pdf.Engine
	store       *files.Store
	publicURL   string
	secret      []byte
	parser      *jwt.Parser
	logger      *slog.Logger
	loadedFiles *semaphore.Weighted
}

// NewViewer returns a Viewer for the PDFs in store.
func NewViewer(engine *pdf.Engine, store *files.Store, settings config.Config, logger *slog.Logger, now func() time.Time) *Viewer {
	return &Viewer{
		engine:      engine,
		store:       store,
		publicURL:   settings.PublicURL,
		secret:      []byte(settings.TokenSecret),
		logger:      logger,
		loadedFiles: semaphore.NewWeighted(maxLoadedFileCount),
		parser: jwt.NewParser(
			jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
			jwt.WithExpirationRequired(),
			jwt.WithAudience(tokenAudience),
			jwt.WithTimeFunc(now),
		),
	}
}

// CreateLink returns 5-minute links that show a PDF and save it as downloadName. It makes no query
// and checks no access: take fileID only from a record that reader may read.
func (v *Viewer) CreateLink(ctx context.Context, reader *access.Principal, fileID uuid.UUID, downloadName string) (api.PdfLink, error) {
	download, err := v.store.CreateDownloadLink(ctx, reader.CompanyID, fileID, downloadName)
	if err != nil {
		return api.PdfLink{}, err
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, linkClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Audience:  jwt.ClaimStrings{tokenAudience},
			ExpiresAt: jwt.NewNumericDate(download.ExpiresAt),
		},
		CompanyID: reader.CompanyID,
		FileID:    fileID,
		Locale:    reader.Locale,
	}).SignedString(v.secret)
	if err != nil {
		return api.PdfLink{}, fmt.Errorf("sign viewer link: %w", err)
	}
	return api.PdfLink{URL: download.URL, ViewerURL: v.publicURL + "/pdf/" + token, ExpiresAt: download.ExpiresAt}, nil
}

func (v *Viewer) verifyToken(token string) (linkClaims, bool) {
	var claims linkClaims
	_, err := v.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return v.secret, nil })
	return claims, err == nil
}
