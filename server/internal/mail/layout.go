package mail

import (
	"strings"

	"github.com/google/uuid"
)

const (
	englishLocale = "en"
	germanLocale  = "de"

	defaultBrandName    = "Staffnook"
	defaultPrimaryColor = "#4F46E5"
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

func formatTextBody(data layoutData) string {
	blocks := append([]string{data.Heading}, data.Paragraphs...)
	if data.ActionPath != "" {
		blocks = append(blocks, data.ActionLabel+":\n"+data.PublicURL+data.ActionPath)
	}
	if data.Code != "" {
		blocks = append(blocks, data.Labels.CodeHint+"\n"+data.Code)
	}
	if data.Footnote != "" {
		blocks = append(blocks, data.Footnote)
	}
	return strings.Join(append(blocks, data.BrandName+" · "+data.Labels.Footer), "\n\n") + "\n"
}
