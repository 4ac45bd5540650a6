// Gives React Navigation the app's colours, so that transitions show no foreign background.
import { DefaultTheme } from '@react-navigation/native';

export const createNavigationTheme = ({ dark, colors }) => ({
  ...DefaultTheme,
  dark,
  colors: {
    primary: colors.primaryText,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.accent,
  },
});
