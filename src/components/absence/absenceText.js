// The icons and phrases of an absence that several screens share.
import { formatDate, formatDateRange, i18n } from '../../i18n';
import { preventWrapping } from '../leave/leaveText';

export const ABSENCE_ICONS = {
  sickness: 'thermometer',
  unpaid: 'calendar-remove-outline',
  parental: 'baby-carriage',
};

export const formatAbsenceType = type => i18n.t(`absence:types.${type}`);

/** "4 – 5 Jan", or "Since 4 Jan" for an open end. Dates of another year than `today` name it. */
export const formatAbsencePeriod = ({ startDate, endDate }, today) => {
  const isThisYear = (endDate ?? startDate).slice(0, 4) === today.slice(0, 4);
  const formatName = isThisYear ? 'dayMonthShort' : 'dayMonthShortYear';
  if (endDate) {
    return formatDateRange(startDate, endDate, formatName);
  }
  const date = preventWrapping(formatDate(startDate, formatName));
  return i18n.t(startDate > today ? 'absence:from' : 'absence:since', { date });
};
