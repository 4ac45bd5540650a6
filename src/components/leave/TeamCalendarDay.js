// One day of the team calendar, with a pill for each request that uses it.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatDate } from '../../i18n';
import { getWeekday } from '../../rules/dates';
import { listEmployees } from '../../rules/teamCalendar';
import { COMPACT_FONT_SCALE, radii, spacing, useAppTheme } from '../../theme';
import { CalendarMark } from '../calendar/CalendarMark';
import { DayNumber } from '../calendar/DayNumber';
import { AppText, getInitials, PressableArea } from '../ui';

const MAX_PILL_COUNT = 3;
const NUMBER_SIZE = 24;
const WEEKEND = [0, 6];

/** `status` is approved or pending; without it the pill is the count of further requests. */
const LeavePill = ({ label, status }) => {
  const { colors } = useAppTheme();
  const {
    fill,
    border = fill,
    text,
  } = {
    approved: { fill: colors.primary, border: colors.bar, text: 'onPrimary' },
    pending: { fill: colors.surface, border: colors.primaryText, text: 'primaryText' },
  }[status] ?? { fill: colors.track, text: 'textSecondary' };
  return (
    <View style={[styles.pill, { backgroundColor: fill, borderColor: border }]}>
      <AppText variant="micro" color={text} align="center" maxFontSizeMultiplier={1}>
        {label}
      </AppText>
    </View>
  );
};

export const TeamCalendarDay = memo(
  ({ date, leave, holidayName, isToday, isSelected, onSelect }) => {
    const { t } = useTranslation('leave');
    const { colors } = useAppTheme();
    const { fontScale } = useWindowDimensions();
    const shownLeave = leave.length > MAX_PILL_COUNT ? leave.slice(0, MAX_PILL_COUNT - 1) : leave;
    const hiddenCount = leave.length - shownLeave.length;
    const numberColor = WEEKEND.includes(getWeekday(date)) ? 'caption' : 'text';
    const labelParts = [
      formatDate(date, 'weekdayDayMonthYear'),
      isToday && t('common:relative.today'),
      holidayName,
      leave.length > 0 && t('team.awayCount', { count: listEmployees(leave).length }),
      isSelected && t('calendar.selected'),
    ];

    return (
      <PressableArea
        testID={`day-${date}`}
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onSelect(date)}
        style={[styles.day, isSelected && { backgroundColor: colors.primaryContainer }]}
        contentStyle={styles.content}
      >
        <DayNumber
          date={date}
          size={NUMBER_SIZE * Math.min(fontScale, COMPACT_FONT_SCALE)}
          isToday={isToday}
          fill={isSelected ? 'text' : undefined}
          variant={isSelected || isToday ? 'label' : 'status'}
          color={isSelected ? 'surface' : numberColor}
        />
        {Boolean(holidayName) && <CalendarMark kind="holiday" />}
        {shownLeave.map(({ id, employee, status }) => (
          <LeavePill key={id} label={getInitials(employee.fullName)} status={status} />
        ))}
        {hiddenCount > 0 && <LeavePill label={`+${hiddenCount}`} />}
      </PressableArea>
    );
  },
);

const styles = StyleSheet.create({
  day: { flexGrow: 1, marginVertical: 2, borderRadius: radii.input },
  content: {
    minHeight: 48,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 3,
    paddingTop: 2,
    paddingBottom: spacing.xs,
  },
  pill: { alignSelf: 'stretch', borderWidth: 1.5, borderRadius: 5 },
});
