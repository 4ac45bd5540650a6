// Formats money. Intl supplies only the separators: its currency style has other minor digits than
// ISO 4217, and differs between Hermes on iOS and on Android.
import { getCurrencySymbol, getMinorDigits } from '../rules/money';
import { i18n } from './i18n';

const NO_BREAK_SPACE = '\u00A0';

// Hermes creates a native formatter for each instance, which is too slow for every list row.
const formatCache = new Map();

/** Formats an amount without its currency, as an input shows it: "1,234.50" or "1.234,50". */
export const formatAmountNumber = (amountMinor, currency) => {
  const minorDigits = getMinorDigits(currency);
  const cacheKey = `${i18n.language}:${minorDigits}`;
  if (!formatCache.has(cacheKey)) {
    const options = { minimumFractionDigits: minorDigits, maximumFractionDigits: minorDigits };
    formatCache.set(cacheKey, new Intl.NumberFormat(i18n.language, options));
  }
  return formatCache.get(cacheKey).format(amountMinor / 10 ** minorDigits);
};

/** Formats an amount with its currency: "£1,234.50" and "CHF 12.00", or "1.234,50 £" in German. */
export const formatAmount = (amountMinor, currency) => {
  const sign = amountMinor < 0 ? '−' : '';
  const number = formatAmountNumber(Math.abs(amountMinor), currency);
  const symbol = getCurrencySymbol(currency);
  if (i18n.language === 'de') {
    return sign + number + NO_BREAK_SPACE + symbol;
  }
  return sign + symbol + (/[A-Z]$/.test(symbol) ? NO_BREAK_SPACE : '') + number;
};
