// The rows that lead to the form for one payslip and to the published payslips.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, ListItem, ListSection } from '../ui';

export const BatchLinks = ({ batchDates }) => {
  const { t } = useTranslation('payslipBatch');
  const navigation = useNavigation();
  return (
    <ListSection dividerInset="tile">
      <ListItem
        title={t('links.one')}
        subtitle={t('links.oneHint')}
        leading={<IconTile icon="account-plus-outline" />}
        onPress={() => navigation.navigate('PayslipFigures', { batchDates })}
      />
      <ListItem
        title={t('payslips:published.title')}
        subtitle={t('links.publishedHint')}
        leading={<IconTile icon="wallet-outline" />}
        onPress={() => navigation.navigate('PublishedPayslips')}
      />
    </ListSection>
  );
};
