package table

import (
	"archive/zip"
	"bytes"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

const firstSheet = "Sheet1"

func writeRows(t *testing.T, file *excelize.File, sheetName string, rows ...[]any) {
	t.Helper()
	_, err := file.NewSheet(sheetName)
	require.NoError(t, err)
	for index, row := range rows {
		require.NoError(t, file.SetSheetRow(sheetName, fmt.Sprintf("A%d", index+1), &row))
	}
}

func readFile(t *testing.T, file *excelize.File) *Table {
	t.Helper()
	content, err := file.WriteToBuffer()
	require.NoError(t, err)
	result, err := Read(content.Bytes(), testFields)
	require.NoError(t, err)
	return result
}

func TestRead_WorkbookCellParsesSameInAnyFormat(t *testing.T) {
	date := time.Date(1965, time.April, 3, 0, 0, 0, 0, time.UTC)
	cases := []struct {
		value    any
		format   string
		expected string
	}{
		{date, "mm-dd-yy", "1965-04-03"},
		{date, "dd.mm.yyyy", "1965-04-03"},
		{date, "mmmm yyyy", "1965-04-03"},
		{date, "yyyy", "1965-04-03"},
		{date, "yyyymmdd", "1965-04-03"},
		{42, "00000", "00042"},
		{12345, "#,##0", "12345"},
		{2284.15, "#,##0", "2284.15"},
		{2284.15, `#,##0.00 "€"`, "2284.15"},
		{-2284.155, "#,##0.00;(#,##0.00)", "-2284.16"},
		{1.234, `"KD" 0.000`, "1.2340"},
		{0, `0.00;-0.00;"-"`, "0"},
		{0.30000000000000004, "General", "0.3"},
		{"00042", "@", "00042"},
	}
	for _, c := range cases {
		file := excelize.NewFile()
		writeRows(t, file, firstSheet, []any{"Name", "Email"}, []any{c.value})
		style, err := file.NewStyle(&excelize.Style{CustomNumFmt: &c.format})
		require.NoError(t, err)
		require.NoError(t, file.SetCellStyle(firstSheet, "A2", "A2", style))

		assert.Equal(t, c.expected, readFile(t, file).Rows[0].Cells[0], "format %s", c.format)
	}
}

func TestRead_WorkbookWith1904Dates(t *testing.T) {
	file := excelize.NewFile()
	require.NoError(t, file.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: new(true)}))
	writeRows(t, file, firstSheet, []any{"Name", "Email"}, []any{time.Date(2021, time.March, 15, 0, 0, 0, 0, time.UTC)})

	assert.Equal(t, "2021-03-15", readFile(t, file).Rows[0].Cells[0])
}

func TestRead_WorkbookSkipsCoverAndHiddenSheets(t *testing.T) {
	file := excelize.NewFile()
	writeRows(t, file, firstSheet, []any{"Exported by", "HR"})
	writeRows(t, file, "Old", []any{"Name", "Email"}, []any{"Former"})
	writeRows(t, file, "Staff", []any{"Staff list"}, nil, []any{"Name", "Email"}, nil, []any{"Aisha"})
	require.NoError(t, file.SetSheetVisible("Old", false))

	result := readFile(t, file)

	assert.Equal(t, "Staff", result.SheetName)
	assert.Equal(t, []Row{{Number: 5, Cells: []string{"Aisha"}}}, result.Rows)
}

func TestRead_RefusesWorkbookOverUnzippedLimit(t *testing.T) {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: "xl/worksheets/sheet1.xml", UncompressedSize64: maxUnzippedBytes + 1})
	require.NoError(t, err)
	require.NoError(t, archive.Close())

	_, err = Read(content.Bytes(), testFields)

	assert.Equal(t, &Error{Code: CodeTooLarge}, err)
}
