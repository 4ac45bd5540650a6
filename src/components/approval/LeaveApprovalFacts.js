// The balance, the overlaps and any past dates of a pending leave request.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getModule } from '../../config/modules';
import { getFirstName } from '../../rules/names';
import { listEmployees } from '../../rules/teamCalendar';
import { LeaveBalanceBar } from '../leave/LeaveBalanceBar';
import { formatNameList } from '../leave/leaveText';
import { AppText, useIsNarrow } from '../ui';
import { ApprovalFact } from './ApprovalFact';

const MAX_NAME_COUNT = 3;

const describeOverlaps = (t, overlaps) => {
  const names = listEmployees(overlaps).map(({ fullName }) => getFirstName(fullName));
  const shownCount = MAX_NAME_COUNT - 1;
  const shownNames =
    names.length > MAX_NAME_COUNT
      ? [...names.slice(0, shownCount), t('leave.others', { count: names.length - shownCount })]
      : names;
  return t('leave.overlaps', { names: formatNameList(shownNames) });
};

export const LeaveApprovalFacts = ({ leave: { request, balance, overlaps }, today }) => {
  const { t } = useTranslation('approvals');
  const isNarrow = useIsNarrow();
  return (
    <>
      {/* Pending days are already subtracted from `remainingDays`. */}
      <ApprovalFact
        icon={getModule('leave').icon}
        trailing={!isNarrow && <LeaveBalanceBar balance={balance} height={6} style={styles.bar} />}
      >
        <AppText variant="label">
          {t('common:units.days', { count: balance.remainingDays })}
        </AppText>{' '}
        {t('leave.leftIfApproved')}
      </ApprovalFact>
      {overlaps.length > 0 ? (
        <ApprovalFact icon="alert-outline" color="warning">
          {describeOverlaps(t, overlaps)}
        </ApprovalFact>
      ) : (
        <ApprovalFact icon="check-circle-outline" color="success">
          {t('leave.noOverlap')}
        </ApprovalFact>
      )}
      {request.startDate < today && (
        <ApprovalFact icon="history" color="warning">
          {t('leave.pastDates')}
        </ApprovalFact>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  bar: { width: '28%' },
});
