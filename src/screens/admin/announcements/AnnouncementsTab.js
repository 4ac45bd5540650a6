// HR's list of announcements, each of which opens in the editor.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AnnouncementList } from '../../../components/announcement/AnnouncementList';
import { AppButton, PageFooter } from '../../../components/ui';

export const AnnouncementsTab = () => {
  const { t } = useTranslation('announcements', { keyPrefix: 'editor' });
  const navigation = useNavigation();
  const openEditor = announcement => navigation.navigate('AnnouncementEditor', { announcement });
  const newAction = { label: t('new'), icon: 'plus', onPress: () => openEditor() };
  return (
    <AnnouncementList
      onOpen={openEditor}
      emptyState={{ message: t('emptyHint'), action: newAction }}
      footer={
        <PageFooter>
          <AppButton {...newAction} />
        </PageFooter>
      }
    />
  );
};
