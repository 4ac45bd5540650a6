// Edits one employee's entitled and carried days, and shows what they would have left.
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { useSetAllowance } from '../../hooks/useAllowances';
import { useRecordForm } from '../../hooks/useRecordForm';
import { formatDateRange, formatNumber } from '../../i18n';
import { allowanceSchema } from '../../rules/allowanceForms';
import { formatLeaveYear } from '../leave/leaveText';
import {
  Card,
  displayToast,
  InlineMessage,
  ListItem,
  PageScrollView,
  PersonAvatar,
  RowDivider,
  SummaryPanel,
} from '../ui';
import { DaysInput } from './DaysInput';
import { SaveFooter } from './SaveFooter';

export const AllowanceForm = ({ detail: { employee, balance, proRata }, onSaved }) => {
  const { t } = useTranslation('allowances', { keyPrefix: 'edit' });
  const setAllowance = useSetAllowance();
  const form = useRecordForm({
    initialValues: {
      entitledDays: formatNumber(balance.entitledDays),
      carriedDays: formatNumber(balance.carriedDays),
    },
    schema: allowanceSchema,
    onSubmit: async allowance => {
      await setAllowance.mutateAsync({
        id: employee.id,
        yearStart: balance.yearStart,
        ...allowance,
      });
      displayToast(t('saved'));
      onSaved();
    },
  });

  const { entitledDays, carriedDays } = allowanceSchema.safeParse(form.values).data ?? balance;
  const usedDays = balance.takenDays + balance.bookedDays + balance.pendingDays;
  const remainingDays = entitledDays + carriedDays - usedDays;

  return (
    <FormikProvider value={form}>
      <PageScrollView>
        <Card isPadded={false}>
          <ListItem
            leading={<PersonAvatar person={employee} />}
            title={employee.fullName}
            subtitle={t('year', { year: formatLeaveYear(balance.yearStart) })}
          />
          <RowDivider inset="none" />
          <SummaryPanel
            items={[
              { label: t('total'), value: formatNumber(entitledDays + carriedDays) },
              { label: t('used'), value: formatNumber(usedDays) },
              {
                label: t('left'),
                value: formatNumber(remainingDays),
                color: remainingDays < 0 ? 'danger' : 'primaryText',
              },
            ]}
          />
        </Card>
        <DaysInput name="entitledDays" label={t('entitled')} hint={t('entitledHint')} />
        {proRata && proRata.days !== entitledDays && (
          <InlineMessage
            tone="brand"
            icon="calculator-variant-outline"
            message={t('proRata', {
              ...proRata,
              period: formatDateRange(proRata.startDate, proRata.endDate, 'dayMonthShort'),
            })}
            action={{
              label: t('useProRata', { days: proRata.days }),
              onPress: () => form.setFieldValue('entitledDays', formatNumber(proRata.days)),
            }}
          />
        )}
        <DaysInput name="carriedDays" label={t('carried')} />
        {remainingDays < 0 && <InlineMessage tone="warning" message={t('overdrawn')} />}
      </PageScrollView>
      <SaveFooter />
    </FormikProvider>
  );
};
