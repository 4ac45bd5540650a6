package auth

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
)

func TestNewPasswords_UsesConfiguredCostForUnknownAccounts(t *testing.T) {
	passwords, err := NewPasswords(5)
	require.NoError(t, err)

	actual, err := bcrypt.Cost([]byte(passwords.dummyHash))

	require.NoError(t, err)
	assert.Equal(t, 5, actual)
}

func TestVerify_WaitsWhileEverySlotIsInUse(t *testing.T) {
	passwords, err := NewPasswords(bcrypt.MinCost)
	require.NoError(t, err)
	for passwords.slots.TryAcquire(1) {
		continue
	}
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	_, err = passwords.Verify(ctx, "", "any password")

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}
