// A round 44 dp button that shows an icon; `label` is what a screen reader says.
import { StyleSheet } from 'react-native';

import { heights, radii } from '../../theme';
import { AppIcon } from './AppIcon';
import { PressableArea } from './PressableArea';
import { useGuardedPress } from './useGuardedPress';

export const AppIconButton = ({
  icon,
  label,
  onPress,
  color = 'text',
  size = 24,
  disabled = false,
  style,
  children,
}) => (
  <PressableArea
    aria-label={label}
    disabled={disabled}
    onPress={useGuardedPress(onPress, false)}
    style={[styles.button, disabled && styles.disabled, style]}
  >
    {children ?? <AppIcon name={icon} size={size} color={color} />}
  </PressableArea>
);

const styles = StyleSheet.create({
  button: {
    width: heights.touchTarget,
    height: heights.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  disabled: { opacity: 0.4 },
});
