// Package encryption encrypts stored values with AES-256-GCM under keys that can be rotated.
// A ciphertext is the key's id in one byte, then the nonce, the data and the tag.
package encryption

import (
	"crypto/aes"
	"crypto/cipher"
	"encoding/hex"
	"errors"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"
)

const keyByteCount = 32

// Keyring encrypts with its current key, and decrypts with any of its keys.
type Keyring struct {
	currentKeyID byte
	ciphersByID  map[byte]cipher.AEAD
}

// ParseKeyring reads comma-separated "id:hex" entries, of which the first is the current key.
// Its errors never quote a key.
func ParseKeyring(text string) (*Keyring, error) {
	keyring := &Keyring{ciphersByID: map[byte]cipher.AEAD{}}
	for index, entry := range strings.Split(text, ",") {
		keyID, aead, err := parseKey(strings.TrimSpace(entry))
		if err != nil {
			return nil, fmt.Errorf("entry %d: %w", index+1, err)
		}
		if keyring.ciphersByID[keyID] != nil {
			return nil, fmt.Errorf("entry %d: key id %d is used twice", index+1, keyID)
		}
		if index == 0 {
			keyring.currentKeyID = keyID
		}
		keyring.ciphersByID[keyID] = aead
	}
	return keyring, nil
}

func parseKey(entry string) (byte, cipher.AEAD, error) {
	idText, keyText, _ := strings.Cut(entry, ":")
	keyID, idErr := strconv.ParseUint(idText, 10, 8)
	key, keyErr := hex.DecodeString(keyText)
	if idErr != nil || keyErr != nil || len(key) != keyByteCount {
		return 0, nil, errors.New("expected a key id from 0 to 255, a colon and 64 hex digits")
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return 0, nil, fmt.Errorf("create AES cipher: %w", err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return 0, nil, fmt.Errorf("create GCM cipher: %w", err)
	}
	return byte(keyID), aead, nil
}

// CurrentKeyID returns the first byte of every new ciphertext.
func (k *Keyring) CurrentKeyID() byte {
	return k.currentKeyID
}

// Encrypt binds the result to rowID, so that it cannot be copied into a row that someone else may read.
func (k *Keyring) Encrypt(rowID uuid.UUID, plaintext []byte) []byte {
	return k.ciphersByID[k.currentKeyID].Seal([]byte{k.currentKeyID}, nil, plaintext, rowID[:]) //nolint:gosec // NewGCMWithRandomNonce generates the nonce.
}

// Decrypt reverses Encrypt.
func (k *Keyring) Decrypt(rowID uuid.UUID, ciphertext []byte) ([]byte, error) {
	if len(ciphertext) == 0 {
		return nil, errors.New("decrypt: ciphertext is empty")
	}
	keyID := ciphertext[0]
	aead, ok := k.ciphersByID[keyID]
	if !ok {
		return nil, fmt.Errorf("decrypt: key id %d is not configured", keyID)
	}
	plaintext, err := aead.Open(nil, nil, ciphertext[1:], rowID[:])
	if err != nil {
		return nil, fmt.Errorf("decrypt with key id %d: %w", keyID, err)
	}
	return plaintext, nil
}
