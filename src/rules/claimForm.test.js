import receiptCases from '../../server/internal/expense/testdata/receipt-rule.json';
import { createClaimSchema, isReceiptRequired } from './claimForm';
import { getSchemaErrors } from './formErrors';

const COMPLETE_VALUES = {
  amount: '12.50',
  currency: 'GBP',
  category: 'travel',
  date: '2027-01-11',
  description: 'Taxi',
  receipt: { uri: 'file:///receipt.jpg' },
};
const EMPTY_VALUES = { amount: '', category: '', description: ' ', receipt: null };

const listErrorCodes = (overrides, isDraft = false) => {
  const schema = createClaimSchema({
    isDraft,
    companyCurrency: 'GBP',
    today: '2027-01-11',
    locale: 'en',
    formatLimit: String,
  });
  const errors = getSchemaErrors(schema, { ...COMPLETE_VALUES, ...overrides });
  return Object.values(errors).map(({ code }) => code);
};

it.each(receiptCases)(
  'requires a receipt for $amountMinor $currency in a $companyCurrency company: $isRequired',
  ({ companyCurrency, isRequired, ...claim }) => {
    expect(isReceiptRequired(claim, companyCurrency)).toBe(isRequired);
  },
);

it.each([
  [{ amount: '0' }, ['amount_zero']],
  [{ amount: '100000.00' }, []],
  [{ amount: '100000.01' }, ['amount_limit']],
  [{ amount: '12.505' }, ['amount_invalid']],
  [{ amount: '25.75', currency: 'JPY' }, ['amount_not_whole']],
  [{ date: '2027-01-12' }, ['future_date']],
  [{ amount: '25', receipt: null }, ['receipt_required']],
  [EMPTY_VALUES, ['amount_required', 'category_required', 'description_required']],
])('validates a submission with %j as %j', (overrides, expected) => {
  expect(listErrorCodes(overrides)).toEqual(expected);
});

it('accepts an incomplete draft', () => {
  expect(listErrorCodes(EMPTY_VALUES, true)).toEqual([]);
});

it('refuses a draft with an invalid amount', () => {
  expect(listErrorCodes({ amount: 'abc' }, true)).toEqual(['amount_invalid']);
});
