// The first load of a screen that starts with a MonthCalendar.
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { SkeletonBlock, SkeletonGroup } from '../ui';
import { CalendarCard } from './CalendarCard';

const WEEK_INDEXES = [0, 1, 2, 3, 4];
const DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

export const CalendarSkeleton = () => (
  <SkeletonGroup style={styles.page}>
    <CalendarCard contentStyle={styles.card}>
      <SkeletonBlock width="36%" height={14} style={styles.title} />
      {WEEK_INDEXES.map(weekIndex => (
        <View key={weekIndex} style={styles.week}>
          {DAY_INDEXES.map(dayIndex => (
            <SkeletonBlock key={dayIndex} width={24} height={24} />
          ))}
        </View>
      ))}
    </CalendarCard>
  </SkeletonGroup>
);

const styles = StyleSheet.create({
  page: { padding: spacing.lg },
  card: { gap: spacing.xl },
  title: { alignSelf: 'center' },
  week: { flexDirection: 'row', justifyContent: 'space-around' },
});
