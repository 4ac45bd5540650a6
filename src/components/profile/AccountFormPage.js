// The page around an account form: its submit button, a failure with no field, and the leave guard.
import { FormikProvider } from 'formik';

import { DiscardChangesGuard, SubmitButton } from '../common';
import { PageLayout } from '../ui';

export const AccountFormPage = ({ form, submitLabel, children, ...pageProps }) => (
  <FormikProvider value={form}>
    <PageLayout leading="close" footer={<SubmitButton label={submitLabel} />} {...pageProps}>
      {children}
    </PageLayout>
    <DiscardChangesGuard isDirty={form.dirty && !form.isSubmitting} />
  </FormikProvider>
);
