// Records leave on an employee's behalf. `name` is their first name.
import { useTranslation } from 'react-i18next';

import { RecordLeaveForm } from '../../../components/allowance/RecordLeaveForm';
import { CalendarSkeleton } from '../../../components/calendar/CalendarSkeleton';
import { QueryContent } from '../../../components/common';
import { PageLayout } from '../../../components/ui';
import { useEmployeePlanner } from '../../../hooks/useAllowances';

export const RecordLeaveScreen = ({ navigation, route }) => {
  const { t } = useTranslation('allowances');
  const { id, name } = route.params;
  const query = useEmployeePlanner(id);

  return (
    <PageLayout title={t('record.title', { name })} leading="close" scroll={false}>
      <QueryContent
        query={query}
        skeleton={<CalendarSkeleton />}
        errorTitle={t('calendars.errorTitle')}
      >
        {planner => (
          <RecordLeaveForm
            employeeId={id}
            name={name}
            currentPlanner={planner}
            onRecorded={navigation.goBack}
          />
        )}
      </QueryContent>
    </PageLayout>
  );
};
