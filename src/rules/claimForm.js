// The rules of the claim form. The server checks them again, and its result is authoritative.
import { z } from 'zod/v3';

import { getMinorDigits, parseAmountMinor } from './money';

const MAX_AMOUNT_MINOR = 10_000_000;
const MAX_DESCRIPTION_LENGTH = 2000;
const RECEIPT_THRESHOLD_MAJOR = 25;

export const getReceiptThresholdMinor = currency =>
  RECEIPT_THRESHOLD_MAJOR * 10 ** getMinorDigits(currency);

/** There are no exchange rates, so a claim in another currency always needs a receipt. */
export const isReceiptRequired = ({ amountMinor, currency }, companyCurrency) =>
  currency !== companyCurrency || amountMinor >= getReceiptThresholdMinor(currency);

/** Returns the form's amount in minor units, or null if it is empty or invalid. */
export const parseClaimAmount = ({ amount, currency }, locale) =>
  parseAmountMinor(amount, { minorDigits: getMinorDigits(currency), locale });

const findAmountError = ({ amount, amountMinor, currency }, isDraft) => {
  if (!amount) {
    return !isDraft && 'amount_required';
  }
  if (amountMinor === null) {
    return getMinorDigits(currency) === 0 ? 'amount_not_whole' : 'amount_invalid';
  }
  return (amountMinor === 0 && 'amount_zero') || (amountMinor > MAX_AMOUNT_MINOR && 'amount_limit');
};

/**
 * A draft may be incomplete, but what it has must be valid. The parsed values add `amountMinor`.
 * `formatLimit(amountMinor, currency)` writes the highest amount for its error message.
 */
export const createClaimSchema = ({ isDraft, companyCurrency, today, locale, formatLimit }) =>
  z
    .object({
      amount: z.string().trim(),
      currency: z.string(),
      category: z.string(),
      date: z.string(),
      description: z.string().trim(),
      receipt: z.any(),
    })
    .transform(values => ({ ...values, amountMinor: parseClaimAmount(values, locale) }))
    .superRefine((claim, context) => {
      const lacksReceipt = !claim.receipt && isReceiptRequired(claim, companyCurrency);
      const errorCodes = {
        amount: findAmountError(claim, isDraft),
        category: !isDraft && !claim.category && 'category_required',
        date: claim.date > today && 'future_date',
        description:
          (!isDraft && !claim.description && 'description_required') ||
          (claim.description.length > MAX_DESCRIPTION_LENGTH && 'too_long'),
        receipt: !isDraft && lacksReceipt && 'receipt_required',
      };
      const params = { limit: formatLimit(MAX_AMOUNT_MINOR, claim.currency) };
      Object.entries(errorCodes)
        .filter(([, message]) => message)
        .forEach(([name, message]) =>
          context.addIssue({ code: 'custom', path: [name], message, params }),
        );
    });
