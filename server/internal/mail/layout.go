package mail

import (
	_ "embed"
	"encoding/hex"
	"fmt"
	htmltemplate "html/template"
	"math"
	"strings"
	texttemplate "text/template"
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
	channels, err := hex.DecodeString(strings.TrimPrefix(d.PrimaryColor, "#"))
	if err != nil {
		return "", fmt.Errorf("parse primary color %q: %w", d.PrimaryColor, err)
	}
	luminance := 0.2126*linearizeChannel(channels[0]) + 0.7152*linearizeChannel(channels[1]) + 0.0722*linearizeChannel(channels[2])
	contrastWithBlack := (luminance + 0.05) / 0.05
	contrastWithWhite := 1.05 / (luminance + 0.05)
	if contrastWithBlack > contrastWithWhite {
		return "#000000", nil
	}
	return "#FFFFFF", nil
}

func linearizeChannel(channel byte) float64 {
	value := float64(channel) / 255
	if value <= 0.04045 {
		return value / 12.92
	}
	return math.Pow((value+0.055)/1.055, 2.4)
}
