package announcement

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/cursor"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
)

type listKey struct {
	IsPinned  bool
	CreatedAt time.Time
	ID        uuid.UUID
}

var firstPageKey = listKey{IsPinned: true, CreatedAt: dates.New(dates.MaxYear, time.December, 31)}

// ListAnnouncements returns a page of announcements, pinned ones first.
func (h *Handler) ListAnnouncements(ctx context.Context, request api.ListAnnouncementsRequestObject) (api.ListAnnouncementsResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	key, err := cursor.Decode(request.Params.Cursor, firstPageKey)
	if err != nil {
		return nil, err
	}
	rows, err := h.queries.ListAnnouncements(ctx, db.ListAnnouncementsParams{
		CompanyID: principal.CompanyID, EmployeeID: principal.EmployeeID, Today: principal.Today,
		CursorIsPinned: key.IsPinned, CursorCreatedAt: key.CreatedAt, CursorID: key.ID, RowLimit: cursor.QueryLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list announcements: %w", err)
	}
	items := make([]api.Announcement, len(rows))
	for index, row := range rows {
		items[index] = toAPIAnnouncement(db.GetAnnouncementRow(row))
	}
	items, nextCursor, err := cursor.SplitPage(items, func(item api.Announcement) listKey {
		return listKey{IsPinned: item.IsPinned, CreatedAt: item.CreatedAt, ID: item.ID}
	})
	return api.ListAnnouncements200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// GetAnnouncement returns one announcement.
func (h *Handler) GetAnnouncement(ctx context.Context, request api.GetAnnouncementRequestObject) (api.GetAnnouncementResponseObject, error) {
	announcement, err := h.loadAnnouncement(ctx, request.ID)
	return api.GetAnnouncement200JSONResponse(announcement), err
}

// MarkAnnouncementRead records that the caller has read an announcement.
func (h *Handler) MarkAnnouncementRead(ctx context.Context, request api.MarkAnnouncementReadRequestObject) (api.MarkAnnouncementReadResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	_, err := h.queries.MarkAnnouncementRead(ctx, db.MarkAnnouncementReadParams{
		CompanyID: principal.CompanyID, EmployeeID: principal.EmployeeID, ID: request.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("mark announcement as read: %w", err)
	}
	err = h.queries.MarkItemNotificationsRead(ctx, db.MarkItemNotificationsReadParams{
		CompanyID: principal.CompanyID, EmployeeID: principal.EmployeeID, ItemID: request.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("mark notification of announcement as read: %w", err)
	}
	h.publisher.Publish(ctx, principal.CompanyID, events.Audience{EmployeeIDs: []uuid.UUID{principal.EmployeeID}}, Topic)
	return api.MarkAnnouncementRead204Response{}, nil
}

func (h *Handler) loadAnnouncement(ctx context.Context, id uuid.UUID) (api.Announcement, error) {
	principal := access.GetPrincipal(ctx)
	row, err := h.queries.GetAnnouncement(ctx, db.GetAnnouncementParams{
		CompanyID: principal.CompanyID, EmployeeID: principal.EmployeeID, Today: principal.Today, ID: id,
	})
	if err != nil {
		return api.Announcement{}, fmt.Errorf("get announcement: %w", err)
	}
	return toAPIAnnouncement(row), nil
}

func toAPIAnnouncement(row db.GetAnnouncementRow) api.Announcement {
	return api.Announcement{
		ID:        row.Announcement.ID,
		Title:     row.Announcement.Title,
		Body:      row.Announcement.Body,
		IsPinned:  row.Announcement.IsPinned,
		IsEdited:  row.Announcement.IsEdited,
		IsUnread:  row.IsUnread,
		Author:    api.EmployeeRef{ID: row.Announcement.AuthorID, FullName: row.AuthorName},
		CreatedAt: row.Announcement.CreatedAt.UTC(),
	}
}
