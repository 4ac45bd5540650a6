// A calendar day's number in a circle, which is ringed for today and filled with `fill`.
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, radii, useAppTheme } from '../../theme';
import { AppText } from '../ui';

export const DayNumber = ({ date, size, isToday, fill, ...textProps }) => {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.circle,
        isToday && !fill && styles.ring,
        {
          minWidth: size,
          minHeight: size,
          backgroundColor: colors[fill],
          borderColor: colors.text,
        },
      ]}
    >
      <AppText maxFontSizeMultiplier={COMPACT_FONT_SCALE} {...textProps}>
        {Number(date.slice(-2))}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  ring: { borderWidth: 1.5 },
});
