package table

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// Field is a value that a feature reads from a column.
type Field struct {
	Key string
	// HeaderNames are the known names of its column, best first. Case, accents, spaces and punctuation
	// are ignored. The whole name must match, so "Emergency email" is not "Email".
	HeaderNames []string
}

// DefineField returns the Field whose Key is a feature's own string constant.
func DefineField[Key ~string](key Key, headerNames ...string) Field {
	return Field{Key: string(key), HeaderNames: headerNames}
}

// Mapping gives the column index of each mapped Field.Key.
type Mapping map[string]int

// GetColumnIndex returns the column of the field key, or -1, for which every cell is blank.
func (m Mapping) GetColumnIndex(key string) int {
	if columnIndex, ok := m[key]; ok {
		return columnIndex
	}
	return -1
}

// MapColumns returns the mapping that the header's names suggest. A column serves one field at most.
// A field is left unmapped if two columns have its name, since either could be meant.
func (t *Table) MapColumns(fields []Field) Mapping {
	return mapHeader(t.Header.Cells, fields)
}

func mapHeader(cells []string, fields []Field) Mapping {
	columnsByName := map[string][]int{}
	for columnIndex, cell := range cells {
		name := NormalizeName(cell)
		columnsByName[name] = append(columnsByName[name], columnIndex)
	}
	mapping := Mapping{}
	for _, field := range fields {
		for _, headerName := range field.HeaderNames {
			name := NormalizeName(headerName)
			columnIndexes := columnsByName[name]
			if len(columnIndexes) == 1 {
				mapping[field.Key] = columnIndexes[0]
				delete(columnsByName, name)
			}
			if len(columnIndexes) > 0 {
				break
			}
		}
	}
	return mapping
}

// NormalizeName returns name in lower case, with only its unaccented letters, its digits and any #.
func NormalizeName(name string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) || character == '#' {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFD.String(name))
}

type headerMatch struct {
	// rowIndex is -1 if no row can be the header.
	rowIndex   int
	fieldCount int
	nameCount  int
}

func (m headerMatch) isBetterThan(other headerMatch) bool {
	if m.fieldCount != other.fieldCount {
		return m.fieldCount > other.fieldCount
	}
	return m.nameCount > other.nameCount
}

// findHeader returns the first row that names the most fields, and then has the most names.
func findHeader(rows []Row, fields []Field) headerMatch {
	best := headerMatch{rowIndex: -1}
	for rowIndex, row := range rows[:min(len(rows), maxHeaderRowCount)] {
		match := headerMatch{rowIndex: rowIndex, fieldCount: len(mapHeader(row.Cells, fields))}
		for _, cell := range row.Cells {
			if cell != "" {
				match.nameCount++
			}
		}
		// One known name can be a coincidence, such as the role "Manager" in a file without a header.
		isPlausible := match.fieldCount > 1 || (match.nameCount > 1 && !slices.ContainsFunc(row.Cells, isDataValue))
		if isPlausible && match.isBetterThan(best) {
			best = match
		}
	}
	return best
}

func isDataValue(cell string) bool {
	return strings.Contains(cell, "@") || (strings.ContainsFunc(cell, unicode.IsDigit) && !strings.ContainsFunc(cell, unicode.IsLetter))
}
