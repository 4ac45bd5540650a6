// The pinned button of a long form. It points to field errors, which may be scrolled out of view.
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '../common';
import { InlineMessage } from '../ui';

export const AdminSubmitButton = buttonProps => {
  const { t } = useTranslation();
  const { submitCount, isValid } = useFormikContext();
  return (
    <>
      {submitCount > 0 && !isValid && (
        <InlineMessage tone="danger" message={t('errors.validation_failed')} />
      )}
      <SubmitButton {...buttonProps} />
    </>
  );
};
