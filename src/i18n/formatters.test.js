import {
  formatDate,
  formatDateRange,
  formatDayCount,
  formatDuration,
  formatRelativeDay,
  formatWeekdayRange,
  i18n,
} from '.';

it.each([
  ['2027-01-08', '2027-01-08', 'dayMonth', '8 January'],
  ['2027-01-27', '2027-01-29', 'dayMonth', '27 – 29 January'],
  ['2027-01-29', '2027-02-02', 'dayMonthShort', '29 Jan – 2 Feb'],
  ['2027-01-29', '2027-02-02', 'dayMonthYear', '29 January – 2 February 2027'],
  ['2027-12-30', '2028-01-03', 'dayMonthShort', '30 Dec 2027 – 3 Jan 2028'],
])('formats %s to %s as %s', (startDate, endDate, formatName, expected) => {
  expect(formatDateRange(startDate, endDate, formatName)).toBe(expected);
});

it('names both weekdays of a range that starts and ends on a Wednesday', () => {
  expect(formatWeekdayRange('2027-03-24', '2027-03-31')).toBe('Wed – Wed');
});

it.each([
  ['2027-01-11', 'today'],
  ['2027-01-12', 'tomorrow'],
  ['2027-02-17', 'in 37 days'],
  ['2027-01-08', '3 days ago'],
])('formats %s as "%s" on 11 January', (date, expected) => {
  expect(formatRelativeDay(date, '2027-01-11')).toBe(expected);
});

it.each([
  [0.5, 'half day'],
  [1, '1 day'],
  [1.5, '1.5 days'],
])('formats %d days', (dayCount, expected) => {
  expect(formatDayCount(dayCount)).toBe(expected);
});

it('rounds a duration up to whole minutes', () => {
  expect(formatDuration(61)).toBe('2 minutes');
});

describe('in German', () => {
  beforeEach(() => i18n.changeLanguage('de'));

  it('uses German names and ordinal points', () => {
    expect(formatDate('2027-03-24', 'weekdayDayMonth')).toBe('Mittwoch, 24. März');
  });

  it('uses a decimal comma', () => {
    expect(formatDayCount(7.5)).toBe('7,5 Tage');
  });
});
