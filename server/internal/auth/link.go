package auth

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/apperror"
	"staffnook/server/internal/db"
	"staffnook/server/internal/mail"
	"staffnook/server/internal/postgres"
)

// linkKind is a mail that carries a single-use code.
type linkKind struct {
	// purpose is the mail kind and the last segment of the link's path.
	purpose        string
	lifetime       time.Duration
	requiredStatus db.EmployeeStatus
	text           mail.Text
}

var (
	signInLink        = linkKind{"sign-in", 10 * time.Minute, db.EmployeeStatusActive, signInText}
	inviteLink        = linkKind{"invite", 7 * 24 * time.Hour, db.EmployeeStatusInvited, inviteText}
	resetPasswordLink = linkKind{"reset-password", time.Hour, db.EmployeeStatusActive, resetPasswordText}
	confirmEmailLink  = linkKind{"confirm-email", 24 * time.Hour, db.EmployeeStatusActive, confirmEmailText}

	allLinks = []linkKind{signInLink, inviteLink, resetPasswordLink, confirmEmailLink}

	errInvalidCode = apperror.Invalid("invalid_code", "code is unknown, used or expired")
)

// buildLinkComposer creates the code in the mail worker, so that neither the mail row nor Redis holds it.
func (h *Handler) buildLinkComposer(link linkKind) mail.Composer {
	return func(ctx context.Context, delivery mail.Delivery) (mail.Content, error) {
		code := GenerateCode()
		createdCount, err := h.queries.CreateLinkCode(ctx, db.CreateLinkCodeParams{
			CodeHash:  HashCode(code),
			MailID:    delivery.MailID,
			Email:     delivery.Address,
			ExpiresAt: h.now().Add(link.lifetime),
		})
		if err != nil {
			return mail.Content{}, fmt.Errorf("create link code: %w", err)
		}
		if createdCount == 0 {
			return mail.Content{}, mail.ErrObsolete
		}
		content, err := link.text.Compose(ctx, delivery)
		content.ActionPath = "/link/" + link.purpose + "#" + code
		content.Code = code
		return content, err
	}
}

// lockLinkCode returns the code if it is valid for one of links, and locks its employee.
func (h *Handler) lockLinkCode(ctx context.Context, queries *db.Queries, input string, links ...linkKind) (db.LockLinkCodeRow, error) {
	code, err := queries.LockLinkCode(ctx, db.LockLinkCodeParams{CodeHash: HashCode(input), Now: h.now()})
	if postgres.IsNoRows(err) {
		return code, errInvalidCode
	}
	if err != nil {
		return code, fmt.Errorf("lock link code: %w", err)
	}
	isUsable := slices.ContainsFunc(links, func(link linkKind) bool {
		return link.purpose == code.Purpose && link.requiredStatus == code.EmployeeStatus
	})
	// A change of email invalidates what was sent to the previous address.
	isForCurrentEmail := code.RecipientEmail == code.EmployeeEmail || code.Purpose == confirmEmailLink.purpose
	if !isUsable || !isForCurrentEmail {
		return code, errInvalidCode
	}
	return code, nil
}

// consumeLinkCode is lockLinkCode that also deletes the code and the employee's other codes of links.
func (h *Handler) consumeLinkCode(ctx context.Context, queries *db.Queries, input string, links ...linkKind) (db.LockLinkCodeRow, error) {
	code, err := h.lockLinkCode(ctx, queries, input, links...)
	if err != nil {
		return code, err
	}
	// A parallel request may have consumed the code while this one waited for the lock.
	deletedCount, err := queries.DeleteLinkCode(ctx, HashCode(input))
	if err != nil {
		return code, fmt.Errorf("delete link code: %w", err)
	}
	if deletedCount == 0 {
		return code, errInvalidCode
	}
	return code, revokeLinks(ctx, queries, []uuid.UUID{code.EmployeeID}, links...)
}

// revokeLinks deletes unsent mail first, so that no worker can add a code after the codes are deleted.
func revokeLinks(ctx context.Context, queries *db.Queries, employeeIDs []uuid.UUID, links ...linkKind) error {
	purposes := make([]string, len(links))
	for index, link := range links {
		purposes[index] = link.purpose
	}
	if err := queries.DeleteEmployeeMails(ctx, db.DeleteEmployeeMailsParams{EmployeeIds: employeeIDs, Kinds: purposes}); err != nil {
		return fmt.Errorf("delete unsent mails of kinds %v: %w", purposes, err)
	}
	if err := queries.DeleteEmployeeLinkCodes(ctx, db.DeleteEmployeeLinkCodesParams{EmployeeIds: employeeIDs, Purposes: purposes}); err != nil {
		return fmt.Errorf("delete link codes of purposes %v: %w", purposes, err)
	}
	return nil
}
