package employee

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/auth"
	"staffnook/server/internal/db"
	"staffnook/server/internal/postgres"
	"staffnook/server/internal/text"
)

var (
	errNameRequired        = apperror.InvalidField("fullName", "required")
	errInvalidEmail        = apperror.Invalid("invalid_email", "email is not an email address").WithField("email")
	errEmailTaken          = apperror.Invalid("email_taken", "email belongs to another employee").WithField("email")
	errEmployeeNumberTaken = apperror.Invalid("employee_number_taken", "employeeNumber belongs to another employee").WithField("employeeNumber")
	errCalendarUnavailable = apperror.Invalid("calendar_unavailable", "holidayCalendarId names no calendar of the company")
	errManagerUnavailable  = apperror.Invalid("manager_unavailable", "manager is not a current employee of the company")
	errManagerCycle        = apperror.Invalid("manager_cycle", "manager is the employee or reports to them")
	errHasReports          = apperror.Invalid("has_reports", "role must be manager or hr_admin while the employee has reports")
	errLastAdmin           = apperror.Invalid("last_admin", "company would have no active HR admin")
	errEmployeeLeft        = apperror.Conflict("employee_left", "employee has left")
)

// LockOrganization serialises changes to the company's roles, managers and statuses until the
// transaction of queries ends. Take it before any employee lock. It does not block reads or bookings.
func LockOrganization(ctx context.Context, queries *db.Queries, companyID uuid.UUID) (db.Company, error) {
	company, err := queries.LockOrganization(ctx, companyID)
	if err != nil {
		return company, fmt.Errorf("lock organization: %w", err)
	}
	return company, nil
}

// NormalizeInput returns input as it is stored, or the error of its first invalid field.
func NormalizeInput(input api.EmployeeInput) (api.EmployeeInput, error) {
	input.FullName = strings.Join(strings.Fields(input.FullName), " ")
	input.Email = auth.NormalizeEmail(input.Email)
	input.EmployeeNumber = trimOptional(input.EmployeeNumber)
	input.JobTitle = trimOptional(input.JobTitle)
	if input.FullName == "" {
		return input, errNameRequired
	}
	if !auth.IsValidEmail(input.Email) {
		return input, errInvalidEmail
	}
	return input, nil
}

func trimOptional(value *string) *string {
	if value == nil {
		return nil
	}
	return text.TrimToNil(*value)
}

// ExplainWriteError turns a violated constraint of the employees table into the refusal that names its field.
func ExplainWriteError(err error) error {
	switch {
	case postgres.IsConstraintViolation(err, "employees_email_key"):
		return errEmailTaken
	case postgres.IsConstraintViolation(err, "employees_company_id_employee_number_key"):
		return errEmployeeNumberTaken
	case postgres.IsConstraintViolation(err, "employees_company_id_holiday_calendar_id_fkey"):
		return errCalendarUnavailable
	default:
		return fmt.Errorf("write employee: %w", err)
	}
}

// RequireActiveAdmin refuses a change, already written in the transaction of queries, that leaves
// the company without an HR admin who can sign in.
func RequireActiveAdmin(ctx context.Context, queries *db.Queries, companyID uuid.UUID) error {
	hasAdmin, err := queries.HasActiveHRAdmin(ctx, companyID)
	if err != nil {
		return fmt.Errorf("check for an active HR admin: %w", err)
	}
	if !hasAdmin {
		return errLastAdmin
	}
	return nil
}

// prepareManager checks that managerID can take reports, and gives them the manager role if they lack it.
func prepareManager(ctx context.Context, queries *db.Queries, managerID uuid.UUID) error {
	principal := access.GetPrincipal(ctx)
	manager, err := queries.LockEmployeeRecord(ctx, db.LockEmployeeRecordParams{CompanyID: principal.CompanyID, ID: managerID})
	if postgres.IsNoRows(err) || manager.Status == db.EmployeeStatusLeft {
		return errManagerUnavailable
	}
	if err != nil {
		return fmt.Errorf("lock manager: %w", err)
	}
	if manager.Role != db.EmployeeRoleEmployee {
		return nil
	}
	err = queries.SetEmployeeRole(ctx, db.SetEmployeeRoleParams{CompanyID: principal.CompanyID, ID: managerID, Role: db.EmployeeRoleManager})
	if err != nil {
		return fmt.Errorf("promote manager: %w", err)
	}
	return audit.Record(ctx, queries, principal, BuildRoleEntry(manager.ID, manager.Role, db.EmployeeRoleManager))
}

// isBelow reports whether employeeID is ancestorID or reports to them at any depth.
func isBelow(ctx context.Context, queries *db.Queries, employeeID, ancestorID uuid.UUID) (bool, error) {
	isInChain, err := queries.IsEmployeeBelow(ctx, db.IsEmployeeBelowParams{EmployeeID: employeeID, AncestorID: ancestorID})
	if err != nil {
		return false, fmt.Errorf("walk manager chain: %w", err)
	}
	return isInChain, nil
}

func requireNoReports(ctx context.Context, queries *db.Queries, employeeID uuid.UUID) error {
	hasReports, err := queries.HasCurrentReports(ctx, employeeID)
	if err != nil {
		return fmt.Errorf("check for reports: %w", err)
	}
	if hasReports {
		return errHasReports
	}
	return nil
}

func (h *Handler) checkAdminRemoval(ctx context.Context, queries *db.Queries, employee db.Employee) error {
	if employee.Role != db.EmployeeRoleHrAdmin {
		return nil
	}
	for _, check := range h.hooks.BeforeAdminRemoval {
		if err := check(ctx, queries, employee); err != nil {
			return err
		}
	}
	return nil
}

func recordAction(ctx context.Context, queries *db.Queries, action string, employeeID uuid.UUID) error {
	return audit.Record(ctx, queries, access.GetPrincipal(ctx), audit.Entry{Action: action, EmployeeID: &employeeID})
}

// BuildRoleEntry returns the audit entry of a change of role.
func BuildRoleEntry(employeeID uuid.UUID, previousRole, role db.EmployeeRole) audit.Entry {
	return audit.Entry{
		Action:     "employee.role_changed",
		EmployeeID: &employeeID,
		Details:    map[string]string{"previousRole": string(previousRole), "role": string(role)},
	}
}

func buildManagerEntry(employeeID uuid.UUID, managerID *uuid.UUID) audit.Entry {
	if managerID == nil {
		return audit.Entry{Action: "employee.manager_removed", EmployeeID: &employeeID}
	}
	return audit.Entry{Action: "employee.manager_changed", EmployeeID: &employeeID, RecordID: managerID}
}
