package onboarding

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/cursor"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
)

type progressKey struct {
	AssignedAt time.Time
	EmployeeID uuid.UUID
}

// ListOnboardingTasks returns the caller's checklist.
func (h *Handler) ListOnboardingTasks(ctx context.Context, _ api.ListOnboardingTasksRequestObject) (api.ListOnboardingTasksResponseObject, error) {
	checklist, err := h.loadChecklist(ctx, access.GetPrincipal(ctx).EmployeeID)
	return api.ListOnboardingTasks200JSONResponse(checklist), err
}

// GetOnboardingChecklist returns an employee's checklist to an HR admin.
func (h *Handler) GetOnboardingChecklist(ctx context.Context, request api.GetOnboardingChecklistRequestObject) (api.GetOnboardingChecklistResponseObject, error) {
	checklist, err := h.loadChecklist(ctx, request.ID)
	return api.GetOnboardingChecklist200JSONResponse(checklist), err
}

func (h *Handler) loadChecklist(ctx context.Context, employeeID uuid.UUID) (api.OnboardingChecklist, error) {
	principal := access.GetPrincipal(ctx)
	row, err := h.queries.GetOnboardingChecklist(ctx, db.GetOnboardingChecklistParams{EmployeeID: employeeID, CompanyID: principal.CompanyID})
	if err != nil {
		return api.OnboardingChecklist{}, fmt.Errorf("get onboarding checklist: %w", err)
	}
	checklist := api.OnboardingChecklist{
		Employee:  api.EmployeeRef{ID: employeeID, FullName: row.FullName},
		StartDate: dates.ToAPI(row.StartDate),
		Today:     dates.ToAPI(principal.Today),
	}
	if err := json.Unmarshal(row.Tasks, &checklist.Items); err != nil {
		return checklist, fmt.Errorf("decode onboarding tasks: %w", err)
	}
	return checklist, nil
}

// ListOnboardingChecklists returns a page of the unfinished or the finished checklists.
func (h *Handler) ListOnboardingChecklists(ctx context.Context, request api.ListOnboardingChecklistsRequestObject) (api.ListOnboardingChecklistsResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	key, err := cursor.Decode(request.Params.Cursor, progressKey{AssignedAt: dates.New(dates.MaxYear+1, time.January, 1)})
	if err != nil {
		return nil, err
	}
	rows, err := h.queries.ListOnboardingChecklists(ctx, db.ListOnboardingChecklistsParams{
		CompanyID:  principal.CompanyID,
		Today:      principal.Today,
		IsFinished: request.Params.IsFinished != nil && *request.Params.IsFinished,
		CursorTime: key.AssignedAt,
		CursorID:   key.EmployeeID,
		RowLimit:   cursor.QueryLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list onboarding checklists: %w", err)
	}
	rows, nextCursor, err := cursor.SplitPage(rows, func(row db.ListOnboardingChecklistsRow) progressKey {
		return progressKey{AssignedAt: row.AssignedAt, EmployeeID: row.EmployeeID}
	})
	if err != nil {
		return nil, err
	}

	items := make([]api.OnboardingProgress, len(rows))
	for index, row := range rows {
		items[index] = api.OnboardingProgress{
			Employee:     api.EmployeeRef{ID: row.EmployeeID, FullName: row.FullName},
			StartDate:    dates.ToAPI(row.StartDate),
			TaskCount:    int(row.TaskCount),
			DoneCount:    int(row.DoneCount),
			OverdueCount: int(row.OverdueCount),
		}
	}
	return api.ListOnboardingChecklists200JSONResponse{Items: items, NextCursor: nextCursor, Today: dates.ToAPI(principal.Today)}, nil
}
