// Edits `route.params.template`, or creates a template if that has no id.
// The task editor returns here with `route.params.savedTask`.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminFormPage } from '../../../components/admin/AdminFormPage';
import { ReorderableList } from '../../../components/common';
import { TemplateTaskRow } from '../../../components/onboarding/TemplateTaskRow';
import { displayToast, FormTextInput } from '../../../components/ui';
import { useForm } from '../../../hooks/useForm';
import { useSaveTemplate } from '../../../hooks/useOnboarding';
import { MAX_TASK_COUNT, templateSchema } from '../../../rules/onboardingForms';

export const EditOnboardingTemplateScreen = ({ navigation, route }) => {
  const { t } = useTranslation('onboarding', { keyPrefix: 'template' });
  const { template: { id, name = '', tasks = [], revision } = {}, savedTask } = route.params ?? {};
  const saveTemplate = useSaveTemplate(id);
  const form = useForm({
    initialValues: { name, tasks, revision },
    schema: templateSchema,
    onSubmit: async values => {
      await saveTemplate.mutateAsync(values);
      displayToast(t('saved'));
      if (id) {
        navigation.goBack();
      } else {
        navigation.popTo('Admin', { tab: 'onboarding' });
      }
    },
  });
  const { setFieldValue } = form;

  useEffect(() => {
    if (savedTask) {
      setFieldValue(`tasks.${savedTask.index}`, savedTask.task);
    }
  }, [savedTask, setFieldValue]);

  const editTask = index =>
    navigation.navigate('EditOnboardingTask', { index, task: form.values.tasks[index] });

  return (
    <AdminFormPage form={form} title={t(id ? 'edit' : 'new')} submit={{ label: t('save') }}>
      <FormTextInput name="name" label={t('name')} placeholder={t('namePlaceholder')} />
      <ReorderableList
        title={t('tasks')}
        footnote={t(id ? 'editHint' : 'orderHint')}
        items={form.values.tasks}
        getLabel={task => task.title}
        renderItem={({ item, index }) => (
          <TemplateTaskRow task={item} onPress={() => editTask(index)} />
        )}
        maxCount={MAX_TASK_COUNT}
        addLabel={t('addTask')}
        error={form.submitCount > 0 ? form.errors.tasks : undefined}
        onAdd={() => editTask(form.values.tasks.length)}
        onChange={nextTasks => setFieldValue('tasks', nextTasks)}
      />
    </AdminFormPage>
  );
};
