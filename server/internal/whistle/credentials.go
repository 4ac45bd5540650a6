package whistle

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/apperror"
	"staffnook/server/internal/auth"
	"staffnook/server/internal/postgres"
	"staffnook/server/internal/ratelimit"
)

const caseCodeLength = 8

var (
	pinCount = big.NewInt(1e16)

	// A counter is the only row with a time that a reporter writes. Its key is an HMAC, so a dump cannot
	// tell it from a sign-in's counter, and it exists only after a wrong PIN.
	lookupRule = ratelimit.Rule{Name: "case-lookup", MaxAttemptCount: 5, Window: 15 * time.Minute}

	errWrongCodeOrPIN = &apperror.Error{Kind: apperror.KindNotFound, Code: "wrong_code_or_pin", Message: "caseCode is unknown or pin is wrong"}
)

// GenerateCaseCode returns 8 random characters of Crockford base32.
func GenerateCaseCode() string {
	return auth.NormalizeCode(auth.GenerateCode())[:caseCodeLength]
}

func generatePIN() string {
	number, _ := rand.Int(rand.Reader, pinCount) // The default Reader never fails.
	return fmt.Sprintf("%016d", number)
}

// verifyCredentials returns the id of the case. It does the same work for an unknown code as for a wrong PIN.
func (h *Handler) verifyCredentials(ctx context.Context, typedCode, typedPIN string) (uuid.UUID, error) {
	caseCode := auth.NormalizeCode(typedCode)
	if err := h.limiter.CountAttempt(ctx, lookupRule, caseCode); err != nil {
		return uuid.Nil, err
	}
	stored, err := h.queries.GetCaseCredentials(ctx, caseCode)
	if err != nil && !postgres.IsNoRows(err) {
		return uuid.Nil, fmt.Errorf("get case credentials: %w", err)
	}
	isMatch, err := h.passwords.Verify(ctx, stored.PinHash, auth.NormalizeCode(typedPIN))
	if err != nil {
		return uuid.Nil, err
	}
	if !isMatch {
		return uuid.Nil, errWrongCodeOrPIN
	}
	return stored.ID, h.limiter.ResetAttempts(ctx, lookupRule, caseCode)
}
