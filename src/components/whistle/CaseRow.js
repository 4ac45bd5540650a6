// A case in the Cases tab, with its next deadline.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../i18n';
import { CATEGORY_ICONS, findCaseDeadline } from '../../rules/whistle';
import { spacing } from '../../theme';
import { AppText, IconTile, ListItem, TagLabel } from '../ui';

export const CaseRow = ({ item: { progress, excerpt, hasUnansweredReply }, today, onPress }) => {
  const { t } = useTranslation('whistle');
  const deadline = findCaseDeadline(progress, today);
  const formatDeadline = (kind, date) => t(`cases.due.${kind}`, { date: formatDate(date) });

  return (
    <ListItem
      leading={
        <IconTile icon={CATEGORY_ICONS[progress.category]} tone={deadline ? 'brand' : 'neutral'} />
      }
      title={t(`categories.${progress.category}`)}
      subtitle={
        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
          {excerpt}
        </AppText>
      }
      onPress={onPress}
    >
      <View style={styles.tags}>
        {hasUnansweredReply && (
          <TagLabel tone="info" icon="message-text-outline" label={t('cases.newReply')} />
        )}
        {deadline ? (
          <TagLabel
            tone={deadline.tone}
            icon={deadline.daysLeft < 0 ? 'alert-circle-outline' : 'clock-outline'}
            label={
              deadline.daysLeft < 0
                ? t('deadline.daysOverdue', { count: -deadline.daysLeft })
                : formatDeadline(deadline.kind, deadline.date)
            }
          />
        ) : (
          <TagLabel
            label={t('receivedOn', { date: formatDate(progress.createdAt, 'dayMonthShortYear') })}
          />
        )}
        {deadline?.kind === 'acknowledge' && (
          <TagLabel label={formatDeadline('feedback', progress.feedbackDueDate)} />
        )}
      </View>
    </ListItem>
  );
};

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
