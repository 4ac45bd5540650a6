package employee

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/auth"
	"staffnook/server/internal/db"
)

var (
	errEmailLocked      = apperror.Invalid("email_locked", "email can only be corrected while the employee is invited").WithField("email")
	errLeaveBeforeStart = apperror.Invalid("leave_before_start", "employee has leave before startDate").WithField("startDate")
)

// UpdateEmployee replaces an employee's details, role and manager.
func (h *Handler) UpdateEmployee(ctx context.Context, request api.UpdateEmployeeRequestObject) (api.UpdateEmployeeResponseObject, error) {
	input, err := NormalizeInput(*request.Body)
	if err != nil {
		return nil, err
	}
	var previousManagerID *uuid.UUID
	err = h.changeEmployee(ctx, request.ID, func(queries *db.Queries, stored db.Employee) error {
		previousManagerID = stored.ManagerID
		if err := h.checkUpdate(ctx, queries, stored, input); err != nil {
			return err
		}
		return writeUpdate(ctx, queries, stored, input)
	})
	if err != nil {
		return nil, err
	}
	h.publishChange(ctx, &request.ID, previousManagerID, input.ManagerID)
	detail, err := h.loadDetail(ctx, request.ID)
	return api.UpdateEmployee200JSONResponse(detail), err
}

func (h *Handler) checkUpdate(ctx context.Context, queries *db.Queries, stored db.Employee, input api.EmployeeInput) error {
	if stored.Status == db.EmployeeStatusLeft {
		return errEmployeeLeft
	}
	if input.Email != stored.Email && stored.Status != db.EmployeeStatusInvited {
		return errEmailLocked
	}
	if input.StartDate.After(stored.StartDate) {
		hasEarlierLeave, err := queries.HasLeaveBefore(ctx, db.HasLeaveBeforeParams{EmployeeID: stored.ID, Date: input.StartDate.Time})
		if err != nil {
			return fmt.Errorf("check for leave before startDate: %w", err)
		}
		if hasEarlierLeave {
			return errLeaveBeforeStart
		}
	}
	if input.Role == api.RoleEmployee {
		if err := requireNoReports(ctx, queries, stored.ID); err != nil {
			return err
		}
	}
	if input.Role != api.RoleHrAdmin {
		return h.checkAdminRemoval(ctx, queries, stored)
	}
	return nil
}

func writeUpdate(ctx context.Context, queries *db.Queries, stored db.Employee, input api.EmployeeInput) error {
	if input.ManagerID != nil && !isEqual(input.ManagerID, stored.ManagerID) {
		if err := prepareNewManager(ctx, queries, stored.ID, *input.ManagerID); err != nil {
			return err
		}
	}
	err := queries.UpdateEmployeeRecord(ctx, db.UpdateEmployeeRecordParams{
		CompanyID:      stored.CompanyID,
		ID:             stored.ID,
		FullName:       input.FullName,
		Email:          input.Email,
		EmployeeNumber: input.EmployeeNumber,
		JobTitle:       input.JobTitle,
		Role:           db.EmployeeRole(input.Role),
		ManagerID:      input.ManagerID,
		StartDate:      input.StartDate.Time,
		Locale:         string(input.Locale),
	})
	if err != nil {
		return ExplainWriteError(err)
	}
	if input.Email != stored.Email {
		if err := auth.RevokeInvites(ctx, queries, stored.ID); err != nil {
			return err
		}
	}
	for _, entry := range listUpdateEntries(stored, input) {
		if err := audit.Record(ctx, queries, access.GetPrincipal(ctx), entry); err != nil {
			return err
		}
	}
	return RequireActiveAdmin(ctx, queries, stored.CompanyID)
}

func prepareNewManager(ctx context.Context, queries *db.Queries, employeeID, managerID uuid.UUID) error {
	isCycle, err := isBelow(ctx, queries, managerID, employeeID)
	if err != nil {
		return err
	}
	if isCycle {
		return errManagerCycle
	}
	return prepareManager(ctx, queries, managerID)
}

func listUpdateEntries(stored db.Employee, input api.EmployeeInput) []audit.Entry {
	var entries []audit.Entry
	if role := db.EmployeeRole(input.Role); role != stored.Role {
		entries = append(entries, BuildRoleEntry(stored.ID, stored.Role, role))
	}
	if !isEqual(input.ManagerID, stored.ManagerID) {
		entries = append(entries, buildManagerEntry(stored.ID, input.ManagerID))
	}
	if input.Email != stored.Email {
		entries = append(entries, audit.Entry{Action: "employee.email_corrected", EmployeeID: &stored.ID})
	}
	hasSameDetails := input.FullName == stored.FullName && string(input.Locale) == stored.Locale &&
		input.StartDate.Equal(stored.StartDate) &&
		isEqual(input.EmployeeNumber, stored.EmployeeNumber) && isEqual(input.JobTitle, stored.JobTitle)
	if !hasSameDetails {
		entries = append(entries, audit.Entry{Action: "employee.details_changed", EmployeeID: &stored.ID})
	}
	return entries
}

func isEqual[Value comparable](first, second *Value) bool {
	if first == nil || second == nil {
		return first == second
	}
	return *first == *second
}
