package payslipbatch

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"staffnook/server/internal/apperror"
	"staffnook/server/internal/db"
	"staffnook/server/internal/files"
	"staffnook/server/internal/pdf"
	"staffnook/server/internal/table"
)

var errTableUnreadable = apperror.Invalid("table_unreadable", "table in a ZIP cannot be read")

// fileStore writes what the batch keeps of a stored file.
type fileStore func(queries *db.Queries, batch db.PayslipBatch, fileID uuid.UUID) error

// processFile adds a PDF or a table to the batch. storedID is nil for an entry of a ZIP.
func (r *uploadRun) processFile(ctx context.Context, name string, content []byte, storedID *uuid.UUID) error {
	readFile, contentType := r.readPDF, pdf.ContentType
	if isTable(name) {
		readFile, contentType = r.readTable, "application/octet-stream"
	}
	store, err := readFile(ctx, name, content)
	if err != nil {
		return r.refuseFile(ctx, name, err)
	}
	if storedID != nil {
		return r.commitEntry(ctx, true, func(queries *db.Queries, batch db.PayslipBatch) error {
			return store(queries, batch, *storedID)
		})
	}
	fileID, err := r.deps.Files.Save(ctx, r.uploader, purposeName, files.NewContent(contentType, content))
	if err != nil {
		return err
	}
	return r.commitEntry(ctx, false, func(queries *db.Queries, batch db.PayslipBatch) error {
		if err := files.Attach(ctx, queries, r.uploader, purposeName, fileID); err != nil {
			return err
		}
		return store(queries, batch, fileID)
	})
}

func (r *uploadRun) readPDF(ctx context.Context, name string, content []byte) (fileStore, error) {
	document, err := r.deps.Engine.Inspect(ctx, content)
	if err != nil {
		return nil, err
	}
	facts := r.directory.ReadText(document.JoinText())
	return func(queries *db.Queries, batch db.PayslipBatch, fileID uuid.UUID) error {
		return replaceFile(ctx, queries, db.CreatePayslipBatchFileParams{
			BatchID: batch.ID, Name: name, FileID: &fileID,
			HasText: facts.HasText, NamedIds: facts.NamedIDs, HintedIds: facts.HintedIDs, Amounts: facts.Amounts,
		})
	}, nil
}

func (r *uploadRun) readTable(ctx context.Context, name string, content []byte) (fileStore, error) {
	source, err := table.Read(content, tableFields)
	if err != nil {
		return nil, errTableUnreadable
	}
	return func(queries *db.Queries, batch db.PayslipBatch, fileID uuid.UUID) error {
		if err := files.Replace(ctx, queries, r.uploader, purposeName, batch.TableFileID, nil); err != nil {
			return err
		}
		batch.TableFileID = &fileID
		return importTable(ctx, queries, batch, tableReader{
			name: name, source: source, mapping: source.MapColumns(tableFields), today: r.deps.Now(),
		})
	}, nil
}

// refuseFile lists a file with its fault. It returns cause if the fault is the server's, so that the file is retried.
func (r *uploadRun) refuseFile(ctx context.Context, name string, cause error) error {
	fault, ok := errors.AsType[*apperror.Error](cause)
	if !ok || fault.Kind == apperror.KindUnavailable {
		return cause
	}
	return r.commitEntry(ctx, false, func(queries *db.Queries, batch db.PayslipBatch) error {
		return replaceFile(ctx, queries, db.CreatePayslipBatchFileParams{BatchID: batch.ID, Name: name, ErrorCode: fault.Code})
	})
}

// replaceFile lets a corrected file take the place of the one with its name.
func replaceFile(ctx context.Context, queries *db.Queries, file db.CreatePayslipBatchFileParams) error {
	err := queries.DiscardPayslipBatchFileByName(ctx, db.DiscardPayslipBatchFileByNameParams{BatchID: file.BatchID, Name: file.Name})
	if err != nil {
		return fmt.Errorf("discard earlier batch file: %w", err)
	}
	return queries.CreatePayslipBatchFile(ctx, file)
}
