// The company's announcements.
import { useTranslation } from 'react-i18next';

import { AnnouncementList } from '../../../components/announcement/AnnouncementList';
import { PageLayout } from '../../../components/ui';
import { useGoHome } from '../../../hooks/useGoHome';

export const AnnouncementsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const goHome = useGoHome();
  return (
    <PageLayout title={t('modules.announcements')} scroll={false}>
      <AnnouncementList
        onOpen={({ id }) => navigation.navigate('Announcement', { id })}
        emptyState={{
          badgeIcon: 'check',
          message: t('announcements:emptyHint'),
          action: { label: t('actions.backToHome'), onPress: goHome },
        }}
      />
    </PageLayout>
  );
};
