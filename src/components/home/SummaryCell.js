// One figure of Home's summary card. `caption` is text or an element.
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText, PressableArea, useIsNarrow } from '../ui';

export const SummaryCell = ({ label, value, caption, ...pressableProps }) => {
  const isNarrow = useIsNarrow();
  return (
    <PressableArea
      style={styles.cell}
      contentStyle={[styles.content, isNarrow && styles.narrowContent]}
      {...pressableProps}
    >
      <AppText variant="caption" color="caption">
        {label}
      </AppText>
      <AppText variant="number">{value}</AppText>
      {typeof caption === 'string' ? (
        <AppText variant="caption" color="caption">
          {caption}
        </AppText>
      ) : (
        caption
      )}
    </PressableArea>
  );
};

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  content: { gap: 2, paddingLeft: 14, paddingRight: spacing.xs, paddingVertical: 14 },
  narrowContent: { paddingLeft: 10 },
});
