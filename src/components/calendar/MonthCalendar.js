// A month of days in a card, changed by its arrows or a swipe. `renderDay(date)` draws one day.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { formatDate, formatMonth } from '../../i18n';
import { addMonths, getMonth, MAX_DATE, MIN_DATE } from '../../rules/dates';
import { buildMonthWeeks } from '../../rules/monthGrid';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';
import { AppIconButton, AppText, RowDivider } from '../ui';
import { CalendarCard } from './CalendarCard';

// A vertical drag fails the gesture, so that the page still scrolls.
const SWIPE_SLOP = [-16, 16];
const SWIPE_DISTANCE = 48;

export const MonthCalendar = ({
  month,
  onMonthChange,
  minimumDate = MIN_DATE,
  maximumDate = MAX_DATE,
  hasWeekDividers = false,
  renderDay,
  footer,
}) => {
  const { t } = useTranslation('leave');
  const weeks = buildMonthWeeks(month);
  const hasPrevious = month > getMonth(minimumDate);
  const hasNext = month < getMonth(maximumDate);
  const showPrevious = () => onMonthChange(addMonths(month, -1));
  const showNext = () => onMonthChange(addMonths(month, 1));

  const swipe = usePanGesture({
    testID: 'month-swipe',
    activeOffsetX: SWIPE_SLOP,
    failOffsetY: SWIPE_SLOP,
    onDeactivate: ({ translationX, canceled }) => {
      if (canceled) {
        return;
      }
      if (translationX > SWIPE_DISTANCE && hasPrevious) {
        showPrevious();
      } else if (translationX < -SWIPE_DISTANCE && hasNext) {
        showNext();
      }
    },
  });

  return (
    <CalendarCard isPadded={false}>
      <View style={styles.header}>
        <AppIconButton
          icon="chevron-left"
          color="textSecondary"
          label={t('calendar.previousMonth')}
          disabled={!hasPrevious}
          onPress={showPrevious}
        />
        <AppText
          role="heading"
          aria-live="polite"
          variant="bodyStrong"
          align="center"
          style={styles.cell}
        >
          {formatMonth(month)}
        </AppText>
        <AppIconButton
          icon="chevron-right"
          color="textSecondary"
          label={t('calendar.nextMonth')}
          disabled={!hasNext}
          onPress={showNext}
        />
      </View>
      <GestureDetector gesture={swipe}>
        <View style={styles.grid}>
          <View aria-hidden style={[styles.week, styles.weekdays]}>
            {/* Only the first and the last week can be incomplete. */}
            {weeks[1].map(date => (
              <AppText
                key={date}
                variant="caption"
                weight="500"
                color="caption"
                align="center"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={styles.cell}
              >
                {formatDate(date, 'weekdayShort')}
              </AppText>
            ))}
          </View>
          {weeks.map(week => (
            <View key={week.find(Boolean)}>
              {hasWeekDividers && <RowDivider inset="none" />}
              <View style={styles.week}>
                {week.map((date, index) => (
                  <View key={date ?? index} style={styles.cell}>
                    {date && renderDay(date)}
                  </View>
                ))}
              </View>
            </View>
          ))}
        </View>
      </GestureDetector>
      <RowDivider inset="none" />
      {footer}
    </CalendarCard>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  grid: { paddingHorizontal: 6, paddingBottom: 2 },
  week: { flexDirection: 'row' },
  weekdays: { paddingBottom: spacing.xs },
  cell: { flex: 1 },
});
