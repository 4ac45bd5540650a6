// The body of a request: dates, figures, timeline and note.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getModule } from '../../config/modules';
import { formatDate, formatNumber } from '../../i18n';
import { getDisplayStatus, usesAllowance } from '../../rules/leaveStatus';
import { spacing } from '../../theme';
import { Card, IconTile, RowDivider, SummaryPanel, TextSection } from '../ui';
import { LeavePeriodHeading } from './LeavePeriodHeading';
import { LeaveStatusLabel } from './LeaveStatusLabel';
import { LeaveTimeline } from './LeaveTimeline';

export const LeaveRequestDetail = ({ detail, isOwn }) => {
  const { t } = useTranslation('leave');
  const { request, balance, approver, cancelledByName, returnDate, today } = detail;
  const figures = [
    { label: t('detail.workingDays', { count: request.days }), value: formatNumber(request.days) },
    usesAllowance(request) && {
      label: t('detail.backAtWork'),
      value: returnDate ? formatDate(returnDate) : '–',
    },
    { label: t('detail.daysLeft'), value: formatNumber(balance.remainingDays) },
  ];
  return (
    <>
      <Card isPadded={false}>
        <View style={styles.header}>
          <IconTile icon={getModule('leave').icon} />
          <LeaveStatusLabel status={getDisplayStatus(request, today)} />
        </View>
        <LeavePeriodHeading request={request} style={styles.period} />
        <RowDivider inset="none" />
        <SummaryPanel items={figures.filter(Boolean)} />
      </Card>
      <LeaveTimeline
        request={request}
        approver={approver}
        cancelledByName={cancelledByName}
        today={today}
      />
      <TextSection title={t(isOwn ? 'detail.note' : 'detail.othersNote')} text={request.note} />
    </>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  period: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
