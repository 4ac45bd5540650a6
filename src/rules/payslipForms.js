// The rules of the payslip batch's forms.
import { z } from 'zod/v3';

import { addDays, getMonth, getMonthEnd, getMonthStart, toLocalDate } from './dates';
import { getMinorDigits, parseAmountMinor } from './money';

const DAYS_AFTER_FRIDAY = { 6: 1, 0: 2 };
// Up to this day, a payroll is more likely to be last month's.
const LAST_CATCH_UP_DAY = 7;
const AMOUNT_NAMES = ['grossMinor', 'deductionsMinor', 'netMinor'];
const IDENTIFIER_FIELDS = ['employeeNumber', 'email', 'fullName', 'lastName'];

/** Returns the dates of a `YYYY-MM` month that is paid on its last weekday. */
export const getMonthPayDates = month => {
  const periodEnd = getMonthEnd(month);
  const payDate = addDays(periodEnd, -(DAYS_AFTER_FRIDAY[toLocalDate(periodEnd).getDay()] ?? 0));
  return { payDate, periodStart: getMonthStart(month), periodEnd };
};

export const suggestPayDates = today =>
  getMonthPayDates(getMonth(addDays(today, -LAST_CATCH_UP_DAY)));

const datesShape = { payDate: z.string(), periodStart: z.string(), periodEnd: z.string() };

const addIssue = (context, name, message) =>
  context.addIssue({ code: 'custom', path: [name], message });

const checkPeriod = ({ periodStart, periodEnd }, context) => {
  if (periodEnd < periodStart) {
    addIssue(context, 'periodEnd', 'period_reversed');
  }
};

export const payDatesSchema = z.object(datesShape).superRefine(checkPeriod);

// A refund makes deductions negative.
const parseSignedAmount = (text, options) => {
  const [, sign, digits] = text.trim().match(/^([-−]?)(.*)$/s);
  const amountMinor = parseAmountMinor(digits, options);
  return sign && amountMinor ? -amountMinor : amountMinor;
};

/** Converts the form's values to the API's PayslipFigures. */
export const createFiguresSchema = locale =>
  z
    .object({
      ...datesShape,
      ...Object.fromEntries(AMOUNT_NAMES.map(name => [name, z.string()])),
      employee: z.object({ id: z.string() }).nullable(),
      currency: z.string(),
    })
    .transform((values, context) => {
      const { employee, currency, payDate, periodStart, periodEnd } = values;
      const options = { minorDigits: getMinorDigits(currency), locale };
      const amounts = AMOUNT_NAMES.map(name => parseSignedAmount(values[name], options));
      const [grossMinor, deductionsMinor, netMinor] = amounts;

      checkPeriod(values, context);
      if (!employee) {
        addIssue(context, 'employee', 'required');
      }
      AMOUNT_NAMES.filter((name, index) => amounts[index] === null).forEach(name =>
        addIssue(context, name, values[name].trim() ? 'invalid' : 'required'),
      );
      if (!amounts.includes(null) && grossMinor - deductionsMinor !== netMinor) {
        addIssue(context, 'netMinor', 'sum_mismatch');
      }
      const dates = { payDate, periodStart, periodEnd };
      return { employeeId: employee?.id, dates, currency, grossMinor, deductionsMinor, netMinor };
    });

/** Converts `{ [field]: columnIndexText, dateOrder }` to the API's PayslipTableSettings. */
export const createColumnsSchema = hasDateQuestion =>
  z.record(z.string()).transform(({ dateOrder, ...columns }, context) => {
    if (!IDENTIFIER_FIELDS.some(field => columns[field])) {
      addIssue(context, 'employeeNumber', 'identifier_required');
    }
    ['gross', 'net']
      .filter(field => !columns[field])
      .forEach(field => addIssue(context, field, 'required'));
    if (hasDateQuestion && !dateOrder) {
      addIssue(context, 'dateOrder', 'required');
    }
    const mapping = Object.entries(columns)
      .filter(([, columnIndex]) => columnIndex)
      .map(([field, columnIndex]) => ({ field, columnIndex: Number(columnIndex) }));
    return { mapping, dateOrder: dateOrder || undefined };
  });
