// Derives every branded colour from a company's two, keeping text at 4.5:1 or more.
import {
  BLACK,
  WHITE,
  calculateContrastRatio,
  mixColors,
  pickTextColor,
  raiseContrast,
} from '../rules/color';

const MINIMUM_BAR_CONTRAST = 3;

const deriveHeaderControl = ({ header, isDark, isLightPrimary }) => {
  if (isDark) {
    return mixColors(WHITE, header, 0.1);
  }
  return isLightPrimary ? mixColors(WHITE, header, 0.45) : mixColors(BLACK, header, 0.16);
};

export const deriveBrandColors = ({ primary, accent, isDark, surface, background }) => {
  const onPrimary = pickTextColor(primary);
  const isLightPrimary = onPrimary === BLACK;
  const needsStrongerTint = isDark || isLightPrimary;
  const primaryContainer = mixColors(primary, surface, needsStrongerTint ? 0.3 : 0.1);
  const primaryText = raiseContrast(primary, {
    mixColor: isDark ? WHITE : BLACK,
    background: primaryContainer,
    minimumRatio: needsStrongerTint ? 7 : 4.5,
  });
  const primaryTint = mixColors(primary, WHITE, 0.45);
  const header = isDark ? mixColors(primary, background, 0.45) : primary;
  const isVisibleOnSurface = calculateContrastRatio(primary, surface) >= MINIMUM_BAR_CONTRAST;

  return {
    primary,
    onPrimary,
    accent,
    onAccent: pickTextColor(accent),
    primaryContainer,
    primaryText,
    primaryTint,
    header,
    onHeader: pickTextColor(header),
    headerControl: deriveHeaderControl({ header, isDark, isLightPrimary }),
    bar: isVisibleOnSurface ? primary : primaryText,
    barSecondary: isVisibleOnSurface ? primaryTint : primary,
  };
};
