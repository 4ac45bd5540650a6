// A full-screen form of the admin console, with its button pinned and a question before it is left.
import { FormikProvider } from 'formik';

import { DiscardChangesGuard, QueryContent } from '../common';
import { PageLayout } from '../ui';
import { AdminSubmitButton } from './AdminSubmitButton';

/** `submit` holds the button's props. `isDirty` replaces `form.dirty`. */
export const AdminFormPage = ({
  form,
  title,
  submit,
  footerHint,
  isDirty = form.dirty,
  children,
}) => (
  <FormikProvider value={form}>
    <PageLayout
      title={title}
      leading="close"
      footer={<AdminSubmitButton {...submit} />}
      footerHint={footerHint}
    >
      {children}
    </PageLayout>
    <DiscardChangesGuard isDirty={isDirty && !form.isSubmitting} />
  </FormikProvider>
);

/** Shows the state of the first of `queries` that has no data. `children` receives their data. */
export const AdminFormLoader = ({ title, queries, children }) => {
  const pendingQuery = queries.find(query => query.data === undefined);
  return pendingQuery ? (
    <PageLayout title={title} leading="close" scroll={false}>
      <QueryContent query={pendingQuery} />
    </PageLayout>
  ) : (
    children(...queries.map(query => query.data))
  );
};
