package payslip

import (
	"context"
	"fmt"
	"time"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/cursor"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
)

type listKey struct {
	PayDate  time.Time
	Sequence int64
}

var firstPageKey = listKey{PayDate: dates.New(dates.MaxYear+1, time.January, 1)}

// ListPayslips returns a page of one employee's payslips.
func (h *Handler) ListPayslips(ctx context.Context, request api.ListPayslipsRequestObject) (api.ListPayslipsResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	ownerID := principal.EmployeeID
	if request.Params.EmployeeID != nil {
		ownerID = *request.Params.EmployeeID
	}
	if err := authorizeReader(principal, ownerID); err != nil {
		return nil, err
	}
	key, err := cursor.Decode(request.Params.Cursor, firstPageKey)
	if err != nil {
		return nil, err
	}
	rows, err := h.queries.ListPayslips(ctx, db.ListPayslipsParams{
		CompanyID: principal.CompanyID, EmployeeID: ownerID,
		CursorDate: key.PayDate, CursorSequence: key.Sequence, RowLimit: cursor.QueryLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list payslips: %w", err)
	}
	rows, nextCursor, err := cursor.SplitPage(rows, func(row db.PayslipHistory) listKey {
		return listKey{PayDate: row.PayDate, Sequence: row.Sequence}
	})
	if err != nil {
		return nil, err
	}
	items := make([]api.Payslip, len(rows))
	for index, row := range rows {
		items[index] = toAPIPayslip(row)
	}
	return api.ListPayslips200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// ListPublishedPayslips returns a page of the company's payslips.
func (h *Handler) ListPublishedPayslips(ctx context.Context, request api.ListPublishedPayslipsRequestObject) (api.ListPublishedPayslipsResponseObject, error) {
	key, err := cursor.Decode(request.Params.Cursor, firstPageKey)
	if err != nil {
		return nil, err
	}
	rows, err := h.queries.ListPublishedPayslips(ctx, db.ListPublishedPayslipsParams{
		CompanyID:  access.GetPrincipal(ctx).CompanyID,
		CursorDate: key.PayDate, CursorSequence: key.Sequence, RowLimit: cursor.QueryLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list published payslips: %w", err)
	}
	rows, nextCursor, err := cursor.SplitPage(rows, func(row db.ListPublishedPayslipsRow) listKey {
		return listKey{PayDate: row.PayDate, Sequence: row.Sequence}
	})
	if err != nil {
		return nil, err
	}
	items := make([]api.PublishedPayslip, len(rows))
	for index, row := range rows {
		items[index] = api.PublishedPayslip{
			ID:          row.ID,
			Employee:    api.EmployeeRef{ID: row.EmployeeID, FullName: row.FullName},
			PayDate:     dates.ToAPI(row.PayDate),
			PeriodStart: dates.ToAPI(row.PeriodStart),
			PeriodEnd:   dates.ToAPI(row.PeriodEnd),
			NetMinor:    row.NetMinor,
			Currency:    row.Currency,
		}
	}
	return api.ListPublishedPayslips200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}
