package applink

import (
	_ "embed"
	"net/http"

	g "maragu.dev/gomponents"
	"maragu.dev/gomponents/html"

	"staffnook/server/internal/webpage"
)

const appScheme = "staffnook"

var (
	//go:embed landing.css
	landingStyle string
	//go:embed landing.js
	landingScript string

	landingPage = webpage.Page{Style: landingStyle, Script: landingScript}
)

type landingData struct {
	Text    landingText
	Heading string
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
	view := webpage.View{Locale: webpage.SelectLocale(r), Title: data.Heading, Body: buildLanding(data, appScheme+":/"+r.URL.RequestURI())}
	if err := landingPage.Render(w, http.StatusOK, view); err != nil {
		h.logger.ErrorContext(r.Context(), "landing page failed", "error", err)
		w.WriteHeader(http.StatusInternalServerError)
	}
}

func buildLanding(data landingData, appURL string) g.Node {
	text := data.Text
	return g.Group{
		html.Section(html.Class("card"),
			html.Div(html.Class("text"), html.H1(g.Text(data.Heading)), html.P(g.Text(text.Introduction))),
			g.If(data.HasCode, html.P(html.ID("missing-code"), html.Class("error"), html.Role("alert"), webpage.Hidden, g.Text(text.MissingCode))),
			html.A(html.ID("open-app"), html.Class("button"), html.Href(appURL), g.Text(text.OpenApp)),
		),
		g.If(data.HasCode, html.Section(html.ID("code-section"), html.Class("card"), webpage.Hidden,
			html.Div(html.Class("text"), html.H2(g.Text(text.CodeHeading)), html.P(g.Text(text.CodeHint))),
			html.Code(html.ID("code")),
			html.Button(html.ID("copy-code"), html.Class("button secondary"), html.Type("button"),
				html.Aria("live", "polite"), html.Data("copied-label", text.Copied), g.Text(text.CopyCode)),
		)),
		html.P(html.Class("caption"), g.Text(text.InstallHint)),
	}
}
