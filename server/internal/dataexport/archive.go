package dataexport

import (
	"archive/zip"
	"context"
	"embed"
	"fmt"
	"io"
	"io/fs"
	"strings"

	g "maragu.dev/gomponents"
	"maragu.dev/gomponents/html"

	"staffnook/server/internal/access"
)

// Each file NN_name.sql is one section of the page. Its query takes the company id as $1 and the employee
// id as $2, and its column names are keys in text.json. sqlc is not used because it cannot stream rows.
//
//go:embed sections/*.sql
var sectionFiles embed.FS

// writeArchive writes the page and then its attachments, holding one row or one copy buffer at a time.
func (h *Handler) writeArchive(ctx context.Context, principal *access.Principal, destination io.Writer) error {
	archive := zip.NewWriter(destination)
	page, err := archive.CreateHeader(&zip.FileHeader{Name: "my-data.html", Method: zip.Deflate, Modified: h.now()})
	if err != nil {
		return err
	}
	formatter := &recordFormatter{text: textByLocale[principal.Locale], location: principal.Location}
	if err := h.writePage(ctx, principal, formatter, page); err != nil {
		return err
	}
	for _, attachment := range formatter.attachments {
		// PDFs and JPEGs are already compressed, but some unzip tools reject a streamed entry that is only stored.
		entry, err := archive.CreateHeader(&zip.FileHeader{Name: attachment.Path, Method: zip.Deflate, Modified: h.now()})
		if err != nil {
			return err
		}
		if err := h.store.Copy(ctx, principal.CompanyID, attachment.fileID, 0, entry); err != nil {
			return err
		}
	}
	return archive.Close()
}

func (h *Handler) writePage(ctx context.Context, principal *access.Principal, formatter *recordFormatter, page io.Writer) error {
	sections := g.NodeFunc(func(body io.Writer) error { return h.writeSections(ctx, principal, formatter, body) })
	return buildPage(principal, formatter.text, sections).Render(page)
}

func (h *Handler) writeSections(ctx context.Context, principal *access.Principal, formatter *recordFormatter, page io.Writer) error {
	sections, err := fs.ReadDir(sectionFiles, "sections")
	if err != nil {
		return err
	}
	for _, section := range sections {
		if err := h.writeSection(ctx, principal, formatter, page, section.Name()); err != nil {
			return fmt.Errorf("write section %s: %w", section.Name(), err)
		}
	}
	return nil
}

func (h *Handler) writeSection(ctx context.Context, principal *access.Principal, formatter *recordFormatter, page io.Writer, fileName string) error {
	query, err := sectionFiles.ReadFile("sections/" + fileName)
	if err != nil {
		return err
	}
	_, name, _ := strings.Cut(strings.TrimSuffix(fileName, ".sql"), "_")
	if err := html.H2(g.Text(formatter.text.Sections[name])).Render(page); err != nil {
		return err
	}
	rows, err := h.pool.Query(ctx, string(query), principal.CompanyID, principal.EmployeeID)
	if err != nil {
		return err
	}
	defer rows.Close()
	for rows.Next() {
		record, err := formatter.formatRecord(name, rows)
		if err != nil {
			return err
		}
		if err := buildRecord(record).Render(page); err != nil {
			return err
		}
	}
	if rows.Err() == nil && rows.CommandTag().RowsAffected() == 0 {
		return html.P(g.Text(formatter.text.Page["empty"])).Render(page)
	}
	return rows.Err()
}
