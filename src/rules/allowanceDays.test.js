import { allowanceDaysSchema } from './allowanceDays';

it.each([
  ['25', 25],
  [' 22.5 ', 22.5],
  ['22,50', 22.5],
  ['0', 0],
  ['366', 366],
])('parses %p as %p', (text, expected) => {
  expect(allowanceDaysSchema.parse(text)).toBe(expected);
});

it.each(['', '22.25', '-1', '366.5', '1,000', '1e2'])('refuses %p', text => {
  expect(allowanceDaysSchema.safeParse(text).success).toBe(false);
});
