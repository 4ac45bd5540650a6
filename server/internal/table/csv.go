package table

import (
	"encoding/csv"
	"errors"
	"io"
	"regexp"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const maxLineBytes = 200_000

var (
	separators = []rune{',', ';', '\t', '|'}
	// Excel reads this line as the separator, and does not show it as a row.
	separatorLinePattern = regexp.MustCompile(`^"?(?i:sep)=([,;\t|])"?[,;\t ]*\n`)
	lineBreakReplacer    = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

func readCSV(content []byte, fields []Field) (*Table, error) {
	decoded, _, err := transform.String(transform.Chain(unicode.BOMOverride(transform.Nop), encoding.UTF8Validator), string(content))
	// UTF-16 without a byte order mark is valid UTF-8 that is full of NUL.
	if err != nil || strings.ContainsRune(decoded, 0) {
		return nil, &Error{Code: CodeEncoding}
	}
	text := lineBreakReplacer.Replace(decoded)
	if err := checkWidth(text); err != nil {
		return nil, err
	}

	var separator rune
	if match := separatorLinePattern.FindStringSubmatch(text); match != nil {
		text, separator = text[len(match[0]):], rune(match[1][0])
	} else {
		separator = detectSeparator(text, fields)
	}
	rows, err := parseRows(text, separator, func([]Row) bool { return false })
	if err != nil {
		return nil, err
	}
	result, err := buildTable(rows, fields)
	if err != nil {
		return nil, err
	}
	// An unquoted separator within a value shifts every later value into the wrong column.
	for _, row := range result.Rows {
		if len(row.Cells) > len(result.Header.Cells) {
			return nil, &Error{Code: CodeExtraCells, RowNumber: row.Number}
		}
	}
	return result, nil
}

// checkWidth runs before parsing, because encoding/csv allocates about 50 bytes for each empty cell.
func checkWidth(text string) error {
	for line := range strings.Lines(text) {
		if len(line) > maxLineBytes {
			return &Error{Code: CodeTooManyColumns}
		}
	}
	for _, separator := range separators {
		if strings.Count(text, string(separator)) > MaxRowCount*maxColumnCount {
			return &Error{Code: CodeTooLarge}
		}
	}
	return nil
}

// detectSeparator returns the separator that yields the best header.
func detectSeparator(text string, fields []Field) rune {
	bestSeparator, best := separators[0], headerMatch{}
	for _, separator := range separators {
		// A wrong separator makes quotes look misplaced. The rows before the error still count.
		rows, _ := parseRows(text, separator, hasHeaderRows)
		if match := findHeader(rows, fields); match.isBetterThan(best) {
			bestSeparator, best = separator, match
		}
	}
	return bestSeparator
}

func hasHeaderRows(rows []Row) bool {
	return len(rows) >= maxHeaderRowCount
}

// parseRows reads until isDone, the end of text or an error, and returns the rows read so far.
// Quotes are strict, because with LazyQuotes an unclosed one swallows the following rows unnoticed.
func parseRows(text string, separator rune, isDone func([]Row) bool) ([]Row, error) {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	reader.ReuseRecord = true
	// The option would also skip tabs, and with them empty cells.
	reader.TrimLeadingSpace = separator != '\t'

	var collector rowCollector
	// A line break within a cell starts a line, but not a row.
	embeddedLineCount := 0
	for !isDone(collector.rows) {
		cells, err := reader.Read()
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
			return collector.rows, &Error{Code: CodeQuote, RowNumber: parseError.StartLine - embeddedLineCount}
		}
		if errors.Is(err, io.EOF) {
			break
		}
		line, _ := reader.FieldPos(0)
		rowNumber := line - embeddedLineCount
		for _, cell := range cells {
			embeddedLineCount += strings.Count(cell, "\n")
		}
		if err := collector.addRow(rowNumber, cells); err != nil {
			return collector.rows, err
		}
	}
	return collector.rows, nil
}
