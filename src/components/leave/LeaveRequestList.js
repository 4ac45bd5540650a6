// One leave year: its balance, then the upcoming and the past requests.
import { useTranslation } from 'react-i18next';

import { getModule } from '../../config/modules';
import { groupLeaveRequests } from '../../rules/leaveStatus';
import { omitDeliveredItems } from '../../rules/outboxItems';
import { GroupedList, ListEmptyState } from '../ui';
import { LeaveBalanceCard } from './LeaveBalanceCard';
import { LeaveRequestRow } from './LeaveRequestRow';
import { formatLeaveYear } from './leaveText';
import { QueuedLeaveRow } from './QueuedLeaveRow';

export const LeaveRequestList = ({
  query,
  outboxItems,
  emptyAction,
  onYearChange,
  onOpenRequest,
}) => {
  const { t } = useTranslation('leave');
  const { balance, yearStarts, today } = query.firstPage;
  const { upcoming, past } = groupLeaveRequests(query.items, today);
  const queuedItems = omitDeliveredItems(outboxItems, query.items);
  return (
    <GroupedList
      header={
        <LeaveBalanceCard balance={balance} yearStarts={yearStarts} onYearChange={onYearChange} />
      }
      sections={[
        {
          key: 'upcoming',
          title: t('list.upcoming'),
          data: [...upcoming, ...queuedItems],
          footnote: queuedItems.length > 0 && t('list.queuedFootnote'),
        },
        { key: 'past', title: t('list.past'), data: past },
      ]}
      renderItem={({ item }) =>
        item.payload ? (
          <QueuedLeaveRow item={item} />
        ) : (
          <LeaveRequestRow request={item} today={today} onOpen={onOpenRequest} />
        )
      }
      empty={
        <ListEmptyState
          icon={getModule('leave').icon}
          title={t('list.emptyTitle', { year: formatLeaveYear(balance.yearStart) })}
          message={t('list.emptyHint')}
          action={emptyAction}
        />
      }
      paging={query}
      onRefresh={query.refetch}
    />
  );
};
