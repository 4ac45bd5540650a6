package table

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
)

func FuzzCleanCell(f *testing.F) {
	f.Add("\uFEFF Ju\u0308rgen\u00a0\tMüller\x00\xff")
	f.Fuzz(func(t *testing.T, cell string) {
		cleaned := cleanCell(cell)

		assert.True(t, utf8.ValidString(cleaned))
		assert.NotRegexp(t, `\p{Cc}|^ | $|  `, cleaned)
	})
}
