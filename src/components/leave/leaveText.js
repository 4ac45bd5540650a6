// Phrases about leave that several screens share.
import { formatDate, formatDayCount, formatDateRange, i18n } from '../../i18n';
import { getMonth } from '../../rules/dates';

/** Makes the spaces of `text` non-breaking, so that a line wraps before it and not inside it. */
export const preventWrapping = text => text.replace(/ /g, '\u00A0');

/** "2027", or "2027/28" for a leave year that spans two calendar years. */
export const formatLeaveYear = yearStart => {
  const year = Number(yearStart.slice(0, 4));
  return yearStart.endsWith('-01-01') ? `${year}` : `${year}/${String(year + 1).slice(2)}`;
};

/** "Ravi", "Ravi and Lucy", "Ravi, Lucy and Tom". */
export const formatNameList = names =>
  names.length === 1
    ? names[0]
    : i18n.t('leave:nameList', {
        names: names.slice(0, -1).join(', '),
        lastName: names[names.length - 1],
      });

/** "25 – 28 Jan · 4 days". */
export const formatPeriodWithDays = ({ startDate, endDate, days }) =>
  `${formatDateRange(startDate, endDate, 'dayMonthShort')} · ${preventWrapping(formatDayCount(days))}`;

/** "Wednesday to Friday, ends at noon" or "Friday, morning only". */
export const describeWeekdays = ({ startDate, endDate, halfStart, halfEnd }) => {
  const t = i18n.getFixedT(null, 'leave', 'period');
  const [first, last] = [startDate, endDate].map(date => formatDate(date, 'weekday'));
  const parts =
    startDate === endDate
      ? [first, halfStart && t('afternoon'), halfEnd && t('morning')]
      : [t('weekdays', { first, last }), halfStart && t('halfStart'), halfEnd && t('halfEnd')];
  return parts.filter(Boolean).join(', ');
};

/** "Wed 27 – Fri 29 Jan", with the year unless it is the year of `today`. */
export const formatPeriodWithWeekdays = ({ startDate, endDate }, today) => {
  const isThisYear = endDate.slice(0, 4) === today.slice(0, 4);
  const end = formatDate(
    endDate,
    isThisYear ? 'weekdayShortDayMonthShort' : 'weekdayShortDayMonthShortYear',
  );
  if (startDate === endDate) {
    return end;
  }
  const isOneMonth = getMonth(startDate) === getMonth(endDate);
  return `${formatDate(startDate, isOneMonth ? 'weekdayShortDay' : 'weekdayShortDayMonthShort')} – ${preventWrapping(end)}`;
};
