package auth

import (
	"crypto/rand"
	"crypto/sha256"
	"strings"
	"unicode"
)

const (
	crockfordAlphabet = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
	// 20 characters carry 100 bits, which needs neither an attempt limit nor a slow hash.
	codeLength      = 20
	codeGroupLength = 5
)

// GenerateCode returns a random link code such as "7K3QD-0MZ8X-R4T9B-WC2HF".
func GenerateCode() string {
	randomBytes := make([]byte, codeLength)
	_, _ = rand.Read(randomBytes) // Documented never to fail.

	var code strings.Builder
	for index, randomByte := range randomBytes {
		if index > 0 && index%codeGroupLength == 0 {
			code.WriteByte('-')
		}
		code.WriteByte(crockfordAlphabet[int(randomByte)%len(crockfordAlphabet)])
	}
	return code.String()
}

// HashCode returns the stored form of a typed or pasted code. It also accepts the whole link.
func HashCode(input string) []byte {
	fragment := input[strings.LastIndex(input, "#")+1:]
	hash := sha256.Sum256([]byte(NormalizeCode(fragment)))
	return hash[:]
}

// NormalizeCode drops separators, converts to upper case, and reads O as 0 and I or L as 1.
func NormalizeCode(input string) string {
	return strings.Map(normalizeCodeRune, strings.ToUpper(input))
}

func normalizeCodeRune(character rune) rune {
	switch {
	case character == 'O':
		return '0'
	case character == 'I', character == 'L':
		return '1'
	case unicode.IsLetter(character), unicode.IsDigit(character):
		return character
	default:
		return -1
	}
}
