// Asks HR to confirm a change, and lists the first of the figures that it alters.
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListSection } from '../ui';
import { DaysChangeRow } from './DaysChangeRow';
import { OverdrawnWarning } from './OverdrawnWarning';

// A sheet is not virtualised.
const MAX_ROW_COUNT = 50;

export const DaysChangeSheet = ({ preview, totalCount, getSubtitle, ...sheetProps }) => {
  const { t } = useTranslation('allowances');
  const changes = preview.items.slice(0, MAX_ROW_COUNT);
  const hiddenCount = totalCount - changes.length;

  return (
    <ConfirmSheet visible {...sheetProps}>
      <OverdrawnWarning count={preview.overdrawnCount} />
      {changes.length > 0 && (
        <ListSection
          dividerInset="tile"
          footnote={hiddenCount > 0 && t('more', { count: hiddenCount })}
        >
          {changes.map(change => (
            <DaysChangeRow
              key={change.id ?? change.employee.id}
              change={change}
              subtitle={getSubtitle?.(change)}
            />
          ))}
        </ListSection>
      )}
    </ConfirmSheet>
  );
};
