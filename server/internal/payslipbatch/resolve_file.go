package payslipbatch

import (
	"context"
	"fmt"
	"path"
	"slices"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/db"
	"staffnook/server/internal/files"
)

var (
	errNotOpened      = apperror.Conflict("pdf_not_opened", "caller has not requested the file's pdf-link")
	errNotConfirmable = apperror.Conflict("conflict", "file has no problem that a confirmation resolves")
)

// GetPayslipFilePdfLink returns links to an unpublished PDF, which lets the caller confirm it.
func (h *Handler) GetPayslipFilePdfLink(ctx context.Context, request api.GetPayslipFilePdfLinkRequestObject) (api.GetPayslipFilePdfLinkResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	file, err := h.queries.OpenPayslipBatchFile(ctx, db.OpenPayslipBatchFileParams{ID: request.ID, CompanyID: principal.CompanyID, OpenedBy: principal.EmployeeID})
	if err != nil {
		return nil, fmt.Errorf("open batch file: %w", err)
	}
	link, err := h.deps.Viewer.CreateLink(ctx, principal, *file.FileID, path.Base(file.Name))
	return api.GetPayslipFilePdfLink200JSONResponse(link), err
}

// AssignPayslipFile sets a file's employee.
func (h *Handler) AssignPayslipFile(ctx context.Context, request api.AssignPayslipFileRequestObject) (api.AssignPayslipFileResponseObject, error) {
	err := h.changeBatch(ctx, func(queries *db.Queries, batch db.PayslipBatch) error {
		if err := checkEmployee(ctx, queries, batch, request.Body.EmployeeID); err != nil {
			return err
		}
		_, err := queries.AssignPayslipBatchFile(ctx, db.AssignPayslipBatchFileParams{ID: request.ID, BatchID: batch.ID, EmployeeID: &request.Body.EmployeeID})
		return err
	})
	return api.AssignPayslipFile204Response{}, err
}

// ConfirmPayslipFile accepts a PDF for its current employee and net amount.
func (h *Handler) ConfirmPayslipFile(ctx context.Context, request api.ConfirmPayslipFileRequestObject) (api.ConfirmPayslipFileResponseObject, error) {
	err := h.changeBatch(ctx, func(queries *db.Queries, batch db.PayslipBatch) error {
		if err := checkRevision(batch, request.Body.Revision); err != nil {
			return err
		}
		content, err := loadContent(ctx, queries, batch)
		if err != nil {
			return err
		}
		items := buildReview(content)
		index := slices.IndexFunc(items, func(reviewed item) bool { return reviewed.file != nil && reviewed.file.ID == request.ID })
		switch {
		case index < 0 || !slices.Contains(confirmableProblems, items[index].problem):
			return errNotConfirmable
		case !slices.Contains(items[index].file.OpenedBy, access.GetPrincipal(ctx).EmployeeID):
			return errNotOpened
		}
		return queries.ConfirmPayslipBatchFile(ctx, db.ConfirmPayslipBatchFileParams{
			ID: request.ID, EmployeeID: &items[index].employeeID, NetMinor: items[index].row.NetMinor,
		})
	})
	return api.ConfirmPayslipFile204Response{}, err
}

// DeletePayslipFile removes a file from the batch and releases its content.
func (h *Handler) DeletePayslipFile(ctx context.Context, request api.DeletePayslipFileRequestObject) (api.DeletePayslipFileResponseObject, error) {
	err := h.changeBatch(ctx, func(queries *db.Queries, batch db.PayslipBatch) error {
		fileIDs, err := queries.DeletePayslipBatchFiles(ctx, db.DeletePayslipBatchFilesParams{BatchID: batch.ID, Ids: []uuid.UUID{request.ID}})
		if err != nil {
			return fmt.Errorf("delete batch file: %w", err)
		}
		if len(fileIDs) == 0 {
			return apperror.ErrNotFound
		}
		return files.Replace(ctx, queries, access.GetPrincipal(ctx), purposeName, fileIDs[0], nil)
	})
	return api.DeletePayslipFile204Response{}, err
}
