package applink

import (
	_ "embed"
	"html/template"
	"net/http"

	"staffnook/server/internal/webpage"
)

const appScheme = "staffnook"

var (
	//go:embed landing.html
	landingBody string
	//go:embed landing.css
	landingStyle string
	//go:embed landing.js
	landingScript string

	landingPage = webpage.MustParse(webpage.Source{Body: landingBody, Style: landingStyle, Script: landingScript})
)

type landingData struct {
	Text    landingText
	Heading string
	AppURL  template.URL
	HasCode bool
}

func (h *Handler) serveCodeLanding(w http.ResponseWriter, r *http.Request) {
	text := landingTextByLocale[webpage.SelectLocale(r)]
	heading, ok := text.HeadingByPurpose[r.PathValue("purpose")]
	if !ok {
		heading = text.DefaultHeading
	}
	h.renderLanding(w, r, landingData{Text: text, Heading: heading, HasCode: true})
}

func (h *Handler) serveScreenLanding(w http.ResponseWriter, r *http.Request) {
	text := landingTextByLocale[webpage.SelectLocale(r)]
	h.renderLanding(w, r, landingData{Text: text, Heading: text.DefaultHeading})
}

func (h *Handler) renderLanding(w http.ResponseWriter, r *http.Request, data landingData) {
	// html/template refuses custom schemes unless the value is a template.URL; it still escapes it.
	data.AppURL = template.URL(appScheme + ":/" + r.URL.RequestURI()) //nolint:gosec // The scheme is constant.
	view := webpage.View{Locale: webpage.SelectLocale(r), Title: data.Heading, Data: data}
	if err := landingPage.Render(w, http.StatusOK, view); err != nil {
		h.logger.ErrorContext(r.Context(), "landing page failed", "error", err)
		w.WriteHeader(http.StatusInternalServerError)
	}
}
