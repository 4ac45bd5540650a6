// Says which column of the payroll table holds what, and how its dates are written.
import { useTranslation } from 'react-i18next';

import { AdminFormPage } from '../../../components/admin/AdminFormPage';
import { FormPickerField } from '../../../components/common';
import { DateOrderQuestion } from '../../../components/imports/DateOrderQuestion';
import { ListSection } from '../../../components/ui';
import { useForm } from '../../../hooks/useForm';
import { useBatchChange } from '../../../hooks/usePayslips';
import { createColumnsSchema } from '../../../rules/payslipForms';
import { remapPayslipTable } from '../../../services/payslip.service';

const FIELDS_BY_GROUP = {
  person: ['employeeNumber', 'email', 'fullName', 'firstName', 'lastName'],
  amounts: ['gross', 'deductions', 'net', 'currency'],
  dates: ['payDate', 'periodStart', 'periodEnd'],
};

const buildInitialValues = ({ mapping, dateOrder = '' }) => ({
  ...Object.fromEntries(
    Object.values(FIELDS_BY_GROUP)
      .flat()
      .map(field => [
        field,
        String(mapping.find(column => column.field === field)?.columnIndex ?? ''),
      ]),
  ),
  dateOrder,
});

export const PayslipColumnsScreen = ({ navigation, route }) => {
  const { t } = useTranslation('payslipBatch');
  const { table } = route.params;
  const { dateQuestion, columnNames } = table;
  const change = useBatchChange();
  const form = useForm({
    initialValues: buildInitialValues(table),
    schema: createColumnsSchema(Boolean(dateQuestion)),
    onSubmit: async settings => {
      await change.mutateAsync(api => remapPayslipTable(api, settings));
      navigation.popTo('Admin', { tab: 'payslips' });
    },
  });
  const options = [
    { value: '', label: t('columns.none') },
    ...columnNames.map((name, index) => ({ value: String(index), label: name || `#${index + 1}` })),
  ];

  return (
    <AdminFormPage
      form={form}
      title={t('columns.title')}
      submit={{ label: t('columns.submit') }}
      footerHint={table.isImported && t('columns.hint')}
    >
      {dateQuestion && (
        <DateOrderQuestion
          question={dateQuestion}
          value={form.values.dateOrder}
          error={form.submitCount > 0 ? form.errors.dateOrder : undefined}
          onChange={order => form.setFieldValue('dateOrder', order)}
        />
      )}
      {Object.entries(FIELDS_BY_GROUP).map(([group, fields]) => (
        <ListSection key={group} title={t(`columns.${group}`)}>
          {fields.map(field => (
            <FormPickerField
              key={field}
              name={field}
              label={t(`fields.${field}`)}
              options={options}
            />
          ))}
        </ListSection>
      ))}
    </AdminFormPage>
  );
};
