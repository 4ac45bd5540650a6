// Shown in place of a record or a page that does not exist.
import { useTranslation } from 'react-i18next';

import { useGoHome } from '../../hooks/useGoHome';
import { StateMessage } from '../ui';

export const NotFoundState = () => {
  const { t } = useTranslation();
  const goHome = useGoHome();
  return (
    <StateMessage
      icon="magnify"
      title={t('states.notFoundTitle')}
      message={t('states.notFoundHint')}
      action={{ label: t('actions.backToHome'), variant: 'secondary', onPress: goHome }}
    />
  );
};
