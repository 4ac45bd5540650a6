// A caption under a card or a field, with an optional icon.
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

export const Footnote = ({ text, icon, isCentered = false, style }) => (
  <View style={[styles.footnote, isCentered && styles.centered, style]}>
    {icon && <AppIcon name={icon} size={16} color="caption" />}
    <AppText
      variant="caption"
      color="caption"
      align={isCentered && !icon ? 'center' : undefined}
      style={styles.text}
    >
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  footnote: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
  },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
