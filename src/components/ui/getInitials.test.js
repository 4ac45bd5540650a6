import { getInitials } from './getInitials';

it.each([
  ['Maya Okafor', 'MO'],
  [' anna  von der Berg ', 'AB'],
  ['Cher', 'C'],
  ['O\u0308mer Şahin', 'ÖŞ'],
  ['𠮷田 花子', '𠮷花'],
])('abbreviates "%s" as %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
