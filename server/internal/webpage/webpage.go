// Package webpage renders the server's few HTML pages in one layout under a strict
// Content-Security-Policy.
package webpage

import (
	"bytes"
	"crypto/sha256"
	_ "embed"
	"encoding/base64"
	"fmt"
	"html/template"
	"net/http"
	"strings"

	"golang.org/x/text/language"

	"staffnook/server/internal/color"
)

var (
	//go:embed layout.html
	layoutTemplate string
	//go:embed layout.css
	layoutStyle string

	languageMatcher = language.NewMatcher([]language.Tag{language.English, language.German})
)

// Source is what one page adds to the layout.
type Source struct {
	// Body is an html/template that receives View.Data.
	Body string
	// Style and Script are inlined, and are the only ones that the policy allows.
	Style  string
	Script string
}

// View holds the values of one response.
type View struct {
	Locale string
	Title  string
	// Brand replaces Staffnook's name, mark and colour, if it is set.
	Brand *Brand
	Data  any
}

// Brand is a company's branding.
type Brand struct {
	Name         string
	PrimaryColor string
	// LogoURL is empty if the company has no logo.
	LogoURL string
}

// buildStyle returns the rule that recolours the layout. The database allows only #RRGGBB as PrimaryColor.
func (b *Brand) buildStyle() (string, error) {
	if b == nil {
		return "", nil
	}
	textColor, err := color.SelectTextColor(b.PrimaryColor)
	return ":root{--primary:" + b.PrimaryColor + ";--on-primary:" + textColor + ";--primary-text:var(--text)}", err
}

// Page is a parsed Source.
type Page struct {
	template *template.Template
	style    template.CSS
	script   template.JS
	policy   string
}

// MustParse returns the Page for source, and panics if its Body is malformed.
func MustParse(source Source) *Page {
	layout := template.Must(template.New("layout").Parse(layoutTemplate))
	template.Must(layout.New("body").Parse(source.Body))
	style := layoutStyle + source.Style
	return &Page{
		template: layout,
		style:    template.CSS(style),        //nolint:gosec // Embedded at build time.
		script:   template.JS(source.Script), //nolint:gosec // Embedded at build time.
		policy: strings.Join([]string{
			"default-src 'none'",
			"script-src " + formatHashSource(source.Script),
			"img-src 'self' data:",
			"connect-src 'self'",
			"form-action 'self'",
			"frame-ancestors 'self'",
			"base-uri 'none'",
		}, "; "),
	}
}

// Render writes the page with the given status. It writes nothing if the template fails.
func (p *Page) Render(w http.ResponseWriter, status int, view View) error {
	brandStyle, err := view.Brand.buildStyle()
	if err != nil {
		return fmt.Errorf("render page %q: %w", view.Title, err)
	}
	style := p.style + template.CSS(brandStyle) //nolint:gosec // Built from two hexadecimal colours.
	var document bytes.Buffer
	if err := p.template.Execute(&document, map[string]any{"View": view, "Style": style, "Script": p.script}); err != nil {
		return fmt.Errorf("render page %q: %w", view.Title, err)
	}
	header := w.Header()
	header.Set("Content-Type", "text/html; charset=utf-8")
	header.Set("Content-Security-Policy", "style-src "+formatHashSource(string(style))+"; "+p.policy)
	header.Set("Cache-Control", "no-store")
	header.Set("Referrer-Policy", "no-referrer")
	header.Set("X-Content-Type-Options", "nosniff")
	w.WriteHeader(status)
	// A write fails only when the client has disconnected.
	_, _ = document.WriteTo(w)
	return nil
}

// SelectLocale returns "en" or "de", whichever suits the request's Accept-Language better.
func SelectLocale(r *http.Request) string {
	tag, _ := language.MatchStrings(languageMatcher, r.Header.Get("Accept-Language"))
	base, _ := tag.Base()
	return base.String()
}

func formatHashSource(content string) string {
	hash := sha256.Sum256([]byte(content))
	return "'sha256-" + base64.StdEncoding.EncodeToString(hash[:]) + "'"
}
