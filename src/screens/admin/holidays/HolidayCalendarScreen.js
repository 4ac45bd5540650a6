// One public holiday calendar, a year at a time.
import { useTranslation } from 'react-i18next';

import { CalendarActions } from '../../../components/allowance/CalendarActions';
import { QueryContent } from '../../../components/common';
import { DateTile } from '../../../components/leave/DateTile';
import {
  AppButton,
  FilterChips,
  GroupedList,
  InlineMessage,
  ListItem,
  ListSkeleton,
  PageFooter,
  PageLayout,
} from '../../../components/ui';
import { useHolidayCalendar } from '../../../hooks/useHolidayCalendars';
import { formatDate } from '../../../i18n';

const getYear = date => Number(date.slice(0, 4));

/** Last year, this year and the next, then each later year that has a date. */
const listYears = (holidays, currentYear) => {
  const laterYears = holidays.map(({ date }) => getYear(date)).filter(year => year > currentYear);
  return [...new Set([currentYear - 1, currentYear, currentYear + 1, ...laterYears])];
};

export const HolidayCalendarScreen = ({ navigation, route }) => {
  const { t } = useTranslation('allowances');
  const calendarId = route.params.id;
  const query = useHolidayCalendar(calendarId);

  const renderCalendar = ({ calendar, holidays, today }) => {
    const year = route.params.year ?? getYear(today);
    const yearHolidays = holidays.filter(({ date }) => getYear(date) === year);
    const initialDate = year === getYear(today) ? today : `${year}-01-01`;
    const openForm = holiday =>
      navigation.navigate('PublicHoliday', { calendarId, holiday, initialDate });

    const header = (
      <>
        <FilterChips
          label={t('calendars.year')}
          options={listYears(holidays, getYear(today)).map(value => ({ value, label: `${value}` }))}
          value={year}
          onChange={value => navigation.setParams({ year: value })}
        />
        {yearHolidays.length === 0 && (
          <InlineMessage tone="warning" message={t('calendars.emptyYear', { year })} />
        )}
      </>
    );

    return (
      <>
        <GroupedList
          header={header}
          sections={[
            {
              key: 'holidays',
              title: t('calendars.holidayCount', { count: yearHolidays.length }),
              trailing: t('peopleCount', { count: calendar.employeeCount }),
              footnote: t(calendar.regionCode ? 'calendars.importedHint' : 'calendars.ownHint'),
              data: yearHolidays,
            },
          ]}
          renderItem={({ item }) => (
            <ListItem
              leading={<DateTile date={item.date} isHighlighted={item.date >= today} />}
              title={item.name}
              subtitle={formatDate(item.date, 'weekdayDayMonth')}
              onPress={() => openForm(item)}
            />
          )}
          footer={<CalendarActions calendar={calendar} />}
          onRefresh={query.refetch}
        />
        <PageFooter>
          <AppButton icon="plus" label={t('holiday.add')} onPress={() => openForm()} />
        </PageFooter>
      </>
    );
  };

  return (
    <PageLayout title={query.data?.calendar.name ?? t('tools.holidays')} scroll={false}>
      <QueryContent
        query={query}
        skeleton={<ListSkeleton rowCounts={[8]} />}
        errorTitle={t('calendars.errorTitle')}
      >
        {renderCalendar}
      </QueryContent>
    </PageLayout>
  );
};
