package allowance

import (
	"context"
	"fmt"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/leave"
)

// CarryOverAllowances carries from the previous leave year only: the days of a year that has not ended
// could be carried and then still be taken. It replaces carried days instead of adding to them.
func (h *Handler) CarryOverAllowances(ctx context.Context, request api.CarryOverAllowancesRequestObject) (api.CarryOverAllowancesResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	company, err := h.queries.GetCompany(ctx, principal.CompanyID)
	if err != nil {
		return nil, fmt.Errorf("get company: %w", err)
	}
	year, limitDays := resolveYear(principal, nil), leave.ToDays(company.CarryOverLimitHalfDays)
	isFirstYear := !dates.FromInstant(company.CreatedAt, principal.Location).Before(year.Start)

	changes, err := h.runBulkChange(ctx, bulkChange{
		year: year, isPreview: request.Params.Preview,
		action: "allowance.carried_over", details: map[string]string{"limitDays": leave.FormatDays(limitDays)},
		calculate: func(current yearAllowance, previous *yearAllowance) (int32, int32) {
			// The year before a company's set-up looks unused only because nobody has entered it.
			if previous == nil || (isFirstYear && !hasRecords(previous)) {
				return current.EntitledHalfDays, current.CarriedHalfDays
			}
			return current.EntitledHalfDays, min(max(previous.RemainingHalfDays, 0), company.CarryOverLimitHalfDays)
		},
	})
	changes.LimitDays = &limitDays
	return api.CarryOverAllowances200JSONResponse(changes), err
}

func hasRecords(allowance *yearAllowance) bool {
	return allowance.HasStoredAllowance || allowance.TakenHalfDays+allowance.PendingHalfDays > 0
}
