// Adds a document, or renames, replaces or deletes the one in `route.params.document`.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminFormPage } from '../../../components/admin/AdminFormPage';
import { FormPdfField } from '../../../components/document/FormPdfField';
import { ConfirmedActionRow } from '../../../components/people/ConfirmedActionRow';
import { displayToast, FormSwitchRow, FormTextInput, ListSection } from '../../../components/ui';
import { useDeleteDocument, useSaveDocument } from '../../../hooks/useDocuments';
import { useForm } from '../../../hooks/useForm';
import { documentSchema, suggestTitle } from '../../../rules/documents';

export const EditDocumentScreen = ({ navigation, route }) => {
  const { t } = useTranslation('documents', { keyPrefix: 'form' });
  const document = route.params?.document;
  const saveDocument = useSaveDocument(document?.id);
  const deleteDocument = useDeleteDocument(document?.id);
  const form = useForm({
    initialValues: {
      title: document?.title ?? '',
      file: document?.file ?? null,
      requiresAcknowledgement: document?.requiresAcknowledgement ?? false,
      shouldAskAgain: true,
    },
    schema: documentSchema,
    onSubmit: async values => {
      await saveDocument.mutateAsync(values);
      displayToast(t(document ? 'saved' : 'published'));
      navigation.goBack();
    },
  });
  const { title, file, requiresAcknowledgement } = form.values;
  const isReplaced = Boolean(document) && file?.id !== document.file.id;

  // An effect runs after the render that lifts the discard guard.
  const isDeleted = deleteDocument.isSuccess;
  useEffect(() => {
    if (isDeleted) {
      navigation.popTo('Admin', { tab: 'documents' });
    }
  }, [isDeleted, navigation]);

  return (
    <AdminFormPage
      form={form}
      title={t(document ? 'edit' : 'add')}
      submit={{ label: t(document ? 'save' : 'publish') }}
      isDirty={form.dirty && !isDeleted}
    >
      <FormPdfField
        name="file"
        purpose="company_document"
        label="PDF"
        clearLabel={t('replace')}
        onUploaded={({ name }) => form.setFieldValue('title', title || suggestTitle(name))}
      />
      <FormTextInput name="title" label={t('title')} />
      <ListSection>
        <FormSwitchRow name="requiresAcknowledgement" label={t('ask')} hint={t('askHint')} />
        {isReplaced && requiresAcknowledgement && (
          <FormSwitchRow name="shouldAskAgain" label={t('askAgain')} hint={t('askAgainHint')} />
        )}
      </ListSection>
      {document && (
        <ListSection>
          <ConfirmedActionRow
            isDestructive
            namespace="documents"
            textKey="delete"
            name={document.title}
            icon="trash-can-outline"
            mutation={deleteDocument}
          />
        </ListSection>
      )}
    </AdminFormPage>
  );
};
