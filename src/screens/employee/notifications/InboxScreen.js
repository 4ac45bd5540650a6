// The employee's notifications, newest first. Opening one marks it as read.
import { useTranslation } from 'react-i18next';

import { displayErrorToast, QueryContent } from '../../../components/common';
import { NotificationRow } from '../../../components/notification/NotificationRow';
import {
  GroupedList,
  ListEmptyState,
  ListSkeleton,
  PageLayout,
  TextLink,
} from '../../../components/ui';
import { getNotificationKind } from '../../../config/notificationKinds';
import { useGoHome } from '../../../hooks/useGoHome';
import { useHome } from '../../../hooks/useHome';
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotifications,
} from '../../../hooks/useNotifications';
import { groupNotifications } from '../../../rules/notifications';

export const InboxScreen = ({ navigation }) => {
  const { t } = useTranslation('notifications');
  const query = useNotifications();
  const home = useHome().data;
  const goHome = useGoHome();
  const markRead = useMarkNotificationRead();
  const markAllRead = useMarkAllNotificationsRead();
  // Home also knows of an unread one on a page that is not loaded.
  const hasUnread = home?.summary.hasUnreadNotifications || query.items.some(item => item.isUnread);
  const mailAction = {
    icon: 'cog-outline',
    label: t('mail.title'),
    onPress: () => navigation.navigate('MailSettings'),
  };

  const openNotification = ({ id, kind, itemId, isUnread }) => {
    if (isUnread) {
      markRead.mutate(id);
    }
    const { route } = getNotificationKind(kind);
    if (route) {
      navigation.navigate(route, { id: itemId });
    }
  };

  const markAllLink = hasUnread && (
    <TextLink
      label={t('markAllRead')}
      disabled={markAllRead.isPending}
      onPress={() =>
        markAllRead.mutate(undefined, {
          onError: displayErrorToast,
        })
      }
    />
  );

  const sections = groupNotifications(query.items, new Date()).map((section, index) => ({
    ...section,
    title: t(`groups.${section.key}`),
    trailing: index === 0 && markAllLink,
  }));

  return (
    <PageLayout title={t('title')} action={mailAction} scroll={false}>
      <QueryContent
        query={query}
        skeleton={<ListSkeleton rowCounts={[2, 4]} />}
        errorTitle={t('errorTitle')}
      >
        {() => (
          <GroupedList
            sections={sections}
            paging={query}
            onRefresh={query.refetch}
            empty={
              <ListEmptyState
                icon="bell-outline"
                badgeIcon="check"
                title={t('empty.title')}
                message={t('empty.message')}
                action={{ label: t('common:actions.backToHome'), onPress: goHome }}
              />
            }
            renderItem={({ item, section }) => (
              <NotificationRow
                notification={item}
                timeFormat={section.key === 'earlier' ? 'dayMonthShort' : 'time'}
                onPress={() => openNotification(item)}
              />
            )}
          />
        )}
      </QueryContent>
    </PageLayout>
  );
};
