// The button. Unlike Paper's, its label wraps, which German and large text need.
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { mixColors } from '../../rules/color';
import { heights, radii, spacing, useAppTheme } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';
import { useGuardedPress } from './useGuardedPress';

const getVariantColors = ({ colors, tones }, variant, disabled) => {
  if (disabled) {
    return { fill: variant === 'text' ? undefined : colors.track, text: colors.textSecondary };
  }
  return {
    primary: { fill: colors.primary, text: colors.onPrimary },
    secondary: { fill: colors.surface, text: colors.text, border: colors.outline },
    dangerOutline: {
      fill: colors.surface,
      text: colors.danger,
      border: mixColors(tones.danger.dot, colors.surface, 0.5),
    },
    danger: { fill: colors.dangerFill, text: colors.onDangerFill },
    text: { text: colors.primaryText },
  }[variant];
};

/** `variant` is primary, secondary, dangerOutline, danger or text. */
export const AppButton = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  style,
  ...pressableProps
}) => {
  const { fill, text, border = 'transparent' } = getVariantColors(useAppTheme(), variant, disabled);
  const handlePress = useGuardedPress(onPress, loading);
  return (
    <PressableArea
      aria-label={label}
      aria-busy={loading}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.button, { backgroundColor: fill, borderColor: border }, style]}
      contentStyle={[styles.content, variant === 'text' && styles.textContent]}
      {...pressableProps}
    >
      {loading && <ActivityIndicator aria-hidden size={18} color={text} />}
      {icon && !loading && <AppIcon name={icon} size={20} color={text} />}
      <AppText variant="bodyStrong" color={text} align="center" style={styles.label}>
        {label}
      </AppText>
    </PressableArea>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: heights.button,
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  textContent: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
