// Package payslipbatch turns a table of figures and PDFs into payslips. A job reads the uploaded files,
// the review pairs and checks them, HR resolves its problems, and Publish stores what has none.
package payslipbatch

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/files"
	"staffnook/server/internal/jobs"
	"staffnook/server/internal/pdf"
	"staffnook/server/internal/pdfviewer"
	"staffnook/server/internal/postgres"
	"staffnook/server/internal/uploadpage"
)

// JobName is the periodic job that reads uploaded files.
const JobName = "payslips:process-uploads"

const (
	eventTopic  = "payslipBatch"
	jobInterval = 2 * time.Second
)

var (
	errBatchChanged   = apperror.Conflict("batch_changed", "revision is not the batch's current one")
	errPeriodReversed = apperror.Invalid("period_reversed", "periodEnd is before periodStart").WithField("periodEnd")
)

// Dependencies are the services that a Handler uses.
type Dependencies struct {
	Pool       *pgxpool.Pool
	Files      *files.Store
	Engine     *pdf.Engine
	Viewer     *pdfviewer.Viewer
	UploadPage *uploadpage.Handler
	Runner     *jobs.Runner
	Publisher  *events.Publisher
	Now        func() time.Time
}

// Handler implements the operations of openapi/payslip_batch.yaml.
type Handler struct {
	deps    Dependencies
	queries *db.Queries
}

// NewHandler returns a Handler, and registers its upload purpose and its job.
func NewHandler(deps Dependencies) *Handler {
	h := &Handler{deps: deps, queries: db.New(deps.Pool)}
	deps.UploadPage.RegisterPurpose(uploadPurpose)
	deps.Runner.RunEvery(JobName, jobInterval, h.processUploads)
	return h
}

// SavePayslipBatch starts a batch, or changes its dates.
func (h *Handler) SavePayslipBatch(ctx context.Context, request api.SavePayslipBatchRequestObject) (api.SavePayslipBatchResponseObject, error) {
	err := h.openBatch(ctx, *request.Body, func(queries *db.Queries, batch db.PayslipBatch) error {
		return setDates(ctx, queries, batch, fromAPIDates(*request.Body))
	})
	return api.SavePayslipBatch204Response{}, err
}

// DiscardPayslipBatch deletes the batch and releases its files.
func (h *Handler) DiscardPayslipBatch(ctx context.Context, _ api.DiscardPayslipBatchRequestObject) (api.DiscardPayslipBatchResponseObject, error) {
	err := h.changeBatch(ctx, func(queries *db.Queries, batch db.PayslipBatch) error {
		return queries.DeletePayslipBatch(ctx, batch.ID)
	})
	return api.DiscardPayslipBatch204Response{}, err
}

type batchChange func(queries *db.Queries, batch db.PayslipBatch) error

// changeBatch runs change with the caller's batch locked and its revision incremented.
func (h *Handler) changeBatch(ctx context.Context, change batchChange) error {
	return h.runChange(ctx, change, func(queries *db.Queries) (db.PayslipBatch, error) {
		return queries.LockPayslipBatch(ctx, access.GetPrincipal(ctx).CompanyID)
	})
}

// openBatch is changeBatch that first starts a batch with defaults if the company has none.
func (h *Handler) openBatch(ctx context.Context, defaults api.PayDates, change batchChange) error {
	if fromAPIDates(defaults).isReversed() {
		return errPeriodReversed
	}
	return h.runChange(ctx, change, func(queries *db.Queries) (db.PayslipBatch, error) {
		return queries.OpenPayslipBatch(ctx, db.OpenPayslipBatchParams{
			CompanyID: access.GetPrincipal(ctx).CompanyID,
			PayDate:   defaults.PayDate.Time, PeriodStart: defaults.PeriodStart.Time, PeriodEnd: defaults.PeriodEnd.Time,
		})
	})
}

func (h *Handler) runChange(ctx context.Context, change batchChange, lockBatch func(*db.Queries) (db.PayslipBatch, error)) error {
	err := postgres.RunInTransaction(ctx, h.deps.Pool, func(queries *db.Queries) error {
		batch, err := lockBatch(queries)
		if err != nil {
			return fmt.Errorf("lock payslip batch: %w", err)
		}
		return change(queries, batch)
	})
	if err == nil {
		h.deps.Publisher.Publish(ctx, access.GetPrincipal(ctx).CompanyID, events.Audience{HRAdmins: true}, eventTopic)
	}
	return err
}

// checkRevision takes a locked batch, whose revision is already one ahead.
func checkRevision(batch db.PayslipBatch, seenRevision int64) error {
	if batch.Revision != seenRevision+1 {
		return errBatchChanged
	}
	return nil
}
