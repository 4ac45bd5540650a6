// One employee in a preview: a figure before and after, and a warning if their balance goes negative.
import { useTranslation } from 'react-i18next';

import { AppText, ListItem, PersonAvatar } from '../ui';

/** `change` is an AllowanceChange or a RecountedLeave. */
export const DaysChangeRow = ({ change, subtitle }) => {
  const { t } = useTranslation('allowances');
  const { employee, previousDays, days, remainingDays } = change;
  const overdraft = remainingDays < 0 && t('overdrawnBy', { count: -remainingDays });

  return (
    <ListItem
      accessible
      leading={<PersonAvatar person={employee} />}
      title={employee.fullName}
      subtitle={
        <AppText variant="secondary" color={overdraft ? 'danger' : 'textSecondary'}>
          {[subtitle, overdraft].filter(Boolean).join(' · ') ||
            t('leftAfter', { count: remainingDays })}
        </AppText>
      }
      figure={t('common:units.days', { count: days })}
      trailing={t('previousDays', { previousDays })}
    />
  );
};
