package payslipmatch

import (
	"path"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"
)

// datePattern matches the digits of a file name that are not an employee number.
var datePattern = regexp.MustCompile(strings.Join([]string{
	`\b\d{1,2}[.-]\d{1,2}[.-](20)?\d\d\b`, // 31.12.2026
	`\b20\d\d[.-]\d\d([.-]\d\d)?\b`,       // 2026-12-31, 2026-12
	`\b\d\d\.20\d\d\b`,                    // 12.2026
	`[ -](0[1-9]|1[0-2])[ -]20\d\d\b`,     // payslip 12 2026
	`[ -](\d\d){0,2}20[2-4]\d$`,           // payslip 31122026
	`payslip\d{0,2}20\d\d\b`,              // payslip122026
	`(jan|feb|mar|mär|apr|may|mai|jun|jul|aug|sep|oct|okt|nov|dec|dez)[a-z]*(20)?[2-4]\d\b`, // dec26
	`\(\d+\)`, // The suffix of a copy.
}, "|"))

// MatchFileName returns the employees whom a file's name identifies or, failing that, its nearest directory.
func (d *Directory) MatchFileName(filePath string) []uuid.UUID {
	segments := strings.Split(strings.TrimSuffix(filePath, path.Ext(filePath)), "/")
	for _, segment := range slices.Backward(segments) {
		if candidates := d.matchSegment(segment); len(candidates) > 0 {
			return candidates
		}
	}
	return nil
}

func (d *Directory) matchSegment(segment string) []uuid.UUID {
	if byEmail := d.findEmails(segment); len(byEmail) > 0 {
		return appendDistinct(nil, byEmail...)
	}
	// \b does not treat an underscore as a separator.
	text := strings.ReplaceAll(strings.ToLower(segment), "_", " ")
	words := splitWords(text)
	byName := slices.Concat(d.findNames(words)...)
	if len(byName) == 0 {
		byName = d.findInitials(words)
	}
	return combineEvidence(byName, d.findNumbers(splitWords(datePattern.ReplaceAllString(text, " "))))
}
