// A Delete button that asks first, and shows a failure of `mutation` in its sheet.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '../../i18n';
import { AppButton, ConfirmSheet } from '../ui';

export const DeleteButton = ({ title, message, mutation, style }) => {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <AppButton
        variant="dangerOutline"
        label={t('actions.delete')}
        style={style}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming && !mutation.isSuccess}
        isDestructive
        title={title}
        message={message}
        confirmLabel={t('actions.confirmDelete')}
        loading={mutation.isPending}
        error={mutation.error && translateError(mutation.error)}
        onConfirm={() => mutation.mutate()}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
};
