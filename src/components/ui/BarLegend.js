// The key to a SegmentedBar: `items` is `[{ label, value?, color }]`.
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';
import { useIsNarrow } from './useIsNarrow';
import { useSeriesColor } from './useSeriesColor';

export const BarLegend = ({ items }) => {
  const resolveColor = useSeriesColor();
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.legend, !isNarrow && styles.spread]}>
      {items.map(({ label, value, color }) => (
        <View key={label} accessible style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: resolveColor(color) }]} />
          <AppText variant="secondary" color="textSecondary">
            {label}
          </AppText>
          {value !== undefined && <AppText variant="label">{value}</AppText>}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  spread: { justifyContent: 'space-between' },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 8, height: 8, marginRight: 2, borderRadius: 2 },
});
