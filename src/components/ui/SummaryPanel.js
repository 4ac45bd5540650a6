// A strip of figures: `items` is `[{ label, value, color? }]`. Put it in a Card with no padding.
import { StyleSheet, View } from 'react-native';

import { spacing, useAppTheme } from '../../theme';
import { AppText } from './AppText';
import { useIsNarrow } from './useIsNarrow';

export const SummaryPanel = ({ items, valueVariant }) => {
  const { colors } = useAppTheme();
  const isNarrow = useIsNarrow();
  const widthStyle = isNarrow ? styles.contentWidth : styles.equalWidth;
  const variant = valueVariant ?? (isNarrow ? 'title' : 'number');
  return (
    <View style={styles.panel}>
      {items.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          style={[styles.cell, widthStyle, { borderColor: colors.divider }]}
        >
          <AppText variant={variant} color={color} numberOfLines={1} adjustsFontSizeToFit>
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
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingVertical: 14,
    overflow: 'hidden',
  },
  // The negative margin hides the divider of the first cell in each row.
  cell: {
    alignItems: 'center',
    gap: 2,
    marginLeft: -1,
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 1,
  },
  equalWidth: { flex: 1 },
  contentWidth: { flexGrow: 1, flexShrink: 1 },
});
