// The Payslip upload tab: the review of the open batch, or the ways to start one.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PrivateScreen, QueryContent } from '../../../components/common';
import { BatchLinks } from '../../../components/payslipBatch/BatchLinks';
import { BatchReview } from '../../../components/payslipBatch/BatchReview';
import {
  AppButton,
  IconTile,
  ListItem,
  ListSection,
  PageFooter,
  PageScrollView,
} from '../../../components/ui';
import { usePayslipBatch } from '../../../hooks/usePayslips';

const STEP_ICONS = {
  upload: 'tray-arrow-up',
  check: 'shield-check-outline',
  publish: 'send-outline',
};

const BatchIntroduction = () => {
  const { t } = useTranslation('payslipBatch');
  const navigation = useNavigation();
  return (
    <>
      <PageScrollView>
        <ListSection title={t('steps.title')} dividerInset="tile">
          {Object.entries(STEP_ICONS).map(([step, icon]) => (
            <ListItem
              key={step}
              title={t(`steps.${step}`)}
              subtitle={t(`steps.${step}Hint`)}
              leading={<IconTile isRound icon={icon} />}
            />
          ))}
        </ListSection>
        <BatchLinks />
      </PageScrollView>
      <PageFooter>
        <AppButton
          icon="tray-arrow-up"
          label={t('dates.start')}
          onPress={() => navigation.navigate('PayslipDates')}
        />
      </PageFooter>
    </>
  );
};

export const PayslipsTab = () => {
  const { t } = useTranslation('payslips');
  const query = usePayslipBatch();
  return (
    <PrivateScreen>
      <QueryContent query={query} errorTitle={t('errorTitle')}>
        {() => (query.firstPage.batch ? <BatchReview query={query} /> : <BatchIntroduction />)}
      </QueryContent>
    </PrivateScreen>
  );
};
