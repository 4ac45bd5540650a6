// Package profile lets employees change their own language, password and email.
package profile

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/auth"
	"staffnook/server/internal/db"
	"staffnook/server/internal/mail"
	"staffnook/server/internal/postgres"
	"staffnook/server/internal/ratelimit"
)

var (
	passwordCheckRule = ratelimit.Rule{Name: "password-check", MaxAttemptCount: 10, Window: 15 * time.Minute}
	emailChangeRule   = ratelimit.Rule{Name: "email-change", MaxAttemptCount: 5, Window: 15 * time.Minute}

	// Not a 401, which would make the app refresh its tokens and then sign out.
	errWrongPassword = apperror.Invalid("wrong_password", "current password is incorrect")
	errInvalidEmail  = apperror.Invalid("invalid_email", "email is not a valid address").WithField("email")
)

// Handler serves the /me operations.
type Handler struct {
	pool      *pgxpool.Pool
	queries   *db.Queries
	passwords *auth.Passwords
	limiter   *ratelimit.Limiter
	mailer    *mail.Mailer
}

// NewHandler returns a Handler.
func NewHandler(pool *pgxpool.Pool, passwords *auth.Passwords, limiter *ratelimit.Limiter, mailer *mail.Mailer) *Handler {
	return &Handler{pool: pool, queries: db.New(pool), passwords: passwords, limiter: limiter, mailer: mailer}
}

// UpdateProfile sets the caller's language.
func (h *Handler) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	err := h.queries.SetEmployeeLocale(ctx, db.SetEmployeeLocaleParams{
		ID:        principal.EmployeeID,
		CompanyID: principal.CompanyID,
		Locale:    string(request.Body.Locale),
	})
	if err != nil {
		return nil, fmt.Errorf("set locale: %w", err)
	}
	return api.UpdateProfile204Response{}, nil
}

// ChangePassword replaces the caller's password and revokes their other sign-ins.
func (h *Handler) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	if err := auth.ValidatePassword(request.Body.NewPassword, "newPassword"); err != nil {
		return nil, err
	}
	if err := h.verifyPassword(ctx, principal.EmployeeID, request.Body.CurrentPassword, "currentPassword"); err != nil {
		return nil, err
	}
	passwordHash, err := h.passwords.Hash(ctx, request.Body.NewPassword)
	if err != nil {
		return nil, err
	}
	err = postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		return auth.ReplacePassword(ctx, queries, principal.EmployeeID, passwordHash, principal.SignInID)
	})
	if err != nil {
		return nil, err
	}
	return api.ChangePassword204Response{}, nil
}

// RequestEmailChange mails a confirmation link to the new address. Whether that address is in use
// is revealed only to its owner, on confirmation.
func (h *Handler) RequestEmailChange(ctx context.Context, request api.RequestEmailChangeRequestObject) (api.RequestEmailChangeResponseObject, error) {
	employeeID := access.GetPrincipal(ctx).EmployeeID
	newEmail := auth.NormalizeEmail(request.Body.Email)
	if !auth.IsValidEmail(newEmail) {
		return nil, errInvalidEmail
	}
	if err := h.verifyPassword(ctx, employeeID, request.Body.Password, "password"); err != nil {
		return nil, err
	}
	if err := h.limiter.CountAttempt(ctx, emailChangeRule, employeeID.String()); err != nil {
		return nil, err
	}
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		return auth.IssueEmailConfirmation(ctx, queries, employeeID, newEmail)
	})
	if err != nil {
		return nil, err
	}
	h.mailer.Flush()
	return api.RequestEmailChange202Response{}, nil
}

// verifyPassword is limited like sign-in, so that an unlocked phone gives no unlimited guesses.
func (h *Handler) verifyPassword(ctx context.Context, employeeID uuid.UUID, password, fieldName string) error {
	if err := h.limiter.CountAttempt(ctx, passwordCheckRule, employeeID.String()); err != nil {
		return err
	}
	passwordHash, err := h.queries.GetPasswordHash(ctx, employeeID)
	if err != nil && !postgres.IsNoRows(err) {
		return fmt.Errorf("get password hash: %w", err)
	}
	isMatch, err := h.passwords.Verify(ctx, passwordHash, password)
	if err != nil {
		return err
	}
	if !isMatch {
		return errWrongPassword.WithField(fieldName)
	}
	return h.limiter.ResetAttempts(ctx, passwordCheckRule, employeeID.String())
}
