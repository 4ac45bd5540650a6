// Package csvexport writes CSV that is safe to open in a spreadsheet.
package csvexport

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"strings"
)

// ContentType is the media type of Encode's result.
const ContentType = "text/csv; charset=utf-8"

// Without it, Excel reads the file in the system's legacy encoding.
const byteOrderMark = "\uFEFF"

// Encode returns rows as UTF-8 CSV. A cell that a spreadsheet would run as a formula gets a leading apostrophe.
func Encode(rows [][]string) ([]byte, error) {
	content := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(content)
	writer.UseCRLF = true
	for rowIndex, row := range rows {
		cells := make([]string, len(row))
		for index, cell := range row {
			cells[index] = escapeFormula(cell)
		}
		if err := writer.Write(cells); err != nil {
			return nil, fmt.Errorf("write CSV row %d: %w", rowIndex+1, err)
		}
	}
	writer.Flush()
	return content.Bytes(), writer.Error()
}

// escapeFormula also covers text after a semicolon, where Excel starts a new cell in German and similar locales.
func escapeFormula(cell string) string {
	segments := strings.Split(cell, ";")
	for index, segment := range segments {
		if strings.IndexAny(strings.TrimLeft(segment, " \t\r\n\""), "=+-@") == 0 {
			segments[index] = "'" + segment
		}
	}
	return strings.Join(segments, ";")
}
