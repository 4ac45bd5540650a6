// The number of things that need action. Nothing is drawn for zero.
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, heights, radii, useAppTheme } from '../../theme';
import { AppText } from './AppText';

const MAXIMUM_COUNT = 99;

export const CountBadge = ({ count, isMuted = false }) => {
  const { colors } = useAppTheme();
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, { backgroundColor: isMuted ? colors.surface : colors.accent }]}>
      <AppText
        variant="caption"
        weight="600"
        color={isMuted ? 'textSecondary' : 'onAccent'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {count > MAXIMUM_COUNT ? `${MAXIMUM_COUNT}+` : count}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    minWidth: heights.badge,
    minHeight: heights.badge,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.full,
  },
});
