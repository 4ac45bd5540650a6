import { formatAmount } from './formatAmount';
import { i18n } from './i18n';

afterEach(() => i18n.changeLanguage('en'));

it.each([
  ['en', 123450, 'GBP', '£1,234.50'],
  ['en', 1500, 'JPY', '¥1,500'],
  ['en', 1500, 'IQD', 'IQD\u00A01.500'],
  ['en', -250, 'EUR', '−€2.50'],
  ['de', 123450, 'EUR', '1.234,50\u00A0€'],
])('formats in %s %i %s as %s', async (language, amountMinor, currency, expected) => {
  await i18n.changeLanguage(language);

  expect(formatAmount(amountMinor, currency)).toBe(expected);
});
