// Edits an employee's details, role and manager.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AdminFormLoader, AdminFormPage } from '../../../components/admin/AdminFormPage';
import { EMPLOYEE_FIELDS_BY_CODE, EmployeeFields } from '../../../components/people/EmployeeFields';
import { displayToast } from '../../../components/ui';
import { useEmployee, useUpdateEmployee } from '../../../hooks/useEmployees';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { employeeSchema } from '../../../rules/employeeForms';

const EditForm = ({ employee, locale }) => {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const updateEmployee = useUpdateEmployee(employee.id);
  const form = useRecordForm({
    initialValues: { jobTitle: '', employeeNumber: '', manager: null, ...employee, locale },
    schema: employeeSchema,
    fieldsByCode: EMPLOYEE_FIELDS_BY_CODE,
    onSubmit: async input => {
      await updateEmployee.mutateAsync(input);
      displayToast(t('edit.saved'));
      navigation.goBack();
    },
  });

  return (
    <AdminFormPage
      form={form}
      title={t('edit.title')}
      submit={{ label: t('common:actions.save') }}
      footerHint={form.values.email !== employee.email && t('edit.emailHint')}
    >
      <EmployeeFields employee={employee} />
    </AdminFormPage>
  );
};

export const EditEmployeeScreen = ({ route }) => {
  const { t } = useTranslation('people');
  return (
    <AdminFormLoader title={t('edit.title')} queries={[useEmployee(route.params.id)]}>
      {detail => <EditForm employee={detail.employee} locale={detail.locale} />}
    </AdminFormLoader>
  );
};
