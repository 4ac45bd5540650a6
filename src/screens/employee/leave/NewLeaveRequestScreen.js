// New request: books leave, then shows the leave year that it was charged to.
import { useTranslation } from 'react-i18next';

import { CalendarSkeleton } from '../../../components/calendar/CalendarSkeleton';
import { QueryContent } from '../../../components/common';
import { LeaveRequestForm } from '../../../components/leave/LeaveRequestForm';
import { PageLayout, displayToast } from '../../../components/ui';
import { useLeavePlanner } from '../../../hooks/useLeave';
import { useEditedItem } from '../../../hooks/useOutbox';
import { getLeaveYearStart } from '../../../rules/leaveDays';

export const NewLeaveRequestScreen = ({ navigation, route }) => {
  const { t } = useTranslation('leave');
  const query = useLeavePlanner();
  const editedItem = useEditedItem(route.params?.outboxId);

  // A waiting request is listed in every year, and another year may not be available offline.
  const showList = outcome => {
    const { isSent, result } = outcome ?? {};
    if (outcome) {
      displayToast(t(isSent ? 'form.sent' : 'outbox:queued'));
    }
    const { leaveYearStartMonth } = query.data;
    navigation.popTo('Leave', {
      yearStart: isSent ? getLeaveYearStart(result.startDate, leaveYearStartMonth) : undefined,
    });
  };

  return (
    <PageLayout title={t(editedItem ? 'editRequest' : 'newRequest')} leading="close" scroll={false}>
      <QueryContent query={query} skeleton={<CalendarSkeleton />} errorTitle={t('form.errorTitle')}>
        {planner => (
          <LeaveRequestForm serverPlanner={planner} editedItem={editedItem} onDone={showList} />
        )}
      </QueryContent>
    </PageLayout>
  );
};
