package staffimport

import (
	"slices"

	"github.com/xuri/excelize/v2"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/table"
)

const maxShownValueLength = 80

var errInvalidMapping = apperror.InvalidField("mapping", "invalid")

// "Title" is not a job title: several payroll products export Mr or Ms under it.
var fields = []table.Field{
	table.DefineField(api.StaffFieldEmail, "work email", "work email address", "business email", "company email", "email (work)", "dienstliche e-mail",
		"geschäftliche e-mail", "email", "email address", "employee email", "e-mail-adresse", "mail"),
	table.DefineField(api.StaffFieldFirstName, "first name", "forename", "given name", "legal first name", "vorname"),
	table.DefineField(api.StaffFieldLastName, "last name", "surname", "family name", "legal last name", "nachname", "familienname"),
	table.DefineField(api.StaffFieldLastAndFirstName, "last name, first name", "surname, forename", "nachname, vorname", "name, vorname"),
	table.DefineField(api.StaffFieldFullName, "full name", "employee name", "vollständiger name", "name", "display name"),
	table.DefineField(api.StaffFieldEmployeeNumber, "employee number", "employee #", "employee no", "employee id", "staff number", "staff id",
		"payroll number", "works id", "works number", "personalnummer", "personal-nr", "pers-nr", "unique id", "id"),
	table.DefineField(api.StaffFieldJobTitle, "job title", "position", "job", "stellenbezeichnung", "berufsbezeichnung", "funktion"),
	table.DefineField(api.StaffFieldRole, "role", "rolle", "access level"),
	table.DefineField(api.StaffFieldManager, "manager email", "manager's email", "line manager email", "supervisor email", "e-mail der führungskraft",
		"manager", "line manager", "reports to", "reporting to", "supervisor", "führungskraft", "vorgesetzter", "vorgesetzte"),
	table.DefineField(api.StaffFieldStartDate, "start date", "hire date", "date of hire", "employment start date", "date joined", "joining date",
		"eintrittsdatum", "eintritt", "startdatum"),
	table.DefineField(api.StaffFieldEntitledDays, "allowance", "allowance (days)", "holiday allowance", "leave allowance", "annual leave", "entitled days",
		"entitlement", "holiday entitlement", "absence entitlement", "vacation days", "urlaubsanspruch", "urlaubstage"),
	table.DefineField(api.StaffFieldCarriedDays, "carried over", "carry over", "carried days", "übertrag", "resturlaub vorjahr"),
	table.DefineField(api.StaffFieldWorkingDays, "working days", "work days", "arbeitstage"),
	table.DefineField(api.StaffFieldHolidayCalendar, "holiday calendar", "public holiday calendar", "feiertagskalender"),
	table.DefineField(api.StaffFieldLocale, "language", "locale", "sprache"),
	table.DefineField(api.StaffFieldStatus, "status", "is active", "active", "aktiv"),
	table.DefineField(api.StaffFieldEndDate, "termination date", "end date", "leaving date", "austrittsdatum", "austritt"),
}

// columnMapping gives the column index of each mapped field.
type columnMapping map[api.StaffField]int

func (m columnMapping) has(field api.StaffField) bool {
	_, ok := m[field]
	return ok
}

// getIndex returns -1 for an unmapped field, whose cells table.Row reports as blank.
func (m columnMapping) getIndex(field api.StaffField) int {
	if !m.has(field) {
		return -1
	}
	return m[field]
}

func (m columnMapping) moveColumn(from, to api.StaffField) {
	if !m.has(to) {
		m[to] = m[from]
	}
	delete(m, from)
}

// suggestMapping maps columns by name, and then settles the names that have two meanings.
func suggestMapping(content *table.Table) columnMapping {
	mapping := columnMapping{}
	for key, columnIndex := range content.MapColumns(fields) {
		mapping[api.StaffField(key)] = columnIndex
	}
	// Beside "Last name", a column "Name" holds the first name; beside "Vorname", the last name.
	isPlainName := table.NormalizeName(content.Header.GetCell(mapping.getIndex(api.StaffFieldFullName))) == "name"
	switch hasFirst, hasLast := mapping.has(api.StaffFieldFirstName), mapping.has(api.StaffFieldLastName); {
	case hasFirst && hasLast:
		delete(mapping, api.StaffFieldFullName)
		delete(mapping, api.StaffFieldLastAndFirstName)
	case isPlainName && hasLast:
		mapping.moveColumn(api.StaffFieldFullName, api.StaffFieldFirstName)
	case isPlainName && hasFirst:
		mapping.moveColumn(api.StaffFieldFullName, api.StaffFieldLastName)
	}
	roles := content.ListValues(mapping.getIndex(api.StaffFieldRole))
	otherRoleCount := len(slices.DeleteFunc(slices.Clone(roles), func(value string) bool { return rolesByName[table.NormalizeName(value)] != "" }))
	if holdsJobTitles := otherRoleCount*2 > len(roles); holdsJobTitles {
		mapping.moveColumn(api.StaffFieldRole, api.StaffFieldJobTitle)
	}
	return mapping
}

// fromAPIMapping refuses a field or a column that is used twice.
func fromAPIMapping(entries []api.StaffColumnMapping) (columnMapping, error) {
	mapping, usedColumns := columnMapping{}, map[int]bool{}
	for _, entry := range entries {
		if mapping.has(entry.Field) || usedColumns[entry.ColumnIndex] {
			return nil, errInvalidMapping
		}
		mapping[entry.Field], usedColumns[entry.ColumnIndex] = entry.ColumnIndex, true
	}
	return mapping, nil
}

func toAPIMapping(mapping columnMapping) []api.StaffColumnMapping {
	entries := []api.StaffColumnMapping{}
	for field, columnIndex := range mapping {
		entries = append(entries, api.StaffColumnMapping{Field: field, ColumnIndex: columnIndex})
	}
	slices.SortFunc(entries, func(a, b api.StaffColumnMapping) int { return a.ColumnIndex - b.ColumnIndex })
	return entries
}

// describeColumns lists the columns that have a name or a value, each with its first value.
func describeColumns(content *table.Table) []api.StaffImportColumn {
	examples := make([]string, len(content.Header.Cells))
	for _, row := range content.Rows {
		for index, cell := range row.Cells {
			if index == len(examples) {
				examples = append(examples, "")
			}
			if examples[index] == "" {
				examples[index] = cell
			}
		}
	}
	columns := []api.StaffImportColumn{}
	for index, example := range examples {
		if header := content.Header.GetCell(index); header != "" || example != "" {
			columns = append(columns, api.StaffImportColumn{
				Index: index, Letter: formatColumnLetter(index), Header: shortenValue(header), Example: shortenValue(example),
			})
		}
	}
	return columns
}

func formatColumnLetter(columnIndex int) string {
	letter, _ := excelize.ColumnNumberToName(columnIndex + 1) // Fails only beyond column 16,384.
	return letter
}

func shortenValue(value string) string {
	if characters := []rune(value); len(characters) > maxShownValueLength {
		return string(characters[:maxShownValueLength]) + "…"
	}
	return value
}
