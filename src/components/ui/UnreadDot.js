// Marks the title beside it as unread. `label` is what a screen reader says.
import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme } from '../../theme';

export const UnreadDot = ({ label }) => {
  const { colors } = useAppTheme();
  return (
    <View
      role="img"
      aria-label={label}
      style={[styles.dot, { backgroundColor: colors.primaryText }]}
    />
  );
};

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, marginTop: 7, borderRadius: radii.full },
});
