// The dates of a `YYYY-MM` month, laid out as a calendar.
import { addDays, getMonth, getMonthEnd, getMonthStart, getWeekStart, listDates } from './dates';

export const listMonthDates = month => listDates(getMonthStart(month), getMonthEnd(month));

/** Returns rows of seven dates from Monday to Sunday, with null for the days of other months. */
export const buildMonthWeeks = month => {
  const mondays = [...new Set(listMonthDates(month).map(getWeekStart))];
  return mondays.map(monday =>
    listDates(monday, addDays(monday, 6)).map(date => (getMonth(date) === month ? date : null)),
  );
};
