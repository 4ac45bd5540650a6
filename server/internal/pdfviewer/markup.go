package pdfviewer

import (
	_ "embed"
	"fmt"

	g "maragu.dev/gomponents"
	"maragu.dev/gomponents/html"

	"staffnook/server/internal/pdf"
	"staffnook/server/internal/webpage"
)

var (
	//go:embed viewer.css
	viewerStyle string
	//go:embed viewer.js
	viewerScript string

	viewerPage = webpage.Page{Style: viewerStyle, Script: viewerScript}
)

func buildViewer(document pdf.Document, token string, text viewerText) g.Node {
	var nodes g.Group
	for index, page := range document.Pages {
		label := fmt.Sprintf(text.PageLabelFormat, index+1, len(document.Pages))
		nodes = append(nodes, html.Section(html.Aria("label", label),
			html.Div(html.Class("sheet"), html.TabIndex("0"), html.Img(
				// A relative path also works behind a proxy that adds a prefix.
				html.Src(fmt.Sprintf("%s/%d", token, index+1)),
				html.Width(fmt.Sprintf("%.0f", page.Width)), html.Height(fmt.Sprintf("%.0f", page.Height)),
				html.Alt(label), g.If(index > 0, html.Loading("lazy")),
			)),
			html.P(html.Class("error"), webpage.Hidden, g.Text(text.PageFailed)),
			buildCaption(label, page.Text, text),
		))
	}
	return append(nodes, html.Nav(
		html.Button(html.ID("zoom-out"), html.Aria("label", text.ZoomOut), html.Disabled(), g.Text("−")),
		html.Button(html.ID("zoom-in"), html.Aria("label", text.ZoomIn), g.Text("+")),
	))
}

func buildCaption(label, pageText string, text viewerText) g.Node {
	if pageText == "" {
		return html.P(html.Class("caption"), g.Text(label))
	}
	return html.Details(
		html.Summary(html.Span(html.Class("caption"), g.Text(label)), g.Text(text.ShowText)),
		html.P(html.Class("card"), g.Text(pageText)),
	)
}

func buildMessage(content message) g.Node {
	return html.Section(html.Class("card"), html.H1(g.Text(content.Heading)), html.P(g.Text(content.Hint)))
}
