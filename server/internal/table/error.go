package table

import (
	"fmt"
	"strconv"
	"strings"

	"staffnook/server/internal/api"
)

// ErrorCode names the reason why a file cannot be read.
type ErrorCode string

// The reasons why a file cannot be read.
const (
	CodeTooLarge       ErrorCode = "table_too_large"
	CodeTooManyRows    ErrorCode = "too_many_rows"
	CodeTooManyColumns ErrorCode = "too_many_columns"
	CodeEncoding       ErrorCode = "unsupported_encoding"
	CodeWorkbook       ErrorCode = "unreadable_workbook"
	CodeQuote          ErrorCode = "unbalanced_quote"
	CodeExtraCells     ErrorCode = "extra_cells"
	CodeNoHeader       ErrorCode = "no_header"
	CodeNoRows         ErrorCode = "no_rows"
)

// Error is a file that cannot be read. It is an uploadpage.Refusal.
type Error struct {
	Code ErrorCode
	// RowNumber is 0 if the cause is not in one row.
	RowNumber int
}

func (e *Error) Error() string {
	return fmt.Sprintf("read table: %s (row %d)", e.Code, e.RowNumber)
}

// Translate returns the cause and its remedy in the admin's words.
func (e *Error) Translate(locale api.Locale) string {
	message := englishMessages[e.Code]
	if locale == api.LocaleDe {
		message = germanMessages[e.Code]
	}
	return strings.ReplaceAll(message, "{row}", strconv.Itoa(e.RowNumber))
}

var englishMessages = map[ErrorCode]string{
	CodeTooLarge:       "This table is too large. A file can be up to 20 MB, and a workbook up to 200 MB once unzipped.",
	CodeTooManyRows:    "This table has more than 20,000 rows. Split it into several files.",
	CodeTooManyColumns: "This table has more than 250 columns. Remove the ones you don’t need.",
	CodeEncoding:       "We can’t read this file’s text encoding. In Excel, save it as “CSV UTF-8” or as an Excel workbook (.xlsx).",
	CodeWorkbook:       "We can’t open this workbook. It may be damaged, in the old .xls format or protected by a password. Save it as .xlsx without a password.",
	CodeQuote:          "Row {row} has a stray or unclosed quotation mark (\"). Remove it, or save the file again from your spreadsheet program.",
	CodeExtraCells:     "Row {row} has more values than there are column names. Put quotation marks around values that contain the separator, or name the extra column.",
	CodeNoHeader:       "We couldn’t find the column names. Add a row with them above the data, and separate columns with commas, semicolons or tabs.",
	CodeNoRows:         "This table has no rows of data.",
}

var germanMessages = map[ErrorCode]string{
	CodeTooLarge:       "Diese Tabelle ist zu groß. Eine Datei darf 20 MB groß sein, eine Arbeitsmappe entpackt 200 MB.",
	CodeTooManyRows:    "Diese Tabelle hat mehr als 20.000 Zeilen. Teile sie in mehrere Dateien auf.",
	CodeTooManyColumns: "Diese Tabelle hat mehr als 250 Spalten. Entferne die, die du nicht brauchst.",
	CodeEncoding:       "Wir können die Zeichenkodierung dieser Datei nicht lesen. Speichere sie in Excel als „CSV UTF-8“ oder als Excel-Arbeitsmappe (.xlsx).",
	CodeWorkbook:       "Wir können diese Arbeitsmappe nicht öffnen. Sie ist beschädigt, im alten .xls-Format oder mit einem Passwort geschützt. Speichere sie als .xlsx ohne Passwort.",
	CodeQuote:          "Zeile {row} enthält ein einzelnes oder nicht geschlossenes Anführungszeichen (\"). Entferne es oder speichere die Datei erneut aus deiner Tabellenkalkulation.",
	CodeExtraCells:     "Zeile {row} hat mehr Werte als Spaltennamen. Setze Werte, die das Trennzeichen enthalten, in Anführungszeichen oder benenne die zusätzliche Spalte.",
	CodeNoHeader:       "Wir haben keine Spaltennamen gefunden. Ergänze sie in einer Zeile über den Daten und trenne Spalten mit Komma, Semikolon oder Tabulator.",
	CodeNoRows:         "Diese Tabelle enthält keine Datenzeilen.",
}
