package table

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"staffnook/server/internal/api"
)

const cleanFile = "Name,Email\nJürgen Groß,j@example.com\nAisha Khan,a@example.com\n"

var (
	testFields = []Field{
		{Key: "name", HeaderNames: []string{"full name", "name"}},
		{Key: "email", HeaderNames: []string{"work email", "email"}},
	}
	cleanRecords = [][]string{{"Jürgen Groß", "j@example.com"}, {"Aisha Khan", "a@example.com"}}
)

func readRecords(t *testing.T, content []byte) [][]string {
	t.Helper()
	result, err := Read(content, testFields)
	require.NoError(t, err)
	mapping := result.MapColumns(testFields)
	var records [][]string
	for _, row := range result.Rows {
		records = append(records, []string{row.GetCell(mapping.GetColumnIndex("name")), row.GetCell(mapping.GetColumnIndex("email"))})
	}
	return records
}

func encodeUTF16(text string, bom unicode.BOMPolicy) string {
	encoded, _ := unicode.UTF16(unicode.LittleEndian, bom).NewEncoder().String(text)
	return encoded
}

func TestRead_VariantGivesResultOfCleanFile(t *testing.T) {
	replace := func(pairs ...string) string { return strings.NewReplacer(pairs...).Replace(cleanFile) }
	variants := map[string]string{
		"semicolons":          replace(",", ";"),
		"tabs":                replace(",", "\t"),
		"pipes":               replace(",", "|"),
		"byte order mark":     "\uFEFF" + cleanFile,
		"UTF-16":              encodeUTF16(replace(",", "\t"), unicode.UseBOM),
		"sep line":            "sep=;\r\n" + replace(",", ";"),
		"CRLF":                replace("\n", "\r\n"),
		"CR":                  replace("\n", "\r"),
		"header spelling":     replace("Name", " FULL_NAME ", "Email", "E-Mail*"),
		"title rows":          "Staff list, January\nExported,2027-01-11\n\n" + cleanFile,
		"title with commas":   "Name, role, team, site\n" + replace(",", ";"),
		"blank rows":          replace("\n", "\n,\n\n"),
		"blank columns":       "," + replace(",", ",,", "\n", ",\n,"),
		"padding":             replace(",", " ,\u00A0"),
		"quotes":              `"Name";"Email"` + "\n" + `"Jürgen Groß"; "j@example.com"` + "\n" + `"Aisha Khan";"a@example.com"`,
		"decomposed umlaut":   replace("ü", "u\u0308"),
		"zero-width space":    replace("@", "\u200B@"),
		"repeated header row": replace("Aisha", "Name,Email\nAisha"),
	}
	for name, content := range variants {
		t.Run(name, func(t *testing.T) { assert.Equal(t, cleanRecords, readRecords(t, []byte(content))) })
	}
}

func TestRead_NumbersRowsAsSpreadsheetDoes(t *testing.T) {
	result, err := Read([]byte("Title\n\nName,Email\n\"Two\nlines\",a@example.com\n\nB,b@example.com"), testFields)

	require.NoError(t, err)
	assert.Equal(t, []int{4, 6}, []int{result.Rows[0].Number, result.Rows[1].Number})
}

func TestRead_NamesCauseOfUnreadableFile(t *testing.T) {
	cases := map[string]struct {
		content  string
		expected Error
	}{
		"Windows-1252":          {"Name,Email\nJ\xFCrgen,j@example.com", Error{Code: CodeEncoding}},
		"UTF-16 without a mark": {encodeUTF16("Name,Email\nA,B", unicode.IgnoreBOM), Error{Code: CodeEncoding}},
		"unclosed quote":        {"Name,Email\n\"A,a@example.com\nB,b@example.com", Error{Code: CodeQuote, RowNumber: 2}},
		"unquoted separator":    {cleanFile + "Reid, Daniel,d@example.com", Error{Code: CodeExtraCells, RowNumber: 4}},
		"no header":             {"A,a@example.com\nB,b@example.com", Error{Code: CodeNoHeader}},
		"header only":           {"Name,Email\n", Error{Code: CodeNoRows}},
		"blank":                 {"\n,\n", Error{Code: CodeNoRows}},
		"password or .xls":      {"\xD0\xCF\x11\xE0\xA1\xB1", Error{Code: CodeWorkbook}},
		"truncated workbook":    {"PK\x03\x04", Error{Code: CodeWorkbook}},
		"20,001 rows":           {"Name,Email\n" + strings.Repeat("A,B\n", MaxRowCount+1), Error{Code: CodeTooManyRows}},
		"251 columns":           {cleanFile + strings.Repeat("a,", maxColumnCount) + "a", Error{Code: CodeTooManyColumns}},
		"a million separators":  {strings.Repeat(",", 1_000_000), Error{Code: CodeTooManyColumns}},
		"over 20 MB":            {strings.Repeat("\n", MaxFileBytes+1), Error{Code: CodeTooLarge}},
	}
	for name, c := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := Read([]byte(c.content), testFields)

			assert.Equal(t, &c.expected, err)
		})
	}
}

func TestRead_AcceptsMaxRowCount(t *testing.T) {
	assert.Len(t, readRecords(t, []byte("Name,Email\n"+strings.Repeat("A,B\n", MaxRowCount))), MaxRowCount)
}

func TestMapColumns_PrefersEarlierHeaderName(t *testing.T) {
	assert.Equal(t, Mapping{"email": 2}, mapHeader([]string{"Emergency email", "Email", "Work email"}, testFields))
}

func TestMapColumns_LeavesRepeatedNameUnmapped(t *testing.T) {
	assert.Equal(t, Mapping{"name": 0}, mapHeader([]string{"Name", "Email", "email"}, testFields))
}

func TestError_HasMessageInBothLanguages(t *testing.T) {
	for code := range englishMessages {
		assert.NotEmpty(t, (&Error{Code: code}).Translate(api.LocaleDe), code)
	}
}

func FuzzRead(f *testing.F) {
	f.Add([]byte(cleanFile))
	f.Add([]byte("sep=;\n\"Name\";Email\r\n\"a\nb\";c"))
	f.Fuzz(func(t *testing.T, content []byte) {
		result, err := Read(content, testFields)
		if err != nil {
			require.ErrorAs(t, err, new(*Error))
			return
		}
		previousNumber := result.Header.Number
		for _, row := range result.Rows {
			require.Greater(t, row.Number, previousNumber)
			require.NotEmpty(t, row.Cells[len(row.Cells)-1])
			previousNumber = row.Number
		}
	})
}
