package dataexport

import (
	_ "embed"
	"net/url"

	g "maragu.dev/gomponents"
	"maragu.dev/gomponents/html"

	"staffnook/server/internal/access"
	"staffnook/server/internal/dates"
)

//go:embed page.css
var pageStyle string

func buildPage(principal *access.Principal, text localizedText, sections g.Node) g.Node {
	return html.Doctype(html.HTML(html.Lang(string(principal.Locale)),
		html.Head(
			html.Meta(html.Charset("utf-8")),
			html.Meta(html.Name("viewport"), html.Content("width=device-width, initial-scale=1")),
			html.TitleEl(g.Text(text.Page["title"])),
			html.StyleEl(g.Raw(pageStyle)),
		),
		html.Body(
			html.H1(g.Text(text.Page["title"])),
			html.P(g.Textf("%s %s. %s", text.Page["created"], dates.Format(principal.Today), text.Page["exclusions"])),
			sections,
		),
	))
}

func buildRecord(content record) g.Node {
	return html.Article(
		html.Dl(g.Map(content.Fields, func(item field) g.Node {
			return g.Group{html.Dt(g.Text(item.Label)), html.Dd(g.Text(item.Value))}
		})),
		g.Map(content.Attachments, func(item attachment) g.Node {
			return html.A(html.Href((&url.URL{Path: item.Path}).String()), g.Text(item.Path))
		}),
	)
}
