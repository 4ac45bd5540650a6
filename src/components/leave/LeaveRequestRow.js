// One of the employee's own requests in the Holidays list.
import { memo } from 'react';

import { formatDateRange, formatDayCount, formatWeekdayRange } from '../../i18n';
import { getDisplayStatus } from '../../rules/leaveStatus';
import { ListItem } from '../ui';
import { DateTile } from './DateTile';
import { LeaveStatusLabel } from './LeaveStatusLabel';

export const LeaveRequestRow = memo(({ request, today, onOpen }) => {
  const { id, startDate, endDate, days } = request;
  const status = getDisplayStatus(request, today);
  return (
    <ListItem
      leading={
        <DateTile date={startDate} isHighlighted={status === 'pending' || status === 'approved'} />
      }
      title={formatDateRange(startDate, endDate)}
      subtitle={`${formatWeekdayRange(startDate, endDate)} · ${formatDayCount(days)}`}
      trailing={<LeaveStatusLabel status={status} />}
      hasChevron={false}
      onPress={() => onOpen(id)}
    />
  );
});
