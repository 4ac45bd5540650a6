import { resolveDate } from './dates';

const SUNDAY = '2027-01-17';

it.each([
  [-3, '2027-01-14'],
  ['mon', '2027-01-11'],
  ['wed+2', '2027-01-27'],
  ['fri-2', '2027-01-01'],
  ['2030-05-06', '2030-05-06'],
])('resolves %p to %s', (value, expected) => {
  expect(resolveDate(value, SUNDAY)).toBe(expected);
});
