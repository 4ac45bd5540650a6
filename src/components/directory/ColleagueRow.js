// A colleague in a list. It opens their page.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem, PersonAvatar, StatusLabel } from '../ui';

export const ColleagueRow = memo(({ colleague }) => {
  const { t } = useTranslation('directory');
  const navigation = useNavigation();
  return (
    <ListItem
      leading={<PersonAvatar person={colleague} />}
      title={colleague.fullName}
      subtitle={colleague.jobTitle}
      trailing={colleague.isAway && <StatusLabel tone="warning" label={t('away')} />}
      onPress={() => navigation.push('Colleague', { id: colleague.id })}
    />
  );
});
