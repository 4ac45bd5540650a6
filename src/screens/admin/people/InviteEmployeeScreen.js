// Adds one employee and mails their invite.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AdminFormLoader, AdminFormPage } from '../../../components/admin/AdminFormPage';
import { InviteTemplateSection } from '../../../components/onboarding/InviteTemplateSection';
import { EMPLOYEE_FIELDS_BY_CODE, EmployeeFields } from '../../../components/people/EmployeeFields';
import { ScheduleFields } from '../../../components/people/ScheduleFields';
import { FormRowInput, ListSection, displayToast } from '../../../components/ui';
import { useCompanySettings } from '../../../hooks/useCompany';
import { useAllowanceSuggestion, useInviteEmployee } from '../../../hooks/useEmployees';
import { useHome } from '../../../hooks/useHome';
import { useTemplates } from '../../../hooks/useOnboarding';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { formatDate, formatDayCount, formatNumber } from '../../../i18n';
import { inviteSchema } from '../../../rules/employeeForms';

const DEFAULT_WORKING_DAYS = [1, 2, 3, 4, 5];

const AllowanceSection = ({ values }) => {
  const { t } = useTranslation('people');
  const { data: suggestion } = useAllowanceSuggestion(values);
  const footnote =
    suggestion &&
    t('invite.suggestion', {
      days: formatDayCount(suggestion.entitledDays),
      date: formatDate(suggestion.yearEnd, 'dayMonthYear'),
    });
  return (
    <ListSection title={t('sections.allowance')} footnote={footnote}>
      <FormRowInput
        name="entitledDays"
        label={t('fields.entitledDays')}
        placeholder={suggestion && formatNumber(suggestion.entitledDays)}
        inputMode="decimal"
      />
    </ListSection>
  );
};

const InviteForm = ({ calendars }) => {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const { today, employee: admin, modules } = useHome().data;
  const inviteEmployee = useInviteEmployee();
  const form = useRecordForm({
    initialValues: {
      fullName: '',
      email: '',
      locale: admin.locale,
      jobTitle: '',
      employeeNumber: '',
      startDate: today,
      manager: null,
      role: 'employee',
      workingDays: DEFAULT_WORKING_DAYS,
      holidayCalendarId: calendars[0].id,
      entitledDays: '',
      onboardingTemplateId: '',
    },
    schema: inviteSchema,
    fieldsByCode: EMPLOYEE_FIELDS_BY_CODE,
    onSubmit: async invite => {
      const { employee } = await inviteEmployee.mutateAsync(invite);
      displayToast(t('invite.sent', { email: employee.email }));
      navigation.goBack();
    },
  });

  return (
    <AdminFormPage form={form} title={t('invite.title')} submit={{ label: t('invite.send') }}>
      <EmployeeFields />
      <ScheduleFields title={t('sections.schedule')} calendars={calendars} />
      {modules.includes('leave') && <AllowanceSection values={form.values} />}
      {modules.includes('onboarding') && <InviteTemplateSection />}
    </AdminFormPage>
  );
};

export const InviteEmployeeScreen = () => {
  const { t } = useTranslation('people');
  const { today, modules } = useHome().data;
  // The form's own queries start here, so that they do not wait for the settings.
  useTemplates({ isEnabled: modules.includes('onboarding') });
  useAllowanceSuggestion(
    { startDate: today, workingDays: DEFAULT_WORKING_DAYS },
    { isEnabled: modules.includes('leave') },
  );
  return (
    <AdminFormLoader title={t('invite.title')} queries={[useCompanySettings()]}>
      {settings => <InviteForm calendars={settings.holidayCalendars} />}
    </AdminFormLoader>
  );
};
