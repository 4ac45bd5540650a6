package payslipmatch

import (
	"maps"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"staffnook/server/internal/currency"
)

const (
	// Amounts are kept in thousandths, the smallest minor unit in use.
	amountScaleDigits = 3
	amountScale       = 1000
	maxAmountCount    = 2000
)

var (
	// The second pattern finds "2 615,40", whose parts the first finds separately.
	amountPatterns = []*regexp.Regexp{
		regexp.MustCompile(`\d+([.,'’]\d+)*`),
		regexp.MustCompile(`\b\d{1,3}(\p{Zs}\d{3})+([.,]\d+)?\b`),
	}
	nonDigitPattern = regexp.MustCompile(`\D`)
)

// TextFacts is what the checks need from a PDF's text, which is not stored.
type TextFacts struct {
	HasText bool
	// NamedIDs are the employees whose name or email appears.
	NamedIDs []uuid.UUID
	// HintedIDs are the employees whose number, short name or name with a middle name appears. That
	// supports a match by file name, but happens by chance too often to contradict one.
	HintedIDs []uuid.UUID
	// Amounts holds every reading of every number, in thousandths.
	Amounts []int64
}

// ReadText returns the facts of a PDF's text.
func (d *Directory) ReadText(text string) TextFacts {
	words := splitWords(text)
	byEmail := d.findEmails(text)
	byNumber := d.findNumbers(dropAmounts(text))

	facts := TextFacts{HasText: len(words) > 0, NamedIDs: appendDistinct(nil, byEmail...), Amounts: findAmounts(text)}
	for _, namesakes := range d.findNames(words) {
		identified := filterIDs(namesakes, func(id uuid.UUID) bool {
			return slices.Contains(byEmail, id) || slices.Contains(byNumber, id)
		})
		if len(identified) == 0 {
			identified = namesakes
		}
		facts.NamedIDs = appendDistinct(facts.NamedIDs, identified...)
	}
	facts.HintedIDs = appendDistinct(nil, slices.Concat(byNumber, d.findInitials(words), d.findNamesAroundMiddleName(words))...)
	return facts
}

// ContainsAmount reports whether the text has amountMinor, ignoring its sign.
func (f TextFacts) ContainsAmount(amountMinor int64, currencyCode string) bool {
	return slices.Contains(f.Amounts, max(amountMinor, -amountMinor)*amountScale/currency.GetMinorUnitsPerMajor(currencyCode))
}

func (d *Directory) findNamesAroundMiddleName(words []string) []uuid.UUID {
	var ids []uuid.UUID
	for end := 2; end < len(words); end++ {
		ids = append(ids, d.byName[buildNameKey([]string{words[end-2], words[end]})]...)
	}
	return ids
}

// dropAmounts returns the words of text without amounts and dates, whose parts look like employee numbers.
func dropAmounts(text string) []string {
	return splitWords(separatedDigitsPattern.ReplaceAllString(text, " "))
}

var separatedDigitsPattern = regexp.MustCompile(`\d+([.,/]\d+)+`)

func findAmounts(text string) []int64 {
	amounts := map[int64]bool{}
	for _, pattern := range amountPatterns {
		for _, number := range pattern.FindAllString(text, maxAmountCount) {
			for _, amount := range listReadings(number) {
				amounts[amount] = true
			}
		}
	}
	return slices.Sorted(maps.Keys(amounts))
}

// listReadings returns the values that number can have: "2,615" is 2615 or 2.615.
func listReadings(number string) []int64 {
	whole, fraction := number, ""
	if separatorIndex := strings.LastIndexAny(number, ".,"); separatorIndex >= 0 {
		whole, fraction = number[:separatorIndex], number[separatorIndex+1:]
	}
	if len(fraction) > amountScaleDigits {
		return nil
	}
	digits := nonDigitPattern.ReplaceAllString(whole, "") + fraction + strings.Repeat("0", amountScaleDigits-len(fraction))
	// 50 bits leave room for the multiplication below.
	amount, err := strconv.ParseInt(digits, 10, 50)
	switch {
	case err != nil:
		return nil
	case len(fraction) == amountScaleDigits:
		return []int64{amount, amount * amountScale}
	default:
		return []int64{amount}
	}
}
