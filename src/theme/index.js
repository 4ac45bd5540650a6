// The theme's public interface.
export { createNavigationTheme } from './createNavigationTheme';
export { createTheme } from './createTheme';
export { DEFAULT_PRIMARY_COLOR } from './palettes';
export { COMPACT_FONT_SCALE, heights, radii, shadows, spacing, typography } from './tokens';
export { useAppTheme } from './useAppTheme';
