// A leave request in the Approvals list.
import { memo } from 'react';

import { formatDayCount } from '../../i18n';
import { LeaveStatusLabel } from '../leave/LeaveStatusLabel';
import { formatPeriodWithWeekdays } from '../leave/leaveText';
import { AppText, ListItem, PersonAvatar, PressableArea, RowDivider } from '../ui';
import { LeaveApprovalFacts } from './LeaveApprovalFacts';
import { useSentLabel } from './useSentLabel';

export const LeaveApprovalCard = memo(({ approval, today, onOpen, isSelecting }) => {
  const { id, employee, createdAt, leave } = approval;
  const { status, days } = leave.request;
  const sentLabel = useSentLabel(createdAt, today);
  const isPending = status === 'pending';
  return (
    <PressableArea onPress={() => onOpen(id)}>
      <ListItem
        leading={!isSelecting && <PersonAvatar person={employee} />}
        title={employee.fullName}
        subtitle={formatPeriodWithWeekdays(leave.request, today)}
        trailing={
          <>
            <AppText variant="bodyStrong">{formatDayCount(days)}</AppText>
            {isPending ? (
              <AppText variant="caption" color="caption">
                {sentLabel}
              </AppText>
            ) : (
              <LeaveStatusLabel status={status} />
            )}
          </>
        }
        hasChevron={!isSelecting}
      />
      {isPending && (
        <>
          <RowDivider />
          <LeaveApprovalFacts leave={leave} today={today} />
        </>
      )}
    </PressableArea>
  );
});
