// A form's main button, with the reason for a failed submit above it.
import { useFormikContext } from 'formik';

import { AppButton } from '../ui';
import { SubmitError } from './SubmitError';

export const SubmitButton = buttonProps => {
  const { isSubmitting, submitForm } = useFormikContext();
  return (
    <>
      <SubmitError />
      <AppButton loading={isSubmitting} onPress={submitForm} {...buttonProps} />
    </>
  );
};
