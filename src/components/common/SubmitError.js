// Shows why a form could not be sent, when the reason belongs to none of its fields.
import { useFormikContext } from 'formik';

import { translateError } from '../../i18n';
import { InlineMessage } from '../ui';

export const SubmitError = () => {
  const { submitError } = useFormikContext();
  return submitError ? <InlineMessage tone="danger" message={translateError(submitError)} /> : null;
};
