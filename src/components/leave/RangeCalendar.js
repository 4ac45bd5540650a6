// The calendar of the request form, with public holidays, days off and own requests marked.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { getMonthEnd, getMonthStart, getWeekday } from '../../rules/dates';
import { isCountedDate } from '../../rules/leaveDays';
import { containsDate, getBookablePeriod, getSchedule } from '../../rules/leavePreview';
import { CalendarLegend } from '../calendar/CalendarLegend';
import { MonthCalendar } from '../calendar/MonthCalendar';
import { formatNameList } from './leaveText';
import { RangeCalendarDay } from './RangeCalendarDay';

const MONDAY = 1;
const SUNDAY = 0;

const getPosition = (period, date) => {
  if (date === period.startDate) {
    return date === period.endDate ? 'single' : 'start';
  }
  if (date === period.endDate) {
    return 'end';
  }
  return containsDate(period, date) ? 'middle' : undefined;
};

export const RangeCalendar = memo(({ planner, period, month, onMonthChange, onSelectDate }) => {
  const { t } = useTranslation('leave');
  const schedule = getSchedule(planner);
  const bookablePeriod = getBookablePeriod(planner);

  const holidayNames = planner.publicHolidays
    .filter(({ date }) => containsDate(period, date))
    .map(({ name }) => name);
  const legendLabels =
    holidayNames.length > 0
      ? {
          holiday: t('calendar.notCounted', {
            count: holidayNames.length,
            names: formatNameList(holidayNames),
          }),
        }
      : {
          approved: t('calendar.ownApproved'),
          pending: t('calendar.ownPending'),
          holiday: t('calendar.publicHoliday'),
        };

  const renderDay = date => {
    const isCounted = isCountedDate(date, schedule);
    return (
      <RangeCalendarDay
        date={date}
        position={getPosition(period, date)}
        startsRow={getWeekday(date) === MONDAY || date === getMonthStart(month)}
        endsRow={getWeekday(date) === SUNDAY || date === getMonthEnd(month)}
        isToday={date === planner.today}
        isCounted={isCounted}
        isDisabled={!containsDate(bookablePeriod, date)}
        holidayName={planner.publicHolidays.find(holiday => holiday.date === date)?.name}
        requestStatus={
          isCounted
            ? planner.requests.find(request => containsDate(request, date))?.status
            : undefined
        }
        onSelect={onSelectDate}
      />
    );
  };

  return (
    <MonthCalendar
      month={month}
      onMonthChange={onMonthChange}
      minimumDate={bookablePeriod.startDate}
      maximumDate={bookablePeriod.endDate}
      renderDay={renderDay}
      footer={<CalendarLegend labels={legendLabels} />}
    />
  );
});
