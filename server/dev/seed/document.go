package seed

import (
	"bytes"
	"context"
	"fmt"
	"maps"
	"slices"
	"strings"

	"codeberg.org/go-pdf/fpdf"
	"github.com/google/uuid"

	"staffnook/server/internal/api"
	"staffnook/server/internal/document"
	"staffnook/server/internal/files"
	"staffnook/server/internal/pdf"
)

// pdfEntry is a one-page PDF that is rendered from its paragraphs.
type pdfEntry struct {
	Title      string   `json:"title"`
	Paragraphs []string `json:"paragraphs"`
}

type documentEntry struct {
	pdfEntry
	Author                  string       `json:"author"`
	PublishedOn             relativeDate `json:"publishedOn"`
	RequiresAcknowledgement bool         `json:"requiresAcknowledgement"`
	// PendingEmployees have not acknowledged the document, and all others have.
	PendingEmployees []string `json:"pendingEmployees"`
}

func (s *seeder) insertDocuments(ctx context.Context, entries []documentEntry) error {
	for _, entry := range entries {
		if err := s.insertDocument(ctx, entry); err != nil {
			return fmt.Errorf("%q: %w", entry.Title, err)
		}
	}
	return nil
}

func (s *seeder) insertDocument(ctx context.Context, entry documentEntry) error {
	file, err := s.insertTextPDF(ctx, entry.Author, document.FilePurpose, entry.pdfEntry)
	if err != nil {
		return err
	}
	documentID, publishedOn := uuid.New(), entry.PublishedOn.resolve(s.today)
	err = s.exec(ctx, `
		INSERT INTO documents (id, company_id, title, file_id, file_name, requires_acknowledgement, published_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7)`,
		documentID, s.ID, entry.Title, file.ID, file.Name, entry.RequiresAcknowledgement, s.getTimestamp(publishedOn, 9, 0))
	if err != nil || !entry.RequiresAcknowledgement {
		return err
	}
	for index, key := range slices.Sorted(maps.Keys(s.Employees)) {
		if slices.Contains(entry.PendingEmployees, key) {
			continue
		}
		err := s.exec(ctx, `
			INSERT INTO document_acknowledgements (company_id, document_id, version, employee_id, acknowledged_at)
			SELECT company_id, $1, 1, id, $3 FROM employees WHERE id = $2 AND status = 'active'`,
			documentID, s.Employees[key].ID, s.getTimestamp(publishedOn.AddDate(0, 0, index%3), 10, 11*index))
		if err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) insertTextPDF(ctx context.Context, authorKey, purpose string, entry pdfEntry) (api.PdfFile, error) {
	author, err := s.findEmployee(authorKey)
	if err != nil {
		return api.PdfFile{}, err
	}
	page := fpdf.New("P", "mm", "A5", "")
	encodeText := page.UnicodeTranslatorFromDescriptor("")
	page.SetMargins(16, 18, 16)
	page.AddPage()
	page.SetFont("Helvetica", "B", 20)
	page.MultiCell(0, 12, encodeText(entry.Title), "B", "L", false)
	page.SetFont("Helvetica", "", 12)
	page.MultiCell(0, 6, encodeText("\n"+strings.Join(entry.Paragraphs, "\n\n")), "", "L", false)
	var content bytes.Buffer
	if err := page.Output(&content); err != nil {
		return api.PdfFile{}, err
	}
	fileID, err := s.insertFile(ctx, author, purpose, files.NewContent(pdf.ContentType, content.Bytes()))
	return api.PdfFile{ID: fileID, Name: strings.ReplaceAll(strings.ToLower(entry.Title), " ", "-") + ".pdf"}, err
}
