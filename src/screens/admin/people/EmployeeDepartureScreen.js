// Marks an employee as left, and asks who takes over their reports.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AdminFormLoader, AdminFormPage } from '../../../components/admin/AdminFormPage';
import { FormDateField } from '../../../components/common';
import { FormEmployeeField } from '../../../components/people/FormEmployeeField';
import { ListItem, ListSection, PersonAvatar, displayToast } from '../../../components/ui';
import { useEmployee, useMarkEmployeeLeft } from '../../../hooks/useEmployees';
import { useForm } from '../../../hooks/useForm';
import { useHome } from '../../../hooks/useHome';
import { departureSchema } from '../../../rules/employeeForms';

const EFFECT_ICONS = {
  access: 'lock-outline',
  leave: 'calendar-remove-outline',
  records: 'archive-outline',
};

const DepartureForm = ({ employee }) => {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const { today } = useHome().data;
  const markLeft = useMarkEmployeeLeft(employee.id);
  const { fullName, startDate, reportCount } = employee;
  const form = useForm({
    initialValues: {
      endDate: startDate > today ? startDate : today,
      successor: (reportCount > 0 && employee.manager) || null,
    },
    schema: departureSchema,
    fieldsByCode: { manager_unavailable: 'successor' },
    onSubmit: async departure => {
      await markLeft.mutateAsync(departure);
      displayToast(t('departure.done', { name: fullName }));
      navigation.goBack();
    },
  });
  const { successor } = form.values;

  return (
    <AdminFormPage
      form={form}
      title={t('departure.title')}
      submit={{ label: t('departure.title'), variant: 'danger' }}
    >
      <ListSection
        footnote={
          successor?.role === 'employee' && t('form.promotion', { name: successor.fullName })
        }
      >
        <ListItem
          title={fullName}
          subtitle={employee.jobTitle ?? employee.email}
          leading={<PersonAvatar person={employee} />}
        />
        <FormDateField name="endDate" label={t('departure.endDate')} minimumDate={startDate} />
        {reportCount > 0 && (
          <FormEmployeeField
            name="successor"
            label={t('departure.successor', { count: reportCount })}
            noneLabel={t('departure.noSuccessor')}
            excludedId={employee.id}
          />
        )}
      </ListSection>
      <ListSection title={t('departure.effectsTitle')} dividerInset="icon">
        {Object.entries(EFFECT_ICONS).map(([key, icon]) => (
          <ListItem
            key={key}
            icon={icon}
            title={t(`departure.${key}`)}
            subtitle={t(`departure.${key}Hint`)}
          />
        ))}
      </ListSection>
    </AdminFormPage>
  );
};

export const EmployeeDepartureScreen = ({ route }) => {
  const { t } = useTranslation('people');
  return (
    <AdminFormLoader title={t('departure.title')} queries={[useEmployee(route.params.id)]}>
      {detail => <DepartureForm employee={detail.employee} />}
    </AdminFormLoader>
  );
};
