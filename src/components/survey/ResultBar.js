// The share of one rating or option. A rating's short label fits beside its bar, except on a narrow screen.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../i18n';
import { calculatePercent } from '../../rules/surveys';
import { spacing, useAppTheme } from '../../theme';
import { AppText, ProgressTrack, useIsNarrow } from '../ui';

export const ResultBar = ({ rating, label, count, total, isHighest }) => {
  const { t } = useTranslation('surveys');
  const { dark } = useAppTheme();
  const isInline = !useIsNarrow() && Boolean(rating);
  // On a dark surface the lighter colour is the one that stands out.
  const [highestColor, otherColor] = dark ? ['primaryText', 'primary'] : ['bar', 'barSecondary'];
  const percent = calculatePercent(count, total);
  const share = t('results.percent', { percent });
  const bar = (
    <View aria-hidden style={isInline && styles.inlineBar}>
      <ProgressTrack
        progress={percent / 100}
        color={isHighest ? highestColor : otherColor}
        height={8}
      />
    </View>
  );
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${share}, ${t('responseCount', { count })}`}
      style={styles.result}
    >
      <View style={styles.line}>
        {rating && (
          <AppText variant="label" isTabular>
            {rating}
          </AppText>
        )}
        <AppText variant="secondary" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {isInline && bar}
        <AppText variant="label" align="right" isTabular style={styles.share}>
          {share}
        </AppText>
        <AppText variant="secondary" color="caption" align="right" isTabular style={styles.count}>
          {formatNumber(count)}
        </AppText>
      </View>
      {!isInline && bar}
    </View>
  );
};

const styles = StyleSheet.create({
  result: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  inlineBar: { width: '33%' },
  share: { minWidth: 38 },
  count: { minWidth: 18 },
});
