// Team calendar: a month of the team's approved and pending leave.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarSkeleton } from '../../components/calendar/CalendarSkeleton';
import { QueryContent } from '../../components/common';
import { TeamMonth } from '../../components/leave/TeamMonth';
import { PageLayout } from '../../components/ui';
import { useHome } from '../../hooks/useHome';
import { useTeamCalendar } from '../../hooks/useLeave';
import { getMonth, getMonthStart } from '../../rules/dates';

export const TeamCalendarScreen = ({ navigation }) => {
  const { t } = useTranslation('leave');
  const { today } = useHome().data;
  const [selectedDate, setSelectedDate] = useState(today);
  const query = useTeamCalendar(getMonth(selectedDate));

  const showMonth = month =>
    setSelectedDate(month === getMonth(today) ? today : getMonthStart(month));
  // Sickness needs no decision, so it is not an approval.
  const openLeave = ({ id, absenceType }) =>
    absenceType === 'sickness'
      ? navigation.navigate('Absence', { id })
      : navigation.navigate('Approval', { id, isFromCalendar: true });
  const todayAction = {
    icon: 'calendar-today',
    label: t('team.today'),
    onPress: () => setSelectedDate(today),
  };

  return (
    <PageLayout title={t('team.title')} action={todayAction} scroll={false}>
      <QueryContent query={query} skeleton={<CalendarSkeleton />} errorTitle={t('team.errorTitle')}>
        {calendar => (
          <TeamMonth
            calendar={calendar}
            isLoading={query.isPlaceholderData}
            selectedDate={selectedDate}
            onSelectDate={setSelectedDate}
            onMonthChange={showMonth}
            onOpenLeave={openLeave}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </PageLayout>
  );
};
