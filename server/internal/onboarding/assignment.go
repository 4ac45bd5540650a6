package onboarding

import (
	"context"
	"fmt"
	"strconv"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/db"
	"staffnook/server/internal/postgres"
)

// The limit lets a checklist be one response.
const maxChecklistSize = 200

var (
	errJoinerUnavailable = apperror.Invalid("joiner_unavailable", "employeeId is not a current employee of the company")
	errAlreadyAssigned   = apperror.Conflict("template_already_assigned", "employee already has tasks from this template")
	errChecklistFull     = apperror.Invalid("checklist_full", "checklist would exceed the maximum number of tasks").
				WithParam("maxCount", strconv.Itoa(maxChecklistSize))
)

// AssignOnboardingTemplate copies a template's tasks to an employee's checklist.
func (h *Handler) AssignOnboardingTemplate(ctx context.Context, request api.AssignOnboardingTemplateRequestObject) (api.AssignOnboardingTemplateResponseObject, error) {
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		return h.assignTemplate(ctx, queries, request.ID, request.Body.EmployeeID)
	})
	if err != nil {
		return nil, err
	}
	h.publishChange(ctx, request.Body.EmployeeID)
	return api.AssignOnboardingTemplate204Response{}, nil
}

func (h *Handler) assignTemplate(ctx context.Context, queries *db.Queries, templateID, employeeID uuid.UUID) error {
	companyID := access.GetPrincipal(ctx).CompanyID
	row, err := queries.LockOnboardingTemplate(ctx, db.LockOnboardingTemplateParams{ID: templateID, CompanyID: companyID})
	if err != nil {
		return fmt.Errorf("lock onboarding template: %w", err)
	}
	template, err := toAPITemplate(row)
	if err != nil {
		return err
	}

	// Lock the employee row so that concurrent assignments cannot exceed maxChecklistSize.
	_, err = queries.LockOnboardingJoiner(ctx, db.LockOnboardingJoinerParams{ID: employeeID, CompanyID: companyID})
	if postgres.IsNoRows(err) {
		return errJoinerUnavailable
	}
	if err != nil {
		return fmt.Errorf("lock employee: %w", err)
	}
	counts, err := queries.CountOnboardingTasks(ctx, db.CountOnboardingTasksParams{CompanyID: companyID, EmployeeID: employeeID, TemplateID: templateID})
	switch {
	case err != nil:
		return fmt.Errorf("count onboarding tasks: %w", err)
	case counts.TemplateTaskCount > 0:
		return errAlreadyAssigned
	case int(counts.TaskCount)+len(template.Tasks) > maxChecklistSize:
		return errChecklistFull
	}

	if err := queries.CopyOnboardingTasks(ctx, db.CopyOnboardingTasksParams{TemplateID: templateID, EmployeeID: employeeID, Now: h.now()}); err != nil {
		return fmt.Errorf("copy onboarding tasks: %w", err)
	}
	return recordAction(ctx, queries, "onboarding_template.assigned", templateID, &employeeID)
}
