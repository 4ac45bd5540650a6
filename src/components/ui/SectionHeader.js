// The label above a card. `trailing` is text or an element, such as a TextLink.
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';

export const SectionHeader = ({ title, trailing }) => (
  <View style={styles.header}>
    <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
      {title}
    </AppText>
    {typeof trailing === 'string' ? (
      <AppText variant="secondary" color="textSecondary">
        {trailing}
      </AppText>
    ) : (
      trailing
    )}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  title: { flexShrink: 1 },
});
