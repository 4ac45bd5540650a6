package auth

import (
	"context"
	"fmt"
	netmail "net/mail"
	"strings"

	"github.com/google/uuid"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/db"
	"staffnook/server/internal/mail"
	"staffnook/server/internal/postgres"
)

// The longest address that SMTP can carry.
const maxEmailBytes = 254

var errEmailTaken = apperror.Invalid("email_taken", "email belongs to another employee")

// NormalizeEmail returns email in the form in which it is stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

// IsValidEmail reports whether email is one bare address whose domain has a dot.
func IsValidEmail(email string) bool {
	address, err := netmail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	return err == nil && address.Address == email && len(email) <= maxEmailBytes && strings.Contains(domain, ".")
}

// IssueEmailConfirmation mails a confirmation link to newEmail, and revokes the employee's earlier ones.
func IssueEmailConfirmation(ctx context.Context, queries *db.Queries, employeeID uuid.UUID, newEmail string) error {
	if err := revokeLinks(ctx, queries, []uuid.UUID{employeeID}, confirmEmailLink); err != nil {
		return err
	}
	return mail.Queue(ctx, queries, mail.Message{Kind: confirmEmailLink.purpose, EmployeeID: employeeID, Address: newEmail, IsUrgent: true})
}

// ConfirmEmailChange makes the address that received the code the employee's email.
func (h *Handler) ConfirmEmailChange(ctx context.Context, request api.ConfirmEmailChangeRequestObject) (api.ConfirmEmailChangeResponseObject, error) {
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		code, err := h.consumeLinkCode(ctx, queries, request.Body.Code, confirmEmailLink)
		if err != nil {
			return err
		}
		err = queries.SetEmployeeEmail(ctx, db.SetEmployeeEmailParams{ID: code.EmployeeID, Email: code.RecipientEmail})
		if postgres.IsConstraintViolation(err, "employees_email_key") {
			return errEmailTaken
		}
		if err != nil {
			return fmt.Errorf("set email: %w", err)
		}
		return mail.Queue(ctx, queries, mail.Message{
			Kind:       emailChangedKind,
			EmployeeID: code.EmployeeID,
			Address:    code.EmployeeEmail,
			Params:     map[string]string{"newEmail": code.RecipientEmail},
		})
	})
	if err != nil {
		return nil, err
	}
	return api.ConfirmEmailChange204Response{}, nil
}
