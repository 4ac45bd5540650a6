// Every row of the preview that has one outcome. Its params are `{ id, outcome }`.
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import { ImportRow, getRowKey } from '../../../components/imports/ImportRow';
import { GroupedList, PageLayout } from '../../../components/ui';
import { useStaffImportRows } from '../../../hooks/useStaffImport';

export const StaffImportRowsScreen = ({ route }) => {
  const { id, outcome } = route.params;
  const { t } = useTranslation('imports');
  const query = useStaffImportRows(id, outcome);

  return (
    <PageLayout title={t(`outcomes.${outcome}`)} scroll={false}>
      <QueryContent query={query} errorTitle={t('errorTitle')}>
        {() => (
          <GroupedList
            sections={[{ key: outcome, data: query.items }]}
            keyExtractor={getRowKey}
            renderItem={({ item }) => <ImportRow row={item} outcome={outcome} />}
            paging={query}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </PageLayout>
  );
};
