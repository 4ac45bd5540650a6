// Everyone who works at the company, by name, with search.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '../../../components/common';
import { ColleagueRow } from '../../../components/directory/ColleagueRow';
import {
  GroupedList,
  ListSkeleton,
  PageLayout,
  SearchInput,
  StateMessage,
} from '../../../components/ui';
import { useIsOnline } from '../../../context/deviceState';
import { useColleagues } from '../../../hooks/useDirectory';
import { spacing } from '../../../theme';

export const DirectoryScreen = () => {
  const { t } = useTranslation('directory');
  const [search, setSearch] = useState('');
  const query = useColleagues(search);
  const isOnline = useIsOnline();

  return (
    <PageLayout title={t('common:modules.directory')} scroll={false}>
      <View style={styles.search}>
        <SearchInput label={t('search')} onSearch={setSearch} />
      </View>
      <QueryContent
        query={query}
        skeleton={<ListSkeleton rowCounts={[8]} />}
        errorTitle={t('errorTitle')}
      >
        {() => (
          <GroupedList
            sections={[{ key: 'colleagues', data: query.items }]}
            renderItem={({ item }) => <ColleagueRow colleague={item} />}
            empty={
              <StateMessage
                icon="account-search-outline"
                title={t('noMatch.title')}
                message={t(isOnline ? 'noMatch.message' : 'noMatch.offline')}
              />
            }
            paging={query}
            onRefresh={query.refetch}
            keyboardDismissMode="on-drag"
          />
        )}
      </QueryContent>
    </PageLayout>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
