// A label with its value at the end of the row. With `onPress` the value reads as a link.
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

export const ValueRow = ({
  label,
  value,
  onPress,
  valueColor = onPress ? 'primaryText' : 'text',
}) => (
  <PressableArea onPress={onPress} contentStyle={styles.row}>
    <AppText color="textSecondary" style={styles.text}>
      {label}
    </AppText>
    <AppText variant={onPress ? 'bodyStrong' : 'rowTitle'} color={valueColor} style={styles.text}>
      {value}
    </AppText>
  </PressableArea>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  text: { flexShrink: 1 },
});
