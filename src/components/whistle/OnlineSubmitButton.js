// Submits the form, or says that a connection is needed: nothing here can wait in the outbox.
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../context/deviceState';
import { SubmitError } from '../common';
import { AppButton, InlineMessage } from '../ui';

export const OnlineSubmitButton = ({ disabled = false, ...buttonProps }) => {
  const { t } = useTranslation('whistle');
  const { isSubmitting, submitForm } = useFormikContext();
  const isOnline = useIsOnline();
  return (
    <>
      {isOnline ? (
        <SubmitError />
      ) : (
        <InlineMessage tone="neutral" icon="cloud-off-outline" message={t('needsConnection')} />
      )}
      <AppButton
        loading={isSubmitting}
        disabled={disabled || !isOnline}
        onPress={submitForm}
        {...buttonProps}
      />
    </>
  );
};
