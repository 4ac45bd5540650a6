package company

import (
	"context"
	"encoding/json"
	"fmt"
	"strconv"
	"time"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/leave"
	"staffnook/server/internal/postgres"
)

var (
	errLeaveYearLocked = apperror.Invalid("leave_year_locked", "leaveYearStartMonth cannot change once leave or an allowance is stored").
				WithField("leaveYearStartMonth")
	errDefaultBelowBooked = apperror.Invalid("default_below_booked", "employees on the default allowance have booked more than defaultEntitledDays").
				WithField("defaultEntitledDays")
)

// GetCompanySettings returns the settings of the caller's company.
func (h *Handler) GetCompanySettings(ctx context.Context, _ api.GetCompanySettingsRequestObject) (api.GetCompanySettingsResponseObject, error) {
	settings, err := h.loadSettings(ctx)
	return api.GetCompanySettings200JSONResponse(settings), err
}

func (h *Handler) loadSettings(ctx context.Context) (api.CompanySettings, error) {
	row, err := h.queries.GetCompanySettings(ctx, access.GetPrincipal(ctx).CompanyID)
	if err != nil {
		return api.CompanySettings{}, fmt.Errorf("get company settings: %w", err)
	}
	settings := api.CompanySettings{
		TimeZone:            row.Company.TimeZone,
		CurrencyDefault:     row.Company.CurrencyDefault,
		LeaveYearStartMonth: row.Company.LeaveYearStartMonth,
		DefaultEntitledDays: leave.ToDays(row.Company.DefaultEntitledHalfDays),
		CarryOverLimitDays:  leave.ToDays(row.Company.CarryOverLimitHalfDays),
		IsLeaveYearLocked:   row.HasLeaveRecords,
	}
	if err := json.Unmarshal(row.HolidayCalendars, &settings.HolidayCalendars); err != nil {
		return settings, fmt.Errorf("decode holiday calendars: %w", err)
	}
	return settings, nil
}

// UpdateCompanySettings replaces the settings, unless that would make a stored balance wrong.
func (h *Handler) UpdateCompanySettings(ctx context.Context, request api.UpdateCompanySettingsRequestObject) (api.UpdateCompanySettingsResponseObject, error) {
	principal, input := access.GetPrincipal(ctx), *request.Body
	if err := ValidateRegionalSettings(ctx, h.queries, input.TimeZone, input.CurrencyDefault); err != nil {
		return nil, err
	}
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		return writeSettings(ctx, queries, principal, input)
	})
	if err != nil {
		return nil, err
	}
	h.publisher.Publish(ctx, principal.CompanyID, events.Audience{Everyone: true}, Topic, leave.Topic)
	settings, err := h.loadSettings(ctx)
	return api.UpdateCompanySettings200JSONResponse(settings), err
}

func writeSettings(ctx context.Context, queries *db.Queries, principal *access.Principal, input api.CompanySettingsInput) error {
	if err := queries.LockCompanySettings(ctx, principal.CompanyID); err != nil {
		return fmt.Errorf("lock company: %w", err)
	}
	stored, err := queries.GetCompanySettings(ctx, principal.CompanyID)
	if err != nil {
		return fmt.Errorf("get company settings: %w", err)
	}
	previous := stored.Company
	if input.LeaveYearStartMonth != previous.LeaveYearStartMonth && stored.HasLeaveRecords {
		return errLeaveYearLocked
	}
	err = queries.UpdateCompanySettings(ctx, db.UpdateCompanySettingsParams{
		ID:                      previous.ID,
		TimeZone:                input.TimeZone,
		CurrencyDefault:         input.CurrencyDefault,
		LeaveYearStartMonth:     input.LeaveYearStartMonth,
		DefaultEntitledHalfDays: leave.ToHalfDays(input.DefaultEntitledDays),
		CarryOverLimitHalfDays:  leave.ToHalfDays(input.CarryOverLimitDays),
	})
	if err != nil {
		return fmt.Errorf("update company settings: %w", err)
	}
	if input.DefaultEntitledDays != leave.ToDays(previous.DefaultEntitledHalfDays) {
		if err := protectBalances(ctx, queries, previous, input, principal.Today); err != nil {
			return err
		}
	}
	for _, entry := range listSettingsEntries(previous, input) {
		if err := audit.Record(ctx, queries, principal, entry); err != nil {
			return err
		}
	}
	return nil
}

// protectBalances keeps the previous default for the leave years before the new one applies, and
// refuses a default below what has been booked since.
func protectBalances(ctx context.Context, queries *db.Queries, previous db.Company, input api.CompanySettingsInput, today time.Time) error {
	firstYear := leave.FindYear(today, time.Month(input.LeaveYearStartMonth))
	if input.DefaultAppliesFrom == api.CompanySettingsInputDefaultAppliesFromNextYear {
		firstYear = firstYear.AddYears(1)
	}
	err := queries.StoreDefaultAllowances(ctx, db.StoreDefaultAllowancesParams{
		CompanyID: previous.ID, EffectiveDate: firstYear.Start, EntitledHalfDays: previous.DefaultEntitledHalfDays,
	})
	if err != nil {
		return fmt.Errorf("store previous default allowance: %w", err)
	}
	if input.DefaultEntitledDays > leave.ToDays(previous.DefaultEntitledHalfDays) {
		return nil
	}
	employeeCount, err := queries.CountEmployeesOverDefault(ctx, db.CountEmployeesOverDefaultParams{
		CompanyID:       previous.ID,
		StartMonth:      input.LeaveYearStartMonth,
		EffectiveDate:   firstYear.Start,
		DefaultHalfDays: leave.ToHalfDays(input.DefaultEntitledDays),
	})
	if err != nil {
		return fmt.Errorf("count employees over the default allowance: %w", err)
	}
	if employeeCount > 0 {
		return errDefaultBelowBooked
	}
	return nil
}

func listSettingsEntries(previous db.Company, input api.CompanySettingsInput) []audit.Entry {
	var entries []audit.Entry
	addIfChanged := func(action, previousKey, key, previousValue, value string) {
		if previousValue != value {
			entries = append(entries, audit.Entry{Action: action, Details: map[string]string{previousKey: previousValue, key: value}})
		}
	}
	addIfChanged("company.time_zone_changed", "previousValue", "value", previous.TimeZone, input.TimeZone)
	addIfChanged("company.currency_changed", "previousValue", "value", previous.CurrencyDefault, input.CurrencyDefault)
	addIfChanged("company.leave_year_changed", "previousMonth", "month",
		strconv.Itoa(int(previous.LeaveYearStartMonth)), strconv.Itoa(int(input.LeaveYearStartMonth)))
	addIfChanged("company.default_allowance_changed", "previousDays", "days",
		leave.FormatDays(leave.ToDays(previous.DefaultEntitledHalfDays)), leave.FormatDays(input.DefaultEntitledDays))
	addIfChanged("company.carry_over_limit_changed", "previousDays", "days",
		leave.FormatDays(leave.ToDays(previous.CarryOverLimitHalfDays)), leave.FormatDays(input.CarryOverLimitDays))
	return entries
}
