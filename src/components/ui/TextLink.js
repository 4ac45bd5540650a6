// A small inline action, such as "See all", whose touch area extends to 44 dp.
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from './AppText';

const HIT_SLOP = 13;

export const TextLink = ({
  label,
  onPress,
  color = 'primaryText',
  variant = 'label',
  ...pressableProps
}) => (
  <Pressable
    role="button"
    hitSlop={HIT_SLOP}
    onPress={onPress}
    style={({ pressed }) => pressed && styles.pressed}
    {...pressableProps}
  >
    <AppText variant={variant} color={color}>
      {label}
    </AppText>
  </Pressable>
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
