// An absence in a list. Another employee's row leads with their name.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDayCount } from '../../i18n';
import { isCurrentAbsence } from '../../rules/absence';
import { IconTile, ListItem, PersonAvatar, StatusLabel } from '../ui';
import { AbsenceStatusLabel } from './AbsenceStatusLabel';
import { ABSENCE_ICONS, formatAbsencePeriod, formatAbsenceType } from './absenceText';

export const AbsenceRow = memo(({ absence, scope, today, onOpen, hasChevron = false }) => {
  const { t } = useTranslation('absence');
  const { type, employee, days, endDate, unreviewedDays } = absence;
  const period = formatAbsencePeriod(absence, today);
  const tone = isCurrentAbsence(absence, today) ? 'brand' : 'neutral';
  const content =
    scope === 'mine'
      ? {
          leading: <IconTile icon={ABSENCE_ICONS[type]} tone={tone} />,
          title: formatAbsenceType(type),
          subtitle: endDate ? [period, formatDayCount(days)] : period,
        }
      : {
          leading: <PersonAvatar person={employee} />,
          title: employee.fullName,
          subtitle: [formatAbsenceType(type), period],
        };
  return (
    <ListItem
      {...content}
      trailing={
        scope === 'review' ? (
          <StatusLabel tone="warning" label={t('common:units.days', { count: unreviewedDays })} />
        ) : (
          <AbsenceStatusLabel absence={absence} today={today} />
        )
      }
      hasChevron={hasChevron}
      onPress={() => onOpen(absence)}
    />
  );
});
