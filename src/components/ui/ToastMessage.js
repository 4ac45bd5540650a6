// One toast, above the footer. It is dark in both themes, so its icon takes the dark palette's tone.
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, shadows, spacing, useAppTheme } from '../../theme';
import { darkPalette } from '../../theme/palettes';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { useFooterHeight } from './footerHeight';

const ICONS = {
  success: 'check-circle-outline',
  danger: 'alert-circle-outline',
  info: 'information-outline',
};

export const ToastMessage = ({ tone, message, onPress }) => {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const marginBottom = Math.max(useFooterHeight(), insets.bottom);
  return (
    <Pressable
      role="alert"
      onPress={onPress}
      style={[styles.toast, { marginBottom, backgroundColor: colors.toast }]}
    >
      <AppIcon name={ICONS[tone]} color={darkPalette.tones[tone].text} />
      <AppText variant="rowTitle" color="onToast" style={styles.message}>
        {message}
      </AppText>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  toast: {
    ...shadows.toast,
    minHeight: 52,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  message: { flex: 1 },
});
