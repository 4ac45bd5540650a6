package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"runtime"
	"strconv"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"

	"staffnook/server/internal/apperror"
)

const (
	minPasswordLength = 10
	// bcrypt ignores everything after the first 72 bytes.
	maxPasswordBytes = 72
)

var (
	errPasswordTooShort = apperror.Invalid("password_too_short", "password has fewer than 10 characters").
				WithParam("minLength", strconv.Itoa(minPasswordLength))
	errPasswordTooLong = apperror.Invalid("password_too_long", "password has more than 72 bytes").
				WithParam("maxBytes", strconv.Itoa(maxPasswordBytes))
)

// ValidatePassword checks the length of a new password, and attributes an error to fieldName.
func ValidatePassword(password, fieldName string) error {
	switch {
	case utf8.RuneCountInString(password) < minPasswordLength:
		return errPasswordTooShort.WithField(fieldName)
	case len(password) > maxPasswordBytes:
		return errPasswordTooLong.WithField(fieldName)
	default:
		return nil
	}
}

// Passwords runs bcrypt on at most half the CPUs, so that a burst of sign-ins cannot starve other
// requests. Its methods may wait, so call them outside a transaction.
type Passwords struct {
	cost      int
	slots     *semaphore.Weighted
	dummyHash string
}

// NewPasswords returns Passwords that hash with the given bcrypt cost.
func NewPasswords(cost int) (*Passwords, error) {
	dummyHash, err := bcrypt.GenerateFromPassword([]byte(rand.Text()), cost)
	if err != nil {
		return nil, fmt.Errorf("hash with BCRYPT_COST %d: %w", cost, err)
	}
	slotCount := max(1, runtime.GOMAXPROCS(0)/2)
	return &Passwords{cost: cost, slots: semaphore.NewWeighted(int64(slotCount)), dummyHash: string(dummyHash)}, nil
}

// Hash returns the bcrypt hash of password.
func (p *Passwords) Hash(ctx context.Context, password string) (string, error) {
	if err := p.slots.Acquire(ctx, 1); err != nil {
		return "", fmt.Errorf("wait for a bcrypt slot: %w", err)
	}
	defer p.slots.Release(1)

	hash, err := bcrypt.GenerateFromPassword([]byte(password), p.cost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// Verify reports whether password matches hash. An empty hash, which stands for an unknown
// account, matches nothing and takes as long as any other.
func (p *Passwords) Verify(ctx context.Context, hash, password string) (bool, error) {
	if len(password) > maxPasswordBytes {
		return false, nil
	}
	if err := p.slots.Acquire(ctx, 1); err != nil {
		return false, fmt.Errorf("wait for a bcrypt slot: %w", err)
	}
	defer p.slots.Release(1)

	if hash == "" {
		hash = p.dummyHash
	}
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil, nil
}
