package employee

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/auth"
	"staffnook/server/internal/db"
	"staffnook/server/internal/leave"
	"staffnook/server/internal/postgres"
)

var (
	errNotInvited = apperror.Conflict("not_invited", "employee's status is not invited")
	errHasRecords = apperror.Conflict("employee_has_records", "other records refer to the employee")
)

// InviteEmployee stores an invited employee and mails their invite.
func (h *Handler) InviteEmployee(ctx context.Context, request api.InviteEmployeeRequestObject) (api.InviteEmployeeResponseObject, error) {
	principal, input := access.GetPrincipal(ctx), *request.Body
	var err error
	if input.Employee, err = NormalizeInput(input.Employee); err != nil {
		return nil, err
	}

	var employeeID uuid.UUID
	err = postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		if employeeID, err = createInvitee(ctx, queries, input); err != nil {
			return err
		}
		for _, hook := range h.hooks.AfterInvite {
			if err := hook(ctx, queries, employeeID, input); err != nil {
				return err
			}
		}
		if err := auth.IssueInvites(ctx, queries, employeeID); err != nil {
			return err
		}
		return audit.Record(ctx, queries, principal, audit.Entry{
			Action: "employee.invited", EmployeeID: &employeeID, Details: map[string]string{"role": string(input.Employee.Role)},
		})
	})
	if err != nil {
		return nil, err
	}
	h.mailer.Flush()
	h.publishChange(ctx, input.Employee.ManagerID)
	detail, err := h.loadDetail(ctx, employeeID)
	return api.InviteEmployee201JSONResponse(detail), err
}

func createInvitee(ctx context.Context, queries *db.Queries, input api.InviteInput) (uuid.UUID, error) {
	principal, details := access.GetPrincipal(ctx), input.Employee
	company, err := LockOrganization(ctx, queries, principal.CompanyID)
	if err != nil {
		return uuid.Nil, err
	}
	if details.ManagerID != nil {
		if err := prepareManager(ctx, queries, *details.ManagerID); err != nil {
			return uuid.Nil, err
		}
	}
	employeeID, err := queries.CreateEmployeeRecord(ctx, db.CreateEmployeeRecordParams{
		CompanyID:         company.ID,
		FullName:          details.FullName,
		Email:             details.Email,
		EmployeeNumber:    details.EmployeeNumber,
		JobTitle:          details.JobTitle,
		Role:              db.EmployeeRole(details.Role),
		Status:            db.EmployeeStatusInvited,
		ManagerID:         details.ManagerID,
		StartDate:         details.StartDate.Time,
		WorkingDays:       slices.Sorted(slices.Values(input.WorkingDays)),
		HolidayCalendarID: input.HolidayCalendarID,
		Locale:            string(details.Locale),
	})
	if err != nil {
		return uuid.Nil, ExplainWriteError(err)
	}
	return employeeID, createAllowance(ctx, queries, company, employeeID, input)
}

func createAllowance(ctx context.Context, queries *db.Queries, company db.Company, employeeID uuid.UUID, input api.InviteInput) error {
	year, halfDays := SuggestHalfDays(company, input.Employee.StartDate.Time, int32(len(input.WorkingDays)), access.GetPrincipal(ctx).Today)
	if input.EntitledDays != nil {
		halfDays = leave.ToHalfDays(*input.EntitledDays)
	}
	// An employee without a row of their own follows later changes of the default.
	if halfDays == company.DefaultEntitledHalfDays {
		return nil
	}
	err := queries.CreateJoinerAllowance(ctx, db.CreateJoinerAllowanceParams{
		CompanyID: company.ID, EmployeeID: employeeID, YearStart: year.Start, EntitledHalfDays: halfDays,
	})
	if err != nil {
		return fmt.Errorf("create allowance: %w", err)
	}
	return nil
}

// ResendInvite mails a new invite, which replaces any earlier one.
func (h *Handler) ResendInvite(ctx context.Context, request api.ResendInviteRequestObject) (api.ResendInviteResponseObject, error) {
	err := h.changeInvitee(ctx, request.ID, "employee.invite_sent", func(queries *db.Queries) error {
		return auth.IssueInvites(ctx, queries, request.ID)
	})
	if err != nil {
		return nil, err
	}
	h.mailer.Flush()
	detail, err := h.loadDetail(ctx, request.ID)
	return api.ResendInvite200JSONResponse(detail), err
}

// RevokeInvite invalidates the invite and keeps the employee.
func (h *Handler) RevokeInvite(ctx context.Context, request api.RevokeInviteRequestObject) (api.RevokeInviteResponseObject, error) {
	err := h.changeInvitee(ctx, request.ID, "employee.invite_revoked", func(queries *db.Queries) error {
		return auth.RevokeInvites(ctx, queries, request.ID)
	})
	if err != nil {
		return nil, err
	}
	detail, err := h.loadDetail(ctx, request.ID)
	return api.RevokeInvite200JSONResponse(detail), err
}

// DeleteEmployee deletes an employee who never accepted their invite, which frees their email.
func (h *Handler) DeleteEmployee(ctx context.Context, request api.DeleteEmployeeRequestObject) (api.DeleteEmployeeResponseObject, error) {
	companyID := access.GetPrincipal(ctx).CompanyID
	err := h.changeInvitee(ctx, request.ID, "employee.deleted", func(queries *db.Queries) error {
		if err := queries.DeleteEmployeeAllowances(ctx, db.DeleteEmployeeAllowancesParams{CompanyID: companyID, EmployeeID: request.ID}); err != nil {
			return fmt.Errorf("delete allowances: %w", err)
		}
		return queries.DeleteEmployeeRecord(ctx, db.DeleteEmployeeRecordParams{CompanyID: companyID, ID: request.ID})
	})
	if isForeignKeyViolation(err) {
		return nil, errHasRecords
	}
	return api.DeleteEmployee204Response{}, err
}

func isForeignKeyViolation(err error) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgErr.Code == pgerrcode.ForeignKeyViolation
}

// changeInvitee runs apply if the employee is still invited, and records it as action.
func (h *Handler) changeInvitee(ctx context.Context, employeeID uuid.UUID, action string, apply func(*db.Queries) error) error {
	err := h.changeEmployee(ctx, employeeID, func(queries *db.Queries, employee db.Employee) error {
		if employee.Status != db.EmployeeStatusInvited {
			return errNotInvited
		}
		if err := apply(queries); err != nil {
			return err
		}
		return recordAction(ctx, queries, action, employeeID)
	})
	if err == nil {
		h.publishChange(ctx)
	}
	return err
}
