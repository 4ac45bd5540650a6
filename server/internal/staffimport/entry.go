package staffimport

import (
	"cmp"
	"errors"
	"regexp"
	"slices"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/auth"
	"staffnook/server/internal/db"
	"staffnook/server/internal/employee"
	"staffnook/server/internal/leave"
	"staffnook/server/internal/table"
)

// The limits of EmployeeInput and AllowanceDaysInput in openapi.yaml.
const (
	maxTextLength           = 200
	maxEmployeeNumberLength = 50
	maxAllowanceHalfDays    = 2 * 366
)

var (
	rolesByRank    = []db.EmployeeRole{db.EmployeeRoleEmployee, db.EmployeeRoleManager, db.EmployeeRoleHrAdmin}
	freeTextFields = []api.StaffField{
		api.StaffFieldFullName, api.StaffFieldFirstName, api.StaffFieldLastName, api.StaffFieldLastAndFirstName,
		api.StaffFieldJobTitle, api.StaffFieldEmployeeNumber,
	}
	// Excel saves a long number as 1.23457E+11, and its last digits are lost.
	scientificNotationPattern = regexp.MustCompile(`^\d[.,]\d+[eE]\+\d+$`)
)

// entry is one row of the file, and the employee that it describes.
type entry struct {
	row     table.Row
	mapping columnMapping
	// stored is nil for a new employee.
	stored  *person
	planned person

	allowanceYearStart                time.Time
	storedAllowance, plannedAllowance allowance

	// isSkipped marks someone who has left, according to the file or to Staffnook.
	isSkipped bool
	problems  []api.StaffImportProblem
}

func (e *entry) getCell(field api.StaffField) string {
	if cell := e.row.GetCell(e.mapping.getIndex(field)); !isPlaceholder(cell) {
		return cell
	}
	return ""
}

// addProblem returns the problem, which is valid until the next one is added.
func (e *entry) addProblem(field api.StaffField, code string) *api.StaffImportProblem {
	problem := api.StaffImportProblem{Code: code, Field: field, Value: shortenValue(e.getCell(field))}
	if e.mapping.has(field) {
		problem.ColumnLetter = new(formatColumnLetter(e.mapping[field]))
	}
	e.problems = append(e.problems, problem)
	return &e.problems[len(e.problems)-1]
}

// raiseRole never lowers a role, so that no file can lock out an HR admin or orphan a team.
func (e *entry) raiseRole(role db.EmployeeRole) {
	if slices.Index(rolesByRank, role) > slices.Index(rolesByRank, e.planned.Role) {
		e.planned.Role = role
	}
}

// rowReader turns rows into entries. A blank cell keeps the stored value, or gives the default.
type rowReader struct {
	admin     *access.Principal
	staff     *staff
	mapping   columnMapping
	dateOrder table.DateOrder
	numbers   table.NumberParser
}

func (r *rowReader) readRow(row table.Row) *entry {
	e := &entry{row: row, mapping: r.mapping}
	r.identifyEmployee(e)
	if r.readHasLeft(e) {
		e.planned.FullName = cmp.Or(readName(e), e.planned.FullName)
		e.isSkipped, e.problems = true, nil
		return e
	}
	r.readTexts(e)
	r.readChoices(e)
	if startDate, ok := r.readDate(e, api.StaffFieldStartDate); ok {
		e.planned.StartDate = startDate
	}
	r.readAllowance(e)
	return e
}

// identifyEmployee matches by email or, in a row without one, by employee number.
func (r *rowReader) identifyEmployee(e *entry) {
	email := auth.NormalizeEmail(e.getCell(api.StaffFieldEmail))
	if email != "" {
		e.stored = r.staff.peopleByEmail[email]
	} else {
		e.stored = r.staff.peopleByNumber[e.getCell(api.StaffFieldEmployeeNumber)]
	}
	if e.stored != nil {
		e.planned = *e.stored
		return
	}
	e.planned = person{
		ID: uuid.New(), Email: email, Role: db.EmployeeRoleEmployee, WorkingDays: []int32{1, 2, 3, 4, 5},
		HolidayCalendarID: r.staff.defaultCalendarID, Locale: string(r.admin.Locale),
		// Lets HR record the leave already taken this year.
		StartDate: leave.FindYear(r.admin.Today, r.admin.LeaveYearStartMonth).Start,
	}
	if email == "" {
		e.addProblem(api.StaffFieldEmail, "required")
	} else if !auth.IsValidEmail(email) {
		e.addProblem(api.StaffFieldEmail, "invalid_email")
	}
}

func (r *rowReader) readHasLeft(e *entry) bool {
	if e.planned.hasLeft {
		return true
	}
	if status := e.getCell(api.StaffFieldStatus); status != "" {
		if isCurrent, ok := parseStatus(status); !ok {
			e.addProblem(api.StaffFieldStatus, "unknown_status")
		} else if !isCurrent {
			return true
		}
	}
	endDate, ok := r.readDate(e, api.StaffFieldEndDate)
	return ok && endDate.Before(r.admin.Today)
}

func (r *rowReader) readTexts(e *entry) {
	e.planned.FullName = cmp.Or(readName(e), e.planned.FullName)
	e.planned.JobTitle = cmp.Or(e.getCell(api.StaffFieldJobTitle), e.planned.JobTitle)
	e.planned.EmployeeNumber = cmp.Or(e.getCell(api.StaffFieldEmployeeNumber), e.planned.EmployeeNumber)

	// Any text is valid in these fields, so a failed lookup in the spreadsheet would be stored.
	for _, field := range freeTextFields {
		if formulaErrorPattern.MatchString(e.getCell(field)) {
			e.addProblem(field, "formula_error")
		}
	}
	if e.planned.FullName == "" {
		e.addProblem(selectNameField(e.mapping), "required")
	}
	if utf8.RuneCountInString(e.planned.FullName) > maxTextLength {
		e.addProblem(selectNameField(e.mapping), "too_long")
	}
	if utf8.RuneCountInString(e.planned.JobTitle) > maxTextLength {
		e.addProblem(api.StaffFieldJobTitle, "too_long")
	}
	switch holder := r.staff.peopleByNumber[e.planned.EmployeeNumber]; {
	case utf8.RuneCountInString(e.planned.EmployeeNumber) > maxEmployeeNumberLength:
		e.addProblem(api.StaffFieldEmployeeNumber, "too_long")
	case scientificNotationPattern.MatchString(e.planned.EmployeeNumber):
		e.addProblem(api.StaffFieldEmployeeNumber, "truncated_number")
	case holder != nil && holder != e.stored:
		e.addProblem(api.StaffFieldEmployeeNumber, "number_taken")
	}
}

func selectNameField(mapping columnMapping) api.StaffField {
	switch {
	case mapping.has(api.StaffFieldFirstName) && mapping.has(api.StaffFieldLastName):
		return api.StaffFieldLastName
	case mapping.has(api.StaffFieldLastAndFirstName):
		return api.StaffFieldLastAndFirstName
	default:
		return api.StaffFieldFullName
	}
}

func readName(e *entry) string {
	switch field := selectNameField(e.mapping); field {
	case api.StaffFieldLastName:
		return joinNames(e.getCell(api.StaffFieldFirstName), e.getCell(field))
	case api.StaffFieldLastAndFirstName:
		return reverseName(e.getCell(field))
	default:
		return e.getCell(field)
	}
}

func (r *rowReader) readChoices(e *entry) {
	e.raiseRole(lookUpCell(e, api.StaffFieldRole, rolesByName, "unknown_role"))
	e.planned.Locale = cmp.Or(lookUpCell(e, api.StaffFieldLocale, localesByName, "unknown_language"), e.planned.Locale)
	calendarID := lookUpCell(e, api.StaffFieldHolidayCalendar, r.staff.calendarIDsByName, "unknown_calendar")
	e.planned.HolidayCalendarID = cmp.Or(calendarID, e.planned.HolidayCalendarID)

	if cell := e.getCell(api.StaffFieldWorkingDays); cell != "" {
		if e.planned.WorkingDays = parseWorkingDays(cell); e.planned.WorkingDays == nil {
			e.addProblem(api.StaffFieldWorkingDays, "invalid_working_days")
		}
	}
}

// lookUpCell returns the zero Value for a blank cell, and for an unknown name, which it reports as problemCode.
func lookUpCell[Value any](e *entry, field api.StaffField, valuesByName map[string]Value, problemCode string) (value Value) {
	cell := e.getCell(field)
	if cell == "" {
		return value
	}
	value, ok := valuesByName[table.NormalizeName(cell)]
	if !ok {
		e.addProblem(field, problemCode)
	}
	return value
}

func (r *rowReader) readDate(e *entry, field api.StaffField) (time.Time, bool) {
	cell := e.getCell(field)
	if cell == "" {
		return time.Time{}, false
	}
	date, err := table.ParseDate(cell, r.dateOrder, r.admin.Today)
	if err != nil {
		e.addProblem(field, "invalid_date")
	}
	return date, err == nil
}

func (r *rowReader) readAllowance(e *entry) {
	year, suggestedHalfDays := employee.SuggestHalfDays(r.staff.company, e.planned.StartDate, int32(len(e.planned.WorkingDays)), r.admin.Today)
	e.allowanceYearStart = year.Start
	e.storedAllowance = r.staff.getAllowance(allowanceKey{e.planned.ID, year.Start})
	e.plannedAllowance = e.storedAllowance
	if e.stored == nil {
		e.plannedAllowance.entitledHalfDays = suggestedHalfDays
	}
	if halfDays, ok := r.readHalfDays(e, api.StaffFieldEntitledDays); ok {
		e.plannedAllowance.entitledHalfDays = halfDays
	}
	if halfDays, ok := r.readHalfDays(e, api.StaffFieldCarriedDays); ok {
		e.plannedAllowance.carriedHalfDays = halfDays
	}
}

func (r *rowReader) readHalfDays(e *entry, field api.StaffField) (int32, bool) {
	const tenthsPerHalfDay = 5
	cell := e.getCell(field)
	if cell == "" {
		return 0, false
	}
	tenths, err := r.numbers.Parse(dayUnitPattern.ReplaceAllString(cell, ""), 1)
	switch halfDays := tenths / tenthsPerHalfDay; {
	case errors.Is(err, table.ErrAmbiguousNumber):
		e.addProblem(field, "ambiguous_number")
	case err != nil || tenths%tenthsPerHalfDay != 0 || halfDays < 0 || halfDays > maxAllowanceHalfDays:
		e.addProblem(field, "invalid_days")
	default:
		return int32(halfDays), true
	}
	return 0, false
}
