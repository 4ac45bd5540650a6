// Builds the Paper theme for a company's colours and the device's colour scheme.
import { DefaultTheme as paperTheme } from 'react-native-paper';

import { mixColors } from '../rules/color';
import { deriveBrandColors } from './brandColors';
import {
  DEFAULT_ACCENT_COLOR,
  DEFAULT_PRIMARY_COLOR,
  avatarPalette,
  darkPalette,
  lightPalette,
} from './palettes';
import { typography } from './tokens';

// Paper's own components read these Material roles.
const mapMaterialRoles = (colors, tones) => ({
  onBackground: colors.text,
  onSurface: colors.text,
  onSurfaceVariant: colors.textSecondary,
  onPrimaryContainer: colors.primaryText,
  secondary: colors.accent,
  onSecondary: colors.onAccent,
  secondaryContainer: colors.primaryContainer,
  onSecondaryContainer: colors.primaryText,
  outlineVariant: colors.divider,
  surfaceDisabled: colors.track,
  onSurfaceDisabled: colors.textSecondary,
  backdrop: colors.scrim,
  elevation: {
    level0: 'transparent',
    level1: colors.surface,
    level2: colors.surface,
    level3: colors.surface,
    level4: colors.surface,
    level5: colors.surface,
  },
  error: tones.danger.text,
  onError: colors.surface,
  errorContainer: tones.danger.background,
  onErrorContainer: tones.danger.text,
});

const darkenAvatar = ({ background, text }) => ({
  background: mixColors(text, darkPalette.colors.surface, 0.4),
  text: background,
});

export const createTheme = ({
  primaryColor = DEFAULT_PRIMARY_COLOR,
  accentColor = DEFAULT_ACCENT_COLOR,
  isDark = false,
  isMotionReduced = false,
} = {}) => {
  const { colors: neutralColors, tones } = isDark ? darkPalette : lightPalette;
  const colors = {
    ...neutralColors,
    ...deriveBrandColors({
      primary: primaryColor,
      accent: accentColor,
      isDark,
      surface: neutralColors.surface,
      background: neutralColors.background,
    }),
    success: tones.success.text,
    warning: tones.warning.text,
    danger: tones.danger.text,
    info: tones.info.text,
  };

  return {
    ...paperTheme,
    dark: isDark,
    isMotionReduced,
    colors: { ...paperTheme.colors, ...mapMaterialRoles(colors, tones), ...colors },
    fonts: { ...paperTheme.fonts, ...typography },
    tones: {
      ...tones,
      brand: { dot: colors.bar, text: colors.primaryText, background: colors.primaryContainer },
    },
    avatars: isDark ? avatarPalette.map(darkenAvatar) : avatarPalette,
  };
};
