// One figure of Home's summary card. `caption` is text or an element.
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText, PressableArea } from '../ui';

export const SummaryCell = ({ label, value, caption, ...pressableProps }) => (
  <PressableArea style={styles.cell} contentStyle={styles.content} {...pressableProps}>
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

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1 },
  content: { gap: 2, paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: 14 },
});
