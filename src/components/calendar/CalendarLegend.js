// The key under a calendar: `labels` maps a CalendarMark kind to its text.
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../ui';
import { CalendarMark } from './CalendarMark';

export const CalendarLegend = ({ labels }) => (
  <View style={styles.legend}>
    {Object.entries(labels).map(([kind, label]) => (
      <View key={kind} style={styles.item}>
        <CalendarMark kind={kind} />
        <AppText variant="caption" color="caption" style={styles.label}>
          {label}
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  item: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  label: { flexShrink: 1 },
});
