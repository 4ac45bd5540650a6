// The team calendar's month, and under it the leave of the selected day.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../i18n';
import { groupLeaveByDate, listEmployees } from '../../rules/teamCalendar';
import { AbsenceRow } from '../absence/AbsenceRow';
import { CalendarLegend } from '../calendar/CalendarLegend';
import { MonthCalendar } from '../calendar/MonthCalendar';
import { GroupedList, ListItem, ListSection, ListSkeleton } from '../ui';
import { TeamCalendarDay } from './TeamCalendarDay';
import { TeamLeaveRow } from './TeamLeaveRow';

const toAbsence = ({ absenceType, isOpenEnded, endDate, ...leave }) => ({
  ...leave,
  type: absenceType,
  endDate: isOpenEnded ? undefined : endDate,
});

/** While `isLoading`, `calendar` is a month with no leave, and the day list is a skeleton. */
export const TeamMonth = ({
  calendar,
  isLoading,
  selectedDate,
  onSelectDate,
  onMonthChange,
  onOpenLeave,
  onRefresh,
}) => {
  const { t } = useTranslation('leave');
  const { month, today, teamSize, publicHolidays } = calendar;
  const leaveByDate = useMemo(() => groupLeaveByDate(calendar), [calendar]);
  const findHolidayName = date => publicHolidays.find(holiday => holiday.date === date)?.name;

  const selectedLeave = leaveByDate[selectedDate];
  const heading = {
    title: [formatDate(selectedDate, 'weekdayDayMonth'), findHolidayName(selectedDate)]
      .filter(Boolean)
      .join(' · '),
    trailing: t('team.awayOfTeam', { count: listEmployees(selectedLeave).length, teamSize }),
  };

  const renderDay = date => (
    <TeamCalendarDay
      date={date}
      leave={leaveByDate[date]}
      holidayName={findHolidayName(date)}
      isToday={date === today}
      isSelected={date === selectedDate}
      onSelect={onSelectDate}
    />
  );
  const legendLabels = {
    approved: t('status.approved'),
    pending: t('status.pending'),
    holiday: t('calendar.publicHoliday'),
  };

  return (
    <GroupedList
      header={
        <MonthCalendar
          month={month}
          onMonthChange={onMonthChange}
          hasWeekDividers
          renderDay={renderDay}
          footer={<CalendarLegend labels={legendLabels} />}
        />
      }
      sections={[{ key: selectedDate, ...heading, data: selectedLeave }]}
      renderItem={({ item }) =>
        item.absenceType ? (
          <AbsenceRow
            absence={toAbsence(item)}
            scope="team"
            today={calendar.today}
            onOpen={() => onOpenLeave(item)}
            hasChevron
          />
        ) : (
          <TeamLeaveRow leave={item} onPress={() => onOpenLeave(item)} />
        )
      }
      empty={
        isLoading ? (
          <ListSkeleton rowCounts={[2]} isPadded={false} />
        ) : (
          <ListSection {...heading}>
            <ListItem
              icon="account-check-outline"
              title={t('team.nobodyAway')}
              subtitle={t('team.nobodyAwayHint')}
            />
          </ListSection>
        )
      }
      onRefresh={onRefresh}
    />
  );
};
