package onboarding

import (
	"context"
	"encoding/json"
	"fmt"
	"strconv"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/db"
	"staffnook/server/internal/postgres"
)

const maxTemplateCount = 100

var (
	errNameTaken        = apperror.Invalid("template_name_taken", "another template has this name").WithField("name")
	errTemplateChanged  = apperror.Conflict("template_changed", "revision is not the stored revision")
	errTooManyTemplates = apperror.Invalid("too_many_templates", "company has the maximum number of templates").
				WithParam("maxCount", strconv.Itoa(maxTemplateCount))
)

// ListOnboardingTemplates returns all of the company's templates without their tasks.
func (h *Handler) ListOnboardingTemplates(ctx context.Context, _ api.ListOnboardingTemplatesRequestObject) (api.ListOnboardingTemplatesResponseObject, error) {
	rows, err := h.queries.ListOnboardingTemplates(ctx, access.GetPrincipal(ctx).CompanyID)
	if err != nil {
		return nil, fmt.Errorf("list onboarding templates: %w", err)
	}
	items := make([]api.OnboardingTemplateSummary, len(rows))
	for index, row := range rows {
		items[index] = api.OnboardingTemplateSummary{ID: row.ID, Name: row.Name, TaskCount: int(row.TaskCount)}
	}
	return api.ListOnboardingTemplates200JSONResponse{Items: items}, nil
}

// GetOnboardingTemplate returns a template with its tasks.
func (h *Handler) GetOnboardingTemplate(ctx context.Context, request api.GetOnboardingTemplateRequestObject) (api.GetOnboardingTemplateResponseObject, error) {
	template, err := h.loadTemplate(ctx, request.ID)
	return api.GetOnboardingTemplate200JSONResponse(template), err
}

// GetOnboardingTemplatePdfLink returns links to the PDF of a template's task.
func (h *Handler) GetOnboardingTemplatePdfLink(ctx context.Context, request api.GetOnboardingTemplatePdfLinkRequestObject) (api.GetOnboardingTemplatePdfLinkResponseObject, error) {
	template, err := h.loadTemplate(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	taskIndex := request.Params.TaskIndex
	if taskIndex >= len(template.Tasks) || template.Tasks[taskIndex].Document == nil {
		return nil, apperror.ErrNotFound
	}
	file := template.Tasks[taskIndex].Document
	link, err := h.viewer.CreateLink(ctx, access.GetPrincipal(ctx), file.ID, file.Name)
	return api.GetOnboardingTemplatePdfLink200JSONResponse(link), err
}

func (h *Handler) loadTemplate(ctx context.Context, templateID uuid.UUID) (api.OnboardingTemplate, error) {
	row, err := h.queries.GetOnboardingTemplate(ctx, db.GetOnboardingTemplateParams{ID: templateID, CompanyID: access.GetPrincipal(ctx).CompanyID})
	if err != nil {
		return api.OnboardingTemplate{}, fmt.Errorf("get onboarding template: %w", err)
	}
	return toAPITemplate(row)
}

// CreateOnboardingTemplate stores a new template. The app duplicates one by sending its tasks.
func (h *Handler) CreateOnboardingTemplate(ctx context.Context, request api.CreateOnboardingTemplateRequestObject) (api.CreateOnboardingTemplateResponseObject, error) {
	template, err := h.saveTemplate(ctx, "onboarding_template.created", func(queries *db.Queries) (db.OnboardingTemplate, error) {
		tasks, err := prepareTasks(ctx, queries, request.Body)
		if err != nil {
			return db.OnboardingTemplate{}, err
		}
		row, err := queries.CreateOnboardingTemplate(ctx, db.CreateOnboardingTemplateParams{
			CompanyID: access.GetPrincipal(ctx).CompanyID, Name: request.Body.Name, Tasks: tasks, MaxCount: maxTemplateCount,
		})
		if postgres.IsNoRows(err) {
			return row, errTooManyTemplates
		}
		return row, err
	})
	return api.CreateOnboardingTemplate201JSONResponse(template), err
}

// UpdateOnboardingTemplate replaces a template's name and tasks.
func (h *Handler) UpdateOnboardingTemplate(ctx context.Context, request api.UpdateOnboardingTemplateRequestObject) (api.UpdateOnboardingTemplateResponseObject, error) {
	template, err := h.saveTemplate(ctx, "onboarding_template.changed", func(queries *db.Queries) (db.OnboardingTemplate, error) {
		stored, err := queries.LockOnboardingTemplate(ctx, db.LockOnboardingTemplateParams{ID: request.ID, CompanyID: access.GetPrincipal(ctx).CompanyID})
		if err != nil {
			return stored, err
		}
		if revision := request.Body.Revision; revision == nil || *revision != int(stored.Revision) {
			return stored, errTemplateChanged
		}
		tasks, err := prepareTasks(ctx, queries, request.Body)
		if err != nil {
			return stored, err
		}
		return queries.UpdateOnboardingTemplate(ctx, db.UpdateOnboardingTemplateParams{
			ID: stored.ID, CompanyID: stored.CompanyID, Name: request.Body.Name, Tasks: tasks,
		})
	})
	return api.UpdateOnboardingTemplate200JSONResponse(template), err
}

// DeleteOnboardingTemplate deletes a template and keeps the tasks that were copied from it.
func (h *Handler) DeleteOnboardingTemplate(ctx context.Context, request api.DeleteOnboardingTemplateRequestObject) (api.DeleteOnboardingTemplateResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		templateID, err := queries.DeleteOnboardingTemplate(ctx, db.DeleteOnboardingTemplateParams{ID: request.ID, CompanyID: principal.CompanyID})
		if err != nil {
			return fmt.Errorf("delete onboarding template: %w", err)
		}
		return recordAction(ctx, queries, "onboarding_template.deleted", templateID, nil)
	})
	if err != nil {
		return nil, err
	}
	h.publishChange(ctx)
	return api.DeleteOnboardingTemplate204Response{}, nil
}

// saveTemplate runs write in a transaction, and records it as action.
func (h *Handler) saveTemplate(ctx context.Context, action string, write func(*db.Queries) (db.OnboardingTemplate, error)) (api.OnboardingTemplate, error) {
	var row db.OnboardingTemplate
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) (err error) {
		if row, err = write(queries); err != nil {
			return fmt.Errorf("save onboarding template: %w", err)
		}
		return recordAction(ctx, queries, action, row.ID, nil)
	})
	if postgres.IsConstraintViolation(err, "onboarding_templates_name_key") {
		err = errNameTaken
	}
	if err != nil {
		return api.OnboardingTemplate{}, err
	}
	h.publishChange(ctx)
	return toAPITemplate(row)
}

// prepareTasks normalises input, claims its PDFs and returns its tasks as JSON.
func prepareTasks(ctx context.Context, queries *db.Queries, input *api.OnboardingTemplateInput) ([]byte, error) {
	if err := normalizeTemplate(input); err != nil {
		return nil, err
	}
	if err := attachDocuments(ctx, queries, input.Tasks); err != nil {
		return nil, err
	}
	return json.Marshal(input.Tasks)
}

func recordAction(ctx context.Context, queries *db.Queries, action string, recordID uuid.UUID, employeeID *uuid.UUID) error {
	return audit.Record(ctx, queries, access.GetPrincipal(ctx), audit.Entry{Action: action, RecordID: &recordID, EmployeeID: employeeID})
}

func toAPITemplate(row db.OnboardingTemplate) (api.OnboardingTemplate, error) {
	template := api.OnboardingTemplate{ID: row.ID, Name: row.Name, Revision: int(row.Revision)}
	if err := json.Unmarshal(row.Tasks, &template.Tasks); err != nil {
		return template, fmt.Errorf("decode tasks of template %s: %w", row.ID, err)
	}
	return template, nil
}
