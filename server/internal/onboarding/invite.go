package onboarding

import (
	"context"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/db"
	"staffnook/server/internal/postgres"
)

var errTemplateUnavailable = apperror.Invalid("template_unavailable", "onboardingTemplateId is not a template of the company").
	WithField("onboardingTemplateId")

// AssignAtInvite assigns the template that an invite names. It is an employee.Hooks.AfterInvite hook.
func (h *Handler) AssignAtInvite(ctx context.Context, queries *db.Queries, employeeID uuid.UUID, input api.InviteInput) error {
	if input.OnboardingTemplateID == nil {
		return nil
	}
	if !access.GetPrincipal(ctx).HasModule(api.ModuleOnboarding) {
		return apperror.ErrModuleDisabled
	}
	err := h.assignTemplate(ctx, queries, *input.OnboardingTemplateID, employeeID)
	if postgres.IsNoRows(err) {
		return errTemplateUnavailable
	}
	return err
}
