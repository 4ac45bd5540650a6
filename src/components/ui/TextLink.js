// A small inline action, such as "See all", whose touch area extends to 44 dp.
import { Pressable, StyleSheet } from 'react-native';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

const HIT_SLOP = 13;

export const TextLink = ({
  label,
  onPress,
  color = 'primaryText',
  variant = 'label',
  hasChevron = false,
  ...pressableProps
}) => (
  <Pressable
    role="button"
    hitSlop={HIT_SLOP}
    onPress={onPress}
    style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    {...pressableProps}
  >
    <AppText variant={variant} color={color} style={styles.label}>
      {label}
    </AppText>
    {hasChevron && <AppIcon name="chevron-right" size={16} color={color} />}
  </Pressable>
);

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center' },
  label: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
});
