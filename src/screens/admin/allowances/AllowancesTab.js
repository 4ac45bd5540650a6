// The Allowances tab: every current employee's balance in one leave year.
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AllowanceRow } from '../../../components/allowance/AllowanceRow';
import { AllowanceTools } from '../../../components/allowance/AllowanceTools';
import { QueryContent } from '../../../components/common';
import { formatLeaveYear } from '../../../components/leave/leaveText';
import {
  GroupedList,
  ListSkeleton,
  SearchInput,
  SegmentedControl,
  StateMessage,
} from '../../../components/ui';
import { useAllowances, useLeaveYearStarts } from '../../../hooks/useAllowances';

export const AllowancesTab = () => {
  const { t } = useTranslation('allowances');
  const { navigate } = useNavigation();
  const yearStarts = useLeaveYearStarts();
  const [yearStart, setYearStart] = useState(yearStarts[1]);
  const [search, setSearch] = useState('');
  const query = useAllowances(yearStart, search);

  const openEmployee = useCallback(
    ({ id, balance }) => navigate('EmployeeAllowance', { id, yearStart: balance.yearStart }),
    [navigate],
  );

  // The states go below the header, so that a failed search or year can be changed back.
  return (
    <GroupedList
      header={
        <>
          <SearchInput label={t('people:search')} onSearch={setSearch} />
          <SegmentedControl
            label={t('leave:balance.chooseYear')}
            options={yearStarts.map(value => ({ value, label: formatLeaveYear(value) }))}
            value={yearStart}
            onChange={setYearStart}
          />
          {!search && !query.isLoadingError && <AllowanceTools yearStart={yearStart} />}
        </>
      }
      sections={[{ key: 'all', data: query.error?.isRefusal ? [] : query.items }]}
      renderItem={({ item }) => <AllowanceRow allowance={item} onOpen={openEmployee} />}
      empty={
        <QueryContent
          query={query}
          skeleton={<ListSkeleton isPadded={false} rowCounts={[6]} />}
          errorTitle={t('errorTitle')}
        >
          {() => (
            <StateMessage
              icon="magnify"
              title={t('people:noMatch.title')}
              message={t('people:noMatch.message')}
            />
          )}
        </QueryContent>
      }
      paging={query}
      onRefresh={query.refetch}
    />
  );
};
