// A leave request as its approver sees it: dates, balance, note and who else is away.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../i18n';
import { getFirstName } from '../../rules/names';
import { spacing } from '../../theme';
import { LeaveBalanceBar } from '../leave/LeaveBalanceBar';
import { LeavePeriodHeading } from '../leave/LeavePeriodHeading';
import { LeaveStatusLabel } from '../leave/LeaveStatusLabel';
import { formatLeaveYear } from '../leave/leaveText';
import { LeaveTimeline } from '../leave/LeaveTimeline';
import { TeamLeaveRow } from '../leave/TeamLeaveRow';
import {
  InlineMessage,
  ListItem,
  ListSection,
  PersonAvatar,
  SummaryPanel,
  TextSection,
} from '../ui';
import { ApprovalFact } from './ApprovalFact';
import { useSentLabel } from './useSentLabel';

export const LeaveApprovalDetail = ({ approval: { employee, createdAt, leave }, today }) => {
  const { t } = useTranslation('approvals');
  const { request, balance, overlaps } = leave;
  const sentLabel = useSentLabel(createdAt, today);
  const isPending = request.status === 'pending';
  const figures = [
    {
      label: t('leave:detail.workingDays', { count: request.days }),
      value: formatNumber(request.days),
    },
    {
      label: t(isPending ? 'leave.daysLeftIfApproved' : 'leave:detail.daysLeft'),
      value: formatNumber(balance.remainingDays),
    },
  ];

  return (
    <>
      {isPending && request.startDate < today && (
        <InlineMessage tone="warning" icon="history" message={t('leave.pastDates')} />
      )}
      <ListSection dividerInset="none">
        <ListItem
          leading={<PersonAvatar person={employee} />}
          title={employee.fullName}
          subtitle={sentLabel}
          trailing={<LeaveStatusLabel status={request.status} />}
        />
        <LeavePeriodHeading request={request} style={styles.block} />
        <SummaryPanel items={figures} />
      </ListSection>
      <TextSection
        title={t('leave.note', { name: getFirstName(employee.fullName) })}
        text={request.note}
      />
      {!isPending && <LeaveTimeline request={request} today={today} />}
      {isPending && (
        <ListSection title={t('leave.alsoAway')} dividerInset="tile">
          {overlaps.map(overlap => (
            <TeamLeaveRow key={overlap.id} leave={overlap} />
          ))}
          {overlaps.length === 0 && (
            <View style={styles.block}>
              <ApprovalFact icon="check-circle-outline" color="success">
                {t('leave.noOverlap')}
              </ApprovalFact>
            </View>
          )}
        </ListSection>
      )}
      <ListSection
        title={t('leave:balance.allowance', { year: formatLeaveYear(balance.yearStart) })}
      >
        <View style={[styles.block, styles.balance]}>
          <LeaveBalanceBar balance={balance} hasLegend />
        </View>
      </ListSection>
    </>
  );
};

const styles = StyleSheet.create({
  block: { padding: spacing.lg },
  balance: { gap: spacing.md },
});
