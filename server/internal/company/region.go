package company

import (
	"context"
	"fmt"
	"slices"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/currency"
	"staffnook/server/internal/dates"
)

// ValidateRegionalSettings refuses a timeZone that is not an IANA name, and a currencyCode that is not in ISO 4217.
func ValidateRegionalSettings(timeZone, currencyCode string) error {
	if !isValidTimeZone(timeZone) {
		return apperror.InvalidFields(map[string]string{"timeZone": "invalid"})
	}
	if !currency.IsValid(currencyCode) {
		return apperror.InvalidFields(map[string]string{"currencyDefault": "invalid"})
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
