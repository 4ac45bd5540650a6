// The HR admins who will read a report, of whom the reporter can exclude all but one.
import { useTranslation } from 'react-i18next';

import { CheckboxRow, ListItem, ListSection, PersonAvatar, useFormField } from '../ui';

export const ReaderSelection = ({ readers }) => {
  const { t } = useTranslation('whistle');
  const { value: selectedIds, error, setValue } = useFormField('recipientIds');

  if (readers.length === 1) {
    return (
      <ListSection title={t('report.readers')} footnote={t('report.onlyReader')}>
        <ListItem
          title={readers[0].fullName}
          leading={<PersonAvatar person={readers[0]} size={32} />}
        />
      </ListSection>
    );
  }
  return (
    <ListSection title={t('report.readers')} footnote={t('report.readersHint')} dividerInset="icon">
      {readers.map((reader, index) => (
        <CheckboxRow
          key={reader.id}
          label={reader.fullName}
          value={selectedIds.includes(reader.id)}
          error={index === readers.length - 1 ? error : undefined}
          trailing={<PersonAvatar person={reader} size={28} />}
          onChange={isSelected =>
            setValue(
              isSelected ? [...selectedIds, reader.id] : selectedIds.filter(id => id !== reader.id),
            )
          }
        />
      ))}
    </ListSection>
  );
};
