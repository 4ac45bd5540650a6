package encryption

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var (
	firstKey  = "1:" + strings.Repeat("11", 32)
	secondKey = "2:" + strings.Repeat("22", 32)
	rowID     = uuid.New()
)

func parseValidKeyring(t *testing.T, text string) *Keyring {
	t.Helper()
	keyring, err := ParseKeyring(text)
	require.NoError(t, err)
	return keyring
}

func TestDecrypt_ReadsValueOfOlderKey(t *testing.T) {
	ciphertext := parseValidKeyring(t, firstKey).Encrypt(rowID, []byte("text"))

	actual, err := parseValidKeyring(t, secondKey+", "+firstKey).Decrypt(rowID, ciphertext)

	require.NoError(t, err)
	assert.Equal(t, "text", string(actual))
}

func TestDecrypt_NamesMissingKeyID(t *testing.T) {
	ciphertext := parseValidKeyring(t, firstKey).Encrypt(rowID, []byte("text"))

	_, err := parseValidKeyring(t, secondKey).Decrypt(rowID, ciphertext)

	assert.ErrorContains(t, err, "key id 1 is not configured")
}

func TestDecrypt_RefusesValueOfAnotherRow(t *testing.T) {
	keyring := parseValidKeyring(t, firstKey)

	_, err := keyring.Decrypt(uuid.New(), keyring.Encrypt(rowID, []byte("text")))

	assert.Error(t, err)
}

func TestEncrypt_HidesEqualPlaintexts(t *testing.T) {
	keyring := parseValidKeyring(t, firstKey)

	first, second := keyring.Encrypt(rowID, []byte("text")), keyring.Encrypt(rowID, []byte("text"))

	assert.NotEqual(t, first, second)
}

func TestParseKeyring_RefusesInvalidEntryWithoutQuotingIt(t *testing.T) {
	for _, text := range []string{"", "1:1111", firstKey[2:], "256" + firstKey[1:], firstKey + "," + firstKey} {
		_, err := ParseKeyring(text)

		require.Error(t, err, text)
		assert.NotContains(t, err.Error(), "1111")
	}
}
