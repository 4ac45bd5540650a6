package allowance

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strconv"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/leave"
	"staffnook/server/internal/postgres"
)

const maxListedChanges = 200

// yearAllowance is one employee's balance in one leave year.
type yearAllowance = db.ListYearAllowancesRow

// A bulkChange rewrites the allowances of all current employees in one leave year.
type bulkChange struct {
	year      leave.Year
	isPreview bool
	// action and details are those of the audit entry.
	action  string
	details map[string]string
	// calculate returns an employee's new figures. previous is nil if they were not employed in the year before.
	calculate func(current yearAllowance, previous *yearAllowance) (entitledHalfDays, carriedHalfDays int32)
}

// runBulkChange stores only the allowances that differ, so a second run changes nothing.
func (h *Handler) runBulkChange(ctx context.Context, change bulkChange) (api.AllowanceChangeList, error) {
	principal := access.GetPrincipal(ctx)
	var items []api.AllowanceChange
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) (err error) {
		if !change.isPreview {
			if err := queries.LockCurrentEmployees(ctx, principal.CompanyID); err != nil {
				return fmt.Errorf("lock employees: %w", err)
			}
		}
		var params db.SetAllowancesParams
		if params, items, err = planBulkChange(ctx, queries, change); err != nil || change.isPreview || len(items) == 0 {
			return err
		}
		if err := queries.SetAllowances(ctx, params); err != nil {
			return fmt.Errorf("set allowances: %w", err)
		}
		change.details["yearStart"], change.details["employeeCount"] = dates.Format(change.year.Start), strconv.Itoa(len(items))
		return audit.Record(ctx, queries, principal, audit.Entry{Action: change.action, Details: change.details})
	})
	if err != nil {
		return api.AllowanceChangeList{}, err
	}
	if !change.isPreview && len(items) > 0 {
		leave.PublishCompanyChange(ctx, h.publisher, principal.CompanyID)
	}
	return summarizeChanges(items), nil
}

func planBulkChange(ctx context.Context, queries *db.Queries, change bulkChange) (db.SetAllowancesParams, []api.AllowanceChange, error) {
	params := db.SetAllowancesParams{CompanyID: access.GetPrincipal(ctx).CompanyID, YearStart: change.year.Start}
	currentRows, err := listYearAllowances(ctx, queries, change.year)
	if err != nil {
		return params, nil, err
	}
	previousRows, err := listYearAllowances(ctx, queries, change.year.AddYears(-1))
	if err != nil {
		return params, nil, err
	}
	previousByID := make(map[uuid.UUID]*yearAllowance, len(previousRows))
	for _, previous := range previousRows {
		previousByID[previous.ID] = &previous
	}

	items := []api.AllowanceChange{}
	for _, current := range currentRows {
		entitled, carried := change.calculate(current, previousByID[current.ID])
		if current.Status == db.EmployeeStatusLeft || (entitled == current.EntitledHalfDays && carried == current.CarriedHalfDays) {
			continue
		}
		params.EmployeeIds = append(params.EmployeeIds, current.ID)
		params.EntitledHalfDays = append(params.EntitledHalfDays, entitled)
		params.CarriedHalfDays = append(params.CarriedHalfDays, carried)
		items = append(items, describeChange(current, previousByID[current.ID], entitled, carried))
	}
	return params, items, nil
}

// describeChange reports the one figure that a bulk change alters.
func describeChange(current yearAllowance, previous *yearAllowance, entitled, carried int32) api.AllowanceChange {
	item := api.AllowanceChange{
		Employee:      api.EmployeeRef{ID: current.ID, FullName: current.FullName},
		PreviousDays:  leave.ToDays(current.EntitledHalfDays),
		Days:          leave.ToDays(entitled),
		RemainingDays: leave.ToDays(current.RemainingHalfDays + entitled + carried - current.EntitledHalfDays - current.CarriedHalfDays),
	}
	if carried != current.CarriedHalfDays {
		item.PreviousDays, item.Days = leave.ToDays(current.CarriedHalfDays), leave.ToDays(carried)
		item.UnusedDays = new(leave.ToDays(previous.RemainingHalfDays))
	}
	return item
}

func summarizeChanges(items []api.AllowanceChange) api.AllowanceChangeList {
	slices.SortStableFunc(items, func(a, b api.AllowanceChange) int {
		return cmp.Compare(min(a.RemainingDays, 0), min(b.RemainingDays, 0))
	})
	list := api.AllowanceChangeList{EmployeeCount: len(items), Items: items[:min(len(items), maxListedChanges)]}
	for _, item := range items {
		if item.RemainingDays < 0 {
			list.OverdrawnCount++
		}
	}
	return list
}

func listYearAllowances(ctx context.Context, queries *db.Queries, year leave.Year) ([]yearAllowance, error) {
	principal := access.GetPrincipal(ctx)
	rows, err := queries.ListYearAllowances(ctx, db.ListYearAllowancesParams{
		CompanyID: principal.CompanyID, YearStart: year.Start, YearEnd: year.End, Today: principal.Today,
	})
	if err != nil {
		return nil, fmt.Errorf("list allowances of %s: %w", dates.Format(year.Start), err)
	}
	return rows, nil
}
