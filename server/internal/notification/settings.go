package notification

import (
	"context"
	"fmt"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/db"
)

// GetMailSettings returns the categories that the caller has muted.
func (h *Handler) GetMailSettings(ctx context.Context, _ api.GetMailSettingsRequestObject) (api.GetMailSettingsResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	names, err := h.queries.ListMutedMailCategories(ctx, db.ListMutedMailCategoriesParams{CompanyID: principal.CompanyID, EmployeeID: principal.EmployeeID})
	if err != nil {
		return nil, fmt.Errorf("list muted mail categories: %w", err)
	}
	categories := make([]api.MailCategory, len(names))
	for index, name := range names {
		categories[index] = api.MailCategory(name)
	}
	return api.GetMailSettings200JSONResponse{MutedCategories: categories}, nil
}

// UpdateMailSettings mutes or unmutes one category.
func (h *Handler) UpdateMailSettings(ctx context.Context, request api.UpdateMailSettingsRequestObject) (api.UpdateMailSettingsResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	params := db.MuteMailCategoryParams{CompanyID: principal.CompanyID, EmployeeID: principal.EmployeeID, Category: string(request.Body.Category)}
	var err error
	if request.Body.IsEnabled {
		err = h.queries.UnmuteMailCategory(ctx, db.UnmuteMailCategoryParams(params))
	} else {
		err = h.queries.MuteMailCategory(ctx, params)
	}
	if err != nil {
		return nil, fmt.Errorf("update mail category %q: %w", params.Category, err)
	}
	return api.UpdateMailSettings204Response{}, nil
}
