package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/db"
	"staffnook/server/internal/postgres"
)

const (
	// Staff may open the app only once a month, for their payslip.
	refreshTokenLifetime = 90 * 24 * time.Hour
	refreshTokenAudience = "refresh"
)

type refreshClaims struct {
	jwt.RegisteredClaims
	SignInID        uuid.UUID `json:"sid"`
	TokenID         uuid.UUID `json:"tid"`
	PreviousTokenID uuid.UUID `json:"prev"`
}

// SignIns issues and rotates the tokens of signed-in devices.
type SignIns struct {
	accessTokens *access.Tokens
	secret       []byte
	now          func() time.Time
}

// NewSignIns returns SignIns that sign refresh tokens with secret.
func NewSignIns(accessTokens *access.Tokens, secret string, now func() time.Time) *SignIns {
	return &SignIns{accessTokens: accessTokens, secret: []byte(secret), now: now}
}

// Start signs in an employee whose identity the caller has verified, in the transaction behind queries.
func (s *SignIns) Start(ctx context.Context, queries *db.Queries, employeeID uuid.UUID) (api.Tokens, error) {
	signIn, err := queries.CreateSignIn(ctx, db.CreateSignInParams{EmployeeID: employeeID, ExpiresAt: s.now().Add(refreshTokenLifetime)})
	if err != nil {
		return api.Tokens{}, fmt.Errorf("create sign-in: %w", err)
	}
	return s.signTokens(employeeID, signIn.ID, signIn.LastUsedTokenID)
}

// rotate accepts the token that was used last, whose response may have been lost, or a successor
// of it. Any other token of the sign-in has been copied, so it revokes the sign-in.
func (s *SignIns) rotate(ctx context.Context, queries *db.Queries, refreshToken string) (api.Tokens, error) {
	claims, isValid := s.parseRefreshToken(refreshToken)
	if !isValid {
		return api.Tokens{}, apperror.ErrUnauthenticated
	}
	employeeID, err := queries.RotateSignIn(ctx, db.RotateSignInParams{
		ID:              claims.SignInID,
		TokenID:         claims.TokenID,
		PreviousTokenID: claims.PreviousTokenID,
		ExpiresAt:       s.now().Add(refreshTokenLifetime),
	})
	if postgres.IsNoRows(err) {
		if err := queries.RevokeSignIn(ctx, claims.SignInID); err != nil {
			return api.Tokens{}, fmt.Errorf("revoke sign-in: %w", err)
		}
		return api.Tokens{}, apperror.ErrUnauthenticated
	}
	if err != nil {
		return api.Tokens{}, fmt.Errorf("rotate sign-in: %w", err)
	}
	return s.signTokens(employeeID, claims.SignInID, claims.TokenID)
}

func (s *SignIns) signTokens(employeeID, signInID, previousTokenID uuid.UUID) (api.Tokens, error) {
	accessToken, err := s.accessTokens.Sign(employeeID, signInID)
	if err != nil {
		return api.Tokens{}, err
	}
	refreshToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, refreshClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Audience:  jwt.ClaimStrings{refreshTokenAudience},
			ExpiresAt: jwt.NewNumericDate(s.now().Add(refreshTokenLifetime)),
		},
		SignInID:        signInID,
		TokenID:         uuid.New(),
		PreviousTokenID: previousTokenID,
	}).SignedString(s.secret)
	if err != nil {
		return api.Tokens{}, fmt.Errorf("sign refresh token: %w", err)
	}
	return api.Tokens{AccessToken: accessToken, RefreshToken: refreshToken, EmployeeID: employeeID}, nil
}

func (s *SignIns) parseRefreshToken(refreshToken string) (claims refreshClaims, isValid bool) {
	_, err := jwt.ParseWithClaims(refreshToken, &claims, func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(refreshTokenAudience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.now),
	)
	return claims, err == nil
}
