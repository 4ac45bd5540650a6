// A bordered surface. With `onPress` the whole card is a button.
import { StyleSheet } from 'react-native';

import { radii, spacing, useAppTheme } from '../../theme';
import { PressableArea } from './PressableArea';

export const Card = ({ isPadded = true, style, contentStyle, ...pressableProps }) => {
  const { colors } = useAppTheme();
  return (
    <PressableArea
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
      contentStyle={[isPadded && styles.padded, contentStyle]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: spacing.lg },
});
