package expense

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/files"
	"staffnook/server/internal/postgres"
	"staffnook/server/internal/text"
)

var (
	errNotEditable = apperror.Conflict("claim_not_editable", "claim status does not allow this change")
	errAlreadySent = apperror.Conflict("already_sent", "an earlier revision of clientId is stored and can no longer be edited")
)

// CreateExpenseClaim stores a new claim, or applies a later revision to the claim of the same clientId.
func (h *Handler) CreateExpenseClaim(ctx context.Context, request api.CreateExpenseClaimRequestObject) (api.CreateExpenseClaimResponseObject, error) {
	principal, input := access.GetPrincipal(ctx), *request.Body
	var stored db.ExpenseClaim
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) (err error) {
		stored, err = queries.ReserveExpenseClaim(ctx, db.ReserveExpenseClaimParams{
			CompanyID: principal.CompanyID, EmployeeID: principal.EmployeeID,
			ClientID: input.ClientID, Date: input.Date.Time, Currency: input.Currency,
		})
		if err != nil {
			return fmt.Errorf("reserve claim: %w", err)
		}
		// Another outbox item has edited the claim since, and a late request must not undo that.
		isSuperseded := stored.LastClientID != input.ClientID
		switch {
		case isReplay(stored, input), isSuperseded && input.Revision <= 1:
			return nil
		case isSuperseded, !isEditable(stored, input):
			return errAlreadySent
		}
		return h.saveInput(ctx, queries, stored, input)
	})
	if err != nil {
		return nil, err
	}
	claim, err := h.publishAndReload(ctx, stored)
	return api.CreateExpenseClaim201JSONResponse(claim), err
}

// UpdateExpenseClaim replaces one of the caller's claims.
func (h *Handler) UpdateExpenseClaim(ctx context.Context, request api.UpdateExpenseClaimRequestObject) (api.UpdateExpenseClaimResponseObject, error) {
	input := *request.Body
	previous, err := h.changeOwnClaim(ctx, request.ID, func(queries *db.Queries, stored db.ExpenseClaim) error {
		if isReplay(stored, input) {
			return nil
		}
		if !isEditable(stored, input) {
			return errNotEditable
		}
		return h.saveInput(ctx, queries, stored, input)
	})
	if err != nil {
		return nil, err
	}
	claim, err := h.publishAndReload(ctx, previous)
	return api.UpdateExpenseClaim200JSONResponse(claim), err
}

// WithdrawClaim turns one of the caller's submitted claims into a draft. It is safe to repeat.
func (h *Handler) WithdrawClaim(ctx context.Context, request api.WithdrawClaimRequestObject) (api.WithdrawClaimResponseObject, error) {
	previous, err := h.changeOwnClaim(ctx, request.ID, func(queries *db.Queries, stored db.ExpenseClaim) error {
		if stored.DecidedBy != nil {
			return errNotEditable
		}
		if err := h.notifyApprovers(ctx, queries, stored, db.ExpenseStatusDraft, stored.Description); err != nil {
			return err
		}
		return queries.WithdrawClaim(ctx, db.WithdrawClaimParams{CompanyID: stored.CompanyID, ID: stored.ID, UpdatedAt: h.now()})
	})
	if err != nil {
		return nil, err
	}
	claim, err := h.publishAndReload(ctx, previous)
	return api.WithdrawClaim200JSONResponse(claim), err
}

// DeleteExpenseClaim deletes one of the caller's draft or rejected claims, and releases its receipt.
func (h *Handler) DeleteExpenseClaim(ctx context.Context, request api.DeleteExpenseClaimRequestObject) (api.DeleteExpenseClaimResponseObject, error) {
	previous, err := h.changeOwnClaim(ctx, request.ID, func(queries *db.Queries, stored db.ExpenseClaim) error {
		if !isDraftOrRejected(stored) {
			return errNotEditable
		}
		if err := replaceReceipt(ctx, queries, stored, nil); err != nil {
			return err
		}
		return queries.DeleteExpenseClaim(ctx, db.DeleteExpenseClaimParams{CompanyID: stored.CompanyID, ID: stored.ID})
	})
	if err != nil {
		return nil, err
	}
	h.publishOwnChange(ctx, previous.Status == db.ExpenseStatusDraft)
	return api.DeleteExpenseClaim204Response{}, nil
}

func isReplay(stored db.ExpenseClaim, input api.ExpenseClaimInput) bool {
	return stored.LastClientID == input.ClientID && max(input.Revision, 1) <= stored.LastRevision
}

func isDraftOrRejected(stored db.ExpenseClaim) bool {
	return stored.Status == db.ExpenseStatusDraft || stored.Status == db.ExpenseStatusRejected
}

// isEditable also admits the outbox item that submitted the claim: its response was lost, so the
// employee edited what their phone still showed as waiting.
func isEditable(stored db.ExpenseClaim, input api.ExpenseClaimInput) bool {
	return isDraftOrRejected(stored) || (stored.Status == db.ExpenseStatusSubmitted && stored.LastClientID == input.ClientID)
}

// changeOwnClaim runs change in a transaction that has locked the claim, and returns the claim as it was before.
func (h *Handler) changeOwnClaim(ctx context.Context, id uuid.UUID, change func(*db.Queries, db.ExpenseClaim) error) (db.ExpenseClaim, error) {
	principal := access.GetPrincipal(ctx)
	var stored db.ExpenseClaim
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) (err error) {
		stored, err = queries.LockExpenseClaim(ctx, db.LockExpenseClaimParams{CompanyID: principal.CompanyID, ID: id})
		if err != nil {
			return fmt.Errorf("lock claim: %w", err)
		}
		if stored.EmployeeID != principal.EmployeeID {
			return apperror.ErrAccessDenied
		}
		return change(queries, stored)
	})
	return stored, err
}

func (h *Handler) saveInput(ctx context.Context, queries *db.Queries, stored db.ExpenseClaim, input api.ExpenseClaimInput) error {
	if input.KeepReceipt {
		input.ReceiptID = stored.ReceiptID
	}
	companyCurrency, err := queries.GetClaimCurrencyDefault(ctx, stored.CompanyID)
	if err != nil {
		return fmt.Errorf("get company currency: %w", err)
	}
	if err := validateClaim(input, companyCurrency, access.GetPrincipal(ctx).Today); err != nil {
		return err
	}
	if err := replaceReceipt(ctx, queries, stored, input.ReceiptID); err != nil {
		return err
	}
	params := db.UpdateExpenseClaimParams{
		CompanyID:   stored.CompanyID,
		ID:          stored.ID,
		ClientID:    input.ClientID,
		Revision:    max(input.Revision, 1),
		Status:      db.ExpenseStatus(input.Status),
		Date:        input.Date.Time,
		Category:    (*db.ExpenseCategory)(input.Category),
		AmountMinor: input.AmountMinor,
		Currency:    input.Currency,
		Description: text.TrimToNil(input.Description),
		ReceiptID:   input.ReceiptID,
		UpdatedAt:   h.now(),
	}
	if params.Status == db.ExpenseStatusSubmitted {
		params.SubmittedAt = &params.UpdatedAt
	}
	if err := queries.UpdateExpenseClaim(ctx, params); err != nil {
		return fmt.Errorf("update claim: %w", err)
	}
	return h.notifyApprovers(ctx, queries, stored, params.Status, params.Description)
}

func replaceReceipt(ctx context.Context, queries *db.Queries, stored db.ExpenseClaim, receiptID *uuid.UUID) error {
	return files.Replace(ctx, queries, access.GetPrincipal(ctx), string(api.UploadPurposeReceipt), stored.ReceiptID, receiptID)
}

func (h *Handler) publishAndReload(ctx context.Context, previous db.ExpenseClaim) (api.ExpenseClaim, error) {
	claim, err := h.getReadableClaim(ctx, previous.ID)
	h.publishOwnChange(ctx, previous.Status == db.ExpenseStatusDraft && claim.Status == api.ExpenseStatusDraft)
	return claim, err
}

func (h *Handler) publishOwnChange(ctx context.Context, isPrivate bool) {
	principal := access.GetPrincipal(ctx)
	if isPrivate {
		h.publisher.Publish(ctx, principal.CompanyID, events.Audience{EmployeeIDs: []uuid.UUID{principal.EmployeeID}}, Topic)
		return
	}
	PublishChange(ctx, h.publisher, events.NewRequester(principal))
}
