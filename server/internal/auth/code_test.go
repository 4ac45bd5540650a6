package auth_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/auth"
)

func TestGenerateCode_ReturnsFourGroupsOfCrockfordBase32(t *testing.T) {
	assert.Regexp(t, `^[0-9A-HJKMNP-TV-Z]{5}(-[0-9A-HJKMNP-TV-Z]{5}){3}$`, auth.GenerateCode())
}

func TestHashCode_IgnoresSpelling(t *testing.T) {
	expected := auth.HashCode("7K3QD-0MZ8X-R4T1B-WC2HF")
	for name, input := range map[string]string{
		"lower case":           "7k3qd-0mz8x-r4t1b-wc2hf",
		"no separators":        "7K3QD0MZ8XR4T1BWC2HF",
		"whitespace":           " 7K3QD\u00a00MZ8X R4T1B\u200bWC2HF\n",
		"typographic dashes":   "7K3QD–0MZ8X–R4T1B–WC2HF",
		"look-alike letters":   "7K3QD-OMZ8X-R4TlB-WC2HF",
		"link around the code": "https://hr.example.com/link/sign-in#7K3QD-0MZ8X-R4T1B-WC2HF",
	} {
		assert.Equal(t, expected, auth.HashCode(input), name)
	}
}

func TestHashCode_DistinguishesCodes(t *testing.T) {
	firstCode, secondCode := auth.GenerateCode(), auth.GenerateCode()

	assert.NotEqual(t, auth.HashCode(firstCode), auth.HashCode(secondCode))
}

// Case codes, PINs and link codes all pass through NormalizeCode.
func FuzzNormalizeCode(f *testing.F) {
	f.Add("7k3q d0mz")
	f.Add("1234-5678 9012\u00a03456\x00\xff")
	f.Fuzz(func(t *testing.T, input string) {
		normalized := auth.NormalizeCode(input)

		assert.Regexp(t, `^[\pL\p{Nd}]*$`, normalized)
		assert.Equal(t, normalized, auth.NormalizeCode(normalized))
	})
}

func FuzzHashCode(f *testing.F) {
	f.Add("https://hr.example.com/link/invite")
	f.Add("Open #this# link")
	f.Fuzz(func(t *testing.T, link string) {
		code := auth.GenerateCode()

		assert.Equal(t, auth.HashCode(code), auth.HashCode(link+"#"+code))
	})
}
