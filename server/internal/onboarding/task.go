package onboarding

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
)

// GetOnboardingTask returns a task with its content, answers and photos.
func (h *Handler) GetOnboardingTask(ctx context.Context, request api.GetOnboardingTaskRequestObject) (api.GetOnboardingTaskResponseObject, error) {
	row, err := h.loadReadableTask(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	task := row.OnboardingTask
	fields, err := decodeFields(task)
	if err != nil {
		return nil, err
	}
	photos := make([]api.OnboardingPhoto, len(task.PhotoIds))
	for index, photoID := range task.PhotoIds {
		link, err := h.store.CreateViewLink(ctx, task.CompanyID, photoID)
		if err != nil {
			return nil, err
		}
		photos[index] = api.OnboardingPhoto{ID: photoID, URL: link.URL}
	}
	return api.GetOnboardingTask200JSONResponse{
		Task: api.OnboardingTask{
			ID:             task.ID,
			Title:          task.Title,
			Type:           api.OnboardingTaskType(task.Type),
			DueDate:        dates.ToAPI(row.DueDate),
			CompletedAt:    task.CompletedAt,
			SendBackReason: task.SendBackReason,
		},
		Employee:     api.EmployeeRef{ID: task.EmployeeID, FullName: row.FullName},
		Today:        dates.ToAPI(access.GetPrincipal(ctx).Today),
		Description:  task.Description,
		DocumentName: task.DocumentName,
		Fields:       fields,
		Answers:      task.Answers,
		Photos:       photos,
	}, nil
}

// GetOnboardingTaskPdfLink returns links to the PDF that the task had when it was assigned.
func (h *Handler) GetOnboardingTaskPdfLink(ctx context.Context, request api.GetOnboardingTaskPdfLinkRequestObject) (api.GetOnboardingTaskPdfLinkResponseObject, error) {
	row, err := h.loadReadableTask(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	task := row.OnboardingTask
	if task.DocumentID == nil {
		return nil, apperror.ErrNotFound
	}
	link, err := h.viewer.CreateLink(ctx, access.GetPrincipal(ctx), *task.DocumentID, *task.DocumentName)
	return api.GetOnboardingTaskPdfLink200JSONResponse(link), err
}

// loadReadableTask refuses everyone but the task's owner and the HR admins, so also the owner's manager.
func (h *Handler) loadReadableTask(ctx context.Context, taskID uuid.UUID) (db.GetOnboardingTaskRow, error) {
	principal := access.GetPrincipal(ctx)
	row, err := h.queries.GetOnboardingTask(ctx, db.GetOnboardingTaskParams{ID: taskID, CompanyID: principal.CompanyID})
	if err != nil {
		return db.GetOnboardingTaskRow{}, fmt.Errorf("get onboarding task: %w", err)
	}
	if row.OnboardingTask.EmployeeID != principal.EmployeeID && !principal.IsHRAdmin() {
		return db.GetOnboardingTaskRow{}, apperror.ErrAccessDenied
	}
	return row, nil
}

func decodeFields(task db.OnboardingTask) ([]api.OnboardingField, error) {
	var fields []api.OnboardingField
	if err := json.Unmarshal(task.Fields, &fields); err != nil {
		return nil, fmt.Errorf("decode fields of task %s: %w", task.ID, err)
	}
	return fields, nil
}
