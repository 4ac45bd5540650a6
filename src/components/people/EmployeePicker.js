// Lets an HR admin choose one employee from a searchable, paged list. It is open while mounted.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEmployees } from '../../hooks/useEmployees';
import { QueryContent } from '../common';
import { SearchModal } from '../common/SearchModal';
import {
  AppText,
  GroupedList,
  IconTile,
  ListItem,
  ListSection,
  PersonAvatar,
  StateMessage,
} from '../ui';

/**
 * `onSelect` receives an EmployeeSummary, or null from the row that `noneLabel` adds.
 * `status` is that of `useEmployees`.
 */
export const EmployeePicker = ({
  title,
  status = 'current',
  excludedId,
  noneLabel,
  onSelect,
  onDismiss,
}) => {
  const { t } = useTranslation('people');
  const [search, setSearch] = useState('');
  const query = useEmployees({ status, search });

  const noneRow = noneLabel && !search && (
    <ListSection>
      <ListItem
        title={noneLabel}
        leading={<IconTile icon="account-off-outline" tone="neutral" isRound />}
        hasChevron={false}
        onPress={() => onSelect(null)}
      />
    </ListSection>
  );

  const renderEmployee = ({ item }) => (
    <ListItem
      title={item.fullName}
      subtitle={
        <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
          {item.email}
        </AppText>
      }
      leading={<PersonAvatar person={item} />}
      hasChevron={false}
      onPress={() => onSelect(item)}
    />
  );

  return (
    <SearchModal title={title} searchLabel={t('search')} onSearch={setSearch} onDismiss={onDismiss}>
      <QueryContent query={query} errorTitle={t('errorTitle')}>
        {() => (
          <GroupedList
            sections={[{ key: 'people', data: query.items.filter(({ id }) => id !== excludedId) }]}
            renderItem={renderEmployee}
            header={noneRow}
            empty={
              <StateMessage
                icon="magnify"
                title={t('noMatch.title')}
                message={t('noMatch.message')}
              />
            }
            paging={query}
          />
        )}
      </QueryContent>
    </SearchModal>
  );
};
