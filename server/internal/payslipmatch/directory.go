// Package payslipmatch finds the employees whom a table row, a file name or a PDF's text identifies.
// It returns every candidate and never picks one of several.
package payslipmatch

import (
	"slices"
	"strings"

	"github.com/google/uuid"
)

// Employee is what a payroll file can know about an employee.
type Employee struct {
	ID       uuid.UUID
	FullName string
	Email    string
	Number   string
}

// index maps a key to the employees who have it.
type index map[string][]uuid.UUID

func (i index) add(key string, id uuid.UUID) {
	if key != "" && !slices.Contains(i[key], id) {
		i[key] = append(i[key], id)
	}
}

// Directory indexes a company's employees.
type Directory struct {
	numbersByID map[uuid.UUID]string
	byNumber    index
	byEmail     index
	// byName has the full name, and the name without middle names, under buildNameKey.
	byName index
	// byInitial has the first initial with the last name.
	byInitial index
}

// NewDirectory returns the Directory of employees.
func NewDirectory(employees []Employee) *Directory {
	d := &Directory{numbersByID: map[uuid.UUID]string{}, byNumber: index{}, byEmail: index{}, byName: index{}, byInitial: index{}}
	for _, employee := range employees {
		d.numbersByID[employee.ID] = employee.Number
		d.byNumber.add(buildNumberKey(splitWords(employee.Number)), employee.ID)
		d.byEmail.add(strings.ToLower(employee.Email), employee.ID)
		// Payroll systems write Müller as Muller or as Mueller.
		for _, spelling := range slices.Compact([]string{strings.ToLower(employee.FullName), expandUmlauts(employee.FullName)}) {
			d.addName(splitWords(spelling), employee.ID)
		}
	}
	return d
}

func (d *Directory) addName(words []string, id uuid.UUID) {
	d.byName.add(buildNameKey(words), id)
	if len(words) < 2 {
		return
	}
	firstName, lastName := words[0], words[len(words)-1]
	d.byName.add(buildNameKey([]string{firstName, lastName}), id)
	d.byInitial.add(buildNameKey([]string{string([]rune(firstName)[0]), lastName}), id)
}

// MatchRow returns the employees whom a table row's identifiers fit. Any of them can be empty.
func (d *Directory) MatchRow(number, email, fullName string) []uuid.UUID {
	byNumber := d.byNumber[buildNumberKey(splitWords(number))]
	// 42 fits 042, unless the company has both.
	if exact := filterIDs(byNumber, func(id uuid.UUID) bool { return d.numbersByID[id] == number }); len(exact) > 0 {
		byNumber = exact
	}
	candidates := combineEvidence(byNumber, d.byEmail[strings.ToLower(email)], d.byName[buildNameKey(splitWords(fullName))])
	if number == "" || len(byNumber) > 0 {
		return candidates
	}
	// An unknown number rules out everyone who has another one.
	return filterIDs(candidates, func(id uuid.UUID) bool { return d.numbersByID[id] == "" })
}

// combineEvidence returns the employees who are in every non-empty set. If the sets contradict each
// other, it returns all their employees, which makes the match ambiguous.
func combineEvidence(sets ...[]uuid.UUID) []uuid.UUID {
	all := appendDistinct(nil, slices.Concat(sets...)...)
	agreed := filterIDs(all, func(id uuid.UUID) bool {
		return !slices.ContainsFunc(sets, func(set []uuid.UUID) bool { return len(set) > 0 && !slices.Contains(set, id) })
	})
	if len(agreed) > 0 {
		return agreed
	}
	return all
}

func filterIDs(ids []uuid.UUID, isKept func(uuid.UUID) bool) []uuid.UUID {
	return slices.DeleteFunc(slices.Clone(ids), func(id uuid.UUID) bool { return !isKept(id) })
}

func appendDistinct(ids []uuid.UUID, additions ...uuid.UUID) []uuid.UUID {
	for _, id := range additions {
		if !slices.Contains(ids, id) {
			ids = append(ids, id)
		}
	}
	return ids
}
