// Opens Follow up from Home while the module is off, since earlier reports stay open.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../ui';

export const FollowUpLink = () => {
  const { t } = useTranslation('whistle');
  const navigation = useNavigation();
  return (
    <AppButton
      variant="text"
      label={t('followUp.link')}
      onPress={() => navigation.navigate('FollowUp')}
    />
  );
};
