import {
  describeWeekdays,
  formatLeaveYear,
  formatNameList,
  formatPeriodWithWeekdays,
  preventWrapping,
} from './leaveText';

const TODAY = '2027-01-11';

it.each([
  ['2027-01-01', '2027'],
  ['2027-04-01', '2027/28'],
])('names the leave year from %s as %s', (yearStart, expected) => {
  expect(formatLeaveYear(yearStart)).toBe(expected);
});

it('joins the last of several names with "and"', () => {
  expect(formatNameList(['Ravi', 'Lucy', 'Tom'])).toBe('Ravi, Lucy and Tom');
});

it.each([
  [{ endDate: '2027-01-27', halfEnd: true }, 'Wednesday, morning only'],
  [{ endDate: '2027-01-27', halfStart: true }, 'Wednesday, afternoon only'],
  [{ endDate: '2027-01-29', halfStart: true }, 'Wednesday to Friday, starts at noon'],
])('describes %j as "%s"', (period, expected) => {
  expect(describeWeekdays({ startDate: '2027-01-27', ...period })).toBe(expected);
});

it.each([
  ['2027-01-27', '2027-01-29', `Wed 27 – ${preventWrapping('Fri 29 Jan')}`],
  ['2027-01-29', '2027-02-01', `Fri 29 Jan – ${preventWrapping('Mon 1 Feb')}`],
  ['2028-02-07', '2028-02-07', 'Mon 7 Feb 2028'],
])('formats %s to %s as "%s"', (startDate, endDate, expected) => {
  expect(formatPeriodWithWeekdays({ startDate, endDate }, TODAY)).toBe(expected);
});
