// One of the employee's own requests in the Holidays list.
import { memo } from 'react';

import { getDisplayStatus } from '../../rules/leaveStatus';
import { LeavePeriodItem } from './LeavePeriodItem';
import { LeaveStatusLabel } from './LeaveStatusLabel';

export const LeaveRequestRow = memo(({ request, today, onOpen }) => {
  const status = getDisplayStatus(request, today);
  return (
    <LeavePeriodItem
      period={request}
      days={request.days}
      isHighlighted={status === 'pending' || status === 'approved'}
      status={<LeaveStatusLabel status={status} />}
      onPress={() => onOpen(request.id)}
    />
  );
});
