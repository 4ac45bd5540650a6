// Lays buttons side by side at equal widths, and stacks them when a label needs more than its share.
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

export const ButtonRow = ({ children }) => {
  const buttons = Children.toArray(children);
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <View key={button.key} style={[styles.cell, { minWidth: `${100 / buttons.length}%` }]}>
          {button}
        </View>
      ))}
    </View>
  );
};

// The cells' padding is the column gap, so that their widths can add up to 100%.
const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.xs,
  },
  cell: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
});
