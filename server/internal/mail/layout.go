package mail

import (
	_ "embed"
	htmltemplate "html/template"
	texttemplate "text/template"

	"github.com/google/uuid"

	"staffnook/server/internal/color"
)

const (
	englishLocale = "en"
	germanLocale  = "de"

	defaultBrandName    = "Staffnook"
	defaultPrimaryColor = "#4F46E5"
)

var (
	//go:embed layout.html
	htmlLayoutSource string
	//go:embed layout.txt
	textLayoutSource string

	htmlLayout = htmltemplate.Must(htmltemplate.New("layout.html").Parse(htmlLayoutSource))
	textLayout = texttemplate.Must(texttemplate.New("layout.txt").Parse(textLayoutSource))
)

type layoutLabels struct {
	Language string
	CodeHint string
	Footer   string
}

var (
	englishLabels = layoutLabels{englishLocale, "Or paste this code into the app:", "Sent with Staffnook"}
	germanLabels  = layoutLabels{germanLocale, "Oder füge diesen Code in der App ein:", "Gesendet mit Staffnook"}
)

type layoutData struct {
	Content

	Labels       layoutLabels
	BrandName    string
	PrimaryColor string
	LogoID       *uuid.UUID
	PublicURL    string
}

func selectLabels(locale string) layoutLabels {
	if locale == germanLocale {
		return germanLabels
	}
	return englishLabels
}

// OnPrimaryColor returns black or white, whichever has the higher WCAG contrast on PrimaryColor.
func (d layoutData) OnPrimaryColor() (string, error) {
	return color.SelectTextColor(d.PrimaryColor)
}
