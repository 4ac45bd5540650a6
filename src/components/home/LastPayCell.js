// The last net pay in Home's summary card. It is hidden until tapped, and again once Home is left.
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../i18n';
import { spacing } from '../../theme';
import { useIsAppActive, useSecureWindow } from '../common';
import { formatPay } from '../payslip/payText';
import { AppIcon, AppText } from '../ui';
import { SummaryCell } from './SummaryCell';

export const LastPayCell = ({ home }) => {
  const { t } = useTranslation('payslips');
  const { netMinor, currency, payDate } = home.summary.payslips;
  const [isShown, setIsShown] = useState(false);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  useSecureWindow(isShown);
  if (isShown && !(isFocused && isAppActive)) {
    setIsShown(false);
  }

  const caption = (
    <View style={styles.caption}>
      <AppText variant="caption" color="caption">
        {formatDate(payDate)} ·
      </AppText>
      <View style={styles.caption}>
        <AppText variant="caption" weight="600" color="primaryText">
          {t(isShown ? 'home.hide' : 'home.show')}
        </AppText>
        <AppIcon name={isShown ? 'eye-off-outline' : 'eye-outline'} size={14} color="primaryText" />
      </View>
    </View>
  );
  return (
    <SummaryCell
      label={t('home.lastPay')}
      value={formatPay(netMinor, currency, !isShown)}
      caption={caption}
      onPress={() => setIsShown(!isShown)}
    />
  );
};

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
});
