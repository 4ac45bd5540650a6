package notification

import (
	"context"
	"fmt"
	"math"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/cursor"
	"staffnook/server/internal/db"
)

// ListNotifications returns a page of the caller's notifications, newest first.
func (h *Handler) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	sequence, err := cursor.Decode[int64](request.Params.Cursor, math.MaxInt64)
	if err != nil {
		return nil, err
	}
	rows, err := h.queries.ListNotifications(ctx, db.ListNotificationsParams{
		CompanyID: principal.CompanyID, EmployeeID: principal.EmployeeID, CursorSequence: sequence, RowLimit: cursor.QueryLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list notifications: %w", err)
	}
	rows, nextCursor, err := cursor.SplitPage(rows, func(row db.ListNotificationsRow) int64 { return row.Sequence })
	if err != nil {
		return nil, err
	}
	items := make([]api.Notification, len(rows))
	for index, row := range rows {
		items[index] = api.Notification{
			ID: row.ID, Kind: row.Kind, ItemID: row.ItemID, Params: row.Params, IsUnread: !row.IsRead, CreatedAt: row.CreatedAt.UTC(),
		}
	}
	return api.ListNotifications200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// MarkNotificationRead marks one of the caller's notifications as read.
func (h *Handler) MarkNotificationRead(ctx context.Context, request api.MarkNotificationReadRequestObject) (api.MarkNotificationReadResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	_, err := h.queries.MarkNotificationRead(ctx, db.MarkNotificationReadParams{
		CompanyID: principal.CompanyID, EmployeeID: principal.EmployeeID, ID: request.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("mark notification as read: %w", err)
	}
	h.publishOwnChange(ctx)
	return api.MarkNotificationRead204Response{}, nil
}

// MarkAllNotificationsRead marks all of the caller's notifications as read.
func (h *Handler) MarkAllNotificationsRead(ctx context.Context, _ api.MarkAllNotificationsReadRequestObject) (api.MarkAllNotificationsReadResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	err := h.queries.MarkAllNotificationsRead(ctx, db.MarkAllNotificationsReadParams{CompanyID: principal.CompanyID, EmployeeID: principal.EmployeeID})
	if err != nil {
		return nil, fmt.Errorf("mark all notifications as read: %w", err)
	}
	h.publishOwnChange(ctx)
	return api.MarkAllNotificationsRead204Response{}, nil
}
