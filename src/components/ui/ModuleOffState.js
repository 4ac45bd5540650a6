// Shown in place of a module that the company has switched off.
import { useTranslation } from 'react-i18next';

import { StateMessage } from './StateMessage';

export const ModuleOffState = ({ companyName, moduleName, onGoHome }) => {
  const { t } = useTranslation('ui');
  const message =
    companyName && moduleName
      ? t('moduleOff.message', { companyName, moduleName })
      : t('moduleOff.genericMessage');
  return (
    <StateMessage
      icon="toggle-switch-off-outline"
      title={t('moduleOff.title')}
      message={message}
      action={onGoHome && { label: t('backToHome'), variant: 'secondary', onPress: onGoHome }}
    />
  );
};
