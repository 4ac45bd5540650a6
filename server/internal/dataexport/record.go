package dataexport

import (
	"cmp"
	"fmt"
	"path"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"

	"staffnook/server/internal/currency"
	"staffnook/server/internal/dates"
)

// The values of these columns are codes, which text.json translates.
var codeColumns = []string{"status", "role", "category", "type", "kind", "language", "working_days"}

// record is one row of a section, ready for the page.
type record struct {
	Fields      []field
	Attachments []attachment
}

type field struct {
	Label string
	Value string
}

type attachment struct {
	Path   string
	fileID uuid.UUID
}

// recordFormatter turns rows into records, and collects the attachments that they link to.
type recordFormatter struct {
	text        localizedText
	location    *time.Location
	attachments []attachment
}

// formatRecord skips empty values. The optional columns file_ids and file_name describe the row's attachments,
// and a column whose name ends in _minor is an amount in the row's currency.
func (f *recordFormatter) formatRecord(sectionName string, rows pgx.Rows) (record, error) {
	valueByColumn, err := pgx.RowToMap(rows)
	if err != nil {
		return record{}, err
	}
	var formatted record
	for _, column := range rows.FieldDescriptions() {
		value := valueByColumn[column.Name]
		switch {
		case value == nil || column.Name == "file_name" || column.Name == "currency":
			continue
		case column.Name == "file_ids":
			formatted.Attachments = f.addAttachments(sectionName, valueByColumn["file_name"].(string), value.([]any))
		case strings.HasSuffix(column.Name, "_minor"):
			code := valueByColumn["currency"].(string)
			amount := f.localizeDecimal(currency.FormatDecimal(value.(int64), code))
			formatted.Fields = append(formatted.Fields, field{f.text.Columns[column.Name], amount + " " + code})
		default:
			if text := f.formatValue(column, value); text != "" {
				formatted.Fields = append(formatted.Fields, field{f.text.Columns[column.Name], text})
			}
		}
	}
	return formatted, nil
}

func (f *recordFormatter) formatValue(column pgconn.FieldDescription, value any) string {
	switch typed := value.(type) {
	case time.Time:
		if column.DataTypeOID == pgtype.DateOID {
			return dates.Format(typed)
		}
		return typed.In(f.location).Format("2006-01-02 15:04")
	case float64:
		return f.localizeDecimal(strconv.FormatFloat(typed, 'f', -1, 64))
	case bool:
		return f.text.Codes[strconv.FormatBool(typed)]
	case []any:
		lines := make([]string, len(typed))
		for index, element := range typed {
			lines[index] = f.formatValue(column, element)
		}
		return strings.Join(lines, "\n")
	}
	text := fmt.Sprint(value)
	if slices.Contains(codeColumns, column.Name) {
		return cmp.Or(f.text.Codes[text], text)
	}
	return text
}

func (f *recordFormatter) localizeDecimal(number string) string {
	return strings.Replace(number, ".", f.text.DecimalSeparator, 1)
}

// addAttachments numbers each file, so that two records with the same fileName get distinct paths.
func (f *recordFormatter) addAttachments(directory, fileName string, fileIDs []any) []attachment {
	firstIndex := len(f.attachments)
	extension := path.Ext(fileName)
	for _, fileID := range fileIDs {
		if fileID != nil {
			filePath := fmt.Sprintf("%s/%s-%d%s", directory, strings.TrimSuffix(fileName, extension), len(f.attachments)+1, extension)
			f.attachments = append(f.attachments, attachment{Path: filePath, fileID: fileID.([16]byte)})
		}
	}
	return f.attachments[firstIndex:]
}
