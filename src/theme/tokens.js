// Sizes, type and shadows, in density-independent pixels. They are the same in every theme.
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { tag: 6, input: 10, card: 12, bubble: 16, sheet: 20, full: 999 };

// Apply as `minHeight`, so that controls grow with the system's text size.
export const heights = {
  header: 48,
  button: 48,
  input: 48,
  row: 62,
  singleLineRow: 48,
  tile: 112,
  touchTarget: 44,
  chip: 36,
  badge: 22,
};

const defineFont = (fontSize, lineHeight, fontWeight, letterSpacing = 0) => ({
  fontSize,
  lineHeight,
  fontWeight,
  letterSpacing,
});

export const typography = {
  displayLarge: defineFont(40, 46, '700', -1.2),
  heading: defineFont(32, 38, '700', -0.8),
  display: defineFont(24, 30, '700', -0.5),
  number: defineFont(20, 26, '600', -0.4),
  title: defineFont(17, 22, '600'),
  body: defineFont(15, 20, '400'),
  rowTitle: defineFont(15, 20, '500'),
  bodyStrong: defineFont(15, 20, '600'),
  tab: defineFont(14, 20, '500'),
  label: defineFont(13, 18, '600'),
  status: defineFont(13, 18, '500'),
  secondary: defineFont(13, 18, '400'),
  caption: defineFont(12, 16, '400'),
  micro: defineFont(11, 13, '600'),
};

export const shadows = {
  summary: { boxShadow: '0 4px 12px rgba(16, 24, 40, 0.08)' },
  segment: { boxShadow: '0 1px 2px rgba(16, 24, 40, 0.12)' },
  toast: { boxShadow: '0 6px 16px rgba(16, 24, 40, 0.2)' },
};

// Text inside a shape of fixed size (avatar, badge, header) scales only this far.
export const COMPACT_FONT_SCALE = 1.3;
