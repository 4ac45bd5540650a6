// Posts an announcement, or edits, pins and deletes the one in the parameter `announcement`.
import { FormikProvider } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton, DiscardChangesGuard, SubmitButton } from '../../../components/common';
import {
  displayToast,
  FormSwitchRow,
  FormTextInput,
  ListSection,
  PageLayout,
} from '../../../components/ui';
import { useDeleteAnnouncement, useSaveAnnouncement } from '../../../hooks/useAnnouncements';
import { useForm } from '../../../hooks/useForm';
import { announcementSchema } from '../../../rules/announcementForm';

export const AnnouncementEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation('announcements', { keyPrefix: 'editor' });
  const { id, title = '', body = '', isPinned = false } = route.params?.announcement ?? {};
  const saving = useSaveAnnouncement(id);
  const deletion = useDeleteAnnouncement(id);
  const form = useForm({
    initialValues: { title, body, isPinned },
    schema: announcementSchema,
    onSubmit: input => saving.mutateAsync(input),
  });

  const isFinished = saving.isSuccess || deletion.isSuccess;
  const resultKey = deletion.isSuccess ? 'deleted' : id ? 'saved' : 'posted';
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
      displayToast(t(resultKey));
    }
  }, [isFinished, resultKey, navigation, t]);

  return (
    <FormikProvider value={form}>
      <PageLayout
        title={t(id ? 'edit' : 'new')}
        leading="close"
        footer={<SubmitButton label={t(id ? 'save' : 'post')} />}
      >
        <FormTextInput name="title" label={t('title')} />
        <FormTextInput name="body" label={t('body')} multiline numberOfLines={9} />
        <ListSection>
          <FormSwitchRow name="isPinned" label={t('pin')} hint={t('pinHint')} />
        </ListSection>
        {id && (
          <DeleteButton title={t('deleteTitle')} message={t('deleteMessage')} mutation={deletion} />
        )}
        <DiscardChangesGuard isDirty={form.dirty && !isFinished} />
      </PageLayout>
    </FormikProvider>
  );
};
