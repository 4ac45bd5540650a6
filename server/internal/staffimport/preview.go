package staffimport

import (
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"staffnook/server/internal/api"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/leave"
)

const previewRowCount = 3

var (
	outcomes = []api.StaffImportOutcome{
		api.StaffImportOutcomeInvalid, api.StaffImportOutcomeAdded, api.StaffImportOutcomeChanged,
		api.StaffImportOutcomeSkipped, api.StaffImportOutcomeUnchanged,
	}
	comparedFields = []api.StaffField{
		api.StaffFieldFullName, api.StaffFieldEmployeeNumber, api.StaffFieldJobTitle, api.StaffFieldRole, api.StaffFieldManager,
		api.StaffFieldStartDate, api.StaffFieldEntitledDays, api.StaffFieldCarriedDays, api.StaffFieldWorkingDays,
		api.StaffFieldHolidayCalendar, api.StaffFieldLocale,
	}
)

// result is an entry with the values that it changes.
type result struct {
	*entry

	changes []api.StaffImportChange
}

// results holds the entries of each outcome, in file order.
type results map[api.StaffImportOutcome][]result

func (p *plan) groupByOutcome() results {
	grouped := results{}
	for _, e := range p.entries {
		outcome, changes := p.classifyEntry(e)
		grouped[outcome] = append(grouped[outcome], result{entry: e, changes: changes})
	}
	return grouped
}

func (p *plan) classifyEntry(e *entry) (api.StaffImportOutcome, []api.StaffImportChange) {
	if e.isSkipped {
		return api.StaffImportOutcomeSkipped, nil
	}
	if len(e.problems) > 0 {
		return api.StaffImportOutcomeInvalid, nil
	}
	var changes []api.StaffImportChange
	for _, field := range comparedFields {
		change := api.StaffImportChange{Field: field, Value: p.formatValue(&e.planned, e.plannedAllowance, field)}
		if e.stored != nil {
			change.Previous = p.formatValue(e.stored, e.storedAllowance, field)
		}
		// Two managers can share a name.
		if change.Value != change.Previous || (field == api.StaffFieldManager && e.hasNewManager()) {
			changes = append(changes, change)
		}
	}
	switch {
	case e.stored == nil:
		return api.StaffImportOutcomeAdded, changes
	case len(changes) > 0:
		return api.StaffImportOutcomeChanged, changes
	default:
		return api.StaffImportOutcomeUnchanged, nil
	}
}

// hasNewManager relies on an import never removing a manager.
func (e *entry) hasNewManager() bool {
	return e.planned.ManagerID != nil && (e.stored == nil || e.stored.ManagerID == nil || *e.stored.ManagerID != *e.planned.ManagerID)
}

func (p *plan) formatValue(subject *person, days allowance, field api.StaffField) string {
	switch field {
	case api.StaffFieldFullName:
		return subject.FullName
	case api.StaffFieldEmployeeNumber:
		return subject.EmployeeNumber
	case api.StaffFieldJobTitle:
		return subject.JobTitle
	case api.StaffFieldRole:
		return string(subject.Role)
	case api.StaffFieldManager:
		if subject.ManagerID == nil {
			return ""
		}
		return p.peopleByID[*subject.ManagerID].FullName
	case api.StaffFieldStartDate:
		return dates.Format(subject.StartDate)
	case api.StaffFieldEntitledDays:
		return formatHalfDays(days.entitledHalfDays)
	case api.StaffFieldCarriedDays:
		return formatHalfDays(days.carriedHalfDays)
	case api.StaffFieldWorkingDays:
		return formatWorkingDays(subject.WorkingDays)
	case api.StaffFieldHolidayCalendar:
		return p.staff.calendarNames[subject.HolidayCalendarID]
	default:
		return subject.Locale
	}
}

func formatHalfDays(halfDays int32) string {
	return leave.FormatDays(leave.ToDays(halfDays))
}

func formatWorkingDays(days []int32) string {
	numbers := make([]string, len(days))
	for index, day := range days {
		numbers[index] = strconv.Itoa(int(day))
	}
	return strings.Join(numbers, ",")
}

func (r result) hasChanged(fields ...api.StaffField) bool {
	return slices.ContainsFunc(r.changes, func(change api.StaffImportChange) bool { return slices.Contains(fields, change.Field) })
}

// listWrites returns the added and the changed entries.
func (r results) listWrites() []result {
	return slices.Concat(r[api.StaffImportOutcomeAdded], r[api.StaffImportOutcomeChanged])
}

// calculateFingerprint identifies what would be written, so that a confirmation applies only what HR saw.
func (r results) calculateFingerprint() string {
	hash := sha256.New()
	for _, write := range r.listWrites() {
		_, _ = fmt.Fprintf(hash, "%q %q\n", write.planned.Email, write.changes) // A hash never fails to write.
	}
	return hex.EncodeToString(hash.Sum(nil))
}

func (r results) toAPIPreview() *api.StaffImportPreview {
	preview := &api.StaffImportPreview{Fingerprint: r.calculateFingerprint()}
	for _, outcome := range outcomes {
		group := r[outcome]
		preview.Groups = append(preview.Groups, api.StaffImportGroup{
			Outcome: outcome, Count: len(group), Items: toAPIRows(group[:min(len(group), previewRowCount)]),
		})
	}
	return preview
}

func toAPIRows(group []result) []api.StaffImportRow {
	rows := make([]api.StaffImportRow, len(group))
	for index, r := range group {
		rows[index] = api.StaffImportRow{
			RowNumber: r.row.Number, FullName: shortenValue(r.planned.FullName), Email: shortenValue(r.planned.Email),
			Changes: append([]api.StaffImportChange{}, r.changes...), Problems: append([]api.StaffImportProblem{}, r.problems...),
		}
	}
	return rows
}
