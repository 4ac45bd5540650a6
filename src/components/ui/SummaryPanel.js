// A strip of figures: `items` is `[{ label, value, color? }]`. Put it in a Card with no padding.
import { StyleSheet, View } from 'react-native';

import { spacing, useAppTheme } from '../../theme';
import { AppText } from './AppText';

export const SummaryPanel = ({ items, valueVariant = 'number' }) => {
  const { colors } = useAppTheme();
  return (
    <View style={styles.panel}>
      {items.map(({ label, value, color }, index) => (
        <View
          key={label}
          accessible
          style={[styles.cell, index > 0 && styles.dividedCell, { borderColor: colors.divider }]}
        >
          <AppText variant={valueVariant} color={color} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText variant="caption" color="caption" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', paddingVertical: 14 },
  cell: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: spacing.xs },
  dividedCell: { borderLeftWidth: 1 },
});
