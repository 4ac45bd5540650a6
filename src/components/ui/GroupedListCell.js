// One row of a GroupedList, drawn as its slice of the section's card.
import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme } from '../../theme';
import { RowDivider } from './RowDivider';

export const GroupedListCell = ({ isFirst, isLast, dividerInset, children }) => {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {!isFirst && <RowDivider inset={dividerInset} />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  cell: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
