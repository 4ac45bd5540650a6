package uploadpage

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/auth"
	"staffnook/server/internal/db"
	"staffnook/server/internal/mail"
	"staffnook/server/internal/postgres"
)

const maxListedFileCount = 20

var errUploadClosed = apperror.Conflict("upload_closed", "upload session is complete or expired")

// CreateUploadSession returns a link to the page for one purpose.
func (h *Handler) CreateUploadSession(ctx context.Context, request api.CreateUploadSessionRequestObject) (api.CreateUploadSessionResponseObject, error) {
	admin := access.GetPrincipal(ctx)
	purpose, ok := h.purposesByName[request.Body.Purpose]
	if !ok {
		return nil, apperror.InvalidField("purpose", "invalid")
	}
	if !purpose.isAllowedFor(admin) {
		return nil, apperror.ErrModuleDisabled
	}
	code := auth.GenerateCode()
	sessionID, err := h.queries.CreateUploadSession(ctx, db.CreateUploadSessionParams{
		CompanyID:   admin.CompanyID,
		CreatedBy:   admin.EmployeeID,
		SignInID:    admin.SignInID,
		Purpose:     purpose.Name,
		SubjectID:   request.Body.SubjectID,
		AppCodeHash: auth.HashCode(code),
		ExpiresAt:   h.deps.Now().Add(linkLifetime),
	})
	if err != nil {
		return nil, fmt.Errorf("create upload session: %w", err)
	}
	return api.CreateUploadSession201JSONResponse{ID: sessionID, PagePath: buildPagePath(sessionID, code)}, nil
}

// GetUploadSession returns the status of the caller's session.
func (h *Handler) GetUploadSession(ctx context.Context, request api.GetUploadSessionRequestObject) (api.GetUploadSessionResponseObject, error) {
	session, err := h.loadOwnSession(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	response := api.GetUploadSession200JSONResponse{
		ID: session.ID, Status: h.getStatus(session), FileCount: int(session.FileCount), Files: []api.UploadedFile{},
	}
	if !session.IsComplete {
		return response, nil
	}
	rows, err := h.queries.ListUploadSessionFiles(ctx, db.ListUploadSessionFilesParams{SessionID: session.ID, RowLimit: maxListedFileCount})
	if err != nil {
		return nil, fmt.Errorf("list uploaded files: %w", err)
	}
	for _, row := range rows {
		response.Files = append(response.Files, api.UploadedFile(row))
	}
	return response, nil
}

// MailUploadLink mails the caller a second link to their session.
func (h *Handler) MailUploadLink(ctx context.Context, request api.MailUploadLinkRequestObject) (api.MailUploadLinkResponseObject, error) {
	session, err := h.loadOwnSession(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if h.getStatus(session) != api.UploadSessionStatusOpen {
		return nil, errUploadClosed
	}
	err = mail.Queue(ctx, h.queries, mail.Message{
		Kind: linkMailKind, EmployeeID: session.CreatedBy, Params: map[string]string{"sessionId": session.ID.String()}, IsUrgent: true,
	})
	if err != nil {
		return nil, err
	}
	h.deps.Mailer.Flush()
	return api.MailUploadLink204Response{}, nil
}

// composeLinkMail creates the code at delivery, so that no stored mail holds it.
func (h *Handler) composeLinkMail(ctx context.Context, delivery mail.Delivery) (mail.Content, error) {
	link, err := h.loadLink(ctx, delivery.Params["sessionId"])
	if postgres.IsNoRows(err) {
		return mail.Content{}, mail.ErrObsolete
	}
	if err != nil {
		return mail.Content{}, err
	}
	if link.status != api.UploadSessionStatusOpen {
		return mail.Content{}, mail.ErrObsolete
	}
	code := auth.GenerateCode()
	err = h.queries.SetUploadSessionMailCode(ctx, db.SetUploadSessionMailCodeParams{
		ID: link.session.ID, MailCodeHash: auth.HashCode(code), ExpiresAt: h.deps.Now().Add(linkLifetime),
	})
	if err != nil {
		return mail.Content{}, fmt.Errorf("set mail code of upload session: %w", err)
	}
	content, err := linkMailText.Compose(ctx, delivery)
	content.ActionPath = buildPagePath(link.session.ID, code)
	return content, err
}

func (h *Handler) loadOwnSession(ctx context.Context, sessionID uuid.UUID) (db.UploadSession, error) {
	admin := access.GetPrincipal(ctx)
	row, err := h.queries.GetUploadSession(ctx, sessionID)
	switch {
	case err != nil:
		return db.UploadSession{}, fmt.Errorf("get upload session: %w", err)
	case row.UploadSession.CompanyID != admin.CompanyID:
		return db.UploadSession{}, apperror.ErrNotFound
	case row.UploadSession.CreatedBy != admin.EmployeeID:
		return db.UploadSession{}, apperror.ErrAccessDenied
	}
	return row.UploadSession, nil
}

func (h *Handler) getStatus(session db.UploadSession) api.UploadSessionStatus {
	switch {
	case session.IsComplete:
		return api.UploadSessionStatusComplete
	case session.ExpiresAt.After(h.deps.Now()):
		return api.UploadSessionStatusOpen
	default:
		return api.UploadSessionStatusExpired
	}
}

// buildPagePath puts code in the fragment, which browsers send to no server, proxy or log.
func buildPagePath(sessionID uuid.UUID, code string) string {
	return "/upload-page/" + sessionID.String() + "#" + code
}
