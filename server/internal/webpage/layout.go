package webpage

import (
	_ "embed"

	g "maragu.dev/gomponents"
	"maragu.dev/gomponents/html"
)

const productName = "Staffnook"

var (
	//go:embed layout.css
	layoutStyle string
	//go:embed mark.svg
	productMark string
)

// Hidden is the attribute of an element that a page's script reveals.
var Hidden = g.Attr("hidden")

// buildLayout writes style and script as they are, so they must hold no user's text.
func buildLayout(view View, style, script string) g.Node {
	name, logo := productName, g.Raw(productMark)
	if brand := view.Brand; brand != nil {
		name = brand.Name
		logo = g.If(brand.LogoURL != "", html.Img(html.Class("logo"), html.Src(brand.LogoURL), html.Alt("")))
	}
	return html.Doctype(html.HTML(html.Lang(view.Locale),
		html.Head(
			html.Meta(html.Charset("utf-8")),
			html.Meta(html.Name("viewport"), html.Content("width=device-width, initial-scale=1")),
			html.Meta(html.Name("robots"), html.Content("noindex")),
			html.TitleEl(g.Text(view.Title+" · "+name)),
			html.Link(html.Rel("icon"), html.Href("data:,")),
			html.StyleEl(g.Raw(style)),
		),
		html.Body(
			html.Header(html.Class("brand"), logo, g.Text(name)),
			html.Main(view.Body),
			html.Script(g.Raw(script)),
		),
	))
}
