// The pinned and the latest announcements, for employees and for HR's tab.
import { useTranslation } from 'react-i18next';

import { useAnnouncements } from '../../hooks/useAnnouncements';
import { formatTimestamp } from '../../i18n';
import { QueryContent } from '../common';
import { GroupedList, ListEmptyState } from '../ui';
import { ANNOUNCEMENT_ICON, AnnouncementRow } from './AnnouncementRow';

/** `emptyState` holds props of ListEmptyState. `footer` shows only under a list with content. */
export const AnnouncementList = ({ onOpen, emptyState, footer }) => {
  const { t } = useTranslation('announcements');
  const query = useAnnouncements();
  const sections = [
    { key: 'pinned', title: t('pinned'), data: query.items.filter(item => item.isPinned) },
    { key: 'latest', title: t('latest'), data: query.items.filter(item => !item.isPinned) },
  ];

  const renderItem = ({ item }) => (
    <AnnouncementRow
      title={item.title}
      text={item.body}
      byline={[item.author.fullName, formatTimestamp(item.createdAt, 'dayMonthShortYear')]}
      isPinned={item.isPinned}
      isUnread={item.isUnread}
      onPress={() => onOpen(item)}
    />
  );

  return (
    <QueryContent
      query={query}
      errorTitle={t('errorTitle')}
      isEmpty={query.items.length === 0}
      empty={<ListEmptyState icon={ANNOUNCEMENT_ICON} title={t('emptyTitle')} {...emptyState} />}
    >
      {() => (
        <>
          <GroupedList
            sections={sections}
            renderItem={renderItem}
            paging={query}
            onRefresh={query.refetch}
          />
          {footer}
        </>
      )}
    </QueryContent>
  );
};
