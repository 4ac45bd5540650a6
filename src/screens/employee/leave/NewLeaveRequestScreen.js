// New request: books leave, then shows the leave year that it was charged to.
import { useTranslation } from 'react-i18next';

import { CalendarSkeleton } from '../../../components/calendar/CalendarSkeleton';
import { QueryContent } from '../../../components/common';
import { LeaveRequestForm } from '../../../components/leave/LeaveRequestForm';
import { PageLayout, displayToast } from '../../../components/ui';
import { useLeavePlanner } from '../../../hooks/useLeave';
import { getLeaveYearStart } from '../../../rules/leaveDays';

export const NewLeaveRequestScreen = ({ navigation }) => {
  const { t } = useTranslation('leave');
  const query = useLeavePlanner();

  const showSentRequest = ({ startDate }) => {
    displayToast(t('form.sent'));
    navigation.popTo('Leave', {
      yearStart: getLeaveYearStart(startDate, query.data.leaveYearStartMonth),
    });
  };

  return (
    <PageLayout title={t('newRequest')} leading="close" scroll={false}>
      <QueryContent query={query} skeleton={<CalendarSkeleton />} errorTitle={t('form.errorTitle')}>
        {planner => <LeaveRequestForm planner={planner} onSent={showSentRequest} />}
      </QueryContent>
    </PageLayout>
  );
};
