// The days of the week as letters, filled on the dates that a colleague is away.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../i18n';
import { COMPACT_FONT_SCALE, radii, useAppTheme } from '../../theme';
import { AppText } from '../ui';

export const WeekStrip = ({ dates, awayDates }) => {
  const { t } = useTranslation('home');
  const { colors } = useAppTheme();
  const days = dates
    .filter(date => awayDates.includes(date))
    .map(date => formatDate(date, 'weekday'))
    .join(', ');
  return (
    <View accessible role="img" aria-label={t('away.days', { days })} style={styles.strip}>
      {dates.map(date => {
        const isAway = awayDates.includes(date);
        return (
          <View
            key={date}
            style={[
              styles.day,
              { backgroundColor: isAway ? colors.primary : colors.surfaceVariant },
            ]}
          >
            <AppText
              variant="micro"
              color={isAway ? 'onPrimary' : 'caption'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatDate(date, 'weekdayNarrow')}
            </AppText>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 3 },
  day: {
    width: 22,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tag,
  },
});
