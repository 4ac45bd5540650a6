// Edits one task of the template that is open in the editor, and returns it there unsaved.
import { useTranslation } from 'react-i18next';

import { AdminFormPage } from '../../../components/admin/AdminFormPage';
import { FormPickerField } from '../../../components/common';
import { FormPdfField } from '../../../components/document/FormPdfField';
import { FormFieldsEditor } from '../../../components/onboarding/FormFieldsEditor';
import { TASK_ICONS } from '../../../components/onboarding/taskText';
import { FormRowInput, FormTextInput, ListSection } from '../../../components/ui';
import { useForm } from '../../../hooks/useForm';
import { taskSchema, toTaskValues } from '../../../rules/onboardingForms';
import { TASK_TYPES } from '../../../rules/onboardingTasks';

const TIMINGS = ['before', 'start', 'after'];

export const EditOnboardingTaskScreen = ({ navigation, route }) => {
  const { t } = useTranslation('onboarding');
  const { index, task: initialTask } = route.params;
  const form = useForm({
    initialValues: toTaskValues(initialTask),
    schema: taskSchema,
    onSubmit: task =>
      navigation.popTo('EditOnboardingTemplate', { savedTask: { index, task } }, { merge: true }),
  });
  const { type, timing } = form.values;

  return (
    <AdminFormPage
      form={form}
      title={t(initialTask ? 'taskEditor.edit' : 'taskEditor.new')}
      submit={{ label: t('common:actions.done') }}
    >
      <FormTextInput
        name="title"
        label={t('taskEditor.title')}
        placeholder={t(`taskEditor.examples.${type}`)}
      />
      <ListSection>
        <FormPickerField
          name="type"
          label={t('taskEditor.type')}
          options={TASK_TYPES.map(value => ({
            value,
            label: t(`types.${value}`),
            icon: TASK_ICONS[value],
          }))}
        />
        <FormPickerField
          name="timing"
          label={t('taskEditor.due')}
          options={TIMINGS.map(value => ({ value, label: t(`taskEditor.timings.${value}`) }))}
        />
        {timing !== 'start' && (
          <FormRowInput
            name="dayCount"
            label={t(`taskEditor.days.${timing}`)}
            inputMode="numeric"
          />
        )}
      </ListSection>
      {type === 'form' && <FormFieldsEditor />}
      <FormTextInput multiline name="description" label={t('taskEditor.text')} />
      <FormPdfField
        name="document"
        purpose="onboarding_document"
        label={t('taskEditor.pdf')}
        clearLabel={t('taskEditor.removePdf')}
      />
    </AdminFormPage>
  );
};
