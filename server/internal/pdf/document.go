package pdf

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image/jpeg"
	"strconv"
	"strings"
	"time"

	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/enums"
	pdfiumerrors "github.com/klippa-app/go-pdfium/errors"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"

	"staffnook/server/internal/apperror"
)

// The media type and the limits of one PDF.
const (
	ContentType  = "application/pdf"
	MaxBytes     = 20_000_000
	MaxPageCount = 200
)

const (
	maxRenderEdge    = 2000
	jpegQuality      = 85
	maxPageTextBytes = 50_000
	documentTimeout  = 10 * time.Second
)

// The faults of a file. Any other error is a fault of the server, and the call can be repeated.
var (
	ErrCorrupt           = apperror.Invalid("pdf_corrupt", "file is not a readable PDF")
	ErrPasswordProtected = apperror.Invalid("pdf_password_protected", "PDF requires a password")
	ErrTooComplex        = apperror.Invalid("pdf_too_complex", fmt.Sprintf("PDF is not processed within %s", documentTimeout))
	ErrTooLarge          = apperror.TooLarge("pdf_too_large", fmt.Sprintf("PDF exceeds %d bytes", MaxBytes)).
				WithParam("maxBytes", strconv.Itoa(MaxBytes))
	ErrTooManyPages = apperror.Invalid("pdf_too_many_pages", fmt.Sprintf("PDF has more than %d pages", MaxPageCount)).
			WithParam("maxCount", strconv.Itoa(MaxPageCount))
)

// Page is a page's size in points, and its text. A scan has no text.
type Page struct {
	Width, Height float64
	Text          string
}

// Document is a PDF that is readable and within the limits.
type Document struct {
	Pages []Page
}

// JoinText returns the text of all pages, or "" if they have none.
func (d Document) JoinText() string {
	texts := make([]string, len(d.Pages))
	for index, page := range d.Pages {
		texts[index] = page.Text
	}
	return strings.TrimSpace(strings.Join(texts, "\n"))
}

// Inspect checks content and extracts the text of each page.
func (e *Engine) Inspect(ctx context.Context, content []byte) (Document, error) {
	var result Document
	err := e.withDocument(ctx, content, func(document openDocument) error {
		for index := range document.pageCount {
			page, err := document.readPage(index)
			if err != nil {
				return err
			}
			result.Pages = append(result.Pages, page)
		}
		return nil
	})
	return result, err
}

// RenderPage returns a page as a JPEG of at most 2,000 × 2,000 px, or apperror.ErrNotFound.
func (e *Engine) RenderPage(ctx context.Context, content []byte, pageIndex int) ([]byte, error) {
	var encoded bytes.Buffer
	err := e.withDocument(ctx, content, func(document openDocument) error {
		if pageIndex < 0 || pageIndex >= document.pageCount {
			return apperror.ErrNotFound
		}
		rendered, err := document.instance.RenderPageInPixels(&requests.RenderPageInPixels{
			Page:        document.selectPage(pageIndex),
			Width:       maxRenderEdge,
			Height:      maxRenderEdge,
			RenderFlags: enums.FPDF_RENDER_FLAG_ANNOT,
			RenderForm:  true,
		})
		if err != nil {
			return err
		}
		defer rendered.Cleanup()
		return jpeg.Encode(&encoded, flattenOnWhite(rendered.Result), &jpeg.Options{Quality: jpegQuality})
	})
	return encoded.Bytes(), err
}

// withDocument opens content in a new instance, calls use, and converts its error.
func (e *Engine) withDocument(ctx context.Context, content []byte, use func(openDocument) error) error {
	if len(content) > MaxBytes {
		return ErrTooLarge
	}
	// PDFium repairs some truncated files, and then omits what was cut off.
	if !bytes.Contains(content, []byte("%%EOF")) {
		return ErrCorrupt
	}
	instance, err := e.acquireInstance(ctx)
	if err != nil {
		return apperror.Unavailable(err)
	}
	documentCtx, cancel := context.WithTimeout(ctx, e.timeout)
	defer cancel()
	// The instance is discarded either way, so an error of Kill or Close changes nothing.
	cancelKill := context.AfterFunc(documentCtx, func() { _ = instance.Kill() })

	document, err := loadDocument(instance, content)
	if err == nil {
		err = use(document)
	}
	if cancelKill() {
		_ = instance.Close()
		return convertError(err)
	}
	if ctx.Err() != nil {
		return apperror.Unavailable(ctx.Err())
	}
	return ErrTooComplex
}

func convertError(err error) error {
	if _, isConverted := errors.AsType[*apperror.Error](err); isConverted || err == nil {
		return err
	}
	if errors.Is(err, pdfiumerrors.ErrPassword) || errors.Is(err, pdfiumerrors.ErrSecurity) {
		return ErrPasswordProtected
	}
	return ErrCorrupt
}

type openDocument struct {
	instance  pdfium.Pdfium
	reference references.FPDF_DOCUMENT
	pageCount int
}

func loadDocument(instance pdfium.Pdfium, content []byte) (openDocument, error) {
	opened, err := instance.OpenDocument(&requests.OpenDocument{File: &content})
	if err != nil {
		return openDocument{}, err
	}
	count, err := instance.FPDF_GetPageCount(&requests.FPDF_GetPageCount{Document: opened.Document})
	switch {
	case err != nil:
		return openDocument{}, err
	case count.PageCount == 0:
		return openDocument{}, ErrCorrupt
	case count.PageCount > MaxPageCount:
		return openDocument{}, ErrTooManyPages
	}
	return openDocument{instance: instance, reference: opened.Document, pageCount: count.PageCount}, nil
}

func (d openDocument) selectPage(index int) requests.Page {
	return requests.Page{ByIndex: &requests.PageByIndex{Document: d.reference, Index: index}}
}

func (d openDocument) readPage(index int) (Page, error) {
	size, err := d.instance.GetPageSize(&requests.GetPageSize{Page: d.selectPage(index)})
	if err != nil {
		return Page{}, err
	}
	extracted, err := d.instance.GetPageText(&requests.GetPageText{Page: d.selectPage(index)})
	if err != nil {
		return Page{}, err
	}
	text := strings.ToValidUTF8(extracted.Text[:min(len(extracted.Text), maxPageTextBytes)], "")
	// PostgreSQL cannot store NUL.
	text = strings.NewReplacer("\r\n", "\n", "\x00", "").Replace(text)
	return Page{Width: size.Width, Height: size.Height, Text: strings.TrimSpace(text)}, nil
}
