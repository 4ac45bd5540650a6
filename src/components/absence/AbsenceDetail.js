// The body of an absence: dates, the holiday days that it covers, its history and its note.
import { useTranslation } from 'react-i18next';

import { formatDate, formatDayCount, formatNumber, formatTimestamp } from '../../i18n';
import { LeaveTimeline } from '../leave/LeaveTimeline';
import {
  HeadingCard,
  ListItem,
  ListSection,
  PersonAvatar,
  SummaryPanel,
  TextSection,
  ValueRow,
} from '../ui';
import { AbsenceStatusLabel } from './AbsenceStatusLabel';
import { ABSENCE_ICONS, formatAbsencePeriod, formatAbsenceType } from './absenceText';

const HOLIDAY_DAY_KEYS = ['unreviewedDays', 'refundedDays', 'retainedDays'];

export const AbsenceDetail = ({ absence, today, isOwn }) => {
  const { t } = useTranslation('absence');
  const { type, employee, endDate, days, createdAt } = absence;
  const holidayDayKeys = HOLIDAY_DAY_KEYS.filter(key => absence[key] > 0);
  const figures = [
    { label: t('leave:detail.workingDays', { count: days }), value: formatNumber(days) },
    { label: t('leave:form.lastDay'), value: endDate ? formatDate(endDate) : t('detail.open') },
  ];
  return (
    <>
      <HeadingCard
        icon={ABSENCE_ICONS[type]}
        caption={formatAbsenceType(type)}
        title={formatAbsencePeriod(absence, today)}
        status={<AbsenceStatusLabel absence={absence} today={today} />}
      >
        <SummaryPanel items={figures} />
        {!isOwn && (
          <ListItem leading={<PersonAvatar person={employee} />} title={employee.fullName} />
        )}
        {type === 'sickness' && (
          <ValueRow label={t('detail.reported')} value={formatTimestamp(createdAt)} />
        )}
      </HeadingCard>
      {holidayDayKeys.length > 0 && (
        <ListSection title={t('detail.duringHoliday')}>
          {holidayDayKeys.map(key => (
            <ValueRow key={key} label={t(`detail.${key}`)} value={formatDayCount(absence[key])} />
          ))}
        </ListSection>
      )}
      {type !== 'sickness' && (
        <LeaveTimeline request={absence} today={today} hasStartStep={false} />
      )}
      <TextSection
        title={t(isOwn ? 'leave:detail.note' : 'leave:detail.othersNote')}
        text={absence.note}
      />
    </>
  );
};
