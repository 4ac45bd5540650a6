// The batch's period, with the progress of reading its files or the result of matching them.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../i18n';
import { spacing } from '../../theme';
import { formatPeriodTitle } from '../payslip/payText';
import { AppIconButton, AppText, Card, ProgressTrack, SegmentedBar, StatusLabel } from '../ui';

const BatchStatus = ({ batch: { fileCount, waitingCount, readyCount, problemCount } }) => {
  const { t } = useTranslation('payslipBatch');
  if (waitingCount > 0) {
    const label = t('card.reading', { count: waitingCount });
    return (
      <>
        <ProgressTrack progress={fileCount / (fileCount + waitingCount)} label={label} />
        <AppText variant="secondary" color="textSecondary">
          {label}
        </AppText>
      </>
    );
  }
  const segments = [
    { value: readyCount, color: 'success' },
    { value: problemCount, color: 'warning' },
  ];
  return (
    readyCount + problemCount > 0 && (
      <>
        <SegmentedBar segments={segments} />
        <View style={styles.legend}>
          <StatusLabel tone="success" label={t('card.matched', { count: readyCount })} />
          {problemCount > 0 && (
            <StatusLabel tone="warning" label={t('card.problems', { count: problemCount })} />
          )}
        </View>
      </>
    )
  );
};

export const BatchCard = ({ batch }) => {
  const { t } = useTranslation('payslipBatch');
  const navigation = useNavigation();
  return (
    <Card contentStyle={styles.card}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {formatPeriodTitle(batch.dates)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('card.summary', {
              count: batch.fileCount,
              date: formatDate(batch.dates.payDate, 'weekdayShortDayMonthShort'),
            })}
          </AppText>
        </View>
        <AppIconButton
          icon="pencil-outline"
          color="textSecondary"
          label={t('edit.title')}
          style={styles.edit}
          onPress={() => navigation.navigate('PayslipBatch')}
        />
      </View>
      <BatchStatus batch={batch} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, gap: 2 },
  edit: { marginRight: -10 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
