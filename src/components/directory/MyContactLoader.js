// Renders `Form` once the employee's contact details have loaded, and the load's state until then.
import { useMyContact } from '../../hooks/useDirectory';
import { QueryContent } from '../common';
import { PageLayout } from '../ui';

export const MyContactLoader = ({ title, Form }) => {
  const query = useMyContact();
  return query.data ? (
    <Form title={title} contact={query.data} />
  ) : (
    <PageLayout title={title} leading="close" scroll={false}>
      <QueryContent query={query} />
    </PageLayout>
  );
};
