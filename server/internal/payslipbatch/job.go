package payslipbatch

import (
	"context"
	"errors"
	"fmt"
	"os"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/files"
	"staffnook/server/internal/payslipmatch"
	"staffnook/server/internal/postgres"
)

// After a crash or a failure, another run continues an upload once its lease has expired.
const leaseDuration = time.Minute

var errLeaseLost = errors.New("batch is discarded, or another worker has continued the upload")

// uploadRun processes one leased upload. Each file is stored in one transaction with the upload's
// progress, so a later run neither skips nor repeats it.
type uploadRun struct {
	*Handler
	upload    db.PayslipBatchUpload
	uploader  *access.Principal
	directory *payslipmatch.Directory
}

// processUploads works through the queued uploads of every company.
func (h *Handler) processUploads(ctx context.Context) error {
	directoriesByCompany := map[uuid.UUID]*payslipmatch.Directory{}
	defer func() {
		for companyID := range directoriesByCompany {
			h.deps.Publisher.Publish(ctx, companyID, events.Audience{HRAdmins: true}, eventTopic)
		}
	}()
	for {
		now := h.deps.Now()
		upload, err := h.queries.LeasePayslipUpload(ctx, db.LeasePayslipUploadParams{Now: now, LeasedUntil: now.Add(leaseDuration)})
		if postgres.IsNoRows(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("lease payslip upload: %w", err)
		}
		if directoriesByCompany[upload.CompanyID] == nil {
			employees, err := h.queries.ListPayrollEmployees(ctx, upload.CompanyID)
			if err != nil {
				return fmt.Errorf("list payroll employees: %w", err)
			}
			directoriesByCompany[upload.CompanyID] = buildDirectory(employees)
		}
		run := uploadRun{
			Handler:   h,
			upload:    upload,
			uploader:  &access.Principal{EmployeeID: upload.UploadedBy, CompanyID: upload.CompanyID},
			directory: directoriesByCompany[upload.CompanyID],
		}
		if err := run.processUpload(ctx); err != nil && !errors.Is(err, errLeaseLost) {
			return err
		}
	}
}

func (r *uploadRun) processUpload(ctx context.Context) error {
	if getExtension(r.upload.Name) == ".zip" {
		return r.processArchive(ctx)
	}
	content, err := r.deps.Files.Read(ctx, r.upload.CompanyID, r.upload.FileID)
	if err != nil {
		return err
	}
	return r.processFile(ctx, r.upload.Name, content, &r.upload.FileID)
}

// processArchive reads the ZIP from a temporary file, and holds one entry in memory at a time.
func (r *uploadRun) processArchive(ctx context.Context) error {
	archive, err := os.CreateTemp("", "staffnook-payslips-")
	if err != nil {
		return fmt.Errorf("create temporary file: %w", err)
	}
	defer func() { _, _ = archive.Close(), os.Remove(archive.Name()) }()
	if err := r.deps.Files.Copy(ctx, r.upload.CompanyID, r.upload.FileID, r.upload.SizeBytes, archive); err != nil {
		return err
	}
	usage, err := r.queries.GetPayslipBatchUsage(ctx, r.upload.BatchID)
	if err != nil {
		return fmt.Errorf("get payslip batch usage: %w", err)
	}
	entries, err := listEntries(archive, r.upload.SizeBytes)
	if err == nil && r.upload.ProcessedCount == 0 {
		err = checkCapacity(entries, maxFileCount-usage.FileCount, maxTotalBytes-usage.TotalBytes)
	}
	if err != nil {
		return r.refuseFile(ctx, r.upload.Name, err)
	}

	r.upload.EntryCount = int32(len(entries))
	for _, entry := range entries[r.upload.ProcessedCount:] {
		content, err := entry.readContent()
		if err != nil {
			err = r.refuseFile(ctx, entry.name, err)
		} else {
			err = r.processFile(ctx, entry.name, content, nil)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// commitEntry stores the result of one file together with the progress. After the last file it deletes
// the upload, and releases its content unless the batch now refers to it.
func (r *uploadRun) commitEntry(ctx context.Context, isUploadKept bool, store batchChange) error {
	nextCount := r.upload.ProcessedCount + 1
	err := postgres.RunInTransaction(ctx, r.deps.Pool, func(queries *db.Queries) error {
		batch, err := queries.LockPayslipBatch(ctx, r.upload.CompanyID)
		if err == nil {
			_, err = queries.AdvancePayslipUpload(ctx, db.AdvancePayslipUploadParams{
				Sequence: r.upload.Sequence, ProcessedCount: r.upload.ProcessedCount, NextCount: nextCount,
				EntryCount: r.upload.EntryCount, LeasedUntil: r.deps.Now().Add(leaseDuration),
			})
		}
		if postgres.IsNoRows(err) {
			return errLeaseLost
		}
		if err != nil {
			return fmt.Errorf("advance payslip upload: %w", err)
		}
		if err := store(queries, batch); err != nil || nextCount < r.upload.EntryCount {
			return err
		}
		if err := queries.DeletePayslipUpload(ctx, r.upload.Sequence); err != nil || isUploadKept {
			return err
		}
		return files.Release(ctx, queries, r.upload.CompanyID, r.upload.FileID)
	})
	r.upload.ProcessedCount = nextCount
	return err
}

func buildDirectory(rows []db.ListPayrollEmployeesRow) *payslipmatch.Directory {
	employees := make([]payslipmatch.Employee, len(rows))
	for index, row := range rows {
		employees[index] = payslipmatch.Employee{ID: row.ID, FullName: row.FullName, Email: row.Email, Number: row.EmployeeNumber}
	}
	return payslipmatch.NewDirectory(employees)
}
