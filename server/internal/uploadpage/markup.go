package uploadpage

import (
	_ "embed"

	g "maragu.dev/gomponents"
	"maragu.dev/gomponents/html"

	"staffnook/server/internal/api"
	"staffnook/server/internal/webpage"
)

var (
	//go:embed page.css
	pageStyle string
	//go:embed page.js
	pageScript string

	page = webpage.Page{Style: pageStyle, Script: pageScript}

	uploadSymbol   = g.Raw(`<svg class="symbol branded" viewBox="0 0 24 24" aria-hidden="true"><path d="M12 15V4M7.5 8.5 12 4l4.5 4.5M4 14v6h16v-6"/></svg>`)
	completeSymbol = g.Raw(`<svg class="symbol success" viewBox="0 0 24 24" aria-hidden="true"><path d="m5 12.5 4.5 4.5L19 7.5"/></svg>`)
	expiredSymbol  = g.Raw(`<svg class="symbol" viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="9"/><path d="M12 7v5l3 2"/></svg>`)
)

// buildPage includes the notices for every later status, which the script reveals.
func buildPage(data pageData) g.Node {
	text := data.Text
	if data.Status == "" {
		return html.Section(html.Class("card notice"), html.H1(g.Text(text["unavailable"])), html.P(g.Text(text["unavailableTip"])))
	}
	return g.Group{
		g.If(data.Status == api.UploadSessionStatusOpen, buildForm(data)),
		buildNotice(data, api.UploadSessionStatusComplete, completeSymbol, text["completeTitle"], text["completeHint"]),
		buildNotice(data, api.UploadSessionStatusExpired, expiredSymbol, text["expiredTitle"], text["expiredHint"]),
	}
}

func buildNotice(data pageData, status api.UploadSessionStatus, symbol g.Node, title, hint string) g.Node {
	return html.Section(html.ID(string(status)), html.Class("card notice"), g.If(data.Status != status, webpage.Hidden),
		symbol,
		html.H1(html.TabIndex("-1"), g.Text(title)),
		html.P(g.Text(hint)),
	)
}

func buildForm(data pageData) g.Node {
	text := data.Text
	return html.Section(html.ID("open"), html.Class("card"),
		html.Data("rules", data.RulesJSON), html.Data("one-file-only", text["oneFileOnly"]),
		html.Data("waiting", text["waiting"]), html.Data("uploading", text["uploading"]),
		html.Data("uploaded", text["uploaded"]), html.Data("failed", text["failed"]),

		html.Div(html.Class("text"), html.H1(g.Text(data.Heading)), html.P(g.Text(data.Hint))),
		buildDropZone(data),
		html.P(html.ID("error"), html.Class("error"), html.Role("alert"), webpage.Hidden),
		html.Div(html.ID("finish-section"), html.Class("text"), g.If(data.FileCount == 0, webpage.Hidden),
			html.Button(html.ID("finish"), html.Class("button"), html.Type("button"), g.Text(text["finish"])),
			html.P(html.Class("caption"), html.Role("status"),
				g.Text(text["received"]+" "), html.Span(html.ID("file-count"), g.Textf("%d", data.FileCount))),
		),
		html.Ul(html.ID("files")),
		html.P(html.Class("caption"), g.Text(text["privacy"])),
		html.Template(html.ID("file-row"), html.Li(
			html.Span(html.Class("name")),
			html.Progress(html.Max("1"), html.Value("0"), html.Aria("label", text["uploading"]), webpage.Hidden),
			html.Span(html.Class("result"), html.Aria("live", "polite")),
			html.Button(html.Class("button secondary"), html.Type("button"), webpage.Hidden, g.Text(text["retry"])),
		)),
	)
}

func buildDropZone(data pageData) g.Node {
	chooseLabel, dropHint := data.Text["chooseFile"], data.Text["dropFile"]
	if data.IsMultiple {
		chooseLabel, dropHint = data.Text["chooseFiles"], data.Text["dropFiles"]
	}
	return html.Label(html.ID("drop-zone"),
		html.Input(html.ID("file-input"), html.Type("file"), html.Accept(data.Accept), g.If(data.IsMultiple, html.Multiple())),
		uploadSymbol,
		html.Span(html.Class("button"), g.Text(chooseLabel)),
		html.Span(html.Class("drop-hint"), g.Text(dropHint)),
		html.Span(html.Class("caption"), g.Text(data.Limits)),
	)
}
