// Package document publishes company documents and records who has acknowledged them.
// docs/documents.md states the rules.
package document

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/pdfviewer"
)

const (
	// FilePurpose is the file purpose of a document's PDF.
	FilePurpose = "company_document"
	topic       = "documents"
)

// Handler implements the operations of openapi/document.yaml.
type Handler struct {
	pool      *pgxpool.Pool
	queries   *db.Queries
	viewer    *pdfviewer.Viewer
	publisher *events.Publisher
	now       func() time.Time
}

// NewHandler returns a Handler that stores documents in pool.
func NewHandler(pool *pgxpool.Pool, viewer *pdfviewer.Viewer, publisher *events.Publisher, now func() time.Time) *Handler {
	return &Handler{pool: pool, queries: db.New(pool), viewer: viewer, publisher: publisher, now: now}
}

// ListDocuments returns all of the company's documents, with the caller's acknowledgements.
func (h *Handler) ListDocuments(ctx context.Context, _ api.ListDocumentsRequestObject) (api.ListDocumentsResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	rows, err := h.queries.ListDocuments(ctx, db.ListDocumentsParams{CompanyID: principal.CompanyID, EmployeeID: principal.EmployeeID})
	if err != nil {
		return nil, fmt.Errorf("list documents: %w", err)
	}
	items := make([]api.Document, len(rows))
	for index, row := range rows {
		items[index] = api.Document{
			ID:                      row.ID,
			Title:                   row.Title,
			File:                    api.PdfFile{ID: row.FileID, Name: row.FileName},
			RequiresAcknowledgement: row.RequiresAcknowledgement,
			PublishedAt:             row.PublishedAt,
			AcknowledgedAt:          row.AcknowledgedAt,
		}
	}
	return api.ListDocuments200JSONResponse{Items: items}, nil
}

// GetDocumentPdfLink returns links to a document's PDF, which every employee may read.
func (h *Handler) GetDocumentPdfLink(ctx context.Context, request api.GetDocumentPdfLinkRequestObject) (api.GetDocumentPdfLinkResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	document, err := h.queries.GetDocument(ctx, db.GetDocumentParams{ID: request.ID, CompanyID: principal.CompanyID})
	if err != nil {
		return nil, fmt.Errorf("get document: %w", err)
	}
	link, err := h.viewer.CreateLink(ctx, principal, document.FileID, document.FileName)
	return api.GetDocumentPdfLink200JSONResponse(link), err
}
