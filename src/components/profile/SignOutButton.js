// Signs out after a confirmation.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { useOutboxItems } from '../../hooks/useOutbox';
import { AppButton, ConfirmSheet } from '../ui';

export const SignOutButton = () => {
  const { t } = useTranslation('profile');
  const { signOut } = useSession();
  const unsentCount = useOutboxItems().length;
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
        message={
          unsentCount > 0 ? t('outbox:signOut', { count: unsentCount }) : t('signOut.message')
        }
        confirmLabel={t('signOut.action')}
        cancelLabel={t('signOut.cancel')}
        onConfirm={signOut}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
};
