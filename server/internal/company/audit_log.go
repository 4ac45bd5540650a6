package company

import (
	"context"
	"encoding/json"
	"fmt"
	"math"
	"strconv"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/cursor"
	"staffnook/server/internal/db"
)

// ListAuditEntries returns a page of the audit log, newest first, with the current names of the people in it.
func (h *Handler) ListAuditEntries(ctx context.Context, request api.ListAuditEntriesRequestObject) (api.ListAuditEntriesResponseObject, error) {
	cursorID, err := cursor.Decode(request.Params.Cursor, int64(math.MaxInt64))
	if err != nil {
		return nil, err
	}
	rows, err := h.queries.ListAuditEntries(ctx, db.ListAuditEntriesParams{
		CompanyID: access.GetPrincipal(ctx).CompanyID, CursorID: cursorID, RowLimit: cursor.QueryLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list audit entries: %w", err)
	}
	rows, nextCursor, err := cursor.SplitPage(rows, func(row db.ListAuditEntriesRow) int64 { return row.ID })
	if err != nil {
		return nil, err
	}

	items := make([]api.AuditEntry, len(rows))
	for index, row := range rows {
		items[index] = api.AuditEntry{
			ID:           strconv.FormatInt(row.ID, 10),
			Action:       row.Action,
			ActorName:    row.ActorName,
			EmployeeName: row.EmployeeName,
			RelatedName:  row.RelatedName,
			CreatedAt:    row.CreatedAt,
		}
		if err := json.Unmarshal(row.Details, &items[index].Details); err != nil {
			return nil, fmt.Errorf("decode details of audit entry %d: %w", row.ID, err)
		}
	}
	return api.ListAuditEntries200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}
