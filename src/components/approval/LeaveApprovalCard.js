// A leave request in the Approvals list.
import { memo } from 'react';

import { formatDayCount } from '../../i18n';
import { LeaveStatusLabel } from '../leave/LeaveStatusLabel';
import { formatPeriodWithWeekdays } from '../leave/leaveText';
import { ApprovalCard } from './ApprovalCard';
import { LeaveApprovalFacts } from './LeaveApprovalFacts';

export const LeaveApprovalCard = memo(cardProps => {
  const { approval, today } = cardProps;
  const { request } = approval.leave;
  return (
    <ApprovalCard
      {...cardProps}
      isPending={request.status === 'pending'}
      subtitle={formatPeriodWithWeekdays(request, today)}
      figure={formatDayCount(request.days)}
      status={<LeaveStatusLabel status={request.status} />}
    >
      <LeaveApprovalFacts leave={approval.leave} today={today} />
    </ApprovalCard>
  );
});
