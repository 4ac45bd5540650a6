package access

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"staffnook/server/internal/apperror"
)

// TokenLifetime is how long an access token is valid.
const TokenLifetime = 15 * time.Minute

const tokenAudience = "access"

type tokenClaims struct {
	jwt.RegisteredClaims
	SignInID uuid.UUID `json:"sid"`
}

// Token is the content of a verified access token.
type Token struct {
	EmployeeID uuid.UUID
	SignInID   uuid.UUID
	ExpiresAt  time.Time
}

// Tokens signs and verifies access tokens.
type Tokens struct {
	secret []byte
	now    func() time.Time
	parser *jwt.Parser
}

// NewTokens returns Tokens that use HS256 with secret.
func NewTokens(secret string, now func() time.Time) *Tokens {
	return &Tokens{
		secret: []byte(secret),
		now:    now,
		parser: jwt.NewParser(
			jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
			jwt.WithExpirationRequired(),
			jwt.WithAudience(tokenAudience),
			jwt.WithTimeFunc(now),
		),
	}
}

// Sign returns an access token that expires after TokenLifetime.
func (t *Tokens) Sign(employeeID, signInID uuid.UUID) (string, error) {
	signed, err := jwt.NewWithClaims(jwt.SigningMethodHS256, tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   employeeID.String(),
			Audience:  jwt.ClaimStrings{tokenAudience},
			ExpiresAt: jwt.NewNumericDate(t.now().Add(TokenLifetime)),
		},
		SignInID: signInID,
	}).SignedString(t.secret)
	if err != nil {
		return "", fmt.Errorf("sign access token: %w", err)
	}
	return signed, nil
}

// Verify returns the content of signed, or apperror.ErrUnauthenticated.
func (t *Tokens) Verify(signed string) (Token, error) {
	var claims tokenClaims
	if _, err := t.parser.ParseWithClaims(signed, &claims, func(*jwt.Token) (any, error) { return t.secret, nil }); err != nil {
		return Token{}, apperror.ErrUnauthenticated
	}
	employeeID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return Token{}, apperror.ErrUnauthenticated
	}
	return Token{EmployeeID: employeeID, SignInID: claims.SignInID, ExpiresAt: claims.ExpiresAt.Time}, nil
}
