// Home's list of the colleagues who are away this week.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../i18n';
import { buildAwayRows, listWeekDates } from '../../rules/awayWeek';
import { getWeekStart } from '../../rules/dates';
import { ListItem, ListSection, PersonAvatar, TextLink } from '../ui';
import { WeekStrip } from './WeekStrip';

const COLLAPSED_ROW_COUNT = 4;

// A weekday alone is unambiguous only within this week.
const formatDay = (date, today) =>
  formatDate(date, getWeekStart(date) === getWeekStart(today) ? 'weekday' : 'dayMonthShort');

export const AwayThisWeek = ({ periods, today }) => {
  const { t } = useTranslation('home');
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = buildAwayRows(periods, today);
  const weekDates = listWeekDates(periods, today);
  const toggle = rows.length > COLLAPSED_ROW_COUNT && (
    <TextLink
      label={isExpanded ? t('away.showFewer') : t('away.showAll', { count: rows.length })}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );

  return (
    <ListSection title={t('away.title')} trailing={toggle} dividerInset="tile">
      {rows.length === 0 && (
        <ListItem icon="account-group-outline" title={t('away.empty')} titleColor="textSecondary" />
      )}
      {(isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)).map(
        ({ employee, awayDates, status, date }) => (
          <ListItem
            key={employee.id}
            leading={<PersonAvatar person={employee} />}
            title={employee.fullName}
            subtitle={t(`away.${status}`, { day: formatDay(date, today) })}
            trailing={<WeekStrip dates={weekDates} awayDates={awayDates} />}
          />
        ),
      )}
    </ListSection>
  );
};
