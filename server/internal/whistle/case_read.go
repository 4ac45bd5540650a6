package whistle

import (
	"context"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"math"
	"strings"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/cursor"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
)

const excerptLength = 140

type listKey struct {
	SortKey int32     `json:"key"`
	ID      uuid.UUID `json:"id"`
}

// ListCases returns a page of the caller's cases with one status, and their number by status.
func (h *Handler) ListCases(ctx context.Context, request api.ListCasesRequestObject) (api.ListCasesResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	after, err := cursor.Decode(request.Params.Cursor, listKey{SortKey: math.MinInt32})
	if err != nil {
		return nil, err
	}
	rows, err := h.queries.ListCasesOfRecipient(ctx, db.ListCasesOfRecipientParams{
		EmployeeID: principal.EmployeeID, Status: db.CaseStatus(request.Params.Status),
		AfterKey: after.SortKey, AfterID: after.ID, RowLimit: cursor.QueryLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list cases: %w", err)
	}
	rows, nextCursor, err := cursor.SplitPage(rows, func(row db.ListCasesOfRecipientRow) listKey {
		return listKey{SortKey: row.SortKey, ID: row.WhistleCase.ID}
	})
	if err != nil {
		return nil, err
	}
	counts, err := h.queries.CountCasesOfRecipient(ctx, principal.EmployeeID)
	if err != nil {
		return nil, fmt.Errorf("count cases: %w", err)
	}

	items := make([]api.CaseListItem, len(rows))
	for index, row := range rows {
		record := row.WhistleCase
		description, err := h.keyring.Decrypt(record.ID, record.Description)
		if err != nil {
			return nil, err
		}
		items[index] = api.CaseListItem{
			ID: record.ID, Progress: toAPIProgress(record), Excerpt: buildExcerpt(description), HasUnansweredReply: record.HasUnansweredReply,
		}
	}
	return api.ListCases200JSONResponse{
		Today:      dates.ToAPI(principal.Today),
		Counts:     api.CaseCounts{Received: counts.Received, Investigating: counts.Investigating, Closed: counts.Closed},
		Items:      items,
		NextCursor: nextCursor,
	}, nil
}

func buildExcerpt(description []byte) string {
	return strings.Join(strings.Fields(fmt.Sprintf("%.*s", excerptLength, description)), " ")
}

// GetCase returns a case with its whole thread.
func (h *Handler) GetCase(ctx context.Context, request api.GetCaseRequestObject) (api.GetCaseResponseObject, error) {
	detail, err := h.loadDetail(ctx, request.ID)
	return api.GetCase200JSONResponse{CaseDetailJSONResponse: detail}, err
}

// GetCasePhoto returns one photo as a data URI.
func (h *Handler) GetCasePhoto(ctx context.Context, request api.GetCasePhotoRequestObject) (api.GetCasePhotoResponseObject, error) {
	photo, err := h.queries.GetCasePhotoOfRecipient(ctx, db.GetCasePhotoOfRecipientParams{
		CaseID: request.ID, Sequence: request.Index, EmployeeID: access.GetPrincipal(ctx).EmployeeID,
	})
	if err != nil {
		return nil, fmt.Errorf("get case photo: %w", err)
	}
	content, err := h.keyring.Decrypt(photo.ID, photo.Content)
	if err != nil {
		return nil, err
	}
	return api.GetCasePhoto200JSONResponse{DataURI: "data:image/jpeg;base64," + base64.StdEncoding.EncodeToString(content)}, nil
}

func (h *Handler) loadDetail(ctx context.Context, caseID uuid.UUID) (detail api.CaseDetailJSONResponse, err error) {
	principal := access.GetPrincipal(ctx)
	row, err := h.queries.GetCaseOfRecipient(ctx, db.GetCaseOfRecipientParams{ID: caseID, EmployeeID: principal.EmployeeID})
	if err != nil {
		return detail, fmt.Errorf("get case: %w", err)
	}
	description, err := h.keyring.Decrypt(caseID, row.WhistleCase.Description)
	if err != nil {
		return detail, err
	}
	detail = api.CaseDetailJSONResponse{
		ID:           caseID,
		Today:        dates.ToAPI(principal.Today),
		Progress:     toAPIProgress(row.WhistleCase),
		ReporterID:   row.WhistleCase.ReporterID,
		ReporterName: row.ReporterName,
		Description:  string(description),
		PhotoCount:   row.PhotoCount,
	}
	if err := json.Unmarshal(row.Recipients, &detail.Recipients); err != nil {
		return detail, fmt.Errorf("decode case recipients: %w", err)
	}
	detail.Entries, err = h.listEntries(ctx, caseID)
	return detail, err
}

func (h *Handler) listEntries(ctx context.Context, caseID uuid.UUID) ([]api.CaseEntry, error) {
	rows, err := h.queries.ListCaseMessages(ctx, caseID)
	if err != nil {
		return nil, fmt.Errorf("list case messages: %w", err)
	}
	entries := make([]api.CaseEntry, len(rows))
	for index, row := range rows {
		entries[index] = api.CaseEntry{
			ID: row.ID, Kind: api.CaseEntryKind(row.Kind), CreatedAt: dates.ToAPI(row.CreatedOn),
			AuthorName: row.AuthorName, RecipientName: row.RecipientName, NewStatus: (*api.CaseStatus)(row.NewStatus),
		}
		if row.Body != nil {
			body, err := h.keyring.Decrypt(row.ID, row.Body)
			if err != nil {
				return nil, err
			}
			entries[index].Body = new(string(body))
		}
	}
	return entries, nil
}
