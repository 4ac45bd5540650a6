// One toast. It is dark in both themes, so its icon takes the dark palette's tone.
import { Pressable, StyleSheet } from 'react-native';

import { radii, shadows, spacing, useAppTheme } from '../../theme';
import { darkPalette } from '../../theme/palettes';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

const ICONS = {
  success: 'check-circle-outline',
  danger: 'alert-circle-outline',
  info: 'information-outline',
};

export const ToastMessage = ({ tone, message, onPress }) => {
  const { colors } = useAppTheme();
  return (
    <Pressable
      role="alert"
      onPress={onPress}
      style={[styles.toast, { backgroundColor: colors.toast }]}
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
