// One line of the review: a problem with its remedy, or a payslip that is ready.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatAmount } from '../../i18n';
import { spacing, useAppTheme } from '../../theme';
import { AppIcon, AppText, IconTile, ListItem, PersonAvatar } from '../ui';
import { describeProblem, getItemTitle, PROBLEMS } from './problems';

export const BatchItemRow = ({ item }) => {
  const { t } = useTranslation('payslipBatch');
  const { tones } = useAppTheme();
  const navigation = useNavigation();
  const { id, problem, employee, file, row } = item;
  const rowProps = {
    title: getItemTitle(item),
    hasChevron: false,
    onPress: () => navigation.navigate('PayslipBatchItem', { id }),
  };

  if (!problem) {
    const amount = (
      <View style={styles.amount}>
        <AppText variant="rowTitle">{formatAmount(row.netMinor, row.currency)}</AppText>
        <AppIcon name="check-circle-outline" size={20} color={tones.success.text} />
      </View>
    );
    return (
      <ListItem
        {...rowProps}
        subtitle={file.name.split('/').pop()}
        leading={<PersonAvatar person={employee} />}
        trailing={amount}
      />
    );
  }
  return (
    <ListItem
      {...rowProps}
      subtitle={
        <AppText variant="secondary" color={tones.warning.text}>
          {describeProblem(item).title}
        </AppText>
      }
      leading={<IconTile icon={PROBLEMS[problem].icon} tone="warning" />}
      trailing={
        <AppText variant="bodyStrong" color="primaryText">
          {t(`verbs.${PROBLEMS[problem].verb}`)}
        </AppText>
      }
    />
  );
};

const styles = StyleSheet.create({
  amount: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
