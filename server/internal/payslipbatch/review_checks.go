package payslipbatch

import (
	"slices"

	"github.com/google/uuid"

	"staffnook/server/internal/api"
	"staffnook/server/internal/db"
	"staffnook/server/internal/payslipmatch"
)

// confirmableProblems are those that HR resolves by opening the PDF and confirming it.
var confirmableProblems = []api.PayslipProblem{
	api.PayslipProblemNoText, api.PayslipProblemOtherEmployee, api.PayslipProblemNameNotFound, api.PayslipProblemNetNotFound,
}

func (r *reviewer) reviewEmployee(employee db.ListPayrollEmployeesRow) []item {
	share := r.getShare(employee.ID)
	if len(share.rows) > 1 || len(share.files) > 1 {
		return listDuplicateItems(employee.ID, share)
	}
	reviewed := item{employeeID: employee.ID}
	if len(share.files) == 1 {
		reviewed.file = share.files[0]
	}
	switch {
	case len(share.rows) == 1:
		reviewed.row = share.rows[0]
		return r.reviewRow(reviewed, share)
	case reviewed.file != nil:
		reviewed.problem = api.PayslipProblemMissingFigures
	case r.isExpected(employee, share):
		reviewed.problem = api.PayslipProblemMissingPerson
	default:
		return nil
	}
	return []item{reviewed}
}

func listDuplicateItems(employeeID uuid.UUID, share *employeeShare) []item {
	var items []item
	if len(share.rows) > 1 {
		for _, row := range share.rows {
			items = append(items, item{problem: api.PayslipProblemDuplicateRow, employeeID: employeeID, row: row})
		}
		return items
	}
	for _, file := range share.files {
		items = append(items, item{problem: api.PayslipProblemDuplicateFile, employeeID: employeeID, file: file})
	}
	return items
}

// isExpected reports whether a payroll table should include the employee.
func (r *reviewer) isExpected(employee db.ListPayrollEmployeesRow, share *employeeShare) bool {
	isEmployed := !employee.StartDate.After(r.batch.PeriodEnd)
	if employee.EndDate != nil {
		isEmployed = isEmployed && !employee.EndDate.Before(r.batch.PeriodStart)
	} else {
		isEmployed = isEmployed && employee.Status != db.EmployeeStatusLeft
	}
	return r.batch.TableFileID != nil && isEmployed && !share.hasDisputedFile &&
		!slices.Contains(r.batch.SkippedEmployeeIds, employee.ID) && len(listDuplicates(share, getBatchDates(r.batch))) == 0
}

func (r *reviewer) reviewRow(reviewed item, share *employeeShare) []item {
	row := reviewed.row
	duplicates := listDuplicates(share, getRowDates(r.batch, row))
	for _, duplicate := range duplicates {
		reviewed.duplicateIDs = append(reviewed.duplicateIDs, duplicate.ID)
	}
	switch {
	case row.CellError != nil:
		reviewed.problem = api.PayslipProblemInvalidRow
	case *row.GrossMinor-*row.DeductionsMinor != *row.NetMinor:
		reviewed.problem = api.PayslipProblemSumMismatch
	case reviewed.file == nil && (share.hasDisputedFile || isTableRowPublished(row, duplicates)):
		return nil
	case reviewed.file == nil:
		reviewed.problem = api.PayslipProblemMissingFile
	default:
		reviewed.suggestedIDs = r.listOtherNamedIDs(reviewed.file, reviewed.employeeID)
		reviewed.problem = checkText(reviewed)
	}
	if reviewed.problem == "" && len(duplicates) > 0 && row.DuplicateAction == "" {
		reviewed.problem = api.PayslipProblemAlreadyPublished
	}
	return []item{reviewed}
}

// checkText returns the problem of an item's PDF, or "".
func checkText(reviewed item) api.PayslipProblem {
	file, netMinor := reviewed.file, *reviewed.row.NetMinor
	switch {
	case file.ConfirmedEmployeeID != nil && *file.ConfirmedEmployeeID == reviewed.employeeID && *file.ConfirmedNetMinor == netMinor:
		return ""
	case !file.HasText:
		return api.PayslipProblemNoText
	case len(reviewed.suggestedIDs) > 0:
		return api.PayslipProblemOtherEmployee
	case !mentionsEmployee(file, reviewed.employeeID):
		return api.PayslipProblemNameNotFound
	case !(payslipmatch.TextFacts{Amounts: file.Amounts}).ContainsAmount(netMinor, reviewed.row.Currency):
		return api.PayslipProblemNetNotFound
	default:
		return ""
	}
}

func listDuplicates(share *employeeShare, planned payDates) []db.ListPossibleDuplicatePayslipsRow {
	return slices.DeleteFunc(slices.Clone(share.published), func(payslip db.ListPossibleDuplicatePayslipsRow) bool {
		hasSamePeriod := payslip.PeriodStart.Equal(planned.periodStart) && payslip.PeriodEnd.Equal(planned.periodEnd)
		return !hasSamePeriod && !payslip.PayDate.Equal(planned.payDate)
	})
}

// isTableRowPublished lets HR upload a corrected table after publishing a part of it.
func isTableRowPublished(row *db.PayslipBatchRow, duplicates []db.ListPossibleDuplicatePayslipsRow) bool {
	return row.RowNumber > 0 && slices.ContainsFunc(duplicates, func(payslip db.ListPossibleDuplicatePayslipsRow) bool {
		return payslip.GrossMinor == *row.GrossMinor && payslip.NetMinor == *row.NetMinor && payslip.Currency == row.Currency
	})
}
