// Creates the company from the mail's link or code and the founder's password.
import { useTranslation } from 'react-i18next';

import { SetPasswordPage } from '../../components/auth/SetPasswordPage';

export const ConfirmSetupScreen = ({ route }) => {
  const { code, email } = route.params;
  const { t } = useTranslation('setup', { keyPrefix: code ? 'confirmLink' : 'confirmCode' });
  return (
    <SetPasswordPage
      key={code}
      purpose="setup"
      linkCode={code}
      icon={code ? 'domain' : 'email-fast-outline'}
      heading={t('title')}
      subtitle={t('subtitle', { email })}
    />
  );
};
