package document

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/cursor"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
)

var errDocumentChanged = apperror.Conflict("document_changed", "fileId is not the current file of a document that needs acknowledging")

type readerKey struct {
	FullName string
	ID       uuid.UUID
}

// AcknowledgeDocument records the time at which the caller acknowledged the current PDF.
func (h *Handler) AcknowledgeDocument(ctx context.Context, request api.AcknowledgeDocumentRequestObject) (api.AcknowledgeDocumentResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	document, err := h.queries.GetDocument(ctx, db.GetDocumentParams{ID: request.ID, CompanyID: principal.CompanyID})
	if err != nil {
		return nil, fmt.Errorf("get document: %w", err)
	}
	if !document.RequiresAcknowledgement || document.FileID != request.Body.FileID {
		return nil, errDocumentChanged
	}
	// No lock is needed: if HR asks again meanwhile, this row has the earlier version and does not count.
	err = h.queries.AcknowledgeDocument(ctx, db.AcknowledgeDocumentParams{
		CompanyID:      principal.CompanyID,
		DocumentID:     document.ID,
		Version:        document.Version,
		EmployeeID:     principal.EmployeeID,
		AcknowledgedAt: h.now(),
	})
	if err != nil {
		return nil, fmt.Errorf("acknowledge document: %w", err)
	}
	h.publisher.Publish(ctx, principal.CompanyID, events.Audience{HRAdmins: true, EmployeeIDs: []uuid.UUID{principal.EmployeeID}}, topic)
	return api.AcknowledgeDocument204Response{}, nil
}

// ListDocumentReaders returns a page of the active employees who have, or have not, acknowledged a document.
func (h *Handler) ListDocumentReaders(ctx context.Context, request api.ListDocumentReadersRequestObject) (api.ListDocumentReadersResponseObject, error) {
	companyID := access.GetPrincipal(ctx).CompanyID
	var list api.ListDocumentReaders200JSONResponse
	if request.Params.Cursor == nil {
		counts, err := h.queries.CountDocumentReaders(ctx, db.CountDocumentReadersParams{ID: request.ID, CompanyID: companyID})
		if err != nil {
			return nil, fmt.Errorf("count document readers: %w", err)
		}
		list.Counts = &api.DocumentReaderCounts{EmployeeCount: int(counts.EmployeeCount), AcknowledgedCount: int(counts.AcknowledgedCount)}
	}

	key, err := cursor.Decode(request.Params.Cursor, readerKey{})
	if err != nil {
		return nil, err
	}
	rows, err := h.queries.ListDocumentReaders(ctx, db.ListDocumentReadersParams{
		CompanyID:       companyID,
		DocumentID:      request.ID,
		HasAcknowledged: request.Params.HasAcknowledged != nil && *request.Params.HasAcknowledged,
		CursorName:      key.FullName,
		CursorID:        key.ID,
		RowLimit:        cursor.QueryLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list document readers: %w", err)
	}
	rows, list.NextCursor, err = cursor.SplitPage(rows, func(row db.ListDocumentReadersRow) readerKey {
		return readerKey{FullName: row.FullName, ID: row.ID}
	})
	if err != nil {
		return nil, err
	}
	list.Items = make([]api.DocumentReader, len(rows))
	for index, row := range rows {
		list.Items[index] = api.DocumentReader{ID: row.ID, FullName: row.FullName, JobTitle: row.JobTitle, AcknowledgedAt: row.AcknowledgedAt}
	}
	return list, nil
}
