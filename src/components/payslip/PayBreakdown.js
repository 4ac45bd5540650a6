// How gross pay divides into deductions and net pay.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useAppTheme } from '../../theme';
import { AppText, RowDivider, SegmentedBar } from '../ui';
import { formatPay } from './payText';

const AmountRow = ({ label, amount, color, percent, variant = 'body' }) => {
  const { t } = useTranslation('payslips');
  const { colors } = useAppTheme();
  return (
    <View accessible style={styles.row}>
      {color && <View style={[styles.swatch, { backgroundColor: colors[color] }]} />}
      <AppText variant={variant}>{label}</AppText>
      {percent !== undefined && (
        <AppText variant="caption" color="caption">
          {t('percent', { percent })}
        </AppText>
      )}
      <AppText variant={variant} align="right" style={styles.amount}>
        {amount}
      </AppText>
    </View>
  );
};

export const PayBreakdown = ({ payslip, isHidden }) => {
  const { t } = useTranslation('payslips');
  const { grossMinor, deductionsMinor, netMinor, currency } = payslip;
  // A refund or a negative net has no shares to draw.
  const hasShares = !isHidden && grossMinor > 0 && deductionsMinor >= 0 && netMinor >= 0;
  const netPercent = Math.round((100 * netMinor) / grossMinor);
  const segments = hasShares
    ? [
        { value: netMinor, color: 'bar' },
        { value: deductionsMinor, color: 'accent' },
      ]
    : [{ value: 1, color: 'track' }];

  return (
    <View style={styles.breakdown}>
      <AmountRow label={t('gross')} amount={formatPay(grossMinor, currency, isHidden)} />
      <SegmentedBar segments={segments} height={12} style={styles.bar} />
      <AmountRow
        label={t('deductions')}
        color="accent"
        percent={hasShares ? 100 - netPercent : undefined}
        amount={formatPay(-deductionsMinor, currency, isHidden)}
      />
      <RowDivider />
      <AmountRow
        label={t('net')}
        color="bar"
        variant="bodyStrong"
        percent={hasShares ? netPercent : undefined}
        amount={formatPay(netMinor, currency, isHidden)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  breakdown: { paddingBottom: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 13,
  },
  swatch: { width: 8, height: 8, borderRadius: 2 },
  amount: { flexGrow: 1 },
  bar: { marginHorizontal: spacing.lg, marginBottom: 6 },
});
