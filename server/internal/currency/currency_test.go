package currency_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/currency"
)

func TestIsValid_AcceptsOnlyUpperCaseISOCodes(t *testing.T) {
	for code, expected := range map[string]bool{"GBP": true, "gbp": false, "ABC": false, "": false} {
		assert.Equal(t, expected, currency.IsValid(code), code)
	}
}

func TestFormatDecimal_UsesMinorDigitsOfCurrency(t *testing.T) {
	for code, expected := range map[string]string{"GBP": "1200.05", "JPY": "120005", "IQD": "120.005"} {
		assert.Equal(t, expected, currency.FormatDecimal(120005, code))
	}
}
