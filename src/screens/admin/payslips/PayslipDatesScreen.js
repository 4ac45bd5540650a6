// Starts a batch with its pay date and period, or changes the `dates` of the open one.
import { useTranslation } from 'react-i18next';

import { AdminFormPage } from '../../../components/admin/AdminFormPage';
import { PayDateFields } from '../../../components/payslipBatch/PayDateFields';
import { useForm } from '../../../hooks/useForm';
import { useHome } from '../../../hooks/useHome';
import { useBatchChange } from '../../../hooks/usePayslips';
import { payDatesSchema, suggestPayDates } from '../../../rules/payslipForms';
import { savePayslipBatch } from '../../../services/payslip.service';

export const PayslipDatesScreen = ({ navigation, route }) => {
  const { t } = useTranslation('payslipBatch');
  const { today } = useHome().data;
  const dates = route.params?.dates;
  const change = useBatchChange();
  const form = useForm({
    initialValues: dates ?? suggestPayDates(today),
    schema: payDatesSchema,
    onSubmit: async values => {
      await change.mutateAsync(api => savePayslipBatch(api, values));
      navigation.goBack();
    },
  });

  return (
    <AdminFormPage
      form={form}
      title={t(dates ? 'dates.title' : 'dates.start')}
      submit={{ label: t(dates ? 'common:actions.save' : 'dates.continue') }}
    >
      <PayDateFields footnote={t('dates.hint')} />
    </AdminFormPage>
  );
};
