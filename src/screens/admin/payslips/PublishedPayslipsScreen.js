// Every published payslip of the company.
import { useTranslation } from 'react-i18next';

import { PayPage } from '../../../components/payslip/PayPage';
import { PublishedList } from '../../../components/payslip/PublishedList';

export const PublishedPayslipsScreen = () => {
  const { t } = useTranslation('payslips');
  return (
    <PayPage title={t('published.title')}>
      <PublishedList />
    </PayPage>
  );
};
