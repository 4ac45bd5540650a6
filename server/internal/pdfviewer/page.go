package pdfviewer

import (
	"context"
	_ "embed"
	"errors"
	"fmt"
	"math"
	"net/http"
	"strconv"
	"time"

	"staffnook/server/internal/apperror"
	"staffnook/server/internal/pdf"
	"staffnook/server/internal/webpage"
)

const (
	requestTimeout = 45 * time.Second
	writeTimeout   = 15 * time.Second
	// Each request holds its whole PDF in memory, also while it waits for the engine.
	maxLoadedFileCount = 8
)

var (
	//go:embed viewer.html
	viewerBody string
	//go:embed viewer.css
	viewerStyle string
	//go:embed viewer.js
	viewerScript string

	viewerPage  = webpage.MustParse(webpage.Source{Body: viewerBody, Style: viewerStyle, Script: viewerScript})
	messagePage = webpage.MustParse(webpage.Source{Body: `<section class="card"><h1>{{.Heading}}</h1><p>{{.Hint}}</p></section>`})
)

type viewerData struct {
	Text  viewerText
	Pages []pageData
}

type pageData struct {
	Label         string
	ImagePath     string
	Width, Height int
	Text          string
}

// RegisterRoutes adds the viewer page and its images.
func (v *Viewer) RegisterRoutes(register func(pattern string, handler http.Handler)) {
	register("GET /pdf/{token}", v.withContent(v.serveViewer))
	register("GET /pdf/{token}/{pageNumber}", v.withContent(v.servePageImage))
}

// withContent verifies the link, and passes its file and language to serve.
func (v *Viewer) withContent(serve func(w http.ResponseWriter, r *http.Request, content []byte, locale string) error) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		claims, isValid := v.verifyToken(r.PathValue("token"))
		if !isValid {
			locale := webpage.SelectLocale(r)
			v.renderMessage(w, http.StatusGone, locale, textByLocale[locale].Expired)
			return
		}
		ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
		defer cancel()
		locale := string(claims.Locale)
		// A client that stops reading must not keep its file loaded. This fails only on a closed connection.
		_ = http.NewResponseController(w).SetWriteDeadline(time.Now().Add(requestTimeout + writeTimeout))

		err := v.useFile(ctx, claims, func(content []byte) error { return serve(w, r.WithContext(ctx), content, locale) })
		switch {
		case errors.Is(err, apperror.ErrNotFound):
			http.NotFound(w, r)
		case err != nil && r.Context().Err() == nil:
			v.logger.ErrorContext(ctx, "PDF not shown", "error", err)
			v.renderMessage(w, http.StatusServiceUnavailable, locale, textByLocale[locale].Failed)
		}
	}
}

// useFile waits until fewer than maxLoadedFileCount files are in memory, and passes the link's file to use.
func (v *Viewer) useFile(ctx context.Context, claims linkClaims, use func(content []byte) error) error {
	if err := v.loadedFiles.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait to load PDF: %w", err)
	}
	defer v.loadedFiles.Release(1)
	content, err := v.store.Read(ctx, claims.CompanyID, claims.FileID)
	if err != nil {
		return err
	}
	return use(content)
}

func (v *Viewer) serveViewer(w http.ResponseWriter, r *http.Request, content []byte, locale string) error {
	document, err := v.engine.Inspect(r.Context(), content)
	if err != nil {
		return err
	}
	text := textByLocale[locale]
	data := viewerData{Text: text, Pages: buildPageData(document, r.PathValue("token"), text)}
	return viewerPage.Render(w, http.StatusOK, webpage.View{Locale: locale, Title: text.Title, Data: data})
}

func (v *Viewer) servePageImage(w http.ResponseWriter, r *http.Request, content []byte, _ string) error {
	pageNumber, err := strconv.Atoi(r.PathValue("pageNumber"))
	if err != nil {
		return apperror.ErrNotFound
	}
	encoded, err := v.engine.RenderPage(r.Context(), content, pageNumber-1)
	if err != nil {
		return err
	}
	w.Header().Set("Content-Type", "image/jpeg")
	// A write fails only when the client has disconnected.
	_, _ = w.Write(encoded)
	return nil
}

func (v *Viewer) renderMessage(w http.ResponseWriter, status int, locale string, content message) {
	if err := messagePage.Render(w, status, webpage.View{Locale: locale, Title: content.Heading, Data: content}); err != nil {
		v.logger.Error("PDF message page failed", "error", err)
		w.WriteHeader(http.StatusInternalServerError)
	}
}

func buildPageData(document pdf.Document, token string, text viewerText) []pageData {
	pages := make([]pageData, len(document.Pages))
	for index, page := range document.Pages {
		pages[index] = pageData{
			Label: fmt.Sprintf(text.PageLabelFormat, index+1, len(pages)),
			// A relative path also works behind a proxy that adds a prefix.
			ImagePath: fmt.Sprintf("%s/%d", token, index+1),
			Width:     int(math.Round(page.Width)),
			Height:    int(math.Round(page.Height)),
			Text:      page.Text,
		}
	}
	return pages
}
