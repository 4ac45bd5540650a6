// A payslip's net pay in large type, with its change from the previous payslip.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatAmount, formatDate } from '../../i18n';
import { spacing } from '../../theme';
import { AppText, TagLabel, useIsNarrow } from '../ui';
import { formatPay, isMonthly } from './payText';

const CHANGE_STYLES = {
  more: { tone: 'success', icon: 'arrow-up' },
  less: { tone: 'neutral', icon: 'arrow-down' },
  same: { tone: 'neutral', icon: 'equal' },
};

const PayChange = ({ payslip }) => {
  const { t } = useTranslation('payslips');
  const { netMinor, currency, previous } = payslip;
  const changeMinor = netMinor - previous.netMinor;
  const direction = ['less', 'same', 'more'][Math.sign(changeMinor) + 1];
  const hasOwnMonth = isMonthly(payslip) && previous.periodEnd !== payslip.periodEnd;
  const label = t(`change.${direction}`, {
    amount: formatAmount(Math.abs(changeMinor), currency),
    previous: hasOwnMonth
      ? t('change.month', { month: formatDate(previous.periodEnd, 'month') })
      : t('change.lastTime'),
  });
  return <TagLabel label={label} style={styles.change} {...CHANGE_STYLES[direction]} />;
};

export const NetPay = ({ payslip, label, isHidden }) => {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.netPay}>
      <AppText variant="label" color="textSecondary" align="center">
        {label}
      </AppText>
      <AppText
        variant={isNarrow ? 'heading' : 'displayLarge'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatPay(payslip.netMinor, payslip.currency, isHidden)}
      </AppText>
      {payslip.previous && !isHidden && <PayChange payslip={payslip} />}
    </View>
  );
};

const styles = StyleSheet.create({
  netPay: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  change: { alignSelf: 'center' },
});
