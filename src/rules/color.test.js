import {
  BLACK,
  WHITE,
  calculateContrastRatio,
  isHexColor,
  mixColors,
  pickTextColor,
} from './color';

it.each([
  [BLACK, WHITE, 21],
  [WHITE, BLACK, 21],
  ['#0a7f5a', '#0A7F5A', 1],
  ['#767676', WHITE, 4.54],
  ['#777777', WHITE, 4.48],
])('calculates the contrast of %s on %s as %d', (foreground, background, expected) => {
  expect(calculateContrastRatio(foreground, background)).toBeCloseTo(expected, 2);
});

it('rounds each mixed channel', () => {
  expect(mixColors(BLACK, WHITE, 0.5)).toBe('#808080');
});

it.each([
  ['#0A7F5A', WHITE],
  ['#FFD45C', BLACK],
])('picks the text colour for fill %s', (fill, expected) => {
  expect(pickTextColor(fill)).toBe(expected);
});

it('accepts a hex colour in either case', () => {
  expect(isHexColor('#0a7F5A')).toBe(true);
});

it.each(['0A7F5A', '#0A7', '#0A7F5AFF', '#GGGGGG', ''])('rejects "%s" as a hex colour', text => {
  expect(isHexColor(text)).toBe(false);
});
