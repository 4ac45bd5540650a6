// The Payslip upload tab: the review of the open batch, or the ways to start one.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StepsCard } from '../../../components/admin/StepsCard';
import { PrivateScreen, QueryContent } from '../../../components/common';
import { BatchLinks } from '../../../components/payslipBatch/BatchLinks';
import { BatchReview } from '../../../components/payslipBatch/BatchReview';
import { AppButton, ListSkeleton, PageFooter, PageScrollView } from '../../../components/ui';
import { usePayslipBatch } from '../../../hooks/usePayslips';

const STEPS = ['upload', 'check', 'publish'];

const BatchIntroduction = () => {
  const { t } = useTranslation('payslipBatch');
  const navigation = useNavigation();
  return (
    <>
      <PageScrollView>
        <StepsCard
          title={t('steps.title')}
          steps={STEPS.map(step => ({ title: t(`steps.${step}`), hint: t(`steps.${step}Hint`) }))}
        />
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
      <QueryContent
        query={query}
        skeleton={<ListSkeleton hasSummary />}
        errorTitle={t('errorTitle')}
      >
        {() => (query.firstPage.batch ? <BatchReview query={query} /> : <BatchIntroduction />)}
      </QueryContent>
    </PrivateScreen>
  );
};
