package expense

import (
	"time"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/currency"
	"staffnook/server/internal/text"
)

// receiptThresholdMajor is in major units of the company's currency.
const receiptThresholdMajor = 25

var (
	errUnknownCurrency = apperror.Invalid("unknown_currency", "currency is not an ISO 4217 code").WithField("currency")
	errFutureDate      = apperror.Invalid("future_date", "date is after today in the company's time zone").WithField("date")
	errReceiptRequired = apperror.Invalid("receipt_required", "receiptId is required for this amountMinor and currency").WithField("receiptId")
)

func validateClaim(input api.ExpenseClaimInput, companyCurrency string, today time.Time) error {
	if !currency.IsValid(input.Currency) {
		return errUnknownCurrency
	}
	if input.Date.After(today) {
		return errFutureDate
	}
	if input.Status == api.ExpenseClaimInputStatusDraft {
		return nil
	}

	missingFields := map[string]string{}
	if input.Category == nil {
		missingFields["category"] = "required"
	}
	if input.AmountMinor == nil {
		missingFields["amountMinor"] = "required"
	}
	if text.TrimToNil(input.Description) == nil {
		missingFields["description"] = "required"
	}
	if len(missingFields) > 0 {
		return apperror.InvalidFields(missingFields)
	}
	if input.ReceiptID == nil && isReceiptRequired(*input.AmountMinor, input.Currency, companyCurrency) {
		return errReceiptRequired
	}
	return nil
}

// There are no exchange rates, so an amount in another currency cannot be compared with the threshold.
func isReceiptRequired(amountMinor int64, claimCurrency, companyCurrency string) bool {
	return claimCurrency != companyCurrency ||
		amountMinor >= receiptThresholdMajor*currency.GetMinorUnitsPerMajor(companyCurrency)
}
