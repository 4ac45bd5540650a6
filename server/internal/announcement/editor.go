package announcement

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/notification"
	"staffnook/server/internal/postgres"
)

// CreateAnnouncement posts an announcement to the whole company.
func (h *Handler) CreateAnnouncement(ctx context.Context, request api.CreateAnnouncementRequestObject) (api.CreateAnnouncementResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	input, err := normalizeInput(*request.Body)
	if err != nil {
		return nil, err
	}
	id, err := h.applyChange(ctx, "announcement.posted", func(queries *db.Queries) (uuid.UUID, error) {
		id, err := queries.CreateAnnouncement(ctx, db.CreateAnnouncementParams{
			CompanyID: principal.CompanyID, AuthorID: principal.EmployeeID,
			Title: input.Title, Body: input.Body, IsPinned: input.IsPinned, CreatedAt: h.now(),
		})
		if err != nil {
			return id, err
		}
		return id, notification.Queue(ctx, queries, principal.CompanyID, notification.Notice{
			Kind: notification.AnnouncementPosted, ItemID: id, ActorID: principal.EmployeeID, IsForEveryone: true,
			Params: map[string]string{"title": input.Title},
		})
	})
	if err != nil {
		return nil, err
	}
	announcement, err := h.loadAnnouncement(ctx, id)
	return api.CreateAnnouncement201JSONResponse(announcement), err
}

// UpdateAnnouncement edits, pins or unpins an announcement.
func (h *Handler) UpdateAnnouncement(ctx context.Context, request api.UpdateAnnouncementRequestObject) (api.UpdateAnnouncementResponseObject, error) {
	input, err := normalizeInput(*request.Body)
	if err != nil {
		return nil, err
	}
	id, err := h.applyChange(ctx, "announcement.updated", func(queries *db.Queries) (uuid.UUID, error) {
		return queries.UpdateAnnouncement(ctx, db.UpdateAnnouncementParams{
			CompanyID: access.GetPrincipal(ctx).CompanyID, ID: request.ID,
			Title: input.Title, Body: input.Body, IsPinned: input.IsPinned,
		})
	})
	if err != nil {
		return nil, err
	}
	announcement, err := h.loadAnnouncement(ctx, id)
	return api.UpdateAnnouncement200JSONResponse(announcement), err
}

// DeleteAnnouncement deletes an announcement, its read marks and its notifications.
func (h *Handler) DeleteAnnouncement(ctx context.Context, request api.DeleteAnnouncementRequestObject) (api.DeleteAnnouncementResponseObject, error) {
	companyID := access.GetPrincipal(ctx).CompanyID
	_, err := h.applyChange(ctx, "announcement.deleted", func(queries *db.Queries) (uuid.UUID, error) {
		if err := notification.Retract(ctx, queries, companyID, request.ID); err != nil {
			return uuid.Nil, err
		}
		return queries.DeleteAnnouncement(ctx, db.DeleteAnnouncementParams{CompanyID: companyID, ID: request.ID})
	})
	return api.DeleteAnnouncement204Response{}, err
}

// applyChange runs write, which returns the announcement's id, in the transaction that audits it as
// action, and then tells the company.
func (h *Handler) applyChange(ctx context.Context, action string, write func(*db.Queries) (uuid.UUID, error)) (uuid.UUID, error) {
	principal := access.GetPrincipal(ctx)
	var id uuid.UUID
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		var err error
		if id, err = write(queries); err != nil {
			return err
		}
		return audit.Record(ctx, queries, principal, audit.Entry{Action: action, RecordID: &id})
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("apply %s: %w", action, err)
	}
	h.publisher.Publish(ctx, principal.CompanyID, events.Audience{Everyone: true}, Topic)
	return id, nil
}

func normalizeInput(input api.AnnouncementInput) (api.AnnouncementInput, error) {
	input.Title, input.Body = strings.TrimSpace(input.Title), strings.TrimSpace(input.Body)
	switch {
	case input.Title == "":
		return input, apperror.InvalidField("title", "required")
	case input.Body == "":
		return input, apperror.InvalidField("body", "required")
	default:
		return input, nil
	}
}
