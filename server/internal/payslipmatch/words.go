package payslipmatch

import (
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"
)

const (
	maxNameWordCount   = 6
	maxNumberWordCount = 3
	// The longest address that SMTP can carry. Searching a longer run would take cubic time.
	maxEmailBytes = 254
)

var (
	wordPattern = regexp.MustCompile(`\pL+|\d+`)
	// Accents, and the apostrophe of O'Brien.
	ignoredPattern = regexp.MustCompile(`[\pM'’]`)
	emailPattern   = regexp.MustCompile(`[\pL\d._%+'-]+@[\pL\d.-]+`)

	// These letters have no decomposition.
	letterReplacer = strings.NewReplacer("ß", "ss", "ø", "o", "ł", "l", "đ", "d", "æ", "ae", "ı", "i")
	umlautReplacer = strings.NewReplacer("ä", "ae", "ö", "oe", "ü", "ue")
)

// splitWords returns the runs of letters and the runs of digits in text, in lower case and without accents.
func splitWords(text string) []string {
	folded := ignoredPattern.ReplaceAllString(norm.NFKD.String(strings.ToLower(text)), "")
	return wordPattern.FindAllString(letterReplacer.Replace(folded), -1)
}

func expandUmlauts(text string) string {
	return umlautReplacer.Replace(norm.NFC.String(strings.ToLower(text)))
}

// buildNameKey gives "Okafor, Maya" and "Maya Okafor" the same key.
func buildNameKey(words []string) string {
	return strings.Join(slices.Sorted(slices.Values(words)), " ")
}

// buildNumberKey gives "FH-0042" and "fh42" the same key.
func buildNumberKey(words []string) string {
	parts := make([]string, len(words))
	for position, word := range words {
		parts[position] = strings.TrimLeft(word, "0")
	}
	return strings.Join(parts, " ")
}

// findPhrases returns the employees of each run of words that is a key of lookup. A run inside a longer
// one is ignored, so "Mary Ann Lee" does not also find Ann Lee.
func findPhrases(words []string, lookup index, buildKey func([]string) string, maxWordCount int) [][]uuid.UUID {
	var matches [][]uuid.UUID
	coveredEnd := 0
	for start := range words {
		for end := min(start+maxWordCount, len(words)); end > max(start, coveredEnd); end-- {
			if ids := lookup[buildKey(words[start:end])]; len(ids) > 0 {
				matches, coveredEnd = append(matches, ids), end
			}
		}
	}
	return matches
}

func (d *Directory) findNames(words []string) [][]uuid.UUID {
	return findPhrases(words, d.byName, buildNameKey, maxNameWordCount)
}

func (d *Directory) findInitials(words []string) []uuid.UUID {
	return slices.Concat(findPhrases(words, d.byInitial, buildNameKey, 2)...)
}

func (d *Directory) findNumbers(words []string) []uuid.UUID {
	return slices.Concat(findPhrases(words, d.byNumber, buildNumberKey, maxNumberWordCount)...)
}

// findEmails also finds an address with other parts attached, as in "payslip_maya@example.com-2027".
func (d *Directory) findEmails(text string) []uuid.UUID {
	var ids []uuid.UUID
	for _, run := range emailPattern.FindAllString(strings.ToLower(text), -1) {
		if len(run) <= maxEmailBytes {
			ids = append(ids, d.findLongestEmail(run)...)
		}
	}
	return ids
}

func (d *Directory) findLongestEmail(run string) []uuid.UUID {
	atIndex := strings.IndexByte(run, '@')
	for start := range atIndex {
		if start > 0 && !strings.ContainsRune("_-", rune(run[start-1])) {
			continue
		}
		for end := len(run); end > atIndex; end-- {
			isBoundary := end == len(run) || strings.ContainsRune(".-", rune(run[end]))
			if isBoundary && len(d.byEmail[run[start:end]]) > 0 {
				return d.byEmail[run[start:end]]
			}
		}
	}
	return nil
}
