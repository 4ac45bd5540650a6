// Follows a reset request: sets the password with the mail's code, or sends the mail again.
import { useTranslation } from 'react-i18next';

import { ResendMail } from '../../components/auth/ResendMail';
import { SetPasswordPage } from '../../components/auth/SetPasswordPage';
import { useRequestPasswordReset } from '../../hooks/useSignIn';

export const ResetMailSentScreen = ({ route }) => {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const requestReset = useRequestPasswordReset();

  return (
    <SetPasswordPage
      purpose="reset"
      icon="email-fast-outline"
      heading={t('checkMail.title')}
      subtitle={t('checkMail.resetSent', { email })}
    >
      <ResendMail mutation={requestReset} email={email} />
    </SetPasswordPage>
  );
};
