// One employee's leave year as HR sees it: balance, requests, and the actions on their behalf.
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import { LeaveBalanceCard } from '../../../components/leave/LeaveBalanceCard';
import { LeaveRequestRow } from '../../../components/leave/LeaveRequestRow';
import { formatLeaveYear } from '../../../components/leave/leaveText';
import {
  AppButton,
  ButtonRow,
  GroupedList,
  InlineMessage,
  ListEmptyState,
  ListSkeleton,
  PageFooter,
  PageLayout,
} from '../../../components/ui';
import { getModule } from '../../../config/modules';
import { useAllowance, useLeaveYearStarts } from '../../../hooks/useAllowances';
import { useHome } from '../../../hooks/useHome';
import { groupLeaveRequests } from '../../../rules/leaveStatus';
import { getFirstName } from '../../../rules/names';

export const EmployeeAllowanceScreen = ({ navigation, route }) => {
  const { t } = useTranslation('allowances');
  const { id, yearStart } = route.params;
  const isOwn = useHome().data.employee.id === id;
  const yearStarts = useLeaveYearStarts();
  const query = useAllowance(id, yearStart);

  const openRequest = requestId => navigation.navigate('LeaveRequest', { id: requestId });
  const openEditor = () => navigation.navigate('EditAllowance', { id, yearStart });

  const renderDetail = ({ employee, balance, proRata, requests, today }) => {
    const { upcoming, past } = groupLeaveRequests(requests, today);
    const name = getFirstName(employee.fullName);
    const header = (
      <>
        <LeaveBalanceCard
          balance={balance}
          yearStarts={yearStarts}
          onYearChange={value => navigation.setParams({ yearStart: value })}
        />
        {proRata?.days < balance.entitledDays && (
          <InlineMessage
            tone="warning"
            message={t('employee.proRata', { name, days: proRata.days })}
            action={{ label: t('employee.review'), onPress: openEditor }}
          />
        )}
      </>
    );

    return (
      <>
        <GroupedList
          header={header}
          sections={[
            { key: 'upcoming', title: t('leave:list.upcoming'), data: upcoming },
            { key: 'past', title: t('leave:list.past'), data: past },
          ]}
          renderItem={({ item }) => (
            <LeaveRequestRow request={item} today={today} onOpen={openRequest} />
          )}
          empty={
            <ListEmptyState
              icon={getModule('leave').icon}
              title={t('leave:list.emptyTitle', { year: formatLeaveYear(balance.yearStart) })}
              message={!isOwn && t('employee.emptyHint', { name })}
            />
          }
          onRefresh={query.refetch}
        />
        <PageFooter hint={isOwn && t('employee.ownHint')}>
          <ButtonRow>
            <AppButton variant="secondary" label={t('edit.title')} onPress={openEditor} />
            {!isOwn && (
              <AppButton
                label={t('record.action')}
                onPress={() => navigation.navigate('RecordLeave', { id, name })}
              />
            )}
          </ButtonRow>
        </PageFooter>
      </>
    );
  };

  return (
    <PageLayout title={query.data?.employee.fullName ?? t('admin:tabs.allowances')} scroll={false}>
      <QueryContent
        query={query}
        skeleton={<ListSkeleton hasSummary />}
        errorTitle={t('errorTitle')}
      >
        {renderDetail}
      </QueryContent>
    </PageLayout>
  );
};
