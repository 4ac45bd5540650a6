package onboarding

import (
	"context"
	"fmt"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/db"
	"staffnook/server/internal/files"
	"staffnook/server/internal/postgres"
)

const (
	// DocumentPurpose is the file purpose of a PDF that belongs to a task.
	DocumentPurpose = "onboarding_document"
	// CleanupJobName is the daily job that releases the PDFs that no template or task uses.
	CleanupJobName = "onboarding:release-unused-documents"
	cleanupHourUTC = 3
)

// attachDocuments claims the PDFs of tasks, except those that a template of the company already has.
func attachDocuments(ctx context.Context, queries *db.Queries, tasks []api.OnboardingTemplateTask) error {
	principal := access.GetPrincipal(ctx)
	for _, task := range tasks {
		if task.Document == nil {
			continue
		}
		_, err := queries.LockOnboardingTemplateWithDocument(ctx, db.LockOnboardingTemplateWithDocumentParams{
			CompanyID: principal.CompanyID, DocumentID: task.Document.ID,
		})
		if postgres.IsNoRows(err) {
			err = files.Attach(ctx, queries, principal, DocumentPurpose, task.Document.ID)
		}
		if err != nil {
			return fmt.Errorf("attach document %s: %w", task.Document.ID, err)
		}
	}
	return nil
}

// Templates, their duplicates and assigned tasks share a PDF, so no single record can release it.
func (h *Handler) releaseUnusedDocuments(ctx context.Context) error {
	if err := h.queries.ReleaseUnusedOnboardingDocuments(ctx, DocumentPurpose); err != nil {
		return fmt.Errorf("release unused onboarding documents: %w", err)
	}
	return nil
}
