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

  const renderDocument = ({ item }) => (
    <DocumentRow
      document={item}
      status={item.requiresAcknowledgement && <AcknowledgementStatus document={item} />}
      onPress={() => navigation.navigate('Document', { id: item.id })}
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
