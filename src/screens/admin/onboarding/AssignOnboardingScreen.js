// Gives a template's tasks to an employee. `route.params` can preset `employee` or `templateId`.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AdminFormLoader, AdminFormPage } from '../../../components/admin/AdminFormPage';
import { ONBOARDING_ICON } from '../../../components/onboarding/taskText';
import { FormEmployeeField } from '../../../components/people/FormEmployeeField';
import {
  displayToast,
  FormRadioRows,
  ListEmptyState,
  ListSection,
  PageLayout,
} from '../../../components/ui';
import { useForm } from '../../../hooks/useForm';
import { useAssignTemplate, useTemplates } from '../../../hooks/useOnboarding';
import { assignmentSchema } from '../../../rules/onboardingForms';

const FIELDS_BY_CODE = { template_already_assigned: 'templateId', joiner_unavailable: 'employee' };

const AssignmentForm = ({ templates, employee = null, templateId = '' }) => {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const assignTemplate = useAssignTemplate();
  const form = useForm({
    initialValues: { employee, templateId },
    schema: assignmentSchema,
    fieldsByCode: FIELDS_BY_CODE,
    onSubmit: async values => {
      await assignTemplate.mutateAsync(values);
      displayToast(t('assign.done', { name: values.employee.fullName }));
      navigation.goBack();
    },
  });

  return (
    <AdminFormPage form={form} title={t('assign.title')} submit={{ label: t('assign.submit') }}>
      <ListSection>
        <FormEmployeeField name="employee" label={t('assign.employee')} />
      </ListSection>
      <FormRadioRows
        name="templateId"
        label={t('template.title')}
        hint={t('assign.hint')}
        options={templates.map(({ id, name, taskCount }) => ({
          value: id,
          label: name,
          hint: t('taskCount', { count: taskCount }),
        }))}
      />
    </AdminFormPage>
  );
};

export const AssignOnboardingScreen = ({ navigation, route }) => {
  const { t } = useTranslation('onboarding');
  const newAction = {
    icon: 'plus',
    label: t('template.new'),
    onPress: () => navigation.replace('EditOnboardingTemplate'),
  };

  return (
    <AdminFormLoader title={t('assign.title')} queries={[useTemplates()]}>
      {({ items }) =>
        items.length > 0 ? (
          <AssignmentForm templates={items} {...route.params} />
        ) : (
          <PageLayout title={t('assign.title')} leading="close" scroll={false}>
            <ListEmptyState
              icon={ONBOARDING_ICON}
              title={t('templates.emptyTitle')}
              message={t('templates.emptyHint')}
              action={newAction}
            />
          </PageLayout>
        )
      }
    </AdminFormLoader>
  );
};
