// Changes an employee's working days and holiday calendar, after showing the holidays it recounts.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AdminFormLoader, AdminFormPage } from '../../../components/admin/AdminFormPage';
import { RecountSheet } from '../../../components/allowance/RecountSheet';
import { ScheduleFields } from '../../../components/people/ScheduleFields';
import { displayToast } from '../../../components/ui';
import { useCompanySettings } from '../../../hooks/useCompany';
import { useEmployee, useUpdateSchedule } from '../../../hooks/useEmployees';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { scheduleSchema } from '../../../rules/employeeForms';

const ScheduleForm = ({ detail: { employee, workingDays, holidayCalendar }, calendars }) => {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const updateSchedule = useUpdateSchedule();
  const form = useRecordForm({
    initialValues: { workingDays, holidayCalendarId: holidayCalendar.id },
    schema: scheduleSchema,
    onSubmit: async schedule => {
      if (await updateSchedule.run({ id: employee.id, ...schedule })) {
        displayToast(t('schedule.saved'));
        navigation.goBack();
      }
    },
  });

  return (
    <AdminFormPage
      form={form}
      title={t('sections.schedule')}
      submit={{ label: t('common:actions.save') }}
    >
      <ScheduleFields
        title={employee.fullName}
        footnote={t('schedule.hint')}
        calendars={calendars}
      />
      <RecountSheet recount={updateSchedule.preview} {...updateSchedule.sheetProps} />
    </AdminFormPage>
  );
};

export const EmployeeScheduleScreen = ({ route }) => {
  const { t } = useTranslation('people');
  return (
    <AdminFormLoader
      title={t('sections.schedule')}
      queries={[useEmployee(route.params.id), useCompanySettings()]}
    >
      {(detail, settings) => <ScheduleForm detail={detail} calendars={settings.holidayCalendars} />}
    </AdminFormLoader>
  );
};
