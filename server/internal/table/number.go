package table

import (
	"errors"
	"regexp"
	"strconv"
	"strings"
)

const groupLength = 3

// The reasons why a cell is not a number.
var (
	ErrInvalidNumber = errors.New("cell is not a number")
	// ErrAmbiguousNumber is a value such as 1.234 in a file whose other values show no decimal separator.
	ErrAmbiguousNumber = errors.New("separator could be decimal or grouping")
	ErrTooManyDecimals = errors.New("number has more decimals than the scale")
)

var (
	// Sign, currency, sign, digits, currency, sign.
	amountPattern = regexp.MustCompile(`^([-+]?) ?(?:[A-Z]{0,2}\p{Sc}|[A-Z]{3})? ?(-?)([\d.,' ]*\d) ?(?:\p{Sc}|[A-Z]{3})? ?(-?)$`)
	// Allows the Indian grouping 12,34,567.
	groupedIntegerPattern = regexp.MustCompile(`^(?:\d*|[1-9]\d{0,2}(?:[.,' ]\d{2,3})*[.,' ]\d{3})$`)
	ambiguousPattern      = regexp.MustCompile(`^[1-9]\d{0,2}[.,]\d{3}$`)
	signReplacer          = strings.NewReplacer("−", "-", "–", "-", "’", "'")
)

// NumberParser parses the numbers of one file, without floating point.
type NumberParser struct {
	// decimalSeparator is empty if the file shows none, or both.
	decimalSeparator string
}

// NewNumberParser learns the decimal separator from values: pass the cells of every numeric column.
func NewNumberParser(values []string) NumberParser {
	seen := map[string]bool{}
	for _, value := range values {
		if digits, _, ok := splitSign(value); ok && !ambiguousPattern.MatchString(digits) {
			seen[findDecimalSeparator(digits)] = true
		}
	}
	switch {
	case seen[","] == seen["."]:
		return NumberParser{}
	case seen[","]:
		return NumberParser{decimalSeparator: ","}
	default:
		return NumberParser{decimalSeparator: "."}
	}
}

// Parse returns value times 10 to the power of scale, so an amount's scale is its currency's minor digits.
// It accepts a currency symbol or code, which it ignores, and -5, 5- or (5) as negative.
func (p NumberParser) Parse(value string, scale int) (int64, error) {
	digits, isNegative, ok := splitSign(value)
	if !ok {
		return 0, ErrInvalidNumber
	}
	separator := findDecimalSeparator(digits)
	if ambiguousPattern.MatchString(digits) {
		if p.decimalSeparator == "" && scale > 0 {
			return 0, ErrAmbiguousNumber
		}
		separator = p.decimalSeparator
	}
	integer, fraction := digits, ""
	if separator != "" {
		integer, fraction, _ = strings.Cut(digits, separator)
	}
	if !groupedIntegerPattern.MatchString(integer) || fraction != keepDigits(fraction) {
		return 0, ErrInvalidNumber
	}
	if fraction = strings.TrimRight(fraction, "0"); len(fraction) > scale {
		return 0, ErrTooManyDecimals
	}
	number, err := strconv.ParseInt("0"+keepDigits(integer)+fraction+strings.Repeat("0", scale-len(fraction)), 10, 64)
	if err != nil {
		return 0, ErrInvalidNumber
	}
	if isNegative {
		return -number, nil
	}
	return number, nil
}

func splitSign(value string) (digits string, isNegative, ok bool) {
	text := signReplacer.Replace(cleanCell(value))
	if strings.HasPrefix(text, "(") && strings.HasSuffix(text, ")") {
		text = "-" + text[1:len(text)-1]
	}
	match := amountPattern.FindStringSubmatch(text)
	if match == nil {
		return "", false, false
	}
	signs := match[1] + match[2] + match[4]
	return match[3], signs == "-", len(signs) <= 1
}

// findDecimalSeparator takes the last point or comma as decimal, unless it repeats and so groups thousands.
func findDecimalSeparator(digits string) string {
	index := strings.LastIndexAny(digits, ".,")
	if index < 0 {
		return ""
	}
	last := digits[index : index+1]
	switch {
	case strings.Count(digits, last) == 1:
		return last
	case last == ",":
		return "."
	default:
		return ","
	}
}
