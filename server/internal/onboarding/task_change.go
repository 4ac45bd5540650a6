package onboarding

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/db"
	"staffnook/server/internal/files"
	"staffnook/server/internal/notification"
	"staffnook/server/internal/postgres"
	"staffnook/server/internal/text"
)

var (
	errAlreadyDone   = apperror.Conflict("task_already_done", "task is already completed")
	errNotDone       = apperror.Conflict("task_not_done", "task is not completed")
	errPhotoRequired = apperror.Invalid("photo_required", "an upload task needs at least one entry in photoIds")
)

// CompleteOnboardingTask stores the owner's answers or photos with the current time.
func (h *Handler) CompleteOnboardingTask(ctx context.Context, request api.CompleteOnboardingTaskRequestObject) (api.CompleteOnboardingTaskResponseObject, error) {
	err := h.changeTask(ctx, request.ID, func(queries *db.Queries, task db.OnboardingTask) error {
		if task.EmployeeID != access.GetPrincipal(ctx).EmployeeID {
			return apperror.ErrAccessDenied
		}
		if task.CompletedAt != nil {
			return errAlreadyDone
		}
		fields, err := decodeFields(task)
		if err != nil {
			return err
		}
		if err := normalizeAnswers(fields, request.Body.Answers); err != nil {
			return err
		}
		if err := replacePhotos(ctx, queries, task, request.Body.PhotoIds); err != nil {
			return err
		}
		return queries.CompleteOnboardingTask(ctx, db.CompleteOnboardingTaskParams{
			ID: task.ID, CompanyID: task.CompanyID, Now: h.now(), Answers: request.Body.Answers, PhotoIds: request.Body.PhotoIds,
		})
	})
	return api.CompleteOnboardingTask204Response{}, err
}

// replacePhotos attaches the new ones of photoIDs, and releases those that a sent-back task no longer has.
func replacePhotos(ctx context.Context, queries *db.Queries, task db.OnboardingTask, photoIDs []uuid.UUID) error {
	if task.Type != db.OnboardingTaskTypeUpload {
		if len(photoIDs) > 0 {
			return fieldErrors{"photoIds": "too_many"}.toError()
		}
		return nil
	}
	if len(photoIDs) == 0 {
		return errPhotoRequired
	}
	for _, photoID := range subtractIDs(photoIDs, task.PhotoIds) {
		if err := files.Attach(ctx, queries, access.GetPrincipal(ctx), string(api.UploadPurposeOnboarding), photoID); err != nil {
			return err
		}
	}
	return files.Release(ctx, queries, task.CompanyID, subtractIDs(task.PhotoIds, photoIDs)...)
}

func subtractIDs(ids, excludedIDs []uuid.UUID) []uuid.UUID {
	return slices.DeleteFunc(slices.Clone(ids), func(id uuid.UUID) bool { return slices.Contains(excludedIDs, id) })
}

// SendBackOnboardingTask reopens a completed task with a reason.
func (h *Handler) SendBackOnboardingTask(ctx context.Context, request api.SendBackOnboardingTaskRequestObject) (api.SendBackOnboardingTaskResponseObject, error) {
	reason := text.TrimToNil(request.Body.Reason)
	if reason == nil {
		return nil, fieldErrors{"reason": "required"}.toError()
	}
	err := h.changeTask(ctx, request.ID, func(queries *db.Queries, task db.OnboardingTask) error {
		if task.CompletedAt == nil {
			return errNotDone
		}
		if err := queries.SendBackOnboardingTask(ctx, db.SendBackOnboardingTaskParams{ID: task.ID, CompanyID: task.CompanyID, Reason: reason}); err != nil {
			return err
		}
		err := notification.Send(ctx, queries, task.CompanyID, h.now(), notification.Notice{
			Kind: notification.TaskSentBack, ItemID: task.ID, ActorID: access.GetPrincipal(ctx).EmployeeID, RecipientID: task.EmployeeID,
			Params: map[string]string{"title": task.Title},
		})
		if err != nil {
			return err
		}
		return recordAction(ctx, queries, "onboarding_task.sent_back", task.ID, &task.EmployeeID)
	})
	return api.SendBackOnboardingTask204Response{}, err
}

// DeleteOnboardingTask removes an open task. A completed one is a record of what the employee did, and stays.
func (h *Handler) DeleteOnboardingTask(ctx context.Context, request api.DeleteOnboardingTaskRequestObject) (api.DeleteOnboardingTaskResponseObject, error) {
	err := h.changeTask(ctx, request.ID, func(queries *db.Queries, task db.OnboardingTask) error {
		if task.CompletedAt != nil {
			return errAlreadyDone
		}
		if err := queries.DeleteOnboardingTask(ctx, db.DeleteOnboardingTaskParams{ID: task.ID, CompanyID: task.CompanyID}); err != nil {
			return err
		}
		if err := files.Release(ctx, queries, task.CompanyID, task.PhotoIds...); err != nil {
			return err
		}
		return recordAction(ctx, queries, "onboarding_task.removed", task.ID, &task.EmployeeID)
	})
	return api.DeleteOnboardingTask204Response{}, err
}

// changeTask runs apply on the locked task, and publishes the change after the commit.
func (h *Handler) changeTask(ctx context.Context, taskID uuid.UUID, apply func(*db.Queries, db.OnboardingTask) error) error {
	var task db.OnboardingTask
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) (err error) {
		task, err = queries.LockOnboardingTask(ctx, db.LockOnboardingTaskParams{ID: taskID, CompanyID: access.GetPrincipal(ctx).CompanyID})
		if err != nil {
			return err
		}
		return apply(queries, task)
	})
	if err != nil {
		return fmt.Errorf("change onboarding task: %w", err)
	}
	h.publishChange(ctx, task.EmployeeID)
	return nil
}
