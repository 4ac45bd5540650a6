package document

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/files"
	"staffnook/server/internal/postgres"
)

// The limit lets the list be one response.
const maxDocumentCount = 200

var (
	errTitleRequired    = apperror.InvalidField("title", "required")
	errTitleTaken       = apperror.Invalid("document_title_taken", "another document has this title").WithField("title")
	errTooManyDocuments = apperror.Invalid("too_many_documents", "company has the maximum number of documents").
				WithParam("maxCount", strconv.Itoa(maxDocumentCount))
)

// CreateDocument publishes an uploaded PDF to the whole company.
func (h *Handler) CreateDocument(ctx context.Context, request api.CreateDocumentRequestObject) (api.CreateDocumentResponseObject, error) {
	principal, input := access.GetPrincipal(ctx), *request.Body
	if input.Title = strings.TrimSpace(input.Title); input.Title == "" {
		return nil, errTitleRequired
	}
	var created api.CreateDocument201JSONResponse
	err := h.changeDocuments(ctx, func(queries *db.Queries) (err error) {
		if err := files.Attach(ctx, queries, principal, FilePurpose, input.File.ID); err != nil {
			return err
		}
		created.ID, err = queries.CreateDocument(ctx, db.CreateDocumentParams{
			CompanyID:               principal.CompanyID,
			Title:                   input.Title,
			FileID:                  input.File.ID,
			FileName:                input.File.Name,
			RequiresAcknowledgement: input.RequiresAcknowledgement,
			PublishedAt:             h.now(),
			MaxCount:                maxDocumentCount,
		})
		if postgres.IsNoRows(err) {
			return errTooManyDocuments
		}
		if err != nil {
			return err
		}
		return audit.Record(ctx, queries, principal, audit.Entry{Action: "document.added", RecordID: &created.ID})
	})
	return created, err
}

// UpdateDocument changes a document's title and acknowledgement setting, and replaces its PDF if the file differs.
func (h *Handler) UpdateDocument(ctx context.Context, request api.UpdateDocumentRequestObject) (api.UpdateDocumentResponseObject, error) {
	principal, input := access.GetPrincipal(ctx), *request.Body
	if input.Title = strings.TrimSpace(input.Title); input.Title == "" {
		return nil, errTitleRequired
	}
	err := h.changeDocuments(ctx, func(queries *db.Queries) error {
		document, err := queries.LockDocument(ctx, db.LockDocumentParams{ID: request.ID, CompanyID: principal.CompanyID})
		if err != nil {
			return err
		}
		if err := files.Replace(ctx, queries, principal, FilePurpose, &document.FileID, &input.File.ID); err != nil {
			return err
		}
		action := "document.changed"
		if input.File.ID != document.FileID {
			action = "document.replaced"
			document.PublishedAt = h.now()
			if input.ShouldAskAgain {
				document.Version++
			}
		}
		err = queries.UpdateDocument(ctx, db.UpdateDocumentParams{
			ID:                      document.ID,
			CompanyID:               document.CompanyID,
			Title:                   input.Title,
			FileID:                  input.File.ID,
			FileName:                input.File.Name,
			RequiresAcknowledgement: input.RequiresAcknowledgement,
			Version:                 document.Version,
			PublishedAt:             document.PublishedAt,
		})
		if err != nil {
			return err
		}
		return audit.Record(ctx, queries, principal, audit.Entry{Action: action, RecordID: &document.ID})
	})
	return api.UpdateDocument204Response{}, err
}

// DeleteDocument deletes a document, its PDF and its acknowledgements.
func (h *Handler) DeleteDocument(ctx context.Context, request api.DeleteDocumentRequestObject) (api.DeleteDocumentResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	err := h.changeDocuments(ctx, func(queries *db.Queries) error {
		fileID, err := queries.DeleteDocument(ctx, db.DeleteDocumentParams{ID: request.ID, CompanyID: principal.CompanyID})
		if err != nil {
			return err
		}
		if err := files.Release(ctx, queries, principal.CompanyID, fileID); err != nil {
			return err
		}
		return audit.Record(ctx, queries, principal, audit.Entry{Action: "document.deleted", RecordID: &request.ID})
	})
	return api.DeleteDocument204Response{}, err
}

// changeDocuments runs write in a transaction, and notifies the whole company after the commit.
func (h *Handler) changeDocuments(ctx context.Context, write func(*db.Queries) error) error {
	err := postgres.RunInTransaction(ctx, h.pool, write)
	if postgres.IsConstraintViolation(err, "documents_title_key") {
		return errTitleTaken
	}
	if err != nil {
		return fmt.Errorf("change document: %w", err)
	}
	h.publisher.Publish(ctx, access.GetPrincipal(ctx).CompanyID, events.Audience{Everyone: true}, topic)
	return nil
}
