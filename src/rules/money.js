// Money is an integer of minor units. Text is converted digit by digit, never through a float.
import currencies from './currencies.gen.json';

export const CURRENCY_CODES = Object.keys(currencies.minorDigits);

/** Returns the currency's decimal places by ISO 4217, which `Intl` does not follow. */
export const getMinorDigits = currency => currencies.minorDigits[currency];

/** Returns "£" for GBP, and the code itself for a currency without a symbol. */
export const getCurrencySymbol = currency => currencies.symbols[currency] ?? currency;

const getGroupingSeparator = locale =>
  new Intl.NumberFormat(locale).format(1_000_000).match(/\D/)[0];

const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,\s'’])\d{3}(?:\1\d{3})*$/;
const PLAIN_INTEGER = /^\d*$/;

/** Returns `[integerText, fractionText]`, or null if the decimal separator is repeated. */
const splitAmount = (text, locale) => {
  const [, integerText, separator, fractionText] = text.match(/^(.*)([.,])(\d*)$/) ?? [];
  if (!separator) {
    return [text, ''];
  }
  const isRepeated = integerText.includes(separator);
  if (GROUPED_INTEGER.test(text) && (isRepeated || separator === getGroupingSeparator(locale))) {
    return [text, ''];
  }
  return isRepeated ? null : [integerText, fractionText];
};

/**
 * Returns the amount in minor units, or null if `text` is not a non-negative amount with at most
 * `minorDigits` decimal places. Comma and point are both decimal separators. A lone separator
 * before exactly three digits is grouping only if it is the grouping separator of `locale`.
 */
export const parseAmountMinor = (text, { minorDigits, locale }) => {
  const parts = /\d/.test(text) && splitAmount(text.trim(), locale);
  if (!parts) {
    return null;
  }
  const [integerText, fractionText] = parts;
  const isIntegerValid = PLAIN_INTEGER.test(integerText) || GROUPED_INTEGER.test(integerText);
  if (!isIntegerValid || fractionText.length > minorDigits) {
    return null;
  }
  const amountMinor = Number(
    integerText.replace(/\D/g, '') + fractionText.padEnd(minorDigits, '0'),
  );
  return Number.isSafeInteger(amountMinor) ? amountMinor : null;
};
