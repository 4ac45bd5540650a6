// A page's centred icon, title and message. A narrow screen omits the icon, to keep what follows in view.
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText, IconTile, useIsNarrow } from '../ui';

export const ShieldHeading = ({ icon, title, message }) => {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.heading}>
      {!isNarrow && (
        <View style={styles.icon}>
          <IconTile isRound icon={icon} tone="solid" size={64} />
        </View>
      )}
      <AppText role="heading" variant={isNarrow ? 'number' : 'display'} align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  icon: { paddingVertical: spacing.sm },
});
