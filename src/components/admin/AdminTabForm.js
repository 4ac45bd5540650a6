// A form that fills a tab of the admin console, above its pinned Save button.
import { FormikProvider } from 'formik';

import { SubmitButton } from '../common';
import { PageFooter, PageScrollView } from '../ui';
import { AdminTabGuard } from './AdminTabGuard';

export const AdminTabForm = ({ form, submitLabel, children }) => (
  <FormikProvider value={form}>
    <PageScrollView>{children}</PageScrollView>
    <PageFooter>
      <SubmitButton label={submitLabel} />
    </PageFooter>
    <AdminTabGuard isDirty={form.dirty} />
  </FormikProvider>
);
