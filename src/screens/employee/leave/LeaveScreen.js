// Holidays: the balance and the requests of one leave year.
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import { LeaveRequestList } from '../../../components/leave/LeaveRequestList';
import { AppButton, ListSkeleton, PageLayout } from '../../../components/ui';
import { useLeaveRequests, usePrefetchLeavePlanner } from '../../../hooks/useLeave';
import { useOutboxItems } from '../../../hooks/useOutbox';

export const LeaveScreen = ({ navigation, route }) => {
  const { t } = useTranslation('leave');
  const query = useLeaveRequests(route.params?.yearStart);
  const outboxItems = useOutboxItems('leave');
  usePrefetchLeavePlanner();

  const showYear = yearStart => navigation.setParams({ yearStart });
  const openRequest = useCallback(id => navigation.navigate('LeaveRequest', { id }), [navigation]);
  const newRequestAction = {
    icon: 'plus',
    label: t('newRequest'),
    onPress: () => navigation.navigate('NewLeaveRequest'),
  };

  const renderFooter = () => {
    // The year switch is part of the list, so a year that fails to load needs another way back.
    if (query.isLoadingError && route.params?.yearStart) {
      return (
        <AppButton
          variant="secondary"
          label={t('balance.thisYear')}
          onPress={() => showYear(undefined)}
        />
      );
    }
    const hasRows = query.items.length + outboxItems.length > 0 && !query.error?.isRefusal;
    return (query.isPending || hasRows) && <AppButton {...newRequestAction} />;
  };

  return (
    <PageLayout title={t('title')} scroll={false} footer={renderFooter()}>
      <QueryContent
        query={query}
        skeleton={<ListSkeleton hasSummary />}
        errorTitle={t('list.errorTitle')}
      >
        {() => (
          <LeaveRequestList
            query={query}
            outboxItems={outboxItems}
            emptyAction={newRequestAction}
            onYearChange={showYear}
            onOpenRequest={openRequest}
          />
        )}
      </QueryContent>
    </PageLayout>
  );
};
