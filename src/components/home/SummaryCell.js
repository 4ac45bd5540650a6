// One figure of Home's summary card. `caption` is text or an element.
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../theme';
import { AppText, PressableArea } from '../ui';

// Below this window width, three cells need less padding to fit an amount.
const NARROW_WIDTH = 360;

export const SummaryCell = ({ label, value, caption, ...pressableProps }) => {
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  return (
    <PressableArea
      style={styles.cell}
      contentStyle={[styles.content, isNarrow && styles.narrowContent]}
      {...pressableProps}
    >
      <AppText variant="caption" color="caption" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
      <AppText variant="number" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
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
  cell: { flexGrow: 1, flexShrink: 1 },
  content: { gap: 2, paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: 14 },
  narrowContent: { paddingLeft: 10, paddingRight: spacing.xs },
});
