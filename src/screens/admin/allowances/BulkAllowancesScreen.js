// Sets the allowance of many employees for one leave year, after a preview.
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { DaysChangeSheet } from '../../../components/allowance/DaysChangeSheet';
import { DaysInput } from '../../../components/allowance/DaysInput';
import { SaveFooter } from '../../../components/allowance/SaveFooter';
import { formatLeaveYear } from '../../../components/leave/leaveText';
import { displayToast, FormRadioRows, PageLayout, PageScrollView } from '../../../components/ui';
import { useSetAllowancesInBulk } from '../../../hooks/useAllowances';
import { useForm } from '../../../hooks/useForm';
import { bulkAllowanceSchema } from '../../../rules/allowanceForms';

const RULES = ['everyone', 'joiners', 'matching', 'previous_year'];

export const BulkAllowancesScreen = ({ navigation, route }) => {
  const { t } = useTranslation('allowances', { keyPrefix: 'bulk' });
  const { yearStart } = route.params;
  const year = formatLeaveYear(yearStart);
  const { run, preview, sheetProps } = useSetAllowancesInBulk();
  const form = useForm({
    initialValues: { rule: 'everyone', currentDays: '', entitledDays: '' },
    schema: bulkAllowanceSchema,
    onSubmit: async input => {
      const changes = await run({ yearStart, ...input });
      if (changes) {
        displayToast(t('done', { count: changes.employeeCount }));
        navigation.goBack();
      }
    },
  });
  const { rule } = form.values;
  const count = preview?.employeeCount;

  return (
    <FormikProvider value={form}>
      <PageLayout title={t('title', { year })} leading="close" scroll={false}>
        <PageScrollView>
          <FormRadioRows
            name="rule"
            label={t('who')}
            options={RULES.map(value => ({
              value,
              label: t(value, { year }),
              hint: t(`${value}Hint`),
            }))}
          />
          {rule === 'matching' && <DaysInput name="currentDays" label={t('currentDays')} />}
          {rule !== 'previous_year' && (
            <DaysInput
              name="entitledDays"
              label={t(rule === 'matching' ? 'newDays' : 'fullTimeDays')}
            />
          )}
        </PageScrollView>
        <SaveFooter label={t('preview')} />
        {preview && (
          <DaysChangeSheet
            preview={preview}
            totalCount={count}
            title={count > 0 ? t('question', { count }) : t('noChange')}
            message={t(count > 0 ? 'message' : 'noChangeHint', { year })}
            confirmLabel={t('confirm')}
            isConfirmDisabled={count === 0}
            {...sheetProps}
          />
        )}
      </PageLayout>
    </FormikProvider>
  );
};
