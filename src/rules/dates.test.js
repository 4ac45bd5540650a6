import {
  addDays,
  addMonths,
  countDaysBetween,
  fromLocalDate,
  getDateInTimeZone,
  getMonthEnd,
  getWeekday,
  getWeekStart,
  isValidDate,
  listDates,
  toLocalDate,
} from './dates';

it.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-6-7', false],
  ['1899-12-31', false],
  ['2200-01-01', false],
  ['', false],
])('isValidDate(%j) is %s', (text, expected) => {
  expect(isValidDate(text)).toBe(expected);
});

it('adds days across a year boundary', () => {
  expect(addDays('2027-12-30', 3)).toBe('2028-01-02');
});

it('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

it('lists both ends of a range', () => {
  expect(listDates('2027-02-28', '2027-03-01')).toEqual(['2027-02-28', '2027-03-01']);
});

it('lists no dates for a reversed range', () => {
  expect(listDates('2027-03-05', '2027-03-01')).toEqual([]);
});

it('numbers Sunday as weekday 0', () => {
  expect(getWeekday('2027-01-10')).toBe(0);
});

it.each(['2027-01-11', '2027-01-17'])('starts the week of %s on Monday', date => {
  expect(getWeekStart(date)).toBe('2027-01-11');
});

it('subtracts months across a year boundary', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

it('ends February on the 29th in a leap year', () => {
  expect(getMonthEnd('2028-02')).toBe('2028-02-29');
});

it('keeps the date through a local Date', () => {
  expect(fromLocalDate(toLocalDate('2027-06-07'))).toBe('2027-06-07');
});

it.each([
  ['America/Toronto', '2027-06-06'],
  ['Pacific/Auckland', '2027-06-07'],
])('reads the date of an instant in %s', (timeZone, expected) => {
  expect(getDateInTimeZone(new Date('2027-06-06T20:00:00Z'), timeZone)).toBe(expected);
});
