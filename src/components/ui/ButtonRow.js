// Lays buttons side by side at equal widths, and stacks them when large text needs the room.
import { Children, cloneElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { spacing } from '../../theme';

const MINIMUM_BUTTON_WIDTH = 130;

export const ButtonRow = ({ children }) => {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map(button => (
        <View
          key={button.key}
          style={[styles.cell, { flexBasis: MINIMUM_BUTTON_WIDTH * fontScale }]}
        >
          {cloneElement(button, { style: [styles.cell, button.props.style] })}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Also on each button, so that it is as tall as a neighbour whose label wraps.
  cell: { flexGrow: 1 },
});
