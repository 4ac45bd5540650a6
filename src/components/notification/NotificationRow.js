// One entry of the inbox: what happened, to which item, and when.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getNotificationKind } from '../../config/notificationKinds';
import { formatDateRange, formatTimestamp } from '../../i18n';
import { radii, spacing, useAppTheme } from '../../theme';
import { AppText, IconTile, PressableArea } from '../ui';

const formatDetail = ({ title, startDate, endDate }) =>
  startDate ? formatDateRange(startDate, endDate) : title;

export const NotificationRow = ({ notification, timeFormat, onPress }) => {
  const { t } = useTranslation('notifications');
  const { colors } = useAppTheme();
  const { kind, params, isUnread, createdAt } = notification;
  const { icon, tone } = getNotificationKind(kind);
  const title = t([`kinds.${kind}`, 'kinds.unknown'], { replace: params });
  const detail = formatDetail(params);
  const time = formatTimestamp(createdAt, timeFormat);
  const label = [isUnread && t('unread'), title, detail, time].filter(Boolean).join(', ');

  return (
    <PressableArea aria-label={label} onPress={onPress} contentStyle={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText
          variant={isUnread ? 'bodyStrong' : 'body'}
          color={isUnread ? 'text' : 'textSecondary'}
        >
          {title}
        </AppText>
        {detail && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {detail}
          </AppText>
        )}
        <AppText variant="caption" color="caption">
          {time}
        </AppText>
      </View>
      <View style={[styles.dot, isUnread && { backgroundColor: colors.primaryText }]} />
    </PressableArea>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  dot: { width: 8, height: 8, marginTop: 7, borderRadius: radii.full },
});
