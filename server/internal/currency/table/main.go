// Command table prints the app's currency table, src/rules/currencies.gen.json.
package main

import (
	"encoding/json"
	"log"
	"os"

	iso4217 "github.com/bojanz/currency"

	"staffnook/server/internal/currency"
)

func main() {
	minorDigits := map[string]int{}
	symbols := map[string]string{}
	for _, code := range iso4217.GetCurrencyCodes() {
		minorDigits[code] = currency.GetMinorDigits(code)
		if symbol, _ := iso4217.GetSymbol(code, iso4217.NewLocale("en")); symbol != code {
			symbols[code] = symbol
		}
	}
	encoder := json.NewEncoder(os.Stdout)
	encoder.SetIndent("", "  ")
	if err := encoder.Encode(map[string]any{"minorDigits": minorDigits, "symbols": symbols}); err != nil {
		log.Fatal(err)
	}
}
