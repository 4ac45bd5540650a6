// A compact switch with a short label, for the end of a row.
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE, heights, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';
import { SwitchIndicator } from './SwitchIndicator';

export const InlineSwitch = ({ label, value, onChange, disabled = false, ...pressableProps }) => (
  <PressableArea
    role="switch"
    aria-label={label}
    aria-checked={value}
    disabled={disabled}
    onPress={() => onChange(!value)}
    style={[styles.control, disabled && styles.disabled]}
    contentStyle={styles.content}
    {...pressableProps}
  >
    <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {label}
    </AppText>
    <SwitchIndicator isOn={value} />
  </PressableArea>
);

const styles = StyleSheet.create({
  control: { borderRadius: radii.input },
  content: {
    minHeight: heights.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  disabled: { opacity: 0.5 },
});
