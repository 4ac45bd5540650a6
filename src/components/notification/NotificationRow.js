// One entry of the inbox: what happened, to which item, and when.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getNotificationKind } from '../../config/notificationKinds';
import { formatDateRange, formatTimestamp } from '../../i18n';
import { spacing } from '../../theme';
import { AppText, IconTile, PressableArea, UnreadDot } from '../ui';

const formatDetail = ({ title, startDate, endDate }) =>
  startDate ? formatDateRange(startDate, endDate) : title;

export const NotificationRow = ({ notification, timeFormat, onPress }) => {
  const { t } = useTranslation('notifications');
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
        <View style={styles.line}>
          <AppText
            variant={isUnread ? 'bodyStrong' : 'body'}
            color={isUnread ? 'text' : 'textSecondary'}
            style={styles.lineText}
          >
            {title}
          </AppText>
          {isUnread && <UnreadDot label={t('unread')} />}
        </View>
        <View style={styles.line}>
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={2}
            style={styles.lineText}
          >
            {detail}
          </AppText>
          <AppText variant="caption" color="caption" style={styles.time}>
            {time}
          </AppText>
        </View>
      </View>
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
  line: { flexDirection: 'row', gap: spacing.sm },
  lineText: { flex: 1 },
  time: { alignSelf: 'flex-end' },
});
