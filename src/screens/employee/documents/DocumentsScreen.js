// Documents: the company's handbook and policies, with those to acknowledge first.
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import { AcknowledgementStatus } from '../../../components/document/AcknowledgementStatus';
import { DocumentRow } from '../../../components/document/DocumentRow';
import { GroupedList, ListEmptyState, PageLayout } from '../../../components/ui';
import { useDocuments } from '../../../hooks/useDocuments';
import { useGoHome } from '../../../hooks/useGoHome';
import { isAwaitingAcknowledgement } from '../../../rules/documents';

export const DocumentsScreen = ({ navigation }) => {
  const { t } = useTranslation('documents');
  const query = useDocuments();
  const goHome = useGoHome();

  // A document that asks for no acknowledgement has nothing to show but its PDF.
  const openDocument = ({ id, title, requiresAcknowledgement }) =>
    requiresAcknowledgement
      ? navigation.navigate('Document', { id })
      : navigation.navigate('PdfViewer', { title, linkPath: `/documents/${id}/pdf-link` });

  const renderDocument = ({ item }) => (
    <DocumentRow
      document={item}
      status={item.requiresAcknowledgement && <AcknowledgementStatus document={item} />}
      onPress={() => openDocument(item)}
    />
  );

  const emptyState = (
    <ListEmptyState
      icon="file-document-outline"
      badgeIcon="clock-outline"
      title={t('emptyTitle')}
      message={t('emptyHint')}
      action={{ label: t('common:actions.backToHome'), onPress: goHome }}
    />
  );

  return (
    <PageLayout title={t('title')} scroll={false}>
      <QueryContent
        query={query}
        errorTitle={t('errorTitle')}
        isEmpty={query.data?.items.length === 0}
        empty={emptyState}
      >
        {({ items }) => (
          <GroupedList
            sections={[
              {
                key: 'pending',
                title: t('sections.pending'),
                data: items.filter(isAwaitingAcknowledgement),
              },
              {
                key: 'library',
                title: t('sections.library'),
                data: items.filter(item => !isAwaitingAcknowledgement(item)),
              },
            ]}
            renderItem={renderDocument}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </PageLayout>
  );
};
