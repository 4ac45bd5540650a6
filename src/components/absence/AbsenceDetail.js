// The body of an absence: dates, the holiday days that it covers, its history and its note.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDayCount, formatTimestamp } from '../../i18n';
import { spacing } from '../../theme';
import { LeaveTimeline } from '../leave/LeaveTimeline';
import {
  AppText,
  IconTile,
  ListItem,
  ListSection,
  PersonAvatar,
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
  const subject = isOwn
    ? { leading: <IconTile icon={ABSENCE_ICONS[type]} />, title: formatAbsenceType(type) }
    : {
        leading: <PersonAvatar person={employee} />,
        title: employee.fullName,
        subtitle: formatAbsenceType(type),
      };
  return (
    <>
      <ListSection dividerInset="none">
        <ListItem {...subject} trailing={<AbsenceStatusLabel absence={absence} today={today} />} />
        <View style={styles.period}>
          <AppText role="heading" variant="display">
            {formatAbsencePeriod(absence, today)}
          </AppText>
          <AppText color="textSecondary">
            {t(endDate ? 'leave:form.workingDays' : 'detail.daysSoFar', { count: days })}
          </AppText>
        </View>
        {type === 'sickness' && (
          <ValueRow label={t('detail.reported')} value={formatTimestamp(createdAt)} />
        )}
      </ListSection>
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

const styles = StyleSheet.create({
  period: { gap: 2, padding: spacing.lg },
});
