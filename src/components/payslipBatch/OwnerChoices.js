// Gives an item's PDF, or else its row, to a suggested employee or to any other.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmployeePicker } from '../people/EmployeePicker';
import { IconTile, ListItem, ListSection, PersonAvatar } from '../ui';

export const OwnerChoices = ({ item, onChoose }) => {
  const { t } = useTranslation('payslipBatch');
  const [isPicking, setIsPicking] = useState(false);
  const title = t(item.file ? 'item.fileOwner' : 'item.rowOwner');
  const hasCandidate = item.employee || item.suggestions.length > 0;

  const handleSelect = ({ id }) => {
    setIsPicking(false);
    onChoose(id);
  };

  return (
    <>
      <ListSection title={title} dividerInset="tile">
        {item.suggestions.map(employee => (
          <ListItem
            key={employee.id}
            title={employee.fullName}
            subtitle={employee.email}
            leading={<PersonAvatar person={employee} />}
            onPress={() => onChoose(employee.id)}
          />
        ))}
        <ListItem
          title={t(hasCandidate ? 'item.chooseOther' : 'item.choose')}
          leading={<IconTile isRound icon="account-search-outline" />}
          onPress={() => setIsPicking(true)}
        />
      </ListSection>
      {isPicking && (
        <EmployeePicker
          title={title}
          status="all"
          onSelect={handleSelect}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
};
