import { listEnglandHolidays } from './englandHolidays';

it.each([
  [2026, '01-01 04-03 04-06 05-04 05-25 08-31 12-25 12-28'],
  [2027, '01-01 03-26 03-29 05-03 05-31 08-30 12-27 12-28'],
  [2028, '01-03 04-14 04-17 05-01 05-29 08-28 12-25 12-26'],
])('lists the official dates of %i', (year, expected) => {
  const actual = listEnglandHolidays(year).map(({ date }) => date.slice(5));

  expect(actual.join(' ')).toBe(expected);
});
