// One employee in the Allowances tab: their allowance, what is left, and how it is used.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDayCount } from '../../i18n';
import { LeaveBalanceBar } from '../leave/LeaveBalanceBar';
import { AppText, ListItem, PersonAvatar } from '../ui';

export const AllowanceRow = memo(({ allowance, onOpen }) => {
  const { t } = useTranslation('leave');
  const { entitledDays, carriedDays, remainingDays } = allowance.balance;

  return (
    <ListItem
      leading={<PersonAvatar person={allowance} />}
      title={allowance.fullName}
      subtitle={
        carriedDays > 0
          ? t('balance.withCarryOver', { entitled: entitledDays, carried: carriedDays })
          : formatDayCount(entitledDays)
      }
      trailing={
        <AppText variant="bodyStrong" color={remainingDays < 0 ? 'danger' : 'text'}>
          {t('form.daysLeft', { count: remainingDays })}
        </AppText>
      }
      onPress={() => onOpen(allowance)}
    >
      <LeaveBalanceBar balance={allowance.balance} height={4} />
    </ListItem>
  );
});
