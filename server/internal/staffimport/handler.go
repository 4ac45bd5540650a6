// Package staffimport adds and updates employees from a CSV or XLSX file. docs/imports.md states the rules.
//
// Only the file and the admin's options are stored. Each request builds a plan from them and from the
// current employees, so the preview and the confirmation run the same code.
package staffimport

import (
	"context"
	"fmt"
	"io"
	"os"

	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/files"
	"staffnook/server/internal/table"
	"staffnook/server/internal/uploadpage"
)

const eventTopic = "staffImport"

// Handler implements the operations of openapi/staffimport.yaml.
type Handler struct {
	pool      *pgxpool.Pool
	queries   *db.Queries
	files     *files.Store
	publisher *events.Publisher
}

// NewHandler returns a Handler, and registers its purpose with uploadPage.
func NewHandler(pool *pgxpool.Pool, store *files.Store, publisher *events.Publisher, uploadPage *uploadpage.Handler) *Handler {
	uploadPage.RegisterPurpose(uploadpage.Purpose{
		Name:    "staff_import",
		Heading: uploadpage.Text{English: "Upload your staff list", German: "Mitarbeiterliste hochladen"},
		Hint: uploadpage.Text{
			English: "One row for each person, with a name and a work email. You’ll review everything in the app before it’s saved.",
			German:  "Eine Zeile pro Person, mit Name und dienstlicher E-Mail-Adresse. Vor dem Speichern prüfst du alles in der App.",
		},
		MaxBytesByExtension: map[string]int64{".csv": table.MaxFileBytes, ".tsv": table.MaxFileBytes, ".txt": table.MaxFileBytes, ".xlsx": table.MaxFileBytes},
		MaxFileCount:        1,
		CheckFile:           checkFile,
		Complete:            replaceDraft,
		Topics:              []string{eventTopic},
	})
	return &Handler{pool: pool, queries: db.New(pool), files: store, publisher: publisher}
}

// checkFile refuses an unreadable file while the admin is still on the upload page.
func checkFile(_ context.Context, _ uploadpage.File, file *os.File) error {
	content, err := io.ReadAll(file)
	if err != nil {
		return fmt.Errorf("read uploaded file: %w", err)
	}
	_, err = table.Read(content, fields)
	return err
}

// replaceDraft leaves the file pending, so an abandoned draft is deleted with it.
func replaceDraft(ctx context.Context, queries *db.Queries, upload uploadpage.Upload) error {
	return queries.ReplaceStaffImport(ctx, db.ReplaceStaffImportParams{
		CompanyID: upload.Admin.CompanyID, CreatedBy: upload.Admin.EmployeeID, FileID: upload.Files[0].ID, FileName: upload.Files[0].Name,
	})
}
