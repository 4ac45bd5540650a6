package whistle

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/postgres"
)

// A thread is returned whole, so this bounds the response.
const maxThreadLength = 500

var (
	errCaseClosed = apperror.Conflict("case_closed", "case is closed")
	errThreadFull = apperror.Conflict("thread_full", fmt.Sprintf("case has %d entries", maxThreadLength))
)

// LookUpCase returns a case to whoever has its code and PIN.
func (h *Handler) LookUpCase(ctx context.Context, request api.LookUpCaseRequestObject) (api.LookUpCaseResponseObject, error) {
	caseID, err := h.verifyCredentials(ctx, request.Body.CaseCode, request.Body.Pin)
	if err != nil {
		return nil, err
	}
	followUp, err := h.loadFollowUp(ctx, caseID)
	return api.LookUpCase200JSONResponse{CaseFollowUpJSONResponse: followUp}, err
}

// ReplyToCase adds the reporter's message to an open case.
func (h *Handler) ReplyToCase(ctx context.Context, request api.ReplyToCaseRequestObject) (api.ReplyToCaseResponseObject, error) {
	body, err := parseText("body", request.Body.Body)
	if err != nil {
		return nil, err
	}
	caseID, err := h.verifyCredentials(ctx, request.Body.CaseCode, request.Body.Pin)
	if err != nil {
		return nil, err
	}
	err = postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		return h.insertReply(ctx, queries, caseID, body)
	})
	if err != nil {
		return nil, err
	}
	followUp, err := h.loadFollowUp(ctx, caseID)
	return api.ReplyToCase200JSONResponse{CaseFollowUpJSONResponse: followUp}, err
}

func (h *Handler) insertReply(ctx context.Context, queries *db.Queries, caseID uuid.UUID, body string) error {
	locked, err := queries.LockCase(ctx, caseID)
	if err != nil {
		return fmt.Errorf("lock case: %w", err)
	}
	if locked.Status == db.CaseStatusClosed {
		return errCaseClosed
	}
	today, err := findDate(h.now(), locked.TimeZone)
	if err != nil {
		return err
	}
	messageID := uuid.New()
	sequence, err := queries.CreateCaseMessage(ctx, db.CreateCaseMessageParams{
		ID: messageID, CompanyID: locked.CompanyID, CaseID: caseID, CreatedOn: today,
		Kind: db.CaseMessageKindReporter, Body: h.keyring.Encrypt(messageID, []byte(body)),
	})
	if err != nil {
		return fmt.Errorf("create reply: %w", err)
	}
	if sequence > maxThreadLength {
		return errThreadFull
	}
	return queries.MarkCaseUnanswered(ctx, caseID)
}

func (h *Handler) loadFollowUp(ctx context.Context, caseID uuid.UUID) (followUp api.CaseFollowUpJSONResponse, err error) {
	row, err := h.queries.GetCaseWithTimeZone(ctx, caseID)
	if err != nil {
		return followUp, fmt.Errorf("get case: %w", err)
	}
	today, err := findDate(h.now(), row.TimeZone)
	if err != nil {
		return followUp, err
	}
	description, err := h.keyring.Decrypt(caseID, row.WhistleCase.Description)
	if err != nil {
		return followUp, err
	}
	messages, err := h.listReporterMessages(ctx, caseID)
	if err != nil {
		return followUp, err
	}
	progress := toAPIProgress(row.WhistleCase)
	return api.CaseFollowUpJSONResponse{
		Today:              dates.ToAPI(today),
		Category:           progress.Category,
		Status:             progress.Status,
		CreatedAt:          progress.CreatedAt,
		AcknowledgeDueDate: progress.AcknowledgeDueDate,
		FeedbackDueDate:    progress.FeedbackDueDate,
		IsAnonymous:        row.WhistleCase.ReporterID == nil,
		Description:        string(description),
		Messages:           messages,
	}, nil
}

func (h *Handler) listReporterMessages(ctx context.Context, caseID uuid.UUID) ([]api.CaseMessage, error) {
	rows, err := h.queries.ListReporterMessages(ctx, caseID)
	if err != nil {
		return nil, fmt.Errorf("list reporter messages: %w", err)
	}
	messages := make([]api.CaseMessage, len(rows))
	for index, row := range rows {
		body, err := h.keyring.Decrypt(row.ID, row.Body)
		if err != nil {
			return nil, err
		}
		messages[index] = api.CaseMessage{
			ID: row.ID, FromHr: row.Kind == db.CaseMessageKindHr, Body: string(body), CreatedAt: dates.ToAPI(row.CreatedOn),
		}
	}
	return messages, nil
}
