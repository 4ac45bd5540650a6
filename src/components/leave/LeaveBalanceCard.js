// The days left in one leave year, and the switch to another year.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDayCount, formatNumber } from '../../i18n';
import { heights, radii, spacing } from '../../theme';
import { AppIcon, AppText, BottomSheet, Card, PressableArea, RadioRows, useIsNarrow } from '../ui';
import { LeaveBalanceBar } from './LeaveBalanceBar';
import { formatLeaveYear } from './leaveText';

export const LeaveBalanceCard = ({ balance, yearStarts, onYearChange }) => {
  const { t } = useTranslation('leave');
  const [isChoosingYear, setIsChoosingYear] = useState(false);
  const { yearStart, entitledDays, carriedDays, remainingDays } = balance;
  const isNarrow = useIsNarrow();
  const year = formatLeaveYear(yearStart);
  const figure = formatNumber(remainingDays);
  const unit = t('balance.daysLeft', { count: remainingDays });

  const chooseYear = chosenYearStart => {
    setIsChoosingYear(false);
    onYearChange(chosenYearStart);
  };

  return (
    <Card contentStyle={styles.card}>
      <View style={!isNarrow && styles.header}>
        <View accessible role="summary" aria-label={`${figure} ${unit}`} style={styles.remaining}>
          <AppText variant="displayLarge">{figure}</AppText>
          <AppText variant="title">{unit}</AppText>
        </View>
        <PressableArea
          aria-label={t('balance.changeYear', { year })}
          onPress={() => setIsChoosingYear(true)}
          style={styles.yearButton}
          contentStyle={[styles.year, isNarrow && styles.narrowYear]}
        >
          <View style={styles.yearTitle}>
            <AppText variant="label" color="primaryText">
              {t('balance.allowance', { year })}
            </AppText>
            <AppIcon name="chevron-down" size={16} color="primaryText" />
          </View>
          <AppText variant="caption" color="caption">
            {carriedDays > 0
              ? t('balance.withCarryOver', { entitled: entitledDays, carried: carriedDays })
              : formatDayCount(entitledDays)}
          </AppText>
        </PressableArea>
      </View>
      <LeaveBalanceBar balance={balance} hasLegend />
      <BottomSheet
        visible={isChoosingYear}
        title={t('balance.chooseYear')}
        onDismiss={() => setIsChoosingYear(false)}
      >
        <RadioRows
          options={yearStarts.map(value => ({ value, label: formatLeaveYear(value) }))}
          value={yearStart}
          onChange={chooseYear}
        />
      </BottomSheet>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  remaining: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  yearButton: { borderRadius: radii.tag },
  year: { minHeight: heights.touchTarget, alignItems: 'flex-end', justifyContent: 'center' },
  narrowYear: { alignItems: 'flex-start' },
  yearTitle: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
