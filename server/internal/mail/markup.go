package mail

import (
	"strings"

	g "maragu.dev/gomponents"
	"maragu.dev/gomponents/html"

	"staffnook/server/internal/color"
)

// Mail clients drop style sheets and flexbox, hence tables and inline styles.
const (
	bodyStyle      = "margin:0;padding:24px 16px;background:#F4F5F7;color:#101828;font:15px/22px -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif"
	tableStyle     = "max-width:520px;table-layout:fixed;overflow-wrap:break-word"
	headerStyle    = "padding:20px 24px;border-radius:12px 12px 0 0;font-size:17px;font-weight:600;"
	logoStyle      = "margin-right:12px;border-radius:8px;background:#FFFFFF;vertical-align:middle"
	contentStyle   = "padding:28px 24px;border:1px solid #E4E7EC;border-top:0;border-radius:0 0 12px 12px;background:#FFFFFF"
	headingStyle   = "margin:0;font-size:24px;line-height:30px;letter-spacing:-0.5px"
	paragraphStyle = "margin:12px 0 0;color:#475467;white-space:pre-line"
	actionStyle    = "margin:24px 0 0"
	buttonStyle    = "display:inline-block;padding:13px 24px;border-radius:12px;font-weight:600;text-decoration:none;"
	codeHintStyle  = "margin:24px 0 8px;color:#475467;font-size:13px"
	codeStyle      = "margin:0;padding:13px 8px;border-radius:10px;background:#F2F4F7;font:600 17px/22px ui-monospace,Menlo,Consolas,monospace;text-align:center"
	footnoteStyle  = "margin:24px 0 0;color:#667085;font-size:13px;line-height:18px"
	footerStyle    = "padding:16px;color:#667085;font-size:12px;text-align:center"
)

// formatHTMLBody fails unless data.PrimaryColor is #RRGGBB.
func formatHTMLBody(data layoutData) (string, error) {
	textColor, err := color.SelectTextColor(data.PrimaryColor)
	if err != nil {
		return "", err
	}
	brandStyle := "background:" + data.PrimaryColor + ";color:" + textColor
	var body strings.Builder
	err = html.Doctype(html.HTML(html.Lang(data.Labels.Language),
		html.Head(
			html.Meta(html.Charset("utf-8")),
			html.Meta(html.Name("viewport"), html.Content("width=device-width, initial-scale=1")),
			html.TitleEl(g.Text(data.Subject)),
		),
		html.Body(html.Style(bodyStyle), html.Table(
			html.Role("presentation"), html.Width("100%"), html.Style(tableStyle),
			g.Attr("align", "center"), g.Attr("cellpadding", "0"), g.Attr("cellspacing", "0"),
			html.Tr(html.Td(html.Style(headerStyle+brandStyle), buildLogo(data), g.Text(data.BrandName))),
			html.Tr(html.Td(html.Style(contentStyle), buildContent(data, brandStyle))),
			html.Tr(html.Td(html.Style(footerStyle), g.Text(data.Labels.Footer))),
		)),
	)).Render(&body)
	return body.String(), err
}

func buildLogo(data layoutData) g.Node {
	if data.LogoID == nil {
		return nil
	}
	return html.Img(html.Src(data.PublicURL+"/logos/"+data.LogoID.String()), html.Alt(""), html.Height("36"), html.Style(logoStyle))
}

func buildContent(data layoutData, brandStyle string) g.Node {
	return g.Group{
		html.H1(html.Style(headingStyle), g.Text(data.Heading)),
		g.Map(data.Paragraphs, func(paragraph string) g.Node { return html.P(html.Style(paragraphStyle), g.Text(paragraph)) }),
		g.If(data.ActionPath != "", html.P(html.Style(actionStyle),
			html.A(html.Href(data.PublicURL+data.ActionPath), html.Style(buttonStyle+brandStyle), g.Text(data.ActionLabel)),
		)),
		g.If(data.Code != "", g.Group{
			html.P(html.Style(codeHintStyle), g.Text(data.Labels.CodeHint)),
			html.P(html.Style(codeStyle), g.Text(data.Code)),
		}),
		g.If(data.Footnote != "", html.P(html.Style(footnoteStyle), g.Text(data.Footnote))),
	}
}
