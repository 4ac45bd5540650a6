// The form for one payslip's figures. With the param `row` it corrects a row of the batch.
import { useTranslation } from 'react-i18next';

import { AdminFormPage } from '../../../components/admin/AdminFormPage';
import { FormPickerField, PrivateScreen } from '../../../components/common';
import { PayDateFields } from '../../../components/payslipBatch/PayDateFields';
import { FormEmployeeField } from '../../../components/people/FormEmployeeField';
import { FormRowInput, ListSection } from '../../../components/ui';
import { useForm } from '../../../hooks/useForm';
import { useHome } from '../../../hooks/useHome';
import { useBatchChange } from '../../../hooks/usePayslips';
import { formatAmountNumber } from '../../../i18n';
import { CURRENCY_CODES } from '../../../rules/money';
import { createFiguresSchema, suggestPayDates } from '../../../rules/payslipForms';
import { createPayslipRow, updatePayslipRow } from '../../../services/payslip.service';

const CURRENCY_OPTIONS = [...CURRENCY_CODES].sort().map(code => ({ value: code, label: code }));

export const PayslipFiguresScreen = ({ navigation, route }) => {
  const { t, i18n } = useTranslation('payslipBatch');
  const { employee = null, row, batchDates } = route.params ?? {};
  const { today, company } = useHome().data;
  const change = useBatchChange();
  const formatCell = name =>
    row?.[name] === undefined ? '' : formatAmountNumber(row[name], row.currency);

  const form = useForm({
    initialValues: {
      employee,
      currency: row?.currency ?? company.currencyDefault,
      grossMinor: formatCell('grossMinor'),
      deductionsMinor: formatCell('deductionsMinor'),
      netMinor: formatCell('netMinor'),
      ...(row?.dates ?? batchDates ?? suggestPayDates(today)),
    },
    schema: createFiguresSchema(i18n.language),
    onSubmit: async figures => {
      await change.mutateAsync(api =>
        row ? updatePayslipRow(api, row.id, figures) : createPayslipRow(api, figures),
      );
      navigation.popTo('Admin', { tab: 'payslips' });
    },
  });

  return (
    <PrivateScreen>
      <AdminFormPage
        form={form}
        title={t(row ? 'remedies.correct' : 'links.one')}
        submit={{ label: t('common:actions.save') }}
        footerHint={!row && !employee && t('figures.hint')}
      >
        <ListSection>
          <FormEmployeeField name="employee" label={t('fields.employee')} status="all" />
        </ListSection>
        <ListSection>
          {['gross', 'deductions', 'net'].map(name => (
            <FormRowInput
              key={name}
              name={`${name}Minor`}
              label={t(`fields.${name}`)}
              // The decimal keypad has no minus, which a refund needs.
              keyboardType={name === 'deductions' ? 'numbers-and-punctuation' : 'decimal-pad'}
              maxLength={14}
            />
          ))}
          <FormPickerField
            name="currency"
            label={t('fields.currency')}
            options={CURRENCY_OPTIONS}
          />
        </ListSection>
        <PayDateFields />
      </AdminFormPage>
    </PrivateScreen>
  );
};
