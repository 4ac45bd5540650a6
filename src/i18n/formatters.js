// Formats dates and numbers in the current language. The patterns are `formats` in common.json.
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';

import { countDaysBetween, getMonth, getMonthStart, toLocalDate } from '../rules/dates';
import { i18n } from './i18n';

const DATE_LOCALES = { en: enGB, de };
const SECONDS_PER_MINUTE = 60;

const applyFormat = (localDate, formatName) =>
  format(localDate, i18n.t(`formats.${formatName}`), { locale: DATE_LOCALES[i18n.language] });

/** Formats a `YYYY-MM-DD` date with a pattern of `formats`: "17 Feb" by default. */
export const formatDate = (date, formatName = 'dayMonthShort') =>
  applyFormat(toLocalDate(date), formatName);

/** Formats a `YYYY-MM` month: "March 2027". */
export const formatMonth = month => formatDate(getMonthStart(month), 'monthYear');

/** Names a month from 1 to 12: "March". */
export const formatMonthName = month =>
  formatDate(`2000-${String(month).padStart(2, '0')}-01`, 'month');

/** Formats an ISO timestamp or epoch milliseconds in the device's zone: "Wed 6 Jan, 09:12". */
export const formatTimestamp = (timestamp, formatName = 'weekdayDateTime') =>
  applyFormat(new Date(timestamp), formatName);

/**
 * Formats a range without repeating what both ends share: "27 – 29 January".
 * `formatName` is `dayMonth`, `dayMonthShort`, `dayMonthYear` or `dayMonthShortYear`.
 */
export const formatDateRange = (startDate, endDate, formatName = 'dayMonth') => {
  if (startDate === endDate) {
    return formatDate(startDate, formatName);
  }
  const formatWithoutYear = formatName.replace(/Year$/, '');
  if (startDate.slice(0, 4) !== endDate.slice(0, 4)) {
    const formatWithYear = `${formatWithoutYear}Year`;
    return `${formatDate(startDate, formatWithYear)} – ${formatDate(endDate, formatWithYear)}`;
  }
  const startFormat = getMonth(startDate) === getMonth(endDate) ? 'day' : formatWithoutYear;
  return `${formatDate(startDate, startFormat)} – ${formatDate(endDate, formatName)}`;
};

/** Formats the weekdays of a range: "Wed – Fri", or "Fri" for one date. */
export const formatWeekdayRange = (startDate, endDate) =>
  [...new Set([startDate, endDate])].map(date => formatDate(date, 'weekdayShort')).join(' – ');

/** Formats `date` relative to `today`: "today", "tomorrow", "in 37 days", "3 days ago". */
export const formatRelativeDay = (date, today) => {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) {
    return i18n.t('relative.today');
  }
  return i18n.t(dayCount > 0 ? 'relative.future' : 'relative.past', { count: Math.abs(dayCount) });
};

/** Formats a number with the language's separators: "22.5" or "22,5". */
export const formatNumber = value => new Intl.NumberFormat(i18n.language).format(value);

/** Formats a number of days: "half day", "1 day", "7.5 days". */
export const formatDayCount = dayCount =>
  dayCount === 0.5 ? i18n.t('units.halfDay') : i18n.t('units.days', { count: dayCount });

/** Formats a delay, rounded up to minutes from one minute on: "40 seconds", "15 minutes". */
export const formatDuration = seconds =>
  seconds < SECONDS_PER_MINUTE
    ? i18n.t('units.seconds', { count: seconds })
    : i18n.t('units.minutes', { count: Math.ceil(seconds / SECONDS_PER_MINUTE) });
