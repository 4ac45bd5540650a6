// The wording of pay periods and amounts.
import { formatAmount, formatDate, formatDateRange } from '../../i18n';
import { countDaysBetween } from '../../rules/dates';

const MIN_MONTH_DAY_SPAN = 27;
const MAX_MONTH_DAY_SPAN = 30;

export const isMonthly = ({ periodStart, periodEnd }) => {
  const daySpan = countDaysBetween(periodStart, periodEnd);
  return daySpan >= MIN_MONTH_DAY_SPAN && daySpan <= MAX_MONTH_DAY_SPAN;
};

export const formatPeriod = ({ periodStart, periodEnd }) =>
  formatDateRange(periodStart, periodEnd, 'dayMonthShortYear');

/** Returns "December 2026" for a month, and the dates of any other period. */
export const formatPeriodTitle = dates =>
  isMonthly(dates) ? formatDate(dates.periodEnd, 'monthYear') : formatPeriod(dates);

/** A hidden amount keeps its currency, and reveals neither its sign nor its length: "£••••". */
export const formatPay = (amountMinor, currency, isHidden) =>
  isHidden
    ? formatAmount(0, currency).replace(/0([.,]0+)?/, '••••')
    : formatAmount(amountMinor, currency);

/** Groups consecutive items that have the same `getTitle(item)` into sections of a GroupedList. */
export const groupByTitle = (items, getTitle) =>
  items.reduce((sections, item) => {
    const title = getTitle(item);
    if (sections.at(-1)?.title !== title) {
      sections.push({ key: item.id, title, data: [] });
    }
    sections.at(-1).data.push(item);
    return sections;
  }, []);
