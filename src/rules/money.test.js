import fc from 'fast-check';

import { getMinorDigits, parseAmountMinor } from './money';

it.each([
  ['12,50', 'EUR', 'en', 1250],
  ['12.50', 'EUR', 'de', 1250],
  ['1500', 'JPY', 'en', 1500],
  [' 19.99 ', 'GBP', 'en', 1999],
  ['.5', 'GBP', 'en', 50],
  ['7.', 'GBP', 'en', 700],
  ['1,234', 'GBP', 'en', 123400],
  ['1.234', 'EUR', 'de', 123400],
  ['1.234', 'KWD', 'en', 1234],
  ['0,500', 'KWD', 'en', 500],
  ['1.234,56', 'EUR', 'en', 123456],
  ['1,234.56', 'EUR', 'de', 123456],
  ['1 234,56', 'EUR', 'de', 123456],
  ['1.234.567', 'JPY', 'en', 1234567],
])('parses "%s" %s in locale %s as %i', (text, currency, locale, expected) => {
  expect(parseAmountMinor(text, { minorDigits: getMinorDigits(currency), locale })).toBe(expected);
});

it.each([
  ['25.75', 'JPY', 'en'],
  ['1.234', 'GBP', 'en'],
  ['1,234', 'EUR', 'de'],
  ['1,23,4', 'GBP', 'en'],
  ['1,234,56', 'GBP', 'en'],
  ['12 50', 'GBP', 'en'],
  ['-5', 'GBP', 'en'],
  ['1e3', 'GBP', 'en'],
  ['.', 'GBP', 'en'],
  ['', 'GBP', 'en'],
  ['99999999999999999', 'GBP', 'en'],
])('returns null for "%s" %s in locale %s', (text, currency, locale) => {
  expect(parseAmountMinor(text, { minorDigits: getMinorDigits(currency), locale })).toBeNull();
});

it('parses every amount as Intl formats it', () => {
  const inputs = [fc.nat(1e10), fc.constantFrom(0, 2, 3), fc.constantFrom('en', 'de')];
  const property = fc.property(...inputs, (amountMinor, minorDigits, locale) => {
    const format = new Intl.NumberFormat(locale, { minimumFractionDigits: minorDigits });
    const text = format.format(amountMinor / 10 ** minorDigits);

    expect(parseAmountMinor(text, { minorDigits, locale })).toBe(amountMinor);
  });

  fc.assert(property, { seed: 4217, numRuns: 500 });
});

it('takes minor digits from ISO 4217 where Intl differs', () => {
  expect(['IQD', 'IDR', 'COP'].map(getMinorDigits)).toEqual([3, 2, 2]);
});
