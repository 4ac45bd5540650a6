// The strip under the header while offline. `updatedTime` is the formatted time of the last sync.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useAppTheme } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export const OfflineBanner = ({ updatedTime }) => {
  const { t } = useTranslation('ui');
  const { colors } = useAppTheme();
  useAnnouncement(t('offline.title'));
  return (
    <View role="status" style={[styles.banner, { backgroundColor: colors.offlineBanner }]}>
      <AppIcon name="cloud-off-outline" size={16} color="onToast" />
      <AppText variant="secondary" color="onToast" style={styles.text}>
        <AppText variant="label" color="onToast">
          {t('offline.title')}
        </AppText>
        {updatedTime ? ` ${t('offline.updatedAt', { time: updatedTime })}` : null}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});
