// One day of the range calendar. Its props are primitives, so a tap re-renders only changed days.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../i18n';
import { heights, radii, useAppTheme } from '../../theme';
import { CalendarMark } from '../calendar/CalendarMark';
import { DayNumber } from '../calendar/DayNumber';
import { PressableArea } from '../ui';

// Also the diameter of an endpoint.
const BAND_HEIGHT = 38;

const getTextColor = ({ isEndpoint, isSelected, isCounted }) => {
  if (isEndpoint) {
    return 'onPrimary';
  }
  if (isSelected) {
    return isCounted ? 'primaryText' : 'textSecondary';
  }
  return isCounted ? 'text' : 'caption';
};

/** `position` is single, start, middle or end in a selection. `requestStatus` marks own leave. */
export const RangeCalendarDay = memo(
  ({
    date,
    position,
    startsRow,
    endsRow,
    isToday,
    isCounted,
    isDisabled,
    holidayName,
    requestStatus,
    onSelect,
  }) => {
    const { t } = useTranslation('leave');
    const { colors } = useAppTheme();
    const isSelected = Boolean(position);
    const isEndpoint = isSelected && position !== 'middle';
    const mark = holidayName ? 'holiday' : requestStatus;
    const labelParts = [
      formatDate(date, 'weekdayDayMonthYear'),
      isToday && t('common:relative.today'),
      holidayName ?? (!isCounted && t('calendar.nonWorkingDay')),
      requestStatus && t(`status.${requestStatus}`),
      isSelected && t('calendar.selected'),
    ];

    return (
      <View>
        {isSelected && position !== 'single' && (
          <View
            style={[
              styles.band,
              { backgroundColor: colors.primaryContainer },
              startsRow && styles.bandRowStart,
              endsRow && styles.bandRowEnd,
              position === 'start' && styles.bandStart,
              position === 'end' && styles.bandEnd,
            ]}
          />
        )}
        <PressableArea
          testID={`day-${date}`}
          aria-label={labelParts.filter(Boolean).join(', ')}
          disabled={isDisabled}
          onPress={() => onSelect(date)}
          style={[styles.button, isDisabled && styles.disabled]}
          contentStyle={styles.content}
        >
          <DayNumber
            date={date}
            size={isEndpoint ? BAND_HEIGHT : 30}
            isToday={isToday}
            fill={isEndpoint ? 'primary' : undefined}
            color={getTextColor({ isEndpoint, isSelected, isCounted })}
            weight={isEndpoint || (isSelected && isCounted) ? '600' : undefined}
          />
          {mark && !isEndpoint && (
            <View style={styles.mark}>
              <CalendarMark kind={mark} />
            </View>
          )}
        </PressableArea>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  button: { borderRadius: radii.card },
  content: { height: heights.touchTarget, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  band: { position: 'absolute', top: 3, left: 0, right: 0, height: BAND_HEIGHT },
  bandRowStart: { borderTopLeftRadius: radii.input, borderBottomLeftRadius: radii.input },
  bandRowEnd: { borderTopRightRadius: radii.input, borderBottomRightRadius: radii.input },
  bandStart: { left: '50%', borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  bandEnd: { right: '50%', borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  mark: { position: 'absolute', bottom: 4 },
});
