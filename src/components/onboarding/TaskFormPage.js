// An open task, as its owner completes it.
import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { useTaskForm } from '../../hooks/useTaskForm';
import { DiscardChangesGuard, SubmitButton } from '../common';
import { displayToast, Footnote, FormCheckboxRow, ListSection, PageLayout } from '../ui';
import { AnswerInputs } from './AnswerInputs';
import { TaskContent } from './TaskContent';
import { TaskPhotosField } from './TaskPhotosField';

export const TaskFormPage = ({ detail }) => {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const { type } = detail.task;
  const form = useTaskForm(detail, () => {
    displayToast(t('task.completed'));
    // The employee can have left the screen while photos were uploading.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  // The invalid input can be above the fold of a long form or below that of a long policy.
  const errorHint = form.submitCount > 0 && !form.isValid && t(`task.errorHints.${type}`);

  return (
    <FormikProvider value={form}>
      <PageLayout
        title={t('title')}
        footer={<SubmitButton label={t(`task.submit.${type}`)} />}
        footerHint={errorHint}
      >
        <TaskContent detail={detail} />
        <AnswerInputs fields={detail.fields} />
        {type === 'upload' && <TaskPhotosField storedPhotos={detail.photos} />}
        {type === 'acknowledge' && (
          <ListSection>
            <FormCheckboxRow name="isAccepted" label={t('task.accept')} />
          </ListSection>
        )}
        {type !== 'read' && (
          <Footnote
            icon={type === 'acknowledge' ? 'clock-outline' : 'lock-outline'}
            text={t(`task.notes.${type}`)}
          />
        )}
      </PageLayout>
      <DiscardChangesGuard isDirty={type === 'upload' && form.dirty && !form.isSubmitting} />
    </FormikProvider>
  );
};
