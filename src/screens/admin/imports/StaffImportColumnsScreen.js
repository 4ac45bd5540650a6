// Lets HR correct what each column of the uploaded file is imported as. A choice is saved at once.
import { useTranslation } from 'react-i18next';

import { NotFoundState, QueryContent } from '../../../components/common';
import { ColumnList } from '../../../components/imports/ColumnList';
import { PageLayout } from '../../../components/ui';
import { useStaffImport } from '../../../hooks/useStaffImport';

export const StaffImportColumnsScreen = () => {
  const { t } = useTranslation('imports');
  const query = useStaffImport();

  return (
    <PageLayout title={t('columns.title')} scroll={false}>
      <QueryContent
        query={query}
        errorTitle={t('errorTitle')}
        isEmpty={!query.data?.draft}
        empty={<NotFoundState />}
      >
        {({ draft }) => <ColumnList draft={draft} />}
      </QueryContent>
    </PageLayout>
  );
};
