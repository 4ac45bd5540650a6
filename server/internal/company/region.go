package company

import (
	"context"
	"fmt"
	"slices"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/currency"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/postgres"
)

// ValidateRegionalSettings refuses a timeZone that is not an IANA name, and a currencyCode that is not in ISO 4217.
// Queries also convert times, so a zone that only Go knows would make Home and the reminder job fail.
func ValidateRegionalSettings(ctx context.Context, queries *db.Queries, timeZone, currencyCode string) error {
	err := queries.CheckTimeZone(ctx, timeZone)
	if err != nil && !postgres.IsInvalidParameter(err) {
		return fmt.Errorf("check time zone: %w", err)
	}
	if err != nil || !isValidTimeZone(timeZone) {
		return apperror.InvalidField("timeZone", "invalid")
	}
	if !currency.IsValid(currencyCode) {
		return apperror.InvalidField("currencyDefault", "invalid")
	}
	return nil
}

// Go accepts "Local", which would differ between instances.
func isValidTimeZone(name string) bool {
	_, err := dates.LoadLocation(name)
	return err == nil && name != "Local"
}

// ListTimeZones returns the zones that both PostgreSQL and Go know. Go has no list of its own.
func (h *Handler) ListTimeZones(ctx context.Context, _ api.ListTimeZonesRequestObject) (api.ListTimeZonesResponseObject, error) {
	if h.timeZones.Load() == nil {
		names, err := h.queries.ListTimeZones(ctx)
		if err != nil {
			return nil, fmt.Errorf("list time zones: %w", err)
		}
		h.timeZones.Store(new(slices.DeleteFunc(names, func(name string) bool { return !isValidTimeZone(name) })))
	}
	return api.ListTimeZones200JSONResponse{Items: *h.timeZones.Load()}, nil
}
