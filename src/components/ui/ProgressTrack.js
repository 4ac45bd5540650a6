// A continuous bar for a `progress` from 0 to 1.
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { radii, useAppTheme } from '../../theme';
import { useSeriesColor } from './useSeriesColor';

export const ProgressTrack = ({ progress, label, color = 'bar', height = 10 }) => {
  const { colors } = useAppTheme();
  const resolveColor = useSeriesColor();
  return (
    <View style={{ height }}>
      <ProgressBar
        aria-label={label}
        animatedValue={progress}
        color={resolveColor(color)}
        style={[styles.track, { height, backgroundColor: colors.track }]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { borderRadius: radii.full },
});
