// Parts of a whole: `segments` is `[{ value, color }]`, such as bar, barSecondary, warning or track.
import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme';
import { useSeriesColor } from './useSeriesColor';

/** Without `label` the bar is decorative, and the text beside it must give the figures. */
export const SegmentedBar = ({ segments, height = 10, label, style }) => {
  const resolveColor = useSeriesColor();
  const total = segments.reduce((sum, { value }) => sum + Math.max(value, 0), 0);
  const drawnSegments = total > 0 ? segments : [{ value: 1, color: 'track' }];
  const accessibilityProps = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };
  return (
    <View style={[styles.bar, { height }, style]} {...accessibilityProps}>
      {drawnSegments.map(
        ({ value, color }, index) =>
          value > 0 && (
            <View
              key={index}
              style={[
                styles.segment,
                { flexGrow: value / (total || 1), backgroundColor: resolveColor(color) },
              ]}
            />
          ),
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, borderRadius: radii.full, overflow: 'hidden' },
  segment: { minWidth: 4, borderRadius: 3 },
});
