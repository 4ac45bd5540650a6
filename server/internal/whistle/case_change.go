package whistle

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/postgres"
)

const casesTopic = "cases"

var errCaseOpen = apperror.Conflict("case_open", "only a closed case can be deleted")

// CreateCaseMessage adds a reply to the reporter, or a note that only recipients see.
func (h *Handler) CreateCaseMessage(ctx context.Context, request api.CreateCaseMessageRequestObject) (api.CreateCaseMessageResponseObject, error) {
	body, err := parseText("body", request.Body.Body)
	if err != nil {
		return nil, err
	}
	kind := db.CaseMessageKindHr
	if request.Body.IsInternal {
		kind = db.CaseMessageKindNote
	}
	err = h.changeCase(ctx, request.ID, func(queries *db.Queries, _ db.CaseStatus) error {
		entry := newEntry(access.GetPrincipal(ctx), request.ID, kind)
		entry.Body = h.keyring.Encrypt(entry.ID, []byte(body))
		if err := insertEntry(ctx, queries, entry); err != nil || request.Body.IsInternal {
			return err
		}
		return queries.MarkCaseAnswered(ctx, request.ID)
	})
	if err != nil {
		return nil, err
	}
	detail, err := h.loadDetail(ctx, request.ID)
	return api.CreateCaseMessage200JSONResponse{CaseDetailJSONResponse: detail}, err
}

// SetCaseStatus changes the status, which also acknowledges the case.
func (h *Handler) SetCaseStatus(ctx context.Context, request api.SetCaseStatusRequestObject) (api.SetCaseStatusResponseObject, error) {
	newStatus := db.CaseStatus(request.Body.Status)
	err := h.changeCase(ctx, request.ID, func(queries *db.Queries, status db.CaseStatus) error {
		if status == newStatus {
			return nil
		}
		entry := newEntry(access.GetPrincipal(ctx), request.ID, db.CaseMessageKindStatusChanged)
		entry.NewStatus = &newStatus
		if err := insertEntry(ctx, queries, entry); err != nil {
			return err
		}
		return queries.UpdateCaseStatus(ctx, db.UpdateCaseStatusParams{ID: request.ID, Status: newStatus})
	})
	if err != nil {
		return nil, err
	}
	detail, err := h.loadDetail(ctx, request.ID)
	return api.SetCaseStatus200JSONResponse{CaseDetailJSONResponse: detail}, err
}

// AddCaseRecipient lets another HR admin read the case.
func (h *Handler) AddCaseRecipient(ctx context.Context, request api.AddCaseRecipientRequestObject) (api.AddCaseRecipientResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	recipientID := request.Body.EmployeeID
	err := h.changeCase(ctx, request.ID, func(queries *db.Queries, _ db.CaseStatus) error {
		return addRecipient(ctx, queries, newEntry(principal, request.ID, db.CaseMessageKindRecipientAdded), recipientID)
	})
	if err != nil {
		return nil, err
	}
	h.publisher.Publish(ctx, principal.CompanyID, events.Audience{EmployeeIDs: []uuid.UUID{recipientID}}, casesTopic)
	detail, err := h.loadDetail(ctx, request.ID)
	return api.AddCaseRecipient200JSONResponse{CaseDetailJSONResponse: detail}, err
}

// DeleteCase deletes a closed case for good.
func (h *Handler) DeleteCase(ctx context.Context, request api.DeleteCaseRequestObject) (api.DeleteCaseResponseObject, error) {
	err := h.changeCase(ctx, request.ID, func(queries *db.Queries, status db.CaseStatus) error {
		if status != db.CaseStatusClosed {
			return errCaseOpen
		}
		if err := queries.DeleteCase(ctx, request.ID); err != nil {
			return fmt.Errorf("delete case: %w", err)
		}
		// The case's own history is deleted with it. The entry names no case, because every HR admin can read it.
		return audit.Record(ctx, queries, access.GetPrincipal(ctx), audit.Entry{Action: "case.deleted"})
	})
	return api.DeleteCase204Response{}, err
}

// changeCase runs change on a locked case of which the caller is a recipient, then notifies its recipients.
func (h *Handler) changeCase(ctx context.Context, caseID uuid.UUID, change func(*db.Queries, db.CaseStatus) error) error {
	principal := access.GetPrincipal(ctx)
	var audience events.Audience
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		locked, err := queries.LockCaseOfRecipient(ctx, db.LockCaseOfRecipientParams{ID: caseID, EmployeeID: principal.EmployeeID})
		if err != nil {
			return fmt.Errorf("lock case: %w", err)
		}
		audience.EmployeeIDs = locked.RecipientIds
		return change(queries, locked.Status)
	})
	if err != nil {
		return err
	}
	h.publisher.Publish(ctx, principal.CompanyID, audience, casesTopic)
	return nil
}

func newEntry(author *access.Principal, caseID uuid.UUID, kind db.CaseMessageKind) db.CreateCaseMessageParams {
	return db.CreateCaseMessageParams{
		ID: uuid.New(), CompanyID: author.CompanyID, CaseID: caseID, Kind: kind, AuthorID: &author.EmployeeID, CreatedOn: author.Today,
	}
}

func insertEntry(ctx context.Context, queries *db.Queries, entry db.CreateCaseMessageParams) error {
	if _, err := queries.CreateCaseMessage(ctx, entry); err != nil {
		return fmt.Errorf("create case entry of kind %q: %w", entry.Kind, err)
	}
	return nil
}
