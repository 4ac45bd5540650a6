// Who has and has not acknowledged a document, under `header`.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocumentReaders } from '../../hooks/useDocuments';
import { formatTimestamp } from '../../i18n';
import { QueryContent } from '../common';
import {
  Footnote,
  GroupedList,
  ListItem,
  ListSkeleton,
  PersonAvatar,
  ProgressCard,
  SegmentedControl,
} from '../ui';

const renderReader = ({ item }) => (
  <ListItem
    title={item.fullName}
    subtitle={
      item.acknowledgedAt ? formatTimestamp(item.acknowledgedAt, 'dateTimeYear') : item.jobTitle
    }
    leading={<PersonAvatar person={item} />}
  />
);

export const ReaderList = ({ documentId, header }) => {
  const { t } = useTranslation('documents', { keyPrefix: 'readers' });
  const [filter, setFilter] = useState('pending');
  const query = useDocumentReaders(documentId, filter === 'acknowledged');
  // The counts do not depend on the filter, so they stay while the other list loads.
  const [counts, setCounts] = useState();
  if (query.firstPage && query.firstPage.counts !== counts) {
    setCounts(query.firstPage.counts);
  }

  const listHeader = (
    <>
      {header}
      {counts && (
        <ProgressCard
          title={t('progress', counts)}
          message={t('progressHint')}
          doneCount={counts.acknowledgedCount}
          totalCount={counts.employeeCount}
        />
      )}
      <SegmentedControl
        label={t('filter')}
        options={['pending', 'acknowledged'].map(value => ({ value, label: t(`${value}.label`) }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );

  return (
    <GroupedList
      sections={[{ key: filter, data: query.items }]}
      renderItem={renderReader}
      header={listHeader}
      empty={
        <QueryContent query={query} skeleton={<ListSkeleton rowCounts={[3]} isPadded={false} />}>
          {() => <Footnote isCentered text={t(`${filter}.empty`)} />}
        </QueryContent>
      }
      paging={query}
      onRefresh={query.refetch}
    />
  );
};
