// Wraps skeleton shapes, which a screen reader meets as one "Loading" element.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

export const SkeletonGroup = ({ style, children }) => {
  const { t } = useTranslation('ui');
  return (
    <View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('loading')}
      style={[styles.group, style]}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  group: { flex: 1, gap: spacing.lg, overflow: 'hidden' },
});
