// A page's centred icon, title and message.
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText, IconTile } from '../ui';

export const ShieldHeading = ({ icon, title, message }) => (
  <View style={styles.heading}>
    <IconTile isRound icon={icon} tone="solid" size={64} />
    <AppText role="heading" variant="display" align="center" style={styles.title}>
      {title}
    </AppText>
    <AppText color="textSecondary" align="center">
      {message}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  title: { marginTop: spacing.sm },
});
