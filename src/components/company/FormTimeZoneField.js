// A form row that opens a searchable list of time zones.
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimeZones } from '../../hooks/useCompany';
import { QueryContent } from '../common';
import { SearchModal } from '../common/SearchModal';
import { GroupedList, ListItem, SelectRow, StateMessage, useFormField } from '../ui';

const formatZone = name => name.replaceAll('_', ' ');

const TimeZonePicker = ({ title, onSelect, onDismiss }) => {
  const { t } = useTranslation('admin');
  const [search, setSearch] = useState('');
  const query = useTimeZones();
  const isMatch = name => formatZone(name).toLowerCase().includes(search.toLowerCase());

  return (
    <SearchModal
      title={title}
      searchLabel={t('settings.searchZones')}
      onSearch={setSearch}
      onDismiss={onDismiss}
    >
      <QueryContent query={query}>
        {({ items }) => (
          <GroupedList
            sections={[{ key: 'zones', data: items.filter(isMatch) }]}
            keyExtractor={name => name}
            dividerInset="text"
            renderItem={({ item }) => (
              <ListItem
                title={formatZone(item)}
                hasChevron={false}
                onPress={() => onSelect(item)}
              />
            )}
            empty={
              <StateMessage
                icon="magnify"
                title={t('settings.noZoneTitle')}
                message={t('settings.noZoneHint')}
              />
            }
          />
        )}
      </QueryContent>
    </SearchModal>
  );
};

export const FormTimeZoneField = ({ name, label }) => {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField(name);
  const [isOpen, setIsOpen] = useState(false);
  const openPicker = useCallback(() => setIsOpen(true), []);

  const selectZone = zone => {
    setValue(zone);
    setIsOpen(false);
  };

  return (
    <>
      <SelectRow
        label={label}
        value={formatZone(value)}
        placeholder={t('fields.choose')}
        error={error}
        onPress={openPicker}
      />
      {isOpen && (
        <TimeZonePicker title={label} onSelect={selectZone} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
};
