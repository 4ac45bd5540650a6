// An announcement's title and first lines, in a list or on Home.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText, IconTile, PhraseLine, PressableArea, UnreadDot } from '../ui';

export const ANNOUNCEMENT_ICON = 'bullhorn-outline';

export const AnnouncementRow = ({ title, text, byline, isPinned, isUnread, onPress }) => {
  const { t } = useTranslation('announcements');
  return (
    <PressableArea onPress={onPress} contentStyle={styles.row}>
      <IconTile
        icon={isPinned ? 'pin-outline' : ANNOUNCEMENT_ICON}
        tone={isUnread ? 'brand' : 'neutral'}
      />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <AppText variant={isUnread ? 'bodyStrong' : 'rowTitle'} style={styles.title}>
            {title}
          </AppText>
          {isUnread && <UnreadDot label={t('unread')} />}
        </View>
        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
          {text.replace(/\s+/g, ' ')}
        </AppText>
        {byline && <PhraseLine phrases={byline} variant="caption" color="caption" />}
      </View>
    </PressableArea>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  texts: { flex: 1, gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
});
