// The page of an absence form, with its pinned button and its guard against lost changes.
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../context/deviceState';
import { DiscardChangesGuard, SubmitError } from '../common';
import { AppButton, PageFooter, PageLayout, PageScrollView } from '../ui';

export const AbsenceFormLayout = ({ form, title, submitLabel, children }) => {
  const { t } = useTranslation('absence');
  const isOnline = useIsOnline();
  return (
    <FormikProvider value={form}>
      <PageLayout title={title} leading="close" scroll={false}>
        <PageScrollView>{children}</PageScrollView>
        <PageFooter hint={!isOnline && t('needsConnection')}>
          <SubmitError />
          <AppButton
            label={submitLabel}
            disabled={!isOnline}
            loading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </PageFooter>
        <DiscardChangesGuard isDirty={form.dirty && !form.isSubmitting} />
      </PageLayout>
    </FormikProvider>
  );
};
