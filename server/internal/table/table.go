// Package table reads a CSV or XLSX file as people save it, and parses its cells.
package table

import (
	"bytes"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// The limits of one file. The messages in error.go state them.
const (
	MaxFileBytes     = 20_000_000
	MaxRowCount      = 20_000
	maxColumnCount   = 250
	maxUnzippedBytes = 200_000_000
	// The header is looked for in this many non-blank rows.
	maxHeaderRowCount = 50
)

var (
	zipSignature = []byte("PK\x03\x04")
	// Starts an .xls file, and an .xlsx file that has a password.
	compoundFileSignature = []byte("\xD0\xCF\x11\xE0")
)

// Table is the data below a header row.
type Table struct {
	// SheetName is set if the workbook has other visible sheets, which are not read.
	SheetName string
	Header    Row
	Rows      []Row
}

// Row is a non-blank row. Its cells are trimmed, and trailing blank ones are left out.
type Row struct {
	// Number is the row number that a spreadsheet program shows.
	Number int
	Cells  []string
}

// GetCell returns the cell at columnIndex, or "" if the row has none there.
func (r Row) GetCell(columnIndex int) string {
	if columnIndex < 0 || columnIndex >= len(r.Cells) {
		return ""
	}
	return r.Cells[columnIndex]
}

// Read parses content as XLSX or CSV, whatever its file name says. fields identify the header row.
// Every failure is an *Error.
func Read(content []byte, fields []Field) (*Table, error) {
	switch {
	case len(content) > MaxFileBytes:
		return nil, &Error{Code: CodeTooLarge}
	case bytes.HasPrefix(content, compoundFileSignature):
		return nil, &Error{Code: CodeWorkbook}
	case bytes.HasPrefix(content, zipSignature):
		return readWorkbook(content, fields)
	default:
		return readCSV(content, fields)
	}
}

// ListValues returns the non-blank cells of the given columns.
func (t *Table) ListValues(columnIndexes ...int) []string {
	var values []string
	for _, row := range t.Rows {
		for _, columnIndex := range columnIndexes {
			if value := row.GetCell(columnIndex); value != "" {
				values = append(values, value)
			}
		}
	}
	return values
}

func buildTable(rows []Row, fields []Field) (*Table, error) {
	if len(rows) == 0 {
		return nil, &Error{Code: CodeNoRows}
	}
	header := findHeader(rows, fields)
	if header.rowIndex < 0 {
		return nil, &Error{Code: CodeNoHeader}
	}
	result := &Table{Header: rows[header.rowIndex]}
	// Reports repeat the header on each page.
	result.Rows = slices.DeleteFunc(rows[header.rowIndex+1:], func(row Row) bool {
		return slices.Equal(row.Cells, result.Header.Cells)
	})
	switch {
	case len(result.Rows) == 0:
		return nil, &Error{Code: CodeNoRows}
	case len(result.Rows) > MaxRowCount:
		return nil, &Error{Code: CodeTooManyRows}
	}
	return result, nil
}

// rowCollector keeps the non-blank rows, and stops at the limits before they fill the memory.
type rowCollector struct {
	rows      []Row
	textBytes int
}

func (c *rowCollector) addRow(number int, cells []string) error {
	width := 0
	for index, cell := range cells {
		// Cells of a workbook can share one long string, so the file's size does not bound their sum.
		if c.textBytes += len(cell); c.textBytes > 2*MaxFileBytes {
			return &Error{Code: CodeTooLarge}
		}
		if cells[index] = cleanCell(cell); cells[index] != "" {
			width = index + 1
		}
	}
	switch {
	case width == 0:
		return nil
	case width > maxColumnCount:
		return &Error{Code: CodeTooManyColumns}
	case len(c.rows) >= MaxRowCount+maxHeaderRowCount:
		return &Error{Code: CodeTooManyRows}
	}
	c.rows = append(c.rows, Row{Number: number, Cells: slices.Clone(cells[:width])})
	return nil
}

// cleanCell removes what is invisible in a spreadsheet, and reduces white space to single spaces.
func cleanCell(cell string) string {
	visible := strings.Map(func(character rune) rune {
		if strings.ContainsRune("\u200B\u200E\u200F\uFEFF\u00AD", character) || (unicode.IsControl(character) && !unicode.IsSpace(character)) {
			return -1
		}
		return character
	}, cell)
	return norm.NFC.String(strings.Join(strings.Fields(visible), " "))
}
