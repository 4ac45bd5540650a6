// The position in a survey, in words and as a bar.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText, SegmentedBar } from '../ui';

// Beyond this, one segment per question would be too narrow to see.
const MAX_SEGMENT_COUNT = 20;

const listSegments = (number, count) =>
  count > MAX_SEGMENT_COUNT
    ? [
        { value: number, color: 'bar' },
        { value: count - number, color: 'outline' },
      ]
    : Array.from({ length: count }, (_, index) => ({
        value: 1,
        color: index < number ? 'bar' : 'outline',
      }));

export const SurveyProgress = ({ number, count, note }) => {
  const { t } = useTranslation('surveys');
  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        <AppText variant="label" color="textSecondary">
          {t('flow.position', { number, total: count })}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {note}
        </AppText>
      </View>
      <SegmentedBar segments={listSegments(number, count)} height={6} />
    </View>
  );
};

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingVertical: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
