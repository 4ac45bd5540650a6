package payslipbatch

import (
	"context"
	"fmt"
	"io"
	"os"
	"path"
	"strings"

	"staffnook/server/internal/api"
	"staffnook/server/internal/db"
	"staffnook/server/internal/files"
	"staffnook/server/internal/pdf"
	"staffnook/server/internal/postgres"
	"staffnook/server/internal/table"
	"staffnook/server/internal/uploadpage"
)

const (
	purposeName   = "payslips"
	maxFileCount  = 20_000
	maxTotalBytes = 2_000_000_000
)

var (
	uploadPurpose = uploadpage.Purpose{
		Name:    purposeName,
		Module:  api.ModulePayslips,
		Heading: uploadpage.Text{English: "Upload payslips", German: "Abrechnungen hochladen"},
		Hint: uploadpage.Text{
			English: "Choose the payroll table and the PDFs, or a ZIP of them. Nobody sees a payslip until you publish it in the app.",
			German:  "Wähle die Lohntabelle und die PDFs oder ein ZIP davon. Niemand sieht eine Abrechnung, bevor du sie in der App veröffentlichst.",
		},
		MaxBytesByExtension: map[string]int64{
			".csv": table.MaxFileBytes, ".xlsx": table.MaxFileBytes, ".pdf": pdf.MaxBytes, ".zip": maxTotalBytes,
		},
		MaxFileCount:  maxFileCount,
		MaxTotalBytes: maxTotalBytes,
		CheckFile:     checkUploadedTable,
		Complete:      queueUploads,
		Topics:        []string{eventTopic},
	}

	noBatchText = uploadpage.Text{
		English: "This batch has been published or discarded. Start a new one in the app, then finish here.",
		German:  "Dieser Lauf wurde veröffentlicht oder verworfen. Starte in der App einen neuen und schließe dann hier ab.",
	}
	batchFullText = uploadpage.Text{
		English: "A batch holds up to 20,000 files and 2 GB. Publish what it has, then finish here.",
		German:  "Ein Lauf fasst bis zu 20.000 Dateien und 2 GB. Veröffentliche den Inhalt und schließe dann hier ab.",
	}
)

func getExtension(name string) string {
	return strings.ToLower(path.Ext(name))
}

func isTable(name string) bool {
	return getExtension(name) == ".csv" || getExtension(name) == ".xlsx"
}

// checkUploadedTable refuses an unreadable table while the admin is still at their computer.
func checkUploadedTable(_ context.Context, file uploadpage.File, content *os.File) error {
	if !isTable(file.Name) {
		return nil
	}
	data, err := io.ReadAll(content)
	if err != nil {
		return fmt.Errorf("read uploaded table: %w", err)
	}
	_, err = table.Read(data, tableFields)
	return err
}

func queueUploads(ctx context.Context, queries *db.Queries, upload uploadpage.Upload) error {
	batch, err := queries.LockPayslipBatch(ctx, upload.Admin.CompanyID)
	if postgres.IsNoRows(err) {
		return uploadpage.Refuse(noBatchText)
	}
	if err != nil {
		return fmt.Errorf("lock payslip batch: %w", err)
	}
	usage, err := queries.GetPayslipBatchUsage(ctx, batch.ID)
	if err != nil {
		return fmt.Errorf("get payslip batch usage: %w", err)
	}
	for _, file := range upload.Files {
		usage.FileCount++
		usage.TotalBytes += file.SizeBytes
		if usage.FileCount > maxFileCount || usage.TotalBytes > maxTotalBytes {
			return uploadpage.Refuse(batchFullText)
		}
		if err := files.Attach(ctx, queries, upload.Admin, purposeName, file.ID); err != nil {
			return err
		}
		err := queries.CreatePayslipUpload(ctx, db.CreatePayslipUploadParams{
			BatchID: batch.ID, CompanyID: batch.CompanyID, UploadedBy: upload.Admin.EmployeeID,
			FileID: file.ID, Name: file.Name, SizeBytes: file.SizeBytes,
		})
		if err != nil {
			return fmt.Errorf("queue payslip upload: %w", err)
		}
	}
	return nil
}
