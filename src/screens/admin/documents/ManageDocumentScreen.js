// One document for HR admins, with who has and has not acknowledged it.
import { useTranslation } from 'react-i18next';

import { NotFoundState, QueryContent } from '../../../components/common';
import { DocumentHeading } from '../../../components/document/DocumentHeading';
import { ReaderList } from '../../../components/document/ReaderList';
import { AppButton, Footnote, PageLayout, PageScrollView } from '../../../components/ui';
import { useDocument } from '../../../hooks/useDocuments';

export const ManageDocumentScreen = ({ navigation, route }) => {
  const { t } = useTranslation('documents');
  const { id } = route.params;
  const { query, document } = useDocument(id);
  const editButton = document && (
    <AppButton
      variant="secondary"
      icon="pencil-outline"
      label={t('form.editOrReplace')}
      onPress={() => navigation.navigate('EditDocument', { document })}
    />
  );

  return (
    <PageLayout title={t('document')} footer={editButton} scroll={false}>
      <QueryContent
        query={query}
        errorTitle={t('errorTitle')}
        isEmpty={!document}
        empty={<NotFoundState />}
      >
        {() =>
          document.requiresAcknowledgement ? (
            <ReaderList documentId={id} header={<DocumentHeading document={document} />} />
          ) : (
            <PageScrollView onRefresh={query.refetch}>
              <DocumentHeading document={document} />
              <Footnote isCentered text={t('referenceHint')} />
            </PageScrollView>
          )
        }
      </QueryContent>
    </PageLayout>
  );
};
