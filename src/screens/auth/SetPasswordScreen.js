// Sets the password from an invite or a reset link. Without a link it asks for the mail's code.
import { useTranslation } from 'react-i18next';

import { SetPasswordPage } from '../../components/auth/SetPasswordPage';

export const SetPasswordScreen = ({ route }) => {
  const { code, purpose } = route.params;
  const { t } = useTranslation('auth');

  // The key restarts the form when a newer link arrives while this screen is open.
  return (
    <SetPasswordPage
      key={code}
      purpose={purpose}
      linkCode={code}
      icon="lock-outline"
      heading={t(`setPassword.${purpose}Title`)}
      subtitle={t(`setPassword.${purpose}Subtitle`)}
    />
  );
};
