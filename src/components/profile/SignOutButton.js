// Signs out after a confirmation.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { AppButton, ConfirmSheet } from '../ui';

export const SignOutButton = () => {
  const { t } = useTranslation('profile');
  const { signOut } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <AppButton
        variant="dangerOutline"
        icon="logout"
        label={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        isDestructive
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        cancelLabel={t('signOut.cancel')}
        onConfirm={signOut}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
};
