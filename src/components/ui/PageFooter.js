// The pinned bar that holds a page's main action, clear of the home indicator.
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useAppTheme } from '../../theme';
import { AppText } from './AppText';
import { useFooterLayoutHandler } from './footerHeight';

export const PageFooter = ({ hint, children }) => {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const handleLayout = useFooterLayoutHandler();
  return (
    <View
      onLayout={handleLayout}
      style={[
        styles.footer,
        {
          paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.md),
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      {Boolean(hint) && (
        <AppText variant="secondary" color="textSecondary" align="center">
          {hint}
        </AppText>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
