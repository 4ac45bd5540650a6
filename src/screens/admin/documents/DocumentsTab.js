// The console's list of company documents.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import { DocumentRow } from '../../../components/document/DocumentRow';
import { AppButton, GroupedList, ListEmptyState, PageFooter } from '../../../components/ui';
import { useDocuments } from '../../../hooks/useDocuments';

export const DocumentsTab = () => {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const query = useDocuments();
  const addAction = {
    icon: 'plus',
    label: t('form.add'),
    onPress: () => navigation.navigate('EditDocument'),
  };

  const renderDocument = ({ item }) => (
    <DocumentRow
      document={item}
      onPress={() => navigation.navigate('ManageDocument', { id: item.id })}
    />
  );

  return (
    <QueryContent
      query={query}
      errorTitle={t('errorTitle')}
      isEmpty={query.data?.items.length === 0}
      empty={
        <ListEmptyState
          icon="file-document-outline"
          title={t('emptyTitle')}
          message={t('adminEmptyHint')}
          action={addAction}
        />
      }
    >
      {({ items }) => (
        <>
          <GroupedList
            sections={[
              {
                key: 'required',
                title: t('sections.required'),
                data: items.filter(item => item.requiresAcknowledgement),
              },
              {
                key: 'reference',
                title: t('sections.reference'),
                data: items.filter(item => !item.requiresAcknowledgement),
              },
            ]}
            renderItem={renderDocument}
            onRefresh={query.refetch}
          />
          <PageFooter>
            <AppButton {...addAction} />
          </PageFooter>
        </>
      )}
    </QueryContent>
  );
};
