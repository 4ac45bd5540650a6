package payslipbatch

import (
	"context"
	"fmt"
	"slices"
	"strconv"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/notification"
	"staffnook/server/internal/payslip"
)

var errNothingReady = apperror.Conflict("conflict", "batch has no item that is ready, or is still being processed")

// PublishPayslipBatch publishes the ready items in one transaction. The others stay in the batch.
func (h *Handler) PublishPayslipBatch(ctx context.Context, request api.PublishPayslipBatchRequestObject) (api.PublishPayslipBatchResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	var ownerIDs []uuid.UUID
	err := h.changeBatch(ctx, func(queries *db.Queries, batch db.PayslipBatch) error {
		if err := checkRevision(batch, request.Body.Revision); err != nil {
			return err
		}
		progress, err := queries.GetPayslipBatchProgress(ctx, batch.ID)
		if err != nil {
			return fmt.Errorf("get payslip batch progress: %w", err)
		}
		content, err := loadContent(ctx, queries, batch)
		if err != nil {
			return err
		}
		items := buildReview(content)
		ready := listReadyItems(items)
		if len(ready) == 0 || progress.WaitingCount > 0 {
			return errNothingReady
		}
		for _, reviewed := range ready {
			ownerIDs = append(ownerIDs, reviewed.employeeID)
		}
		if err := publishItems(ctx, queries, principal, batch, ready); err != nil || len(ready) < len(items) {
			return err
		}
		return queries.DeletePayslipBatch(ctx, batch.ID)
	})
	if err != nil {
		return nil, err
	}
	h.deps.Publisher.Publish(ctx, principal.CompanyID, events.Audience{EmployeeIDs: ownerIDs, HRAdmins: true}, payslip.Topic)
	return api.PublishPayslipBatch200JSONResponse{PublishedCount: len(ownerIDs)}, nil
}

// publishItems moves items from the batch to the payslips table.
func publishItems(ctx context.Context, queries *db.Queries, admin *access.Principal, batch db.PayslipBatch, items []item) error {
	var (
		payslips        []db.CreatePayslipsParams
		rowIDs, fileIDs []uuid.UUID
	)
	// See payslips.sequence for the order.
	for _, reviewed := range slices.Backward(items) {
		if err := withdrawReplaced(ctx, queries, admin, reviewed); err != nil {
			return err
		}
		row, rowDates := reviewed.row, getRowDates(batch, reviewed.row)
		payslips = append(payslips, db.CreatePayslipsParams{
			ID: uuid.New(), CompanyID: batch.CompanyID, EmployeeID: reviewed.employeeID, FileID: *reviewed.file.FileID,
			PayDate: rowDates.payDate, PeriodStart: rowDates.periodStart, PeriodEnd: rowDates.periodEnd,
			GrossMinor: *row.GrossMinor, DeductionsMinor: *row.DeductionsMinor, NetMinor: *row.NetMinor, Currency: row.Currency,
		})
		rowIDs, fileIDs = append(rowIDs, row.ID), append(fileIDs, reviewed.file.ID)
	}
	if _, err := queries.CreatePayslips(ctx, payslips); err != nil {
		return fmt.Errorf("create %d payslips: %w", len(payslips), err)
	}
	if err := notifyOwners(ctx, queries, batch.CompanyID, payslips); err != nil {
		return err
	}
	if _, err := queries.DeletePayslipBatchRows(ctx, db.DeletePayslipBatchRowsParams{BatchID: batch.ID, Ids: rowIDs}); err != nil {
		return fmt.Errorf("delete published rows: %w", err)
	}
	if _, err := queries.DeletePayslipBatchFiles(ctx, db.DeletePayslipBatchFilesParams{BatchID: batch.ID, Ids: fileIDs}); err != nil {
		return fmt.Errorf("delete published files: %w", err)
	}
	return audit.Record(ctx, queries, admin, audit.Entry{
		Action:   "payslip.published",
		RecordID: &batch.ID,
		Details:  map[string]string{"payslipCount": strconv.Itoa(len(payslips)), "payDate": dates.Format(batch.PayDate)},
	})
}

func withdrawReplaced(ctx context.Context, queries *db.Queries, admin *access.Principal, reviewed item) error {
	if reviewed.row.DuplicateAction != string(api.PayslipDuplicateChoiceActionReplace) {
		return nil
	}
	for _, payslipID := range reviewed.duplicateIDs {
		if _, err := payslip.Withdraw(ctx, queries, admin, payslipID); err != nil {
			return err
		}
	}
	return nil
}

func notifyOwners(ctx context.Context, queries *db.Queries, companyID uuid.UUID, payslips []db.CreatePayslipsParams) error {
	notices := make([]notification.Notice, len(payslips))
	for index, published := range payslips {
		notices[index] = notification.Notice{
			Kind: notification.PayslipPublished, ItemID: published.ID, RecipientID: published.EmployeeID,
			Params: notification.BuildPeriodParams(published.PeriodStart, published.PeriodEnd),
		}
	}
	return notification.Queue(ctx, queries, companyID, notices...)
}
