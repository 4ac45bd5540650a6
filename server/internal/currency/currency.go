// Package currency is the server's view of the ISO 4217 table that the app's table is generated from.
package currency

import (
	"fmt"
	"math"

	iso4217 "github.com/bojanz/currency"
)

// IsValid reports whether code is an upper-case ISO 4217 code.
func IsValid(code string) bool {
	// The library accepts an empty code.
	return code != "" && iso4217.IsValid(code)
}

// GetMinorDigits returns the number of decimal places of a valid code: 2 for GBP, 0 for JPY.
func GetMinorDigits(code string) int {
	digitCount, _ := iso4217.GetDigits(code)
	return int(digitCount)
}

// GetMinorUnitsPerMajor returns how many minor units make one major unit: 100 for GBP, 1 for JPY.
func GetMinorUnitsPerMajor(code string) int64 {
	return int64(math.Pow10(GetMinorDigits(code)))
}

// FormatDecimal returns a non-negative amountMinor with a decimal point and no grouping: "1234.50".
func FormatDecimal(amountMinor int64, code string) string {
	divisor := GetMinorUnitsPerMajor(code)
	if divisor == 1 {
		return fmt.Sprint(amountMinor)
	}
	return fmt.Sprintf("%d.%0*d", amountMinor/divisor, GetMinorDigits(code), amountMinor%divisor)
}
