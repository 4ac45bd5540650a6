package dataexport

import (
	_ "embed"
	"encoding/json"
	"fmt"

	"staffnook/server/internal/api"
)

var (
	//go:embed text.json
	textSource   []byte
	textByLocale = mustParseText()
)

// localizedText is the wording of the page in one language.
type localizedText struct {
	DecimalSeparator string            `json:"decimalSeparator"`
	Page             map[string]string `json:"page"`
	Sections         map[string]string `json:"sections"`
	Columns          map[string]string `json:"columns"`
	Codes            map[string]string `json:"codes"`
}

func mustParseText() map[api.Locale]localizedText {
	var parsed map[api.Locale]localizedText
	if err := json.Unmarshal(textSource, &parsed); err != nil {
		panic(fmt.Errorf("parse text.json: %w", err))
	}
	return parsed
}
