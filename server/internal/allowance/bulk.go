package allowance

import (
	"context"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/leave"
)

// SetAllowancesInBulk sets entitled days by a rule, and keeps carried days.
func (h *Handler) SetAllowancesInBulk(ctx context.Context, request api.SetAllowancesInBulkRequestObject) (api.SetAllowancesInBulkResponseObject, error) {
	input, year := *request.Body, resolveYear(access.GetPrincipal(ctx), request.Params.YearStart)
	details := map[string]string{"rule": string(input.Rule)}
	if input.Rule != api.BulkAllowanceRulePreviousYear {
		if input.EntitledDays == nil {
			return nil, apperror.InvalidField("entitledDays", "required")
		}
		details["entitledDays"] = leave.FormatDays(*input.EntitledDays)
	}
	if input.Rule == api.BulkAllowanceRuleMatching && input.CurrentDays == nil {
		return nil, apperror.InvalidField("currentDays", "required")
	}

	changes, err := h.runBulkChange(ctx, bulkChange{
		year: year, isPreview: request.Params.Preview, action: "allowance.bulk_changed", details: details,
		calculate: func(current yearAllowance, previous *yearAllowance) (int32, int32) {
			return calculateEntitledHalfDays(input, year, current, previous), current.CarriedHalfDays
		},
	})
	return api.SetAllowancesInBulk200JSONResponse(changes), err
}

func calculateEntitledHalfDays(input api.BulkAllowanceInput, year leave.Year, current yearAllowance, previous *yearAllowance) int32 {
	switch input.Rule {
	case api.BulkAllowanceRuleEveryone, api.BulkAllowanceRuleJoiners:
		if input.Rule == api.BulkAllowanceRuleEveryone || !current.StartDate.Before(year.Start) {
			fullYearHalfDays := leave.ScaleToWorkingWeek(leave.ToHalfDays(*input.EntitledDays), current.WorkingDayCount)
			return leave.CalculateProRataHalfDays(fullYearHalfDays, year, current.StartDate, current.EndDate)
		}
	case api.BulkAllowanceRuleMatching:
		if current.EntitledHalfDays == leave.ToHalfDays(*input.CurrentDays) {
			return leave.ToHalfDays(*input.EntitledDays)
		}
	case api.BulkAllowanceRulePreviousYear:
		// A joiner's figure was pro rata, and would be too low for a whole year.
		if previous != nil && !current.StartDate.After(year.AddYears(-1).Start) {
			return previous.EntitledHalfDays
		}
	}
	return current.EntitledHalfDays
}
