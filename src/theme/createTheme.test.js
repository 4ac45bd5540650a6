import fc from 'fast-check';

import { calculateContrastRatio } from '../rules/color';
import { createTheme } from './createTheme';

const MINIMUM_TEXT_CONTRAST = 4.5;
const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 500 };

const hexColor = fc
  .integer({ min: 0, max: 0xffffff })
  .map(value => `#${value.toString(16).padStart(6, '0')}`);

it.each([
  [
    '#0A7F5A',
    false,
    {
      onPrimary: '#FFFFFF',
      onAccent: '#000000',
      primaryContainer: '#E7F2EF',
      primaryText: '#0A7956',
      primaryTint: '#91C5B5',
      header: '#0A7F5A',
      headerControl: '#086B4C',
    },
  ],
  [
    '#0A7F5A',
    true,
    {
      primaryContainer: '#133A38',
      primaryText: '#A9D2C5',
      primaryTint: '#91C5B5',
      header: '#0B4338',
      headerControl: '#23564C',
    },
  ],
  [
    '#FFD45C',
    false,
    {
      onPrimary: '#000000',
      primaryContainer: '#FFF2CE',
      primaryText: '#594A20',
      primaryTint: '#FFECB6',
      header: '#FFD45C',
      headerControl: '#FFE7A5',
    },
  ],
])('derives the brand colours of %s with isDark %s', (primaryColor, isDark, expected) => {
  expect(createTheme({ primaryColor, accentColor: '#F2A33A', isDark }).colors).toMatchObject(
    expected,
  );
});

it.each([
  [false, { background: '#F4F5F7', surface: '#FFFFFF', text: '#101828', danger: '#B42318' }],
  [true, { background: '#0C111D', surface: '#171D2A', text: '#F5F6F8', danger: '#FDA29B' }],
])('selects the neutral palette for isDark %s', (isDark, expected) => {
  expect(createTheme({ isDark }).colors).toMatchObject(expected);
});

it('uses Staffnook indigo until the company is known', () => {
  expect(createTheme().colors.primary).toBe('#4F46E5');
});

it('darkens the bars of a primary that is faint on the surface', () => {
  expect(createTheme({ primaryColor: '#FFD45C' }).colors).toMatchObject({
    bar: '#594A20',
    barSecondary: '#FFD45C',
  });
});

describe.each([false, true])('text contrast with isDark %s', isDark => {
  it.each([
    ['onPrimary', 'primary'],
    ['onAccent', 'accent'],
    ['onHeader', 'header'],
    ['primaryText', 'primaryContainer'],
    ['primaryText', 'surface'],
    ['primaryText', 'background'],
    ['text', 'primaryContainer'],
  ])('keeps %s on %s at 4.5:1 for any brand colours', (foreground, background) => {
    const property = fc.property(hexColor, hexColor, (primaryColor, accentColor) => {
      const { colors } = createTheme({ primaryColor, accentColor, isDark });

      expect(calculateContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        MINIMUM_TEXT_CONTRAST,
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps every unbranded pair at 4.5:1', () => {
    const { colors, tones, avatars } = createTheme({ isDark });
    const pairs = [
      ...avatars,
      ...Object.values(tones).flatMap(tone => [tone, { ...tone, background: colors.surface }]),
      { text: colors.caption, background: colors.background },
      { text: colors.caption, background: colors.surfaceVariant },
      { text: colors.textSecondary, background: colors.track },
      { text: colors.onDangerFill, background: colors.dangerFill },
    ];

    expect(
      pairs.filter(
        ({ text, background }) => calculateContrastRatio(text, background) < MINIMUM_TEXT_CONTRAST,
      ),
    ).toEqual([]);
  });
});
