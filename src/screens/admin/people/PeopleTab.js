// Everyone in the company, by name, with search and a status filter.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '../../../components/common';
import { EmployeeRow } from '../../../components/people/EmployeeRow';
import {
  AppButton,
  GroupedList,
  InlineMessage,
  ListSkeleton,
  PageFooter,
  SearchInput,
  SegmentedControl,
  StateMessage,
  useIsNarrow,
} from '../../../components/ui';
import { useEmployees } from '../../../hooks/useEmployees';
import { useHome } from '../../../hooks/useHome';
import { formatNumber } from '../../../i18n';
import { spacing } from '../../../theme';

const FILTERS = ['all', 'active', 'invited', 'left'];

export const PeopleTab = () => {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const { today } = useHome().data;
  const isNarrow = useIsNarrow();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState('all');
  // Only the unfiltered list has the counts. Without a filter both hooks share one request.
  const counts = useEmployees().firstPage?.counts;
  const query = useEmployees({ status, search });

  const countByFilter = counts && { ...counts, all: counts.active + counts.invited + counts.left };
  const options = FILTERS.map(value => ({
    value,
    label: t(`status.${value}`),
    count: counts && !search ? formatNumber(countByFilter[value]) : undefined,
  }));
  const emptyKey = !search && ['invited', 'left'].includes(status) ? `empty.${status}` : 'noMatch';

  // The states go below the header, so that a failed search or filter can be changed back.
  return (
    <>
      <GroupedList
        header={
          <>
            <SearchInput label={t('search')} onSearch={setSearch} />
            <SegmentedControl
              label={t('filter')}
              options={options}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        sections={[{ key: 'people', data: query.error?.isRefusal ? [] : query.items }]}
        renderItem={({ item }) => <EmployeeRow employee={item} today={today} />}
        footer={
          countByFilter?.all === 1 &&
          query.items.length === 1 && <InlineMessage tone="brand" message={t('onlyYou')} />
        }
        empty={
          <QueryContent
            query={query}
            skeleton={<ListSkeleton isPadded={false} rowCounts={[6]} />}
            errorTitle={t('errorTitle')}
          >
            {() => (
              <StateMessage
                icon="account-search-outline"
                title={t(`${emptyKey}.title`)}
                message={t(`${emptyKey}.message`)}
              />
            )}
          </QueryContent>
        }
        paging={query}
        onRefresh={query.refetch}
        keyboardDismissMode="on-drag"
      />
      <PageFooter>
        <View style={styles.buttons}>
          <AppButton
            variant="secondary"
            label={t('imports:open')}
            onPress={() => navigation.navigate('StaffImport')}
            style={styles.importButton}
          />
          <AppButton
            icon={isNarrow ? undefined : 'account-plus-outline'}
            label={t('invite.title')}
            onPress={() => navigation.navigate('InviteEmployee')}
            style={styles.inviteButton}
          />
        </View>
      </PageFooter>
    </>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  importButton: { minWidth: 96 },
  inviteButton: { flex: 1 },
});
