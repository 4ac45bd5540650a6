// The pinned Save button of the enclosing form, with its failure and its discard guard.
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { DiscardChangesGuard, SubmitButton } from '../common';
import { PageFooter } from '../ui';

export const SaveFooter = ({ label, isGuarded = true }) => {
  const { t } = useTranslation();
  const { dirty, isSubmitting } = useFormikContext();

  return (
    <PageFooter>
      <SubmitButton label={label ?? t('actions.save')} />
      <DiscardChangesGuard isDirty={isGuarded && dirty && !isSubmitting} />
    </PageFooter>
  );
};
