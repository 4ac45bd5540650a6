// One announcement in full. Opening it marks it as read.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryContent } from '../../../components/common';
import {
  AppText,
  Card,
  ListItem,
  ListSkeleton,
  PageLayout,
  PageScrollView,
  PersonAvatar,
  RowDivider,
  TagLabel,
} from '../../../components/ui';
import { useOpenedAnnouncement } from '../../../hooks/useAnnouncements';
import { formatTimestamp } from '../../../i18n';
import { spacing } from '../../../theme';

export const AnnouncementScreen = ({ route }) => {
  const { t } = useTranslation('announcements');
  const query = useOpenedAnnouncement(route.params.id);

  const renderAnnouncement = ({ title, body, author, createdAt, isPinned, isEdited }) => (
    <PageScrollView onRefresh={query.refetch}>
      <Card isPadded={false}>
        <ListItem
          leading={<PersonAvatar person={author} />}
          title={author.fullName}
          subtitle={t(isEdited ? 'postedAndEdited' : 'posted', {
            date: formatTimestamp(createdAt, 'dayMonthShortYear'),
          })}
          trailing={isPinned && <TagLabel icon="pin-outline" label={t('pinned')} />}
        />
        <RowDivider inset="none" />
        <AppText role="heading" variant="display" style={styles.title}>
          {title}
        </AppText>
        <AppText selectable style={styles.body}>
          {body}
        </AppText>
      </Card>
    </PageScrollView>
  );

  return (
    <PageLayout title={t('detailTitle')} scroll={false}>
      <QueryContent
        query={query}
        skeleton={<ListSkeleton hasSummary rowCounts={[]} />}
        errorTitle={t('detailErrorTitle')}
      >
        {renderAnnouncement}
      </QueryContent>
    </PageLayout>
  );
};

const styles = StyleSheet.create({
  title: { padding: spacing.lg, paddingBottom: spacing.md },
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl, lineHeight: 23 },
});
