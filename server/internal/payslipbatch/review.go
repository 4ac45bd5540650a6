package payslipbatch

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"staffnook/server/internal/api"
	"staffnook/server/internal/db"
	"staffnook/server/internal/payslipmatch"
)

const (
	// A PDF that names this many employees is a whole payroll in one file.
	minCombinedNameCount = 5
	// With fewer files, a name in most of them can be a mistake and not a letterhead.
	minLetterheadFileCount = 5
)

// batchContent is everything that a review is derived from.
type batchContent struct {
	batch     db.PayslipBatch
	employees []db.ListPayrollEmployeesRow
	rows      []db.PayslipBatchRow
	files     []db.PayslipBatchFile
	published []db.ListPossibleDuplicatePayslipsRow
}

// item is one line of the review. It is ready to publish if problem is empty.
type item struct {
	problem      api.PayslipProblem
	employeeID   uuid.UUID
	row          *db.PayslipBatchRow
	file         *db.PayslipBatchFile
	suggestedIDs []uuid.UUID
	// duplicateIDs are the employee's published payslips with the same pay date or period.
	duplicateIDs []uuid.UUID
}

// employeeShare is the part of the batch that is matched to one employee.
type employeeShare struct {
	rows      []*db.PayslipBatchRow
	files     []*db.PayslipBatchFile
	published []db.ListPossibleDuplicatePayslipsRow
	// hasDisputedFile is set if a listed file may be theirs, which makes "no PDF" a repetition.
	hasDisputedFile bool
}

type reviewer struct {
	batchContent
	directory     *payslipmatch.Directory
	employeesByID map[uuid.UUID]db.ListPayrollEmployeesRow
	letterheadIDs []uuid.UUID
	shares        map[uuid.UUID]*employeeShare
	items         []item
}

// buildReview pairs rows and files by employee. It returns the problems first, and then the ready items by name.
func buildReview(content batchContent) []item {
	r := reviewer{
		batchContent:  content,
		directory:     buildDirectory(content.employees),
		employeesByID: indexEmployees(content.employees),
		letterheadIDs: findLetterheadIDs(content),
		shares:        map[uuid.UUID]*employeeShare{},
	}
	for _, payslip := range content.published {
		share := r.getShare(payslip.EmployeeID)
		share.published = append(share.published, payslip)
	}
	for index := range content.files {
		r.matchFile(&content.files[index])
	}
	for index := range content.rows {
		r.matchRow(&content.rows[index])
	}
	for _, employee := range content.employees {
		r.items = append(r.items, r.reviewEmployee(employee)...)
	}
	slices.SortStableFunc(r.items, func(a, b item) int { return cmp.Compare(rankItem(a), rankItem(b)) })
	return r.items
}

func rankItem(reviewed item) int {
	switch reviewed.problem {
	case "":
		return 2
	case api.PayslipProblemMissingPerson:
		return 1
	default:
		return 0
	}
}

func (r *reviewer) getShare(employeeID uuid.UUID) *employeeShare {
	if r.shares[employeeID] == nil {
		r.shares[employeeID] = &employeeShare{}
	}
	return r.shares[employeeID]
}

func (r *reviewer) matchRow(row *db.PayslipBatchRow) {
	candidates := r.directory.MatchRow(row.EmployeeNumber, row.Email, row.FullName)
	if row.EmployeeID != nil {
		candidates = []uuid.UUID{*row.EmployeeID}
	}
	switch len(candidates) {
	case 0:
		r.items = append(r.items, item{problem: api.PayslipProblemUnmatchedRow, row: row})
	case 1:
		share := r.getShare(candidates[0])
		share.rows = append(share.rows, row)
	default:
		r.items = append(r.items, item{problem: api.PayslipProblemAmbiguousRow, row: row, suggestedIDs: candidates})
	}
}

func (r *reviewer) matchFile(file *db.PayslipBatchFile) {
	candidates := r.listFileCandidates(file)
	disputed := item{file: file}
	switch {
	case file.ErrorCode != "":
		disputed.problem = api.PayslipProblemRefusedFile
	case len(file.NamedIds) >= minCombinedNameCount:
		disputed.problem = api.PayslipProblemSeveralEmployees
	case len(candidates) == 0:
		disputed.problem, disputed.suggestedIDs = api.PayslipProblemUnmatchedFile, file.HintedIds
	case len(candidates) > 1:
		disputed.problem, disputed.suggestedIDs = api.PayslipProblemAmbiguousFile, candidates
	case !mentionsEmployee(file, candidates[0]) && len(r.listOtherNamedIDs(file, candidates[0])) > 0:
		disputed.problem, disputed.employeeID = api.PayslipProblemWrongEmployee, candidates[0]
		disputed.suggestedIDs = r.listOtherNamedIDs(file, candidates[0])
	default:
		share := r.getShare(candidates[0])
		share.files = append(share.files, file)
		return
	}
	r.items = append(r.items, disputed)
	for _, employeeID := range slices.Concat(candidates, file.NamedIds) {
		r.getShare(employeeID).hasDisputedFile = true
	}
}

// listFileCandidates takes HR's choice, or else the file name. The text decides only where the name does not.
func (r *reviewer) listFileCandidates(file *db.PayslipBatchFile) []uuid.UUID {
	if file.EmployeeID != nil {
		return []uuid.UUID{*file.EmployeeID}
	}
	byName, byText := r.directory.MatchFileName(file.Name), r.listOtherNamedIDs(file, uuid.Nil)
	if len(byName) == 0 || (len(byText) == 1 && slices.Contains(byName, byText[0])) {
		return byText
	}
	return byName
}

func (r *reviewer) listOtherNamedIDs(file *db.PayslipBatchFile, ownerID uuid.UUID) []uuid.UUID {
	return slices.DeleteFunc(slices.Clone(file.NamedIds), func(id uuid.UUID) bool {
		_, isKnown := r.employeesByID[id]
		return !isKnown || id == ownerID || slices.Contains(r.letterheadIDs, id)
	})
}

func mentionsEmployee(file *db.PayslipBatchFile, employeeID uuid.UUID) bool {
	return slices.Contains(file.NamedIds, employeeID) || slices.Contains(file.HintedIds, employeeID)
}

// findLetterheadIDs returns the HR admins whom most files name, as their contact person.
func findLetterheadIDs(content batchContent) []uuid.UUID {
	fileCountsByEmployee := map[uuid.UUID]int{}
	for _, file := range content.files {
		for _, id := range file.NamedIds {
			fileCountsByEmployee[id]++
		}
	}
	var ids []uuid.UUID
	for _, employee := range content.employees {
		fileCount := fileCountsByEmployee[employee.ID]
		if employee.Role == db.EmployeeRoleHrAdmin && fileCount >= minLetterheadFileCount && fileCount > len(content.files)/2 {
			ids = append(ids, employee.ID)
		}
	}
	return ids
}
