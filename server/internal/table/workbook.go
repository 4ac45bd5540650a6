package table

import (
	"archive/zip"
	"bytes"
	"errors"
	"math"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"

	"staffnook/server/internal/dates"
)

const (
	// Larger sheets are unzipped to a temporary file.
	maxInMemoryXMLBytes = 16_000_000
	// The serial numbers of 1 January 1901 and 31 December 2199.
	minDateSerial, maxDateSerial = 367, 109_574
	maxShownDecimalCount         = 10
)

type workbook struct {
	file           *excelize.File
	uses1904Serial bool
}

// readWorkbook reads the first visible sheet that has the best header.
func readWorkbook(content []byte, fields []Field) (*Table, error) {
	book, err := openWorkbook(content)
	if err != nil {
		return nil, err
	}
	defer func() { _ = book.file.Close() }() // Only removes temporary files.

	var (
		sheetName    string
		best         headerMatch
		visibleCount int
	)
	for _, name := range book.file.GetSheetList() {
		if isVisible, _ := book.file.GetSheetVisible(name); !isVisible {
			continue
		}
		// A sheet that cannot be read, such as a chart, has no header.
		rows, _ := book.readSheet(name, hasHeaderRows)
		if match := findHeader(rows, fields); sheetName == "" || match.isBetterThan(best) {
			sheetName, best = name, match
		}
		visibleCount++
	}
	rows, err := book.readSheet(sheetName, func([]Row) bool { return false })
	if err != nil {
		return nil, err
	}
	result, err := buildTable(rows, fields)
	if err == nil && visibleCount > 1 {
		result.SheetName = sheetName
	}
	return result, err
}

func openWorkbook(content []byte) (*workbook, error) {
	// excelize applies its limit only as it unzips, and its error has no type.
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, &Error{Code: CodeWorkbook}
	}
	var unzippedBytes uint64
	for _, entry := range archive.File {
		if unzippedBytes += min(entry.UncompressedSize64, maxUnzippedBytes+1); unzippedBytes > maxUnzippedBytes {
			return nil, &Error{Code: CodeTooLarge}
		}
	}
	file, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{
		UnzipSizeLimit: maxUnzippedBytes, UnzipXMLSizeLimit: maxInMemoryXMLBytes,
	})
	if err != nil {
		return nil, &Error{Code: CodeWorkbook}
	}
	properties, err := file.GetWorkbookProps()
	if err != nil {
		return nil, errors.Join(&Error{Code: CodeWorkbook}, file.Close())
	}
	return &workbook{file: file, uses1904Serial: properties.Date1904 != nil && *properties.Date1904}, nil
}

// readSheet streams the sheet twice in step, because a row gives either its shown or its stored values.
func (b *workbook) readSheet(name string, isDone func([]Row) bool) ([]Row, error) {
	shownRows, err := b.file.Rows(name)
	if err != nil {
		return nil, &Error{Code: CodeWorkbook}
	}
	defer func() { _ = shownRows.Close() }()
	storedRows, err := b.file.Rows(name)
	if err != nil {
		return nil, &Error{Code: CodeWorkbook}
	}
	defer func() { _ = storedRows.Close() }()

	var collector rowCollector
	for rowNumber := 1; !isDone(collector.rows) && shownRows.Next() && storedRows.Next(); rowNumber++ {
		shownCells, shownError := shownRows.Columns()
		cells, storedError := storedRows.Columns(excelize.Options{RawCellValue: true})
		if shownError != nil || storedError != nil {
			return nil, &Error{Code: CodeWorkbook}
		}
		for index := range min(len(cells), len(shownCells)) {
			cells[index] = b.convertCell(cells[index], shownCells[index])
		}
		if err := collector.addRow(rowNumber, cells); err != nil {
			return nil, err
		}
	}
	if shownRows.Error() != nil {
		return nil, &Error{Code: CodeWorkbook}
	}
	return collector.rows, nil
}

// convertCell returns text that parses the same whatever the cell's number format.
func (b *workbook) convertCell(stored, shown string) string {
	number, err := strconv.ParseFloat(stored, 64)
	if err != nil || stored == shown || strings.Contains(shown, "%") {
		return shown
	}
	decimalCount, isNumber := countShownDecimals(number, shown)
	switch {
	case isNumber && number == math.Trunc(number) && number >= 0 && !strings.ContainsAny(shown, ".,"):
		// An identifier such as 00042 has its zeros only in the format.
		return shown
	case isNumber:
		return formatNumber(number, decimalCount)
	case number >= minDateSerial && number <= maxDateSerial:
		if date, err := excelize.ExcelDateToTime(number, b.uses1904Serial); err == nil {
			return dates.Format(date)
		}
	case number == 0:
		// Accounting formats show zero as a dash.
		return stored
	}
	return shown
}

// countShownDecimals reports whether the digits of shown are number, rounded. Those of a date are not.
func countShownDecimals(number float64, shown string) (int, bool) {
	digits, err := strconv.ParseFloat(keepDigits(shown), 64)
	if err != nil {
		return 0, false
	}
	for decimalCount := range 2 * maxShownDecimalCount {
		if math.Abs(math.Abs(number)*math.Pow10(decimalCount)-digits) <= max(0.501, digits*1e-14) {
			return decimalCount, true
		}
	}
	return 0, false
}

// formatNumber keeps the cents that a format hides, and drops the further decimals of a formula's result.
func formatNumber(number float64, shownDecimalCount int) string {
	decimalCount := min(max(shownDecimalCount, 2), maxShownDecimalCount)
	// Spreadsheets round a half away from zero, and FormatFloat to even.
	rounded := math.Round(number*math.Pow10(decimalCount)*(1+1e-15)) / math.Pow10(decimalCount)
	text := strconv.FormatFloat(rounded, 'f', -1, 64)
	if _, fraction, _ := strings.Cut(text, "."); len(fraction) == groupLength {
		// A fourth decimal shows that the point does not group thousands.
		return text + "0"
	}
	return text
}

func keepDigits(text string) string {
	return strings.Map(func(character rune) rune {
		if character < '0' || character > '9' {
			return -1
		}
		return character
	}, text)
}
