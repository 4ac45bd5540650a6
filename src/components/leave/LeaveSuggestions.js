// A strip of dates that give the most time off. It makes way once other dates are selected.
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatDateRange } from '../../i18n';
import { suggestLeave } from '../../rules/leaveSuggestions';
import { spacing, useAppTheme } from '../../theme';
import { AppText, Card, IconTile } from '../ui';

export const LeaveSuggestions = memo(({ planner, period, onSelect }) => {
  const { t } = useTranslation('leave', { keyPrefix: 'suggestions' });
  const { colors } = useAppTheme();
  const { width } = useWindowDimensions();
  const suggestions = useMemo(() => suggestLeave(planner), [planner]);
  const selected = suggestions.find(
    ({ period: { startDate, endDate } }) =>
      startDate === period.startDate && endDate === period.endDate,
  );

  if (suggestions.length === 0 || (period.startDate && !selected)) {
    return null;
  }

  return (
    <ScrollView
      horizontal
      aria-label={t('title')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.cards}
    >
      {suggestions.map(suggestion => {
        const { timeOff, days, daysOff, holidayName } = suggestion;
        const isSelected = suggestion === selected;
        return (
          <Card
            key={timeOff.startDate}
            accessibilityHint={t('hint')}
            onPress={() => onSelect(suggestion.period)}
            style={[
              { maxWidth: width - 2 * spacing.xl },
              isSelected && { borderColor: colors.bar },
            ]}
            contentStyle={styles.card}
          >
            <IconTile
              icon={isSelected ? 'check' : 'lightbulb-on-outline'}
              tone={isSelected ? 'solid' : 'brand'}
              size={36}
            />
            <View style={styles.texts}>
              <AppText variant="bodyStrong">{t('offer', { count: days, daysOff })}</AppText>
              <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
                {`${formatDateRange(timeOff.startDate, timeOff.endDate, 'dayMonthShort')} · ${holidayName}`}
              </AppText>
            </View>
          </Card>
        );
      })}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  texts: { flexShrink: 1 },
});
