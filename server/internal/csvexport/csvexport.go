// Package csvexport writes CSV that is safe to open in a spreadsheet.
package csvexport

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"regexp"
)

// ContentType is the media type of Encode's result.
const ContentType = "text/csv; charset=utf-8"

// Without it, Excel reads the file in the system's legacy encoding.
const byteOrderMark = "\uFEFF"

// In German and similar locales Excel splits at semicolons and so ignores our quotes. A semicolon or a
// line break within a cell then starts a new cell.
var formulaPattern = regexp.MustCompile(`(^|[;\r\n])([ \t"]*[=+\-@])`)

// Encode returns rows as UTF-8 CSV. A cell that a spreadsheet would run as a formula gets a leading apostrophe.
func Encode(rows [][]string) ([]byte, error) {
	content := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(content)
	writer.UseCRLF = true
	for rowIndex, row := range rows {
		cells := make([]string, len(row))
		for index, cell := range row {
			cells[index] = formulaPattern.ReplaceAllString(cell, "$1'$2")
		}
		if err := writer.Write(cells); err != nil {
			return nil, fmt.Errorf("write CSV row %d: %w", rowIndex+1, err)
		}
	}
	writer.Flush()
	return content.Bytes(), writer.Error()
}
