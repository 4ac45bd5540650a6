// Shown in place of content that the employee's account may not read.
import { useTranslation } from 'react-i18next';

import { StateMessage } from './StateMessage';
import { useAnnouncement } from './useAnnouncement';

export const AccessDeniedState = ({ onGoHome }) => {
  const { t } = useTranslation('ui');
  useAnnouncement(t('accessDenied.title'));
  return (
    <StateMessage
      icon="lock-outline"
      title={t('accessDenied.title')}
      message={t('accessDenied.message')}
      action={onGoHome && { label: t('backToHome'), variant: 'secondary', onPress: onGoHome }}
    />
  );
};
