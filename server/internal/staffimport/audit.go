package staffimport

import (
	"strconv"

	"staffnook/server/internal/api"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/employee"
)

// listAuditEntries returns the entries that editing each stored employee by hand would have made, and
// then one for the import. Of the added employees, only an HR admin gets an entry of their own.
func listAuditEntries(grouped results) []audit.Entry {
	var entries []audit.Entry
	for _, added := range grouped[api.StaffImportOutcomeAdded] {
		if added.planned.Role == db.EmployeeRoleHrAdmin {
			entries = append(entries, employee.BuildRoleEntry(added.planned.ID, db.EmployeeRoleEmployee, added.planned.Role))
		}
	}
	for _, change := range grouped[api.StaffImportOutcomeChanged] {
		entries = append(entries, listChangeEntries(change)...)
	}
	return append(entries, audit.Entry{Action: "staff.imported", Details: map[string]string{
		"addedCount":   strconv.Itoa(len(grouped[api.StaffImportOutcomeAdded])),
		"changedCount": strconv.Itoa(len(grouped[api.StaffImportOutcomeChanged])),
	}})
}

func listChangeEntries(change result) []audit.Entry {
	var entries []audit.Entry
	employeeID := &change.planned.ID
	if change.hasChanged(api.StaffFieldRole) {
		entries = append(entries, employee.BuildRoleEntry(change.planned.ID, change.stored.Role, change.planned.Role))
	}
	if change.hasChanged(api.StaffFieldManager) {
		entries = append(entries, audit.Entry{Action: "employee.manager_changed", EmployeeID: employeeID, RecordID: change.planned.ManagerID})
	}
	if change.hasChanged(scheduleFields...) {
		entries = append(entries, audit.Entry{Action: "employee.schedule_changed", EmployeeID: employeeID})
	}
	if change.hasChanged(api.StaffFieldFullName, api.StaffFieldEmployeeNumber, api.StaffFieldJobTitle, api.StaffFieldStartDate, api.StaffFieldLocale) {
		entries = append(entries, audit.Entry{Action: "employee.details_changed", EmployeeID: employeeID})
	}
	if change.plannedAllowance != change.storedAllowance {
		entries = append(entries, audit.Entry{Action: "allowance.changed", EmployeeID: employeeID, Details: map[string]string{
			"yearStart":            dates.Format(change.allowanceYearStart),
			"previousEntitledDays": formatHalfDays(change.storedAllowance.entitledHalfDays),
			"entitledDays":         formatHalfDays(change.plannedAllowance.entitledHalfDays),
			"previousCarriedDays":  formatHalfDays(change.storedAllowance.carriedHalfDays),
			"carriedDays":          formatHalfDays(change.plannedAllowance.carriedHalfDays),
		}})
	}
	return entries
}
