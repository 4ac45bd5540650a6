package staffimport

import (
	"regexp"
	"slices"
	"strings"

	"staffnook/server/internal/db"
	"staffnook/server/internal/table"
)

const daysPerWeek = 7

// The keys of these maps are results of table.NormalizeName.
var (
	rolesByName = map[string]db.EmployeeRole{
		"employee": db.EmployeeRoleEmployee, "mitarbeiter": db.EmployeeRoleEmployee, "mitarbeiterin": db.EmployeeRoleEmployee,
		"mitarbeitende": db.EmployeeRoleEmployee,
		"manager":       db.EmployeeRoleManager, "fuhrungskraft": db.EmployeeRoleManager,
		"hradmin": db.EmployeeRoleHrAdmin,
	}
	localesByName = map[string]string{
		"en": "en", "engb": "en", "enus": "en", "english": "en", "englisch": "en",
		"de": "de", "dede": "de", "deat": "de", "dech": "de", "german": "de", "deutsch": "de",
	}
	booleansByName = map[string]bool{
		"true": true, "yes": true, "y": true, "1": true, "wahr": true, "ja": true,
		"false": false, "no": false, "n": false, "0": false, "falsch": false, "nein": false,
	}
	isCurrentByStatus = map[string]bool{
		"active": true, "aktiv": true, "current": true, "onboarding": true, "invited": true, "leave": true, "onleave": true, "auszeit": true,
		"inactive": false, "inaktiv": false, "left": false, "leaver": false, "terminated": false, "former": false, "ausgetreten": false,
	}
	// The index is the day's number: 0 is Sunday.
	weekdayNames = [][]string{
		{"sunday", "sonntag"}, {"monday", "montag"}, {"tuesday", "dienstag"}, {"wednesday", "mittwoch"},
		{"thursday", "donnerstag"}, {"friday", "freitag"}, {"saturday", "samstag"},
	}

	rangeSeparatorPattern = regexp.MustCompile(`\.? *[-–] *| (?:to|bis) `)
	formulaErrorPattern   = regexp.MustCompile(`^#(?:N/A|NV|[A-Z/0]+[!?])$`)
	listItemPattern       = regexp.MustCompile(`[\pL\d-]+`)
	dayUnitPattern        = regexp.MustCompile(`(?i) ?(?:days?|tage?)$`)
)

// parseStatus reports whether value describes a current employee.
func parseStatus(value string) (isCurrent, ok bool) {
	name := table.NormalizeName(value)
	if isCurrent, ok = isCurrentByStatus[name]; !ok {
		isCurrent, ok = booleansByName[name]
	}
	return isCurrent, ok
}

// parseWorkingDays reads day names and ranges, such as "Mon-Wed, Fri", or seven booleans from Monday.
// It returns nil for anything else, day numbers included, since products disagree on their first day.
func parseWorkingDays(value string) []int32 {
	items := listItemPattern.FindAllString(rangeSeparatorPattern.ReplaceAllString(strings.ToLower(value), "-"), -1)
	var days []int32
	for index, item := range items {
		if isWorked, isBoolean := booleansByName[item]; isBoolean && len(items) == daysPerWeek {
			if isWorked {
				days = append(days, int32((index+1)%daysPerWeek))
			}
			continue
		}
		firstName, lastName, isRange := strings.Cut(item, "-")
		if !isRange {
			lastName = firstName
		}
		first, last := findWeekday(firstName), findWeekday(lastName)
		if first < 0 || last < 0 {
			return nil
		}
		for offset := range (last-first+daysPerWeek)%daysPerWeek + 1 {
			days = append(days, int32((first+offset)%daysPerWeek))
		}
	}
	slices.Sort(days)
	return slices.Compact(days)
}

// findWeekday returns the day that text names or abbreviates to two or more letters, or -1.
func findWeekday(text string) int {
	return slices.IndexFunc(weekdayNames, func(names []string) bool {
		return len(text) >= 2 && (strings.HasPrefix(names[0], text) || strings.HasPrefix(names[1], text))
	})
}

// reverseName turns "Khan, Aisha" into "Aisha Khan".
func reverseName(value string) string {
	lastName, firstName, _ := strings.Cut(value, ",")
	return joinNames(firstName, lastName)
}

func joinNames(firstName, lastName string) string {
	return strings.Join(strings.Fields(firstName+" "+lastName), " ")
}

// isPlaceholder reports whether a cell is how an export spells "no value".
func isPlaceholder(cell string) bool {
	return slices.Contains([]string{"-", "–", "—", "n/a", "null", "0000-00-00"}, strings.ToLower(cell))
}

// isTotalRow reports whether row is the sum that a report puts below its people.
func isTotalRow(row table.Row) bool {
	label := row.Cells[slices.IndexFunc(row.Cells, func(cell string) bool { return cell != "" })]
	hasEmail := slices.ContainsFunc(row.Cells, func(cell string) bool { return strings.Contains(cell, "@") })
	return !hasEmail && slices.Contains([]string{"total", "totals", "grandtotal", "sum", "summe", "gesamt"}, table.NormalizeName(label))
}
