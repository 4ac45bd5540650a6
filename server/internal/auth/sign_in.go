package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/db"
	"staffnook/server/internal/postgres"
	"staffnook/server/internal/ratelimit"
)

var (
	signInEmailRule = ratelimit.Rule{Name: "sign-in-email", MaxAttemptCount: 10, Window: 15 * time.Minute}
	// A whole office can share one address, so its limit is high and counts only failures.
	signInAddressRule = ratelimit.Rule{Name: "sign-in-address", MaxAttemptCount: 300, Window: 15 * time.Minute}

	errInvalidCredentials = apperror.Unauthenticated("invalid_credentials", "email or password is incorrect")
)

// SignIn starts a sign-in with an email and a password.
func (h *Handler) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	email, clientAddress := NormalizeEmail(request.Body.Email), ratelimit.GetClientAddress(ctx)
	if err := h.limiter.CountAttempt(ctx, signInAddressRule, clientAddress); err != nil {
		return nil, err
	}
	if err := h.limiter.CountAttempt(ctx, signInEmailRule, email); err != nil {
		return nil, err
	}
	account, err := h.verifyCredentials(ctx, email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	if err := errors.Join(
		h.limiter.RefundAttempt(ctx, signInAddressRule, clientAddress),
		h.limiter.ResetAttempts(ctx, signInEmailRule, email),
	); err != nil {
		return nil, err
	}

	var tokens api.Tokens
	err = postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		currentHash, err := queries.LockPasswordHash(ctx, account.EmployeeID)
		if err != nil {
			return fmt.Errorf("lock password hash: %w", err)
		}
		if currentHash != account.PasswordHash {
			return errInvalidCredentials
		}
		tokens, err = h.signIns.Start(ctx, queries, account.EmployeeID)
		return err
	})
	return api.SignIn200JSONResponse(tokens), err
}

func (h *Handler) verifyCredentials(ctx context.Context, email, password string) (db.GetAccountByEmailRow, error) {
	account, err := h.queries.GetAccountByEmail(ctx, email)
	if err != nil && !postgres.IsNoRows(err) {
		return account, fmt.Errorf("get account by email: %w", err)
	}
	isMatch, err := h.passwords.Verify(ctx, account.PasswordHash, password)
	if err != nil {
		return account, err
	}
	if !isMatch {
		return account, errInvalidCredentials
	}
	return account, nil
}

// VerifyMagicLink starts a sign-in with the code of a magic link.
func (h *Handler) VerifyMagicLink(ctx context.Context, request api.VerifyMagicLinkRequestObject) (api.VerifyMagicLinkResponseObject, error) {
	var tokens api.Tokens
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		code, err := h.consumeLinkCode(ctx, queries, request.Body.Code, signInLink)
		if err != nil {
			return err
		}
		tokens, err = h.signIns.Start(ctx, queries, code.EmployeeID)
		return err
	})
	return api.VerifyMagicLink200JSONResponse(tokens), err
}

// SetPassword accepts an invite or completes a password reset, and starts a sign-in.
func (h *Handler) SetPassword(ctx context.Context, request api.SetPasswordRequestObject) (api.SetPasswordResponseObject, error) {
	if err := ValidatePassword(request.Body.Password, "password"); err != nil {
		return nil, err
	}
	// Check the code first, so that only its holder can make the server run bcrypt.
	code, err := h.lockLinkCode(ctx, h.queries, request.Body.Token, inviteLink, resetPasswordLink)
	if err != nil {
		return nil, err
	}
	passwordHash, err := h.passwords.Hash(ctx, request.Body.Password)
	if err != nil {
		return nil, err
	}
	// The failed attempts that led to a reset must not lock out the new password.
	if err := h.limiter.ResetAttempts(ctx, signInEmailRule, code.EmployeeEmail); err != nil {
		return nil, err
	}

	var tokens api.Tokens
	err = postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		if _, err := h.consumeLinkCode(ctx, queries, request.Body.Token, inviteLink, resetPasswordLink); err != nil {
			return err
		}
		if err := ReplacePassword(ctx, queries, code.EmployeeID, passwordHash, uuid.Nil); err != nil {
			return err
		}
		if err := queries.ActivateInvitedEmployee(ctx, code.EmployeeID); err != nil {
			return fmt.Errorf("activate employee: %w", err)
		}
		tokens, err = h.signIns.Start(ctx, queries, code.EmployeeID)
		return err
	})
	return api.SetPassword200JSONResponse(tokens), err
}

// RefreshTokens exchanges a refresh token for a new pair of tokens.
func (h *Handler) RefreshTokens(ctx context.Context, request api.RefreshTokensRequestObject) (api.RefreshTokensResponseObject, error) {
	tokens, err := h.signIns.rotate(ctx, h.queries, request.Body.RefreshToken)
	return api.RefreshTokens200JSONResponse(tokens), err
}

// SignOut revokes the sign-in of a refresh token. An invalid token has none, so it succeeds too.
func (h *Handler) SignOut(ctx context.Context, request api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	if claims, isValid := h.signIns.parseRefreshToken(request.Body.RefreshToken); isValid {
		if err := h.queries.RevokeSignIn(ctx, claims.SignInID); err != nil {
			return nil, fmt.Errorf("revoke sign-in: %w", err)
		}
	}
	return api.SignOut204Response{}, nil
}
