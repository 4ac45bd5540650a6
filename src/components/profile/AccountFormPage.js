// The page around an account form: its submit button, a failure with no field, and the leave guard.
import { FormikProvider } from 'formik';

import { DiscardChangesGuard, SubmitError } from '../common';
import { AppButton, PageLayout } from '../ui';

export const AccountFormPage = ({ form, submitLabel, children, ...pageProps }) => (
  <FormikProvider value={form}>
    <PageLayout
      leading="close"
      footer={
        <>
          <SubmitError />
          <AppButton label={submitLabel} loading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
      {...pageProps}
    >
      {children}
    </PageLayout>
    <DiscardChangesGuard isDirty={form.dirty && !form.isSubmitting} />
  </FormikProvider>
);
