// A form that fills a tab of the admin console, above its pinned Save button.
import { FormikProvider } from 'formik';

import { PageFooter, PageScrollView } from '../ui';
import { AdminSubmitButton } from './AdminSubmitButton';
import { AdminTabGuard } from './AdminTabGuard';

export const AdminTabForm = ({ form, submitLabel, children }) => (
  <FormikProvider value={form}>
    <PageScrollView>{children}</PageScrollView>
    <PageFooter>
      <AdminSubmitButton label={submitLabel} />
    </PageFooter>
    <AdminTabGuard isDirty={form.dirty} />
  </FormikProvider>
);
