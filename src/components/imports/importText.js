// The sentences that describe a row of the import's preview.
import { formatDate, formatDayCount, i18n } from '../../i18n';
import { formatWorkingDays } from '../people/weekdays';

const translate = (key, values) => i18n.t(key, { ns: 'imports', replace: values });

const formatDays = value => formatDayCount(Number(value));

const FORMATTERS = {
  role: value => i18n.t(`common:roles.${value}`),
  locale: value => i18n.t(`profile:language.names.${value}`),
  startDate: value => formatDate(value, 'dayMonthShortYear'),
  entitledDays: formatDays,
  carriedDays: formatDays,
  workingDays: value => formatWorkingDays(value.split(',').map(Number)),
};

const formatValue = (field, value) => FORMATTERS[field]?.(value) ?? value;

export const formatChange = ({ field, previous, value }) => {
  const values = previous ? [previous, value] : [value];
  return `${translate(`fields.${field}`)}: ${values.map(text => formatValue(field, text)).join(' → ')}`;
};

export const formatProblem = ({ code, field, columnLetter, value, otherRowNumber }) => {
  const fieldName = translate(`fields.${field}`);
  if (!columnLetter) {
    return translate('problems.noColumn', { field: fieldName });
  }
  const reason = translate(`problems.${code}`, { value, row: otherRowNumber });
  return translate('problems.inColumn', { field: fieldName, letter: columnLetter, reason });
};

// The name is the row's title, and these values are the same for nearly everyone.
const isNoteworthy = ({ field, value }) =>
  field !== 'fullName' &&
  !(field === 'role' && value === 'employee') &&
  !(field === 'carriedDays' && value === '0');

/** Returns a new employee's values, one line each. */
export const listAddedValues = changes => changes.filter(isNoteworthy).map(formatChange);

export const summarizeAdded = changes =>
  changes
    .filter(({ field }) => ['entitledDays', 'workingDays'].includes(field))
    .map(({ field, value }) => formatValue(field, value))
    .join(' · ');
