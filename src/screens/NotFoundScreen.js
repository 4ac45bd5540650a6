// Opens for a link to a screen that this version of the app does not have.
import { NotFoundState } from '../components/common';
import { PageLayout } from '../components/ui';

export const NotFoundScreen = () => (
  <PageLayout scroll={false}>
    <NotFoundState />
  </PageLayout>
);
