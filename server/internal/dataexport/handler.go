// Package dataexport builds the ZIP of everything that is held about one employee.
// docs/directory.md lists what it contains.
package dataexport

import (
	"context"
	"fmt"
	"io"
	"os"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/files"
	"staffnook/server/internal/ratelimit"
)

var exportRule = ratelimit.Rule{Name: "data-export", MaxAttemptCount: 5, Window: time.Hour}

// Handler implements the operation of openapi/dataexport.yaml.
type Handler struct {
	pool    *pgxpool.Pool
	store   *files.Store
	limiter *ratelimit.Limiter
	now     func() time.Time
}

// NewHandler returns a Handler that reads records from pool and their files from store.
func NewHandler(pool *pgxpool.Pool, store *files.Store, limiter *ratelimit.Limiter, now func() time.Time) *Handler {
	return &Handler{pool: pool, store: store, limiter: limiter, now: now}
}

// ExportMyData writes the caller's archive to a temporary file, stores it and returns a link to it.
func (h *Handler) ExportMyData(ctx context.Context, _ api.ExportMyDataRequestObject) (api.ExportMyDataResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	if err := h.limiter.CountAttempt(ctx, exportRule, principal.EmployeeID.String()); err != nil {
		return nil, err
	}
	file, err := os.CreateTemp("", "staffnook-data-export-*.zip")
	if err != nil {
		return nil, fmt.Errorf("create temporary file: %w", err)
	}
	defer func() {
		_ = file.Close()
		_ = os.Remove(file.Name())
	}()

	if err := h.writeArchive(ctx, principal, file); err != nil {
		return nil, fmt.Errorf("write archive: %w", err)
	}
	sizeBytes, err := file.Seek(0, io.SeekCurrent)
	if err != nil {
		return nil, fmt.Errorf("get archive size: %w", err)
	}
	content := files.Content{Type: "application/zip", Reader: io.NewSectionReader(file, 0, sizeBytes), SizeBytes: sizeBytes}
	link, err := h.store.Export(ctx, principal, "my-data-"+dates.Format(principal.Today)+".zip", content)
	return api.ExportMyData200JSONResponse(link), err
}
