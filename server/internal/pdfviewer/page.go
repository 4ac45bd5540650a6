package pdfviewer

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"time"

	"staffnook/server/internal/apperror"
	"staffnook/server/internal/webpage"
)

const (
	requestTimeout = 45 * time.Second
	writeTimeout   = 15 * time.Second
	// Each request holds its whole PDF in memory, also while it waits for the engine.
	maxLoadedFileCount = 8
)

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
	body := buildViewer(document, r.PathValue("token"), text)
	return viewerPage.Render(w, http.StatusOK, webpage.View{Locale: locale, Title: text.Title, Body: body})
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
	view := webpage.View{Locale: locale, Title: content.Heading, Body: buildMessage(content)}
	if err := new(webpage.Page).Render(w, status, view); err != nil {
		v.logger.Error("PDF message page failed", "error", err)
		w.WriteHeader(http.StatusInternalServerError)
	}
}
