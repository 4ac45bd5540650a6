import { getSchemaErrors } from './formErrors';
import { createColumnsSchema, createFiguresSchema, suggestPayDates } from './payslipForms';

const FIGURES = {
  employee: { id: 'maya' },
  currency: 'GBP',
  grossMinor: '3,450.00',
  deductionsMinor: '834.60',
  netMinor: '2615.4',
  ...suggestPayDates('2027-01-11'),
};

it('suggests the last weekday of this month as the pay date', () => {
  expect(suggestPayDates('2027-01-11').payDate).toBe('2027-01-29');
});

it('suggests last month during the first week of a month', () => {
  expect(suggestPayDates('2027-01-07').periodStart).toBe('2026-12-01');
});

it('reads a refund as negative deductions', () => {
  const values = { ...FIGURES, deductionsMinor: '-50', netMinor: '3500' };

  expect(createFiguresSchema('en').parse(values).deductionsMinor).toBe(-5000);
});

it.each([
  ['netMinor', '2615.41'],
  ['grossMinor', 'abc'],
  ['employee', null],
  ['periodEnd', '2026-12-31'],
])('reports only %s when it is %p', (name, value) => {
  const errors = getSchemaErrors(createFiguresSchema('en'), { ...FIGURES, [name]: value });

  expect(Object.keys(errors)).toEqual([name]);
});

it('maps the first column and omits unmapped fields', () => {
  const values = { fullName: '0', email: '', gross: '1', net: '2', dateOrder: '' };

  expect(createColumnsSchema(false).parse(values).mapping).toEqual([
    { field: 'fullName', columnIndex: 0 },
    { field: 'gross', columnIndex: 1 },
    { field: 'net', columnIndex: 2 },
  ]);
});
