// The days of a working week, from Monday, named in the current language. 0 is Sunday.
import { formatDate } from '../../i18n';
import { addDays } from '../../rules/dates';

const REFERENCE_SUNDAY = '2023-01-01';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export const formatWeekday = (weekday, formatName = 'weekdayShort') =>
  formatDate(addDays(REFERENCE_SUNDAY, weekday), formatName).replace('.', '');

/** Returns "Mon – Fri" for three or more days in a row, and otherwise "Mon, Wed". */
export const formatWorkingDays = workingDays => {
  const days = WEEKDAYS.filter(day => workingDays.includes(day));
  const names = days.map(day => formatWeekday(day));
  const spanLength = WEEKDAYS.indexOf(days.at(-1)) - WEEKDAYS.indexOf(days[0]) + 1;
  return days.length > 2 && spanLength === days.length
    ? `${names[0]} – ${names.at(-1)}`
    : names.join(', ');
};
