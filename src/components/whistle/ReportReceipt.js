// Shows the code and PIN of a sent report, once. It cannot be left until they are saved.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDate } from '../../i18n';
import { spacing } from '../../theme';
import {
  AppButton,
  Card,
  displayToast,
  FooterCheckbox,
  InlineMessage,
  ListItem,
  ListSection,
  PageLayout,
  RowDivider,
  useAnnouncement,
} from '../ui';
import { CredentialRow } from './CredentialRow';
import { ShieldHeading } from './ShieldHeading';

export const ReportReceipt = ({ caseCode, pin, acknowledgeDueDate, isAnonymous }) => {
  const { t } = useTranslation('whistle');
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  usePreventRemove(!isSaved, () => displayToast(t('receipt.saveFirst'), { tone: 'info' }));
  useAnnouncement(t('receipt.title'));

  const footer = (
    <>
      <FooterCheckbox label={t('receipt.saved')} value={isSaved} onChange={setIsSaved} />
      <AppButton
        label={t('common:actions.done')}
        disabled={!isSaved}
        onPress={() => navigation.goBack()}
      />
    </>
  );

  return (
    <PageLayout title={t('common:modules.whistle')} leading="none" footer={footer}>
      <ShieldHeading
        icon="shield-check-outline"
        title={t('receipt.title')}
        message={t(isAnonymous ? 'receipt.anonymous' : 'receipt.named')}
      />
      <Card isPadded={false}>
        <CredentialRow label={t('caseCode')} value={caseCode} />
        <RowDivider />
        <CredentialRow label={t('pin')} value={pin} />
        <InlineMessage
          tone="warning"
          title={t('receipt.warningTitle')}
          message={t('receipt.warning')}
          style={styles.warning}
        />
      </Card>
      <ListSection title={t('receipt.next')} dividerInset="icon">
        <ListItem
          icon="clock-outline"
          title={t('receipt.acknowledge', {
            date: formatDate(acknowledgeDueDate, 'weekdayShortDayMonthShort'),
          })}
        />
        <ListItem icon="message-text-outline" title={t('receipt.followUp')} />
      </ListSection>
    </PageLayout>
  );
};

const styles = StyleSheet.create({
  warning: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
