// Home's card for the newest unread announcement.
import { useNavigation } from '@react-navigation/native';

import { Card } from '../ui';
import { AnnouncementRow } from './AnnouncementRow';

export const UnreadAnnouncementCard = ({ summary: { id, title, excerpt } }) => {
  const navigation = useNavigation();
  return (
    <Card isPadded={false}>
      <AnnouncementRow
        isUnread
        title={title}
        text={excerpt}
        onPress={() => navigation.navigate('Announcement', { id })}
      />
    </Card>
  );
};
