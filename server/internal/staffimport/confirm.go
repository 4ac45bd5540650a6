package staffimport

import (
	"context"
	"encoding/json"
	"fmt"
	"strconv"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/auth"
	"staffnook/server/internal/db"
	"staffnook/server/internal/employee"
	"staffnook/server/internal/events"
	"staffnook/server/internal/leave"
	"staffnook/server/internal/postgres"
)

var errPreviewOutdated = apperror.Conflict("import_changed", "fingerprint is not that of the current preview")

// ConfirmStaffImport writes the preview in one transaction, with a fixed number of statements.
func (h *Handler) ConfirmStaffImport(ctx context.Context, request api.ConfirmStaffImportRequestObject) (api.ConfirmStaffImportResponseObject, error) {
	admin := access.GetPrincipal(ctx)
	d, err := h.loadReadyDraft(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	var grouped results
	err = postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		if _, err := employee.LockOrganization(ctx, queries, admin.CompanyID); err != nil {
			return err
		}
		p, err := buildPlan(ctx, queries, d)
		if err != nil {
			return err
		}
		grouped = p.groupByOutcome()
		if grouped.calculateFingerprint() != request.Body.Fingerprint {
			return errPreviewOutdated
		}
		if len(grouped[api.StaffImportOutcomeInvalid]) > 0 {
			return errNotReady
		}
		if err := queries.DeleteStaffImport(ctx, request.ID); err != nil {
			return fmt.Errorf("delete staff import: %w", err)
		}
		return writeImport(ctx, queries, grouped)
	})
	if err != nil {
		return nil, err
	}
	h.publishImport(ctx, grouped)
	return api.ConfirmStaffImport200JSONResponse{
		AddedCount: len(grouped[api.StaffImportOutcomeAdded]), ChangedCount: len(grouped[api.StaffImportOutcomeChanged]),
	}, nil
}

func writeImport(ctx context.Context, queries *db.Queries, grouped results) error {
	admin := access.GetPrincipal(ctx)
	writes := grouped.listWrites()
	if len(writes) == 0 {
		return nil
	}
	people := make([]person, len(writes))
	allowances := db.UpsertImportedAllowancesParams{CompanyID: admin.CompanyID}
	for index, write := range writes {
		people[index] = write.planned
		// An employee without a row of their own follows later changes of the default.
		if write.plannedAllowance != write.storedAllowance {
			allowances.EmployeeIds = append(allowances.EmployeeIds, write.planned.ID)
			allowances.YearStarts = append(allowances.YearStarts, write.allowanceYearStart)
			allowances.EntitledHalfDays = append(allowances.EntitledHalfDays, write.plannedAllowance.entitledHalfDays)
			allowances.CarriedHalfDays = append(allowances.CarriedHalfDays, write.plannedAllowance.carriedHalfDays)
		}
	}
	if err := prepareLargeImport(ctx, queries, grouped[api.StaffImportOutcomeAdded]); err != nil {
		return err
	}
	if err := upsertPeople(ctx, queries, people); err != nil {
		return err
	}
	if err := queries.UpsertImportedAllowances(ctx, allowances); err != nil {
		return fmt.Errorf("write allowances: %w", err)
	}
	addedIDs := listEmployeeIDs(grouped[api.StaffImportOutcomeAdded])
	if err := queries.CreateImportedEmployees(ctx, db.CreateImportedEmployeesParams{CompanyID: admin.CompanyID, EmployeeIds: addedIDs}); err != nil {
		return fmt.Errorf("mark employees as uninvited: %w", err)
	}
	if _, err := recountLeave(ctx, queries, grouped.filterChanged(scheduleFields...)); err != nil {
		return err
	}
	return audit.RecordAll(ctx, queries, admin, listAuditEntries(grouped))
}

// prepareLargeImport stores the new employees without managers and refreshes the table's statistics.
// With those of a small company, each foreign key check on (company_id, id) reads all of its employees,
// and the import takes quadratic time.
func prepareLargeImport(ctx context.Context, queries *db.Queries, added []result) error {
	const minAddedCount = 500
	if len(added) < minAddedCount {
		return nil
	}
	people := make([]person, len(added))
	for index, addition := range added {
		people[index] = addition.planned
		people[index].ManagerID = nil
	}
	if err := upsertPeople(ctx, queries, people); err != nil {
		return err
	}
	if err := queries.AnalyzeEmployees(ctx); err != nil {
		return fmt.Errorf("analyze employees: %w", err)
	}
	return nil
}

func upsertPeople(ctx context.Context, queries *db.Queries, people []person) error {
	records, err := json.Marshal(people)
	if err != nil {
		return fmt.Errorf("encode employees: %w", err)
	}
	err = queries.UpsertImportedEmployees(ctx, db.UpsertImportedEmployeesParams{CompanyID: access.GetPrincipal(ctx).CompanyID, Records: records})
	if err != nil {
		return employee.ExplainWriteError(err)
	}
	return nil
}

var scheduleFields = []api.StaffField{api.StaffFieldWorkingDays, api.StaffFieldHolidayCalendar}

// previewRecount applies only the schedule changes, and rolls them back. It returns nil if no request would change.
func (h *Handler) previewRecount(ctx context.Context, grouped results) (recount *api.LeaveRecount, err error) {
	rescheduled := grouped.filterChanged(scheduleFields...)
	if len(rescheduled) == 0 {
		return nil, nil
	}
	people := make([]person, len(rescheduled))
	for index, change := range rescheduled {
		people[index] = *change.stored
		people[index].WorkingDays, people[index].HolidayCalendarID = change.planned.WorkingDays, change.planned.HolidayCalendarID
	}
	err = postgres.RunOrPreview(ctx, h.pool, true, func(queries *db.Queries) error {
		if _, err := employee.LockOrganization(ctx, queries, access.GetPrincipal(ctx).CompanyID); err != nil {
			return err
		}
		if err := upsertPeople(ctx, queries, people); err != nil {
			return err
		}
		result, err := recountLeave(ctx, queries, rescheduled)
		if result.RequestCount > 0 {
			recount = &result
		}
		return err
	})
	return recount, err
}

func recountLeave(ctx context.Context, queries *db.Queries, rescheduled []result) (api.LeaveRecount, error) {
	admin := access.GetPrincipal(ctx)
	return leave.RecountEmployees(ctx, queries, leave.EmployeeChange{CompanyID: admin.CompanyID, Today: admin.Today, EmployeeIDs: listEmployeeIDs(rescheduled)})
}

func (h *Handler) publishImport(ctx context.Context, grouped results) {
	companyID := access.GetPrincipal(ctx).CompanyID
	h.publisher.Publish(ctx, companyID, events.Audience{HRAdmins: true}, eventTopic, employee.Topic)
	h.publisher.PublishDirectoryChange(ctx, companyID)
	if len(grouped[api.StaffImportOutcomeChanged]) > 0 {
		leave.PublishCompanyChange(ctx, h.publisher, companyID)
	}
	if reassigned := grouped.filterChanged(api.StaffFieldRole, api.StaffFieldManager); len(reassigned) > 0 {
		h.publisher.Disconnect(ctx, companyID, listEmployeeIDs(reassigned)...)
	}
}

// InviteImportedStaff mails an invite to each imported employee who has had none.
func (h *Handler) InviteImportedStaff(ctx context.Context, _ api.InviteImportedStaffRequestObject) (api.InviteImportedStaffResponseObject, error) {
	admin := access.GetPrincipal(ctx)
	var employeeIDs []uuid.UUID
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) (err error) {
		if employeeIDs, err = queries.ClaimUninvitedEmployees(ctx, admin.CompanyID); err != nil {
			return fmt.Errorf("claim uninvited employees: %w", err)
		}
		if len(employeeIDs) == 0 {
			return nil
		}
		if err := auth.IssueInvites(ctx, queries, employeeIDs...); err != nil {
			return err
		}
		return audit.Record(ctx, queries, admin, audit.Entry{Action: "staff.invited", Details: map[string]string{"count": strconv.Itoa(len(employeeIDs))}})
	})
	if err != nil {
		return nil, err
	}
	h.publisher.Publish(ctx, admin.CompanyID, events.Audience{HRAdmins: true}, eventTopic, employee.Topic)
	return api.InviteImportedStaff200JSONResponse{InvitedCount: len(employeeIDs)}, nil
}

// filterChanged returns the stored employees for whom any of fields changes.
func (r results) filterChanged(fields ...api.StaffField) []result {
	var matches []result
	for _, change := range r[api.StaffImportOutcomeChanged] {
		if change.hasChanged(fields...) {
			matches = append(matches, change)
		}
	}
	return matches
}

func listEmployeeIDs(group []result) []uuid.UUID {
	ids := make([]uuid.UUID, len(group))
	for index, r := range group {
		ids[index] = r.planned.ID
	}
	return ids
}
