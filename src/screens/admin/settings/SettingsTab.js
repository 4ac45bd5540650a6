// The company's time zone, currency and holiday policy, and the way to the audit log.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AdminTabForm } from '../../../components/admin/AdminTabForm';
import { QueryContent } from '../../../components/common';
import { FormTimeZoneField } from '../../../components/company/FormTimeZoneField';
import {
  CurrencyField,
  DefaultAllowanceField,
  LeaveYearField,
} from '../../../components/company/policyFields';
import {
  FormRadioRows,
  FormRowInput,
  IconTile,
  ListItem,
  ListSection,
  ListSkeleton,
  SelectRow,
  displayToast,
} from '../../../components/ui';
import { useCompanySettings, useUpdateCompanySettings } from '../../../hooks/useCompany';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { formatMonthName, formatNumber } from '../../../i18n';
import { settingsSchema } from '../../../rules/companyForms';

const toFormValues = settings => ({
  timeZone: settings.timeZone,
  currencyDefault: settings.currencyDefault,
  leaveYearStartMonth: String(settings.leaveYearStartMonth),
  defaultEntitledDays: formatNumber(settings.defaultEntitledDays),
  carryOverLimitDays: formatNumber(settings.carryOverLimitDays),
  // A company with no leave yet is still correcting its set-up.
  defaultAppliesFrom: settings.isLeaveYearLocked ? 'next_year' : 'current_year',
});

const SettingsForm = ({ settings }) => {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const updateSettings = useUpdateCompanySettings();
  const form = useRecordForm({
    initialValues: toFormValues(settings),
    schema: settingsSchema,
    onSubmit: async (values, { resetForm }) => {
      resetForm({ values: toFormValues(await updateSettings.mutateAsync(values)) });
      displayToast(t('settings.saved'));
    },
  });
  const hasChanged = name => form.values[name] !== form.initialValues[name];
  const isLeaveYearLocked = settings.isLeaveYearLocked && !hasChanged('leaveYearStartMonth');

  return (
    <AdminTabForm form={form} submitLabel={t('settings.save')}>
      <ListSection title={t('settings.region')} footnote={t('settings.regionHint')}>
        <FormTimeZoneField name="timeZone" label={t('settings.timeZone')} />
        <CurrencyField />
      </ListSection>
      <ListSection
        title={t('settings.holidays')}
        footnote={isLeaveYearLocked && t('errors.leave_year_locked')}
      >
        {isLeaveYearLocked ? (
          <SelectRow
            icon="lock-outline"
            label={t('settings.leaveYear')}
            value={formatMonthName(settings.leaveYearStartMonth)}
          />
        ) : (
          <LeaveYearField />
        )}
        <DefaultAllowanceField />
        <FormRowInput
          name="carryOverLimitDays"
          label={t('settings.carryOverLimit')}
          inputMode="decimal"
        />
      </ListSection>
      {hasChanged('defaultEntitledDays') && (
        <FormRadioRows
          name="defaultAppliesFrom"
          label={t('settings.appliesFrom')}
          hint={t('settings.appliesFromHint')}
          options={['next_year', 'current_year'].map(value => ({
            value,
            label: t(`settings.${value}`),
          }))}
        />
      )}
      <ListSection>
        <ListItem
          title={t('auditLog.title')}
          subtitle={t('auditLog.hint')}
          leading={<IconTile icon="history" />}
          onPress={() => navigation.navigate('AuditLog')}
        />
      </ListSection>
    </AdminTabForm>
  );
};

export const SettingsTab = () => {
  const { t } = useTranslation('admin');
  return (
    <QueryContent
      query={useCompanySettings()}
      skeleton={<ListSkeleton rowCounts={[2, 3]} />}
      errorTitle={t('settings.errorTitle')}
    >
      {settings => <SettingsForm settings={settings} />}
    </QueryContent>
  );
};
