// Package webpage renders the server's few HTML pages in one layout under a strict
// Content-Security-Policy.
package webpage

import (
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"net/http"
	"strings"

	"golang.org/x/text/language"
	g "maragu.dev/gomponents"

	"staffnook/server/internal/color"
)

var languageMatcher = language.NewMatcher([]language.Tag{language.English, language.German})

// View holds the values of one response.
type View struct {
	Locale string
	Title  string
	// Brand replaces Staffnook's name, mark and colour, if it is set.
	Brand *Brand
	Body  g.Node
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

// Page is what one page adds to the layout. Both are inlined, and are the only ones that the policy allows.
type Page struct {
	Style  string
	Script string
}

// Render writes the page with the given status. It writes nothing if it returns an error.
func (p Page) Render(w http.ResponseWriter, status int, view View) error {
	brandStyle, err := view.Brand.buildStyle()
	if err != nil {
		return fmt.Errorf("render page %q: %w", view.Title, err)
	}
	style := layoutStyle + p.Style + brandStyle
	header := w.Header()
	header.Set("Content-Type", "text/html; charset=utf-8")
	header.Set("Content-Security-Policy", strings.Join([]string{
		"style-src " + formatHashSource(style),
		"default-src 'none'",
		"script-src " + formatHashSource(p.Script),
		"img-src 'self' data:",
		"connect-src 'self'",
		"form-action 'self'",
		"frame-ancestors 'self'",
		"base-uri 'none'",
	}, "; "))
	header.Set("Cache-Control", "no-store")
	header.Set("Referrer-Policy", "no-referrer")
	header.Set("X-Content-Type-Options", "nosniff")
	w.WriteHeader(status)
	// This fails only when the client has disconnected.
	_ = buildLayout(view, style, p.Script).Render(w)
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
