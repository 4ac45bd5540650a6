import { formatWorkingDays } from './weekdays';

it.each([
  [[1, 2, 3, 4, 5], 'Mon – Fri'],
  [[0, 5, 6], 'Fri – Sun'],
  [[1, 2, 4], 'Mon, Tue, Thu'],
  [[1, 2], 'Mon, Tue'],
])('formats %j as %s', (workingDays, expected) => {
  expect(formatWorkingDays(workingDays)).toBe(expected);
});
